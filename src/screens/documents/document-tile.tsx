import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DocumentRow } from '../../core/records/document';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../attachments/thumbnail';
import { RetryUploadButton, UploadBadge } from '../attachments/upload-state';

export const TILE_MARGIN = 6;

interface DocumentTileProps {
  document: DocumentRow;
  ownerLabel: string;
  /** The group that the viewer's Previous and Next buttons step through. */
  groupId: string;
}

export const DocumentTile = memo(function DocumentTile({
  document,
  ownerLabel,
  groupId,
}: DocumentTileProps): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const openViewer = (): void => router.push(`/homes/${document.propertyId}/viewer/${document.id}?group=${groupId}`);
  return (
    <Card flush style={styles.tile}>
      <Touchable onPress={openViewer} style={styles.grow}>
        <Thumbnail document={document} />
        <Column gap="sm" justify="space-between" style={styles.caption}>
          <Column gap="none">
            <Text variant="secondary" strong color={colors.text} numberOfLines={2}>
              {document.name}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {ownerLabel}
            </Text>
          </Column>
          <UploadBadge documentId={document.id} />
        </Column>
      </Touchable>
      <RetryUploadButton document={document} />
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN },
  grow: { flexGrow: 1 },
  caption: { flexGrow: 1, padding: SPACE.sm + SPACE.xs, paddingTop: SPACE.sm },
});
