import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { Table } from '../../core/records/tables';
import type { Account } from '../../data/account';
import { useAccount } from './app-context';

const draftSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  openedChangeId: z.string().optional(),
  /** The id under which the form that wrote this draft saves its new row. */
  newRowId: z.string().optional(),
});

interface DraftFormOptions<Values, Output> {
  /** Names the thing being edited, such as `expense/<id>`. Remount the form if it changes. */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  /** JSON only. Read once, when the form opens. */
  initial: Values;
  /** Of the row being edited. */
  changeId?: string;
  /** The row that saving creates. Its id is never restored: browser tabs share drafts, and would overwrite each other. */
  newRow?: { table: Table; id: string };
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  changed: boolean;
  /** The form opened with what was typed before the app closed. */
  restored: boolean;
  /** The version that the typing began from. Save it as the row's `changeId`, so that a newer one is not lost unseen. */
  openedChangeId: string | undefined;
  /** Drops the draft. With `next`, the form stays open and starts again from those values. */
  clear(next?: { values: Values; changeId?: string }): Promise<void>;
}

/** A form whose every keystroke is kept on the device, so that it survives the app being killed. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: DraftFormOptions<Values, Output>,
): DraftForm<Values, Output> {
  const { draftKey, schema, initial, changeId, newRow } = options;
  const account = useAccount();
  const { drafts } = account;
  const newRowId = newRow?.id;
  const [opened, setOpened] = useState(() => {
    const draft = readUnsavedDraft(account, draftKey, newRow?.table);
    return { values: initial, changeId: draft ? draft.openedChangeId : changeId, draftValues: draft?.values };
  });
  const restored = opened.draftValues !== undefined;
  const [changed, setChanged] = useState(restored);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { ...opened.values, ...opened.draftValues } as DefaultValues<Values>,
  });

  // A restored draft can be saved without a keystroke, so it gets this form's id at once.
  useEffect(() => {
    if (newRowId !== undefined && opened.draftValues)
      void drafts.write(draftKey, { values: opened.draftValues, newRowId });
  }, [drafts, draftKey, opened, newRowId]);

  useEffect(() => {
    const untouched = JSON.stringify(opened.values);
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        if (name === undefined) return;
        const typed = JSON.stringify(values);
        setChanged(typed !== untouched);
        // A draft that cannot be written needs no alarm of its own: Save fails the same way, and says so.
        if (typed === untouched) void drafts.remove(draftKey);
        else void drafts.write(draftKey, { values: JSON.parse(typed), openedChangeId: opened.changeId, newRowId });
      },
    });
  }, [form, drafts, draftKey, opened, newRowId]);

  function clear(next?: { values: Values; changeId?: string }): Promise<void> {
    if (next) {
      form.reset(next.values);
      setOpened({ values: next.values, changeId: next.changeId, draftValues: undefined });
    }
    setChanged(false);
    return drafts.remove(draftKey);
  }

  return { form, changed, restored, openedChangeId: opened.changeId, clear };
}

/** Removes a draft whose row exists, which a kill between the two writes leaves. Restoring it would duplicate the row. */
function readUnsavedDraft(account: Account, draftKey: string, table?: Table): z.infer<typeof draftSchema> | undefined {
  const draft = draftSchema.safeParse(account.drafts.read(draftKey)).data;
  if (table === undefined || draft?.newRowId === undefined || !account.versionOf(table, draft.newRowId)) return draft;
  void account.drafts.remove(draftKey);
  return undefined;
}
