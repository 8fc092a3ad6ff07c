import { useState, type ReactNode } from 'react';

import type { Expense } from '../../core/records/expense';
import { sortByLatestUpdate } from '../../core/records/fields';
import type { Result } from '../../core/result';
import { Button, type ButtonProps } from '../../ui/button';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { FailureNotice } from '../../ui/notice';
import { expenseOption } from './expense-option';
import { useAction } from './use-action';

interface ExpensePickerProps extends Pick<ButtonProps, 'label' | 'icon'> {
  expenses: readonly Expense[];
  onPick(expense: Expense): Promise<Result>;
}

/** A button that does something with an expense of the user's choice. The one last worked on is offered first. */
export function ExpensePicker({ expenses, onPick, ...button }: ExpensePickerProps): ReactNode {
  const [offered, setOffered] = useState<Expense[] | null>(null);
  const { busy, failure, run } = useAction();
  if (expenses.length === 0) return null;
  const open = (): void => setOffered(sortByLatestUpdate(expenses));
  return (
    <>
      <Button {...button} busy={busy} onPress={open} />
      <FailureNotice message={failure} />
      {offered && (
        <OptionDialog
          title="Which expense?"
          options={offered.map(expenseOption)}
          onDismiss={() => setOffered(null)}
          onPick={(id) => {
            const picked = expenses.find((expense) => expense.id === id);
            if (picked) void run(() => onPick(picked));
          }}
        />
      )}
    </>
  );
}
