import { getFormatters } from '../../src/i18n/formatters';

describe('getFormatters', () => {
  test.each([
    ['formatDecimal', 'en', 0, '0.0'],
    ['formatDecimal', 'en', 6.26, '6.3'],
    ['formatDecimal', 'fr', 5.4, '5,4'],
    ['formatDecimal', 'es', 5, '5,0'],
    ['formatDecimal', 'es-MX', 5, '5.0'],
    ['formatInteger', 'en', 0, '0'],
    ['formatInteger', 'fr', 44.6, '45'],
    ['formatEditableNumber', 'fr', 5.45, '5,45'],
    ['formatEditableNumber', 'en', 1000, '1000'],
  ])('%s in %s writes %p as "%s"', (method, locale, value, expectedText) => {
    expect(getFormatters(locale)[method](value)).toBe(expectedText);
  });

  test.each([
    ['en', 'Jan 8, 2027'],
    ['en-GB', '8 Jan 2027'],
    ['fr', '8 janv. 2027'],
    ['es', '8 ene 2027'],
  ])('formatDate in %s writes the local day as "%s"', (locale, expected) => {
    const timestamps = [
      new Date(2027, 0, 8, 0, 1),
      new Date(2027, 0, 8, 23, 59),
    ].map(date => date.toISOString());

    expect(timestamps.map(getFormatters(locale).formatDate)).toEqual([
      expected,
      expected,
    ]);
  });
});
