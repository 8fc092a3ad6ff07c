import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { ExpenseDateLimits } from '../../core/expenses/expense-date';
import { filledCells } from '../../core/import/files/sheet';
import { formatRowNumber, type ImportRow } from '../../core/import/import-row';
import type { RowChange } from '../../core/import/row-changes';
import { rowFormSchema, rowValuesOf } from '../../core/import/row-form';
import { CATEGORY_LABELS, STANDING_LABELS } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { optionsOf } from '../../ui/fields/choice';
import { FormCheckbox, FormChoice, FormDate, FormMoney, FormSelect, FormText } from '../../ui/form/form-fields';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

interface RowDialogProps {
  row: ImportRow;
  limits: ExpenseDateLimits;
  onSave(change: RowChange): void;
  onDismiss(): void;
}

export function RowDialog({ row, limits, onSave, onDismiss }: RowDialogProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rowFormSchema(limits)),
    defaultValues: rowValuesOf(row),
    mode: 'onTouched',
  });
  const save = handleSubmit((change) => {
    onSave(change);
    onDismiss();
  });
  const warning = row.leftOut ?? row.flag;
  const standings = optionsOf(STANDING_LABELS).filter(({ value }) => value !== 'replaced' || row.standing === value);
  const actions = (
    <>
      <Button label="Cancel" onPress={onDismiss} />
      <Button kind="filled" label={row.leftOut === null ? 'Save' : 'Save and include'} onPress={save} />
    </>
  );
  return (
    <Dialog hasUnsavedInput={formState.isDirty} title={formatRowNumber(row)} onDismiss={onDismiss} actions={actions}>
      <Text variant="secondary">{`In the file: ${filledCells(row.line).join(' · ')}`}</Text>
      {warning !== null && <Notice tone="caution" message={warning} />}
      <FormText control={control} name="title" label="Title" />
      <FormChoice
        control={control}
        name="standing"
        label="Classification"
        hint="Only an improvement adds to the basis."
        layout="chips"
        options={standings}
      />
      <FormSelect control={control} name="category" label="Category" options={optionsOf(CATEGORY_LABELS)} />
      <FormDate control={control} name="date" label="Date" today={limits.today} />
      <FormMoney control={control} name="amount" label="Amount" />
      <FormCheckbox control={control} name="moneyBack" label="Money back" hint="A return, refund or rebate" />
    </Dialog>
  );
}
