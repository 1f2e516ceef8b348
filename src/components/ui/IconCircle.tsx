import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { useColors } from '../../theme/themeContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconComponent } from './Icon';

type Props = { icon: IconComponent; tone: Tone };

export function IconCircle({ icon, tone }: Props): ReactNode {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
