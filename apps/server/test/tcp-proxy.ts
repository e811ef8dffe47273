import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** The first byte of PostgreSQL's simple query message. */
const QUERY_MESSAGE_TYPE = 'Q'.charCodeAt(0);

/** Forwards a loopback port to `targetUrl` for the current test, with faults. */
export async function startTcpProxy(targetUrl) {
  const sockets = new Set();
  let target = new URL(targetUrl);
  let isRefusing = false;

  const server = createServer((client) => {
    if (isRefusing) return client.destroy();

    const upstream = connect(
      target.port || DEFAULT_POSTGRESQL_PORT,
      target.hostname
    );
    sockets.add(client).add(upstream);
    pipeline(client, upstream, () => sockets.delete(client));
    pipeline(upstream, client, () => sockets.delete(upstream));
    client.on('data', ([messageType]) => {
      if (messageType === QUERY_MESSAGE_TYPE) server.emit('query');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  /** Resets every connection, and refuses new ones. */
  function disconnect() {
    isRefusing = true;
    for (const socket of sockets) socket.destroy();
  }

  /** The open connections stay open, and deliver nothing. */
  function stallConnections() {
    for (const socket of sockets) socket.unpipe().pause();
  }

  onTestFinished(() => {
    disconnect();
    server.close();
  });

  return {
    url: url.href.replace(/\/$/, ''),
    disconnect,
    stallConnections,
    /** Lets a login succeed first, as a pooler before a hung database does. */
    stallAtNextQuery: () => once(server, 'query').then(stallConnections),
    restore: () => {
      isRefusing = false;
    },
    /** Sends new connections to `nextUrl`, as a load balancer does. */
    changeTarget: (nextUrl) => {
      target = new URL(nextUrl);
    },
  };
}
