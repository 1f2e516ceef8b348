import { memo, type ReactNode, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { GlassShape } from '../../domain/catalog/glassShape';
import {
  FOAM_COLOR,
  getSrmColor,
  HIGHLIGHT_COLOR,
} from '../../theme/beerColors';
import {
  FOAM_HEIGHT,
  GLASS_HEIGHT,
  GLASS_PATHS,
  GLASS_WIDTH,
} from '../../theme/glassPaths';
import { useColors } from '../../theme/themeContext';

type Props = {
  shape: GlassShape;
  /** Null draws the glass unfilled. */
  srm: number | null;
  height: number;
};

export const BeerGlass = memo(function BeerGlass({
  shape,
  srm,
  height,
}: Props): ReactNode {
  const colors = useColors();
  const clipId = useId();
  const { bowlPath, outlinePath, highlightPath, rimY } = GLASS_PATHS[shape];
  const fullSize = { width: GLASS_WIDTH, height: GLASS_HEIGHT };
  return (
    <Svg
      aria-hidden
      width={(height * GLASS_WIDTH) / GLASS_HEIGHT}
      height={height}
      viewBox={`0 0 ${GLASS_WIDTH} ${GLASS_HEIGHT}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {srm !== null && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={bowlPath} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>
            <Rect {...fullSize} fill={FOAM_COLOR} />
            <Rect
              {...fullSize}
              y={rimY + FOAM_HEIGHT}
              fill={getSrmColor(srm)}
            />
            <Path d={highlightPath} stroke={HIGHLIGHT_COLOR} strokeWidth={3} />
          </G>
        </>
      )}
      <Path
        d={bowlPath + outlinePath}
        stroke={srm === null ? colors.outline : colors.onSurface}
        strokeWidth={1.8}
      />
    </Svg>
  );
});
