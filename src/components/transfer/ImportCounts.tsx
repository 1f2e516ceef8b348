import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan } from '../../domain/transfer/importPlan';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useColors } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { AppText } from '../ui/AppText';
import { InsetPanel } from '../ui/Card';

const COUNT_TONES = {
  newCount: 'tertiary',
  updatedCount: 'secondary',
  unchangedCount: 'neutral',
  skippedCount: 'error',
} as const;

type TileProps = { plan: ImportPlan; name: keyof typeof COUNT_TONES };

export function ImportCounts({ plan }: { plan: ImportPlan }): ReactNode {
  return (
    <View style={styles.tiles}>
      <CountTile plan={plan} name="newCount" />
      {plan.updatedCount > 0 && <CountTile plan={plan} name="updatedCount" />}
      <CountTile plan={plan} name="unchangedCount" />
      <CountTile plan={plan} name="skippedCount" />
    </View>
  );
}

function CountTile({ plan, name }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useScreenLayout();
  const label = t(`import.counts.${name}`, { count: plan[name] });
  const value = useFormatters().formatInteger(plan[name]);
  const { background, foreground } =
    TONES[plan[name] > 0 ? COUNT_TONES[name] : 'neutral'];
  const backgroundColor = useColors()[background];
  return (
    <InsetPanel
      {...useFieldAccessibility(label, value)}
      style={[
        styles.tile,
        (plan.updatedCount > 0 || isLargeText) && styles.halfWidthTile,
        { backgroundColor },
      ]}
    >
      <AppText variant="sectionTitle" color={foreground}>
        {value}
      </AppText>
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: '30%' },
  halfWidthTile: { flexBasis: '45%' },
});
