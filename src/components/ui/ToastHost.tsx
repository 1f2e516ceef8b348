import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import { useStores } from '../../context/appContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsDoubleTapWindow } from '../../hooks/ui/useIsDoubleTapWindow';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import type { Toast } from '../../stores/toastStore';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';

const TOAST_DURATION_MS = { plain: 4000, withUndo: 7000 };

type Props = { isAboveBar: boolean };

export function ToastHost({ isAboveBar }: Props): ReactNode {
  const { toastStore } = useStores();
  // Deferred, so that the change it reports reaches the screen first.
  const toast = useDeferredValue(useStore(toastStore, state => state.toast));
  // The key restarts the timer and the announcement for each toast.
  return (
    toast && (
      <ToastBar
        key={toast.id}
        toast={toast}
        isAboveBar={isAboveBar}
        onHide={toastStore.hideToast}
      />
    )
  );
}

type ToastBarProps = Props & { toast: Toast; onHide: () => void };

function ToastBar({ toast, isAboveBar, onHide }: ToastBarProps): ReactNode {
  const { t } = useTranslation();
  const { tabBarInset, tabBarOffset } = useScreenLayout();
  const paddingBottom = isAboveBar ? tabBarInset : tabBarOffset;
  const { message, onUndo } = toast;
  useAnnouncement(message);

  // Undo can appear over the button that was just tapped. The second tap of a
  // double tap must still reach that button.
  const isDoubleTapWindow = useIsDoubleTapWindow();

  return (
    <Snackbar
      visible
      role="alert"
      pointerEvents={isDoubleTapWindow ? 'none' : 'auto'}
      // useAnnouncement covers both platforms; a live region would repeat it.
      accessibilityLiveRegion="none"
      duration={TOAST_DURATION_MS[onUndo ? 'withUndo' : 'plain']}
      onDismiss={onHide}
      action={
        onUndo && {
          label: t('common.undo'),
          onPress: onUndo,
          contentStyle: styles.action,
          maxFontSizeMultiplier: MAX_FONT_SCALE.control,
        }
      }
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      wrapperStyle={[styles.wrapper, { paddingBottom }]}
      style={styles.bar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  bar: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  action: { minHeight: TOUCH_TARGET },
});
