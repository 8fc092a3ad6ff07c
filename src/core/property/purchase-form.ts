import * as z from 'zod';

import { ACQUISITION_KINDS, type AmountPrompt } from '../basis/acquisition-kinds';
import { formatShare, typedShare } from '../basis/share';
import type { CalendarDate } from '../dates';
import { MAX_COST_LABEL_LENGTH } from '../records/closing-cost';
import type { Property } from '../records/property';
import { acquisitionSchema, PLAIN_HISTORY, type Acquisition, type Share } from '../records/property-history';
import { typedDateOf } from '../typed-date';
import { orBlank, typedLine, typedMoney, typedMoneyOf, createPastDateField, type TypedField } from '../typed-fields';

export interface Purchase extends Acquisition, Pick<Property, 'purchaseDate' | 'purchasePriceCents'> {
  share: Share;
}

export interface TypedPurchase extends Record<Exclude<keyof Purchase, 'kind' | 'earlierCosts'>, string> {
  kind: Acquisition['kind'];
  earlierCosts: { id: string; label: string; amountCents: string }[];
}

export function typedPurchaseOf(property: Property | null): TypedPurchase {
  const { acquisition, share } = property?.history ?? PLAIN_HISTORY;
  return {
    kind: acquisition.kind,
    purchaseDate: typedDateOf(property?.purchaseDate ?? ''),
    purchasePriceCents: typedMoneyOf(property?.purchasePriceCents ?? null),
    giverPaidCents: typedMoneyOf(acquisition.giverPaidCents),
    valueCents: typedMoneyOf(acquisition.valueCents),
    giftTaxCents: typedMoneyOf(acquisition.giftTaxCents),
    annualExclusionCents: typedMoneyOf(acquisition.annualExclusionCents),
    buyoutCents: typedMoneyOf(acquisition.buyoutCents),
    earlierCosts: acquisition.earlierCosts.map((line) => ({ ...line, amountCents: typedMoneyOf(line.amountCents) })),
    earlierOwnerSinceDate: typedDateOf(acquisition.earlierOwnerSinceDate ?? ''),
    share: formatShare(share),
  };
}

export function purchaseSchema(today: CalendarDate): z.ZodType<Purchase, TypedPurchase> {
  const pastDate = createPastDateField(today);
  const ofKind = (kind: Acquisition['kind']): KindSchema => kindSchema(kind, pastDate);
  return z
    .discriminatedUnion('kind', [
      ofKind('bought'),
      ...acquisitionSchema.shape.kind.exclude(['bought']).options.map(ofKind),
    ])
    .refine(({ earlierOwnerSinceDate, purchaseDate }) => (earlierOwnerSinceDate ?? purchaseDate) <= purchaseDate, {
      path: ['earlierOwnerSinceDate'],
      message: 'The earlier owner’s date has to be before yours.',
    });
}

type KindSchema = z.ZodType<Purchase, TypedPurchase> & z.core.$ZodTypeDiscriminable;

/** What the kind does not ask for is dropped, whatever was typed under another kind. */
function kindSchema(kind: Acquisition['kind'], pastDate: TypedField<CalendarDate>): KindSchema {
  const asks = ACQUISITION_KINDS[kind];
  const dropped = z.string().transform(() => null);
  const amount = (field: AmountPrompt['field']): TypedField<number | null> => {
    const prompt = asks.amounts.find((asked) => asked.field === field);
    if (!prompt) return dropped;
    return prompt.required ? typedMoney : orBlank(typedMoney);
  };
  const cost = z.object({
    id: z.string(),
    label: typedLine(MAX_COST_LABEL_LENGTH, 'Say what the cost was for.'),
    amountCents: typedMoney,
  });
  return z.object({
    kind: z.literal(kind),
    purchaseDate: pastDate,
    purchasePriceCents: typedMoney,
    giverPaidCents: amount('giverPaidCents'),
    valueCents: amount('valueCents'),
    giftTaxCents: amount('giftTaxCents'),
    annualExclusionCents: amount('annualExclusionCents'),
    buyoutCents: amount('buyoutCents'),
    earlierCosts: asks.earlierCosts ? z.array(cost) : z.custom<TypedPurchase['earlierCosts']>().transform(() => []),
    earlierOwnerSinceDate: asks.earlierOwnerSinceDate ? orBlank(pastDate) : dropped,
    share: typedShare,
  });
}
