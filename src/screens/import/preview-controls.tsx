import Columns from 'lucide-react-native/icons/columns-3';
import Funnel from 'lucide-react-native/icons/funnel';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isIncluded, type ImportRow } from '../../core/import/import-row';
import { VIEWS, type View } from '../../core/import/narrowing';
import { sumCents } from '../../core/money';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { SearchField } from '../../ui/fields/search-field';
import { Card, Column, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Heading, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { BulkChanges } from './bulk-changes';
import { NarrowDialog, NarrowingOffer } from './narrow-dialog';
import type { Preview } from './use-preview';

export interface RowFilter {
  view: View;
  query: string;
}

interface PreviewControlsProps {
  fileName: string;
  preview: Preview;
  shown: readonly ImportRow[];
  filter: RowFilter;
  onFilter(filter: RowFilter): void;
  onColumns(): void;
}

export function PreviewControls({
  fileName,
  preview,
  shown,
  filter,
  onFilter,
  onColumns,
}: PreviewControlsProps): ReactNode {
  const { rows } = preview;
  const [narrowing, setNarrowing] = useState(false);
  const views = useMemo(
    () => (Object.keys(VIEWS) as View[]).map((view) => ({ view, count: rows.filter(VIEWS[view].has).length })),
    [rows],
  );
  return (
    <Column style={styles.controls}>
      <Card gap="sm">
        <Heading variant="body">{fileName}</Heading>
        <Totals rows={rows} />
        <Row wrap gap="none" justify="space-between">
          <Button kind="text" icon={Funnel} label="Narrow down" onPress={() => setNarrowing(true)} />
          <Button kind="text" icon={Columns} label="Columns" onPress={onColumns} />
        </Row>
      </Card>
      <NarrowingOffer preview={preview} />
      <SearchField
        label="Search the rows"
        value={filter.query}
        onChangeText={(query) => onFilter({ ...filter, query })}
      />
      <Row wrap role="radiogroup" aria-label="Rows to show">
        {views
          .filter(({ view, count }) => count > 0 || view === filter.view)
          .map(({ view, count }) => (
            <Chip
              key={view}
              role="radio"
              label={`${VIEWS[view].label} (${count.toLocaleString('en-US')})`}
              selected={view === filter.view}
              onPress={() => onFilter({ ...filter, view })}
            />
          ))}
      </Row>
      <BulkChanges preview={preview} shown={shown} />
      {narrowing && <NarrowDialog preview={preview} onDismiss={() => setNarrowing(false)} />}
    </Column>
  );
}

function Totals({ rows }: { rows: readonly ImportRow[] }): ReactNode {
  const lines = useMemo(() => {
    const included = rows.filter(isIncluded);
    const improvements = included.filter((row) => row.standing === 'improvement');
    return [
      { label: countOf(included.length, 'expense'), cents: sumCents(included) },
      {
        label: `${countOf(improvements.length, 'is an improvement', 'are improvements')}`,
        cents: sumCents(improvements),
      },
    ];
  }, [rows]);
  return lines.map(({ label, cents }) => (
    <Row key={label} wrap gap="none" justify="space-between">
      <Text>{label}</Text>
      <Money strong cents={cents} showCents />
    </Row>
  ));
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACE.sm },
});
