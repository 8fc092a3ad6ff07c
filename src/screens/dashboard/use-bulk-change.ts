import { moveToProperty } from '../../core/dashboard/move-expenses';
import type { Expense } from '../../core/records/expense';
import type { Property } from '../../core/records/property';
import type { Result } from '../../core/result';
import { countOf } from '../../core/text';
import { useToast } from '../../ui/toast';
import { useAccount, usePropertyRecords, useServices } from '../shared/app-context';
import { useAction, type Action } from '../shared/use-action';

export interface BulkChange extends Pick<Action, 'busy' | 'failure'> {
  change(fields: Partial<Expense>): void;
  moveTo(property: Property): void;
}

export function useBulkChange(expenses: readonly Expense[], onDone: () => void): BulkChange {
  const account = useAccount();
  const services = useServices();
  const records = usePropertyRecords();
  const toast = useToast();
  const { busy, failure, run } = useAction();

  async function apply(work: () => Promise<Result>, outcome: string): Promise<void> {
    if (!(await run(work))) return;
    toast(`${countOf(expenses.length, 'expense')} ${outcome}.`);
    onDone();
  }

  async function move(to: Property): Promise<Result> {
    const planned = moveToProperty(expenses, records, to, () => services.newId());
    if (!planned.ok) return planned;
    for (const { document, copyId } of planned.value.fileCopies) {
      const bytes = await account.files.read(document);
      const kept = bytes.ok ? await account.files.keep(bytes.value, copyId) : bytes;
      if (!kept.ok)
        return {
          ...kept,
          message: `Nothing was moved, because “${document.name}” could not go along. ${kept.message}`,
        };
    }
    return account.save(planned.value.edits);
  }

  const change = (fields: Partial<Expense>): Promise<Result> =>
    account.save(expenses.map((expense) => ({ table: 'expenses', row: { ...expense, ...fields } })));
  return {
    busy,
    failure,
    change: (fields) => void apply(() => change(fields), 'changed'),
    moveTo: (property) => void apply(() => move(property), `moved to ${property.nickname}`),
  };
}
