import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useColors } from '../../theme/themeContext';
import { BeerGlass } from './BeerGlass';

/** Three filled glasses in a warm glow, `height` tall. */
export function GlassIllustration({ height }: { height: number }): ReactNode {
  const { primary } = useColors();
  const glowSize = height * 1.8;
  return (
    <View style={styles.illustration}>
      <View style={styles.glow}>
        <Svg aria-hidden width={glowSize} height={glowSize} viewBox="0 0 2 2">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0} stopColor={primary} stopOpacity={0.3} />
              <Stop offset={1} stopColor={primary} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={1} cy={1} r={1} fill="url(#glow)" />
        </Svg>
      </View>
      <View style={styles.glasses}>
        <BeerGlass shape="weizen" srm={4} height={height * 0.74} />
        <BeerGlass shape="tulip" srm={10} height={height} />
        <BeerGlass shape="pint" srm={28} height={height * 0.74} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute' },
  glasses: { flexDirection: 'row', alignItems: 'flex-end' },
});
