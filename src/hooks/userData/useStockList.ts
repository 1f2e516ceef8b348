import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { StockEntry, StockStatus } from '../../domain/userData/stock';
import { sortNewestFirst } from '../../domain/timestamp';
import type { LoadStatus } from '../../stores/userData/userDataStore';
import { useStockActions } from './useStockActions';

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

  const list = useMemo(() => {
    const allEntries = sortNewestFirst(entries.values());
    const onTapCount = allEntries.filter(entry => entry.quantity > 0).length;
    return {
      entries: allEntries.filter(entry => entry.status === filter),
      entryCounts: { on_tap: onTapCount, empty: entries.size - onTapCount },
      totalQuantity: allEntries.reduce((sum, entry) => sum + entry.quantity, 0),
    };
  }, [entries, filter]);

  const runAction = useCallback(
    (action: StockRowAction, entry: StockEntry) => {
      const { beerId } = entry;
      if (action === 'refill' || action === 'remove') {
        setPrompt({ action, entry });
        return;
      }
      void actions[action](beerId);
    },
    [actions],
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
