import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';

import { getAdjustmentEffect } from '../../core/basis/adjustment-effects';
import { ADJUSTMENT_KINDS } from '../../core/basis/adjustment-kinds';
import { formatMoney } from '../../core/money';
import { Notice } from '../../ui/notice';
import { usePropertyRecords } from '../shared/app-context';
import type { AdjustmentForm, TypedAdjustment } from '../../core/basis/adjustment-form';

interface AdjustmentPreviewProps {
  control: Control<TypedAdjustment, unknown, AdjustmentForm>;
  schema: z.ZodType<AdjustmentForm>;
}

/** What saving the form would do to the basis. */
export function AdjustmentPreview({ control, schema }: AdjustmentPreviewProps): ReactNode {
  const { property, expenses } = usePropertyRecords();
  const fields = schema.safeParse(useWatch({ control })).data?.fields;
  if (fields === undefined) return null;
  const expense = expenses.find(({ id }) => id === fields.expenseId) ?? null;
  const { countedCents, reason } = getAdjustmentEffect(property, fields, expense);
  const change = `This ${countedCents > 0 ? 'raises' : 'lowers'} your basis by ${formatMoney(Math.abs(countedCents))}.`;
  const outcome = countedCents === 0 ? 'This does not change your basis.' : change;
  return (
    <>
      <Notice message={Math.abs(countedCents) === fields.amountCents ? outcome : `${outcome} ${reason}`} />
      {ADJUSTMENT_KINDS[fields.kind].tie === 'related' && expense && expense.classification !== 'improvement' && (
        <Notice
          tone="caution"
          title={`“${expense.title}” is not counted yet`}
          message="Putting storm, fire or flood damage right adds to the basis. Open that expense and mark it as an Improvement."
        />
      )}
    </>
  );
}
