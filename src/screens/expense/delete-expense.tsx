import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Expense } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { DeleteExpensesDialog } from '../shared/delete-expenses-dialog';
import type { EditorHandle } from './use-expense-editor';

export function DeleteExpense({ expense, editor }: { expense: Expense; editor: EditorHandle }): ReactNode {
  const [asking, setAsking] = useState(false);
  function leave(): void {
    setAsking(false);
    editor.discardDraft();
    editor.leave();
  }
  return (
    <>
      <Button kind="text" destructive icon={Trash} label="Delete" onPress={() => setAsking(true)} />
      {asking && <DeleteExpensesDialog expenses={[expense]} onDeleted={leave} onCancel={() => setAsking(false)} />}
    </>
  );
}
