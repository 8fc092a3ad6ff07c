import { isWhole, typedShare } from '../../basis/share';
import type { CalendarDate } from '../../dates';
import type { Property } from '../../records/property';
import type { Absence, SaleCircumstances } from '../../records/sale-circumstances';
import { typedDate, typedMoney, type TypedField } from '../../typed-fields';
import { hasCurrentOrLateSpouse, toSpouseAbsence } from '../household';
import type { FieldReader } from './field-reader';
import { typedMoveDate, typedPercent } from './sale-fields';
import type { TypedSale } from './typed-sale';

interface Reading extends FieldReader {
  property: Property;
  saleDate: CalendarDate;
  today: CalendarDate;
}

const typedUnitShare = typedShare.refine((share) => !isWhole(share), 'The unit’s share must be under 100%.');

export function readCircumstances(typed: TypedSale, reading: Reading): SaleCircumstances {
  const { read, problems, property, saleDate } = reading;
  const hasSpouse = hasCurrentOrLateSpouse(property, saleDate);
  if (typed.isSpecial && typed.specialSales.length === 0) {
    problems.push({
      name: 'specialSales',
      message: 'Check what is unusual about the sale, or answer No.',
      blank: true,
    });
  }
  const ownerAbsences = typed.wasAway ? readAbsences(typed, 'owner', reading) : [];
  return {
    residence: {
      absences: ownerAbsences,
      movedInDate:
        property.primaryResidence && typed.givesMoveInDate
          ? read('owner.movedInDate', typed.owner.movedInDate, moveDate(reading), 'Enter the date you moved in.')
          : null,
    },
    spouseResidence: hasSpouse && typed.spouseDiffers ? readSpouseResidence(typed, ownerAbsences, reading) : null,
    ...readPriorSales(typed, asksWhoSold(hasSpouse, typed.soldBy) ? typed.soldBy : 'owner', reading),
    movingReason: typed.movingReason,
    homeOffice: typed.homeOffice,
    separateUnit: typed.hasUnit ? readUnit(typed, reading) : null,
    specialSales: typed.isSpecial ? typed.specialSales : [],
    received1099S: typed.received1099S,
    incomeCents: read('income', typed.income, typedMoney),
    stateRateBasisPoints: read('stateRate', typed.stateRate, typedPercent),
  };
}

/** A sale that was the spouse's stays theirs when the filing status changes. */
export function asksWhoSold(hasSpouse: boolean, soldBy: TypedSale['soldBy']): boolean {
  return hasSpouse || soldBy === 'spouse';
}

function beforeSale(field: TypedField<CalendarDate>, saleDate: CalendarDate): TypedField<CalendarDate> {
  return field.refine((date) => date <= saleDate, 'This date cannot be after the sale date.');
}

function moveDate({ today, saleDate }: Reading): TypedField<CalendarDate> {
  return beforeSale(typedMoveDate(today), saleDate);
}

function readAbsences(typed: TypedSale, person: 'owner' | 'spouse', reading: Reading): Absence[] {
  const { read, problems, today } = reading;
  return typed[person].absences.flatMap((absence, index) => {
    const name = `${person}.absences.${index}`;
    const { reason } = absence;
    if (reason === null) {
      problems.push({ name: `${name}.reason`, message: 'Choose what happened during the time away.', blank: true });
    }
    const fromDate = read(`${name}.fromDate`, absence.fromDate, moveDate(reading), 'Enter when the time away began.');
    const later = typedMoveDate(today).refine((date) => date > (fromDate ?? ''), 'The end must come after the start.');
    const toDate = read(`${name}.toDate`, absence.toDate, later);
    return reason === null || fromDate === null ? [] : { reason, fromDate, toDate };
  });
}

function readSpouseResidence(
  typed: TypedSale,
  ownerAbsences: readonly Absence[],
  reading: Reading,
): SaleCircumstances['spouseResidence'] {
  const { read } = reading;
  const { spouse } = typed;
  const ownedSinceDate = read('spouse.ownedSinceDate', spouse.ownedSinceDate, moveDate(reading));
  if (spouse.neverLivedThere) return { livedThere: false, movedInDate: null, absences: [], ownedSinceDate };
  const sharedAbsences = spouse.stayedHome ? [] : ownerAbsences.map(toSpouseAbsence);
  return {
    livedThere: true,
    movedInDate: read('spouse.movedInDate', spouse.movedInDate, moveDate(reading), 'Enter when your spouse moved in.'),
    absences: [...sharedAbsences, ...readAbsences(typed, 'spouse', reading)],
    ownedSinceDate,
  };
}

function readPriorSales(
  typed: TypedSale,
  soldBy: TypedSale['soldBy'],
  { read, today, saleDate }: Reading,
): Pick<SaleCircumstances, 'priorSaleDate' | 'spousePriorSaleDate'> {
  if (!typed.soldAnother) return { priorSaleDate: null, spousePriorSaleDate: null };
  const readDate = (name: 'priorSaleDate' | 'spousePriorSaleDate'): CalendarDate | null =>
    read(name, typed[name], beforeSale(typedDate(today), saleDate), 'Enter the date of the other sale.');
  const date = readDate('priorSaleDate');
  if (soldBy === 'each') return { priorSaleDate: date, spousePriorSaleDate: readDate('spousePriorSaleDate') };
  return { priorSaleDate: soldBy === 'spouse' ? null : date, spousePriorSaleDate: soldBy === 'owner' ? null : date };
}

function readUnit(typed: TypedSale, { read }: Reading): SaleCircumstances['separateUnit'] {
  const share = read('unitShare', typed.unitShare, typedUnitShare, 'Enter the unit’s share of the property.');
  const costCents = read('unitCost', typed.unitCost, typedMoney);
  return share && { share, costCents };
}
