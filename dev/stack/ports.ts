import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { SetupError } from '../../scripts/shell/command';

export const LOOPBACK = '127.0.0.1';

async function tryPort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function freePort(): Promise<number> {
  return tryPort(0);
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  await tryPort(port).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or put another port in ${setting}.`
        : `Port ${port} cannot be opened: put a number from 1024 to 65535 in ${setting}.`,
    );
  });
}
