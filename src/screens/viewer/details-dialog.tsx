import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { countDocuments, ownerTitle, type DocumentOwner } from '../../core/documents/document-owners';
import { MAX_DOCUMENT_NAME_LENGTH, MAX_DOCUMENTS_PER_EXPENSE, type DocumentRow } from '../../core/records/document';
import type { Expense } from '../../core/records/expense';
import { typedLine } from '../../core/typed-fields';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import type { Option } from '../../ui/fields/choice';
import { FormCheckbox, FormSelect, FormText } from '../../ui/form/form-fields';
import { FailureNotice } from '../../ui/notice';
import { THE_HOME_ITSELF } from '../../core/documents/placement-label';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { expenseOption } from '../shared/expense-option';
import { useAction } from '../shared/use-action';

interface DetailsDialogProps {
  document: DocumentRow;
  owner: DocumentOwner | null;
  onClose(): void;
}

export function DetailsDialog({ document, owner, onClose }: DetailsDialogProps): ReactNode {
  const account = useAccount();
  const { property, expenses, documents } = usePropertyRecords();
  const saving = useAction();
  const [opened] = useState({ row: document, ownerId: owner?.row.id ?? property.id });
  const options = useMemo(() => ownerOptions(property.id, expenses, owner), [property.id, expenses, owner]);
  const counts = useMemo(() => countDocuments(documents), [documents]);

  const hasRoom = (id: string): boolean => id === opened.ownerId || (counts.get(id) ?? 0) < MAX_DOCUMENTS_PER_EXPENSE;
  const schema = z.object({
    name: typedLine(MAX_DOCUMENT_NAME_LENGTH, 'Enter a name.'),
    ownerId: z
      .string()
      .refine(hasRoom, `That expense already has ${MAX_DOCUMENTS_PER_EXPENSE} documents, the most it can hold.`),
    closingStatement: z.boolean(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { name: document.name, ownerId: opened.ownerId, closingStatement: document.closingStatement },
  });

  const save = handleSubmit(async ({ ownerId, ...details }) => {
    // An untouched link to a deleted expense stays, so that restoring the expense brings its document back to it.
    const move = ownerId !== opened.ownerId && {
      expenseId: ownerId === property.id ? null : ownerId,
      adjustmentId: null,
      projectId: null,
    };
    const row = { ...opened.row, ...details, ...move };
    if (await saving.run(() => account.save([{ table: 'documents', row }]))) onClose();
  });

  const actions = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button kind="filled" label="Save" busy={saving.busy} onPress={save} />
    </>
  );
  return (
    <Dialog hasUnsavedInput={formState.isDirty} title="Document details" onDismiss={onClose} actions={actions}>
      <FormText control={control} name="name" label="Name" onSubmitEditing={() => save()} />
      <FormSelect control={control} name="ownerId" label="Attached to" options={options} />
      <FormCheckbox control={control} name="closingStatement" label="This is the closing statement" />
      <FailureNotice message={saving.failure} />
    </Dialog>
  );
}

function ownerOptions(propertyId: string, expenses: readonly Expense[], owner: DocumentOwner | null): Option<string>[] {
  const latestFirst = [...expenses].sort((a, b) => (a.date < b.date ? 1 : -1));
  return [
    { value: propertyId, label: THE_HOME_ITSELF },
    ...(owner && owner.kind !== 'expense' ? [{ value: owner.row.id, label: ownerTitle(owner) }] : []),
    ...latestFirst.map(expenseOption),
  ];
}
