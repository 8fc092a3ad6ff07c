import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK } from '../../dev/stack/ports';

const POSTGRES_PORT = 5432;

/** Forwards TCP connections to `targetUrl`. The returned `url` is `targetUrl` with the proxy's host and port. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'reject' | 'drop' = 'forward';

  function pipeSocket(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (bytes) => mode === 'forward' && destination.write(bytes));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer((client) => {
    if (mode === 'reject') return client.resetAndDestroy();
    const upstream = connect(Number(target.port || POSTGRES_PORT), target.hostname);
    pipeSocket(client, upstream);
    pipeSocket(upstream, client);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  function closeConnections(nextMode: typeof mode) {
    mode = nextMode;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(target), { host: `${LOOPBACK}:${(server.address() as AddressInfo).port}` }).href,
    /** Closes the open connections, and resets new ones. */
    rejectConnections: () => closeConnections('reject'),
    /** Keeps connections open, and discards their data. */
    dropTraffic() {
      mode = 'drop';
    },
    resumeForwarding: () => closeConnections('forward'),
    async stop() {
      closeConnections('reject');
      await once(server.close(), 'close');
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
