import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { receiptPile } from '../../core/expenses/receipt-pile';
import type { DocumentRow } from '../../core/records/document';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { AddDocuments } from '../attachments/add-documents';
import { usePropertyRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { VirtualList } from '../../ui/virtual-list';
import { DocumentListRow } from '../attachments/document-list-row';

export function PileScreen(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const pile = useMemo(() => receiptPile(records), [records]);
  const [first] = pile;
  const openReceipt = ({ id, propertyId }: DocumentRow): void => router.push(`/homes/${propertyId}/receipts/${id}`);
  const header = (
    <Column style={styles.header}>
      {first ? (
        <Text>These are saved. Go through them now or another day, making an expense of each.</Text>
      ) : (
        <EmptyState
          drawing="receipt"
          title="No receipts are waiting"
          message="Add a whole shoebox of photos or PDFs at once, then go through them, making an expense of each."
        />
      )}
      <AddDocuments propertyId={records.property.id} />
      {first && <Heading>{`${countOf(pile.length, 'receipt')} waiting`}</Heading>}
    </Column>
  );
  return (
    <Screen
      title="Receipt pile"
      scroll={false}
      footer={first && <Button kind="filled" label="Go through the pile" onPress={() => openReceipt(first)} />}
    >
      <VirtualList
        data={pile}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <DocumentListRow document={item} onPress={() => openReceipt(item)} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md, paddingTop: SPACE.sm },
  header: { paddingBottom: SPACE.sm },
  row: { paddingBottom: SPACE.sm },
});
