import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { DISCLAIMER } from '../../../src/core/disclaimer';
import { PLAIN_HISTORY } from '../../../src/core/records/property-history';
import type { PropertyRecords } from '../../../src/core/records/property-records';
import { PLAIN_CIRCUMSTANCES, type SaleCircumstances } from '../../../src/core/records/sale-circumstances';
import { EVERYTHING, type Selection } from '../../../src/core/report/selection';
import { writePdf } from '../../../src/core/report/write-report';
import { aJob, collectFiles } from '../../support/node-printer';
import { readPdfPages } from '../../support/pdf-text';
import { aPdf } from '../../support/receipts';
import {
  aClosingCost,
  aDocument,
  aHome,
  aHomeWithRoof,
  aLargeHome,
  anAdjustment,
  anExpense,
  aProject,
  aProperty,
  aSaleEstimate,
  aSellingExpense,
  dollars,
} from '../../support/records';

async function report(records: PropertyRecords, selection: Partial<Selection> = {}) {
  const { files, sink } = collectFiles();
  await writePdf({ records, selection: { ...EVERYTHING, ...selection }, today: '2027-01-07' }, null, aJob(), sink);
  const pages = readPdfPages(files[0]!.bytes);
  return { pages, summary: pages[0]!.text, text: pages.map((page) => page.text).join(' ') };
}

function sold(circumstances: Partial<SaleCircumstances>, home = aHomeWithRoof()) {
  return aHome({
    ...home,
    saleEstimates: [aSaleEstimate({ circumstances: { ...PLAIN_CIRCUMSTANCES, ...circumstances } })],
  });
}

test('a plain sale: the summary page, then the itemized table, the worksheets and Form 8949', async () => {
  const older = aSaleEstimate({ salePriceCents: dollars(123_456), updatedAt: '2020-01-01T00:00:00.000Z' });
  const { pages, summary, text } = await report(aHome({ ...aHomeWithRoof(), saleEstimates: [aSaleEstimate(), older] }));
  expect(summary).toContain('Purchase price $400,000.00 Closing costs + $8,000.00 Improvements + $20,000.00');
  expect(summary).toContain('Adjusted basis $428,000.00');
  expect(summary).toContain('Amount realized $760,000.00 Adjusted basis − $428,000.00 Gain $332,000.00');
  expect(summary).toContain('Exclusion applied − $250,000.00 Estimated taxable gain $82,000.00');
  expect(summary).toContain('Improvements by year 2018 $20,000.00 Total $20,000.00');
  expect(summary).toContain('Improvements by category Roofing $20,000.00 Total $20,000.00');
  expect(pages[1]!.text).toContain('May 10, 2018 New roof Roofing None $20,000.00');
  expect(text).toContain('Pub. 523, Worksheet 2, line 7 $332,000.00');
  expect(text).toMatch(/\(d\) Proceeds \$800,000\S* \(e\) Cost or other basis \$428,000\S* \(f\) Code EH/);
  expect(text).toMatch(/\(g\) Adjustment \(\$290,000\S* \(h\) Gain or loss \$82,000/);
  expect(text).not.toContain('123,456');
});

test('a home with no expenses still gets its report', async () => {
  const { summary } = await report(aHome());
  expect(summary).toContain('Adjusted basis $408,000.00');
  expect(summary).toContain('No improvements recorded');
});

test('the year range and leaving out repairs shorten the table, and never the basis', async () => {
  const deck = anExpense({ title: 'Deck', date: '2021', amountCents: dollars(5_000) });
  const faucet = anExpense({ title: 'Faucet fix', date: '2021', classification: 'repair' });
  const home = aHome({ expenses: [anExpense(), deck, faucet] });
  const { summary, text } = await report(home, { fromYear: 2020, includeRepairs: false });
  expect(summary).toContain('Adjusted basis $433,000.00');
  expect(text).toContain('Years listed: 2020 and later. The summary and the basis cover all years.');
  expect(text).toContain('Deck Roofing None $5,000.00 Total $5,000.00');
  expect(text).not.toMatch(/New roof|Faucet fix/);
});

test('tells documented amounts from estimated ones, and labels what is not counted', async () => {
  const project = aProject();
  const roof = anExpense();
  const expenses = [
    roof,
    anExpense({ title: 'Deposit', amountCents: dollars(3_000), projectId: project.id }),
    anExpense({ title: 'Fence', date: '2012', amountCents: dollars(4_000), estimated: true }),
    anExpense({ title: 'Tile returned', amountCents: dollars(48.6), moneyBack: true }),
    anExpense({ title: 'Driveway', amountCents: dollars(700), classification: 'unsure' }),
    anExpense({ title: 'Old roof', date: '2011-02', amountCents: dollars(9_000), replacedDate: '2018' }),
  ];
  const documents = [aDocument({ expenseId: roof.id }), aDocument({ projectId: project.id })];
  const { summary, text } = await report(aHome({ expenses, documents, projects: [project] }));
  expect(summary).toContain('Adjusted basis $434,951.40');
  expect(text).toContain('on file 2 $23,000.00 Recorded, with no document on file 1 −$48.60');
  expect(text).toContain(
    'Estimated by the owner 1 $4,000.00 Unsure 1 $700.00 Replaced 1 $9,000.00 Total 6 $9,700.00 $26,951.40',
  );
  expect(text).toContain('2012 Fence Roofing None $4,000.00 Estimated');
  expect(text).toContain('Deposit Project: Kitchen remodel Roofing 1 document $3,000.00');
  expect(text).toContain('Driveway Roofing None $700.00 Unsure');
  expect(text).toContain('Feb 2011 Old roof Roofing None $9,000.00 Replaced 2018');
});

test('itemizes closing costs and adjustments, with those that do not count', async () => {
  const solar = anExpense({ title: 'Solar panels' });
  const closingCosts = [
    aClosingCost(),
    aClosingCost({ kind: 'other', label: 'Loan origination', amountCents: 90_000 }),
  ];
  const adjustments = [anAdjustment({ expenseId: solar.id, amountCents: dollars(6_000) })];
  const { summary, text } = await report(
    aHome({ property: aProperty({ closingCosts }), expenses: [solar], adjustments }),
  );
  expect(summary).toContain('− $6,000.00 Adjusted basis $422,000.00');
  expect(text).toContain('Loan origination $900.00 Total $900.00 $8,000.00');
  expect(text).toMatch(/Apr 15, 2019 Energy credit.* For: Solar panels .*\$6,000\.00 −\$6,000\.00/);
});

test('gives the facts behind a step-up and an absence', async () => {
  const spouseDeath = { date: '2020-02-01', title: 'joint', valueCents: dollars(600_000), remarried: false } as const;
  const absences = [{ reason: 'rented', fromDate: '2024-01-01', toDate: null } as const];
  const widow = aHomeWithRoof({ history: { ...PLAIN_HISTORY, spouseDeath } });
  const { summary, text } = await report(sold({ residence: { movedInDate: null, absences } }, widow));
  expect(summary).toContain('Adjusted basis $514,000.00');
  expect(text).toContain('Spouse died Feb 1, 2020');
  expect(text).toContain('Rented out: Jan 1, 2024 to the sale');
});

test('prints the filing status that the estimate used for a widow who is still recorded as married', async () => {
  const spouseDeath = { date: '2020-02-01', title: 'joint', valueCents: dollars(600_000), remarried: false } as const;
  const widow = aHomeWithRoof({ filingStatus: 'married_joint', history: { ...PLAIN_HISTORY, spouseDeath } });
  expect((await report(sold({}, widow))).text).toContain('Filing status in the year of the sale Single');
});

test('prints the rate of a percentage commission', async () => {
  const saleEstimates = [aSaleEstimate({ sellingExpenses: [aSellingExpense({ rateBasisPoints: 550 })] })];
  expect((await report(aHome({ saleEstimates }))).text).toContain('Agent commission 5.5% of the price $44,000.00');
});

test('carries the tax once there is an income: 15% of $82,000', async () => {
  const { summary, text } = await report(sold({ incomeCents: dollars(100_000) }));
  expect(summary).toContain('Estimated tax on this gain: $12,300.00, at 2025 rates.');
  expect(text).toMatch(/Estimated tax .*2025/);
});

test('a sale that is not modeled gets a referral and no figure', async () => {
  const { summary, text } = await report(sold({ specialSales: ['installment_sale'] }));
  expect(summary).toContain('It needs a tax professional.');
  expect(text).not.toMatch(/taxable gain|Form 8949/);
});

test('shows both bases when work is dated after the sale', async () => {
  const home = aHome({ expenses: [anExpense(), anExpense({ date: '2026-01-01', amountCents: dollars(1_000) })] });
  const { summary, text } = await report(sold({}, home));
  expect(summary).toContain('Adjusted basis $429,000.00');
  expect(text).toMatch(/Basis on the day of the sale .*?Adjusted basis \$428,000\.00/);
});

test('warns on the first page when records could not be read', async () => {
  expect((await report(aHome({ unreadableCount: 2 }))).summary).toMatch(/incomplete.*could not read 2 records/);
});

test('users’ text stays text, and long words and the largest amounts stay inside the margins', async () => {
  const markup = '<b>Tom & "Jerry"</b> <img src=x> &amp; </td>';
  const property = aProperty({ nickname: 'W'.repeat(60), address: markup, purchasePriceCents: dollars(100_000_000) });
  const expenses = [
    anExpense({ title: 'M'.repeat(80), contractor: markup, amountCents: dollars(100_000_000) }),
    anExpense({ title: 'Nguyễn, Łukasz, Ольга, Νίκος, Jose\u0301' }),
  ];
  const adjustments = Array.from({ length: 3 }, () => anAdjustment({ notes: `${'Q'.repeat(1_990)}\nThe end` }));
  const { pages, summary, text } = await report(aHome({ property, expenses, adjustments }));
  expect(summary).toContain(markup);
  expect(text).toContain('Nguyễn, Łukasz, Ольга, Νίκος, José');
  expect(text).toContain('Roofing None $100,000,000.00');
  expect(text.replaceAll(' ', '')).toMatch(/W{60}.*M{80}/);
  expect(text.match(/Q/g)).toHaveLength(3 * 1_990);
  expect(pages.flatMap((page) => page.runs).filter(({ x, width }) => x < 47 || x + width > 565)).toEqual([]);
});

test('a long report lists every row once, under a repeated header and above the footer', async () => {
  const { pages, text } = await report(aLargeHome(520));
  expect(text.match(/Job \d+:/g)).toHaveLength(520);
  expect(new Set(text.match(/Job \d+:/g)).size).toBe(520);
  pages.forEach((page, at) => {
    expect(page).toMatchObject({ width: 612, height: 792 });
    const footer = page.runs.filter((run) => run.y < 60).map((run) => run.text);
    expect(footer).toEqual([
      DISCLAIMER,
      'Maple Street cost basis report 2027-01-07',
      `Page ${at + 1} of ${pages.length}`,
    ]);
    if (page.text.includes('Job '))
      expect(page.text).toContain('Date Description Category Proof Not counted Improvement');
  });
});

test('parts that render concurrently are joined in order, whichever finishes first', async () => {
  const partPdfs = await Promise.all(['Part 1', 'Part 2', 'Part 3'].map((text) => aPdf([text])));
  const renderPdf = jest
    .fn()
    .mockImplementationOnce(() => yieldToEventLoop(partPdfs[0]))
    .mockResolvedValueOnce(partPdfs[1])
    .mockResolvedValueOnce(partPdfs[2]);
  const job = aJob({}, { renderPdf, maxConcurrentRenders: 2 });
  const { files, sink } = collectFiles();

  await writePdf({ records: aLargeHome(1_200), selection: EVERYTHING, today: '2027-01-07' }, null, job, sink);

  const partNames = readPdfPages(files[0]!.bytes).map(({ text }) => /Part \d/.exec(text)?.[0]);
  expect(partNames).toEqual(['Part 1', 'Part 2', 'Part 3']);
});
