import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {
  type FlatList,
  type ListRenderItem,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import type { StockBeer } from '../../domain/userData/userBeer';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import { useScrollToRow } from '../../hooks/ui/useScrollToRow';
import { DURATION_MS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { KEYBOARD_SCROLL_PROPS } from '../ui/Screen';
import { createRowMetrics } from './rowMetrics';
import { StockRow, type StockRowProps } from './StockRow';
import { SwipeGroup } from './SwipeActions';

const ROW_EXIT = FadeOut.duration(DURATION_MS.short);
const ROW_TRANSITION = LinearTransition.duration(DURATION_MS.medium);
/** In viewport heights. Each row has gestures and vector art to mount. */
const WINDOW_SIZE = 7;

type Props = Pick<StockRowProps, 'currentDate' | 'onPress' | 'onAction'> & {
  rows: StockBeer[];
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyState: ReactElement;
  /** Its row is highlighted and kept in view until `onNewBeerShown`. */
  newBeerId: string | undefined;
  onNewBeerShown: () => void;
};

export function StockRowList({
  rows,
  header,
  emptyState,
  newBeerId,
  onNewBeerShown,
  currentDate,
  onPress,
  onAction,
}: Props): ReactNode {
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<StockBeer>>();
  const [metrics] = useState(createRowMetrics);
  const rowKeys = useMemo(() => rows.map(getRowKey), [rows]);
  const newRowIndex = newBeerId ? rowKeys.indexOf(newBeerId) : -1;
  const scrollToNewRow = useScrollToRow(ref, newRowIndex, onNewBeerShown);

  const renderRow: ListRenderItem<StockBeer> = useCallback(
    ({ item }) => (
      <Animated.View
        exiting={ROW_EXIT}
        onLayout={({ nativeEvent }) => {
          metrics.setRowHeight(getRowKey(item), nativeEvent.layout.height);
          scrollToNewRow();
        }}
        style={styles.row}
      >
        <StockRow
          item={item}
          isHighlighted={item.beer.id === newBeerId}
          currentDate={currentDate}
          onPress={onPress}
          onAction={onAction}
        />
      </Animated.View>
    ),
    [currentDate, metrics, newBeerId, onAction, onPress, scrollToNewRow],
  );

  return (
    <SwipeGroup>
      <Animated.FlatList
        ref={ref}
        testID="stock-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        getItemLayout={(_rows, index) => metrics.getRowLayout(rowKeys, index)}
        windowSize={WINDOW_SIZE}
        // On Android, clipping the header would blur its search field.
        removeClippedSubviews={false}
        itemLayoutAnimation={ROW_TRANSITION}
        skipEnteringExitingAnimations
        contentContainerStyle={contentContainerStyle}
        onContentSizeChange={scrollToNewRow}
        onTouchStart={newBeerId ? onNewBeerShown : undefined}
        {...KEYBOARD_SCROLL_PROPS}
        ListHeaderComponent={
          <View
            onLayout={({ nativeEvent }) =>
              metrics.setHeaderHeight(nativeEvent.layout.height)
            }
          >
            {header}
          </View>
        }
        ListEmptyComponent={emptyState}
        // Lets the last row scroll above the toast.
        ListFooterComponent={
          rows.length > 0 ? <View style={styles.footer} /> : null
        }
      />
    </SwipeGroup>
  );
}

function getRowKey(item: StockBeer): string {
  return item.beer.id;
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  footer: { height: TOUCH_TARGET },
});
