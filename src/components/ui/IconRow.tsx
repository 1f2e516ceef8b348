import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Icon, type IconComponent } from './Icon';

type Props = Omit<ViewProps, 'style'> & { icon: IconComponent };

/** A row of a grouped card: an icon, then lines of text. */
export function IconRow({ icon, children, ...viewProps }: Props): ReactNode {
  return (
    <View style={styles.row} {...viewProps}>
      <Icon icon={icon} color="primary" />
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
  },
  lines: { flex: 1, gap: 2 },
});
