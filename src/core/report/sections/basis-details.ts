import { ACQUISITION_KINDS } from '../../basis/acquisition-kinds';
import type { Basis } from '../../basis/adjusted-basis';
import { ADJUSTMENT_KINDS } from '../../basis/adjustment-kinds';
import { CLOSING_COSTS } from '../../basis/closing-costs';
import { TITLE_KINDS } from '../../basis/step-up';
import { formatDate } from '../../dates';
import type { Property } from '../../records/property';
import { section, table, type Html, type Row } from '../html';
import { inDateOrder } from '../selection';
import { costTable } from './cost-table';
import type { Proof } from './proof';
import { amount, annotatedWorksheetTable, factTable } from './worksheet-table';

export function basisDetails(property: Property, basis: Basis, proof: Proof): Html[] {
  const { closingCosts } = property;
  return [
    section('Basis worksheet', annotatedWorksheetTable(basis.lines)),
    ...history(property),
    ...(closingCosts.length > 0
      ? [section('Closing costs', costTable(CLOSING_COSTS, closingCosts, basis.closingCostsCents))]
      : []),
    ...(basis.adjustments.length > 0 ? [section('Adjustments', adjustmentTable(basis, proof))] : []),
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

function adjustmentTable(basis: Basis, proof: Proof): Html {
  const effects = inDateOrder(basis.adjustments.map((effect) => ({ ...effect.adjustment, ...effect })));
  return table(
    [
      { heading: 'Date', percent: 14 },
      { heading: 'Adjustment', percent: 39 },
      { heading: 'Proof', percent: 14 },
      { heading: 'Amount', percent: 16, numeric: true },
      { heading: 'Effect on basis', percent: 17, numeric: true },
    ],
    effects.map(({ id, date, kind, notes, amountCents, expense, reason, countedCents }): Row => ({
      cells: [
        formatDate(date),
        [ADJUSTMENT_KINDS[kind].label, expense && `For: ${expense.title}`, notes, reason],
        proof.describe(id),
        amount(amountCents),
        amount(countedCents),
      ],
    })),
  );
}
