import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK } from '../../dev/stack/ports';

const POSTGRES_PORT = 5432;

/** Stands between a client and the server at `targetUrl`. Its `url` is the same address, through the proxy. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'silent' = 'open';

  function forward(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => state === 'open' && to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
  }

  const server = createServer((client) => {
    if (state === 'cut') return client.resetAndDestroy();
    const upstream = connect(Number(target.port || POSTGRES_PORT), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  function dropConnections(next: typeof state) {
    state = next;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(target), { host: `${LOOPBACK}:${(server.address() as AddressInfo).port}` }).href,
    /** Breaks every connection, and each new one. */
    cut: () => dropConnections('cut'),
    /** Keeps connections open, and loses all that is sent on them. */
    silence() {
      state = 'silent';
    },
    mend: () => dropConnections('open'),
    async stop() {
      dropConnections('cut');
      await once(server.close(), 'close');
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
