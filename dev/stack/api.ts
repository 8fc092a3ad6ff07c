import type { PropertyRecords } from '../../src/core/records/property-records';
import { nextMail } from './mail-catcher';

const CHANGES_PER_BATCH = 2_000;
const CHILD_TABLES = ['projects', 'expenses', 'adjustments', 'documents', 'saleEstimates'] as const;

export interface Caller {
  serverUrl: string;
  accessToken?: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface User extends Caller, Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise the bytes. */
  body: any;
}

/** `request(user, 'PUT /account/settings', { row })`. Bytes are sent as they are, and anything else as JSON. */
export async function request({ serverUrl, accessToken }: Caller, route: string, body?: unknown): Promise<Reply> {
  const [method, path] = route.split(' ');
  const isBytes = ArrayBuffer.isView(body);
  const headers = new Headers();
  if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);
  if (body !== undefined) headers.set('Content-Type', isBytes ? 'application/octet-stream' : 'application/json');
  const sent = isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body);
  const response = await fetch(serverUrl + path, { method, headers, body: sent });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const received = isJson
    ? JSON.parse((await response.text()) || 'null')
    : new Uint8Array(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body: received };
}

/** As `request`, for a call that has to succeed. It gives the reply's body. */
export async function requestOk(caller: Caller, route: string, body?: unknown): Promise<Reply['body']> {
  const reply = await request(caller, route, body);
  if (reply.status >= 300) throw new Error(`${route} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** Signs up and confirms with the mailed code, as a person would. Gives null if the address has an account. */
export async function register(
  stack: { serverUrl: string; mailboxUrl: string },
  credentials: Credentials,
): Promise<User | null> {
  await requestOk(stack, 'POST /auth/sign-up', credentials);
  const { code } = await nextMail(stack, credentials.email);
  if (code === '') return null;
  const tokens = await requestOk(stack, 'POST /auth/sign-up/confirm', { ...credentials, code });
  return { serverUrl: stack.serverUrl, ...credentials, ...tokens };
}

/** Sends a home's rows, and then the files, which are keyed by document id. */
export async function putHome(
  user: Caller,
  home: PropertyRecords,
  files: Record<string, Uint8Array> = {},
): Promise<void> {
  const changes = [
    { table: 'properties', row: home.property },
    ...CHILD_TABLES.flatMap((table) => home[table].map((row) => ({ table, row }))),
  ];
  let cursor: string | null = null;
  for (let start = 0; start < changes.length; start += CHANGES_PER_BATCH) {
    const batch = { cursor, changes: changes.slice(start, start + CHANGES_PER_BATCH) };
    const reply = await requestOk(user, `PUT /properties/${home.property.id}/records`, batch);
    if (reply.refused.length > 0) throw new Error(`The server refused a row: ${JSON.stringify(reply.refused[0])}`);
    cursor = reply.cursor;
  }
  for (const [id, bytes] of Object.entries(files)) await requestOk(user, `PUT /documents/${id}`, bytes);
}
