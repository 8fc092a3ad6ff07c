import { rowSchemas, type Table, type TableRow } from '../../core/records/tables';
import { failure, success, type Result } from '../../core/result';

export type RowReader = (table: string, row: object) => Result<TableRow, 'invalid'>;

/** Checks a row against its table's schema, once however often the same row is asked about. */
export function createRowReader(): RowReader {
  const valid = new WeakSet<object>();
  return (table, row) => {
    if (!valid.has(row)) {
      if (!(table in rowSchemas)) return failure('invalid', 'This kind of record needs a newer version of the app.');
      const issue = rowSchemas[table as Table].safeParse(row).error?.issues[0];
      if (issue) {
        return failure('invalid', `This can’t be saved. Check ${issue.path.join(' ') || 'it'}: ${issue.message}.`);
      }
      valid.add(row);
    }
    // Row schemas never transform, so a row that passes is already what parsing would give.
    return success({ table, row } as TableRow);
  };
}
