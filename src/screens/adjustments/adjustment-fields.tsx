import { useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import {
  ADJUSTMENT_KINDS,
  isDepreciation,
  LAST_DAY_OF_EXCLUDABLE_DEPRECIATION,
} from '../../core/basis/adjustment-kinds';
import { isWhole } from '../../core/basis/share';
import { stepUpOf } from '../../core/basis/step-up';
import { adjustmentKindSchema, type AdjustmentKind } from '../../core/records/adjustment';
import type { Expense } from '../../core/records/expense';
import type { Property } from '../../core/records/property';
import type { Option } from '../../ui/fields/choice';
import { FormDate, FormMoney, FormSelect, FormText } from '../../ui/form/form-fields';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { expenseOption } from '../shared/expense-option';
import type { AdjustmentForm, TypedAdjustment } from '../../core/basis/adjustment-form';
import { COMMON_KINDS } from './common-kinds';

const ORDERED_KINDS = new Set([...COMMON_KINDS.map(({ kind }) => kind), ...adjustmentKindSchema.options]);
const KINDS = Array.from(ORDERED_KINDS, (value) => ({ value, ...ADJUSTMENT_KINDS[value] }));

const TIE_HINTS = {
  credit: 'If that work is ever replaced, the credit leaves the basis with it.',
  related: 'The work that put the damage right, if you have logged it.',
};

export function AdjustmentFields({
  control,
}: {
  control: Control<TypedAdjustment, unknown, AdjustmentForm>;
}): ReactNode {
  const today = useToday();
  const { property, expenses } = usePropertyRecords();
  const kind = useWatch({ control, name: 'kind' });
  const info = kind && ADJUSTMENT_KINDS[kind];
  const tie = info?.tie;
  const options = useMemo(() => (tie ? expenseOptions(expenses) : []), [tie, expenses]);
  return (
    <>
      <Column gap="sm">
        <FormSelect control={control} name="kind" label="Kind" options={KINDS} />
        {info && <Text variant="secondary">{info.hint}</Text>}
      </Column>
      <FormMoney control={control} name="amount" label="Amount" hint={amountHint(kind, property)} />
      <FormDate
        control={control}
        name="date"
        label="Date"
        hint={kind && isDepreciation(kind) ? 'The last year that this amount covers.' : 'The year alone will do.'}
        today={today}
      />
      {tie && (
        <FormSelect control={control} name="expenseId" label="For which work" hint={TIE_HINTS[tie]} options={options} />
      )}
      <FormText control={control} name="notes" label="Notes" multiline />
    </>
  );
}

function amountHint(kind: AdjustmentKind | null, property: Property): string | undefined {
  const depreciation = kind !== null && isDepreciation(kind);
  const hints = [
    !isWhole(property.history.share) && 'For the whole home, not only your share.',
    depreciation && 'One total can cover many years.',
    depreciation && stepUpOf(property) && 'Enter the years before and after your spouse died separately.',
    depreciation &&
      property.purchaseDate <= LAST_DAY_OF_EXCLUDABLE_DEPRECIATION &&
      'Enter any from before May 7, 1997 separately.',
  ];
  return hints.filter(Boolean).join(' ') || undefined;
}

function expenseOptions(expenses: readonly Expense[]): Option<string | null>[] {
  const largestFirst = expenses.filter(({ moneyBack }) => !moneyBack).sort((a, b) => b.amountCents - a.amountCents);
  return [{ value: null, label: 'None in particular' }, ...largestFirst.map(expenseOption)];
}
