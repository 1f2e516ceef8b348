import type { ReactNode } from 'react';
import { Keyboard, type ScrollViewProps, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';

/** Dragging closes the keyboard, and a first tap still reaches its target. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
} satisfies ScrollViewProps;

type Props = {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Uses the whole width of a wide screen, as a grid does. */
  isFullWidth?: boolean;
  /** Shrinks to the space above the keyboard, for a list with a search field. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
};

/** A screen padded by the top and side safe area insets. */
export function Screen({
  header,
  isFullWidth,
  avoidsKeyboard = false,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { readableInset } = useScreenLayout();
  const sideInset = isFullWidth ? 0 : readableInset;
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + sideInset,
    paddingRight: insets.right + sideInset,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.header}>{header}</View>
      {avoidsKeyboard ? (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
}));
