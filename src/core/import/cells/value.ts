import { guessCents } from './amount';
import { readDate } from './date';

/** Whether a cell is a date does not depend on the day that it is read, or on its year so long as that is a leap year. */
const ANY_DAY = { today: '2000-01-01', year: 2000 };

/** True of a year and of a spreadsheet's day number too, though either could be an amount. */
export function couldBeDate(text: string): boolean {
  return (
    readDate(text, { ...ANY_DAY, order: 'month_first' }) !== null ||
    (/\d/.test(text) && readDate(text, { ...ANY_DAY, order: 'day_first' }) !== null)
  );
}

export function isAmount(text: string): boolean {
  return guessCents(text) !== null;
}

export function isValue(text: string): boolean {
  return /\d/.test(text) && (isAmount(text) || couldBeDate(text));
}
