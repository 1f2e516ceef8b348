const DEFAULT_ROW_HEIGHT = 120;

type RowLayout = { index: number; offset: number; length: number };

/**
 * Supplies `getItemLayout` for rows of varying height. Without it, a FlatList
 * reaches a distant row only by mounting every row before it.
 */
export type RowMetrics = {
  setHeaderHeight: (height: number) => void;
  setRowHeight: (rowKey: string, height: number) => void;
  /** A row that was never mounted counts as high as the first measured one. */
  getRowLayout: (rowKeys: readonly string[], index: number) => RowLayout;
};

export function createRowMetrics(): RowMetrics {
  const heightsByKey = new Map<string, number>();
  let headerHeight = 0;
  let estimatedHeight: number | undefined;
  let cache: { rowKeys: readonly string[]; layouts: RowLayout[] } | undefined;

  function computeLayouts(rowKeys: readonly string[]): RowLayout[] {
    let endOffset = headerHeight;
    return rowKeys.map((key, index) => {
      const length =
        heightsByKey.get(key) ?? estimatedHeight ?? DEFAULT_ROW_HEIGHT;
      endOffset += length;
      return { index, offset: endOffset - length, length };
    });
  }

  return {
    setHeaderHeight(height) {
      headerHeight = height;
      cache = undefined;
    },
    setRowHeight(rowKey, height) {
      // A row of a hidden screen can report a height of 0.
      if (height === 0) return;
      estimatedHeight ??= height;
      heightsByKey.set(rowKey, height);
      cache = undefined;
    },
    getRowLayout(rowKeys, index) {
      if (cache?.rowKeys !== rowKeys) {
        cache = { rowKeys, layouts: computeLayouts(rowKeys) };
      }
      return cache.layouts[index] ?? { index, offset: 0, length: 0 };
    },
  };
}
