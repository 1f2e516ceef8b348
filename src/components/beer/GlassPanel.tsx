import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getStyleGlassShape } from '../../domain/catalog/styleGuide';
import { getSrmTint } from '../../theme/beerColors';
import { useColors } from '../../theme/themeContext';
import { BeerGlass } from './BeerGlass';

type Props = {
  beerStyle: string | null;
  srm: number | null;
  glassHeight: number;
  style: StyleProp<ViewStyle>;
};

/** The style's typical glass, on a tint of the beer's color. */
export function GlassPanel({
  beerStyle,
  srm,
  glassHeight,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const backgroundColor =
    srm === null ? colors.surfaceContainerHigh : getSrmTint(srm);
  return (
    <View style={[styles.panel, { backgroundColor }, style]}>
      <BeerGlass
        shape={getStyleGlassShape(beerStyle)}
        srm={srm}
        height={glassHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
});
