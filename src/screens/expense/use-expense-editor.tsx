import { useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import * as z from 'zod';

import { expenseDateLimits } from '../../core/expenses/expense-date';
import {
  expenseFormSchema,
  expenseValuesOf,
  type ExpenseEntry,
  type ExpenseValues,
} from '../../core/expenses/expense-form';
import { expenseSaveEdits, planExpenseSave, type ExpenseSave } from '../../core/expenses/expense-save';
import type { Replacement } from '../../core/expenses/replacements';
import type { DocumentRow } from '../../core/records/document';
import type { Expense } from '../../core/records/expense';
import { attachmentEdits, attachmentsSchema, NO_ATTACHMENTS, type Attachments } from '../../core/documents/attachments';
import { discardAttachments } from '../attachments/discard-attachments';
import { useAccount, usePropertyRecords, useServices, useToday } from '../shared/app-context';
import { useAction, type Action } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useLeaveGuard, type LeaveGuard } from '../shared/use-leave-guard';
import { ReplacementDialog } from './replacement-dialog';

const attachmentsFieldSchema = z.object({ attachments: attachmentsSchema });

type EditorValues = ExpenseValues & { attachments: Attachments };
export type ExpenseForm = UseFormReturn<EditorValues, unknown, ExpenseEntry & { attachments: Attachments }>;
type SavedCallback = (saved: ExpenseSave['expense']) => void;

export interface EditorOptions {
  /** The expense as it was when the editor opened. Null for a new one. */
  opened: Expense | null;
  preset?: Partial<Expense>;
  /** A saved document to attach to the new expense. */
  receipt?: DocumentRow;
}

/** The part of the editor that its fields use. No member changes with the progress of a save. */
export interface EditorHandle extends Pick<LeaveGuard, 'leave'> {
  opened: Expense | null;
  form: ExpenseForm;
  scrollRef: RefObject<ScrollView | null>;
  documents: readonly DocumentRow[];
  restored: boolean;
  save(onSaved: SavedCallback): void;
  discardDraft(): void;
  setAttaching(attaching: boolean): void;
}

export interface ExpenseEditor {
  handle: EditorHandle;
  schema: z.ZodType;
  saving: Pick<Action, 'busy' | 'failure'>;
  dialogs: ReactNode;
  startAnother(preset: Partial<Expense>): void;
}

export function useExpenseEditor({ opened, preset = {}, receipt }: EditorOptions): ExpenseEditor {
  const account = useAccount();
  const records = usePropertyRecords();
  const services = useServices();
  const today = useToday();
  const action = useAction();
  const scrollRef = useRef<ScrollView>(null);
  const [expenseId, setExpenseId] = useState(() => opened?.id ?? services.newId());
  // The ref rejects a second tap before the next render. The state keeps Save busy until the screen closes.
  const savedIdRef = useRef<string>(null);
  const [savedId, setSavedId] = useState<string>();
  const [attaching, setAttaching] = useState(false);
  const [pendingSave, setPendingSave] = useState<{ plan: ExpenseSave; onSaved: SavedCallback } | null>(null);

  const schema = useMemo(
    () => expenseFormSchema(expenseDateLimits(records, today), records.projects).and(attachmentsFieldSchema),
    [records, today],
  );
  const initial = createEditorValues(opened ?? preset);
  const draftKey = opened ? `expense/${opened.id}` : `expense/new/${receipt?.id ?? records.property.id}`;
  const draft = useDraftForm({
    draftKey,
    schema,
    initial,
    changeId: opened?.changeId,
    newRow: opened ? undefined : { table: 'expenses', id: expenseId },
  });
  const { form } = draft;
  const discardFiles = (): void => void discardAttachments(account.files, form.getValues('attachments'));
  const guard = useLeaveGuard(draft, discardFiles);
  const documents = useMemo(
    () => records.documents.filter((row) => row.id === receipt?.id || row.expenseId === opened?.id),
    [records.documents, receipt, opened],
  );

  async function writeExpense(
    plan: ExpenseSave,
    replaced: readonly Replacement[],
    onSaved: SavedCallback,
  ): Promise<void> {
    const { id, propertyId } = plan.expense;
    if (savedIdRef.current === id) return;
    const attachments = form.getValues('attachments');
    const receipts = documents.filter((row) => row.expenseId !== id && !attachments.removedIds.includes(row.id));
    const edits = [
      ...expenseSaveEdits(plan, replaced, receipts),
      ...attachmentEdits(attachments, documents, { propertyId, expenseId: id }),
    ];
    if (!(await action.run(() => account.save(edits)))) return;
    savedIdRef.current = id;
    setSavedId(id);
    onSaved(plan.expense);
  }

  const busy = action.busy || attaching || savedId === expenseId;
  const save = useLatestCallback((onSaved: SavedCallback): void => {
    if (busy) return;
    if (opened && !draft.changed) return onSaved(opened);
    // `handleSubmit` would re-render every field before the busy state is painted.
    const entry = schema.safeParse(form.getValues());
    if (!entry.success) return void form.trigger(undefined, { shouldFocus: true });

    const base = { importId: null, ...opened, id: expenseId, changeId: draft.openedChangeId };
    const plan = planExpenseSave(entry.data, base, records, services.newId());
    if (plan.mayReplace.length === 0) return void writeExpense(plan, [], onSaved);
    Keyboard.dismiss();
    setPendingSave({ plan, onSaved });
  });

  const discardDraft = useLatestCallback((): void => {
    discardFiles();
    void draft.clear({ values: initial, changeId: opened?.changeId });
  });

  const replacementDialog = pendingSave && (
    <ReplacementDialog
      candidates={pendingSave.plan.mayReplace}
      expenseId={expenseId}
      onDismiss={() => setPendingSave(null)}
      onAnswer={(replaced) => {
        setPendingSave(null);
        void writeExpense(pendingSave.plan, replaced, pendingSave.onSaved);
      }}
    />
  );
  const leave = useLatestCallback(guard.leave);
  return {
    handle: { opened, form, scrollRef, documents, restored: draft.restored, save, leave, discardDraft, setAttaching },
    schema,
    saving: { busy, failure: action.failure },
    dialogs: guard.dialog ?? replacementDialog,
    startAnother: (nextPreset) => {
      setExpenseId(services.newId());
      void draft.clear({ values: createEditorValues(nextPreset) });
    },
  };
}

function createEditorValues(expense: Partial<Expense>): EditorValues {
  return { ...expenseValuesOf(expense), attachments: NO_ATTACHMENTS };
}
