import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { expenseDateLimits } from '../../core/expenses/expense-date';
import { adjustmentKindSchema, type Adjustment } from '../../core/records/adjustment';
import { SaveBar } from '../../ui/form/save-bar';
import { AttachArea } from '../attachments/attach-area';
import { attachmentEdits } from '../../core/documents/attachments';
import { discardAttachments } from '../attachments/discard-attachments';
import { useAccount, usePropertyRecords, useServices, useToday } from '../shared/app-context';
import { DeleteButton } from '../shared/delete-button';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useGoBack } from '../shared/use-go-back';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { useOpenedRow } from '../shared/use-opened-row';
import { NotFoundScreen } from '../shell/not-found-screen';
import { AdjustmentFields } from './adjustment-fields';
import { adjustmentFormSchema, typedAdjustmentOf, type TypedAdjustment } from '../../core/basis/adjustment-form';
import { AdjustmentPreview } from './adjustment-preview';

export function AdjustmentEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{ adjustmentId: string; kind?: string; expenseId?: string }>();
  const { property, adjustments, expenses } = usePropertyRecords();
  const saved = useOpenedRow(adjustments, params.adjustmentId);
  if (saved) return <Editor draftKey={`adjustment/${saved.id}`} saved={saved} initial={typedAdjustmentOf(saved)} />;
  if (params.adjustmentId !== 'new') return <NotFoundScreen />;

  const kind = adjustmentKindSchema.safeParse(params.kind).data;
  const expense = expenses.find(({ id }) => id === params.expenseId);
  return (
    <Editor
      draftKey={`adjustment/new/${expense?.id ?? property.id}/${kind ?? ''}`}
      initial={typedAdjustmentOf({ kind, expenseId: expense?.id, date: expense?.date })}
    />
  );
}

interface EditorProps {
  draftKey: string;
  saved?: Adjustment;
  initial: TypedAdjustment;
}

function Editor({ draftKey, saved, initial }: EditorProps): ReactNode {
  const account = useAccount();
  const services = useServices();
  const goBack = useGoBack();
  const today = useToday();
  const records = usePropertyRecords();
  const schema = useMemo(() => adjustmentFormSchema(expenseDateLimits(records, today)), [records, today]);
  // Fixed for the life of the form, so that a second tap on Save repeats the same row.
  const [id] = useState(() => saved?.id ?? services.newId());
  const draft = useDraftForm({
    draftKey,
    schema,
    initial,
    changeId: saved?.changeId,
    newRow: saved ? undefined : { table: 'adjustments', id },
  });
  const { control, handleSubmit } = draft.form;
  const attachments = useController({ control, name: 'attachments' }).field;
  const discardFiles = (): void => void discardAttachments(account.files, attachments.value);
  const guard = useLeaveGuard(draft, discardFiles);
  const saving = useAction();
  const [preparingFile, setPreparingFile] = useState(false);
  const documents = records.documents.filter(({ adjustmentId }) => adjustmentId === saved?.id);

  const save = handleSubmit(async (entered) => {
    const propertyId = records.property.id;
    const row = { ...entered.fields, id, propertyId, changeId: draft.openedChangeId };
    const documentEdits = attachmentEdits(entered.attachments, documents, { propertyId, adjustmentId: id });
    if (await saving.run(() => account.save([{ table: 'adjustments', row: { ...saved, ...row } }, ...documentEdits])))
      guard.leave();
  });

  const footer = (
    <SaveBar
      control={control}
      schema={schema}
      busy={saving.busy || preparingFile}
      failure={saving.failure}
      onSave={() => void save()}
      onCancel={goBack}
    />
  );
  return (
    <Screen title={saved ? 'Edit adjustment' : 'New adjustment'} footer={footer}>
      {draft.restored && <RestoredDraftNotice />}
      <AdjustmentFields control={control} />
      <AdjustmentPreview control={control} schema={schema} />
      <AttachArea
        saved={documents}
        value={attachments.value}
        onChange={attachments.onChange}
        onBusyChange={setPreparingFile}
      />
      {saved && (
        <DeleteButton
          label="Delete this adjustment"
          consequence="It cannot be restored. Its documents stay with the property."
          edit={{ table: 'adjustments', row: { ...saved, deleted: true } }}
          onDeleted={() => {
            discardFiles();
            guard.leave();
          }}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
