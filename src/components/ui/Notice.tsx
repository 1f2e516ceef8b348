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
import { XIcon } from './icons';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

type Action = { label: string; onPress: () => void };

type Props = {
  icon: IconComponent;
  message: string;
  tone?: 'secondary' | 'error';
  onRetry?: () => void;
  /** Links below the message. */
  actions?: Action[];
  dismissAction?: Action;
};

/** A banner beside content that stays usable. */
export function Notice({
  icon,
  message,
  tone = 'secondary',
  onRetry,
  actions,
  dismissAction,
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

  function renderLink({ label, onPress }: Action, key?: number): ReactNode {
    return (
      <Touchable key={key} onPress={onPress} style={styles.link}>
        <AppText {...textProps} style={styles.linkLabel}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={[styles.row, dismissAction && styles.dismissibleRow]}>
        <Icon icon={icon} color={foreground} size="medium" />
        <AppText {...textProps} style={styles.message}>
          {message}
        </AppText>
        {onRetry && renderLink({ label: t('common.retry'), onPress: onRetry })}
        {dismissAction && (
          <RoundButton icon={XIcon} tone={tone} {...dismissAction} />
        )}
      </View>
      {actions && <View style={styles.actions}>{actions.map(renderLink)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.field },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  dismissibleRow: { paddingRight: 0 },
  message: { flex: 1, paddingVertical: SPACING.sm + 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  link: { alignItems: 'flex-end', justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
});
