import { useCallback, useState } from 'react';

import type { StockEntry } from '../../domain/userData/stock';
import { useStockActions } from './useStockActions';

export type StockRowAction = 'markEmpty' | 'refill' | 'remove';

type StockPrompt = { action: 'refill' | 'remove'; entry: StockEntry };

type StockRowActions = {
  runAction: (action: StockRowAction, entry: StockEntry) => void;
  /** The action whose sheet or dialog is open. */
  prompt: StockPrompt | null;
  closePrompt: () => void;
};

export function useStockRowActions(): StockRowActions {
  const { markEmpty } = useStockActions();
  const [prompt, setPrompt] = useState<StockPrompt | null>(null);
  const runAction = useCallback(
    (action: StockRowAction, entry: StockEntry) => {
      if (action === 'markEmpty') void markEmpty(entry.beerId);
      else setPrompt({ action, entry });
    },
    [markEmpty],
  );
  return { runAction, prompt, closePrompt: () => setPrompt(null) };
}
