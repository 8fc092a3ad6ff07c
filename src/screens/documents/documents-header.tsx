import { useLocalSearchParams, useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Select } from '../../ui/fields/select';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { AddDocuments } from '../attachments/add-documents';
import { usePropertyRecords } from '../shared/app-context';
import { ALL_DOCUMENTS, UNATTACHED, type DocumentGroup } from './document-filter';
import { TILE_MARGIN } from './document-tile';
import { FailedUploads } from './failed-uploads';

interface DocumentsHeaderProps {
  groups: readonly DocumentGroup[];
  shown: DocumentGroup;
  onFilter(value: string): void;
}

export function DocumentsHeader({ groups, shown, onFilter }: DocumentsHeaderProps): ReactNode {
  const router = useRouter();
  const toast = useToast();
  const propertyId = usePropertyRecords().property.id;
  const closingStatement = useLocalSearchParams<{ add?: string }>().add === 'closing-statement';
  const stopAsking = (): void => router.setParams({ add: undefined });
  const unattached = groups.find(({ value }) => value === UNATTACHED)?.documents ?? [];

  function onAdded({ length }: string[]): void {
    onFilter(ALL_DOCUMENTS);
    toast(closingStatement ? 'Closing statement added' : `${countOf(length, 'document')} added to the home`);
    if (closingStatement) stopAsking();
  }

  return (
    <Column gap="sm" style={styles.header}>
      <FailedUploads />
      {closingStatement && (
        <Notice
          tone="positive"
          title="Add your closing statement"
          message="It proves what you paid for the home. Look for a Closing Disclosure, a HUD-1 or an ALTA statement. Your title company or lender may have a copy."
        >
          <Button label="Not now" onPress={stopAsking} />
        </Notice>
      )}
      <Row wrap gap="md" align="flex-start">
        <Column gap="xs" style={styles.half}>
          <Heading variant="body">{closingStatement ? 'Choose the closing statement' : 'Add to this home'}</Heading>
          <AddDocuments propertyId={propertyId} closingStatement={closingStatement} onAdded={onAdded} />
        </Column>
        {shown.documents.length > 0 && (
          <Select
            label="Filter by expense"
            options={groups}
            value={shown.value}
            onChange={onFilter}
            style={styles.half}
          />
        )}
      </Row>
      {shown.documents.length > 0 && (
        <Row wrap justify="space-between">
          <Text variant="secondary">{countOf(shown.documents.length, 'document')}</Text>
          {unattached.some(({ document }) => !document.closingStatement) && (
            <Button
              kind="text"
              icon={ReceiptText}
              label="Turn into expenses"
              onPress={() => router.push(`/homes/${propertyId}/receipts`)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: TILE_MARGIN, paddingTop: SPACE.sm },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 440 },
});
