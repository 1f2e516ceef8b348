import { beerSchema } from '../../src/domain/catalog/beer';
import { UNKNOWN_DETAILS } from '../../src/domain/userData/beerCopy';
import { createBeerNote } from '../../src/domain/userData/beerNote';
import { createCustomSummary } from '../../src/domain/userData/customBeer';

export const TIMESTAMP = '2027-01-08T12:00:00.000Z';
export const ONE_DAY_MS = 24 * 60 * 60 * 1000;

/** A beer with only an id and a name, unless `fields` sets more. */
export function buildBeer(fields = {}) {
  return {
    ...beerSchema.parse({
      id: 'b1',
      name: 'Harbor Stout',
      cachedAt: TIMESTAMP,
    }),
    ...fields,
  };
}

/** Beers `b1` to `b<count>`, named "Beer 1" and so on. */
export function buildBeers(count, getFields = _index => ({})) {
  return Array.from({ length: count }, (_, index) =>
    buildBeer({
      id: `b${index + 1}`,
      name: `Beer ${index + 1}`,
      ...getFields(index),
    }),
  );
}

/** `details` needs only the fields that are not null. */
export function buildStockEntry({
  quantity = 1,
  details = {},
  ...fields
} = {}) {
  return {
    beerId: 'b1',
    beerName: 'Harbor Stout',
    imageUrl: null,
    details: { ...UNKNOWN_DETAILS, ...details },
    status: quantity > 0 ? 'on_tap' : 'empty',
    quantity,
    location: null,
    drinkByDate: null,
    lastConsumedDate: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** `beer` needs only the fields that differ from `buildBeer()`. */
export function buildNote({ beer = {}, ...fields } = {}) {
  return createBeerNote(buildBeer(beer), TIMESTAMP, fields);
}

/** The summary of a custom beer, as the stores take it. */
export function buildCustomSummary({ id = 'custom:1', ...fields } = {}) {
  return createCustomSummary(id, buildCustomBeer(fields));
}

export function buildCustomBeer(fields = {}) {
  return {
    name: 'Garage Saison',
    breweryName: null,
    style: null,
    abv: null,
    ibu: null,
    srm: null,
    vintage: null,
    ...fields,
  };
}

export function buildFilters(fields = {}) {
  return { sort: 'default', abv: null, ibu: null, srm: null, ...fields };
}

export function buildBeerPage(beers, fields = {}) {
  return {
    beers,
    recordCount: beers.length,
    hasMore: false,
    totalCount: null,
    ...fields,
  };
}

export function getIds(beers) {
  return beers.map(beer => beer.id);
}
