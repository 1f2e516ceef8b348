import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { StockEntry, StockStatus } from '../../domain/userData/stock';
import { sortNewestFirst } from '../../domain/timestamp';
import type { LoadStatus } from '../../stores/userData/userDataStore';
import { useStockActions } from './useStockActions';
import { useTemporaryState } from '../ui/useTemporaryState';

/** How long a row stays in place after its last bottle is taken. */
const ROW_RETENTION_MS = 1000;
const NO_IDS: readonly string[] = [];

export type StockRowAction = 'decrement' | 'markEmpty' | 'refill' | 'remove';
type StockPrompt = { action: 'refill' | 'remove'; entry: StockEntry };

type StockList = {
  status: LoadStatus;
  hasUnreadableData: boolean;
  reload: () => void;
  /** The entries under the chosen filter, newest first. */
  entries: StockEntry[];
  entryCounts: Record<StockStatus, number>;
  totalQuantity: number;
  runAction: (action: StockRowAction, entry: StockEntry) => void;
  /** The action that is waiting for its sheet or dialog. */
  prompt: StockPrompt | null;
  closePrompt: () => void;
};

export function useStockList(filter: StockStatus): StockList {
  const { stockStore } = useStores();
  const { entries, status, hasUnreadableData } = useStore(stockStore);
  const actions = useStockActions();
  const [prompt, setPrompt] = useState<StockPrompt | null>(null);
  // If the row left at once, a second tap would land on the next row's button.
  const [retainedIds, setRetainedIds] = useTemporaryState(
    NO_IDS,
    ROW_RETENTION_MS,
  );

  const list = useMemo(() => {
    const allEntries = sortNewestFirst(entries.values());
    const onTapCount = allEntries.filter(entry => entry.quantity > 0).length;
    return {
      entries: allEntries.filter(
        entry =>
          entry.status === filter ||
          (filter === 'on_tap' && retainedIds.includes(entry.beerId)),
      ),
      entryCounts: { on_tap: onTapCount, empty: entries.size - onTapCount },
      totalQuantity: allEntries.reduce((sum, entry) => sum + entry.quantity, 0),
    };
  }, [entries, filter, retainedIds]);

  const runAction = useCallback(
    (action: StockRowAction, entry: StockEntry) => {
      const { beerId } = entry;
      if (action === 'refill' || action === 'remove') {
        setPrompt({ action, entry });
        return;
      }
      void actions[action](beerId);
      const isEmpty = stockStore.getState().entries.get(beerId)?.quantity === 0;
      if (action === 'decrement' && isEmpty) {
        setRetainedIds(ids => [...ids, beerId]);
      }
    },
    [actions, setRetainedIds, stockStore],
  );

  return {
    ...list,
    status,
    hasUnreadableData,
    reload: stockStore.loadEntries,
    runAction,
    prompt,
    closePrompt: () => setPrompt(null),
  };
}
