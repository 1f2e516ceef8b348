import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_IMAGE_ASPECT_RATIO } from '../../constants/layout';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerValues } from '../../hooks/catalog/useBeerValues';
import { useUserBeer } from '../../hooks/userData/useUserBeers';
import { useUserBeerTexts } from '../../hooks/userData/useUserBeerTexts';
import { MISSING_VALUE } from '../../i18n/formatters';
import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { BeerImage } from '../beer/BeerImage';
import { BeerIcon, CheckIcon, StarIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';

/** Below this width, a word such as "Dunkelweizen" needs the smaller size. */
const NARROW_CARD_WIDTH = 150;

type Props = {
  beer: BeerSummary;
  width: number;
  onPress: (beer: BeerSummary) => void;
};

export const BeerCard = memo(function BeerCard({
  beer,
  width,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onTap, rating, ratingAccessibilityLabel, tasted } = useUserBeerTexts(
    useUserBeer(beer.id),
  );
  const { abv, ibu } = useBeerValues(beer);

  const abvText = t('beer.abvValue', { value: abv ?? MISSING_VALUE });
  const ibuText = t('beer.ibuValue', { value: ibu ?? MISSING_VALUE });
  const labelParts = [
    beer.name,
    beer.breweryName,
    abv ? abvText : `${t('beer.abv')} ${t('common.notAvailable')}`,
    ibu ? ibuText : `${t('beer.ibu')} ${t('common.notAvailable')}`,
    onTap,
    ratingAccessibilityLabel ?? tasted,
  ];
  const imageWidth = width - 2 * BORDER_WIDTH;

  return (
    <Touchable
      testID="beer-card"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(beer)}
      style={[styles.card, { width }]}
    >
      <BeerImage
        beer={beer}
        width={imageWidth}
        height={imageWidth / CARD_IMAGE_ASPECT_RATIO}
      />
      {(onTap !== null || tasted !== null) && (
        <View style={[styles.badges, styles.imageBadges]}>
          {onTap !== null && (
            <Badge tone="tertiary" icon={CheckIcon} label={onTap} />
          )}
          {tasted !== null && (
            <Badge
              tone="surface"
              icon={rating === null ? BeerIcon : StarIcon}
              label={rating ?? tasted}
            />
          )}
        </View>
      )}
      <View style={styles.body}>
        <AppText
          variant={width < NARROW_CARD_WIDTH ? 'narrowItemTitle' : 'itemTitle'}
          numberOfLines={2}
        >
          {beer.name}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.brewery}
        >
          {beer.breweryName ?? MISSING_VALUE}
        </AppText>
        <View style={styles.badges}>
          <Badge tone="primary" label={abvText} />
          <Badge label={ibuText} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  body: { flexGrow: 1, padding: SPACING.md, paddingRight: SPACING.sm },
  // Grows, so that the badges of a row align under names of unequal height.
  brewery: { flexGrow: 1, marginBottom: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  imageBadges: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
  },
}));
