import * as z from 'zod';

import { adjustmentSchema } from './adjustment';
import { documentSchema } from './document';
import { expenseSchema } from './expense';
import { id, versionShape, type Fields, type Version } from './fields';
import { projectSchema } from './project';
import { propertySchema } from './property';
import { saleEstimateSchema } from './sale-estimate';
import { settingsSchema } from './settings';

/** The version that lost when two devices changed one row. Deleting the conflict closes it. */
const conflictSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  rowTable: z.enum(['properties', 'expenses', 'adjustments', 'projects', 'documents', 'saleEstimates']),
  rowId: id,
  loser: z.record(z.string(), z.unknown()),
});

/** All that is left of a row after "Delete forever". It wins over any edit. */
export const erasedRowSchema = z.strictObject({
  id,
  ...versionShape,
  deleted: z.literal(true),
  erased: z.literal(true),
});

export const rowSchemas = {
  settings: settingsSchema,
  properties: propertySchema,
  expenses: expenseSchema,
  adjustments: adjustmentSchema,
  projects: projectSchema,
  documents: documentSchema,
  saleEstimates: saleEstimateSchema,
  conflicts: conflictSchema,
};

export type Conflict = z.infer<typeof conflictSchema>;
export type ErasedRow = z.infer<typeof erasedRowSchema>;
export type Table = keyof typeof rowSchemas;
export type RowOf<T extends Table> = z.infer<(typeof rowSchemas)[T]>;
export type TableRow<Of extends Table = Table> = { [T in Of]: { table: T; row: RowOf<T> } }[Of];

/**
 * A whole row to save. To change or delete one, spread the version that the editor opened:
 * `{ table: 'expenses', row: { ...opened, deleted: true } }`. Its `changeId` becomes the new `replaces`.
 */
export type Edit = { [T in Table]: { table: T; row: Fields<RowOf<T>> & Partial<Version> } }[Table];
