// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      fr: { translation: fr },
      es: { translation: es },
    },
    // React Native draws strings as text, so HTML escapes would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
