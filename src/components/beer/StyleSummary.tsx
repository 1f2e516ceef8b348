import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StyleFamily } from '../../domain/catalog/styleFamilies';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BeerGlass } from './BeerGlass';
import { InsetPanel } from '../ui/Card';

const GLASS_HEIGHT = 72;

type Props = { family: StyleFamily; children?: ReactNode };

export function StyleSummary({ family, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InsetPanel style={styles.tile}>
      <View accessible style={styles.row}>
        <BeerGlass
          shape={family.glassShape}
          srm={family.srm}
          height={GLASS_HEIGHT}
        />
        <View style={styles.lines}>
          <AppText variant="label" color="onSurfaceVariant">
            {t('detail.typicalOfStyle')}
          </AppText>
          <AppText variant="title">
            {t(`styleGuide.${family.id}.summary`)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`styleGuide.${family.id}.description`)}
          </AppText>
        </View>
      </View>
      {children}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.lg, gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  lines: { flex: 1, gap: 2 },
});
