import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import type { PropertyRecords } from '../../core/records/property-records';
import { countOf, formatCount } from '../../core/text';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function ArchiveContents({ homes }: { homes: readonly PropertyRecords[] }): ReactNode {
  const colors = useColors();
  const documents = homes.flatMap((home) => home.documents);
  const expenseCount = homes.reduce((count, home) => count + home.expenses.length, 0);
  const totalBytes = documents.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const size = `${formatCount(Math.ceil(totalBytes / BYTES_PER_MEGABYTE))}\u00a0MB`;
  const items = [
    { icon: FileText, title: 'Reports', detail: `PDF and CSV for ${countOf(homes.length, 'home')}` },
    {
      icon: Paperclip,
      title: 'Receipts and papers',
      detail: documents.length > 0 ? `${countOf(documents.length, 'file')}, about ${size}` : 'None yet',
    },
    { icon: ListChecks, title: 'Every record', detail: `Including ${countOf(expenseCount, 'expense')}` },
  ];
  return (
    <Card>
      {items.map(({ icon, title, detail }) => (
        <Row key={title} gap="md">
          <Icon glyph={icon} color={colors.primary} />
          <Column gap="none" fill>
            <Text>{title}</Text>
            <Text variant="secondary">{detail}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
