import type { BeerPage, CatalogApi } from '../src/api/CatalogApi';
import { CatalogError } from '../src/api/CatalogError';
import { createListMethods } from '../src/api/listMethods';
import { REQUEST_TIMEOUT_MS } from '../src/constants/catalog';
import { type Beer, beerSchema } from '../src/domain/catalog/beer';
import { sortBeers } from '../src/domain/catalog/beerFilters';
import {
  type CatalogQuery,
  createQueryPredicate,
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

function wait(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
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
  async function fetchRecords(): Promise<FakeRecord[]> {
    const { records, delayMs = 0, fault } = getState();
    if (fault === 'offline') throw new CatalogError('unavailable', 'Offline');
    if (fault === 'timeout' || delayMs >= REQUEST_TIMEOUT_MS) {
      await wait(REQUEST_TIMEOUT_MS);
      throw new CatalogError('unavailable', 'The request timed out');
    }
    if (delayMs > 0) await wait(delayMs);
    if (fault === 'serverError') throw new CatalogError('unavailable', '500');
    if (fault === 'rateLimit') throw new CatalogError('rateLimited', '429');
    const cachedAt = getCurrentTimestamp();
    const datedRecords = records.map(record => ({ ...record, cachedAt }));
    return fault === 'malformedRecords'
      ? datedRecords.map(corruptRecord)
      : datedRecords;
  }

  async function fetchPage(
    query: CatalogQuery,
    page: number,
    perPage: number,
  ): Promise<BeerPage> {
    const beers = parseValidItems(beerSchema, await fetchRecords());
    const matches = sortBeers(
      beers.filter(createQueryPredicate(query)),
      query.filters.sort,
    );
    return {
      beers: matches.slice((page - 1) * perPage, page * perPage),
      hasMore: page * perPage < matches.length,
      totalCount: matches.length,
    };
  }

  async function getBeer(id: string): Promise<Beer> {
    const record = (await fetchRecords()).find(item => item.id === id);
    if (!record) throw new CatalogError('notFound', `No beer has id ${id}`);
    const [beer] = parseValidItems(beerSchema, [record]);
    if (!beer) throw new CatalogError('unavailable', `Beer ${id} is malformed`);
    return beer;
  }

  return {
    ...createListMethods(fetchPage),
    getBeer,
    listStyles: async () =>
      parseValidItems(
        styleSchema,
        groupRecords(await fetchRecords(), 'style').map(group => ({
          ...group,
          name: group.style,
        })),
      ),
    listBreweries: async () =>
      parseValidItems(
        brewerySchema,
        groupRecords(await fetchRecords(), 'breweryId').map(group => ({
          ...group,
          id: group.breweryId,
          name: group.breweryName,
        })),
      ),
  };
}
