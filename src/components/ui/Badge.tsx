import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  isIconFilled?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isIconFilled,
  numberOfLines,
  style,
}: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && (
        <Icon
          icon={icon}
          color={foreground}
          size="small"
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant="label"
        color={foreground}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
