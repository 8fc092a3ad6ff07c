// The server validates rows against JSON Schema generated from these, so a stored shape uses only rules
// that JSON Schema can state: no refine, transform or default. `ROW_SCHEMA_HASH` would not cover them either.
import * as z from 'zod';

import { MAX_AMOUNT_CENTS } from '../money';

export const FORMAT_VERSION = 1;

const YEAR = '(?:19|20|21)\\d\\d';
const DAY_OF_ANY_YEAR = '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31';
const LEAP_DAY = '(?:(?:19|20|21)(?:0[48]|[2468][048]|[13579][26])|2000)-02-29';
const DAY = `${YEAR}-(?:${DAY_OF_ANY_YEAR})|${LEAP_DAY}`;

// Lower case only: PostgreSQL answers in lower case, and ids are compared as text.
export const id = z.string().regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const cents = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const calendarDate = z.string().regex(new RegExp(`^(?:${DAY})$`));
export const partialDate = z.string().regex(new RegExp(`^(?:${DAY}|${YEAR}(?:-(?:0[1-9]|1[0-2]))?)$`));
/** `2027-01-07T19:33:58.120Z`. The width is fixed, so instants compare as text. */
export const instant = z.iso.datetime({ precision: 3 });

export function text(maxLength: number): z.ZodString {
  return z.string().min(1).max(maxLength);
}

/** What sync needs of every row. */
export const versionShape = {
  format: z.literal(FORMAT_VERSION),
  changeId: id,
  /** The `changeId` of the version that the editor opened. */
  replaces: id.nullable(),
  updatedAt: instant,
  deleted: z.boolean(),
};

export type Version = z.infer<z.ZodObject<typeof versionShape>>;

/** A row's own content, without what sync adds. */
export type Fields<Row> = Omit<Row, keyof Version>;

/** Returns a copy of `rows` in descending order of `updatedAt`. */
export function sortByLatestUpdate<Row extends Version>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}
