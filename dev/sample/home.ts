import { CLOSING_COSTS } from '../../src/core/basis/closing-costs';
import { addMonths, type CalendarDate } from '../../src/core/dates';
import type { DocumentRow } from '../../src/core/records/document';
import type { PropertyRecords } from '../../src/core/records/property-records';
import { JOBS, type Paper } from './jobs';
import { drawInvoice, drawReceiptPhoto, type Bill } from './papers';
import {
  aClosingCost,
  aDocument,
  aHome,
  anAdjustment,
  anExpense,
  aProject,
  aProperty,
  aSaleEstimate,
  aSellingExpense,
  dollars,
  fileFields,
} from './rows';

function sampleRows(today: CalendarDate): PropertyRecords {
  const kitchen = aProject({ name: 'Kitchen remodel', notes: 'Took out the wall to the dining room.' });
  const expenses = JOBS.map(([date, title, amount, category, contractor, , fields]) => {
    const projectId = category === 'kitchen' ? kitchen.id : null;
    return anExpense({ date, title, amountCents: dollars(amount), category, contractor, projectId, ...fields });
  });
  const idOf = (title: string): string => expenses.find((expense) => expense.title === title)!.id;
  return aHome({
    property: aProperty({
      nickname: 'Alder Court',
      address: '418 Alder Court, Portland, OR',
      purchaseDate: '2006-05-19',
      purchasePriceCents: dollars(342_000),
      filingStatus: 'married_joint',
      closingCosts: [
        aClosingCost({ kind: 'title', amountCents: dollars(1_460) }),
        aClosingCost({ kind: 'recording', amountCents: dollars(185) }),
        aClosingCost({ kind: 'legal', amountCents: dollars(950) }),
        aClosingCost({ kind: 'survey', amountCents: dollars(475) }),
        aClosingCost({ kind: 'loan_fees', amountCents: dollars(2_736) }),
      ],
    }),
    projects: [kitchen],
    expenses,
    adjustments: [
      anAdjustment({ date: '2010', amountCents: dollars(1_500), expenseId: idOf('Twelve double-pane windows') }),
      anAdjustment({ date: '2023', amountCents: dollars(6_300), expenseId: idOf('Solar panels') }),
      anAdjustment({
        kind: 'special_assessment',
        date: '2012-09-01',
        amountCents: dollars(2_800),
        notes: 'New sidewalks.',
      }),
    ],
    saleEstimates: [
      aSaleEstimate({
        saleDate: addMonths(today, 4),
        salePriceCents: dollars(1_125_000),
        sellingExpenses: [
          aSellingExpense({ amountCents: dollars(56_250), rateBasisPoints: 500 }),
          aSellingExpense({ kind: 'staging', amountCents: dollars(3_200) }),
          aSellingExpense({ kind: 'legal', amountCents: dollars(1_400) }),
        ],
      }),
    ],
  });
}

/** The sample account's home, and its files by document id. */
export async function sampleHome(
  today: CalendarDate,
): Promise<{ home: PropertyRecords; files: Record<string, Uint8Array> }> {
  const rows = sampleRows(today);
  const documents: DocumentRow[] = [];
  const files: Record<string, Uint8Array> = {};
  async function file(paper: Paper, bill: Bill, fields: Partial<DocumentRow>): Promise<void> {
    const bytes = await (paper === 'photo' ? drawReceiptPhoto(bill) : drawInvoice(bill));
    const mime = paper === 'photo' ? 'image/jpeg' : 'application/pdf';
    const document = aDocument({ mime, createdAt: `${bill.date}T18:00:00.000Z`, ...fileFields(bytes), ...fields });
    documents.push(document);
    files[document.id] = bytes;
  }

  const { purchaseDate, purchasePriceCents, closingCosts } = rows.property;
  const closingLines = [
    { label: 'Purchase price', amountCents: purchasePriceCents },
    ...closingCosts.map(({ kind, amountCents }) => ({ label: CLOSING_COSTS.kinds[kind].label, amountCents })),
  ];
  await file(
    'invoice',
    { issuer: 'Riverbend Title & Escrow', date: purchaseDate, lines: closingLines },
    { name: 'Closing statement', closingStatement: true },
  );
  for (const [index, { id, title, date, contractor, amountCents }] of rows.expenses.entries()) {
    const [, , , , , paper] = JOBS[index]!;
    if (paper === null || contractor === null) continue;
    const bill = { issuer: contractor, date, lines: [{ label: title, amountCents }] };
    await file(paper, bill, { name: `${contractor} ${paper === 'photo' ? 'receipt' : 'invoice'}`, expenseId: id });
  }
  return { home: aHome({ ...rows, documents }), files };
}
