import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Beer } from '../../domain/catalog/beer';
import { findGlassShape } from '../../domain/catalog/glassShape';
import {
  getDrawingSrm,
  getStyleGlassShape,
} from '../../domain/catalog/styleGuide';
import { convertCelsiusToFahrenheit } from '../../domain/catalog/units';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BeerGlass } from '../beer/BeerGlass';
import { InsetPanel } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ThermometerIcon } from '../ui/icons';
import { DetailSection } from './DetailSection';

const GLASS_HEIGHT = 42;

export function ServingSection({ beer }: { beer: Beer }): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { servingTempC, glassware } = beer;
  const temperature =
    servingTempC === null
      ? null
      : t('beer.temperatureValue', { value: formatInteger(servingTempC) });
  const fahrenheit =
    servingTempC === null
      ? null
      : t('detail.fahrenheitValue', {
          value: formatInteger(convertCelsiusToFahrenheit(servingTempC)),
        });
  return (
    <DetailSection title={t('detail.serving')}>
      <View style={styles.tiles}>
        <ServingTile
          label={t('detail.temperature')}
          value={temperature}
          convertedValue={fahrenheit}
        >
          <Icon icon={ThermometerIcon} color="primary" size="large" />
        </ServingTile>
        <ServingTile label={t('detail.glassware')} value={glassware}>
          <BeerGlass
            shape={
              findGlassShape(glassware ?? '') ?? getStyleGlassShape(beer.style)
            }
            srm={glassware === null ? null : getDrawingSrm(beer)}
            height={GLASS_HEIGHT}
          />
        </ServingTile>
      </View>
    </DetailSection>
  );
}

type TileProps = {
  label: string;
  value: string | null;
  convertedValue?: string | null;
  children: ReactNode;
};

function ServingTile({
  label,
  value,
  convertedValue,
  children,
}: TileProps): ReactNode {
  const accessibleValue = convertedValue
    ? `${value}, ${convertedValue}`
    : value;
  return (
    <InsetPanel
      {...useFieldAccessibility(label, accessibleValue)}
      style={styles.tile}
    >
      {children}
      <View style={styles.lines}>
        <View style={styles.values}>
          <AppText variant="itemTitle">{value ?? MISSING_VALUE}</AppText>
          {convertedValue && (
            <AppText variant="caption" color="onSurfaceVariant">
              {convertedValue}
            </AppText>
          )}
        </View>
        <AppText variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      </View>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  lines: { flexShrink: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
