import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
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

const EVERY_ROW: RowFilter = { view: 'all', query: '' };
const STAY_AT_THE_TOP = { disabled: true };
const keyOf = (row: ImportRow): string => row.key;

export function PreviewStep({ fileName, preview, saving, onImport, onColumns, onBack }: PreviewStepProps): ReactNode {
  const { rows, limits, change } = preview;
  const wide = useIsWide();
  const [search] = useState(createRowSearch);
  const [filter, setFilter] = useState(EVERY_ROW);
  const [opened, setOpened] = useState<ImportRow | null>(null);
  const shown = useMemo(() => search(rows.filter(VIEWS[filter.view].has), filter.query), [rows, filter, search]);
  const count = useMemo(() => rows.filter(isIncluded).length, [rows]);

  const toggle = useCallback(
    (row: ImportRow): void => {
      if (isIncluded(row)) change([row], LEAVE_OUT);
      else if (canBeImported(row, limits)) change([row], INCLUDE);
      else setOpened(row);
    },
    [change, limits],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ImportRow>): ReactElement => (
      <PreviewRow row={item} onToggle={toggle} onOpen={setOpened} />
    ),
    [toggle],
  );

  const controls = (
    <PreviewControls
      fileName={fileName}
      preview={preview}
      shown={shown}
      filter={filter}
      onFilter={setFilter}
      onColumns={onColumns}
    />
  );
  const footer = (
    <Column gap="sm" align={wide ? 'flex-end' : undefined}>
      <FailureNotice message={saving.failure && `Nothing was imported. ${saving.failure}`} />
      {count === 0 && <Text variant="caption">Every row is left out. Check at least one to import it.</Text>}
      <Button
        kind="filled"
        label={`Import ${countOf(count, 'expense')}`}
        disabled={count === 0}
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
          <FlashList
            data={shown}
            renderItem={renderItem}
            keyExtractor={keyOf}
            ListHeaderComponent={wide ? null : controls}
            ListEmptyComponent={
              <EmptyState
                drawing="search"
                title="No rows match"
                message={`Nothing under “${VIEWS[filter.view].label}” fits.`}
              >
                <Button label="Show every row" onPress={() => setFilter(EVERY_ROW)} />
              </EmptyState>
            }
            maintainVisibleContentPosition={STAY_AT_THE_TOP}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </Column>
      </Row>
      {opened && (
        <RowDialog
          row={opened}
          limits={limits}
          onSave={(fields) => change([opened], fields)}
          onDismiss={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: '40%' },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
