import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
} from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItem,
  StyleSheet,
  View,
  type ViewToken,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { BeerSummary } from '../../domain/catalog/beer';
import { GRID_GAP, useGridLayout } from '../../hooks/catalog/useGridLayout';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import { KEYBOARD_SCROLL_PROPS } from '../ui/Screen';
import { BeerCard } from './BeerCard';

type BeerRow = BeerSummary[];

type Props = Pick<
  FlatListProps<BeerRow>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'refreshControl'
  | 'scrollEnabled'
> & {
  beers: readonly BeerSummary[];
  /** The grid scrolls to its top when this changes. */
  contentKey: string;
  onBeerPress: (beer: BeerSummary) => void;
  onLastVisibleIndexChange?: (index: number) => void;
};

// FlatList's numColumns keys a row by all of its items, so any change to a row
// would remount its cards.
function splitIntoRows(
  beers: readonly BeerSummary[],
  columnCount: number,
): BeerRow[] {
  return Array.from(
    { length: Math.ceil(beers.length / columnCount) },
    (_, index) => beers.slice(index * columnCount, (index + 1) * columnCount),
  );
}

export function BeerGrid({
  beers,
  contentKey,
  onBeerPress,
  onLastVisibleIndexChange,
  ...listProps
}: Props): ReactNode {
  const { columnCount, cardWidth, screenRowCount } = useGridLayout();
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<BeerRow>>();

  // A keystroke renders one screen of cards; the rest follow once it is shown.
  const isNewContent = useDeferredValue(contentKey) !== contentKey;
  const rows = useMemo(() => {
    const allRows = splitIntoRows(beers, columnCount);
    return isNewContent ? allRows.slice(0, screenRowCount) : allRows;
  }, [beers, columnCount, isNewContent, screenRowCount]);

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey, ref]);

  // Rows and cards are keyed by position, so a new result reuses their views.
  const renderRow: ListRenderItem<BeerRow> = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        {item.map((beer, index) => (
          <BeerCard
            key={index}
            beer={beer}
            width={cardWidth}
            onPress={onBeerPress}
          />
        ))}
      </View>
    ),
    [cardWidth, onBeerPress],
  );

  // onEndReached counts viewport lengths, and the paging rule counts items.
  const reportLastVisibleIndex = useLatestCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const rowIndex = viewableItems.at(-1)?.index;
      if (typeof rowIndex !== 'number') return;
      const endIndex = Math.min((rowIndex + 1) * columnCount, beers.length);
      onLastVisibleIndexChange?.(endIndex - 1);
    },
  );

  return (
    <FlatList
      // Another column count invalidates the measured row heights.
      key={columnCount}
      ref={ref}
      testID="beer-grid"
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={contentContainerStyle}
      initialNumToRender={screenRowCount}
      maxToRenderPerBatch={1}
      windowSize={5}
      onViewableItemsChanged={reportLastVisibleIndex}
      {...KEYBOARD_SCROLL_PROPS}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, marginBottom: GRID_GAP },
});
