import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan } from '../../domain/transfer/importPlan';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { describeResult } from '../../i18n/importText';
import { SPACING } from '../../theme/tokens';
import { LabelArt } from '../beer/LabelArt';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { CheckIcon } from '../ui/icons';
import { ImportLayout } from './ImportLayout';

/** The first beer stands in the middle. */
const CANS = [
  { beerIndex: 1, height: 100 },
  { beerIndex: 0, height: 140 },
  { beerIndex: 2, height: 100 },
];

type Props = {
  plan: ImportPlan;
  onOpenStock: () => void;
  onOpenMyBeers: () => void;
  onUndo: () => void;
};

export function ImportResult({
  plan,
  onOpenStock,
  onOpenMyBeers,
  onUndo,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { beers, stockChanges, updatedCount } = plan;
  const title = describeResult(t, plan);
  const quantity = stockChanges.reduce(
    (sum, { entry }) => sum + entry.quantity,
    0,
  );
  useAnnouncement(title);
  return (
    <ImportLayout
      primaryButton={
        stockChanges.length > 0
          ? { label: t('import.result.openStock'), onPress: onOpenStock }
          : { label: t('import.result.openMyBeers'), onPress: onOpenMyBeers }
      }
      secondaryButton={{ label: t('import.result.undo'), onPress: onUndo }}
    >
      <View style={styles.result}>
        <View style={styles.cans}>
          {beers.length === 0 && <IconCircle icon={CheckIcon} tone="primary" />}
          {CANS.map(({ beerIndex, height }) => {
            const beer = beers[beerIndex]?.beer;
            return (
              beer && (
                <LabelArt
                  key={beer.id}
                  name={beer.name}
                  breweryName={beer.breweryName}
                  height={height}
                />
              )
            );
          })}
        </View>
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </AppText>
        {quantity > 0 && (
          <AppText color="onSurfaceVariant" style={styles.message}>
            {`${t('stock.readyToPour', { count: quantity })}.`}
          </AppText>
        )}
        <AppText color="onSurfaceVariant" style={styles.message}>
          {updatedCount > 0
            ? t('import.result.updated', { count: updatedCount })
            : t('import.result.nothingChanged')}
        </AppText>
      </View>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  cans: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { textAlign: 'center', marginVertical: SPACING.sm },
  message: { textAlign: 'center' },
});
