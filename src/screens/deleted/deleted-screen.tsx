import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, formatLocalDate } from '../../core/dates';
import { signedAmountCents } from '../../core/records/expense';
import type { DeletedItem } from '../../data/account';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { Card, Column, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useAccountRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { VirtualList } from '../../ui/virtual-list';
import { DeletedActions, deletedTitle } from '../shared/deleted-actions';

const TITLE = 'Recently deleted';
const MIN_ITEMS_FOR_SEARCH = 10;

export function DeletedScreen(): ReactNode {
  const items = useAccountRecords((records) => records.recentlyDeleted);
  const [query, setQuery] = useState('');
  const latestFirst = useMemo(() => [...items].sort((a, b) => (a.row.updatedAt < b.row.updatedAt ? 1 : -1)), [items]);
  if (items.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          drawing="done"
          title="Nothing is deleted"
          message="An expense or a property that you delete waits here, in case you want it back."
        />
      </Screen>
    );
  }
  const searchTerm = query.trim().toLowerCase();
  return (
    <Screen title={TITLE} scroll={false}>
      <VirtualList
        data={latestFirst.filter((item) => deletedTitle(item).toLowerCase().includes(searchTerm))}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item }) => <DeletedCard item={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column style={styles.spaced}>
            <Text variant="secondary">
              None of these is counted. Each stays here until you restore it or delete it forever.
            </Text>
            {(items.length >= MIN_ITEMS_FOR_SEARCH || query !== '') && (
              <SearchField label="Search by name" value={query} onChangeText={setQuery} />
            )}
          </Column>
        }
        ListEmptyComponent={<Text>Nothing here matches “{query.trim()}”.</Text>}
      />
    </Screen>
  );
}

function DeletedCard({ item }: { item: DeletedItem }): ReactNode {
  const { table, row } = item;
  const nickname = useAccountRecords((records) =>
    table === 'expenses' ? records.properties.get(row.propertyId)?.property.nickname : undefined,
  );
  return (
    <Card gap="sm" style={styles.spaced}>
      <Column gap="none">
        <Row wrap align="flex-start" justify="space-between">
          <Text strong>{deletedTitle(item)}</Text>
          {table === 'expenses' && <Money cents={signedAmountCents(row)} />}
        </Row>
        <Text variant="secondary">
          {table === 'expenses'
            ? `${formatDate(row.date)} · Expense at ${nickname ?? 'a deleted property'}`
            : 'Property, with its expenses and documents'}
        </Text>
        <Text variant="secondary">Deleted {formatLocalDate(row.updatedAt)}</Text>
      </Column>
      {/* The list reuses a card for other rows, and an open question must not pass to one of them. */}
      <DeletedActions key={row.id} item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md, paddingTop: SPACE.sm },
  spaced: { marginBottom: SPACE.md },
});
