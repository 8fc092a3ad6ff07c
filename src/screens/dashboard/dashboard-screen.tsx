import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listExpenseGroups, NO_FILTER, type ExpenseFilter } from '../../core/dashboard/expense-list';
import { createExpenseSearch } from '../../core/dashboard/search';
import { FloatingButton } from '../../ui/button';
import { Row, useIsWide } from '../../ui/layout';
import { PageBody } from '../../ui/page';
import { SPACE } from '../../ui/theme';
import { useAndroidBack } from '../shared/use-android-back';
import { ExpenseList, type ListItem } from './expense-list';
import { FilterContext } from './filter-context';
import { ListControls } from './list-controls';
import { NoExpenses, NoMatch } from './list-empty';
import { SelectionBar } from './selection-bar';
import { Summary } from './summary';
import { useOverview } from './use-overview';
import { useSelection } from './use-selection';
import { useValueAfterPaint } from '../../ui/use-value-after-paint';

export function DashboardScreen(): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  // The controls paint first, and the rows one frame later.
  const listFilter = useValueAfterPaint(filter);
  return (
    <FilterContext value={filter}>
      <Dashboard listFilter={listFilter} setFilter={setFilter} />
    </FilterContext>
  );
}

interface DashboardProps {
  listFilter: ExpenseFilter;
  setFilter: Dispatch<SetStateAction<ExpenseFilter>>;
}

const Dashboard = memo(function Dashboard({ listFilter, setFilter }: DashboardProps): ReactNode {
  const router = useRouter();
  const isWide = useIsWide();
  const overview = useOverview();
  const propertyId = overview.records.property.id;
  const [search] = useState(createExpenseSearch);
  const { years } = overview;
  const groups = useMemo(() => listExpenseGroups(years, listFilter, search), [years, listFilter, search]);
  const selection = useSelection();
  useAndroidBack(selection.ids === null ? undefined : () => selection.setActive(false));
  const list = useRef<FlashListRef<ListItem>>(null);
  const summaryHeight = useRef(0);

  const updateFilter = useCallback(
    (change: Partial<ExpenseFilter>): void => setFilter((last) => ({ ...last, ...change })),
    [setFilter],
  );
  const showFilteredList = useCallback(
    (only: Partial<ExpenseFilter>): void => {
      setFilter({ ...NO_FILTER, ...only });
      list.current?.scrollToOffset({ offset: isWide ? 0 : summaryHeight.current, animated: true });
    },
    [isWide, setFilter],
  );
  const openExpense = useCallback(
    (id: string): void => router.push(`/homes/${propertyId}/expenses/${id}`),
    [router, propertyId],
  );

  // The first paint shows the basis. The chart, the controls and the rows mount together after it, so nothing shifts.
  const hasPainted = useValueAfterPaint(true, false);
  const hasExpenses = years.length > 0;
  const summary = <Summary overview={overview} showChart={hasPainted} onShow={showFilteredList} />;
  const header = (
    <>
      {!isWide && (
        <View onLayout={(event) => (summaryHeight.current = event.nativeEvent.layout.height)}>{summary}</View>
      )}
      {hasExpenses && hasPainted && (
        <ListControls
          years={years}
          count={groups.reduce((count, { expenses }) => count + expenses.length, 0)}
          selecting={selection.ids !== null}
          onFilter={updateFilter}
          onSelecting={selection.setActive}
        />
      )}
    </>
  );
  return (
    <PageBody
      width="wide"
      scroll={false}
      footer={
        selection.ids && <SelectionBar shown={groups.flatMap(({ expenses }) => expenses)} selection={selection} />
      }
    >
      {selection.ids === null && <FloatingButton icon={Plus} label="Add expense" onPress={() => openExpense('new')} />}
      <Row fill gap="none" align="stretch">
        {isWide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {summary}
          </ScrollView>
        )}
        <ExpenseList
          ref={list}
          overview={overview}
          groups={groups}
          showRows={hasPainted}
          filter={listFilter}
          selectedIds={selection.ids}
          onPress={selection.ids ? selection.toggle : openExpense}
          header={header}
          empty={
            hasExpenses ? (
              <NoMatch filter={listFilter} onClear={() => setFilter(NO_FILTER)} />
            ) : (
              <NoExpenses propertyId={propertyId} />
            )
          }
        />
      </Row>
    </PageBody>
  );
});

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: '40%' },
  sideContent: { paddingHorizontal: SPACE.md },
});
