import { findSimilarBeers } from '../../../src/domain/catalog/similarBeers';
import { buildBeer, buildBeers, getIds } from '../../support/builders';

const STOUT = { style: 'Stout', abv: 6, ibu: 40, srm: 30 };
const openedBeer = buildBeer({ id: 'opened', ...STOUT });

function findSimilarIds(beer, ...candidateFields) {
  const candidates = buildBeers(candidateFields.length, index => ({
    ...STOUT,
    ...candidateFields[index],
  }));
  return getIds(findSimilarBeers(beer, [beer, ...candidates]));
}

describe('findSimilarBeers', () => {
  test('ranks the same style above nearer values', () => {
    const ids = findSimilarIds(openedBeer, { style: 'Porter' }, { abv: 14 });

    expect(ids).toEqual(['b2', 'b1']);
  });

  test.each(['abv', 'ibu', 'srm'])('ranks the nearest %s first', field => {
    const value = openedBeer[field];

    const ids = findSimilarIds(
      openedBeer,
      { [field]: value - 2 },
      { [field]: value + 1 },
    );

    expect(ids).toEqual(['b2', 'b1']);
  });

  test('ranks a missing value below a near one', () => {
    const ids = findSimilarIds(openedBeer, { abv: null }, { abv: 6.5 });

    expect(ids).toEqual(['b2', 'b1']);
  });

  test('does not count two missing styles as the same style', () => {
    const beer = { ...openedBeer, style: null };

    expect(findSimilarIds(beer, { style: null, abv: 14 }, {})).toEqual([
      'b2',
      'b1',
    ]);
  });

  test('returns none for a beer with no style and no values', () => {
    expect(findSimilarIds(buildBeer({ id: 'opened' }), {}, {})).toEqual([]);
  });

  test('returns only its style for a beer with no values', () => {
    const beer = buildBeer({ id: 'opened', style: 'Stout' });

    expect(findSimilarIds(beer, {}, { style: 'IPA' }, {})).toEqual([
      'b1',
      'b3',
    ]);
  });

  test.each([
    [1, 0],
    [2, 2],
    [7, 6],
  ])('from %i other beers returns %i', (candidateCount, expectedCount) => {
    const candidateFields = Array(candidateCount).fill({});

    expect(findSimilarIds(openedBeer, ...candidateFields)).toHaveLength(
      expectedCount,
    );
  });
});
