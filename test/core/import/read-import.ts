import { isIncluded } from '../../../src/core/import/import-row';
import { openImport } from '../../../src/core/import/open-import';

export const TODAY = '2027-01-07';

export async function readImport(source, corrections = {}) {
  const opened = await openImport(source);
  if (!opened.ok) throw new Error(opened.message);
  const file = opened.value.read(TODAY, corrections);
  const included = file.rows.filter(isIncluded);
  return {
    ...file,
    included,
    figures: included.map((row) => [row.date, row.amountCents / 100]),
  };
}
