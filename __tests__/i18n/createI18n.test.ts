import { createI18n } from '../../src/i18n/createI18n';

describe('createI18n', () => {
  test.each([
    ['en', 0, '0 beers'],
    ['en', 1, '1 beer'],
    ['en', 2060, '2,060 beers'],
    ['fr', 0, '0 bière'],
    ['fr', 1, '1 bière'],
    ['fr-CA', 2, '2 bières'],
    ['es', 0, '0 cervezas'],
    ['es-MX', 1, '1 cerveza'],
    ['de', 2, '2 beers'],
  ])('in %s counts %i as "%s"', (locale, count, expectedText) => {
    expect(createI18n(locale).t('beer.count', { count })).toBe(expectedText);
  });

  test.each(['Malt & <Hops>', '$t(beer.abv)', '$& Ale'])(
    'inserts the name %s as supplied',
    name => {
      const text = createI18n('en').t('stock.toast.decremented', {
        name,
        count: 2,
      });

      expect(text).toContain(name);
    },
  );
});
