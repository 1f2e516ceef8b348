import { z } from 'zod/v3';

import type { Beer } from '../domain/catalog/beer';
import { cachedBeerSchema } from '../domain/catalog/cachedBeer';
import {
  beerCountsSchema,
  type CatalogCache,
  type CatalogPage,
  catalogPageSchema,
  EMPTY_CACHE,
  getPageId,
  lastPassSchema,
} from '../domain/catalog/catalogCache';
import { createQuery, getQueryKey } from '../domain/catalog/catalogQuery';
import { brewerySchema, styleSchema } from '../domain/catalog/category';
import { parseValidItems, type Schema } from '../domain/schemas';
import { compareTimestamps } from '../domain/timestamp';
import { CACHE_KEY_PREFIX } from './keys';
import { type KeyValueStorage, listKeys, readItems } from './KeyValueStorage';
import { decodeValue, encodeValue } from './storedValue';

const BEER_KEY_PREFIX = `${CACHE_KEY_PREFIX}beer:`;
const PAGE_KEY_PREFIX = `${CACHE_KEY_PREFIX}page:`;

/** The cache fields that are stored whole, each under its own name. */
const SINGLE_KEY_FIELDS = [
  'styles',
  'breweries',
  'beerCounts',
  'delistedBeerIds',
  'missingBeerIds',
  'lastPass',
] as const;

/** The cache as storage holds it: one record per key. */
function getCacheRecords(cache: CatalogCache): Map<string, unknown> {
  const records = new Map<string, unknown>();
  cache.beers.forEach((beer, id) => records.set(BEER_KEY_PREFIX + id, beer));
  cache.pages.forEach((page, id) => records.set(PAGE_KEY_PREFIX + id, page));
  for (const field of SINGLE_KEY_FIELDS) {
    if (cache[field] !== EMPTY_CACHE[field]) {
      records.set(CACHE_KEY_PREFIX + field, cache[field]);
    }
  }
  return records;
}

function getPagedBeerIds(pages: CatalogPage[]): string[] {
  const queryKey = getQueryKey(createQuery('all'));
  return pages
    .filter(page => page.queryKey === queryKey)
    .sort((left, right) => left.page - right.page)
    .flatMap(page => page.beerIds);
}

/** Storage has no key order. Beers outside `orderedIds` follow, oldest first. */
function sortInCatalogOrder(beers: Beer[], orderedIds: string[]): Beer[] {
  const indexes = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Beer) => indexes.get(id) ?? orderedIds.length;
  return beers.sort(
    (left, right) =>
      getIndex(left) - getIndex(right) ||
      compareTimestamps(left.cachedAt, right.cachedAt),
  );
}

/** An unreadable record is left out. */
export async function readCache(
  storage: KeyValueStorage,
): Promise<CatalogCache> {
  const items = [...(await readItems(storage, CACHE_KEY_PREFIX))];

  function parseRecords<Item>(keyPrefix: string, schema: Schema<Item>): Item[] {
    const records = items
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, value]) => decodeValue(value).data);
    return parseValidItems(schema, records);
  }

  function parseField<Field extends (typeof SINGLE_KEY_FIELDS)[number]>(
    field: Field,
    schema: Schema<CatalogCache[Field]>,
  ): CatalogCache[Field] {
    const [record] = parseRecords(CACHE_KEY_PREFIX + field, schema);
    return record ?? EMPTY_CACHE[field];
  }

  const lastPass = parseField('lastPass', lastPassSchema);
  const pages = parseRecords(PAGE_KEY_PREFIX, catalogPageSchema);
  const beers = sortInCatalogOrder(
    parseRecords(BEER_KEY_PREFIX, cachedBeerSchema),
    lastPass?.beerIds ?? getPagedBeerIds(pages),
  );
  return {
    beers: new Map(beers.map(beer => [beer.id, beer])),
    pages: new Map(
      pages.map(page => [getPageId(page.queryKey, page.page), page]),
    ),
    styles: parseField('styles', z.array(styleSchema)),
    breweries: parseField('breweries', z.array(brewerySchema)),
    beerCounts: parseField('beerCounts', beerCountsSchema),
    delistedBeerIds: parseField('delistedBeerIds', z.array(z.string())),
    missingBeerIds: parseField('missingBeerIds', z.array(z.string())),
    lastPass,
  };
}

/** Writes only the records that differ, by identity, between two states. */
export async function writeCacheChanges(
  storage: KeyValueStorage,
  previousCache: CatalogCache,
  cache: CatalogCache,
): Promise<void> {
  const previousRecords = getCacheRecords(previousCache);
  const records = getCacheRecords(cache);
  const removedKeys = [...previousRecords.keys()].filter(
    key => !records.has(key),
  );
  const changedItems = [...records]
    .filter(([key, record]) => previousRecords.get(key) !== record)
    .map(([key, record]): [string, string] => [key, encodeValue(record)]);
  // AsyncStorage rejects an empty array.
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (changedItems.length > 0) await storage.multiSet(changedItems);
}

/** Removes every cache key that `cache` does not hold, readable or not. */
export async function removeOtherCacheKeys(
  storage: KeyValueStorage,
  cache: CatalogCache,
): Promise<void> {
  const records = getCacheRecords(cache);
  const keys = await listKeys(storage, CACHE_KEY_PREFIX);
  const otherKeys = keys.filter(key => !records.has(key));
  if (otherKeys.length > 0) await storage.multiRemove(otherKeys);
}
