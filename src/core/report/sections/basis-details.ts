import { ACQUISITION_KINDS } from '../../basis/acquisition-kinds';
import type { Basis } from '../../basis/adjusted-basis';
import { ADJUSTMENT_KINDS } from '../../basis/adjustment-kinds';
import { CLOSING_COSTS } from '../../basis/closing-costs';
import { TITLE_KINDS } from '../../basis/step-up';
import { formatDate } from '../../dates';
import type { Property } from '../../records/property';
import { paragraph, section, table, type Html, type Row } from '../html';
import { inDateOrder } from '../selection';
import { renderCostTable } from './cost-table';
import type { Proof } from './proof';
import { amount, factTable, renderAnnotatedWorksheet } from './worksheet-table';

export function renderBasisDetails(property: Property, basis: Basis, proof: Proof): Html[] {
  return [
    section('Basis worksheet', renderAnnotatedWorksheet(basis.lines)),
    ...history(property),
    ...(property.closingCosts.length > 0 ? [renderClosingCosts(property, basis, proof)] : []),
    ...(basis.adjustments.length > 0 ? [section('Adjustments', renderAdjustmentTable(basis, proof))] : []),
  ];
}

function history({ history: { acquisition, spouseDeath } }: Property): Html[] {
  if (acquisition.kind === 'bought' && spouseDeath === null) return [];
  const asked = ACQUISITION_KINDS[acquisition.kind];
  const { earlierCosts, earlierOwnerSinceDate } = acquisition;
  const facts = factTable([
    ['How the owner got the home', asked.label],
    [asked.earlierOwnerSinceDate?.label ?? '', earlierOwnerSinceDate && formatDate(earlierOwnerSinceDate)],
    ...asked.amounts.map(
      ({ label, field }) => [label, acquisition[field] !== null && amount(acquisition[field])] as const,
    ),
    ...earlierCosts.map((cost) => [`${asked.earlierCosts?.label}: ${cost.label}`, amount(cost.amountCents)] as const),
    ['Spouse died', spouseDeath && formatDate(spouseDeath.date)],
    ['How the home was held', spouseDeath && TITLE_KINDS[spouseDeath.title].label],
    ['Value of the home on that day', spouseDeath && amount(spouseDeath.valueCents)],
  ]);
  return [section('Ownership', facts)];
}

function renderClosingCosts({ closingCosts }: Property, basis: Basis, proof: Proof): Html {
  return section(
    'Closing costs',
    paragraph(`Closing statement on file: ${proof.describeClosingStatements()}.`, 'quiet'),
    renderCostTable(CLOSING_COSTS, closingCosts, basis.closingCostsCents),
  );
}

function renderAdjustmentTable(basis: Basis, proof: Proof): Html {
  const effects = inDateOrder(basis.adjustments.map((effect) => ({ ...effect.adjustment, ...effect })));
  const rows = effects.map(({ id, date, kind, notes, amountCents, expense, reason, countedCents }): Row => ({
    cells: [
      formatDate(date),
      [ADJUSTMENT_KINDS[kind].label, expense && `For: ${expense.title}`, notes, reason],
      proof.describe(id),
      amount(amountCents),
      amount(countedCents),
    ],
  }));
  const netCents = effects.reduce((totalCents, { countedCents }) => totalCents + countedCents, 0);
  return table(
    [
      { heading: 'Date', percent: 14 },
      { heading: 'Adjustment', percent: 39 },
      { heading: 'Proof', percent: 14 },
      { heading: 'Amount', percent: 16, numeric: true },
      { heading: 'Effect on basis', percent: 17, numeric: true },
    ],
    [...rows, { cells: ['Total', '', '', '', amount(netCents)], tone: 'total' }],
  );
}
