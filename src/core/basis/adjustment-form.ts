import * as z from 'zod';

import { checkAdjustmentDate } from './adjustment-date';
import { ADJUSTMENT_KINDS } from './adjustment-kinds';
import type { ExpenseDateLimits } from '../expenses/expense-date';
import { adjustmentKindSchema, type Adjustment, type AdjustmentKind } from '../records/adjustment';
import { MAX_NOTES_LENGTH } from '../records/expense';
import { typedDateOf } from '../typed-date';
import { typedMoney, typedMoneyOf, typedParagraphs, typedPartialDate } from '../typed-fields';
import { attachmentsSchema, NO_ATTACHMENTS, type Attachments } from '../documents/attachments';

type EnteredFields = Pick<Adjustment, 'kind' | 'amountCents' | 'date' | 'expenseId' | 'notes'>;

export interface TypedAdjustment {
  kind: AdjustmentKind | null;
  amount: string;
  date: string;
  expenseId: string | null;
  notes: string;
  attachments: Attachments;
}

export interface AdjustmentForm {
  fields: EnteredFields;
  attachments: Attachments;
}

export function typedAdjustmentOf(adjustment: Partial<EnteredFields>): TypedAdjustment {
  const { kind = null, amountCents = null, date, expenseId = null, notes } = adjustment;
  const texts = { amount: typedMoneyOf(amountCents), date: date ? typedDateOf(date) : '', notes: notes ?? '' };
  return { kind, expenseId, ...texts, attachments: NO_ATTACHMENTS };
}

export function adjustmentFormSchema(limits: ExpenseDateLimits): z.ZodType<AdjustmentForm, TypedAdjustment> {
  return z
    .object({
      kind: adjustmentKindSchema.nullable().pipe(z.enum(adjustmentKindSchema.options, 'Choose what kind it is.')),
      amount: typedMoney,
      date: typedPartialDate(limits.today),
      expenseId: z.string().nullable(),
      notes: typedParagraphs(MAX_NOTES_LENGTH),
      attachments: attachmentsSchema,
    })
    .superRefine(
      ({ kind, date }, context) => {
        const checked = checkAdjustmentDate(kind, date, limits);
        if (!checked.ok) context.addIssue({ code: 'custom', path: ['date'], message: checked.message });
      },
      { when: ({ issues }) => !issues.some(({ path }) => path?.[0] === 'kind' || path?.[0] === 'date') },
    )
    .transform(({ amount, attachments, expenseId, ...fields }) => ({
      fields: { ...fields, amountCents: amount, expenseId: ADJUSTMENT_KINDS[fields.kind].tie ? expenseId : null },
      attachments,
    }));
}
