import { memo, type ReactNode, useCallback, useMemo } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItem,
  StyleSheet,
  View,
  type ViewToken,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { type BeerSummary, hasSameSummary } from '../../domain/catalog/beer';
import { GRID_GAP, useGridLayout } from '../../hooks/catalog/useGridLayout';
import { useScrollRestoration } from '../../hooks/ui/useScrollRestoration';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import { KEYBOARD_SCROLL_PROPS } from '../ui/Screen';
import { BeerCard } from './BeerCard';

type GridRow = BeerSummary[];

type Props = Pick<
  FlatListProps<GridRow>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'refreshControl'
  | 'scrollEnabled'
> & {
  beers: readonly BeerSummary[];
  /** The grid scrolls to its top when this changes. */
  contentKey: string;
  /** After this content, the previous one returns at its scroll offset. */
  isTemporary?: boolean;
  onBeerPress: (beer: BeerSummary) => void;
  onLastVisibleIndexChange?: (index: number) => void;
};

// FlatList's numColumns keys a row by all of its items, so any change to a row
// would remount its cards.
function splitIntoRows(
  beers: readonly BeerSummary[],
  columnCount: number,
): GridRow[] {
  return Array.from(
    { length: Math.ceil(beers.length / columnCount) },
    (_, index) => beers.slice(index * columnCount, (index + 1) * columnCount),
  );
}

const getRowKey = (row: GridRow) => row[0]?.id ?? '';

// Each response replaces its beers' objects, usually with the same values.
const GridCard = memo(
  BeerCard,
  (previous, next) =>
    previous.width === next.width &&
    previous.onPress === next.onPress &&
    hasSameSummary(previous.beer, next.beer),
);

export function BeerGrid({
  beers,
  contentKey,
  isTemporary = false,
  onBeerPress,
  onLastVisibleIndexChange,
  ...listProps
}: Props): ReactNode {
  const { columnCount, cardWidth, screenRowCount } = useGridLayout();
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<GridRow>>();

  const scrollHandlers = useScrollRestoration(ref, contentKey, isTemporary);
  const rows = useMemo(
    () => splitIntoRows(beers, columnCount),
    [beers, columnCount],
  );

  const renderRow: ListRenderItem<GridRow> = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        {item.map(beer => (
          <GridCard
            key={beer.id}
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
      keyExtractor={getRowKey}
      renderItem={renderRow}
      contentContainerStyle={contentContainerStyle}
      initialNumToRender={screenRowCount}
      onViewableItemsChanged={reportLastVisibleIndex}
      {...scrollHandlers}
      {...KEYBOARD_SCROLL_PROPS}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, marginBottom: GRID_GAP },
});
