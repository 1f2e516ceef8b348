import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerCaption } from '../../hooks/catalog/useBeerCaption';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** "brewery · style · ABV". If it is too long, it wraps after the brewery. */
export function StockRowCaption({ beer }: { beer: BeerSummary }): ReactNode {
  const styleAndAbv = useBeerCaption({ ...beer, breweryName: null });
  const textProps = {
    variant: 'caption',
    color: 'onSurfaceVariant',
    numberOfLines: 2,
    style: styles.part,
  } as const;
  return (
    <View style={styles.caption}>
      {beer.breweryName !== null && (
        <AppText {...textProps}>
          {styleAndAbv ? `${beer.breweryName}\u00a0·` : beer.breweryName}
        </AppText>
      )}
      {styleAndAbv !== '' && <AppText {...textProps}>{styleAndAbv}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  part: { flexShrink: 1 },
});
