import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../domain/text';
import { useColors } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { AppText } from '../ui/AppText';

const MONOGRAM_TONES = [TONES.primary, TONES.tertiary, TONES.secondary];

type Props = { name: string; size: number };

export function BreweryMonogram({ name, size }: Props): ReactNode {
  // Derived from the name, so that a brewery keeps its color under a filter.
  const toneIndex = name.charCodeAt(0) % MONOGRAM_TONES.length;
  const { background, foreground } = MONOGRAM_TONES[toneIndex] ?? TONES.primary;
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <AppText variant="itemTitle" color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
