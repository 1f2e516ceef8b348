import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BEER_SORTS,
  type BeerFilters,
  DEFAULT_FILTERS,
  RANGE_FIELDS,
  RANGE_LEVELS,
  type RangeLevel,
} from '../../domain/catalog/beerFilters';
import { SPACING } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';
import { Chip, ChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { LabeledGroup } from '../ui/LabeledGroup';
import { SrmSwatch } from '../beer/SrmSwatch';

const SWATCH_SRM: Record<RangeLevel, number> = { low: 4, medium: 12, high: 30 };

type Props = {
  initialFilters: BeerFilters;
  onApply: (filters: BeerFilters) => void;
  onClosed: () => void;
};

export function FilterSheet({
  initialFilters,
  onApply,
  onClosed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialFilters);

  function resetFilters(): void {
    setDraft(DEFAULT_FILTERS);
    onApply(DEFAULT_FILTERS);
  }

  return (
    <BottomSheet
      title={t('filters.title')}
      secondaryButton={{
        label: t('filters.reset'),
        onPress: resetFilters,
      }}
      confirmButton={{
        label: t('filters.apply'),
        onPress: () => onApply(draft),
      }}
      onClosed={onClosed}
    >
      <View style={styles.groups}>
        <LabeledGroup label={t('filters.sort.title')}>
          <ChipRow>
            {BEER_SORTS.map(sort => (
              <FilterChip
                key={sort}
                role="radio"
                label={t(`filters.sort.${sort}`)}
                isChecked={draft.sort === sort}
                onPress={() => setDraft({ ...draft, sort })}
              />
            ))}
          </ChipRow>
        </LabeledGroup>
        {RANGE_FIELDS.map(field => (
          <LabeledGroup key={field} label={t(`filters.${field}.title`)}>
            <ChipRow>
              {RANGE_LEVELS.map(level => (
                <FilterChip
                  key={level}
                  role="checkbox"
                  label={t(`filters.${field}.${level}`)}
                  swatchSrm={field === 'srm' ? SWATCH_SRM[level] : undefined}
                  isChecked={draft[field] === level}
                  onPress={() =>
                    setDraft({
                      ...draft,
                      [field]: draft[field] === level ? null : level,
                    })
                  }
                />
              ))}
            </ChipRow>
          </LabeledGroup>
        ))}
      </View>
    </BottomSheet>
  );
}

type FilterChipProps = {
  role: 'radio' | 'checkbox';
  label: string;
  swatchSrm?: number;
  isChecked: boolean;
  onPress: () => void;
};

function FilterChip({
  swatchSrm,
  isChecked,
  ...chipProps
}: FilterChipProps): ReactNode {
  return (
    <Chip
      aria-checked={isChecked}
      isFilled={isChecked}
      leading={
        <>
          {isChecked && <Icon icon={CheckIcon} size="small" />}
          {swatchSrm !== undefined && <SrmSwatch srm={swatchSrm} />}
        </>
      }
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.md, paddingTop: SPACING.md },
});
