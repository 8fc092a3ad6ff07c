import * as z from 'zod';

import { erasedRowSchema, rowSchemas } from '../src/core/records/tables';

export const ROW_SCHEMAS_PATH = 'server/src/main/resources/row-schemas.json';

/** What the server validates rows against: a JSON Schema for each table, and one for an erased row. */
export function rowJsonSchemas(): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries({ ...rowSchemas, erased: erasedRowSchema }).map(([name, schema]) => [name, z.toJSONSchema(schema)]),
  );
}
