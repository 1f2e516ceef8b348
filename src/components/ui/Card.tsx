import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function InsetPanel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().tile, style]} {...viewProps} />;
}

/** A card whose children are rows with dividers between them. */
export function GroupedCard({ children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card {...viewProps}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  tile: {
    backgroundColor: colors.surfaceContainer,
    borderRadius: RADIUS.tile,
    padding: SPACING.md,
  },
  divider: {
    borderTopColor: colors.outlineVariant,
    borderTopWidth: BORDER_WIDTH,
  },
}));
