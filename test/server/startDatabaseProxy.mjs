import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

/** Starts a loopback TCP proxy to `databaseUrl` that can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', data => {
      if (mode === 'forward') {
        destination.write(data);
      } else if (mode === 'disconnect') {
        source.destroy();
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer(clientSocket => {
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);

  return {
    url: url.href,

    /** Sets what happens when data arrives: 'forward', 'disconnect' or 'discard'. */
    setMode(nextMode) {
      mode = nextMode;
    },
    destroyConnections: () => sockets.forEach(socket => socket.destroy()),
    close: () => once(server.close(), 'close'),
  };
}
