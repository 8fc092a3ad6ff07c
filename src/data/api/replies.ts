import * as z from 'zod';

import { id } from '../../core/records/fields';
import { syncedRowSchema } from '../records/synced-row';

const serverTime = z.iso.datetime();

export const tokensSchema = z.object({
  userId: id,
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const overviewSchema = z.object({
  userId: id,
  email: z.string(),
  serverTime,
  settings: syncedRowSchema.nullable(),
  properties: z.array(z.object({ id, cursor: z.string() })),
  accepted: z.array(z.string()).default([]),
});

export const pullSchema = z.object({
  serverTime,
  cursor: z.string().nullable(),
  everything: z.boolean(),
  rows: z.record(z.string(), z.array(syncedRowSchema)),
  missingFiles: z.array(id),
  accepted: z.array(z.string()).default([]),
  refused: z.array(z.object({ changeId: z.string(), message: z.string() })).default([]),
});

export type Tokens = z.infer<typeof tokensSchema>;
export type Overview = z.infer<typeof overviewSchema>;
export type Pull = z.infer<typeof pullSchema>;
