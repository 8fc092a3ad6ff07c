import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { DocumentRow } from '../../core/records/document';
import type { Expense } from '../../core/records/expense';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { attachmentEdits, discardAttachments } from '../attachments/attachments';
import { Thumbnail } from '../attachments/thumbnail';
import { useAccount } from '../shared/app-context';
import { useAction } from '../shared/use-action';
import type { ExpenseEditor } from './use-expense-editor';

interface DeleteExpenseProps {
  expense: Expense;
  editor: ExpenseEditor;
}

export function DeleteExpense(props: DeleteExpenseProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="text" destructive icon={Trash} label="Delete" onPress={() => setAsking(true)} />
      {asking && <DeleteDialog {...props} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteDialog({ expense, editor, onClose }: DeleteExpenseProps & { onClose(): void }): ReactNode {
  const account = useAccount();
  const toast = useToast();
  const { busy, failure, run } = useAction();
  // A document that another device attaches while the question is up is not listed, and so is not deleted.
  const [listed] = useState<readonly DocumentRow[]>(editor.documents);
  const [unsaved] = useState(() => editor.form.getValues('attachments'));
  const shown = [...listed, ...unsaved.added];

  async function remove(documents: 'keep' | 'delete'): Promise<void> {
    const change =
      documents === 'keep'
        ? { added: unsaved.added, removedIds: [] }
        : { added: [], removedIds: listed.map(({ id }) => id) };
    const documentEdits = attachmentEdits(change, editor.documents, {
      propertyId: expense.propertyId,
      expenseId: expense.id,
    });
    if (!(await run(() => account.save([{ table: 'expenses', row: { ...expense, deleted: true } }, ...documentEdits]))))
      return;
    if (documents === 'delete') void discardAttachments(account.files, unsaved);
    toast('Moved to Recently deleted.');
    onClose();
    editor.leave();
  }

  return (
    <Dialog
      title="Delete this expense?"
      onDismiss={onClose}
      actions={
        <>
          <Button kind="text" label="Cancel" onPress={onClose} />
          {shown.length > 0 && (
            <Button destructive label="Delete documents too" disabled={busy} onPress={() => remove('delete')} />
          )}
          <Button
            kind="filled"
            destructive={shown.length === 0}
            label={shown.length === 0 ? 'Delete expense' : 'Keep documents'}
            disabled={busy}
            onPress={() => remove('keep')}
          />
        </>
      }
    >
      <Text>{`“${expense.title}” will move to Recently deleted, where you can restore it.`}</Text>
      {shown.length > 0 && (
        <>
          <Text>{`It has ${countOf(shown.length, 'document')}. Kept documents stay in Documents, unattached. Deleting them is final.`}</Text>
          <Column gap="sm">
            {shown.map((each) => (
              <Row key={each.id}>
                <Thumbnail document={each} size={40} />
                <Text variant="secondary">{each.name}</Text>
              </Row>
            ))}
          </Column>
        </>
      )}
      <FailureNotice message={failure} />
    </Dialog>
  );
}
