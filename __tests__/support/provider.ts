import { startProviderServer } from '../../dev/provider/providerServer';
import { createBrewBuddyApi } from '../../src/api/brewBuddyApi';

const runningServers = [];

/** The real adapter against json-server. Pair with `stopProviders`. */
export async function startProvider(database, intercept) {
  const server = await startProviderServer(database, intercept);
  runningServers.push(server);
  return {
    api: createBrewBuddyApi(server.url),
    requestUrls: server.requestUrls,
  };
}

export function stopProviders() {
  return Promise.all(
    runningServers.splice(0).map(server => server.stopServer()),
  );
}

/** An interceptor that answers every request in place of json-server. */
export function createResponder(status, body = '', headers = {}) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}
