import { useState, type ReactNode } from 'react';

import type { Expense } from '../../core/records/expense';
import type { Edit } from '../../core/records/tables';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useAccount, usePropertyRecords } from './app-context';
import { useAction } from './use-action';

interface DeleteExpensesDialogProps {
  expenses: readonly Expense[];
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteExpensesDialog({ expenses, onDeleted, onCancel }: DeleteExpensesDialogProps): ReactNode {
  const account = useAccount();
  const toast = useToast();
  const deleting = useAction();
  const { documents } = usePropertyRecords();
  // Fixed when the question is asked: a document that another device attaches meanwhile is not the user's to lose.
  const [seen] = useState(() => {
    const ids = new Set<string | null>(expenses.map(({ id }) => id));
    return documents.filter((document) => ids.has(document.expenseId));
  });
  const subject = expenses.length === 1 ? `“${expenses[0]?.title}”` : countOf(expenses.length, 'expense');

  // A kept document needs no edit: it is unattached while its expense is deleted, and returns with it.
  async function remove(withDocuments: boolean): Promise<void> {
    const edits = [
      ...expenses.map((row): Edit => ({ table: 'expenses', row: { ...row, deleted: true } })),
      ...(withDocuments ? seen : []).map((row): Edit => ({ table: 'documents', row: { ...row, deleted: true } })),
    ];
    if (!(await deleting.run(() => account.save(edits)))) return;
    toast(`Moved ${subject} to Recently deleted.`);
    onDeleted();
  }

  const actions = (
    <>
      <Button kind="text" label="Cancel" onPress={onCancel} />
      {seen.length === 0 ? (
        <Button kind="filled" destructive label="Delete" busy={deleting.busy} onPress={() => remove(false)} />
      ) : (
        <>
          <Button destructive label="Delete documents" disabled={deleting.busy} onPress={() => remove(true)} />
          <Button kind="filled" label="Keep documents" disabled={deleting.busy} onPress={() => remove(false)} />
        </>
      )}
    </>
  );
  return (
    <Dialog title={`Delete ${subject}?`} onDismiss={onCancel} actions={actions}>
      <Text>You can restore an expense from Recently deleted, in Settings.</Text>
      {seen.length > 0 && (
        <Text>{`Keep ${seen.length === 1 ? 'the attached document' : `the ${seen.length} attached documents`} with the property, or delete ${seen.length === 1 ? 'it' : 'them'} too? Deleting a document is final.`}</Text>
      )}
      <FailureNotice message={deleting.failure} />
    </Dialog>
  );
}
