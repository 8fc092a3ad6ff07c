import { useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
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

export interface ExpenseEditor extends Pick<LeaveGuard, 'leave'> {
  opened: Expense | null;
  form: ExpenseForm;
  schema: z.ZodType;
  scrollRef: RefObject<ScrollView | null>;
  documents: readonly DocumentRow[];
  restored: boolean;
  saving: Pick<Action, 'busy' | 'failure'>;
  dialogs: ReactNode;
  save(onSaved: SavedCallback): void;
  startAnother(preset: Partial<Expense>): void;
  discardDraft(): void;
  setAttaching(attaching: boolean): void;
}

export function useExpenseEditor({ opened, preset = {}, receipt }: EditorOptions): ExpenseEditor {
  const account = useAccount();
  const records = usePropertyRecords();
  const services = useServices();
  const today = useToday();
  const action = useAction();
  const scrollRef = useRef<ScrollView>(null);
  // Not stored in the draft: browser tabs share drafts, and two expenses with one id would overwrite each other.
  const [expenseId, setExpenseId] = useState(() => opened?.id ?? services.newId());
  const savedIdRef = useRef<string>(null);
  const [attaching, setAttaching] = useState(false);
  const [pendingSave, setPendingSave] = useState<{ plan: ExpenseSave; onSaved: SavedCallback } | null>(null);

  const schema = useMemo(
    () => expenseFormSchema(expenseDateLimits(records, today), records.projects).and(attachmentsFieldSchema),
    [records, today],
  );
  const initial = createEditorValues(opened ?? preset);
  const draftKey = opened ? `expense/${opened.id}` : `expense/new/${receipt?.id ?? records.property.id}`;
  const draft = useDraftForm({ draftKey, schema, initial, changeId: opened?.changeId });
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
    onSaved(plan.expense);
  }

  function save(onSaved: SavedCallback): void {
    if (opened && !draft.changed) return onSaved(opened);
    void form.handleSubmit(async (entry) => {
      const base = { importId: null, ...opened, id: expenseId, changeId: draft.openedChangeId };
      const plan = planExpenseSave(entry, base, records, services.newId());
      if (plan.mayReplace.length === 0) return writeExpense(plan, [], onSaved);
      Keyboard.dismiss();
      setPendingSave({ plan, onSaved });
    })();
  }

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
  return {
    opened,
    form,
    schema,
    scrollRef,
    documents,
    restored: draft.restored,
    saving: { busy: action.busy || attaching, failure: action.failure },
    dialogs: guard.dialog ?? replacementDialog,
    save,
    leave: guard.leave,
    setAttaching,
    startAnother: (nextPreset) => {
      setExpenseId(services.newId());
      void draft.clear({ values: createEditorValues(nextPreset) });
    },
    discardDraft: () => {
      discardFiles();
      void draft.clear({ values: initial, changeId: opened?.changeId });
    },
  };
}

function createEditorValues(expense: Partial<Expense>): EditorValues {
  return { ...expenseValuesOf(expense), attachments: NO_ATTACHMENTS };
}
