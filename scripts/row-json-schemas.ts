import { createHash } from 'node:crypto';
import * as z from 'zod';

import { erasedRowSchema, rowSchemas } from '../src/core/records/tables';
import { fromRoot } from './shell/paths';

export const ROW_SCHEMAS_PATH = fromRoot('server/src/main/resources/row-schemas.json');
export const SCHEMA_HASH_PATH = fromRoot('src/core/records/schema-hash.ts');

/** The schemas that the server validates against: one for each table, and one for an erased row. */
export const SERVER_ROW_SCHEMAS = { ...rowSchemas, erased: erasedRowSchema };

export function buildRowJsonSchemas(): Record<string, unknown> {
  return Object.fromEntries(Object.entries(SERVER_ROW_SCHEMAS).map(([name, schema]) => [name, z.toJSONSchema(schema)]));
}

/** Truncated, because devices store it with every row. */
export function computeRowSchemaHash(): string {
  return createHash('sha256').update(JSON.stringify(buildRowJsonSchemas())).digest('hex').slice(0, 8);
}
