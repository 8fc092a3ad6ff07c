import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

import { SetupError } from '../../scripts/shell/command';

const DEFAULT_DATABASE_URL = 'postgres://homebasis:homebasis@localhost:5432/homebasis';
const UNKNOWN_DATABASE = '3D000';
const NOT_PERMITTED = '42501';
const SIGN_IN_ERROR_CLASS = '28';

export function configuredDatabaseUrl(): string {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url) || databaseNameOf(url) === '') {
    throw new SetupError('Write DATABASE_URL in the form postgres://user:password@host:5432/database.');
  }
  return url;
}

function databaseNameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same PostgreSQL server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${encodeURIComponent(name)}` }).href;
}

/** Runs one statement on a connection of its own. */
export async function query(url: string, sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function adviceFor(error: unknown, url: string): string {
  const { host, username } = new URL(url);
  const code = error instanceof DatabaseError ? error.code : undefined;
  if (code === NOT_PERMITTED) {
    return `The role ${username} may not create the database ${databaseNameOf(url)}: run ALTER ROLE ${username} CREATEDB as a PostgreSQL superuser.`;
  }
  if (code?.startsWith(SIGN_IN_ERROR_CLASS)) {
    return `PostgreSQL at ${host} refused the role ${username}: create it as the README shows, or put your own in DATABASE_URL.`;
  }
  const { message, code: systemCode } = error as NodeJS.ErrnoException;
  return `Cannot use PostgreSQL at ${host} (${message || systemCode}): start it, or put its address in DATABASE_URL.`;
}

export async function ensureDatabase(url: string): Promise<void> {
  await query(url, 'SELECT 1')
    .catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
      const name = escapeIdentifier(databaseNameOf(url));
      return query(siblingDatabaseUrl(url, 'postgres'), `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
    })
    .catch((error: unknown) => {
      throw new SetupError(adviceFor(error, url));
    });
}

export async function dropDatabase(url: string): Promise<void> {
  const name = escapeIdentifier(databaseNameOf(url));
  await query(siblingDatabaseUrl(url, 'postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
