import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { DocumentPreview } from '../attachments/document-preview';
import { ALL_DOCUMENTS, getGroupId, groupDocuments } from '../../core/documents/document-groups';
import { usePropertyRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { DocumentActions } from './document-actions';
import { DocumentPager } from './document-pager';

export function ViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ documentId: string; group?: string }>();
  const records = usePropertyRecords();
  const goBack = useGoBack();
  const groups = useMemo(() => groupDocuments(records), [records]);
  const current = groups.get(ALL_DOCUMENTS)?.find(({ document }) => document.id === params.documentId);
  if (!current) {
    return (
      <Screen title="Document">
        <EmptyState drawing="search" title="This document is not here" message="It was deleted, or has not synced yet.">
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const group = groups.get(params.group === ALL_DOCUMENTS ? ALL_DOCUMENTS : getGroupId(current.owner)) ?? [];
  const footer = (
    <Row wrap gap="xs">
      <View style={styles.pager}>
        <DocumentPager current={current} group={group} />
      </View>
      <View style={styles.actions}>
        <DocumentActions key={current.document.id} {...current} onDeleted={goBack} />
      </View>
    </Row>
  );
  return (
    <Screen title={current.document.name} width="wide" scroll={false} footer={footer}>
      <DocumentPreview document={current.document} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 10, flexShrink: 1, flexBasis: 280 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
