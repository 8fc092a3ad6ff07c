import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ownerFinder } from '../../core/documents/document-owners';
import { formatFileSize } from '../../core/documents/file-size';
import type { DocumentRow } from '../../core/records/document';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { DocumentPreview } from '../attachments/document-preview';
import { placementLabel } from '../attachments/placement-label';
import { RetryUploadButton, UploadBadge } from '../attachments/upload-state';
import { useAccount, usePropertyRecords, useServices } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useGoBack } from '../shared/use-go-back';
import { DetailsDialog } from './details-dialog';
import { shareDocument } from './share-document';

const HAND_OVER = Platform.OS === 'web' ? { label: 'Download', icon: Download } : { label: 'Share', icon: Share };

export function ViewerScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = usePropertyRecords().documents.find(({ id }) => id === documentId);
  const goBack = useGoBack();
  if (document) return <Viewer document={document} onDeleted={goBack} />;
  return (
    <Screen title="Document">
      <EmptyState drawing="search" title="This document is not here" message="It was deleted, or has not synced yet.">
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

function Viewer({ document, onDeleted }: { document: DocumentRow; onDeleted(): void }): ReactNode {
  const account = useAccount();
  const { sharing } = useServices();
  const records = usePropertyRecords();
  const toast = useToast();
  const handingOver = useAction();
  const deleting = useAction();
  const [dialog, setDialog] = useState<'details' | 'delete' | null>(null);
  const owner = useMemo(() => ownerFinder(records)(document), [records, document]);

  async function deleteDocument(): Promise<void> {
    if (!(await deleting.run(() => account.save([{ table: 'documents', row: { ...document, deleted: true } }]))))
      return;
    toast('Document deleted');
    onDeleted();
  }

  const footer = (
    <>
      <FailureNotice message={handingOver.failure} />
      <Row wrap gap="xs" justify="space-between">
        <Row wrap style={styles.shrink}>
          <UploadBadge documentId={document.id} />
          <Text variant="secondary" numberOfLines={2}>
            {placementLabel(document, owner)} · {formatFileSize(document.sizeBytes)}
          </Text>
          <RetryUploadButton document={document} />
        </Row>
        <Row wrap gap="xs" style={styles.shrink}>
          <Button
            kind="text"
            icon={Pencil}
            label="Edit"
            aria-label="Edit details"
            onPress={() => setDialog('details')}
          />
          <Button
            kind="text"
            {...HAND_OVER}
            busy={handingOver.busy}
            onPress={() => handingOver.run(() => shareDocument(document, account.files, sharing))}
          />
          <Button kind="text" destructive icon={Trash} label="Delete" onPress={() => setDialog('delete')} />
        </Row>
      </Row>
    </>
  );
  return (
    <Screen title={document.name} width="wide" scroll={false} footer={footer}>
      <DocumentPreview document={document} />
      {dialog === 'details' && <DetailsDialog document={document} owner={owner} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this document?"
          message={`“${document.name}” will be deleted from all your devices. This is final: a document cannot be restored.`}
          confirmLabel="Delete document"
          destructive
          busy={deleting.busy}
          failure={deleting.failure}
          onCancel={() => setDialog(null)}
          onConfirm={deleteDocument}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
