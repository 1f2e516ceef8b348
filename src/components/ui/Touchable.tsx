import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type PressGuardOptions,
  usePressGuard,
} from '../../hooks/ui/usePressGuard';
import { OPACITY, TOUCH_TARGET } from '../../theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> &
  PressGuardOptions & { onPress?: () => void; style?: StyleProp<ViewStyle> };

/** A control of at least 48 dp that dims while it is pressed. */
export function Touchable({
  onPress,
  isSingleAction,
  movesToast,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const handlePress = usePressGuard(onPress, { isSingleAction, movesToast });
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      // Without it, VoiceOver taps the center, which another view can cover.
      onAccessibilityTap={() => !pressableProps.disabled && handlePress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
