import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { useToast } from '../../ui/toast';
import { StackedButton } from '../../ui/stacked-button';
import type { ListedDocument } from '../../core/documents/document-groups';
import { useAccount, useServices } from '../shared/app-context';
import { ConfirmActionDialog } from '../shared/confirm-action-dialog';
import { useAction } from '../shared/use-action';
import { DetailsDialog } from './details-dialog';
import { shareDocument } from './share-document';

const SHARE_BUTTON = Platform.OS === 'web' ? { label: 'Download', icon: Download } : { label: 'Share', icon: Share };

export function DocumentActions({ document, owner, onDeleted }: ListedDocument & { onDeleted(): void }): ReactNode {
  const account = useAccount();
  const { sharing } = useServices();
  const toast = useToast();
  const shareAction = useAction();
  const [dialog, setDialog] = useState<'details' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);

  function handleDeleted(): void {
    toast('Document deleted');
    onDeleted();
  }

  return (
    <Column gap="sm">
      <FailureNotice message={shareAction.failure} />
      <Row wrap gap="none">
        <StackedButton icon={Pencil} label="Edit" aria-label="Edit details" onPress={() => setDialog('details')} />
        <StackedButton
          {...SHARE_BUTTON}
          busy={shareAction.busy}
          onPress={() => shareAction.run(() => shareDocument(document, account.files, sharing))}
        />
        <StackedButton destructive icon={Trash} label="Delete" onPress={() => setDialog('delete')} />
      </Row>
      {dialog === 'details' && <DetailsDialog document={document} owner={owner} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <ConfirmActionDialog
          title="Delete this document?"
          message={`“${document.name}” will be deleted from all your devices. This is final: a document cannot be restored.`}
          confirmLabel="Delete document"
          destructive
          action={() => account.save([{ table: 'documents', row: { ...document, deleted: true } }])}
          onSuccess={handleDeleted}
          onCancel={closeDialog}
        />
      )}
    </Column>
  );
}
