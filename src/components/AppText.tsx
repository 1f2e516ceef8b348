import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorRole } from '../theme/colors';
import { useColors } from '../theme/themeContext';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

type Props = TextProps & {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorRole;
};

const HEADING_VARIANTS: TextVariant[] = [
  'display',
  'screenTitle',
  'sectionTitle',
];

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_FONT_SCALE.heading : undefined}
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
