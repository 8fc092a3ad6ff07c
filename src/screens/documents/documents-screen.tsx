import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PageBody } from '../../ui/page';
import { MAX_WIDTH, SPACE } from '../../ui/theme';
import { placementLabel } from '../../core/documents/placement-label';
import { usePropertyRecords } from '../shared/app-context';
import { usePullToSync } from '../shared/use-pull-to-sync';
import { VirtualList } from '../../ui/virtual-list';
import { ALL_DOCUMENTS, groupDocuments } from '../../core/documents/document-groups';
import { DocumentTile, TILE_MARGIN } from './document-tile';
import { DocumentsHeader } from './documents-header';
import { useFontScale } from '../../ui/use-font-scale';

const TILE_WIDTH = 210;

export function DocumentsScreen(): ReactNode {
  const records = usePropertyRecords();
  const refresh = usePullToSync();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_WIDTH.wide);
  const columnCount = Math.max(1, Math.round(gridWidth / (TILE_WIDTH * useFontScale())));
  const groups = useMemo(() => groupDocuments(records), [records]);
  const [selectedGroupId, setSelectedGroupId] = useState(ALL_DOCUMENTS);
  // A group disappears with its last document.
  const groupId = groups.has(selectedGroupId) ? selectedGroupId : ALL_DOCUMENTS;
  return (
    <PageBody width="wide" scroll={false}>
      <VirtualList
        {...refresh}
        data={groups.get(groupId) ?? []}
        numColumns={columnCount}
        keyExtractor={({ document }) => document.id}
        renderItem={({ item: { document, owner } }) => (
          <DocumentTile document={document} ownerLabel={placementLabel(document, owner)} groupId={groupId} />
        )}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={<DocumentsHeader groups={groups} groupId={groupId} onGroupChange={setSelectedGroupId} />}
      />
    </PageBody>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.md - TILE_MARGIN, paddingBottom: SPACE.lg },
});
