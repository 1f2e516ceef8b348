import { useFocusEffect } from '@react-navigation/native';
import {
  type RefObject,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { getLastPressY } from './usePressGuard';
import { useScreenLayout } from './useScreenLayout';

/** Window coordinates. */
type VerticalRange = { top: number; bottom: number };

const excludedViewRefs = new Set<RefObject<View | null>>();

/** A ref for a view that no new toast covers while its screen has the focus. */
export function useToastExclusion(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      excludedViewRefs.add(ref);
      return () => excludedViewRefs.delete(ref);
    }, []),
  );
  return ref;
}

/** The pressed control and the excluded views, as they are on mount. */
function useExcludedRanges(): VerticalRange[] {
  const [ranges, setRanges] = useState<VerticalRange[]>(() => {
    const y = getLastPressY();
    return y ? [{ top: y - TOUCH_TARGET, bottom: y + TOUCH_TARGET }] : [];
  });
  useLayoutEffect(() => {
    excludedViewRefs.forEach(ref =>
      ref.current?.measureInWindow((_x, top, _width, height) =>
        setRanges(previous => [...previous, { top, bottom: top + height }]),
      ),
    );
  }, []);
  return ranges;
}

/**
 * The distance from the bottom of the window to a toast of `toastHeight`. The
 * toast takes the first position outside every excluded range: above the tab
 * bar, below the title bar, or below one of the ranges.
 */
export function useToastOffset(toastHeight: number): number {
  const ranges = useExcludedRanges();
  const insets = useSafeAreaInsets();
  const { height, tabBarInset } = useScreenLayout();
  const minTop = insets.top + TOUCH_TARGET + SPACING.gutter;
  const maxTop = height - tabBarInset - SPACING.md - toastHeight;
  const isAvailable = (top: number) =>
    top >= minTop &&
    top <= maxTop &&
    ranges.every(
      range => top >= range.bottom || top + toastHeight <= range.top,
    );

  const candidates = [maxTop, minTop, ...ranges.map(range => range.bottom)];
  return height - toastHeight - (candidates.find(isAvailable) ?? minTop);
}
