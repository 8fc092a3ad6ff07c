import type { Expense } from '../../core/records/expense';
import type { Result } from '../../core/result';
import { countOf } from '../../core/text';
import { useToast } from '../../ui/toast';
import { useAccount } from '../shared/app-context';
import { useAction, type Action } from '../shared/use-action';

interface UndoImport extends Omit<Action, 'run'> {
  undo(expenses: readonly Expense[]): Promise<boolean>;
}

/** One tap and no question, since the expenses only move to Recently deleted, with their edits and documents. */
export function useUndoImport(): UndoImport {
  const account = useAccount();
  const toast = useToast();
  const { run, ...state } = useAction();

  const mark = (expenses: readonly Expense[], deleted: boolean): Promise<Result> =>
    account.save(expenses.map((expense) => ({ table: 'expenses', row: { ...expense, deleted } })));

  async function putBack(expenses: readonly Expense[]): Promise<void> {
    const ids = new Set(expenses.map(({ id }) => id));
    const { recentlyDeleted } = account.records.getState();
    const deleted = recentlyDeleted.flatMap(({ table, row }) => (table === 'expenses' && ids.has(row.id) ? [row] : []));
    const saved = await mark(deleted, false);
    toast(saved.ok ? `Put back ${countOf(deleted.length, 'expense')}.` : saved.message);
  }

  async function undo(expenses: readonly Expense[]): Promise<boolean> {
    if (!(await run(() => mark(expenses, true)))) return false;
    toast(`Import undone. ${countOf(expenses.length, 'expense')} removed.`, {
      label: 'Put back',
      onPress: () => putBack(expenses),
    });
    return true;
  }

  return { ...state, undo };
}
