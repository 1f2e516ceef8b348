import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  type BeerFilters,
  countActiveFilters,
} from '../../domain/catalog/beerFilters';
import { useCompleteCatalog } from '../../hooks/catalog/useCompleteCatalog';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SlidersHorizontalIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { FilterSheet } from './FilterSheet';

type Props = { filters: BeerFilters; onChange: (filters: BeerFilters) => void };

/** Opens the filter sheet, and shows how many filters are active. */
export const FilterButton = memo(function FilterButton({
  filters,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startPass } = useCompleteCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countActiveFilters(filters);

  function openSheet(): void {
    Keyboard.dismiss();
    startPass();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <RoundButton
        icon={SlidersHorizontalIcon}
        label={
          count > 0 ? t('filters.activeCount', { count }) : t('filters.title')
        }
        tone={count > 0 ? 'secondary' : 'neutral'}
        onPress={openSheet}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText variant="label" color="onPrimary" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
      {isSheetOpen && (
        <FilterSheet
          initialFilters={filters}
          onApply={onChange}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  count: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    width: SPACING.gutter,
    height: SPACING.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
