import { useLocalSearchParams, useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { receiptPile } from '../../core/expenses/receipt-pile';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Heading } from '../../ui/text';
import { MAX_WIDTH, SPACE } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { AddDocuments } from '../attachments/add-documents';
import { usePropertyRecords } from '../shared/app-context';
import { DocumentFilter, type DocumentFilterProps } from './document-filter';
import { ALL_DOCUMENTS } from '../../core/documents/document-groups';
import { TILE_MARGIN } from './document-tile';
import { FailedUploads } from './failed-uploads';

export function DocumentsHeader({ groups, groupId, onGroupChange }: DocumentFilterProps): ReactNode {
  const router = useRouter();
  const toast = useToast();
  const records = usePropertyRecords();
  const propertyId = records.property.id;
  const isAddingStatement = useLocalSearchParams<{ add?: string }>().add === 'closing-statement';
  const dismissStatementPrompt = (): void => router.setParams({ add: undefined });
  const documentCount = groups.get(groupId)?.length ?? 0;
  const receiptCount = useMemo(() => receiptPile(records).length, [records]);

  function handleAdded(documentIds: string[]): void {
    onGroupChange(ALL_DOCUMENTS);
    toast(isAddingStatement ? 'Closing statement added' : `${countOf(documentIds.length, 'document')} added`);
    if (isAddingStatement) dismissStatementPrompt();
  }

  return (
    <Column style={[styles.header, documentCount === 0 && styles.centered]}>
      <FailedUploads />
      {isAddingStatement && (
        <Notice
          title="Add your closing statement"
          message="It proves what you paid for the home. Look for a Closing Disclosure, a HUD-1 or an ALTA statement. Your title company or lender may have a copy."
        >
          <Button label="Not now" onPress={dismissStatementPrompt} />
        </Notice>
      )}
      {documentCount === 0 && !isAddingStatement && (
        <EmptyState
          drawing="receipt"
          title="No documents yet"
          message="Receipts are your proof when you sell. Start with the closing statement, or with the receipt of your largest job."
        />
      )}
      <Row wrap align="flex-start">
        <View style={styles.panel}>
          <AddDocuments propertyId={propertyId} closingStatement={isAddingStatement} onAdded={handleAdded} />
        </View>
        {receiptCount > 0 && (
          <View style={styles.panel}>
            <RowGroup>
              <ListRow
                icon={ReceiptText}
                title="Turn into expenses"
                detail={`${countOf(receiptCount, 'document has', 'documents have')} no expense`}
                onPress={() => router.push(`/homes/${propertyId}/receipts`)}
              />
            </RowGroup>
          </View>
        )}
      </Row>
      {documentCount > 0 && (
        <Row wrap justify="space-between">
          <Heading>{countOf(documentCount, 'document')}</Heading>
          <DocumentFilter groups={groups} groupId={groupId} onGroupChange={onGroupChange} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: TILE_MARGIN, paddingTop: SPACE.sm },
  centered: { width: '100%', maxWidth: MAX_WIDTH.form, alignSelf: 'center' },
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 340, maxWidth: MAX_WIDTH.wide / 2 },
});
