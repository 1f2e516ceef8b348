import { useEffect, useState } from 'react';

import type { StockEntry } from '../../domain/userData/stock';
import { DURATION_MS } from '../../theme/tokens';

export type ListRow = { entry: StockEntry; isExiting: boolean };

function createRows(entries: StockEntry[], previousRows: ListRow[]): ListRow[] {
  const beerIds = new Set(entries.map(entry => entry.beerId));
  const rows = entries.map(entry => ({ entry, isExiting: false }));
  previousRows.forEach(({ entry }, index) => {
    if (!beerIds.has(entry.beerId)) {
      rows.splice(index, 0, { entry, isExiting: true });
    }
  });
  return rows;
}

/** `entries`, plus each one that has just left, until it has animated out. */
export function useExitingRows(entries: StockEntry[]): ListRow[] {
  const [state, setState] = useState(() => ({
    entries,
    rows: createRows(entries, []),
  }));
  if (state.entries !== entries) {
    setState({ entries, rows: createRows(entries, state.rows) });
  }

  useEffect(() => {
    if (!state.rows.some(row => row.isExiting)) return undefined;
    const timer = setTimeout(
      () => setState({ ...state, rows: createRows(state.entries, []) }),
      DURATION_MS.medium,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return state.rows;
}
