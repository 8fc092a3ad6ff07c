import { costCounts, type CostCatalog } from '../../basis/cost-catalog';
import { sumCents } from '../../money';
import { table, type Html, type Row } from '../html';
import { amount } from './worksheet-table';

/** Renders closing costs or selling expenses. `countedCents` is the total that the worksheet uses. */
export function renderCostTable<Kind extends string>(
  catalog: CostCatalog<Kind>,
  lines: readonly { kind: Kind; label: string | null; detail?: string | null; amountCents: number }[],
  countedCents: number,
): Html {
  const rows = lines.map((line): Row => {
    const amounts = costCounts(catalog, line) ? ['', amount(line.amountCents)] : [amount(line.amountCents), ''];
    return { cells: [[catalog.kinds[line.kind].label, line.label, line.detail], ...amounts] };
  });
  const uncountedCents = sumCents(lines) - countedCents;
  const totals = [uncountedCents > 0 ? amount(uncountedCents) : '', amount(countedCents)];
  return table(
    [
      { heading: 'Item', percent: 64 },
      { heading: 'Not counted', percent: 18, numeric: true },
      { heading: 'Counted', percent: 18, numeric: true },
    ],
    [...rows, { cells: ['Total', ...totals], tone: 'total' }],
  );
}
