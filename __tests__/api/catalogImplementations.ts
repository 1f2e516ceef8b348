import { createFakeCatalogApi } from '../../dev/fakeCatalogApi';
import { createProviderDatabase } from '../../dev/provider/providerDatabase';
import { createResponder, startProvider } from '../support/provider';

const FAULT_INTERCEPTORS = {
  serverError: createResponder(503),
  rateLimit: createResponder(429),
  offline: request => request.socket.destroy(),
  timeout: () => undefined,
};

async function startFake(records, fault) {
  const getState = jest.fn(() => ({ records, fault }));
  return {
    api: createFakeCatalogApi(getState),
    countRequests: () => getState.mock.calls.length,
  };
}

async function startAdapter(records, fault) {
  const { api, requestUrls } = await startProvider(
    createProviderDatabase(records),
    FAULT_INTERCEPTORS[fault],
  );
  return { api, countRequests: () => requestUrls.length };
}

/** Each function serves `records` through a `CatalogApi`, or fails by `fault`. */
export const CATALOG_IMPLEMENTATIONS = [
  ['the fake', startFake],
  ['the Brew Buddy adapter', startAdapter],
];
