import {
  countActiveFilters,
  sortBeers,
} from '../../../src/domain/catalog/beerFilters';
import { buildBeers, buildFilters } from '../../support/builders';

describe('sortBeers', () => {
  test.each([
    ['abvAscending', 'abv', [1, 5, null]],
    ['abvDescending', 'abv', [5, 1, null]],
    ['releaseYearDescending', 'releaseYear', [5, 1, null]],
  ])('puts a missing value last for %s', (sort, field, expectedValues) => {
    const beers = buildBeers(3, index => ({ [field]: [1, null, 5][index] }));

    expect(sortBeers(beers, sort).map(beer => beer[field])).toEqual(
      expectedValues,
    );
  });

  test('keeps the order of equal beers', () => {
    const beers = buildBeers(3, () => ({ abv: 5 }));

    expect(sortBeers(beers, 'abvDescending')).toEqual(beers);
  });
});

describe('countActiveFilters', () => {
  test.each([
    [{}, 0],
    [{ sort: 'nameAscending' }, 1],
    [{ abv: 'low', ibu: 'high', srm: 'medium' }, 3],
  ])('counts %j as %i', (fields, expectedCount) => {
    expect(countActiveFilters(buildFilters(fields))).toBe(expectedCount);
  });
});
