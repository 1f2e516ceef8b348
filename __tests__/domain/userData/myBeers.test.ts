import {
  groupBySegment,
  sortMyBeers,
} from '../../../src/domain/userData/myBeers';
import {
  searchMyBeers,
  selectTopMatches,
} from '../../../src/domain/userData/myBeersSearch';
import { summarizeTaste } from '../../../src/domain/userData/tasteSummary';
import { createUserBeer } from '../../../src/domain/userData/userBeer';
import { buildNote, buildStockEntry } from '../../support/builders';

function buildItem(name: string, { quantity, beer, ...noteFields } = {}) {
  const note = buildNote({ beer: { id: name, name, ...beer }, ...noteFields });
  const entry =
    quantity === undefined
      ? undefined
      : buildStockEntry({ beerId: name, quantity });
  return createUserBeer({ note, entry, cachedBeer: undefined }, false);
}

const buildRatedItems = (style: string, ratings: number[]) =>
  ratings.map((rating, index) =>
    buildItem(`${style} ${index}`, { rating, beer: { style } }),
  );

const getNames = items => items.map(item => item.beer.name);

describe('sortMyBeers', () => {
  test('mostRecent uses the tasted date, or else the date of adding', () => {
    const items = [
      buildItem('Tasted earlier', { tastedDate: '2026-03-01' }),
      buildItem('Added', { createdAt: '2026-06-01T12:00:00.000Z' }),
      buildItem('Tasted later', { tastedDate: '2026-09-01' }),
    ];

    expect(getNames(sortMyBeers(items, 'mostRecent'))).toEqual([
      'Tasted later',
      'Added',
      'Tasted earlier',
    ]);
  });

  test('mostRecent puts the beer added last first within one date', () => {
    const tastedDate = '2026-03-01';
    const items = [
      buildItem('A', { tastedDate, createdAt: '2026-03-01T18:00:00.000Z' }),
      buildItem('B', { tastedDate, createdAt: '2026-03-01T20:00:00.000Z' }),
    ];

    expect(getNames(sortMyBeers(items, 'mostRecent'))).toEqual(['B', 'A']);
  });
});

describe('groupBySegment', () => {
  test('lists a beer that is only in stock under All alone', () => {
    const item = buildItem('Stocked', { quantity: 2 });

    expect(groupBySegment([item])).toEqual({
      all: [item],
      tasted: [],
      favorites: [],
    });
  });
});

const GEUZE = buildItem('Oude Geuze', {
  text: 'Lemon peel',
  beer: { breweryName: 'Brasserie d’Été', style: 'Lambic', vintage: 2021 },
});

describe('searchMyBeers', () => {
  test.each(['geuze', "D'ETE", 'lambic', '2021', 'lemon', 'peel oude'])(
    'finds a beer by "%s"',
    text => {
      expect(searchMyBeers([buildItem('Tripel'), GEUZE], text)).toEqual([
        GEUZE,
      ]);
    },
  );
});

describe('selectTopMatches', () => {
  test.each([
    ['geuze', 1],
    ['brasserie', 1],
    ['geuze 2021', 1],
    ['lambic', 0],
    ['lemon', 0],
  ])('"%s" has %i matches by name, brewery or vintage', (text, count) => {
    expect(selectTopMatches([GEUZE], text, new Set())).toHaveLength(count);
  });

  test('returns three: beers on tap first, then the best rated', () => {
    const items = [
      buildItem('Stout A', { rating: 3 }),
      buildItem('Stout B', { quantity: 0 }),
      buildItem('Stout C', { rating: 4 }),
      buildItem('Stout D', { rating: 5 }),
      buildItem('Stout E', { quantity: 1 }),
    ];

    expect(getNames(selectTopMatches(items, 'stout', new Set()))).toEqual([
      'Stout E',
      'Stout D',
      'Stout C',
    ]);
  });
});

describe('summarizeTaste', () => {
  test('is null with four rated beers, however many are tasted', () => {
    const unratedItem = buildItem('Unrated', { tastedDate: '2026-03-01' });

    expect(
      summarizeTaste([...buildRatedItems('IPA', [1, 2, 3, 4]), unratedItem]),
    ).toBeNull();
  });

  test('is null if no style has a family', () => {
    expect(
      summarizeTaste(buildRatedItems('Cider', [1, 2, 3, 4, 5])),
    ).toBeNull();
  });

  test('counts an unrated beer, and leaves it out of the mean', () => {
    const items = [
      ...buildRatedItems('Double IPA', [3, 4, 4, 4.5, 4.5]),
      buildItem('Unrated', {
        tastedDate: '2026-03-01',
        beer: { style: 'NEIPA' },
      }),
      buildItem('Not tasted', { quantity: 1, beer: { style: 'IPA' } }),
    ];

    expect(summarizeTaste(items).families).toMatchObject([
      { family: { id: 'ipa' }, beerCount: 6, meanRating: 4 },
    ]);
  });

  test('orders the four most tasted families by mean rating', () => {
    const items = [
      ...buildRatedItems('Porter', [5]),
      ...buildRatedItems('IPA', [3, 3, 3]),
      ...buildRatedItems('Lager', [2, 2]),
      ...buildRatedItems('Gose', [4.5, 4.5]),
      ...buildRatedItems('Stout', [4, 4]),
    ];

    const familyIds = summarizeTaste(items).families.map(
      ({ family }) => family.id,
    );

    expect(familyIds).toEqual(['sour', 'stout', 'ipa', 'lager']);
  });

  test('counts the spellings of one brewery once', () => {
    const items = ['Été', 'ete', 'ÉTÉ', 'Vallon', null].map(
      (breweryName, index) =>
        buildItem(`Beer ${index}`, {
          rating: 4,
          beer: { breweryName, style: 'IPA' },
        }),
    );

    expect(summarizeTaste(items).breweryCount).toBe(2);
  });
});
