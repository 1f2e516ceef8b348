import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import jsonServer from 'json-server';

import type { ProviderDatabase } from './providerDatabase';

/** Runs before json-server: it may answer, delay, or call `next`. */
export type Interceptor = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

export type ProviderServer = {
  url: string;
  /** The path and query of each request so far. */
  requestUrls: string[];
  stopServer: () => Promise<void>;
};

/** json-server on a free loopback port, with the provider's query syntax. */
export async function startProviderServer(
  database: ProviderDatabase,
  intercept: Interceptor = (_request, _response, next) => next(),
): Promise<ProviderServer> {
  const requestUrls: string[] = [];
  const server = jsonServer
    .create()
    .use(jsonServer.defaults({ logger: false, readOnly: true }))
    .use((request, response, next) => {
      requestUrls.push(request.url);
      intercept(request, response, next);
    })
    .use(jsonServer.router(database))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    requestUrls,
    stopServer: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
