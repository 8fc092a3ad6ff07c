import { costCounts, type CostCatalog } from '../../basis/cost-catalog';
import { table, type Html, type Row } from '../html';
import { amount } from './worksheet-table';

/** One side of a closing statement, with what counts and what is only on record. */
export function costTable<Kind extends string>(
  catalog: CostCatalog<Kind>,
  lines: readonly { kind: Kind; label: string | null; amountCents: number }[],
  countedCents: number,
): Html {
  const rows = lines.map((line): Row => {
    const amounts = costCounts(catalog, line) ? ['', amount(line.amountCents)] : [amount(line.amountCents), ''];
    return { cells: [[catalog.kinds[line.kind].label, line.label], ...amounts] };
  });
  return table(
    [
      { heading: 'Item', percent: 64 },
      { heading: 'Not counted', percent: 18, numeric: true },
      { heading: 'Counted', percent: 18, numeric: true },
    ],
    [...rows, { cells: ['Total counted', '', amount(countedCents)], tone: 'strong' }],
  );
}
