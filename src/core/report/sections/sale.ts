import type { Basis } from '../../basis/adjusted-basis';
import { formatDate } from '../../dates';
import { latestSaleEstimate, type PropertyRecords } from '../../records/property-records';
import { estimateSale } from '../../sale/estimate-sale';
import type { Remark, Sale, SaleFigures } from '../../sale/sale-result';
import { SELLING_EXPENSES, sellingExpenseCents } from '../../sale/selling-expenses';
import { paragraph, section, table, type Html } from '../html';
import { renderCostTable } from './cost-table';
import { renderSaleAnswers } from './sale-answers';
import { amount, factTable, renderAnnotatedWorksheet, renderWorksheet } from './worksheet-table';

/** Recomputes the latest saved estimate. `summary` is for the first page, and `details` for the worksheets. */
export function renderSaleSections(records: PropertyRecords, basis: Basis): { summary: Html; details: Html[] } {
  const sale = latestSaleEstimate(records);
  if (sale === null)
    return { summary: section('Sale estimate', paragraph('No estimate has been saved.')), details: [] };
  const title = `Sale estimate, for a sale on ${formatDate(sale.saleDate)}`;
  // The purchase date can be corrected after an estimate is saved.
  if (sale.saleDate <= records.property.purchaseDate) {
    return {
      summary: section(title, paragraph('There are no figures, because the sale date is not after the purchase date.')),
      details: [],
    };
  }
  const result = estimateSale(records, sale);
  const answers = section('The owner’s answers', renderSaleAnswers(records.property, sale));
  if (result.kind === 'referral') {
    const lead = paragraph('The app gives no figures for this kind of sale. It needs a tax professional.', 'strong');
    return { summary: section(title, lead, remarkTable(result.referrals)), details: [answers] };
  }

  const { lines, tax, warnings, reporting } = result;
  const holdingPeriod = ['Holding period', result.longTerm ? 'Long-term' : 'Short-term'] as const;
  const formEntries = reporting.form8949.entries.map(({ label, value }) => [label, value] as const);
  const basisDiffers = result.basis.adjustedBasisCents !== basis.adjustedBasisCents;
  const details = [
    basisDiffers && section('Basis on the day of the sale', renderWorksheet(result.basis.lines)),
    section('Sale worksheet', renderAnnotatedWorksheet(lines)),
    warnings.length > 0 && section('Points to check', remarkTable(warnings)),
    sale.sellingExpenses.length > 0 && section('Selling expenses', renderSellingExpenses(sale, result)),
    result.tests.length > 0 && section('Tests for the exclusion', testTable(result)),
    answers,
    tax && section('Estimated tax', paragraph(tax.assumptions, 'quiet'), renderAnnotatedWorksheet(tax.lines)),
    section(
      'Form 8949',
      paragraph(`${reporting.title}. ${reporting.text}`),
      factTable([holdingPeriod, ...(reporting.required === 'no' ? [] : formEntries)]),
    ),
  ];
  const summaryNotes = [
    tax && paragraph(`Estimated tax on this gain: ${amount(tax.totalCents)}, at ${tax.ratesYear} rates.`, 'strong'),
    warnings.length > 0 && paragraph('See “Points to check,” after the sale worksheet.', 'quiet'),
  ];
  return {
    summary: section(title, renderWorksheet(lines), ...summaryNotes.flatMap((note) => note || [])),
    details: details.flatMap((part) => part || []),
  };
}

function remarkTable(remarks: readonly Remark[]): Html {
  return factTable(remarks.map(({ title, text }) => [title, text]));
}

function renderSellingExpenses({ sellingExpenses, salePriceCents }: Sale, result: SaleFigures): Html {
  const lines = sellingExpenses.map((line) => ({
    ...line,
    detail: line.rateBasisPoints === null ? null : `${line.rateBasisPoints / 100}% of the price`,
    amountCents: sellingExpenseCents(line, salePriceCents),
  }));
  return renderCostTable(SELLING_EXPENSES, lines, result.sellingExpensesCents);
}

function testTable({ tests }: SaleFigures): Html {
  return table(
    [{ percent: 86 }, { percent: 14, numeric: true }],
    tests.map(({ title, text, passed }) => ({ cells: [[title, text], passed ? 'Met' : 'Not met'] })),
  );
}
