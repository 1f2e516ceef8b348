import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorRole } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../theme/typography';

type Props = TextProps & {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorRole;
};

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_FONT_SCALE.largeHeading,
  screenTitle: MAX_FONT_SCALE.largeHeading,
  sectionTitle: MAX_FONT_SCALE.heading,
  itemTitle: MAX_FONT_SCALE.heading,
  narrowItemTitle: MAX_FONT_SCALE.heading,
};

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
