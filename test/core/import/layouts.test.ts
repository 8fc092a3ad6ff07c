import { readFileSync } from 'node:fs';

import expected from '../../fixtures/import/expected.json';
import { BANKS_AND_CARDS } from './files/banks-and-cards';
import { DOUBLE_COUNTING } from './files/double-counting';
import { EXPORT_CONVENTIONS } from './files/export-conventions';
import { MONEY_DIRECTION } from './files/money-direction';
import { OWN_SHEETS } from './files/own-sheets';
import { STORES_AND_BUDGETS } from './files/stores-and-budgets';
import { UNUSUAL_LAYOUTS } from './files/unusual-layouts';
import { readImport } from './read-import';

test.each(Object.entries(expected))('reads the sample %s', async (name, rows) => {
  const { included } = await readImport(new Uint8Array(readFileSync(`test/fixtures/import/${name}`)));
  expect(included.map((row) => ({ date: row.date, amount_cents: row.amountCents }))).toEqual(rows);
});

test.each([
  ...OWN_SHEETS,
  ...STORES_AND_BUDGETS,
  ...BANKS_AND_CARDS,
  ...EXPORT_CONVENTIONS,
  ...MONEY_DIRECTION,
  ...DOUBLE_COUNTING,
  ...UNUSUAL_LAYOUTS,
])('reads $name', async ({ text, rows, asks = [] }) => {
  const { included, questions } = await readImport(text);
  const actual = included.map((row, index) =>
    [row.date, row.amountCents / 100, row.title, row.contractor].filter(
      (_, part) => part < 2 || rows[index]?.[part] !== undefined,
    ),
  );
  expect(actual).toEqual(rows.map((row) => row.filter((part) => part !== undefined)));
  expect(questions.map(({ id }) => id.split(':')[0]).sort()).toEqual([...asks].sort());
});

test('flags money in that it leaves out for lack of a matching purchase', async () => {
  const { rows } = await readImport('Date,Description,Amount\n2024-01-15,NORTH CO,-500.00\n2024-01-16,SOUTH CO,300.00');
  expect(rows[1]).toMatchObject({ amountCents: -300_00, flag: expect.stringMatching(/no matching purchase/) });
});
