import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type BeerSummary, isFullBeer } from '../../domain/catalog/beer';
import { convertSrmToEbc } from '../../domain/catalog/units';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { useBeerValues } from '../../hooks/catalog/useBeerValues';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { InsetPanel } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SrmSwatch } from '../beer/SrmSwatch';

type Props = {
  beer: BeerSummary;
  /** Draws the same tiles as a skeleton, so that loading changes no size. */
  isLoading?: boolean;
};

/** A custom beer has no release year. */
export function StatTiles({ beer, isLoading = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { isNarrow, isVeryNarrow, isLargeText } = useScreenLayout();
  const values = useBeerValues(beer);
  const hasYearTile = !isCustomBeerId(beer.id);
  const isHalfWidth = hasYearTile ? isNarrow : isLargeText;
  const releaseYear = isFullBeer(beer) ? beer.releaseYear : null;
  const ebc =
    beer.srm === null
      ? null
      : t('detail.ebcValue', {
          value: formatInteger(convertSrmToEbc(beer.srm)),
        });
  const isEqualWidth = !hasYearTile && !isVeryNarrow;
  const widthStyle = isHalfWidth
    ? styles.halfWidthTile
    : isEqualWidth && styles.equalWidthTile;
  const tileProps = { style: widthStyle, isLoading };
  const Container = isLoading ? Skeleton : View;
  return (
    <Container style={[styles.tiles, isHalfWidth && styles.wrappingTiles]}>
      <StatTile {...tileProps} label={t('beer.abv')} value={values.abv} />
      <StatTile {...tileProps} label={t('beer.ibu')} value={values.ibu} />
      <StatTile
        {...tileProps}
        label={t('beer.srm')}
        value={values.srm}
        convertedValue={ebc}
      >
        {beer.srm !== null && <SrmSwatch srm={beer.srm} />}
      </StatTile>
      {hasYearTile && (
        <StatTile
          {...tileProps}
          label={t('beer.releaseYear')}
          value={releaseYear?.toString() ?? null}
        />
      )}
    </Container>
  );
}

type TileProps = {
  label: string;
  value: string | null;
  convertedValue?: string | null;
  style: StyleProp<ViewStyle>;
  isLoading: boolean;
  children?: ReactNode;
};

function StatTile({
  label,
  value,
  convertedValue = null,
  style,
  isLoading,
  children,
}: TileProps): ReactNode {
  const accessibilityProps = useFieldAccessibility(
    label,
    convertedValue ? `${value}, ${convertedValue}` : value,
  );
  return (
    <InsetPanel
      {...(isLoading ? { 'aria-hidden': true } : accessibilityProps)}
      style={[
        styles.tile,
        convertedValue !== null && styles.shrinkingTile,
        style,
      ]}
    >
      <View
        style={[styles.value, isLoading && value === null && styles.hidden]}
      >
        <AppText variant="sectionTitle" numberOfLines={1}>
          {value ?? MISSING_VALUE}
        </AppText>
        {children}
      </View>
      <AppText
        variant="label"
        color="onSurfaceVariant"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {convertedValue ? `${label} · ${convertedValue}` : label}
      </AppText>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  wrappingTiles: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, padding: SPACING.sm + 2 },
  // When the row is full, the longest caption shrinks and the values do not.
  shrinkingTile: { flexShrink: 1 },
  equalWidthTile: { flexBasis: 0 },
  halfWidthTile: { width: '45%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  hidden: { opacity: 0 },
});
