import { resolveLocale } from '../../src/domain/settings';

describe('resolveLocale', () => {
  test.each([
    ['system', ['fr-CA'], 'fr-CA'],
    ['system', ['es-419', 'en-US'], 'es-419'],
    ['system', ['de-DE'], 'en'],
    ['system', ['de-DE', 'fr-FR'], 'fr-FR'],
    ['system', ['frr-DE'], 'en'],
    ['system', [], 'en'],
    ['fr', ['en-US'], 'fr'],
    ['es', ['en-US', 'es-MX'], 'es-MX'],
  ])('resolves %s on a phone with %j to %s', (language, locales, expected) => {
    expect(resolveLocale(language, locales)).toBe(expected);
  });
});
