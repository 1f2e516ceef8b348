import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

type Props = { label: string; children: ReactNode };

export function LabeledGroup({ label, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant="chip"
        color="onSurfaceVariant"
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
});
