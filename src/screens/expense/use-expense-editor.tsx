import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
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
import { useToast } from '../../ui/toast';
import {
  attachmentEdits,
  attachmentsSchema,
  discardAttachments,
  NO_ATTACHMENTS,
  type Attachments,
} from '../attachments/attachments';
import { useAccount, usePropertyRecords, useServices, useToday } from '../shared/app-context';
import { useAction, type Action } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useLeaveGuard, type LeaveGuard } from '../shared/use-leave-guard';
import { ReplacementDialog } from './replacement-dialog';

/** The id is part of the draft, so that saving a draft twice can only ever make one expense. */
type Carried = { id: string; attachments: Attachments };
export type EditorValues = ExpenseValues & Carried;
export type ExpenseForm = UseFormReturn<EditorValues, unknown, ExpenseEntry & Carried>;
type AfterSave = (saved: ExpenseSave['expense']) => void;

export interface EditorStart {
  /** The expense as it was when the editor opened. Null for a new one. */
  opened: Expense | null;
  preset?: Partial<Expense>;
  /** A saved document that a new expense takes as its own. */
  receipt?: DocumentRow;
}

export interface ExpenseEditor extends Pick<LeaveGuard, 'leave'> {
  opened: Expense | null;
  form: ExpenseForm;
  schema: z.ZodType;
  documents: readonly DocumentRow[];
  restored: boolean;
  saving: Pick<Action, 'busy' | 'failure'>;
  dialogs: ReactNode;
  save(afterSave: AfterSave): void;
  startAnother(preset: Partial<Expense>): void;
  discardDraft(): void;
  setAttaching(attaching: boolean): void;
}

export function useExpenseEditor({ opened, preset = {}, receipt }: EditorStart): ExpenseEditor {
  const account = useAccount();
  const records = usePropertyRecords();
  const services = useServices();
  const today = useToday();
  const toast = useToast();
  const action = useAction();
  const savedId = useRef<string>(null);
  const [attaching, setAttaching] = useState(false);
  const [asking, setAsking] = useState<{ plan: ExpenseSave; afterSave: AfterSave } | null>(null);

  const schema = useMemo(() => {
    const carried = z.object({ id: z.string(), attachments: attachmentsSchema });
    return expenseFormSchema(expenseDateLimits(records, today), records.projects).and(carried);
  }, [records, today]);
  const startFrom = (expense: Partial<Expense>): { values: EditorValues; changeId?: string } => ({
    values: { ...expenseValuesOf(expense), id: expense.id ?? services.newId(), attachments: NO_ATTACHMENTS },
    changeId: expense.changeId,
  });
  const [start] = useState(() => startFrom(opened ?? preset));
  const draftKey = opened ? `expense/${opened.id}` : `expense/new/${receipt?.id ?? records.property.id}`;
  const draft = useDraftForm({ draftKey, schema, initial: start.values, changeId: start.changeId });
  const { form } = draft;
  const discardFiles = (): void => void discardAttachments(account.files, form.getValues('attachments'));
  const guard = useLeaveGuard(draft, discardFiles);
  const documents = records.documents.filter(({ id, expenseId }) => id === receipt?.id || expenseId === opened?.id);

  async function write(plan: ExpenseSave, replaced: readonly Replacement[], afterSave: AfterSave): Promise<void> {
    const { id, propertyId } = plan.expense;
    if (savedId.current === id) return;
    const attachments = form.getValues('attachments');
    const taken = documents.filter((row) => row.expenseId !== id && !attachments.removedIds.includes(row.id));
    const edits = [
      ...expenseSaveEdits(plan, replaced, taken),
      ...attachmentEdits(attachments, documents, { propertyId, expenseId: id }),
    ];
    if (!(await action.run(() => account.save(edits)))) return;
    savedId.current = id;
    toast('Expense saved.');
    afterSave(plan.expense);
  }

  function save(afterSave: AfterSave): void {
    if (opened && !draft.changed) return afterSave(opened);
    void form.handleSubmit(async (entry) => {
      const base = { importId: null, ...opened, id: entry.id, changeId: draft.openedChangeId };
      const plan = planExpenseSave(entry, base, records, services.newId());
      if (plan.mayReplace.length > 0) setAsking({ plan, afterSave });
      else await write(plan, [], afterSave);
    })();
  }

  const question = asking && (
    <ReplacementDialog
      candidates={asking.plan.mayReplace}
      onDismiss={() => setAsking(null)}
      onAnswer={(replaced) => {
        setAsking(null);
        void write(asking.plan, replaced, asking.afterSave);
      }}
    />
  );
  return {
    opened,
    form,
    schema,
    documents,
    restored: draft.restored,
    saving: { busy: action.busy || attaching, failure: action.failure },
    dialogs: guard.dialog ?? question,
    save,
    leave: guard.leave,
    setAttaching,
    startAnother: (next) => draft.clear(startFrom(next)),
    discardDraft: () => {
      discardFiles();
      draft.clear(start);
    },
  };
}
