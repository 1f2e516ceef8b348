import sampleBeers from '../../../dev/sampleBeers.json';
import {
  findStyleFamily,
  getDrawingSrm,
} from '../../../src/domain/catalog/styleGuide';
import { en } from '../../../src/i18n/en';
import { es } from '../../../src/i18n/es';
import { fr } from '../../../src/i18n/fr';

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
    ['Lager - Amber', 'amberLager'],
    ['Lager - Red', 'amberLager'],
    ['Lager - Dark', 'darkLager'],
    ['Lager - Euro Dark', 'darkLager'],
    ['IPA - Black', 'blackIpa'],
    ['IPA - Imperial / Double Black', 'blackIpa'],
    ['Wheat Wine', 'barleyWine'],
    ['Rye Wine', 'barleyWine'],
    ['Dunkles Weizen', 'darkWheat'],
    ['Kristallweizen', 'wheatBeer'],
    ['California Common', 'amberLager'],
    ['Lager - Pale', 'lager'],
    ['Mild - Dark', 'brownAle'],
    ['Lambic - Gueuze', 'sour'],
    ['Belgian Strong Dark Ale', 'belgianDarkAle'],
    ['Non-Alcoholic Beer - IPA', 'ipa'],
    ['Ginger Pale Ale', 'paleAle'],
    ['Red Wine Barrel-Aged Stout', 'stout'],
    ['Bière d’abbaye', 'belgianAle'],
    ['Vin d’orge', 'barleyWine'],
  ])('matches %s to the family %s', (style, familyId) => {
    expect(findStyleFamily(style)?.id).toBe(familyId);
  });

  test.each(Object.entries({ en, fr, es }))(
    'matches each suggested name in %s to its own family',
    (_language, { styleGuide }) => {
      const familyIds = Object.values(styleGuide).map(
        ({ name }) => findStyleFamily(name)?.id,
      );

      expect(familyIds).toEqual(Object.keys(styleGuide));
    },
  );

  test('covers every style of the sample beers', () => {
    const unmatchedBeers = sampleBeers.filter(
      ({ style }) => style && !findStyleFamily(style),
    );

    expect(unmatchedBeers).toEqual([]);
  });

  test.each([
    null,
    '',
    'Cider',
    'Malt liquor',
    'Tipane',
    'Red Wine',
    'White Wine',
    'Wine - Red',
    'Ginger Ale',
    'Cider - Sour',
  ])('finds no family for %j', style => {
    expect(findStyleFamily(style)).toBeUndefined();
  });
});

describe('getDrawingSrm', () => {
  test.each([
    [{ srm: 0, style: 'Stout' }, 0],
    [{ srm: null, style: 'Stout' }, 38],
    [{ srm: null, style: 'Experimental' }, null],
  ])('draws %j with the SRM %p', (beer, expectedSrm) => {
    expect(getDrawingSrm(beer)).toBe(expectedSrm);
  });
});
