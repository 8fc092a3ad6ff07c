import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { ExclusionTest } from '../../core/sale/sale-result';
import { Badge } from '../../ui/badge';
import { Disclosure } from '../../ui/disclosure';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const PASSED_BADGE = { tone: 'positive', icon: Check, label: 'Met' } as const;
const FAILED_BADGE = { tone: 'caution', icon: X, label: 'Not met' } as const;

export function ExclusionTestList({ tests }: { tests: readonly ExclusionTest[] }): ReactNode {
  const passedCount = tests.filter(({ passed }) => passed).length;
  return (
    <>
      <Divider />
      <Disclosure title="The tests for the exclusion" detail={`${passedCount} of ${tests.length} met`}>
        {tests.map(({ key, title, text, passed }) => (
          <Column key={key} gap="xs">
            <Row wrap justify="space-between">
              <Text strong>{title}</Text>
              <Badge {...(passed ? PASSED_BADGE : FAILED_BADGE)} />
            </Row>
            <Text variant="secondary">{text}</Text>
          </Column>
        ))}
      </Disclosure>
    </>
  );
}
