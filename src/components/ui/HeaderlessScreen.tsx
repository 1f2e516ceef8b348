import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { Screen } from './Screen';

/** A screen with no title or tab bar, which scrolls if its content overflows. */
export function HeaderlessScreen({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
});
