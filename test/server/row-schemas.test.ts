// RowExamplesTest.kt runs the same examples against the server.
import { readFileSync } from 'node:fs';
import * as z from 'zod';

import {
  buildRowJsonSchemas,
  computeRowSchemaHash,
  ROW_SCHEMAS_PATH,
  SERVER_ROW_SCHEMAS,
} from '../../scripts/row-json-schemas';
import { ROW_SCHEMA_HASH } from '../../src/core/records/schema-hash';
import examples from '../fixtures/row-examples.json';

type SchemaName = keyof typeof SERVER_ROW_SCHEMAS;

interface Example {
  schema: string;
  field: string;
  value?: unknown;
  repeat?: number;
}

/** Applies `example` to its base row, and returns the paths that zod rejects. */
function findInvalidFields({ schema, field, value, repeat = 1 }: Example) {
  const row = JSON.parse(JSON.stringify(examples.baseRows[schema as SchemaName]));
  const keys = field.split('.');
  const lastKey = keys.pop()!;
  const parent = keys.reduce((node, key) => node[key], row);
  if (value === undefined) delete parent[lastKey];
  else if (typeof value === 'string') parent[lastKey] = value.repeat(repeat);
  else if (Array.isArray(value)) parent[lastKey] = Array(repeat).fill(value).flat();
  else parent[lastKey] = value;

  const issues = SERVER_ROW_SCHEMAS[schema as SchemaName].safeParse(row).error?.issues ?? [];
  const paths = issues.map((issue) => [...issue.path, ...(issue.code === 'unrecognized_keys' ? issue.keys : [])]);
  return [...new Set(paths.map((path) => path.join('.')))];
}

test('row-schemas.json is current: `npm run schema` regenerates it', () => {
  expect(JSON.parse(readFileSync(ROW_SCHEMAS_PATH, 'utf8'))).toEqual(buildRowJsonSchemas());
});

test('schema-hash.ts is current: `npm run schema` regenerates it', () => {
  expect(ROW_SCHEMA_HASH).toBe(computeRowSchemaHash());
});

test.each(Object.entries(SERVER_ROW_SCHEMAS))('accepts the base row of %s', (name, schema) => {
  expect(schema.safeParse(examples.baseRows[name as SchemaName]).error).toBeUndefined();
});

test.each(Object.entries(SERVER_ROW_SCHEMAS))('%s has no refinement, which JSON Schema would omit', (_name, schema) => {
  const checkKinds: string[] = [];
  z.toJSONSchema(schema, {
    override({ zodSchema }) {
      for (const check of zodSchema._zod.def.checks ?? []) checkKinds.push(check._zod.def.check);
    },
  });
  expect(checkKinds).toContain('string_format');
  expect(checkKinds).not.toContain('custom');
});

test.each<Example>(examples.valid)('accepts %j', (example) => {
  expect(findInvalidFields(example)).toEqual([]);
});

test.each<Example>(examples.invalid)('rejects %j', (example) => {
  expect(findInvalidFields(example)).toEqual([example.field]);
});
