import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ROW_LABEL_STYLE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { NewDocument } from '../../core/documents/attachments';
import { Thumbnail } from './thumbnail';

interface AttachmentRowProps {
  document: NewDocument;
  onOpen(): void;
  onRemove(): void;
  /** Its state, under its name. */
  children: ReactNode;
}

export function AttachmentRow({ document, onOpen, onRemove, children }: AttachmentRowProps): ReactNode {
  return (
    <Row gap="none">
      <Touchable onPress={onOpen} style={styles.opener}>
        <Thumbnail document={document} size={56} />
        <Column gap="none" style={styles.labels}>
          <Text numberOfLines={2}>{document.name}</Text>
          {children}
        </Column>
      </Touchable>
      <IconButton icon={X} label={`Remove ${document.name}`} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    padding: SPACE.sm,
  },
  labels: ROW_LABEL_STYLE,
});
