import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { Settings } from '../../domain/settings';

type SettingsEditor = {
  settings: Settings;
  changeSettings: (changes: Partial<Settings>) => void;
};

export function useSettings(): SettingsEditor {
  const { i18n } = useTranslation();
  const { settingsStore, toastStore } = useStores();
  return {
    settings: useStore(settingsStore),
    changeSettings: changes => {
      settingsStore
        .changeSettings(changes)
        // i18n.t uses the language that the change may just have set.
        .catch(() => toastStore.showToast(i18n.t('settings.saveFailed')));
    },
  };
}
