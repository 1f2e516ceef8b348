import { type ReactNode, useCallback, useEffect } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItem,
  StyleSheet,
  type ViewToken,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { BeerSummary } from '../../domain/beer';
import { GRID_GAP, useGridLayout } from '../../hooks/useGridLayout';
import { useScrollingContent } from '../../hooks/useScrollingContent';
import { KEYBOARD_SCROLL_PROPS } from '../Screen';
import { BeerCard } from './BeerCard';

type Props = Pick<
  FlatListProps<BeerSummary>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'refreshControl'
> & {
  beers: readonly BeerSummary[];
  /** The grid scrolls to its top when this changes. */
  contentKey: string;
  onBeerPress: (beer: BeerSummary) => void;
  onLastVisibleIndexChange?: (index: number) => void;
};

export function BeerGrid({
  beers,
  contentKey,
  onBeerPress,
  onLastVisibleIndexChange,
  ...listProps
}: Props): ReactNode {
  const { columnCount, cardWidth } = useGridLayout();
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<BeerSummary>>(GRID_GAP);

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey, ref]);

  const renderCard: ListRenderItem<BeerSummary> = useCallback(
    ({ item }) => (
      <BeerCard beer={item} width={cardWidth} onPress={onBeerPress} />
    ),
    [cardWidth, onBeerPress],
  );

  // onEndReached counts viewport lengths, and the paging rule counts items.
  const reportLastVisibleIndex = useLatestCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const index = viewableItems.at(-1)?.index;
      if (typeof index === 'number') onLastVisibleIndexChange?.(index);
    },
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={ref}
      testID="beer-grid"
      data={beers}
      renderItem={renderCard}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={contentContainerStyle}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={7}
      onViewableItemsChanged={reportLastVisibleIndex}
      {...KEYBOARD_SCROLL_PROPS}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: GRID_GAP } });
