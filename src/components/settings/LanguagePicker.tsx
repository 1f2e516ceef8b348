import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LANGUAGE_SETTINGS, type Settings } from '../../domain/settings';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { GroupedCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';

type Props = {
  value: Settings['language'];
  onChange: (language: Settings['language']) => void;
};

export function LanguagePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupedCard role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGE_SETTINGS.map(language => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === value}
          onPress={() => onChange(language)}
          style={styles.row}
        >
          <AppText>{t(`settings.languages.${language}`)}</AppText>
          {language === value && <Icon icon={CheckIcon} color="primary" />}
        </Touchable>
      ))}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
  },
});
