import * as z from 'zod';

import { failure, success, type Result } from '../../core/result';
import { parseJson } from '../json';
import type { Write } from './transaction';

const STORE_FORMAT = 1;

/** One transaction. A snapshot holds the whole store, and replaces everything before it. */
export interface Entry {
  snapshot: boolean;
  writes: Write[];
}

/** A zod schema, or a plain type guard for a collection with thousands of values. */
export interface Validator<Value> {
  validate(value: unknown): value is Value;
}

function isWrite(value: unknown): value is Write {
  return Array.isArray(value) && value.length === 3 && typeof value[0] === 'string' && typeof value[1] === 'string';
}

const newerEntrySchema = z.object({ format: z.int().gt(STORE_FORMAT) });

const entrySchema = z.object({
  format: z.literal(STORE_FORMAT),
  snapshot: z.boolean(),
  // `z.array(z.tuple())` would copy every write.
  writes: z.custom<Write[]>((value) => Array.isArray(value) && value.every(isWrite)),
});

export function formatEntry(entry: Entry): string {
  return JSON.stringify({ format: STORE_FORMAT, ...entry });
}

export function parseEntry(
  text: string,
  schemas: Record<string, Validator<unknown>>,
): Result<Entry, 'newer' | 'damaged'> {
  const json = parseJson(text);
  const entry = entrySchema.safeParse(json).data;
  const isValid = ([name, , value]: Write): boolean => value === null || !!schemas[name]?.validate(value);
  if (entry?.writes.every(isValid)) return success(entry);
  return newerEntrySchema.safeParse(json).success
    ? failure('newer', 'A newer version of the app saved the records on this device. Update the app to open them.')
    : failure('damaged', 'Part of the storage on this device was damaged.');
}
