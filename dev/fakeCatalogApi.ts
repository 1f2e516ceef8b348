import type { BeerPage, CatalogApi } from '../src/api/CatalogApi';
import { CatalogError } from '../src/api/CatalogError';
import { createListMethods, type PageRequest } from '../src/api/listMethods';
import { runWithTimeout } from '../src/api/runWithTimeout';
import { REQUEST_TIMEOUT_MS } from '../src/constants/catalog';
import { type Beer, beerSchema } from '../src/domain/catalog/beer';
import {
  countActiveFilters,
  sortBeers,
} from '../src/domain/catalog/beerFilters';
import {
  createProviderPredicate,
  type ProviderQuery,
} from '../src/domain/catalog/catalogQuery';
import { brewerySchema, styleSchema } from '../src/domain/catalog/category';
import { parseValidItems } from '../src/domain/schemas';
import { getCurrentTimestamp } from '../src/domain/timestamp';

export const FAULTS = [
  'serverError',
  'timeout',
  'rateLimit',
  'malformedRecords',
  'offline',
] as const;

/** The fields of a `Beer`, unvalidated, and its brewery's `country`. */
export type FakeRecord = Record<string, unknown>;

export type FakeCatalogState = {
  records: readonly FakeRecord[];
  delayMs?: number;
  fault?: (typeof FAULTS)[number];
};

/** Rejects when `signal` is aborted, as a request does. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CatalogError('unavailable', 'The request was aborted'));
    });
  });
}

/** As at the provider, the unfiltered list includes the malformed records. */
function findMatches(
  records: FakeRecord[],
  query: ProviderQuery,
): FakeRecord[] {
  const { type, filters } = query;
  if (type === 'all' && countActiveFilters(filters) === 0) return records;
  const beers = parseValidItems(beerSchema, records);
  return sortBeers(beers.filter(createProviderPredicate(query)), filters.sort);
}

/** In each run of five, one record loses its name and one gets a bad ABV. */
function corruptRecord(record: FakeRecord, index: number): FakeRecord {
  if (index % 5 === 3) return { ...record, abv: 250 };
  if (index % 5 === 4) return { ...record, name: null };
  return record;
}

/** One record per distinct value of `field`, with the number that share it. */
function groupRecords(
  records: readonly FakeRecord[],
  field: string,
): FakeRecord[] {
  const recordsByValue = new Map(records.map(item => [item[field], item]));
  return [...recordsByValue].map(([value, record]) => ({
    ...record,
    beerCount: records.filter(item => item[field] === value).length,
  }));
}

/** `getState` is called for each request, so its answer can change. */
export function createFakeCatalogApi(
  getState: () => FakeCatalogState,
): CatalogApi {
  async function fetchRecords(signal: AbortSignal): Promise<FakeRecord[]> {
    const { records, delayMs = 0, fault } = getState();
    if (fault === 'offline') throw new CatalogError('unavailable', 'Offline');
    const latencyMs = fault === 'timeout' ? 2 * REQUEST_TIMEOUT_MS : delayMs;
    if (latencyMs > 0) await waitForDelay(latencyMs, signal);
    if (fault === 'serverError') throw new CatalogError('serverError', '500');
    if (fault === 'rateLimit') throw new CatalogError('rateLimited', '429');
    const cachedAt = getCurrentTimestamp();
    const datedRecords = records.map(record => ({ ...record, cachedAt }));
    return fault === 'malformedRecords'
      ? datedRecords.map(corruptRecord)
      : datedRecords;
  }

  async function fetchPage(
    { query, page, perPage }: PageRequest,
    signal: AbortSignal,
  ): Promise<BeerPage> {
    const matches = findMatches(await fetchRecords(signal), query);
    const pageRecords = matches.slice((page - 1) * perPage, page * perPage);
    return {
      beers: parseValidItems(beerSchema, pageRecords),
      recordCount: pageRecords.length,
      hasMore: page * perPage < matches.length,
      totalCount: matches.length,
    };
  }

  async function getBeer(id: string, signal?: AbortSignal): Promise<Beer> {
    const records = await runWithTimeout(fetchRecords, signal);
    const record = records.find(item => item.id === id);
    if (!record) throw new CatalogError('notFound', `No beer has id ${id}`);
    const [beer] = parseValidItems(beerSchema, [record]);
    if (!beer) throw new CatalogError('serverError', `Beer ${id} is malformed`);
    return beer;
  }

  return {
    ...createListMethods(fetchPage),
    getBeer,
    listStyles: async () =>
      parseValidItems(
        styleSchema,
        groupRecords(await runWithTimeout(fetchRecords), 'style').map(
          group => ({
            ...group,
            name: group.style,
          }),
        ),
      ),
    listBreweries: async () =>
      parseValidItems(
        brewerySchema,
        groupRecords(await runWithTimeout(fetchRecords), 'breweryId').map(
          group => ({
            ...group,
            id: group.breweryId,
            name: group.breweryName,
          }),
        ),
      ),
  };
}
