import { startHttpServer } from '../../server/src/http/httpServer';
import { waitUntil } from '../support/weather/waitUntil';

/** Starts a loopback HTTP server that leaves each request for the test to answer. */
export async function startStalledServer() {
  const responses = [];
  const server = await startHttpServer(
    (_request, response) => responses.push(response),
    '127.0.0.1',
    0,
  );
  return {
    port: server.port,
    url: `http://127.0.0.1:${server.port}`,
    /** Resolves to the first request's pending response. */
    waitForRequest: () => waitUntil(() => responses[0]),
    stop: () => server.close(0),
  };
}
