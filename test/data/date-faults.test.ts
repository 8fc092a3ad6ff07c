import { runInThisContext } from 'node:vm';

import { calendarDateOf, formatDate } from '../../src/core/dates';
import { expenseDateLimits, typedExpenseDate } from '../../src/core/expenses/expense-date';
import { addExpense, setUpAccount, syncDevices } from './fixtures';

// Jest's sandbox has a copy of `process.env`. Only `TZ` in the real one changes the time zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
afterEach(() => (env.TZ = originalZone));

test.each([
  ['Save 1 January in Hawaii', 'Pacific/Honolulu', '2026-01-01T23:30-10:00', '1/1/2026', 'Jan 1, 2026'],
  ['Save 1 January in Guam', 'Pacific/Guam', '2026-01-01T00:30+10:00', '1/1/2026', 'Jan 1, 2026'],
  ['Add an expense late on 31 December', 'Pacific/Honolulu', '2025-12-31T23:50-10:00', '12/31/2025', 'Dec 31, 2025'],
])('%s', async (_, zone, instant, input, expected) => {
  const { phone, laptop } = await setUpAccount();
  env.TZ = zone;
  phone.services.setClock(instant);
  const today = calendarDateOf(phone.services.now());
  expect(formatDate(today)).toBe(expected);
  await addExpense(phone, 'Deck', { date: typedExpenseDate(expenseDateLimits(phone.home(), today)).parse(input) });
  await syncDevices(phone, laptop);

  for (const readerZone of ['Pacific/Honolulu', 'Pacific/Guam']) {
    env.TZ = readerZone;
    expect(formatDate(laptop.home().expenses.find(({ title }) => title === 'Deck')!.date)).toBe(expected);
  }
});
