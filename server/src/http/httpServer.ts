import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@earthshine/domain/time/durations';

/** Above the 60 s of common proxies, which answer 502 when they reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the open requests have finished or were aborted at the timeout. */
  close(timeoutMs?: number): Promise<void>;
}

async function drainServer(server: Server, timeoutMs: number): Promise<void> {
  // `close` ends only the connections that are idle now. The others would stay alive.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const abortTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(abortTimer);
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  ).listen(port, host);
  await once(server, 'listening').catch(({ code, message }) => {
    const reason = code === 'EADDRINUSE' ? 'the port is in use' : message;
    throw new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${reason}`);
  });
  return {
    port: (server.address() as AddressInfo).port,
    close: (timeoutMs = DRAIN_TIMEOUT_MS) => drainServer(server, timeoutMs),
  };
}
