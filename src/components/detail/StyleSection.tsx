import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findStyleFamily } from '../../domain/catalog/styleGuide';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { StyleSummary } from '../beer/StyleSummary';
import { DetailSection } from './DetailSection';

const FOOD_KEYS = ['first', 'second', 'third'] as const;

type Props = { beerStyle: string | null };

export function StyleSection({ beerStyle }: Props): ReactNode {
  const { t } = useTranslation();
  const family = findStyleFamily(beerStyle);
  if (!family) return null;
  return (
    <DetailSection title={t('detail.aboutStyle')}>
      <StyleSummary family={family}>
        <View accessible style={styles.pairings}>
          <AppText variant="label" color="onSurfaceVariant">
            {t('detail.typicalFoods')}
          </AppText>
          <View style={styles.foods}>
            {FOOD_KEYS.map(key => (
              <Badge
                key={key}
                tone="surface"
                label={t(`styleGuide.${family.id}.foods.${key}`)}
              />
            ))}
          </View>
        </View>
      </StyleSummary>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  pairings: { gap: SPACING.sm },
  foods: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
