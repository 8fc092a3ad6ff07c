import { addDays, daysBetween, formatDate } from '../dates';
import { formatMoney } from '../money';
import type { Property } from '../records/property';
import type { Residence } from '../records/sale-circumstances';
import { exclusionFor, type Exclusion, type SaleTiming } from './exclusion';
import { lastTrue } from './last-true';
import type { Remark } from './sale-result';

const MOST_DAYS_TO_QUALIFY = 731;
const MOST_DAYS_TO_LOSE = 15 * 366;

/** The day on which waiting would raise the exclusion, or lower it, if everyone goes on living where they do. */
export function timingAids(property: Property, sale: SaleTiming, exclusion: Exclusion): Remark[] {
  if (exclusion.barredBy !== null) return [];
  const { residence, spouseResidence } = sale.circumstances;
  const circumstances = {
    ...sale.circumstances,
    movingReason: null,
    residence: continuing(residence, sale),
    spouseResidence: spouseResidence && continuing(spouseResidence, sale),
  };
  const limitAfter = (days: number): number =>
    exclusionFor(property, { saleDate: addDays(sale.saleDate, days), ownershipUseMet: true, circumstances }).limitCents;
  const dateAfter = (days: number): string => formatDate(addDays(sale.saleDate, days));

  const nowCents = limitAfter(0);
  // Someone who has moved out may qualify only for a while, from the day that an earlier sale is two years old.
  const lookBackEnds = [circumstances.priorSaleDate, circumstances.spousePriorSaleDate].flatMap((date) =>
    date === null ? [] : Math.max(0, daysBetween(sale.saleDate, date) + MOST_DAYS_TO_QUALIFY),
  );
  const horizon = [...lookBackEnds, MOST_DAYS_TO_QUALIFY, MOST_DAYS_TO_LOSE]
    .sort((a, b) => a - b)
    .find((days) => limitAfter(days) !== nowCents);
  if (horizon === undefined) return [];
  const lastDay = lastTrue(horizon, (days) => limitAfter(days) === nowCents);
  const nextCents = limitAfter(lastDay + 1);
  if (nextCents > nowCents) {
    return [
      {
        key: 'qualify-date',
        title: `You qualify on ${dateAfter(lastDay + 1)}`,
        text: `If nothing else changes, a sale on or after that day has an exclusion limit of ${formatMoney(nextCents)}.`,
      },
    ];
  }
  return [
    {
      key: 'last-date',
      title: `Sell by ${dateAfter(lastDay)} to keep the exclusion`,
      text: `If nothing else changes, your limit falls from ${formatMoney(nowCents)} to ${formatMoney(nextCents)} after that day. Leave a few days to spare.`,
    },
  ];
}

function continuing<Kind extends Residence>(residence: Kind, { saleDate }: SaleTiming): Kind {
  const absences = residence.absences.map((absence) =>
    absence.toDate === saleDate ? { ...absence, toDate: null } : absence,
  );
  return { ...residence, absences };
}
