import * as z from 'zod';

import { addDays, formatDate, type CalendarDate } from '../../dates';
import { typedCostLabel } from '../../property/property-form';
import type { Property } from '../../records/property';
import type { SellingExpense } from '../../records/sale-estimate';
import { typedDate, typedMoney } from '../../typed-fields';
import { isOwnershipUseMet } from '../exclusion';
import { laterOf } from '../periods';
import type { Sale } from '../sale-result';
import { sellingExpenseCents } from '../selling-expenses';
import { createFieldReader, type FieldProblem, type FieldReader } from './field-reader';
import { readCircumstances } from './read-circumstances';
import { typedSellingAmount } from './sale-fields';
import type { TypedSale } from './typed-sale';

export interface SaleReading {
  /** As much as can be read, so that the questions can follow the answers. It is complete only with no problems. */
  sale: Sale;
  problems: FieldProblem[];
}

export function readSale(typed: TypedSale, property: Property, today: CalendarDate): SaleReading {
  const reader = createFieldReader();
  const { purchaseDate } = property;
  const typedSaleDate = typedDate(today).refine(
    (date) => date > purchaseDate,
    `The sale date must be after the purchase date, ${formatDate(purchaseDate)}.`,
  );
  const salePriceCents = reader.read('salePrice', typed.salePrice, typedMoney, 'Enter a sale price.') ?? 0;
  const saleDate =
    reader.read('saleDate', typed.saleDate, typedSaleDate, 'Enter a sale date.') ??
    laterOf(today, addDays(purchaseDate, 1));
  const sellingExpenses = readSellingExpenses(typed, salePriceCents, reader);
  const circumstances = readCircumstances(typed, { ...reader, property, saleDate, today });

  const ownershipUseMet = isOwnershipUseMet(property, {
    saleDate,
    circumstances,
    ownershipUseMet: typed.ownershipUseMet,
  });
  return {
    sale: { saleDate, salePriceCents, sellingExpenses, ownershipUseMet, circumstances },
    problems: reader.problems,
  };
}

export function saleFormSchema(property: Property, today: CalendarDate): z.ZodType<Sale, TypedSale> {
  return z.custom<TypedSale>().transform((typed, context) => {
    const { sale, problems } = readSale(typed, property, today);
    for (const { name, message } of problems) context.addIssue({ code: 'custom', path: name.split('.'), message });
    return sale;
  });
}

function readSellingExpenses(typed: TypedSale, salePriceCents: number, { read }: FieldReader): SellingExpense[] {
  return typed.sellingExpenses.flatMap(({ id, kind, ...text }) => {
    const amount = read('sellingExpenses', text.amount, typedSellingAmount);
    if (amount === null) return [];
    const line = { id, kind, label: read('sellingExpenses', text.label, typedCostLabel), ...amount };
    return { ...line, amountCents: sellingExpenseCents(line, salePriceCents) };
  });
}
