import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DocumentRow } from '../../core/records/document';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ROW_LABEL_STYLE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from './thumbnail';
import { UploadBadge } from './upload-state';

export function DocumentListRow({ document, onPress }: { document: DocumentRow; onPress(): void }): ReactNode {
  return (
    <Card flush>
      <Touchable onPress={onPress} style={styles.row}>
        <Row wrap fill gap="xs" style={styles.content}>
          <Thumbnail document={document} size={56} />
          <Column gap="xs" style={styles.labels}>
            <Text>{document.name}</Text>
            <UploadBadge documentId={document.id} />
          </Column>
        </Row>
        <Icon glyph={ChevronRight} size={20} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm, paddingRight: SPACE.md },
  content: { columnGap: SPACE.md },
  labels: ROW_LABEL_STYLE,
});
