import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../components/ui/AppButton';
import { AppText } from '../components/ui/AppText';
import { GlassLineup } from '../components/beer/GlassLineup';
import { PlainPage } from '../components/ui/PlainPage';
import { useScreenLayout } from '../hooks/ui/useScreenLayout';
import { useSettings } from '../hooks/settings/useSettings';
import { SPACING } from '../theme/tokens';

const LINEUP_HEIGHT = { default: 192, narrow: 156 };

export function AgeNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { changeSettings } = useSettings();
  const { isNarrow } = useScreenLayout();
  return (
    <PlainPage>
      <View style={styles.brand}>
        <GlassLineup height={LINEUP_HEIGHT[isNarrow ? 'narrow' : 'default']} />
        <AppText role="heading" variant="display" style={styles.name}>
          {t('ageNotice.appName')}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.text}>
          {t('ageNotice.tagline')}
        </AppText>
      </View>
      <AppText style={styles.text}>{t('ageNotice.notice')}</AppText>
      <AppButton
        label={t('ageNotice.continue')}
        onPress={() => changeSettings({ ageNoticeAccepted: true })}
      />
    </PlainPage>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  name: { marginTop: SPACING.xxl, textAlign: 'center' },
  text: { textAlign: 'center' },
});
