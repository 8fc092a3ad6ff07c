import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '../../ui/empty-state';
import { PageBody } from '../../ui/page';
import { MAX_WIDTH, SPACE } from '../../ui/theme';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { useAction } from '../shared/use-action';
import { ALL_DOCUMENTS, documentGroups, type ListedDocument } from './document-filter';
import { DocumentTile, TILE_MARGIN } from './document-tile';
import { DocumentsHeader } from './documents-header';

const TILE_WIDTH = 210;

const renderTile = ({ item }: { item: ListedDocument }): ReactElement => <DocumentTile {...item} />;

export function DocumentsScreen(): ReactNode {
  const account = useAccount();
  const records = usePropertyRecords();
  const refresh = useAction();
  const { width, fontScale } = useWindowDimensions();
  const [filter, setFilter] = useState(ALL_DOCUMENTS);
  const groups = useMemo(() => documentGroups(records), [records]);
  const shown = groups.find(({ value }) => value === filter) ?? groups[0];
  return (
    <PageBody width="wide" scroll={false}>
      <FlashList
        data={shown.documents}
        numColumns={Math.max(1, Math.round(Math.min(width, MAX_WIDTH.wide) / (TILE_WIDTH * fontScale)))}
        keyExtractor={({ document }) => document.id}
        renderItem={renderTile}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshing={refresh.busy}
        onRefresh={() => refresh.run(() => account.sync())}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={<DocumentsHeader groups={groups} shown={shown} onFilter={setFilter} />}
        ListEmptyComponent={
          <EmptyState
            drawing="receipt"
            title="No documents yet"
            message="Receipts are your proof when you sell. Start with the closing statement, or with the receipt of your largest job."
          />
        }
      />
    </PageBody>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.md - TILE_MARGIN, paddingBottom: SPACE.lg },
});
