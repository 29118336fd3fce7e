import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Starts a loopback TCP proxy. To a client, `stop` and `resume` look like a restart of `target`. */
async function startProxy(target) {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  return {
    port,
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
    resume: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}

export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startProxy(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return { ...proxy, url: url.href };
}

export async function startSmtpProxy(smtpUrl) {
  const { hostname, port } = new URL(smtpUrl);
  const proxy = await startProxy({ host: hostname, port });
  return { ...proxy, url: `smtp://127.0.0.1:${proxy.port}` };
}
