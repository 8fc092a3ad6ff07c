import { readFileSync } from 'node:fs';

import expected from '../../fixtures/import/expected.json';
import { BANKS_AND_CARDS } from './files/banks-and-cards';
import { OWN_SHEETS } from './files/own-sheets';
import { STORES_AND_BUDGETS } from './files/stores-and-budgets';
import { read } from './read';

test.each(Object.entries(expected))('reads the sample %s', async (name, rows) => {
  const { included } = await read(new Uint8Array(readFileSync(`test/fixtures/import/${name}`)));
  expect(included.map((row) => ({ date: row.date, amount_cents: row.amountCents }))).toEqual(rows);
});

test.each([...OWN_SHEETS, ...STORES_AND_BUDGETS, ...BANKS_AND_CARDS])(
  'reads $name',
  async ({ text, rows, asks = [] }) => {
    const { included, questions } = await read(text);
    const found = included.map((row, index) =>
      [row.date, row.amountCents / 100, row.title, row.contractor].filter(
        (_, part) => part < 2 || rows[index]?.[part] !== undefined,
      ),
    );
    expect(found).toEqual(rows.map((row) => row.filter((part) => part !== undefined)));
    expect(questions.map(({ id }) => id.split(':')[0]).sort()).toEqual([...asks].sort());
  },
);
