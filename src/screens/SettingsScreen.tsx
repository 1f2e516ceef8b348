import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MoonIcon, SmartphoneIcon, SunIcon } from '../components/ui/icons';
import { LabeledGroup } from '../components/ui/LabeledGroup';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { AboutCard } from '../components/settings/AboutCard';
import { ClearCacheCard } from '../components/settings/ClearCacheCard';
import { LanguagePicker } from '../components/settings/LanguagePicker';
import { YourDataCard } from '../components/transfer/YourDataCard';
import { TitleBar } from '../components/ui/TitleBar';
import { THEME_SETTINGS } from '../domain/settings';
import { useScrollingContent } from '../hooks/ui/useScrollingContent';
import { useSettings } from '../hooks/settings/useSettings';
import { SPACING } from '../theme/tokens';

const THEME_ICONS = { system: SmartphoneIcon, light: SunIcon, dark: MoonIcon };

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const scrollProps = useScrollingContent<ScrollView>();
  return (
    <Screen header={<TitleBar title={t('tabs.Settings')} />}>
      <ScrollView {...scrollProps}>
        <View style={styles.groups}>
          <LabeledGroup label={t('transfer.title')}>
            <YourDataCard />
          </LabeledGroup>
          <LabeledGroup label={t('settings.theme')}>
            <SegmentedControl
              label={t('settings.theme')}
              segments={THEME_SETTINGS.map(value => ({
                value,
                label: t(`settings.themes.${value}`),
                icon: THEME_ICONS[value],
              }))}
              value={settings.theme}
              onChange={theme => changeSettings({ theme })}
            />
          </LabeledGroup>
          <LabeledGroup label={t('settings.language')}>
            <LanguagePicker
              value={settings.language}
              onChange={language => changeSettings({ language })}
            />
          </LabeledGroup>
          <LabeledGroup label={t('settings.storage')}>
            <ClearCacheCard />
          </LabeledGroup>
          <LabeledGroup label={t('about.title')}>
            <AboutCard />
          </LabeledGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACING.lg } });
