import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SHOWING_LABELS, type ExpenseFilter } from '../../core/dashboard/expense-list';
import type { YearSummary } from '../../core/dashboard/year-summary';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Deferred } from '../../ui/deferred';
import { optionsOf } from '../../ui/fields/choice';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { SearchField } from '../../ui/fields/search-field';
import { Column, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { FilterContext } from './filter-context';

/** Later year chips start offscreen, so they mount in a second render. */
const INITIAL_YEAR_COUNT = 10;

type OnFilter = (change: Partial<ExpenseFilter>) => void;

interface ListControlsProps {
  years: readonly YearSummary[];
  count: number;
  selecting: boolean;
  onFilter: OnFilter;
  onSelecting(selecting: boolean): void;
}

export function ListControls({ years, count, selecting, onFilter, onSelecting }: ListControlsProps): ReactNode {
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Heading aria-live="polite">{countOf(count, 'expense')}</Heading>
        {!selecting && <Button kind="text" label="Select" onPress={() => onSelecting(true)} />}
      </Row>
      <FilterControls years={years} onFilter={onFilter} />
    </Column>
  );
}

/** Its children are memoized, so that an input re-renders only the control that it changed. */
function FilterControls({ years, onFilter }: Pick<ListControlsProps, 'years' | 'onFilter'>): ReactNode {
  const filter = use(FilterContext);
  return (
    <>
      <Row wrap>
        <QueryField query={filter.query} onFilter={onFilter} />
        <FilterMenus category={filter.category} showing={filter.showing} onFilter={onFilter} />
      </Row>
      <YearChips years={years} selectedYear={filter.year} onFilter={onFilter} />
    </>
  );
}

const QueryField = memo(function QueryField({ query, onFilter }: { query: string; onFilter: OnFilter }): ReactNode {
  return (
    <View style={styles.search}>
      <SearchField label="Search expenses" value={query} onChangeText={(text) => onFilter({ query: text })} />
    </View>
  );
});

type YearChipsProps = Pick<ListControlsProps, 'years' | 'onFilter'> & { selectedYear: number | null };

const YearChips = memo(function YearChips({ years, selectedYear, onFilter }: YearChipsProps): ReactNode {
  const chips = years.map(({ year }) => (
    <YearChip key={year} year={year} selected={year === selectedYear} onFilter={onFilter} />
  ));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Year"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.years}
    >
      <YearChip year={null} selected={selectedYear === null} onFilter={onFilter} />
      {chips.slice(0, INITIAL_YEAR_COUNT)}
      <Deferred>{chips.slice(INITIAL_YEAR_COUNT)}</Deferred>
    </ScrollView>
  );
});

const YearChip = memo(function YearChip(props: {
  year: number | null;
  selected: boolean;
  onFilter: OnFilter;
}): ReactNode {
  const { year, selected, onFilter } = props;
  return (
    <Chip role="radio" label={String(year ?? 'All years')} selected={selected} onPress={() => onFilter({ year })} />
  );
});

type FilterMenusProps = Pick<ExpenseFilter, 'category' | 'showing'> & { onFilter: OnFilter };

const FilterMenus = memo(function FilterMenus({ category, showing, onFilter }: FilterMenusProps): ReactNode {
  return (
    <>
      <FilterMenu
        title="Category"
        all="All categories"
        labels={CATEGORY_LABELS}
        value={category}
        onChange={(value) => onFilter({ category: value })}
      />
      <FilterMenu
        title="Show"
        all="All kinds"
        labels={SHOWING_LABELS}
        value={showing}
        onChange={(value) => onFilter({ showing: value })}
      />
    </>
  );
});

interface FilterMenuProps<Value extends string> {
  title: string;
  all: string;
  labels: Record<Value, string>;
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterMenu<Value extends string>({ title, all, labels, value, onChange }: FilterMenuProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={value === null ? all : labels[value]}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionDialog<Value | null>
          title={title}
          options={[{ value: null, label: all }, ...optionsOf(labels)]}
          value={value}
          onPick={onChange}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 280, maxWidth: '100%' },
  years: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
