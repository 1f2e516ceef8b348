import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  LARGE_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  TAB_BAR_HEIGHT,
  TAB_BAR_MARGIN,
} from '../../constants/layout';

// Sizes are compared after dividing by the font scale.
const NARROW_WIDTH = 375;
const VERY_NARROW_WIDTH = 350;
const SHORT_HEIGHT = 640;

type ScreenLayout = {
  /** The width between the safe area's sides. */
  width: number;
  height: number;
  /** The side padding that centers a readable column on a wide screen. */
  readableInset: number;
  tabBarOffset: number;
  /** The distance from the bottom of the screen to the top of the tab bar. */
  tabBarInset: number;
  isNarrow: boolean;
  isVeryNarrow: boolean;
  isShort: boolean;
  isLargeText: boolean;
};

export function useScreenLayout(): ScreenLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const width = frame.width - insets.left - insets.right;
  const textScale = Math.max(1, fontScale);
  const scaledWidth = width / textScale;
  const tabBarOffset = Math.max(insets.bottom, TAB_BAR_MARGIN);
  return {
    width,
    height: frame.height,
    readableInset: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
    tabBarOffset,
    tabBarInset: tabBarOffset + TAB_BAR_HEIGHT,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isVeryNarrow: scaledWidth < VERY_NARROW_WIDTH,
    isShort: frame.height / textScale < SHORT_HEIGHT,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
