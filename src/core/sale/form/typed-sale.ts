import { formatShare } from '../../basis/share';
import type { CalendarDate } from '../../dates';
import type { TypedCostLine } from '../../property/property-form';
import {
  PLAIN_CIRCUMSTANCES,
  type Absence,
  type Residence,
  type SaleCircumstances,
} from '../../records/sale-circumstances';
import type { SaleEstimate, SellingExpense, SellingExpenseKind } from '../../records/sale-estimate';
import { typedDateOf } from '../../typed-date';
import { typedMoneyOf } from '../../typed-fields';

const USUAL_SELLING_EXPENSES: SellingExpenseKind[] = ['commission', 'transfer_tax', 'staging', 'legal', 'other'];

interface TypedAbsence {
  reason: Absence['reason'] | null;
  fromDate: string;
  toDate: string;
}

export const BLANK_ABSENCE: TypedAbsence = { reason: null, fromDate: '', toDate: '' };

interface TypedResidence {
  movedInDate: string;
  absences: TypedAbsence[];
}

interface TypedPriorSales {
  soldAnother: boolean;
  soldBy: 'both' | 'owner' | 'spouse' | 'each';
  priorSaleDate: string;
  /** Asked only when each spouse sold a different home. */
  spousePriorSaleDate: string;
}

/** What the sale form holds. What was typed under a question is kept, but not read, while its answer is No. */
export interface TypedSale
  extends TypedPriorSales, Pick<SaleCircumstances, 'movingReason' | 'homeOffice' | 'specialSales' | 'received1099S'> {
  /** The saved estimate that Save replaces. */
  estimateId: string | null;
  salePrice: string;
  saleDate: string;
  sellingExpenses: TypedCostLine<SellingExpenseKind>[];
  ownershipUseMet: boolean;
  givesMoveInDate: boolean;
  wasAway: boolean;
  owner: TypedResidence;
  spouseDiffers: boolean;
  spouse: TypedResidence & { neverLivedThere: boolean; ownedSinceDate: string };
  hasUnit: boolean;
  unitShare: string;
  unitCost: string;
  isSpecial: boolean;
  income: string;
  stateRate: string;
}

export function typedSaleOf(estimate: SaleEstimate | null, today: CalendarDate, newId: () => string): TypedSale {
  const circumstances = estimate?.circumstances ?? PLAIN_CIRCUMSTANCES;
  const { residence, spouseResidence, separateUnit, specialSales, stateRateBasisPoints } = circumstances;
  const wasAway = residence.absences.length > 0;
  return {
    estimateId: estimate?.id ?? null,
    salePrice: typedMoneyOf(estimate?.salePriceCents ?? null),
    saleDate: typedDateOf(estimate?.saleDate ?? today),
    sellingExpenses: typedLines(estimate?.sellingExpenses ?? [], newId),
    ownershipUseMet: estimate?.ownershipUseMet ?? false,
    givesMoveInDate: residence.movedInDate !== null,
    wasAway,
    owner: { ...typedResidence(residence), ...(!wasAway && { absences: [BLANK_ABSENCE] }) },
    spouseDiffers: spouseResidence !== null,
    spouse: {
      ...typedResidence(spouseResidence ?? PLAIN_CIRCUMSTANCES.residence),
      neverLivedThere: spouseResidence?.livedThere === false,
      ownedSinceDate: dateOrBlank(spouseResidence?.ownedSinceDate ?? null),
    },
    ...typedPriorSales(circumstances),
    movingReason: circumstances.movingReason,
    homeOffice: circumstances.homeOffice,
    hasUnit: separateUnit !== null,
    unitShare: separateUnit ? formatShare(separateUnit.share) : '',
    unitCost: typedMoneyOf(separateUnit?.costCents ?? null),
    isSpecial: specialSales.length > 0,
    specialSales,
    received1099S: circumstances.received1099S,
    income: typedMoneyOf(circumstances.incomeCents),
    stateRate: stateRateBasisPoints === null ? '' : String(stateRateBasisPoints / 100),
  };
}

function typedLines(stored: readonly SellingExpense[], newId: () => string): TypedSale['sellingExpenses'] {
  const lines = stored.map(({ id, kind, label, amountCents, rateBasisPoints }) => {
    const amount = rateBasisPoints === null ? typedMoneyOf(amountCents) : `${rateBasisPoints / 100}%`;
    return { id, kind, label: label ?? '', amount };
  });
  const usual = USUAL_SELLING_EXPENSES.map(
    (kind) => lines.find((line) => line.kind === kind) ?? { id: newId(), kind, label: '', amount: '' },
  );
  return [...usual, ...lines.filter((line) => !usual.includes(line))];
}

function typedResidence({ movedInDate, absences }: Residence): TypedResidence {
  return {
    movedInDate: dateOrBlank(movedInDate),
    absences: absences.map(({ reason, fromDate, toDate }) => ({
      reason,
      fromDate: typedDateOf(fromDate),
      toDate: dateOrBlank(toDate),
    })),
  };
}

function typedPriorSales({ priorSaleDate: own, spousePriorSaleDate: spouses }: SaleCircumstances): TypedPriorSales {
  const onlySeller = own === null ? 'spouse' : 'owner';
  const differing = own !== null && spouses !== null ? 'each' : onlySeller;
  const soldBy = own === spouses ? 'both' : differing;
  return {
    soldAnother: (own ?? spouses) !== null,
    soldBy,
    priorSaleDate: dateOrBlank(own ?? spouses),
    spousePriorSaleDate: soldBy === 'each' ? dateOrBlank(spouses) : '',
  };
}

function dateOrBlank(date: CalendarDate | null): string {
  return date === null ? '' : typedDateOf(date);
}
