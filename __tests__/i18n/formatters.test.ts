import { getFormatters } from '../../src/i18n/formatters';

describe('getFormatters', () => {
  test.each([
    ['formatDecimal', 'en', 0, '0.0'],
    ['formatDecimal', 'en', 6.26, '6.3'],
    ['formatDecimal', 'fr', 5.4, '5,4'],
    ['formatDecimal', 'es', 5, '5,0'],
    ['formatDecimal', 'es-MX', 5, '5.0'],
    ['formatRating', 'en', 4, '4'],
    ['formatRating', 'en', 3.9, '3.9'],
    ['formatRating', 'fr', 4.25, '4,25'],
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

describe('calendar and short dates in 2027', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10) }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['formatCalendarDate', 'en', '2027-01-01', 'Jan 1, 2027'],
    ['formatCalendarDate', 'fr', '2041-10-31', '31 oct. 2041'],
    ['formatShortCalendarDate', 'en', '2027-01-01', 'Jan 1'],
    ['formatShortCalendarDate', 'es', '2027-12-31', '31 dic'],
    ['formatShortCalendarDate', 'en', '2028-01-01', 'Jan 1, 2028'],
    ['formatShortDate', 'en', new Date(2027, 0, 1).toISOString(), 'Jan 1'],
    [
      'formatShortDate',
      'en',
      new Date(2026, 11, 31, 23, 59).toISOString(),
      'Dec 31, 2026',
    ],
  ])('%s in %s writes %s as "%s"', (method, locale, value, expectedText) => {
    expect(getFormatters(locale)[method](value)).toBe(expectedText);
  });
});

describe('with a NumberFormat that rounds halves to even, as on iOS', () => {
  const { NumberFormat } = Intl;
  afterEach(() => jest.restoreAllMocks());

  test('rounds halves up', () => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) =>
          new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      );
    // No other test uses this locale, so its formatters are not cached.
    const { formatDecimal, formatInteger } = getFormatters('en-NZ');

    expect([formatDecimal(6.25), formatInteger(44.5)]).toEqual(['6.3', '45']);
  });
});
