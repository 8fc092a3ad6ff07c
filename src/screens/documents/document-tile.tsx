import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../attachments/thumbnail';
import { RetryUploadButton, UploadBadge } from '../attachments/upload-state';
import type { ListedDocument } from './document-filter';

export const TILE_MARGIN = 6;

export const DocumentTile = memo(function DocumentTile({ document, placement }: ListedDocument): ReactNode {
  const router = useRouter();
  return (
    <Card flush style={styles.tile}>
      <Touchable onPress={() => router.push(`/homes/${document.propertyId}/viewer/${document.id}`)} style={styles.grow}>
        <Thumbnail document={document} />
        <Column gap="sm" justify="space-between" style={styles.words}>
          <Column gap="none">
            <Text strong numberOfLines={2}>
              {document.name}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {placement}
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
  words: { flexGrow: 1, padding: SPACE.sm + SPACE.xs, paddingTop: SPACE.sm },
});
