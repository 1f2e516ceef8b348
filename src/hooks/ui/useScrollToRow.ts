import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** The layout counts as final once it has not changed for this long. */
const SETTLE_DELAY_MS = 1500;
const VIEWPORT_CENTER = 0.5;

/**
 * Centers the row at `index`, unless that is -1. The first scroll relies on
 * estimated heights, so call the returned function after each layout change.
 * `onSettled` must reset `index` to -1.
 */
export function useScrollToRow(
  listRef: RefObject<FlatList | null>,
  index: number,
  onSettled: () => void,
): () => void {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToRow = useLatestCallback(() => {
    if (index === -1) return;
    listRef.current?.scrollToIndex({
      index,
      viewPosition: VIEWPORT_CENTER,
      animated: false,
    });
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(onSettled, SETTLE_DELAY_MS);
  });

  useEffect(() => {
    scrollToRow();
    return () => clearTimeout(timeoutRef.current);
  }, [index, scrollToRow]);

  return scrollToRow;
}
