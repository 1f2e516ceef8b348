import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '../../constants/userData';
import { RATING_STEP, stepRating } from '../../domain/userData/rating';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ICON_SIZE, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StarIcon, XIcon } from '../ui/icons';
import { Stepper, StepperValue } from '../ui/Stepper';
import { Touchable } from '../ui/Touchable';

const STAR_NUMBERS = Array.from(
  { length: MAX_RATING },
  (_, index) => index + 1,
);
/** The part of the icon's width, on each side, that is too thin to show a fill. */
const STAR_MARGIN_PERCENT = 28;

type Props = {
  rating: number | null;
  isDisabled?: boolean;
  onChange: (rating: number | null) => void;
};

/** A tap sets a whole star, and the stepper moves by `RATING_STEP`. */
export function RatingInput(props: Props): ReactNode {
  const { rating, isDisabled, onChange } = props;
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const captionProps = {
    variant: 'chip',
    color: 'onSurfaceVariant',
    maxFontSizeMultiplier: MAX_FONT_SCALE.largeHeading,
    numberOfLines: 2,
    style: styles.caption,
  } as const;
  return (
    <View style={styles.input}>
      <Stars {...props} />
      <View style={styles.row}>
        {rating === null ? (
          <AppText {...captionProps}>
            {isDisabled ? '' : t('notes.notRated')}
          </AppText>
        ) : (
          <Touchable
            aria-label={t('notes.clearRating')}
            onPress={() => onChange(null)}
            style={styles.clearButton}
          >
            <Icon icon={XIcon} color="onSurfaceVariant" size="medium" />
            <AppText {...captionProps}>{t('notes.clear')}</AppText>
          </Touchable>
        )}
        <Stepper
          decreaseButton={{
            label: t('notes.decreaseRating'),
            disabled: isDisabled || (rating ?? 0) <= RATING_STEP,
            onPress: () => onChange(stepRating(rating, -1)),
          }}
          increaseButton={{
            label: t('notes.increaseRating'),
            disabled: isDisabled || rating === MAX_RATING,
            onPress: () => onChange(stepRating(rating, 1)),
          }}
        >
          <View style={styles.value}>
            {rating !== null && (
              <StepperValue>{formatRating(rating)}</StepperValue>
            )}
          </View>
        </Stepper>
      </View>
    </View>
  );
}

/** One adjustable element for a screen reader, and five targets for touch. */
function Stars({ rating, isDisabled, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();

  function adjustRating(actionName: string): void {
    if (isDisabled) return;
    if (actionName === 'increment') onChange(stepRating(rating, 1));
    else if (rating !== null) onChange(stepRating(rating, -1));
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait from this value, not from role="slider".
      accessibilityRole="adjustable"
      aria-label={t('notes.rating')}
      aria-disabled={isDisabled}
      // The native range takes integers, so it counts steps.
      aria-valuemin={0}
      aria-valuemax={MAX_RATING / RATING_STEP}
      aria-valuenow={Math.round((rating ?? 0) / RATING_STEP)}
      aria-valuetext={
        rating === null
          ? t('notes.notRated')
          : t('notes.ratingValue', { rating: formatRating(rating) })
      }
      // VoiceOver also lists these actions, by name if they have no label.
      accessibilityActions={[
        { name: 'increment', label: t('notes.increaseRating') },
        { name: 'decrement', label: t('notes.decreaseRating') },
      ]}
      onAccessibilityAction={event =>
        adjustRating(event.nativeEvent.actionName)
      }
      // A screen reader sends an unhandled double tap to the middle star.
      // `focusable` consumes it on Android, and `onAccessibilityTap` on iOS.
      focusable
      onAccessibilityTap={() => {}}
      style={styles.stars}
    >
      {STAR_NUMBERS.map(number => (
        <Touchable
          key={number}
          testID={`star-${number}`}
          role={undefined}
          accessible={false}
          focusable={false}
          importantForAccessibility="no-hide-descendants"
          disabled={isDisabled}
          onPress={() => onChange(number)}
          style={styles.starTarget}
        >
          <Star fillRatio={Math.min((rating ?? 0) - (number - 1), 1)} />
        </Touchable>
      ))}
    </View>
  );
}

function Star({ fillRatio }: { fillRatio: number }): ReactNode {
  const fillPercent =
    fillRatio === 1
      ? 100
      : STAR_MARGIN_PERCENT + fillRatio * (100 - 2 * STAR_MARGIN_PERCENT);
  return (
    <View>
      <Icon icon={StarIcon} color="primary" size="large" />
      {fillRatio > 0 && (
        <View style={[styles.fillClip, { width: `${fillPercent}%` }]}>
          <View style={styles.fill}>
            <Icon icon={StarIcon} color="primary" size="large" isFilled />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  stars: { flexDirection: 'row', paddingHorizontal: SPACING.lg },
  starTarget: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fillClip: { position: 'absolute', overflow: 'hidden' },
  fill: { width: ICON_SIZE.large },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  caption: { flexShrink: 1 },
  clearButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
  },
  // Fits "4.25" at the largest font scale, so that the buttons never move.
  value: { width: TOUCH_TARGET, pointerEvents: 'none' },
});
