import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import { useSheetMotion } from '../../hooks/ui/useSheetMotion';
import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, OPACITY, RADIUS, SPACING } from '../../theme/tokens';
import type { AppButtonProps } from './AppButton';
import { AppText } from './AppText';
import { ButtonPair } from './ButtonPair';
import { Overlay } from './Overlay';
import { KEYBOARD_SCROLL_PROPS } from './Screen';
import { Scrim } from './Scrim';

type Props = {
  title: string;
  /** Runs its action, then closes the sheet. Without it there is no footer. */
  confirmButton?: AppButtonProps;
  /** Leaves the sheet open. The default is a Cancel button. */
  secondaryButton?: AppButtonProps;
  /** Called once the sheet has slid out; unmount it then. */
  onClosed: () => void;
  /** A function receives `closeSheet`, for options that close the sheet. */
  children: ReactNode | ((closeSheet: () => void) => ReactNode);
};

export function BottomSheet({
  title,
  confirmButton,
  secondaryButton,
  onClosed,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet, isClosing, dragGesture, scrimStyle, sheetStyle } =
    useSheetMotion(onClosed);

  function confirmAndClose(): void {
    if (isClosing) return;
    confirmButton?.onPress();
    closeSheet();
  }

  return (
    <Overlay label={title} onBack={closeSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Scrim onPress={closeSheet} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={closeSheet}
          style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="sectionTitle" numberOfLines={2}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            {...KEYBOARD_SCROLL_PROPS}
            contentContainerStyle={[
              styles.content,
              !confirmButton && styles.contentWithoutFooter,
            ]}
          >
            {typeof children === 'function' ? children(closeSheet) : children}
          </ScrollView>
          {confirmButton && (
            <View style={styles.footer}>
              <ButtonPair
                secondary={
                  secondaryButton ?? {
                    label: t('common.cancel'),
                    onPress: closeSheet,
                  }
                }
                primary={{ ...confirmButton, onPress: confirmAndClose }}
              />
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    // Separates the sheet from the scrim in the dark theme.
    boxShadow: `0 -${BORDER_WIDTH}px 0 ${colors.outlineVariant}`,
  },
  header: {
    gap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
  },
  handle: {
    alignSelf: 'center',
    width: SPACING.xxl + SPACING.xs,
    height: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
    opacity: OPACITY.faded,
  },
  content: { paddingHorizontal: SPACING.gutter },
  contentWithoutFooter: { paddingBottom: SPACING.gutter },
  footer: { padding: SPACING.gutter, paddingTop: SPACING.lg },
}));
