import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { resolveLocale } from '../domain/settings';
import { createI18n } from '../i18n/createI18n';
import { useDependencies, useStores } from './appContext';

type Props = { children: ReactNode };

export function LanguageProvider({ children }: Props): ReactNode {
  const { getSystemLocales } = useDependencies();
  const language = useStore(useStores().settingsStore, state => state.language);
  const [systemLocales, setSystemLocales] = useState(getSystemLocales);
  const locale = resolveLocale(language, systemLocales);
  const [i18n] = useState(() => createI18n(locale));

  // react-native-localize has no change event, so reread on each activation.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') setSystemLocales(getSystemLocales());
    });
    return () => subscription.remove();
  }, [getSystemLocales]);

  useEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
