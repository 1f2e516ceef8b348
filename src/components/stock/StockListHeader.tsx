import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STOCK_SORTS } from '../../domain/settings';
import type { StockStatus } from '../../domain/userData/stock';
import { useSettings } from '../../hooks/settings/useSettings';
import type { StockList } from '../../hooks/userData/useStockList';
import { SPACING } from '../../theme/tokens';
import { useSortOptions } from '../beer/useSortOptions';
import { SearchRow } from '../ui/SearchRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SortButton } from '../ui/SortButton';
import { StockChipRow } from './StockChipRow';

const STATUSES: StockStatus[] = ['on_tap', 'empty'];

type Props = { list: StockList; onStatusChange: (status: StockStatus) => void };

/** The search field, sort button, status segments and chips. */
export function StockListHeader({ list, onStatusChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const sortOptions = useSortOptions(STOCK_SORTS);
  return (
    <View style={styles.header}>
      <SearchRow
        label={t('stock.search')}
        value={list.filter.searchText}
        onChangeText={list.setSearchText}
      >
        <SortButton
          title={t('stock.sort')}
          options={sortOptions}
          value={settings.stockSort}
          onChange={stockSort => changeSettings({ stockSort })}
        />
      </SearchRow>
      <View style={styles.filters}>
        <SegmentedControl
          label={t('tabs.Stock')}
          segments={STATUSES.map(value => ({
            value,
            label: t(`stock.filter.${value}`),
            count: list.matchCounts[value],
          }))}
          value={list.filter.status}
          onChange={onStatusChange}
        />
        <StockChipRow list={list} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  filters: { gap: SPACING.xs },
});
