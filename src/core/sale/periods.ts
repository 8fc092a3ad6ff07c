import { daysBetween, type CalendarDate } from '../dates';

/** Its length is the end less the start, as 26 CFR 1.121-3(g)(2) counts days. */
export interface Period {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

export function earlierOf(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function laterOf(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Empty unless the end comes after the start. */
export function span(fromDate: CalendarDate, toDate: CalendarDate): Period[] {
  return fromDate < toDate ? [{ fromDate, toDate }] : [];
}

/** The same days in order, with none covered twice. */
export function merged(periods: readonly Period[]): Period[] {
  const result: Period[] = [];
  for (const { fromDate, toDate } of [...periods].sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1))) {
    const last = result.at(-1);
    if (last && fromDate <= last.toDate) last.toDate = laterOf(last.toDate, toDate);
    else result.push({ fromDate, toDate });
  }
  return result;
}

export function overlap(first: readonly Period[], second: readonly Period[]): Period[] {
  return first.flatMap((a) =>
    second.flatMap((b) => span(laterOf(a.fromDate, b.fromDate), earlierOf(a.toDate, b.toDate))),
  );
}

export function without(periods: readonly Period[], gaps: readonly Period[]): Period[] {
  return gaps.reduce(
    (rest, gap) =>
      rest.flatMap(({ fromDate, toDate }) => [
        ...span(fromDate, earlierOf(toDate, gap.fromDate)),
        ...span(laterOf(fromDate, gap.toDate), toDate),
      ]),
    [...periods],
  );
}

export function daysIn(periods: readonly Period[]): number {
  return merged(periods).reduce((days, { fromDate, toDate }) => days + daysBetween(fromDate, toDate), 0);
}
