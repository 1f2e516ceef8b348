import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../components/ui/AppButton';
import { AppText } from '../components/ui/AppText';
import { GlassIllustration } from '../components/beer/GlassIllustration';
import { HeaderlessScreen } from '../components/ui/HeaderlessScreen';
import { useScreenLayout } from '../hooks/ui/useScreenLayout';
import { useSettings } from '../hooks/settings/useSettings';
import { SPACING } from '../theme/tokens';

const ILLUSTRATION_HEIGHT = { default: 192, narrow: 156 };

export function AgeNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { changeSettings } = useSettings();
  const { isNarrow } = useScreenLayout();
  return (
    <HeaderlessScreen>
      <View style={styles.brand}>
        <GlassIllustration
          height={ILLUSTRATION_HEIGHT[isNarrow ? 'narrow' : 'default']}
        />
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
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  name: { marginTop: SPACING.xxl, textAlign: 'center' },
  text: { textAlign: 'center' },
});
