import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type BeerSummary, isFullBeer } from '../../domain/catalog/beer';
import { convertSrmToEbc } from '../../domain/catalog/units';
import { useBeerValues } from '../../hooks/catalog/useBeerValues';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { InsetPanel } from '../ui/Card';
import { SrmSwatch } from '../beer/SrmSwatch';

/** The release year is left out for a beer that has no catalog record. */
export function StatTiles({ beer }: { beer: BeerSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { isNarrow } = useScreenLayout();
  const values = useBeerValues(beer);
  const ebc =
    beer.srm === null
      ? null
      : t('detail.ebcValue', {
          value: formatInteger(convertSrmToEbc(beer.srm)),
        });
  return (
    <View style={[styles.tiles, isNarrow && styles.wrappingTiles]}>
      <StatTile label={t('beer.abv')} value={values.abv} />
      <StatTile label={t('beer.ibu')} value={values.ibu} />
      <StatTile label={t('beer.srm')} value={values.srm} convertedValue={ebc}>
        {beer.srm !== null && <SrmSwatch srm={beer.srm} />}
      </StatTile>
      {isFullBeer(beer) && (
        <StatTile
          label={t('beer.releaseYear')}
          value={beer.releaseYear?.toString() ?? null}
        />
      )}
    </View>
  );
}

type TileProps = {
  label: string;
  value: string | null;
  convertedValue?: string | null;
  children?: ReactNode;
};

function StatTile({
  label,
  value,
  convertedValue = null,
  children,
}: TileProps): ReactNode {
  const { isNarrow } = useScreenLayout();
  const accessibleValue = convertedValue
    ? `${value}, ${convertedValue}`
    : value;
  return (
    <InsetPanel
      {...useFieldAccessibility(label, accessibleValue)}
      style={[
        styles.tile,
        convertedValue !== null && styles.shrinkingTile,
        isNarrow && styles.halfWidthTile,
      ]}
    >
      <View style={styles.value}>
        <AppText variant="sectionTitle">{value ?? MISSING_VALUE}</AppText>
        {children}
      </View>
      <AppText variant="label" color="onSurfaceVariant">
        {convertedValue ? `${label} · ${convertedValue}` : label}
      </AppText>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  wrappingTiles: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, paddingVertical: SPACING.sm + 2 },
  // When the row is full, the longest caption wraps and the values do not.
  shrinkingTile: { flexShrink: 1 },
  halfWidthTile: { minWidth: '45%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
