import { memo, useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Deferred } from '../../ui/deferred';
import { FormText } from '../../ui/form/form-fields';
import { Column } from '../../ui/layout';
import { AttachArea } from '../attachments/attach-area';
import { PausedRecords } from '../shared/paused-records';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { AmountAndDateFields } from './amount-and-date-fields';
import { CategoryField, ClassificationField } from './classification-fields';
import { ContractorField } from './contractor-field';
import { MoreDetails } from './more-details';
import { OffsetOffer } from './offsets';
import { TitleField } from './title-field';
import type { EditorHandle, ExpenseEditor } from './use-expense-editor';

interface ExpenseFieldsProps {
  editor: ExpenseEditor;
  autoFocus: boolean;
  /** Set after "Save and add another". */
  lastSavedTitle?: string;
}

/** The form without its footer, shared by the editor and the receipt pile. A save does not re-render the fields. */
export function ExpenseFields({ editor, ...titleProps }: ExpenseFieldsProps): ReactNode {
  const { handle, saving, dialogs } = editor;
  return (
    <PausedRecords isPaused={saving.busy}>
      <Fields {...handle} {...titleProps} />
      {dialogs}
    </PausedRecords>
  );
}

type FieldsProps = EditorHandle & Omit<ExpenseFieldsProps, 'editor'>;

const Fields = memo(function Fields({ autoFocus, lastSavedTitle, ...editor }: FieldsProps): ReactNode {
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
      <AttachmentsField form={form} documents={editor.documents} setAttaching={editor.setAttaching} />
      <Deferred>
        <CategoryField form={form} />
        <ContractorField form={form} scrollRef={editor.scrollRef} />
        <FormText control={control} name="notes" label="Notes" placeholder="Optional" multiline />
        <MoreDetails editor={editor} />
      </Deferred>
    </>
  );
});

type AttachmentsFieldProps = Pick<EditorHandle, 'form' | 'documents' | 'setAttaching'>;

function AttachmentsField({ form, documents, setAttaching }: AttachmentsFieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'attachments' });
  return <AttachArea saved={documents} value={field.value} onChange={field.onChange} onBusyChange={setAttaching} />;
}
