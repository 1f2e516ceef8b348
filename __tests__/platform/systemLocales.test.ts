import { getLocales } from 'react-native-localize';

import { getFormatters } from '../../src/i18n/formatters';
import { getSystemLocales } from '../../src/platform/systemLocales';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

function setLanguageTags(...languageTags: string[]) {
  jest
    .mocked(getLocales)
    .mockReturnValue(languageTags.map(languageTag => ({ languageTag })));
}

describe('getSystemLocales', () => {
  test('restores the region 419, and keeps other tags in order', () => {
    setLanguageTags('fr-CA', 'es-UN', 'en-US');

    expect(getSystemLocales()).toEqual(['fr-CA', 'es-419', 'en-US']);
  });

  test('gives Latin American Spanish a decimal point', () => {
    setLanguageTags('es-UN');

    const [locale] = getSystemLocales();

    expect(getFormatters(locale).formatDecimal(5.4)).toBe('5.4');
  });
});
