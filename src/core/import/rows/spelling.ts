import { formatDate, type CalendarDate } from '../../dates';
import { formatMoney } from '../../money';
import { parseAmount, roundCents, type DecimalMark } from '../cells/amount';
import { leadingNumbers, readDate, type DateOrder } from '../cells/date';
import type { Ask } from '../questions';
import type { Entry } from './entry';

/** How one file writes its dates and numbers. */
export interface Spelling {
  order: DateOrder;
  decimalMark: DecimalMark;
}

const FULL_NUMERIC_DATE = /^\d{1,2}[/.-]\d{1,2}[/.-]\d\d/;
const EUROPEAN_DATE = /^\d\d\.\d\d\./;
/** Money has two decimals, so three digits after one mark are most likely thousands. */
const ONE_GROUP = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;

export function findSpelling(entries: readonly Entry[], today: CalendarDate, ask: Ask): Spelling {
  return { order: findDateOrder(entries, today, ask), decimalMark: findDecimalMark(entries, ask) };
}

function findDateOrder(entries: readonly Entry[], today: CalendarDate, ask: Ask): DateOrder {
  let monthFirst = 0;
  let dayFirst = 0;
  let ambiguousCell: string | undefined;
  for (const { date, line } of entries) {
    // A second date column, such as the day that a charge was posted, is evidence too.
    for (const cell of line.cells.filter((each) => each === date || FULL_NUMERIC_DATE.test(each))) {
      const [first, second] = leadingNumbers(cell) ?? [0, 0];
      if (first > 31 || second > 31 || first === second || first * second === 0) continue;
      if (first > 12 && second <= 12) dayFirst += 1;
      else if (second > 12 && first <= 12) monthFirst += 1;
      else if (
        ambiguousCell === undefined &&
        cell === date &&
        readDate(cell, { today, order: 'day_first', year: 2000 })
      )
        ambiguousCell = cell;
    }
  }

  const leansDayFirst = dayFirst === monthFirst ? EUROPEAN_DATE.test(ambiguousCell ?? '') : dayFirst > monthFirst;
  const guess = leansDayFirst ? 'day_first' : 'month_first';
  if (ambiguousCell === undefined || (monthFirst === 0) !== (dayFirst === 0)) return guess;
  const example = (order: DateOrder): string =>
    formatDate(readDate(ambiguousCell, { today, order, year: 2000 }) ?? today).replace(/, \d+$/, '');
  return ask({
    id: 'date-order',
    text: `In dates like ${ambiguousCell}, which comes first, the month or the day?`,
    options: [
      { value: 'month_first', label: `The month: ${example('month_first')}` },
      { value: 'day_first', label: `The day: ${example('day_first')}` },
    ],
    guess,
  });
}

function findDecimalMark(entries: readonly Entry[], ask: Ask): DecimalMark {
  const sure = { '.': 0, ',': 0 };
  const likely: Record<DecimalMark, string[]> = { '.': [], ',': [] };
  for (const cell of entries.flatMap((entry) => [...entry.amounts, ...entry.moneyIn])) {
    const [, groupMark] = ONE_GROUP.exec(cell) ?? [];
    const [, lastMark] = /([.,])\d\d?\D*$/.exec(cell) ?? [];
    if (groupMark && parseAmount(cell, '.')) likely[groupMark === ',' ? '.' : ','].push(cell);
    else if (lastMark === '.' || lastMark === ',') sure[lastMark] += 1;
  }

  const guess = sure[','] + likely[','].length > sure['.'] + likely['.'].length ? ',' : '.';
  const against = likely[guess === '.' ? ',' : '.'][0];
  const ambiguousCell = against ?? (guess === ',' && sure[','] === 0 ? likely[','][0] : undefined);
  if (ambiguousCell === undefined) return guess;
  const marks: DecimalMark[] = ['.', ','];
  return ask({
    id: 'decimal-mark',
    text: `How much is ${ambiguousCell} in this file?`,
    options: marks.map((value) => ({
      value,
      label: formatMoney(roundCents(Math.abs(parseAmount(ambiguousCell, value)?.cents ?? 0)), true),
    })),
    guess,
  });
}
