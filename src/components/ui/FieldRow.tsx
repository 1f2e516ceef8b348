import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Fields side by side, which wrap at the widths from `useFieldWidth`. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** The style of a field that needs `minWidth` at the default font scale. */
export function useFieldWidth(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, width: minWidth * fontScale, maxWidth: '100%' };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
});
