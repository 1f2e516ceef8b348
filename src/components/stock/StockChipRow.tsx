import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockList } from '../../hooks/userData/useStockList';
import { Chip, ScrollingChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { HourglassIcon } from '../ui/icons';

/** Drink soon and at most one location can be selected together. */
export function StockChipRow({ list }: { list: StockList }): ReactNode {
  const { t } = useTranslation();
  const { drinkSoonCount, locations } = list.chips;
  const { isDrinkSoon } = list.filter;
  if (drinkSoonCount === null && locations.length === 0) return null;

  return (
    <ScrollingChipRow>
      {drinkSoonCount !== null && (
        <Chip
          role="checkbox"
          aria-checked={isDrinkSoon}
          isFilled={isDrinkSoon}
          label={t('stock.drinkSoon')}
          count={drinkSoonCount}
          leading={<Icon icon={HourglassIcon} size="medium" />}
          onPress={() => list.selectChips({ isDrinkSoon: !isDrinkSoon })}
        />
      )}
      {locations.map(({ name, count, isSelected }) => (
        <Chip
          key={name}
          role="checkbox"
          aria-checked={isSelected}
          isFilled={isSelected}
          label={name}
          count={count}
          onPress={() =>
            list.selectChips({ location: isSelected ? null : name })
          }
        />
      ))}
    </ScrollingChipRow>
  );
}
