import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

type ScrollHandlers = Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'>;

/**
 * Scrolls to the top for a new `contentKey`, and back to the earlier offset for
 * the content that temporary content, such as a search, had replaced.
 */
export function useScrollRestoration(
  listRef: RefObject<FlatList | null>,
  contentKey: string,
  isTemporary: boolean,
): ScrollHandlers {
  const savedPosition = useRef({ contentKey, offset: 0 });
  const pendingOffset = useRef<number | null>(null);

  useLayoutEffect(() => {
    const saved = savedPosition.current;
    const offset = saved.contentKey === contentKey ? saved.offset : 0;
    if (!isTemporary) savedPosition.current = { contentKey, offset };
    pendingOffset.current = offset > 0 ? offset : null;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [contentKey, isTemporary, listRef]);

  return {
    onScroll: ({ nativeEvent }) => {
      if (isTemporary) return;
      const offset = nativeEvent.contentOffset.y;
      savedPosition.current = { contentKey, offset };
      if (offset === pendingOffset.current) pendingOffset.current = null;
    },
    // The first scroll command can be clamped to the previous content's height.
    onContentSizeChange: () => {
      const offset = pendingOffset.current;
      pendingOffset.current = null;
      if (offset === null) return;
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
  };
}
