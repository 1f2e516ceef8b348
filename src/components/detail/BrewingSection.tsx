import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type Beer,
  INGREDIENT_KINDS,
  type Ingredient,
  type IngredientKind,
} from '../../domain/catalog/beer';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { GroupedCard } from '../ui/Card';
import type { IconComponent } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import {
  DropletsIcon,
  FlaskConicalIcon,
  HopIcon,
  MicroscopeIcon,
  WheatIcon,
} from '../ui/icons';
import { DetailSection } from './DetailSection';

const INGREDIENT_ICONS: Record<IngredientKind, IconComponent> = {
  malt: WheatIcon,
  hops: HopIcon,
  yeast: MicroscopeIcon,
  other: DropletsIcon,
};

export function BrewingSection({ beer }: { beer: Beer }): ReactNode {
  const { t } = useTranslation();
  const { fermentation, ingredients } = beer;
  return (
    <DetailSection title={t('detail.brewing')}>
      <GroupedCard>
        <BrewingRow
          icon={FlaskConicalIcon}
          label={t('detail.fermentation')}
          lines={fermentation ? [{ name: fermentation, amount: null }] : []}
        />
        {INGREDIENT_KINDS.map(kind => (
          <BrewingRow
            key={kind}
            icon={INGREDIENT_ICONS[kind]}
            label={t(`detail.ingredients.${kind}`)}
            lines={ingredients.filter(ingredient => ingredient.kind === kind)}
          />
        ))}
      </GroupedCard>
    </DetailSection>
  );
}

type RowProps = {
  icon: IconComponent;
  label: string;
  lines: Omit<Ingredient, 'kind'>[];
};

function BrewingRow({ icon, label, lines }: RowProps): ReactNode {
  const accessibleValue = lines
    .map(({ name, amount }) => (amount ? `${name} ${amount}` : name))
    .join(', ');
  return (
    <IconRow
      icon={icon}
      {...useFieldAccessibility(label, accessibleValue || null)}
    >
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      {lines.length === 0 && <AppText>{MISSING_VALUE}</AppText>}
      {lines.map(({ name, amount }, index) => (
        <View key={index} style={styles.line}>
          <AppText style={styles.name}>{name}</AppText>
          {amount !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {amount}
            </AppText>
          )}
        </View>
      ))}
    </IconRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
});
