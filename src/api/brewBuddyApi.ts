import { type AxiosResponse, create } from 'axios';

import type { Beer } from '../domain/catalog/beer';
import { createProviderPredicate } from '../domain/catalog/catalogQuery';
import {
  getQueryParameters,
  type RequestParameters,
} from './brewBuddyParameters';
import {
  findStyleIds,
  parseBeerRecords,
  parseBreweryRecords,
  parseStyleRecords,
} from './brewBuddyRecords';
import type { BeerPage, CatalogApi } from './CatalogApi';
import { CatalogError } from './CatalogError';
import { createListMethods, type PageRequest } from './listMethods';
import { runWithTimeout } from './runWithTimeout';

export const BREW_BUDDY_URL = 'https://brewbuddy.dev';

type RecordList = { records: unknown[]; totalCount: number | null };

/** A captive portal or a parked domain also answers 404, but with HTML. */
function isJsonNotFound({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 404 && typeof data === 'object' && data !== null;
}

function checkStatus({ status }: AxiosResponse<unknown>, path: string): void {
  if (status === 200) return;
  const kind = status === 429 ? 'rateLimited' : 'serverError';
  throw new CatalogError(kind, `GET ${path} returned status ${status}`);
}

export function createBrewBuddyApi(baseUrl: string): CatalogApi {
  const client = create({
    baseURL: baseUrl,
    // React Native sends cookies unless told not to.
    withCredentials: false,
    validateStatus: null,
    // An array repeats its parameter, without brackets.
    paramsSerializer: { indexes: null },
  });
  let styleRecords: unknown[] = [];
  let isPageSizeCapped = false;

  async function sendRequest(
    path: string,
    signal: AbortSignal,
    params?: RequestParameters,
  ): Promise<AxiosResponse<unknown>> {
    try {
      return await client.get<unknown>(path, { params, signal });
    } catch (error) {
      const message = `GET ${path} failed: ${String(error)}`;
      throw new CatalogError('unavailable', message);
    }
  }

  async function fetchRecords(
    path: string,
    signal: AbortSignal,
    params?: RequestParameters,
  ): Promise<RecordList> {
    const response = await sendRequest(path, signal, params);
    checkStatus(response, path);
    if (!Array.isArray(response.data)) {
      throw new CatalogError('serverError', `GET ${path} returned no array`);
    }
    const totalHeader = String(response.headers['x-total-count']);
    const totalCount = /^\d{1,9}$/.test(totalHeader)
      ? Number(totalHeader)
      : null;
    return { records: response.data, totalCount };
  }

  async function fetchStyleRecords(signal: AbortSignal): Promise<unknown[]> {
    styleRecords = (await fetchRecords('/typologies', signal)).records;
    return styleRecords;
  }

  async function resolveStyleIds(
    name: string,
    signal: AbortSignal,
  ): Promise<string[]> {
    const knownIds = findStyleIds(styleRecords, name);
    return knownIds.length > 0
      ? knownIds
      : findStyleIds(await fetchStyleRecords(signal), name);
  }

  function hasNextPage(
    { page, perPage }: PageRequest,
    { records: { length: recordCount }, totalCount }: RecordList,
  ): boolean {
    if (totalCount === null) return recordCount >= perPage;
    if (recordCount === 0) return false;
    // Unless the provider caps `_limit`, a short page ends at the total.
    const endIndex = (page - 1) * perPage + recordCount;
    isPageSizeCapped ||= recordCount < perPage && endIndex !== totalCount;
    return (
      (isPageSizeCapped ? page * recordCount : page * perPage) < totalCount
    );
  }

  async function fetchPage(
    request: PageRequest,
    signal: AbortSignal,
  ): Promise<BeerPage> {
    const { query, page, perPage } = request;
    const isStyle = query.type === 'style';
    const styleIds = isStyle ? await resolveStyleIds(query.value, signal) : [];
    if (isStyle && styleIds.length === 0) {
      return { beers: [], recordCount: 0, hasMore: false, totalCount: 0 };
    }
    const { records, totalCount } = await fetchRecords('/beers', signal, {
      _page: page,
      _limit: perPage,
      ...getQueryParameters(query, styleIds),
    });
    const validBeers = parseBeerRecords(records);
    // The provider ignores a filter that it does not know. Its total then
    // counts beers that do not match.
    const beers = validBeers.filter(createProviderPredicate(query));
    return {
      beers,
      recordCount: records.length,
      hasMore: hasNextPage(request, { records, totalCount }),
      totalCount: beers.length === validBeers.length ? totalCount : null,
    };
  }

  async function fetchBeer(id: string, signal: AbortSignal): Promise<Beer> {
    const path = `/beers/${encodeURIComponent(id)}`;
    const response = await sendRequest(path, signal);
    if (isJsonNotFound(response)) {
      throw new CatalogError('notFound', `No beer has id ${id}`);
    }
    checkStatus(response, path);
    const [beer] = parseBeerRecords([response.data]);
    if (beer?.id !== id) {
      throw new CatalogError(
        'serverError',
        `GET ${path} returned no valid record with id ${id}`,
      );
    }
    return beer;
  }

  return {
    ...createListMethods(fetchPage),
    getBeer: (id, callerSignal) =>
      runWithTimeout(signal => fetchBeer(id, signal), callerSignal),
    listStyles: async () =>
      parseStyleRecords(await runWithTimeout(fetchStyleRecords)),
    listBreweries: async () => {
      const { records } = await runWithTimeout(signal =>
        fetchRecords('/breweries', signal),
      );
      return parseBreweryRecords(records);
    },
  };
}
