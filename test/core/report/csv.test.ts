import fc from 'fast-check';
import { parse } from 'papaparse';

import { expensesCsv } from '../../../src/core/report/csv';
import { EVERYTHING, type Selection } from '../../../src/core/report/selection';
import { writeCsv } from '../../../src/core/report/write-report';
import { collectFiles } from '../../support/node-printer';
import { aHome, anExpense, aProperty, dollars } from '../../support/records';

const HEADER = 'property,date,year,category,title,contractor,classification,amount_usd';

const home = aHome({
  expenses: [
    anExpense({ title: 'Tile returned', date: '2020-03', category: 'bath', amountCents: 4860, moneyBack: true }),
    anExpense({ contractor: 'Peña & Sons, "Roofers"' }),
    anExpense({ title: 'Faucet fix', date: '2019-01-01', amountCents: dollars(500), classification: 'repair' }),
    anExpense({ title: 'Driveway', date: '2019-12-31', amountCents: dollars(1200.5), classification: 'unsure' }),
    anExpense({ title: 'Old roof', date: '2011', amountCents: dollars(9000), replacedDate: '2018-05-10' }),
  ],
});

async function exported(selection: Partial<Selection>, records = home) {
  const { files, sink } = collectFiles();
  await writeCsv({ records, selection: { ...EVERYTHING, ...selection }, today: '2027-01-07' }, sink);
  return { ...files[0]!, lines: new TextDecoder().decode(files[0]!.bytes).split('\r\n') };
}

async function cellsFor(text: string) {
  const csv = await expensesCsv(aProperty({ nickname: text }), [anExpense({ title: text, contractor: text })]);
  const { property, title, contractor } = parse<Record<string, string>>(csv, { header: true, delimiter: ',' }).data[0]!;
  return [property, title, contractor];
}

test('has the eight columns and one row for each expense, oldest first', async () => {
  expect((await exported({})).lines).toEqual([
    HEADER,
    'Maple Street,2011,2011,roofing,Old roof,,replaced,9000.00',
    'Maple Street,2018-05-10,2018,roofing,New roof,"Peña & Sons, ""Roofers""",improvement,20000.00',
    'Maple Street,2019-01-01,2019,roofing,Faucet fix,,repair,500.00',
    'Maple Street,2019-12-31,2019,roofing,Driveway,,unsure,1200.50',
    'Maple Street,2020-03,2020,bath,Tile returned,,improvement,-48.60',
    '',
  ]);
});

test('starts with the mark that tells Excel it is UTF-8', async () => {
  const { bytes, name, mime } = await exported({});
  expect([...bytes.subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 0x70]);
  expect([name, mime]).toEqual(['Maple Street expenses 2027-01-07.csv', 'text/csv']);
});

test('keeps Unsure items without repairs, and takes whole years', async () => {
  const { lines, name } = await exported({ includeRepairs: false, fromYear: 2018, toYear: 2019 });
  expect(lines.slice(1, -1).map((line) => line.split(',')[4])).toEqual(['New roof', 'Driveway']);
  expect(name).toBe('Maple Street expenses 2027-01-07 (2018 to 2019).csv');
});

test('says so when there is nothing to list', async () => {
  expect((await exported({}, aHome())).lines).toEqual([HEADER, 'Maple Street,,,,No improvements recorded,,,', '']);
});

test.each(['=1+1', '+1 555 0100', '-2+3', '@SUM(A1)', '＝1+1', '-1.00+A1', "'=A1", '=HYPERLINK("x","y")'])(
  '%s stays text in a spreadsheet',
  async (text) => expect(await cellsFor(text)).toEqual([`'${text}`, `'${text}`, `'${text}`]),
);

test('any other text comes back as it was typed', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a1 ,;"\'=é王🏠') }).map((rest) => `x${rest}`);
  await fc.assert(
    fc.asyncProperty(text, async (typed) => expect(await cellsFor(typed)).toEqual([typed, typed, typed])),
    { seed: 523 },
  );
});
