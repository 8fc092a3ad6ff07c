import * as z from 'zod';

import type { CalendarDate } from '../dates';
import {
  closingCostKindSchema,
  MAX_COST_LABEL_LENGTH,
  type ClosingCost,
  type ClosingCostKind,
} from '../records/closing-cost';
import type { Fields } from '../records/fields';
import type { FilingStatus } from '../records/filing-status';
import { MAX_ADDRESS_LENGTH, MAX_NICKNAME_LENGTH, propertySchema, type Property } from '../records/property';
import type { SpouseDeath } from '../records/property-history';
import { orBlank, typedLine, typedMoney, typedMoneyOf } from '../typed-fields';
import { purchaseSchema, typedPurchaseOf, type Purchase, type TypedPurchase } from './purchase-form';

export interface TypedCostLine<Kind extends string> {
  id: string;
  kind: Kind;
  label: string;
  amount: string;
}

/** One part for each step of the wizard. */
export interface PropertyForm {
  home: Pick<Property, 'nickname' | 'address' | 'type'>;
  purchase: Purchase;
  closingCosts: ClosingCost[];
  taxes: Pick<Property, 'filingStatus' | 'primaryResidence'>;
  acknowledged: boolean;
}

export interface TypedPropertyForm extends Pick<PropertyForm, 'taxes' | 'acknowledged'> {
  home: { nickname: string; address: string; type: Property['type'] };
  purchase: TypedPurchase;
  closingCosts: TypedCostLine<ClosingCostKind>[];
}

export type PropertyFormSchema = z.ZodObject<{
  [Part in keyof PropertyForm]: z.ZodType<PropertyForm[Part], TypedPropertyForm[Part]>;
}>;

export const typedCostLabel = orBlank(typedLine(MAX_COST_LABEL_LENGTH));
export const typedClosingCost = orBlank(typedMoney);

const USUAL_CLOSING_COSTS: ClosingCostKind[] = ['title', 'recording', 'transfer_tax', 'legal', 'other'];

export function propertyFormSchema(today: CalendarDate): PropertyFormSchema {
  return z.object({
    home: z.object({
      nickname: typedLine(MAX_NICKNAME_LENGTH, 'Give the home a nickname.'),
      address: orBlank(typedLine(MAX_ADDRESS_LENGTH)),
      type: propertySchema.shape.type,
    }),
    purchase: purchaseSchema(today),
    closingCosts: z
      .array(z.object({ id: z.string(), kind: closingCostKindSchema, label: typedCostLabel, amount: typedClosingCost }))
      .transform((lines) =>
        lines.flatMap(({ amount, ...line }) => (amount === null ? [] : { ...line, amountCents: amount })),
      ),
    taxes: propertySchema.pick({ filingStatus: true, primaryResidence: true }),
    acknowledged: z.boolean().refine(Boolean, 'Check the box about tax advice.'),
  });
}

export function blankPropertyForm(
  filingStatus: FilingStatus,
  acknowledged: boolean,
  newId: () => string,
): TypedPropertyForm {
  return {
    home: { nickname: '', address: '', type: 'single_family' },
    purchase: typedPurchaseOf(null),
    closingCosts: typedClosingCosts([], newId),
    taxes: { filingStatus, primaryResidence: true },
    acknowledged,
  };
}

export function propertyFormOf(property: Property, newId: () => string): TypedPropertyForm {
  const { nickname, address, type, filingStatus, primaryResidence } = property;
  return {
    home: { nickname, address: address ?? '', type },
    purchase: typedPurchaseOf(property),
    closingCosts: typedClosingCosts(property.closingCosts, newId),
    taxes: { filingStatus, primaryResidence },
    acknowledged: true,
  };
}

/** The usual kinds always have a line to fill in. A line left blank is not stored. */
function typedClosingCosts(stored: readonly ClosingCost[], newId: () => string): TypedCostLine<ClosingCostKind>[] {
  const missing = USUAL_CLOSING_COSTS.filter((kind) => !stored.some((line) => line.kind === kind));
  return [
    ...stored.map(({ id, kind, label, amountCents }) => ({
      id,
      kind,
      label: label ?? '',
      amount: typedMoneyOf(amountCents),
    })),
    ...missing.map((kind) => ({ id: newId(), kind, label: '', amount: '' })),
  ];
}

export function propertyFieldsOf(
  form: PropertyForm,
  spouseDeath: SpouseDeath | null,
): Omit<Fields<Property>, 'id' | 'createdAt'> {
  const { purchaseDate, purchasePriceCents, share, ...acquisition } = form.purchase;
  const history = { acquisition, share, spouseDeath };
  return { ...form.home, ...form.taxes, purchaseDate, purchasePriceCents, closingCosts: form.closingCosts, history };
}
