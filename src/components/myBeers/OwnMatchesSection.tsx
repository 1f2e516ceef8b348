import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import type { OwnMatches } from '../../hooks/userData/useOwnMatches';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { GroupedCard } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { UserBeerRow } from './UserBeerRow';

type Props = {
  matches: OwnMatches;
  /** The number of the catalog's matches; null while it is unknown. */
  catalogCount: number | null;
  onBeerPress: (beer: BeerSummary) => void;
  onShowAll: () => void;
};

/** "Yours", and the heading of the catalog's results that follow it. */
export function OwnMatchesSection({
  matches: { topMatches, totalCount },
  catalogCount,
  onBeerPress,
  onShowAll,
}: Props): ReactNode {
  const { t } = useTranslation();
  const catalogTitleParts = [
    t('myBeers.matches.catalogTitle'),
    catalogCount && t('beer.count', { count: catalogCount }),
  ];
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="chip"
          color="onSurfaceVariant"
          style={styles.title}
        >
          {t('myBeers.matches.title')}
        </AppText>
        {totalCount > topMatches.length && (
          <Touchable onPress={onShowAll} style={styles.showAll}>
            <AppText variant="chip" color="primary">
              {t('myBeers.matches.showAll', { total: totalCount })}
            </AppText>
          </Touchable>
        )}
      </View>
      <GroupedCard>
        {topMatches.map(item => (
          <UserBeerRow
            key={item.beer.id}
            item={item}
            isBrief
            onPress={onBeerPress}
          />
        ))}
      </GroupedCard>
      <AppText
        role="heading"
        variant="chip"
        color="onSurfaceVariant"
        style={styles.catalogTitle}
      >
        {catalogTitleParts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is the same without Show all, so that the rows do not shift.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  showAll: { justifyContent: 'center' },
  catalogTitle: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
