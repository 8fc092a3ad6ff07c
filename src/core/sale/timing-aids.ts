import { addDays, daysBetween, formatDate, type CalendarDate } from '../dates';
import { formatMoney } from '../money';
import type { Property } from '../records/property';
import type { Residence } from '../records/sale-circumstances';
import { exclusionFor, type Exclusion, type SaleTiming } from './exclusion';
import { membersOf, type Person } from './household';
import { lastTrue } from './last-true';
import { laterOf } from './periods';
import type { Remark } from './sale-result';

const MOST_DAYS_TO_QUALIFY = 731;
const MOST_DAYS_TO_BRING_FORWARD = 3 * 366;
const MOST_DAYS_TO_LOSE = 15 * 366;

type LimitOn = (saleDate: CalendarDate) => number;

/** The days on which another sale date would change the exclusion, if everyone goes on living where they do. */
export function timingAids(property: Property, sale: SaleTiming, exclusion: Exclusion): Remark[] {
  if (exclusion.barredBy !== null) return [];
  const { residence, spouseResidence } = sale.circumstances;
  const circumstances = {
    ...sale.circumstances,
    movingReason: null,
    residence: continuing(residence, sale),
    spouseResidence: spouseResidence && continuing(spouseResidence, sale),
  };
  const limitOn: LimitOn = (saleDate) =>
    exclusionFor(property, { saleDate, ownershipUseMet: true, circumstances }).limitCents;
  const people = membersOf(exclusion.household);
  return [...earlierDeadline(limitOn, sale.saleDate, people), ...nextChange(limitOn, sale.saleDate, people)];
}

function earlierDeadline(limitOn: LimitOn, saleDate: CalendarDate, people: Person[]): Remark[] {
  const nowCents = limitOn(saleDate);
  const isHigher = (date: CalendarDate): boolean => limitOn(date) > nowCents;
  const movedOutDate = people
    .flatMap(({ lived }) => lived.at(-1)?.toDate ?? [])
    .map((date) => priorSaleDates(people).reduce(laterOf, date))
    .find((date) => date < saleDate && isHigher(date));
  if (movedOutDate === undefined) return [];
  const lastDate = lastDateWhen(isHigher, movedOutDate, saleDate);
  if (daysBetween(lastDate, saleDate) > MOST_DAYS_TO_BRING_FORWARD) return [];
  return [
    {
      key: 'earlier-date',
      title: `Your sale date is past the deadline, ${formatDate(lastDate)}`,
      text: `A sale on or before that day has an exclusion limit of ${formatMoney(limitOn(lastDate))}.`,
    },
  ];
}

function nextChange(limitOn: LimitOn, saleDate: CalendarDate, people: Person[]): Remark[] {
  const nowCents = limitOn(saleDate);
  const isSame = (date: CalendarDate): boolean => limitOn(date) === nowCents;
  // Someone who has moved out may qualify only for a while, from the day that an earlier sale is two years old.
  const changedDate = [...priorSaleDates(people), saleDate]
    .map((date) => addDays(date, MOST_DAYS_TO_QUALIFY))
    .concat(addDays(saleDate, MOST_DAYS_TO_LOSE))
    .sort()
    .find((date) => date > saleDate && !isSame(date));
  if (changedDate === undefined) return [];
  const lastDate = lastDateWhen(isSame, saleDate, changedDate);
  const nextDate = addDays(lastDate, 1);
  const nextCents = limitOn(nextDate);
  return [
    nextCents > nowCents
      ? {
          key: 'qualify-date',
          title: `You qualify on ${formatDate(nextDate)}`,
          text: `If nothing else changes, a sale from that day on has an exclusion limit of ${formatMoney(nextCents)}.`,
        }
      : {
          key: 'last-date',
          title: `Sell by ${formatDate(lastDate)} to keep the exclusion`,
          text: `If nothing else changes, your limit falls from ${formatMoney(nowCents)} to ${formatMoney(nextCents)} after that day. Leave a few days to spare.`,
        },
  ];
}

function priorSaleDates(people: Person[]): CalendarDate[] {
  return people.flatMap(({ priorSaleDate }) => priorSaleDate ?? []);
}

function lastDateWhen(
  holds: (date: CalendarDate) => boolean,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): CalendarDate {
  const lastDay = lastTrue(daysBetween(fromDate, toDate), (days) => holds(addDays(fromDate, days)));
  return addDays(fromDate, lastDay);
}

function continuing<Kind extends Residence>(residence: Kind, { saleDate }: SaleTiming): Kind {
  const absences = residence.absences.map((absence) =>
    absence.toDate === saleDate ? { ...absence, toDate: null } : absence,
  );
  return { ...residence, absences };
}
