import sampleBeers from '../../../dev/sampleBeers.json';
import { findStyleFamily } from '../../../src/domain/catalog/styleGuide';

describe('findStyleFamily', () => {
  test.each([
    ['IPA (Indian Pale Ale)', 'ipa'],
    ['India Pale Ale', 'ipa'],
    ['Black IPA', 'blackIpa'],
    ['Triple IPA', 'ipa'],
    ['Pale Ale', 'paleAle'],
    ['Ale', 'ale'],
    ['Altbier', 'altbier'],
    ['Roggenbier', 'ryeBeer'],
    ['Weiss', 'wheatBeer'],
    ['Weißbier', 'wheatBeer'],
    ['Berliner Weisse', 'sour'],
    ['Barley Wine', 'barleyWine'],
    ['Belgian Dark Strong Ale', 'belgianDarkAle'],
    ['imperial STOUT', 'stout'],
    ['Märzen', 'amberLager'],
    ['Kölsch', 'blondeAle'],
  ])('matches %s to the family %s', (style, familyId) => {
    expect(findStyleFamily(style)?.id).toBe(familyId);
  });

  test('covers every style of the sample beers', () => {
    const unmatchedBeers = sampleBeers.filter(
      ({ style }) => style && !findStyleFamily(style),
    );

    expect(unmatchedBeers).toEqual([]);
  });

  test.each([null, '', 'Cider', 'Malt liquor', 'Tipane'])(
    'finds no family for %j',
    style => {
      expect(findStyleFamily(style)).toBeUndefined();
    },
  );
});
