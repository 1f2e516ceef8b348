import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type Beer,
  INGREDIENT_KINDS,
  type Ingredient,
  type IngredientKind,
} from '../../domain/catalog/beer';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { INGREDIENT_ICONS } from '../beer/ingredientIcons';
import { AppText } from '../ui/AppText';
import { GroupedCard } from '../ui/Card';
import { Chip, ChipRow } from '../ui/Chip';
import type { IconComponent } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { FlaskConicalIcon } from '../ui/icons';
import { DetailSection } from './DetailSection';

export function BrewingSection({ beer }: { beer: Beer }): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailSection title={t('detail.brewing')}>
      <GroupedCard>
        <TextRow
          icon={FlaskConicalIcon}
          label={t('detail.fermentation')}
          value={beer.fermentation}
        />
        {INGREDIENT_KINDS.map(kind => (
          <IngredientRow
            key={kind}
            kind={kind}
            ingredients={beer.ingredients.filter(
              ingredient => ingredient.kind === kind,
            )}
          />
        ))}
      </GroupedCard>
    </DetailSection>
  );
}

type TextRowProps = {
  icon: IconComponent;
  label: string;
  value: string | null;
};

function TextRow({ icon, label, value }: TextRowProps): ReactNode {
  return (
    <IconRow icon={icon} {...useFieldAccessibility(label, value)}>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText>{value ?? MISSING_VALUE}</AppText>
    </IconRow>
  );
}

type IngredientRowProps = { kind: IngredientKind; ingredients: Ingredient[] };

/** Each ingredient opens the list of the beers that have it. */
function IngredientRow({ kind, ingredients }: IngredientRowProps): ReactNode {
  const { t } = useTranslation();
  const { openFilteredList } = useOpenScreen();
  const icon = INGREDIENT_ICONS[kind];
  const label = t(`detail.ingredients.${kind}`);
  if (ingredients.length === 0) {
    return <TextRow icon={icon} label={label} value={null} />;
  }
  return (
    <IconRow icon={icon}>
      <AppText variant="label" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <ChipRow>
        {ingredients.map(({ name, amount }, index) => (
          <Chip
            key={index}
            label={name}
            aria-label={[label, name, amount].filter(Boolean).join(', ')}
            trailing={
              amount !== null && (
                <AppText
                  variant="caption"
                  color="onSurfaceVariant"
                  style={styles.amount}
                >
                  {amount}
                </AppText>
              )
            }
            onPress={() =>
              openFilteredList({ type: 'ingredient', value: name, name })
            }
          />
        ))}
      </ChipRow>
    </IconRow>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, marginLeft: SPACING.xs / 2 },
  label: { marginBottom: SPACING.xs },
});
