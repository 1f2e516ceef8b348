import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import { useStores } from '../../context/appContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useToastOffset } from '../../hooks/ui/useToastOffset';
import type { Toast } from '../../stores/toastStore';
import { createThemedStyles } from '../../theme/themeContext';
import {
  DURATION_MS,
  RADIUS,
  SHADOW,
  SPACING,
  TOUCH_TARGET,
} from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = { plain: 4000, withUndo: 7000 };
const FADE_IN = FadeIn.duration(DURATION_MS.short);

export function ToastHost(): ReactNode {
  const { toastStore } = useStores();
  const toast = useStore(toastStore, state => state.toast);
  // The key resets the timer, the position and the announcement.
  return (
    toast && (
      <ToastBar key={toast.id} toast={toast} onHide={toastStore.hideToast} />
    )
  );
}

type ToastBarProps = { toast: Toast; onHide: () => void };

// Paper's Snackbar closes on every press of its action, even an ignored one.
function ToastBar({ toast, onHide }: ToastBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(TOUCH_TARGET);
  const bottom = useToastOffset(height);
  const { message, undoOffer } = toast;
  const durationMs = TOAST_DURATION_MS[undoOffer ? 'withUndo' : 'plain'];
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onHide]);

  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        role="alert"
        entering={FADE_IN}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={styles.bar}
      >
        <AppText
          variant="message"
          color="inverseOnSurface"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.message}
        >
          {message}
        </AppText>
        {undoOffer && (
          <Touchable
            isSingleAction
            movesToast={false}
            onPress={undoOffer.onUndo}
            style={styles.action}
          >
            <AppText
              variant="button"
              color="inversePrimary"
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            >
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOW.high,
  },
  message: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
  },
  action: { justifyContent: 'center', paddingRight: SPACING.gutter },
}));
