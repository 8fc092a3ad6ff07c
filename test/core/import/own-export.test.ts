import fc from 'fast-check';

import { importEdits } from '../../../src/core/import/imported-expenses';
import { categorySchema, classificationSchema, signedAmountCents, standingOf } from '../../../src/core/records/expense';
import { expensesCsv } from '../../../src/core/report/csv';
import { cleanLine } from '../../../src/core/text';
import { anExpense, aProperty } from '../../support/records';
import { readImport } from './read-import';

const TRICKY_TEXTS = [
  '=SUM(A1)',
  "'=1",
  "'Tis",
  '-',
  '-48.60',
  '+1 bath',
  '@home',
  'N/A',
  'None',
  'Total',
  'Closing costs',
  'Payment thank you',
  'Refund',
  '2019',
  '200',
  '"Big", 72"',
  'a;b|c',
  '屋顶 🏠',
];
const textArbitrary = fc.oneof(
  fc.constantFrom(...TRICKY_TEXTS),
  fc.string({ maxLength: 30 }).map(cleanLine).filter(Boolean),
);

const expenseArbitrary = fc
  .record({
    title: textArbitrary,
    contractor: fc.option(textArbitrary),
    date: fc.constantFrom('2011', '2012-01', '2011-12', '2013-02-03', '2020-02-29'),
    amountCents: fc.oneof(fc.constant(0), fc.nat(500_000_00)),
    category: fc.constantFrom(...categorySchema.options),
    classification: fc.constantFrom(...classificationSchema.options),
    moneyBack: fc.boolean(),
    replacedDate: fc.option(fc.constant('2024')),
  })
  .map((fields) => anExpense(fields));

function pickExportedFields(expense) {
  const { title, contractor, date, category } = expense;
  return { title, contractor, date, category, standing: standingOf(expense), cents: signedAmountCents(expense) };
}

test('the exported CSV imports back exactly, with no question', async () => {
  const property = fc.asyncProperty(fc.array(expenseArbitrary, { minLength: 1, maxLength: 6 }), async (expenses) => {
    const csv = await expensesCsv(aProperty(), expenses);
    const { rows, questions } = await readImport(new Uint8Array(Buffer.from(csv)));
    const edits = importEdits(rows, { propertyId: 'home', importId: 'import', newId: () => 'id' });
    expect(edits.map(({ row }) => pickExportedFields(row))).toEqual(expenses.map(pickExportedFields));
    expect(questions).toEqual([]);
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});
