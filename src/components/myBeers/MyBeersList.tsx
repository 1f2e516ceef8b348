import { type ReactElement, type ReactNode, useEffect } from 'react';
import { FlatList } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import type { UserBeer } from '../../domain/userData/userBeer';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import type { MyBeers } from '../../hooks/userData/useMyBeers';
import { UnreadableDataNotice } from '../transfer/UnreadableDataNotice';
import { GroupedCardCell } from '../ui/Card';
import { KEYBOARD_SCROLL_PROPS } from '../ui/Screen';
import { TasteCard } from './TasteCard';
import { UserBeerRow } from './UserBeerRow';

/** In viewport heights. The default of 21 would mount about 170 drawn labels. */
const WINDOW_SIZE = 7;

type Props = {
  myBeers: MyBeers;
  emptyState: ReactElement;
  onBeerPress: (beer: BeerSummary) => void;
};

export function MyBeersList({
  myBeers: { query, itemsBySegment, tasteSummary },
  emptyState,
  onBeerPress,
}: Props): ReactNode {
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<UserBeer>>();
  const items = itemsBySegment[query.segment];

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, ref]);

  return (
    <FlatList
      ref={ref}
      testID="my-beers-list"
      data={items}
      keyExtractor={item => item.beer.id}
      renderItem={({ item, index }) => (
        <GroupedCardCell
          isFirst={index === 0}
          isLast={index === items.length - 1}
        >
          <UserBeerRow item={item} onPress={onBeerPress} />
        </GroupedCardCell>
      )}
      ListHeaderComponent={
        <>
          <UnreadableDataNotice />
          {tasteSummary && <TasteCard summary={tasteSummary} />}
        </>
      }
      ListEmptyComponent={emptyState}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={contentContainerStyle}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}
