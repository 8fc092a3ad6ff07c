import { useEffect, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '../../ui/button';
import { FormDate, FormMoney, FormText } from '../../ui/form/form-fields';
import { Notice } from '../../ui/notice';
import { AttachArea } from '../attachments/attach-area';
import { useToday } from '../shared/app-context';
import { ClassificationFields } from './classification-fields';
import { ContractorField } from './contractor-field';
import { MoreDetails } from './more-details';
import { OffsetOffer } from './offsets';
import { TitleField } from './title-field';
import type { ExpenseEditor } from './use-expense-editor';

/** The whole form but its footer, for the editor and for the receipt pile. */
export function ExpenseFields({ editor, autoFocus }: { editor: ExpenseEditor; autoFocus: boolean }): ReactNode {
  const { form } = editor;
  const { control } = form;
  const today = useToday();

  // A saved date can become wrong, as when the purchase date is corrected.
  useEffect(() => {
    if (form.getValues('date') !== '') void form.trigger(['date', 'replacedDate']);
  }, [form]);

  return (
    <>
      {editor.restored && (
        <Notice message="Here is what you had typed. It is not saved yet.">
          <Button label="Start over" onPress={editor.discardDraft} />
        </Notice>
      )}
      <TitleField form={form} autoFocus={autoFocus && !editor.restored} />
      <FormMoney
        control={control}
        name="amount"
        label="Amount"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('date')}
      />
      <FormDate
        control={control}
        name="date"
        label="Date"
        hint="If it was long ago, the year is enough."
        today={today}
        selectTextOnFocus
      />
      <ClassificationFields form={form} />
      <OffsetOffer editor={editor} />
      <Controller
        control={control}
        name="attachments"
        render={({ field: { value, onChange } }) => (
          <AttachArea saved={editor.documents} value={value} onChange={onChange} onBusyChange={editor.setAttaching} />
        )}
      />
      <ContractorField form={form} />
      <FormText control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      <MoreDetails editor={editor} />
      {editor.dialogs}
    </>
  );
}
