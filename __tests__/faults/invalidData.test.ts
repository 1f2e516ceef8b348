import * as fc from 'fast-check';

import {
  parseBeerRecords,
  parseBreweryRecords,
  parseStyleRecords,
} from '../../src/api/brewBuddyRecords';
import { PROVIDER_RECORD } from '../fixtures/providerRecord';
import { STOCK_SORTS } from '../../src/domain/settings';
import storedData from '../fixtures/storageVersion1.json';
import customBeerData from '../fixtures/storageVersion1CustomBeer.json';
import version2Data from '../fixtures/storageVersion2.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchStores, openList } from '../support/stores';
import { checkProperty } from './properties';

const anyJson = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(-1, 0, 0.5, 81, 100, 101, 1001, 1e308, '', ' ', null),
);

/**
 * `value` with random parts replaced by any JSON. Purely random JSON is almost
 * never a record, so it would not reach the validation of single fields.
 */
function createCorruptionArbitrary(value) {
  return fc.oneof(
    { weight: 7, arbitrary: createChildrenArbitrary(value) },
    { weight: 1, arbitrary: anyJson },
  );
}

function createChildrenArbitrary(value) {
  if (typeof value !== 'object' || value === null) return fc.constant(value);
  if (Array.isArray(value)) {
    return fc.tuple(...value.map(createCorruptionArbitrary));
  }
  return fc.record(mapValues(value, createCorruptionArbitrary));
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
  );
}

const isText = value => typeof value === 'string' && value.trim() !== '';
const isBetween = (value, min, max) =>
  typeof value === 'number' && value >= min && value <= max;

function hasValidValues(beer) {
  return Object.entries({ abv: 100, ibu: 1000, srm: 80 }).every(
    ([field, max]) => beer[field] === null || isBetween(beer[field], 0, max),
  );
}

function isValidBeer(beer) {
  const texts = [beer.tagline, beer.description, beer.style, beer.glassware];
  return (
    [beer.id, beer.name].every(isText) &&
    texts.every(text => text === null || isText(text)) &&
    beer.ingredients.every(ingredient => isText(ingredient.name)) &&
    (beer.releaseYear === null || Number.isInteger(beer.releaseYear)) &&
    hasValidValues(beer)
  );
}

function isValidEntry({ quantity, status, details }) {
  return (
    Number.isInteger(quantity) &&
    isBetween(quantity, 0, 99) &&
    status === (quantity === 0 ? 'empty' : 'on_tap') &&
    hasValidValues(details)
  );
}

function isValidNote({ rating, beer }) {
  return (
    (rating === null || (rating > 0 && rating <= 5)) && hasValidValues(beer)
  );
}

const listInvalidItems = (items, isValid) =>
  [...items].filter(item => !isValid(item));

describe('the provider mapping', () => {
  const hasName = item => isText(item.name);

  test.each([
    ['beer', PROVIDER_RECORD, parseBeerRecords, isValidBeer],
    ['style', PROVIDER_RECORD.typology, parseStyleRecords, hasName],
    ['brewery', PROVIDER_RECORD.brewery, parseBreweryRecords, hasName],
  ])(
    'gives a valid %s or none for any JSON',
    (_name, record, parse, isValid) => {
      checkProperty(
        fc.property(createCorruptionArbitrary(record), value => {
          expect(listInvalidItems(parse([value]), isValid)).toEqual([]);
        }),
        1000,
      );
    },
  );
});

describe('a storage read', () => {
  const storedValues = fc.oneof(
    ...[{ ...storedData, ...customBeerData }, version2Data].map(fixture =>
      fc.record(
        mapValues(fixture, value =>
          createCorruptionArbitrary(value).map(item => JSON.stringify(item)),
        ),
      ),
    ),
  );

  test('gives only valid data for any JSON', async () => {
    await checkProperty(
      fc.asyncProperty(storedValues, async values => {
        const app = await launchStores({
          storage: createMemoryStorage(values),
        });
        app.networkStore.setState({ isOffline: true });
        const stock = app.stockStore.getState();
        const notes = app.noteStore.getState();
        const { beers } = (await openList(app)).getState();

        expect([stock.status, notes.status]).not.toContain('readFailed');
        expect([
          ...listInvalidItems(stock.entries.values(), isValidEntry),
          ...listInvalidItems(notes.entries.values(), isValidNote),
          ...listInvalidItems(beers, isValidBeer),
        ]).toEqual([]);
        expect(app.settingsStore.getState()).toEqual({
          theme: expect.stringMatching(/^(system|light|dark)$/),
          language: expect.stringMatching(/^(system|en|fr|es)$/),
          ageNoticeAccepted: expect.any(Boolean),
          stockSort: expect.stringMatching(STOCK_SORTS.join('|')),
          lastBackup: null,
          backupReminderDismissedAt: null,
          isUnreadableNoticeVisible: false,
          reportedValueHashes: [],
        });
      }),
      400,
    );
  });
});
