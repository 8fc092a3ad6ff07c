import * as z from 'zod';

import { typedExpenseDate, type ExpenseDateLimits } from '../expenses/expense-date';
import {
  categorySchema,
  classificationSchema,
  MAX_TITLE_LENGTH,
  type Category,
  type Standing,
} from '../records/expense';
import { typedDateOf } from '../typed-date';
import { typedLine, typedMoney, typedMoneyOf } from '../typed-fields';
import type { ImportRow } from './import-row';
import { INCLUDE, type RowChange } from './row-changes';

export interface RowValues {
  title: string;
  date: string;
  amount: string;
  moneyBack: boolean;
  category: Category;
  standing: Standing;
}

export function rowValuesOf({ title, date, amountCents, category, standing }: ImportRow): RowValues {
  return {
    title,
    date: date === null ? '' : typedDateOf(date),
    amount: typedMoneyOf(amountCents === null ? null : Math.abs(amountCents)),
    moneyBack: amountCents !== null && amountCents < 0,
    category,
    standing,
  };
}

/** A row that the user has gone through is imported, and needs no further look. */
export function rowFormSchema(limits: ExpenseDateLimits): z.ZodType<RowChange, RowValues> {
  return z
    .object({
      title: typedLine(MAX_TITLE_LENGTH),
      date: typedExpenseDate(limits),
      amount: typedMoney,
      moneyBack: z.boolean(),
      category: categorySchema,
      standing: z.enum([...classificationSchema.options, 'replaced']),
    })
    .transform(({ amount, moneyBack, ...fields }) => ({
      ...fields,
      ...INCLUDE,
      amountCents: moneyBack ? 0 - amount : amount,
      flag: null,
    }));
}
