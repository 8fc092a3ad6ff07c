import { useEffect, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { FormText } from '../../ui/form/form-fields';
import { Column } from '../../ui/layout';
import { AttachArea } from '../attachments/attach-area';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { AmountAndDateFields } from './amount-and-date-fields';
import { CategoryField, ClassificationField } from './classification-fields';
import { ContractorField } from './contractor-field';
import { MoreDetails } from './more-details';
import { OffsetOffer } from './offsets';
import { TitleField } from './title-field';
import type { ExpenseEditor } from './use-expense-editor';

interface ExpenseFieldsProps {
  editor: ExpenseEditor;
  autoFocus: boolean;
  /** Set after "Save and add another". */
  lastSavedTitle?: string;
}

/** The form without its footer, shared by the editor and the receipt pile. The most used fields come first. */
export function ExpenseFields({ editor, autoFocus, lastSavedTitle }: ExpenseFieldsProps): ReactNode {
  const { form } = editor;
  const { control } = form;

  // A saved date can become invalid, as when the purchase date is corrected.
  useEffect(() => {
    if (form.getValues('date') !== '') void form.trigger(['date', 'replacedDate']);
  }, [form]);

  return (
    <>
      {editor.restored && <RestoredDraftNotice onStartOver={editor.discardDraft} />}
      <Column>
        <TitleField form={form} autoFocus={autoFocus && !editor.restored} lastSavedTitle={lastSavedTitle} />
        <AmountAndDateFields form={form} />
      </Column>
      <Column gap="sm">
        <ClassificationField form={form} />
        <OffsetOffer editor={editor} />
      </Column>
      <Controller
        control={control}
        name="attachments"
        render={({ field: { value, onChange } }) => (
          <AttachArea saved={editor.documents} value={value} onChange={onChange} onBusyChange={editor.setAttaching} />
        )}
      />
      <CategoryField form={form} />
      <ContractorField editor={editor} />
      <FormText control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      <MoreDetails editor={editor} />
      {editor.dialogs}
    </>
  );
}
