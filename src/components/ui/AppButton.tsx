import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { usePressGuard } from '../../hooks/ui/usePressGuard';
import type { ColorRole } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import {
  BORDER_WIDTH,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Icon, type IconComponent } from './Icon';

const VARIANTS = {
  filled: { mode: 'contained', color: 'onPrimary' },
  tonal: { mode: 'contained-tonal', color: 'onSecondaryContainer' },
  outlined: { mode: 'outlined', color: 'onSurface' },
  text: { mode: 'text', color: 'primary' },
  destructive: { mode: 'text', color: 'error' },
} as const satisfies Record<string, { mode: string; color: ColorRole }>;

export type AppButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  style,
}: AppButtonProps): ReactNode {
  const { mode, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Button
      mode={mode}
      textColor={colors[color]}
      icon={icon && (() => <Icon icon={icon} color={color} size="medium" />)}
      disabled={isDisabled}
      onPress={usePressGuard(onPress, { isSingleAction: true })}
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={icon ? styles.labelAfterIcon : styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  // Every variant has the outlined one's border, so their heights match.
  button: {
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH,
    maxWidth: '100%',
  },
  content: { minHeight: TOUCH_TARGET },
  label: { marginHorizontal: SPACING.gutter, flexShrink: 1 },
  labelAfterIcon: { marginRight: SPACING.gutter, flexShrink: 1 },
});
