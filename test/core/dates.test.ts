import { addDays, addYears, daysBetween, firstDayOf, formatDate, lastDayOf } from '../../src/core/dates';
import { calendarDate } from '../../src/core/records/fields';
import { parseTypedDate, typedDateOf } from '../../src/core/typed-date';

const TODAY = '2027-01-07';

test.each([
  ['6/15/2004', '2004-06-15'],
  ['06152004', '2004-06-15'],
  ['6-15-04', '2004-06-15'],
  ['3/9/97', '1997-03-09'],
  ['5/1/30', '2030-05-01'],
  ['2004-06-15', '2004-06-15'],
  ['June 15th, 2004', '2004-06-15'],
  ['15 jun 2004', '2004-06-15'],
  ['Sept. 2, 2019', '2019-09-02'],
  ['2/29/2000', '2000-02-29'],
  ['June 2004', '2004-06'],
  ['6/2004', '2004-06'],
  ['1999', '1999'],
])('%s is %s', (text, date) => {
  expect(parseTypedDate(text, TODAY)).toEqual({ ok: true, value: date });
  expect(parseTypedDate(typedDateOf(date), TODAY)).toEqual({ ok: true, value: date });
});

test.each([
  ['15/6/2004', 'no_such_day'],
  ['2/29/2023', 'no_such_day'],
  ['0/5/2023', 'no_such_day'],
  ['6/15', 'unreadable'],
  ['6/15/204', 'unreadable'],
  ['ma 2004', 'unreadable'],
  ['last spring', 'unreadable'],
  ['6/15/1004', 'year'],
])('%s is refused as %s', (text, code) => {
  expect(parseTypedDate(text, TODAY)).toMatchObject({ ok: false, code });
});

test('a year or a month spans its days', () => {
  expect([firstDayOf('1999'), lastDayOf('1999')]).toEqual(['1999-01-01', '1999-12-31']);
  expect([firstDayOf('2004-02'), lastDayOf('2004-02')]).toEqual(['2004-02-01', '2004-02-29']);
  expect(['1999', '2004-06', '2011-03-09'].map(formatDate)).toEqual(['1999', 'Jun 2004', 'Mar 9, 2011']);
});

test('days are counted as 26 CFR 1.121-3(g)(2) counts them', () => {
  expect(daysBetween('1999-01-15', '2000-01-15')).toBe(365);
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
  expect(addYears('2024-02-29', -5)).toBe('2019-02-28');
});

test('the stored shape admits exactly the days that exist', () => {
  const pad = (value: number) => String(value).padStart(2, '0');
  const misjudged = [];
  for (let year = 1900; year < 2200; year += 1) {
    for (let month = 1; month <= 12; month += 1) {
      for (const day of [0, 1, 28, 29, 30, 31, 32]) {
        const text = `${year}-${pad(month)}-${pad(day)}`;
        const exists = new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
        if (calendarDate.safeParse(text).success !== exists) misjudged.push(text);
      }
    }
  }
  expect(misjudged).toEqual([]);
});
