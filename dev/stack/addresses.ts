import path from 'node:path';

import { fromRoot } from '../../scripts/shell/paths';
import { configuredDatabaseUrl } from './database';

export interface DevAddresses {
  /** By the name of the setting that changes each. */
  ports: Record<'DEV_APP_PORT' | 'DEV_API_PORT' | 'DEV_MAILBOX_PORT', number>;
  /** This computer's address on the local network, when a phone has to reach it. */
  networkHost: string | null;
  appUrl: string;
  serverUrl: string;
  mailboxUrl: string;
  databaseUrl: string;
  dataDir: string;
  filesDir: string;
}

/** Where `npm run dev` listens and keeps its data. */
export function devAddresses(): DevAddresses {
  const ports = {
    DEV_APP_PORT: Number(process.env.DEV_APP_PORT || 8081),
    DEV_API_PORT: Number(process.env.DEV_API_PORT || 8080),
    DEV_MAILBOX_PORT: Number(process.env.DEV_MAILBOX_PORT || 1080),
  };
  const networkHost = process.env.DEV_HOST || null;
  const dataDir = fromRoot(process.env.DEV_DATA_DIR || 'dev/.data');
  return {
    ports,
    networkHost,
    appUrl: `http://${networkHost ?? 'localhost'}:${ports.DEV_APP_PORT}`,
    serverUrl: `http://${networkHost ?? 'localhost'}:${ports.DEV_API_PORT}`,
    mailboxUrl: `http://localhost:${ports.DEV_MAILBOX_PORT}`,
    databaseUrl: configuredDatabaseUrl(),
    dataDir,
    filesDir: path.join(dataDir, 'files'),
  };
}
