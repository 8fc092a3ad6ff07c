import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeFilter, type ExpenseFilter, type ExpenseGroup } from '../../core/dashboard/expense-list';
import type { Overview } from '../../core/dashboard/overview';
import type { Expense } from '../../core/records/expense';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Heading, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { usePullToSync } from '../shared/use-pull-to-sync';
import { VirtualList } from '../../ui/virtual-list';
import { ExpenseRow } from '../shared/expense-row';
import { useUploadsByExpense } from './use-uploads-by-expense';

export type ListItem = ExpenseGroup | Expense;

interface ExpenseListProps {
  ref: Ref<FlashListRef<ListItem>>;
  overview: Overview;
  groups: readonly ExpenseGroup[];
  showRows: boolean;
  filter: ExpenseFilter;
  selectedIds: ReadonlySet<string> | null;
  onPress(expenseId: string): void;
  header: ReactElement;
  empty: ReactElement;
}

/** FlashList's default on phones. Its default in browsers renders twice as many offscreen rows. */
const DRAW_DISTANCE_PX = 250;

const isHeading = (item: ListItem | undefined): item is ExpenseGroup | undefined =>
  item === undefined || 'heading' in item;
const getItemKey = (item: ListItem): string => (isHeading(item) ? item.heading : item.id);
const getItemType = (item: ListItem): string => (isHeading(item) ? 'heading' : 'expense');

export function ExpenseList({
  ref,
  overview,
  groups,
  showRows,
  filter,
  selectedIds,
  onPress,
  header,
  empty,
}: ExpenseListProps): ReactNode {
  const { documentCounts, toDo, showCents } = overview;
  const { height } = useWindowDimensions();
  const uploads = useUploadsByExpense(overview.records.documents);
  const items = useMemo(() => groups.flatMap((group) => [group, ...group.expenses]), [groups]);
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ListItem>): ReactElement =>
      isHeading(item) ? (
        <Row wrap justify="space-between" style={styles.heading}>
          <Heading level={3}>{item.heading}</Heading>
          <Text variant="secondary">
            <Money variant="secondary" cents={item.spentCents} showCents={showCents} /> spent
          </Text>
        </Row>
      ) : (
        <ExpenseRow
          expense={item}
          documentCount={documentCounts.get(item.id) ?? 0}
          unsentDocumentId={uploads.get(item.id)}
          problem={toDo.problems.get(item.id)}
          selected={selectedIds?.has(item.id)}
          first={isHeading(items[index - 1])}
          last={isHeading(items[index + 1])}
          showCents={showCents}
          onPress={onPress}
        />
      ),
    [items, documentCounts, uploads, toDo, selectedIds, showCents, onPress],
  );
  // A tall footer under a short result keeps the search box from jumping while the user types.
  const footerHeight = describeFilter(filter) === '' ? FLOATING_BUTTON_CLEARANCE : height / 2;
  return (
    <Column fill>
      <VirtualList
        ref={ref}
        data={showRows ? items : []}
        drawDistance={DRAW_DISTANCE_PX}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListEmptyComponent={items.length === 0 ? empty : null}
        ListFooterComponent={<View style={{ height: footerHeight }} />}
        contentContainerStyle={styles.content}
        {...usePullToSync()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs },
});
