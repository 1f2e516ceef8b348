import { type ReactElement, type ReactNode, useCallback } from 'react';
import {
  type FlatList,
  type ListRenderItem,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import type { BeerSummary } from '../../domain/catalog/beer';
import type { StockEntry, StockStatus } from '../../domain/userData/stock';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import type { StockRowAction } from '../../hooks/userData/useStockList';
import { DURATION_MS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { StockRow } from './StockRow';

const ROW_EXIT = FadeOut.duration(DURATION_MS.short);
const ROW_TRANSITION = LinearTransition.duration(DURATION_MS.medium);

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
      <Animated.View exiting={ROW_EXIT} style={styles.row}>
        <StockRow
          entry={item}
          filter={filter}
          onPress={onBeerPress}
          onAction={onAction}
        />
      </Animated.View>
    ),
    [filter, onAction, onBeerPress],
  );
  return (
    <Animated.FlatList
      testID="stock-list"
      data={entries}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListEmptyComponent={emptyState}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      ref={ref}
      contentContainerStyle={contentContainerStyle}
      // Lets the last row scroll above the toast.
      ListFooterComponent={
        entries.length > 0 ? <View style={styles.footer} /> : null
      }
    />
  );
}

function getRowKey(entry: StockEntry): string {
  return entry.beerId;
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  footer: { height: TOUCH_TARGET },
});
