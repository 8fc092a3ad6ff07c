import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { oldestFirst } from '../../core/documents/document-owners';
import { MAX_DOCUMENTS_PER_EXPENSE, type DocumentRow } from '../../core/records/document';
import { failure, success, type Result } from '../../core/result';
import { Button } from '../../ui/button';
import { ConfirmDialog, Dialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/list-row';
import { Heading, Text } from '../../ui/text';
import { useAccount } from '../shared/app-context';
import { AttachmentRow } from './attachment-row';
import type { Attachments, NewDocument } from '../../core/documents/attachments';
import { DocumentPreview } from './document-preview';
import { FileIntake } from './file-intake';
import { UploadBadge } from './upload-state';
import { useLatest } from '../../ui/use-latest';

interface AttachAreaProps {
  /** The documents that the record being edited already has. */
  saved: readonly DocumentRow[];
  value: Attachments;
  onChange(value: Attachments): void;
  /** True while a file is being prepared. Save should wait for it. */
  onBusyChange?(busy: boolean): void;
}

/** An editor's documents. Nothing here takes effect until the editor saves `attachmentEdits` of the value. */
export function AttachArea({ saved, value, onChange, onBusyChange }: AttachAreaProps): ReactNode {
  const { files } = useAccount();
  const router = useRouter();
  const windowHeight = useWindowDimensions().height;
  const [previewed, setPreviewed] = useState<NewDocument | null>(null);
  const [removing, setRemoving] = useState<DocumentRow | null>(null);
  const staying = saved.filter(({ id }) => !value.removedIds.includes(id)).sort(oldestFirst);
  const latestRef = useLatest({ value, onChange, stayingCount: staying.length });

  function getCapacityError(): string | null {
    const latest = latestRef.current;
    if (!latest || latest.stayingCount + latest.value.added.length < MAX_DOCUMENTS_PER_EXPENSE) return null;
    return `You can attach at most ${MAX_DOCUMENTS_PER_EXPENSE} documents here. Remove one, or combine some into one PDF.`;
  }

  function attach(added: NewDocument): Result {
    const latest = latestRef.current;
    if (!latest) return failure('closed', 'You left before it was ready.');
    const next = { ...latest.value, added: [...latest.value.added, added] };
    // The next file may be ready before the editor has drawn this one.
    latestRef.current = { ...latest, value: next };
    latest.onChange(next);
    return success();
  }

  function removeAdded({ id }: NewDocument): void {
    onChange({ ...value, added: value.added.filter((added) => added.id !== id) });
    void files.discard(id);
  }

  return (
    <Column gap="sm">
      <Heading variant="body">Documents</Heading>
      {staying.length + value.added.length > 0 && (
        <RowGroup>
          {staying.map((row) => (
            <AttachmentRow
              key={row.id}
              document={row}
              onOpen={() => router.push(`/homes/${row.propertyId}/viewer/${row.id}`)}
              onRemove={() => setRemoving(row)}
            >
              <UploadBadge documentId={row.id} />
            </AttachmentRow>
          ))}
          {value.added.map((added) => (
            <AttachmentRow
              key={added.id}
              document={added}
              onOpen={() => setPreviewed(added)}
              onRemove={() => removeAdded(added)}
            >
              <Text variant="caption">Attached when you save</Text>
            </AttachmentRow>
          ))}
        </RowGroup>
      )}
      <FileIntake onFile={attach} getCapacityError={getCapacityError} onBusyChange={onBusyChange} />
      {previewed && (
        <Dialog
          title={previewed.name}
          onDismiss={() => setPreviewed(null)}
          actions={<Button label="Close" onPress={() => setPreviewed(null)} />}
        >
          <DocumentPreview document={previewed} height={windowHeight * 0.6} />
        </Dialog>
      )}
      {removing && (
        <ConfirmDialog
          title="Delete this document?"
          message={`“${removing.name}” will be deleted from all your devices when you save. That is final: it cannot be restored.`}
          confirmLabel="Delete document"
          destructive
          onCancel={() => setRemoving(null)}
          onConfirm={() => {
            onChange({ ...value, removedIds: [...value.removedIds, removing.id] });
            setRemoving(null);
          }}
        />
      )}
    </Column>
  );
}
