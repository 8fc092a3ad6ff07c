import { useEffect, useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';

import { latestSaleEstimate } from '../../core/records/property-records';
import type { SaleEstimate } from '../../core/records/sale-estimate';
import { saleFormSchema } from '../../core/sale/form/read-sale';
import { toTypedSale, type TypedSale } from '../../core/sale/form/typed-sale';
import type { Sale } from '../../core/sale/sale-result';
import { useToast } from '../../ui/toast';
import { useAccount, usePropertyRecords, useServices, useToday } from '../shared/app-context';
import { useAction, type Action } from '../shared/use-action';
import { useDraftForm, type DraftForm } from '../shared/use-draft-form';

export interface SalePartProps {
  control: Control<TypedSale, unknown, Sale>;
}

export interface SaleForm extends Pick<DraftForm<TypedSale, Sale>, 'form' | 'changed' | 'restored'> {
  schema: z.ZodType<Sale, TypedSale>;
  /** The saved estimate that is in the form. */
  opened: SaleEstimate | null;
  open(estimate: SaleEstimate | null): void;
  saving: Action;
  save(replacing: SaleEstimate | null): Promise<void>;
}

export function useSaleForm(): SaleForm {
  const account = useAccount();
  const services = useServices();
  const toast = useToast();
  const today = useToday();
  const records = usePropertyRecords();
  const { property } = records;
  const toFormState = (estimate: SaleEstimate | null): { values: TypedSale; changeId?: string } => ({
    values: toTypedSale(estimate, today, () => services.newId()),
    changeId: estimate?.changeId,
  });

  const schema = useMemo(() => saleFormSchema(property, today), [property, today]);
  const [{ values: initial, changeId }] = useState(() => toFormState(latestSaleEstimate(records)));
  const draft = useDraftForm({ draftKey: `sale/${property.id}`, schema, initial, changeId });
  const { form, changed, restored, openedChangeId } = draft;
  const estimateId = useWatch({ control: form.control, name: 'estimateId' });
  const opened = records.saleEstimates.find(({ id }) => id === estimateId) ?? null;
  const open = (estimate: SaleEstimate | null): void => void draft.clear(toFormState(estimate));

  // While nothing is typed, the form follows what is saved, on this device or on another.
  useEffect(() => {
    const current =
      records.saleEstimates.find(({ id }) => id === form.getValues('estimateId')) ?? latestSaleEstimate(records);
    if (!changed && current?.changeId !== openedChangeId) open(current);
  });

  const saving = useAction();
  async function save(replacing: SaleEstimate | null): Promise<void> {
    const sale = schema.parse(form.getValues());
    const row = replacing
      ? { ...replacing, ...sale, changeId: openedChangeId }
      : {
          ...sale,
          id: services.newId(),
          propertyId: property.id,
          createdAt: services.now().toISOString(),
          sellingExpenses: sale.sellingExpenses.map((line) => ({ ...line, id: services.newId() })),
        };
    if (!(await saving.run(() => account.save([{ table: 'saleEstimates', row }])))) return;
    const saved = account.records.getState().properties.get(property.id)?.saleEstimates;
    open(saved?.find(({ id }) => id === row.id) ?? null);
    toast('Estimate saved.');
  }

  return { form, changed, restored, schema, opened, open, saving, save };
}
