import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { AppButton, type AppButtonProps } from '../ui/AppButton';
import { ToastExclusionZone } from '../ui/ToastExclusionZone';

type Props = {
  primaryButton?: AppButtonProps;
  secondaryButton?: AppButtonProps;
  children: ReactNode;
};

/** The scrolling content of one step, above its fixed buttons. */
export function ImportLayout({
  primaryButton,
  secondaryButton,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <ToastExclusionZone
        style={[styles.footer, { marginBottom: insets.bottom }]}
      >
        {primaryButton && <AppButton {...primaryButton} />}
        {secondaryButton && (
          <AppButton variant="outlined" {...secondaryButton} />
        )}
      </ToastExclusionZone>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
});
