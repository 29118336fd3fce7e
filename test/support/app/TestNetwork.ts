import { once } from 'node:events';
import http from 'node:http';
import { testServer } from './testServer';

const openServers = [];

/** A loopback proxy between one phone and the server, which can fail as a mobile network does. */
export class TestNetwork {
  url = '';
  /** `METHOD /path?query` of each request that reached the server. */
  requests = [];
  /** Each predicate receives `METHOD /path?query`. */
  dropsRequest = (_requestLine) => false;
  dropsResponse = (_requestLine) => false;
  /** A matching request gets no response and stays open. */
  stallsRequest = (_requestLine) => false;

  async start() {
    const server = http.createServer((request, response) =>
      this.forwardRequest(request, response),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    openServers.push(server);
    this.url = `http://127.0.0.1:${server.address().port}`;
  }

  private forwardRequest(request, response) {
    const { method, url, headers } = request;
    const requestLine = `${method} ${url}`;
    if (this.stallsRequest(requestLine)) {
      return;
    }
    if (this.dropsRequest(requestLine)) {
      response.destroy();
      return;
    }
    this.requests.push(requestLine);
    const upstreamRequest = http.request(
      testServer.url + url,
      { method, headers, agent: false },
      (upstreamResponse) => {
        if (this.dropsResponse(requestLine)) {
          response.destroy();
        } else {
          upstreamResponse.pipe(
            response.writeHead(
              upstreamResponse.statusCode,
              upstreamResponse.headers,
            ),
          );
        }
      },
    );
    upstreamRequest.on('error', () => response.destroy());
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  }
}

export async function closeNetworks() {
  for (const server of openServers.splice(0)) {
    const closing = once(server.close(), 'close');
    server.closeAllConnections();
    await closing;
  }
}
