import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  getDrawingSrm,
  getStyleGlassShape,
} from '../../domain/catalog/styleGuide';
import { getSrmTint } from '../../theme/beerColors';
import { useColors } from '../../theme/themeContext';
import { BeerGlass } from './BeerGlass';

type Props = {
  beerStyle: string | null;
  /** Null draws the style's typical color. */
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
  const drawingSrm = getDrawingSrm({ srm, style: beerStyle });
  const backgroundColor =
    drawingSrm === null ? colors.surfaceContainerHigh : getSrmTint(drawingSrm);
  return (
    <View style={[styles.panel, { backgroundColor }, style]}>
      <BeerGlass
        shape={getStyleGlassShape(beerStyle)}
        srm={drawingSrm}
        height={glassHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
});
