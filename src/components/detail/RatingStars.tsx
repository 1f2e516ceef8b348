import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '../../constants/userData';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { Icon } from '../ui/Icon';
import { StarIcon, XIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';

const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const MIN_WIDTH_FOR_CLEAR_BUTTON = 340;

type Props = {
  rating: number | null;
  onChange: (rating: number | null) => void;
};

/** Tapping the chosen star clears the rating, as does the button beside it. */
export function RatingStars({ rating, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useScreenLayout();
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('notes.rating')} style={styles.row}>
        {STAR_COUNTS.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === rating}
            aria-label={t('notes.stars', { count })}
            onPress={() => onChange(count === rating ? null : count)}
            style={styles.star}
          >
            <Icon
              icon={StarIcon}
              color="primary"
              size="large"
              isFilled={count <= (rating ?? 0)}
            />
          </Touchable>
        ))}
      </View>
      {rating !== null && width >= MIN_WIDTH_FOR_CLEAR_BUTTON && (
        <RoundButton
          icon={XIcon}
          label={t('notes.clearRating')}
          tone="plain"
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  star: { alignItems: 'center', justifyContent: 'center' },
});
