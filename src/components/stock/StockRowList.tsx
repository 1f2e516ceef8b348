import { type ReactElement, type ReactNode, useCallback } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import type { StockEntry, StockStatus } from '../../domain/userData/stock';
import { type ListRow, useExitingRows } from '../../hooks/ui/useExitingRows';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import type { StockRowAction } from '../../hooks/userData/useStockList';
import { TOUCH_TARGET } from '../../theme/tokens';
import { StockRow } from './StockRow';

type Props = {
  entries: StockEntry[];
  filter: StockStatus;
  emptyState: ReactElement;
  onBeerPress: (beer: BeerSummary) => void;
  onAction: (action: StockRowAction, entry: StockEntry) => void;
};

export function StockRowList({
  entries,
  filter,
  emptyState,
  onBeerPress,
  onAction,
}: Props): ReactNode {
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<ListRow>>();
  const rows = useExitingRows(entries);
  const renderRow: ListRenderItem<ListRow> = useCallback(
    ({ item }) => (
      <StockRow
        entry={item.entry}
        isExiting={item.isExiting}
        filter={filter}
        onPress={onBeerPress}
        onAction={onAction}
      />
    ),
    [filter, onAction, onBeerPress],
  );
  return (
    <FlatList
      testID="stock-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={3}
      ref={ref}
      contentContainerStyle={contentContainerStyle}
      // Room to scroll the last row clear of the toast.
      ListFooterComponent={
        rows.length > 0 ? <View style={styles.footer} /> : null
      }
    />
  );
}

function getRowKey({ entry }: ListRow): string {
  return entry.beerId;
}

const styles = StyleSheet.create({
  footer: { height: TOUCH_TARGET },
});
