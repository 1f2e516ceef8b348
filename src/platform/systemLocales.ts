import { getLocales } from 'react-native-localize';

/** BCP 47 tags in the user's order of preference. */
export function getSystemLocales(): string[] {
  // The library reports Latin America (419) as UN, which Intl formats as Spain.
  return getLocales().map(locale => locale.languageTag.replace(/-UN$/, '-419'));
}
