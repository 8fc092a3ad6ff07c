import Columns from 'lucide-react-native/icons/columns-3';
import Funnel from 'lucide-react-native/icons/funnel';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VIEWS, type View } from '../../core/import/narrowing';
import { formatCount } from '../../core/text';
import { Button, ButtonRow } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { SearchField } from '../../ui/fields/search-field';
import { Column, Row } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { NarrowingOffer } from './narrow-dialog';
import { PreviewSummary } from './preview-summary';
import type { Preview } from './use-preview';

export interface RowFilter {
  view: View;
  query: string;
}

interface PreviewControlsProps {
  fileName: string;
  preview: Preview;
  filter: RowFilter;
  onFilter(filter: RowFilter): void;
  onNarrow(): void;
  onColumns(): void;
}

const MIN_ROWS_FOR_SEARCH = 15;

export function PreviewControls({
  fileName,
  preview,
  filter,
  onFilter,
  onNarrow,
  onColumns,
}: PreviewControlsProps): ReactNode {
  const { rows } = preview;
  const views = useMemo(
    () => (Object.keys(VIEWS) as View[]).map((view) => ({ view, count: rows.filter(VIEWS[view].has).length })),
    [rows],
  );
  // A view that matches no row or every row filters nothing.
  const usefulViews = views.filter(
    ({ view, count }) => view === 'all' || view === filter.view || (count > 0 && count < rows.length),
  );
  return (
    <Column style={styles.controls}>
      <PreviewSummary fileName={fileName} rows={rows} />
      <NarrowingOffer preview={preview} />
      <ButtonRow>
        <Button icon={Funnel} label="Narrow down" onPress={onNarrow} />
        <Button icon={Columns} label="Columns" onPress={onColumns} />
      </ButtonRow>
      {(rows.length >= MIN_ROWS_FOR_SEARCH || filter.query !== '') && (
        <SearchField
          label="Search the rows"
          value={filter.query}
          onChangeText={(query) => onFilter({ ...filter, query })}
        />
      )}
      {usefulViews.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Rows to show">
          {usefulViews.map(({ view, count }) => (
            <Chip
              key={view}
              role="radio"
              label={`${VIEWS[view].label} (${formatCount(count)})`}
              selected={view === filter.view}
              onPress={() => onFilter({ ...filter, view })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACE.sm },
});
