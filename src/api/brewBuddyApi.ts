import { type AxiosResponse, create, isAxiosError } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../constants/catalog';
import type { Beer } from '../domain/catalog/beer';
import {
  type CatalogQuery,
  createQueryPredicate,
} from '../domain/catalog/catalogQuery';
import {
  getQueryParameters,
  type RequestParameters,
} from './brewBuddyParameters';
import {
  parseBeerRecords,
  parseBreweryRecords,
  parseStyleRecords,
} from './brewBuddyRecords';
import type { BeerPage, CatalogApi } from './CatalogApi';
import { CatalogError, type CatalogErrorKind } from './CatalogError';
import { createListMethods } from './listMethods';

export const BREW_BUDDY_URL = 'https://brewbuddy.dev';

type ErrorKindsByStatus = Partial<Record<number, CatalogErrorKind>>;
type RecordList = { records: unknown[]; totalCount: number | null };

const LIST_ERROR_KINDS: ErrorKindsByStatus = { 429: 'rateLimited' };
const BEER_ERROR_KINDS: ErrorKindsByStatus = {
  ...LIST_ERROR_KINDS,
  404: 'notFound',
};

export function createBrewBuddyApi(baseUrl: string): CatalogApi {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends cookies unless told not to.
    withCredentials: false,
  });

  async function sendRequest(
    path: string,
    errorKinds: ErrorKindsByStatus,
    params?: RequestParameters,
  ): Promise<AxiosResponse<unknown>> {
    try {
      return await client.get<unknown>(path, { params });
    } catch (error) {
      const response = isAxiosError(error) ? error.response : undefined;
      throw new CatalogError(
        (response && errorKinds[response.status]) ?? 'unavailable',
        `GET ${path} failed: ${String(error)}`,
      );
    }
  }

  async function fetchRecords(
    path: string,
    params?: RequestParameters,
  ): Promise<RecordList> {
    const { data, headers } = await sendRequest(path, LIST_ERROR_KINDS, params);
    if (!Array.isArray(data)) {
      throw new CatalogError('unavailable', `GET ${path} returned no array`);
    }
    const totalHeader = String(headers['x-total-count']);
    const totalCount = /^\d{1,9}$/.test(totalHeader)
      ? Number(totalHeader)
      : null;
    return { records: data, totalCount };
  }

  async function fetchPage(
    query: CatalogQuery,
    page: number,
    perPage: number,
  ): Promise<BeerPage> {
    const { records, totalCount } = await fetchRecords('/beers', {
      _page: page,
      _limit: perPage,
      ...getQueryParameters(query),
    });
    const validBeers = parseBeerRecords(records);
    // The provider ignores a filter that it does not know. Its total then
    // counts beers that do not match.
    const beers = validBeers.filter(createQueryPredicate(query));
    const hasMore =
      totalCount === null
        ? records.length >= perPage
        : records.length > 0 && page * perPage < totalCount;
    return {
      beers,
      hasMore,
      totalCount: beers.length === validBeers.length ? totalCount : null,
    };
  }

  async function getBeer(id: string): Promise<Beer> {
    const path = `/beers/${encodeURIComponent(id)}`;
    const { data } = await sendRequest(path, BEER_ERROR_KINDS);
    const [beer] = parseBeerRecords([data]);
    if (beer?.id !== id) {
      throw new CatalogError(
        'unavailable',
        `GET ${path} returned no valid record with id ${id}`,
      );
    }
    return beer;
  }

  return {
    ...createListMethods(fetchPage),
    getBeer,
    listStyles: async () =>
      parseStyleRecords((await fetchRecords('/typologies')).records),
    listBreweries: async () =>
      parseBreweryRecords((await fetchRecords('/breweries')).records),
  };
}
