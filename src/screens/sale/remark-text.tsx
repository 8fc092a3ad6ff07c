import type { ReactNode } from 'react';

import type { Remark } from '../../core/sale/sale-result';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function RemarkText({ remark }: { remark: Remark }): ReactNode {
  return (
    <Column gap="none">
      <Text strong>{remark.title}</Text>
      <Text variant="secondary">{remark.text}</Text>
    </Column>
  );
}
