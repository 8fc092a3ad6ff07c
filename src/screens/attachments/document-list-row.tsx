import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DocumentRow } from '../../core/records/document';
import { Icon } from '../../ui/icon';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from './thumbnail';
import { UploadBadge } from './upload-state';

export function DocumentListRow({ document, onPress }: { document: DocumentRow; onPress(): void }): ReactNode {
  return (
    <Card flush>
      <Touchable onPress={onPress} style={styles.row}>
        <Thumbnail document={document} size={56} />
        <Column gap="xs" fill>
          <Text>{document.name}</Text>
          <UploadBadge documentId={document.id} />
        </Column>
        <Icon glyph={ChevronRight} size={20} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm, paddingRight: SPACE.md },
});
