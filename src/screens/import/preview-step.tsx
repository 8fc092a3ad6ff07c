import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { isIncluded, type ImportRow } from '../../core/import/import-row';
import { createRowSearch, VIEWS } from '../../core/import/narrowing';
import { canBeImported, INCLUDE, LEAVE_OUT } from '../../core/import/row-changes';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row, useIsWide } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Screen } from '../shared/screen';
import type { Action } from '../shared/use-action';
import { VirtualList } from '../../ui/virtual-list';
import { BulkChanges } from './bulk-changes';
import { NarrowDialog } from './narrow-dialog';
import { PreviewControls, type RowFilter } from './preview-controls';
import { PreviewRow } from './preview-row';
import { RowDialog } from './row-dialog';
import type { Preview } from './use-preview';

interface PreviewStepProps {
  fileName: string;
  preview: Preview;
  saving: Action;
  onImport(): void;
  onColumns(): void;
  onBack(): void;
}

const NO_FILTER: RowFilter = { view: 'all', query: '' };
const getRowKey = (row: ImportRow): string => row.key;

export function PreviewStep({ fileName, preview, saving, onImport, onColumns, onBack }: PreviewStepProps): ReactNode {
  const { rows, limits, change } = preview;
  const wide = useIsWide();
  const [search] = useState(createRowSearch);
  const [filter, setFilter] = useState(NO_FILTER);
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  const [isNarrowing, setIsNarrowing] = useState(false);
  const visibleRows = useMemo(() => search(rows.filter(VIEWS[filter.view].has), filter.query), [rows, filter, search]);
  const includedCount = useMemo(() => rows.filter(isIncluded).length, [rows]);

  const toggleRow = useCallback(
    (row: ImportRow): void => {
      if (isIncluded(row)) change([row], LEAVE_OUT);
      else if (canBeImported(row, limits)) change([row], INCLUDE);
      else setEditedRow(row);
    },
    [change, limits],
  );
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ImportRow>): ReactElement => (
      <PreviewRow
        row={item}
        isFirst={index === 0}
        isLast={index === visibleRows.length - 1}
        onToggle={toggleRow}
        onOpen={setEditedRow}
      />
    ),
    [toggleRow, visibleRows.length],
  );

  const controls = (
    <PreviewControls
      fileName={fileName}
      preview={preview}
      filter={filter}
      onFilter={setFilter}
      onNarrow={() => setIsNarrowing(true)}
      onColumns={onColumns}
    />
  );
  const footer = (
    <Column gap="sm" align={wide ? 'flex-end' : undefined}>
      <FailureNotice message={saving.failure && `Nothing was imported. ${saving.failure}`} />
      {includedCount === 0 && <Text variant="caption">Every row is left out. Check at least one to import it.</Text>}
      <Button
        kind="filled"
        label={`Import ${countOf(includedCount, 'expense')}`}
        disabled={includedCount === 0}
        busy={saving.busy}
        onPress={onImport}
      />
    </Column>
  );
  return (
    <Screen title="Check the rows" width="wide" scroll={false} onBack={onBack} footer={footer}>
      <Row fill gap="none" align="stretch">
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {controls}
          </ScrollView>
        )}
        <Column fill>
          <VirtualList
            data={visibleRows}
            renderItem={renderItem}
            keyExtractor={getRowKey}
            ListHeaderComponent={
              <Column gap="sm" style={styles.listHeader}>
                {!wide && controls}
                <BulkChanges preview={preview} visibleRows={visibleRows} />
              </Column>
            }
            ListEmptyComponent={<NoRows filter={filter} onClear={() => setFilter(NO_FILTER)} />}
            contentContainerStyle={styles.content}
          />
        </Column>
      </Row>
      {isNarrowing && <NarrowDialog preview={preview} onDismiss={() => setIsNarrowing(false)} />}
      {editedRow && (
        <RowDialog
          row={editedRow}
          limits={limits}
          onSave={(fields) => change([editedRow], fields)}
          onDismiss={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}

function NoRows({ filter: { view, query }, onClear }: { filter: RowFilter; onClear(): void }): ReactNode {
  const { label } = VIEWS[view];
  const clearButton = <Button label="Show every row" onPress={onClear} />;
  return query.trim() === '' ? (
    <EmptyState drawing="done" title="None left" message={`No rows remain under “${label}”.`}>
      {clearButton}
    </EmptyState>
  ) : (
    <EmptyState
      drawing="search"
      title="No rows match"
      message={`No row${view === 'all' ? '' : ` under “${label}”`} mentions “${query.trim()}”.`}
    >
      {clearButton}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: '40%', maxWidth: 440 },
  listHeader: { paddingBottom: SPACE.xs },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
