import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_SETTINGS, type Settings } from '../../domain/settings';
import { OptionList } from '../ui/OptionList';

type Props = {
  value: Settings['language'];
  onChange: (language: Settings['language']) => void;
};

export function LanguagePicker(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionList
      label={t('settings.language')}
      options={LANGUAGE_SETTINGS.map(value => ({
        value,
        title: t(`settings.languages.${value}`),
      }))}
      {...props}
    />
  );
}
