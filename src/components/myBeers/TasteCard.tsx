import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TasteSummary } from '../../domain/userData/tasteSummary';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TasteFamilyRow } from './TasteFamilyRow';

export function TasteCard({ summary }: { summary: TasteSummary }): ReactNode {
  const { t } = useTranslation();
  const { beerCount, breweryCount, families } = summary;
  const maxBeerCount = Math.max(...families.map(family => family.beerCount));
  const countTexts = [
    t('beer.count', { count: beerCount }),
    breweryCount > 0 &&
      t('myBeers.taste.breweryCount', { count: breweryCount }),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="itemTitle">
          {t('myBeers.taste.title')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {countTexts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {families.map(familySummary => (
        <TasteFamilyRow
          key={familySummary.family.id}
          summary={familySummary}
          maxBeerCount={maxBeerCount}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, marginBottom: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
