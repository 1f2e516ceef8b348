import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppButton, type AppButtonProps } from './AppButton';

type Props = { secondary: AppButtonProps; primary: AppButtonProps };

/** Side by side, or stacked when the labels do not fit. */
export function ButtonPair({ secondary, primary }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppButton variant="outlined" style={styles.button} {...secondary} />
      <AppButton style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
