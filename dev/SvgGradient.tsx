import { type ComponentProps, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { GradientComponent } from '../src/platform/types';

/** Stands in for react-native-linear-gradient. Colors are `#RRGGBB[AA]`. */
export function SvgGradient({
  colors,
  start,
  end,
  style,
}: ComponentProps<GradientComponent>): ReactNode {
  const id = useId();
  return (
    <View style={style}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={id}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color.slice(0, 7)}
                stopOpacity={parseInt(color.slice(7) || 'ff', 16) / 255}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
