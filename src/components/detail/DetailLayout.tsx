import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BeerSummary } from '../../domain/catalog/beer';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { DetailHero } from './DetailHero';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';

const IMAGE_HEIGHT = { default: 296, short: 208 };
/** Smaller than an image, so that both cards fit on the first screen. */
const LABEL_ART_HEIGHT = { default: 224, short: 144 };

type Props = {
  beer: BeerSummary;
  /** Shown over the image, so that its arrival does not move the content. */
  banner?: ReactNode;
  onBack: () => void;
  children: ReactNode;
};

/**
 * The content scrolls over the image, and the top bar becomes opaque as the
 * content reaches it. The bar does not overlap the scroll view, because
 * `zIndex` would put it last in the screen reader's order.
 */
export function DetailLayout({
  beer,
  banner,
  onBack,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort, readableInset } = useScreenLayout();
  const [bannerOverflow, setBannerOverflow] = useState(0);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  const heights = isCustomBeerId(beer.id) ? LABEL_ART_HEIGHT : IMAGE_HEIGHT;
  const imageHeight = heights[isShort ? 'short' : 'default'];
  const imageTop = insets.top + SPACING.md;
  const contentTop = imageTop + imageHeight + SPACING.xl;
  const collapseOffset = contentTop - insets.top - TOP_BAR_HEIGHT;
  const sidePadding = {
    paddingLeft: insets.left + readableInset + SPACING.gutter,
    paddingRight: insets.right + readableInset + SPACING.gutter,
  };
  const paddingBottom = insets.bottom + SPACING.xxl;

  // With large text, the banner can be taller than the image.
  function measureBanner({ nativeEvent }: LayoutChangeEvent): void {
    setBannerOverflow(Math.round(nativeEvent.layout.height - collapseOffset));
  }

  return (
    <View style={styles.page}>
      <DetailHero
        beer={beer}
        height={contentTop + bannerOverflow + RADIUS.sheet}
        imageTop={imageTop}
        imageHeight={imageHeight}
      />
      <DetailTopBar
        beer={beer}
        scrollOffset={scrollOffset}
        collapseOffset={collapseOffset + bannerOverflow}
        onBack={onBack}
      />
      <Animated.ScrollView
        testID="beer-detail"
        onScroll={trackScroll}
        scrollEventThrottle={16}
        // Without it, the Refill sheet's first tap only closes the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroller}
      >
        <View
          onLayout={measureBanner}
          style={[styles.banner, sidePadding, { minHeight: collapseOffset }]}
        >
          {banner}
        </View>
        <View style={[styles.content, sidePadding, { paddingBottom }]}>
          {children}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
  scroller: { flexGrow: 1 },
  banner: {
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
    gap: SPACING.xs,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
