import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type AnimatedStyle,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerNote } from '../../hooks/userData/useBeerNote';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { ArrowLeftIcon, HeartIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';

/** Excludes the top inset. */
export const TOP_BAR_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;

const FADE_DISTANCE = 32;
/** From the top of the content to the bottom of its heading's first line. */
const HEADING_BOTTOM = SPACING.gutter + TEXT_STYLES.screenTitle.lineHeight;

type Props = {
  beer: BeerSummary;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the content reaches the bar. */
  collapseOffset: number;
  onBack: () => void;
};

export function DetailTopBar({
  beer,
  scrollOffset,
  collapseOffset,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { note, changeNote } = useBeerNote(beer);
  const isFavorite = note?.isFavorite ?? false;
  const backdropFade = useFadeIn(scrollOffset, collapseOffset);
  const titleFade = useFadeIn(scrollOffset, collapseOffset + HEADING_BOTTOM);
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + SPACING.gutter,
    paddingRight: insets.right + SPACING.gutter,
    paddingBottom: SPACING.sm,
  };

  return (
    <View style={[styles.bar, padding]}>
      <Animated.View
        aria-hidden
        style={[styles.backdrop, padding, backdropFade]}
      >
        <Animated.View style={titleFade}>
          <AppText
            variant="sectionTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.largeHeading}
            style={styles.title}
          >
            {getBeerTitle(beer)}
          </AppText>
        </Animated.View>
      </Animated.View>
      <RoundButton
        icon={ArrowLeftIcon}
        label={t('common.back')}
        tone="surface"
        isSingleAction
        onPress={onBack}
      />
      <RoundButton
        icon={HeartIcon}
        label={t('notes.favorite')}
        role="checkbox"
        aria-checked={isFavorite}
        isHighlighted={isFavorite}
        tone="surface"
        onPress={() => void changeNote({ isFavorite: !isFavorite })}
      />
    </View>
  );
}

/** An opacity that reaches 1 when `scrollOffset` reaches `endOffset`. */
function useFadeIn(
  scrollOffset: SharedValue<number>,
  endOffset: number,
): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [endOffset - FADE_DISTANCE, endOffset],
      [0, 1],
      'clamp',
    ),
  }));
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  title: { marginHorizontal: TOUCH_TARGET + SPACING.md },
}));
