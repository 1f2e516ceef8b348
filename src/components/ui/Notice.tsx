import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useColors } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconComponent;
  message: string;
  tone?: 'secondary' | 'error';
  onRetry?: () => void;
};

/** A banner beside content that stays usable. */
export function Notice({
  icon,
  message,
  tone = 'secondary',
  onRetry,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  const textProps = {
    variant: 'chip',
    color: foreground,
    maxFontSizeMultiplier: MAX_FONT_SCALE.control,
  } as const;
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon} color={foreground} size="medium" />
      <AppText {...textProps} style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Touchable onPress={() => onRetry()} style={styles.retryButton}>
          <AppText {...textProps} style={styles.retryLabel}>
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1, paddingVertical: SPACING.sm + 2 },
  retryButton: { alignItems: 'flex-end', justifyContent: 'center' },
  retryLabel: { textDecorationLine: 'underline' },
});
