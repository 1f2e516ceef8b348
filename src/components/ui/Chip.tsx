import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { createThemedStyles } from '../../theme/themeContext';
import {
  BORDER_WIDTH,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 36;

type Props = Omit<TouchableProps, 'style' | 'children'> & {
  label: string;
  count?: number;
  isFilled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** Drawn 36 dp high inside a 48 dp target, which Paper's Chip cannot do. */
export function Chip({
  label,
  count,
  isFilled = false,
  leading,
  trailing,
  ...pressableProps
}: Props): ReactNode {
  const styles = useStyles();
  const { formatInteger } = useFormatters();
  return (
    <Touchable style={styles.target} {...pressableProps}>
      <View style={[styles.chip, isFilled && styles.filled]}>
        {leading}
        <AppText
          variant="chip"
          color={isFilled ? 'onSecondaryContainer' : 'onSurface'}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
          {count !== undefined && `\u2002${formatInteger(count)}`}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}

type RowProps = { children: ReactNode };

export function ChipRow({ children }: RowProps): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

/** One line of chips that scrolls under the gutters of its padded parent. */
export function ScrollingChipRow({ children }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    maxWidth: '100%',
    paddingVertical: (TOUCH_TARGET - CHIP_HEIGHT) / 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
  },
  filled: {
    backgroundColor: colors.secondaryContainer,
    borderColor: colors.secondaryContainer,
  },
  label: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
  scrollingRow: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  scrollingContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
