import { useMemo, useState } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import type { StockStatus } from '../../domain/userData/stock';
import {
  type ChipSelection,
  type FilteredStock,
  filterStock,
  getStockTotals,
  NO_CHIP_SELECTION,
  type StockFilter,
  type StockTotals,
} from '../../domain/userData/stockFilter';
import { createStockSorter } from '../../domain/userData/stockSort';
import { useSettings } from '../settings/useSettings';
import { useCurrentDate } from '../ui/useCurrentDate';
import { useStockBeers } from './useUserBeers';

export type StockList = FilteredStock & {
  filter: StockFilter;
  totals: StockTotals;
  currentDate: CalendarDate;
  setSearchText: (text: string) => void;
  selectChips: (changes: Partial<ChipSelection>) => void;
  /** Clears the search text and the chips. */
  clearFilter: () => void;
};

/** A new `status` clears the chips, and a `newBeerId` also the search text. */
export function useStockList(
  status: StockStatus,
  newBeerId: string | undefined,
): StockList {
  const beers = useStockBeers();
  const currentDate = useCurrentDate();
  const { stockSort } = useSettings().settings;
  const clearedFilter = { ...NO_CHIP_SELECTION, status, searchText: '' };
  const [filter, setFilter] = useState<StockFilter>(clearedFilter);
  const [previousNewBeerId, setPreviousNewBeerId] = useState(newBeerId);

  const changeFilter = (changes: Partial<StockFilter>) =>
    setFilter(currentFilter => ({ ...currentFilter, ...changes }));

  // Adjusted while rendering, so that no frame shows the outdated rows.
  if (status !== filter.status) changeFilter({ ...NO_CHIP_SELECTION, status });
  if (newBeerId !== previousNewBeerId) {
    setPreviousNewBeerId(newBeerId);
    if (newBeerId) setFilter(clearedFilter);
  }

  const sortBeers = useMemo(() => createStockSorter(stockSort), [stockSort]);
  const sortedBeers = useMemo(() => sortBeers(beers), [beers, sortBeers]);
  const totals = useMemo(() => getStockTotals(beers), [beers]);
  const filteredStock = useMemo(
    () => filterStock(sortedBeers, filter, currentDate),
    [currentDate, filter, sortedBeers],
  );

  return {
    ...filteredStock,
    filter,
    totals,
    currentDate,
    setSearchText: searchText => changeFilter({ searchText }),
    selectChips: changeFilter,
    clearFilter: () => setFilter(clearedFilter),
  };
}
