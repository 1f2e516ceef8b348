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

type CellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a grouped card, for a virtualized list. */
export function GroupedCardCell({
  isFirst,
  isLast,
  children,
}: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {children}
    </View>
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
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
  },
  firstCell: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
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
