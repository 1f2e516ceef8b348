import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  Text,
} from 'react-native-svg';

import { getInitials } from '../../domain/text';
import {
  CAN_COLORS,
  CAN_PATHS,
  getLabelDesign,
  LABEL_HEIGHT,
  LABEL_WIDTH,
  PLATE_CIRCLE,
  SHADOW_ELLIPSE,
} from '../../theme/labelArt';
import { TEXT_STYLES } from '../../theme/typography';

const INITIALS_FONT_SIZE = 10;
const INITIALS_BASELINE = PLATE_CIRCLE.cy + 0.35 * INITIALS_FONT_SIZE;

type Props = { name: string; breweryName: string | null; height: number };

/** The can that stands for a custom beer, with no background. */
export const LabelArt = memo(function LabelArt({
  name,
  breweryName,
  height,
}: Props): ReactNode {
  const clipId = useId();
  const { canColor, patternColor, patternPath } = getLabelDesign(
    name,
    breweryName,
  );
  return (
    <Svg
      aria-hidden
      width={(height * LABEL_WIDTH) / LABEL_HEIGHT}
      height={height}
      viewBox={`0 0 ${LABEL_WIDTH} ${LABEL_HEIGHT}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={CAN_PATHS.body} />
        </ClipPath>
      </Defs>
      <Ellipse {...SHADOW_ELLIPSE} fill={CAN_COLORS.shade} />
      <Path d={CAN_PATHS.rim} fill={CAN_COLORS.rim} />
      <Path d={CAN_PATHS.body} fill={canColor} />
      <G clipPath={`url(#${clipId})`}>
        <Path d={patternPath} fill={patternColor} />
        <Path d={CAN_PATHS.highlight} fill={CAN_COLORS.highlight} />
        <Path d={CAN_PATHS.shade} fill={CAN_COLORS.shade} />
      </G>
      <Circle {...PLATE_CIRCLE} fill={CAN_COLORS.plate} stroke={canColor} />
      <Text
        x={PLATE_CIRCLE.cx}
        y={INITIALS_BASELINE}
        textAnchor="middle"
        fontFamily={TEXT_STYLES.itemTitle.fontFamily}
        fontSize={INITIALS_FONT_SIZE}
        fill={canColor}
      >
        {getInitials(name)}
      </Text>
    </Svg>
  );
});

type PanelProps = Props & { width: number; radius: number };

/** The can on a tint of its pattern's color. */
export function LabelArtPanel({
  width,
  radius,
  ...props
}: PanelProps): ReactNode {
  const { backgroundColor } = getLabelDesign(props.name, props.breweryName);
  return (
    <View
      style={[
        styles.panel,
        { width, height: props.height, borderRadius: radius, backgroundColor },
      ]}
    >
      <LabelArt {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', overflow: 'hidden' },
});
