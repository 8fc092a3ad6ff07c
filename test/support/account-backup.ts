import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { escapeLiteral } from 'pg';

import { query } from '../../dev/stack/database';
import type { StackAddresses } from './stack';

const OWNER_COLUMNS = `
  SELECT table_name, column_name FROM information_schema.columns
  WHERE table_schema = 'public' AND table_name <> 'sessions'
    AND (column_name = 'user_id' OR (table_name, column_name) = ('settings', 'id'))`;

function getDocumentsDirectory({ filesDir }: StackAddresses, userId: string) {
  return path.join(filesDir, 'users', userId, 'docs');
}

export async function listServerFiles(stack: StackAddresses, userId: string) {
  const directory = getDocumentsDirectory(stack, userId);
  return existsSync(directory) ? readdir(directory) : [];
}

export async function endSessions({ databaseUrl }: StackAddresses, userId: string) {
  await query(databaseUrl, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

/**
 * Copies one account's rows and files, and returns a function that restores them. This simulates a server restore
 * without affecting other accounts. The account must have no request in progress during either call.
 */
export async function backUpAccount(stack: StackAddresses, userId: string) {
  const columns = await query(stack.databaseUrl, OWNER_COLUMNS);
  const ownerColumns = new Map<string, string>(columns.map((row) => [row.table_name, row.column_name]));
  const tables = [...ownerColumns.keys()];
  const selectOwned = (table: string) => `${table} t WHERE ${ownerColumns.get(table)} = ${escapeLiteral(userId)}`;
  const dumps = tables.map(
    (table) => `(SELECT coalesce(json_agg(t), '[]')::text FROM ${selectOwned(table)}) AS ${table}`,
  );
  const [rows] = await query(stack.databaseUrl, `SELECT ${dumps.join(', ')}`);

  const directory = getDocumentsDirectory(stack, userId);
  const paths = (await listServerFiles(stack, userId)).map((name) => path.join(directory, name));
  const files = await Promise.all(paths.map(async (file) => [file, await readFile(file)] as const));

  // Foreign keys are checked at the end of a statement, so within one the order of the tables does not matter.
  const buildStatementForAllTables = (statement: (table: string) => string) =>
    `WITH ${tables.map((table) => `${table}_step AS (${statement(table)})`).join(', ')} SELECT 1`;

  return async function restoreAccount() {
    const selectBackedUp = (table: string) => `json_populate_recordset(NULL::${table}, ${escapeLiteral(rows![table])})`;
    const deleteSql = buildStatementForAllTables((table) => `DELETE FROM ${selectOwned(table)}`);
    const insertSql = buildStatementForAllTables(
      (table) => `INSERT INTO ${table} SELECT * FROM ${selectBackedUp(table)}`,
    );
    await query(stack.databaseUrl, `${deleteSql}; ${insertSql}`);
    await rm(directory, { recursive: true, force: true });
    await mkdir(directory, { recursive: true });
    await Promise.all(files.map(([file, bytes]) => writeFile(file, bytes)));
  };
}
