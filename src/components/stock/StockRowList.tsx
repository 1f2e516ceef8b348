import { type ReactElement, type ReactNode, useCallback } from 'react';
import {
  type FlatList,
  type ListRenderItem,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { BeerSummary } from '../../domain/beer';
import type { StockEntry, StockStatus } from '../../domain/stock';
import { useScrollingContent } from '../../hooks/useScrollingContent';
import type { StockRowAction } from '../../hooks/useStockList';
import { DURATION_MS, TOUCH_TARGET } from '../../theme/tokens';
import { StockRow } from './StockRow';

const ROW_SHIFT = LinearTransition.duration(DURATION_MS.medium);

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
    useScrollingContent<FlatList<StockEntry>>();
  const renderRow: ListRenderItem<StockEntry> = useCallback(
    ({ item }) => (
      <StockRow
        entry={item}
        filter={filter}
        onPress={onBeerPress}
        onAction={onAction}
      />
    ),
    [filter, onAction, onBeerPress],
  );
  return (
    <Animated.FlatList
      // A new filter starts a new list, at its top and with no exit animations.
      key={filter}
      skipEnteringExitingAnimations
      testID="stock-list"
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderRow}
      itemLayoutAnimation={ROW_SHIFT}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={3}
      ref={ref}
      contentContainerStyle={contentContainerStyle}
      // Room to scroll the last row clear of the toast.
      ListFooterComponent={
        entries.length > 0 ? <View style={styles.footer} /> : null
      }
    />
  );
}

function getEntryKey(entry: StockEntry): string {
  return entry.beerId;
}

const styles = StyleSheet.create({
  footer: { height: TOUCH_TARGET },
});
