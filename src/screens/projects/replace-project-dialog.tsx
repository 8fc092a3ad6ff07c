import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { PartialDate } from '../../core/dates';
import { expenseDateLimits, typedReplacedDate } from '../../core/expenses/expense-date';
import { replaceProjectEdits } from '../../core/expenses/projects';
import type { Expense } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FormDate } from '../../ui/form/form-fields';
import { FailureNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAccount, usePropertyRecords, useToday } from '../shared/app-context';
import { useAction } from '../shared/use-action';

interface ReplaceProjectDialogProps {
  expenses: readonly Expense[];
  finishedDate: PartialDate;
  onClose(): void;
}

export function ReplaceProjectDialog({ expenses, finishedDate, onClose }: ReplaceProjectDialogProps): ReactNode {
  const account = useAccount();
  const today = useToday();
  const saving = useAction();
  const schema = z.object({ date: typedReplacedDate(finishedDate, expenseDateLimits(usePropertyRecords(), today)) });
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues: { date: '' } });
  const save = handleSubmit(async ({ date }) => {
    if (await saving.run(() => account.save(replaceProjectEdits(expenses, date)))) onClose();
  });
  return (
    <Dialog
      hasUnsavedInput={formState.isDirty}
      title="When was it replaced or removed?"
      onDismiss={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button kind="filled" label="Mark replaced" busy={saving.busy} onPress={save} />
        </>
      }
    >
      <Text>The job’s improvements stay on record, but leave your basis, along with any credit tied to them.</Text>
      <FormDate
        control={control}
        name="date"
        label="Replaced on"
        hint="The year is enough."
        today={today}
        onSubmitEditing={() => save()}
      />
      <FailureNotice message={saving.failure} />
    </Dialog>
  );
}
