import { getLocales } from 'react-native-localize';

/** BCP 47 tags in the user's order of preference. */
export function getSystemLocales(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
