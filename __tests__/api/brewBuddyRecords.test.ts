import {
  parseBeerRecords,
  parseBreweryRecords,
  parseStyleRecords,
} from '../../src/api/brewBuddyRecords';
import {
  buildTranslatedRecord,
  PROVIDER_RECORD,
} from '../fixtures/providerRecord';
import { buildBeer, TIMESTAMP } from '../support/builders';

function parseRecord(fields) {
  return parseBeerRecords([{ ...PROVIDER_RECORD, ...fields }])[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
});

describe('parseBeerRecords', () => {
  test('maps every field, in English', () => {
    expect(parseRecord({})).toEqual({
      id: 'beer-7',
      name: 'Lantern Alt',
      vintage: null,
      tagline: 'Copper in the glass.',
      description: 'Dry and toasty.',
      breweryId: 'brewery-4',
      breweryName: 'Rheinlicht',
      style: 'Altbier',
      abv: 4.8,
      ibu: 33,
      srm: 15,
      releaseYear: 2016,
      servingTempC: 9,
      fermentation: 'Ale',
      ingredients: [
        { kind: 'other', name: 'Water', amount: null },
        { kind: 'malt', name: 'Barley malt', amount: null },
        { kind: 'hops', name: 'Hops', amount: null },
        { kind: 'yeast', name: 'Yeast', amount: null },
      ],
      foodPairings: [],
      glassware: 'Stange, Pint',
      imageUrl: 'https://images.example/lantern.jpg',
      cachedAt: TIMESTAMP,
      lastViewedAt: null,
    });
  });

  test('takes the first translation when none is English', () => {
    const translations = PROVIDER_RECORD.translations.slice(0, 1);

    expect(parseRecord({ translations }).tagline).toBe('Rame nel bicchiere.');
  });

  test.each([[undefined], [null], [false], [[]], [[null]], [{}]])(
    'keeps a beer whose other fields are all %j',
    value => {
      const fields = Object.keys(PROVIDER_RECORD).map(key => [key, value]);
      const identity = { id: 'b1', name: 'Harbor Stout' };

      const beer = parseRecord({ ...Object.fromEntries(fields), ...identity });

      expect(beer).toEqual(buildBeer(identity));
    },
  );

  test('turns a numeric id into a string', () => {
    expect(parseRecord({ id: 0 }).id).toBe('0');
  });

  test.each([
    [8, 12, 10],
    [4, null, 4],
    [null, 0, 0],
    [-1, 0, 0],
    ['cold', 6, 6],
  ])('serves between %p and %p degrees at %p', (minimum, maximum, expected) => {
    const beer = parseRecord({
      minimum_serving_temperature: minimum,
      maximum_serving_temperature: maximum,
    });

    expect(beer.servingTempC).toBe(expected);
  });

  test.each([
    'http://images.example/a.jpg',
    'file:///a.jpg',
    'data:image/png;base64,AA==',
    '//images.example/a.jpg',
    '/a.jpg',
  ])('drops the image URL %s, which is not https', url => {
    expect(parseRecord({ image: { url } }).imageUrl).toBeNull();
  });

  test.each([
    ['Roasted barley', 'malt'],
    ['Flaked OATS', 'malt'],
    ['Citra (hop)', 'hops'],
    ['Wheat beer yeast', 'yeast'],
    ['Bishop’s weed', 'other'],
    ['Maltodextrin', 'other'],
    ['Licorice', 'other'],
  ])('classifies the ingredient %s as %s', (name, kind) => {
    const beer = parseRecord({ ingredients: [buildTranslatedRecord(name)] });

    expect(beer.ingredients).toEqual([{ kind, name, amount: null }]);
  });

  test('shortens a name of 10,000 characters', () => {
    expect(parseRecord({ name: 'a'.repeat(10_000) }).name).toMatch(/^a{199}…$/);
  });
});

describe('parseStyleRecords', () => {
  test('maps the valid styles, without counts', () => {
    expect(parseStyleRecords([null, PROVIDER_RECORD.typology, {}])).toEqual([
      { name: 'Altbier', beerCount: null, cachedAt: TIMESTAMP },
    ]);
  });
});

describe('parseBreweryRecords', () => {
  test('maps the valid breweries, without counts', () => {
    const records = [{ name: 'No id' }, PROVIDER_RECORD.brewery];

    expect(parseBreweryRecords(records)).toEqual([
      {
        id: 'brewery-4',
        name: 'Rheinlicht',
        country: 'Germany',
        beerCount: null,
        cachedAt: TIMESTAMP,
      },
    ]);
  });
});
