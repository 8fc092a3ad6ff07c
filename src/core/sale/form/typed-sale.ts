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
import { toSpouseAbsence } from '../household';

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

interface TypedSpouseResidence extends TypedResidence {
  neverLivedThere: boolean;
  /** Unless true, the owner's absences apply to the spouse too, in addition to `absences`. */
  stayedHome: boolean;
  ownedSinceDate: string;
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
  spouse: TypedSpouseResidence;
  hasUnit: boolean;
  unitShare: string;
  unitCost: string;
  isSpecial: boolean;
  income: string;
  stateRate: string;
}

export function toTypedSale(estimate: SaleEstimate | null, today: CalendarDate, newId: () => string): TypedSale {
  const circumstances = estimate?.circumstances ?? PLAIN_CIRCUMSTANCES;
  const { residence, spouseResidence, separateUnit, specialSales, stateRateBasisPoints } = circumstances;
  const wasAway = residence.absences.length > 0;
  return {
    estimateId: estimate?.id ?? null,
    salePrice: typedMoneyOf(estimate?.salePriceCents ?? null),
    saleDate: typedDateOf(estimate?.saleDate ?? today),
    sellingExpenses: toTypedSellingExpenses(estimate?.sellingExpenses ?? [], newId),
    ownershipUseMet: estimate?.ownershipUseMet ?? false,
    givesMoveInDate: residence.movedInDate !== null,
    wasAway,
    owner: { ...typedResidence(residence), ...(!wasAway && { absences: [BLANK_ABSENCE] }) },
    spouseDiffers: spouseResidence !== null,
    spouse: toTypedSpouseResidence(circumstances),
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

/** The form always has a commission line. */
function toTypedSellingExpenses(stored: readonly SellingExpense[], newId: () => string): TypedSale['sellingExpenses'] {
  const lines = stored.map(({ id, kind, label, amountCents, rateBasisPoints }) => {
    const amount = rateBasisPoints === null ? typedMoneyOf(amountCents) : `${rateBasisPoints / 100}%`;
    return { id, kind, label: label ?? '', amount };
  });
  if (lines.some(({ kind }) => kind === 'commission')) return lines;
  return [{ id: newId(), kind: 'commission', label: '', amount: '' }, ...lines];
}

function toTypedSpouseResidence({ residence, spouseResidence }: SaleCircumstances): TypedSpouseResidence {
  const ownedSinceDate = dateOrBlank(spouseResidence?.ownedSinceDate ?? null);
  if (!spouseResidence?.livedThere) {
    const neverLivedThere = spouseResidence !== null;
    return { movedInDate: '', absences: [], neverLivedThere, stayedHome: false, ownedSinceDate };
  }
  const ownerAbsences = residence.absences.map(toSpouseAbsence);
  const stayedHome = !ownerAbsences.every((absence) => hasAbsence(spouseResidence.absences, absence));
  const absences = spouseResidence.absences.filter((absence) => stayedHome || !hasAbsence(ownerAbsences, absence));
  return { ...typedResidence({ ...spouseResidence, absences }), neverLivedThere: false, stayedHome, ownedSinceDate };
}

function hasAbsence(absences: readonly Absence[], { reason, fromDate, toDate }: Absence): boolean {
  return absences.some((other) => other.reason === reason && other.fromDate === fromDate && other.toDate === toDate);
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
