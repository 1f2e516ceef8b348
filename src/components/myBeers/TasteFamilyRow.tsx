import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FamilySummary } from '../../domain/userData/tasteSummary';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { BeerGlass } from '../beer/BeerGlass';
import { AppText } from '../ui/AppText';
import { RatingValue } from './RatingValue';

const GLASS_HEIGHT = 30;
const BAR_HEIGHT = 10;
const MIN_RATING_WIDTH = 40;
/** Of the chart's width; the count follows the bar in the remainder. */
const MAX_BAR_PERCENT = { default: 70, narrow: 55 };

type Props = {
  summary: FamilySummary;
  /** The count that the longest bar stands for. */
  maxBeerCount: number;
};

export function TasteFamilyRow({ summary, maxBeerCount }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDecimal, formatInteger } = useFormatters();
  const { isNarrow, isLargeText } = useScreenLayout();
  const { family, beerCount, meanRating } = summary;
  const name = t(`styleGuide.${family.id}.name`);
  const rating = meanRating === null ? null : formatDecimal(meanRating);
  const maxBarPercent = MAX_BAR_PERCENT[isNarrow ? 'narrow' : 'default'];
  const barPercent = (maxBarPercent * beerCount) / maxBeerCount;
  const labelParts = [
    name,
    t('beer.count', { count: beerCount }),
    rating && t('myBeers.taste.meanRating', { rating }),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <BeerGlass
        shape={family.glassShape}
        srm={family.srm}
        height={GLASS_HEIGHT}
      />
      <View style={[styles.columns, isLargeText && styles.lines]}>
        <AppText variant="message" style={!isLargeText && styles.name}>
          {name}
        </AppText>
        <View style={[styles.chart, !isLargeText && styles.chartColumn]}>
          <View style={[styles.bar, { width: `${barPercent}%` }]} />
          <AppText variant="caption" color="onSurfaceVariant">
            {formatInteger(beerCount)}
          </AppText>
        </View>
      </View>
      <View style={styles.rating}>
        {rating !== null && <RatingValue text={rating} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  lines: { flexDirection: 'column', alignItems: 'stretch' },
  name: { flex: 2 },
  chart: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  chartColumn: { flex: 3 },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  rating: { minWidth: MIN_RATING_WIDTH },
}));
