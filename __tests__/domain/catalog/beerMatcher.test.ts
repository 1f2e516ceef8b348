import { createBeerMatcher } from '../../../src/domain/catalog/beerMatcher';
import { SEARCH_BEERS, SEARCH_CASES } from '../../fixtures/searchCases';

function findNames(text) {
  return SEARCH_BEERS.filter(createBeerMatcher(text)).map(beer => beer.name);
}

describe('createBeerMatcher', () => {
  test.each(
    SEARCH_CASES.flatMap(({ name, texts }) => texts.map(text => [text, name])),
  )('%j finds only %j', (text, name) => {
    expect(findNames(text)).toEqual([name]);
  });

  test('matches "stout" in names, not in styles', () => {
    expect(findNames('stout')).toHaveLength(6);
  });

  test.each(['brewdog', 'simcoe', 'tactical nuclear pengiun'])(
    'finds no beer for %j',
    text => {
      expect(findNames(text)).toEqual([]);
    },
  );
});
