import type { CalendarDate } from '../calendarDate';
import { compareNames } from '../text';
import { defineTextMatcher } from '../textMatcher';
import { getDrinkByStatus } from './drinkByStatus';
import { getKnownValue } from './knownValues';
import type { StockStatus } from './stock';
import type { StockBeer } from './userBeer';

export type ChipSelection = { isDrinkSoon: boolean; location: string | null };

export const NO_CHIP_SELECTION: ChipSelection = {
  isDrinkSoon: false,
  location: null,
};

export type StockFilter = ChipSelection & {
  status: StockStatus;
  searchText: string;
};

type LocationChip = { name: string; count: number; isSelected: boolean };

/** A chip's count is the number of rows that selecting it would show. */
type StockChips = {
  /** Null when no beer is due and the chip is not selected. */
  drinkSoonCount: number | null;
  locations: LocationChip[];
};

export type FilteredStock = {
  rows: StockBeer[];
  /** The beers of each status that match the search text. */
  matchCounts: Record<StockStatus, number>;
  chips: StockChips;
};

export type StockTotals = {
  entryCounts: Record<StockStatus, number>;
  quantity: number;
};

const createStockMatcher = defineTextMatcher<StockBeer>({
  required: ({ beer, entry, note }) => [
    beer.name,
    beer.breweryName,
    beer.style,
    beer.vintage,
    entry.location,
    note?.text,
  ],
});

/**
 * Filters `beers` and counts the chips, keeping the order. The chips come from
 * every beer with the filter's status, so that typing changes only their counts.
 */
export function filterStock(
  beers: readonly StockBeer[],
  { status, searchText, isDrinkSoon, location }: StockFilter,
  currentDate: CalendarDate,
): FilteredStock {
  const matchesSearch = createStockMatcher(searchText);
  const chipsByKey = new Map<string, LocationChip>();
  const rows: StockBeer[] = [];
  const matchCounts = { on_tap: 0, empty: 0 };
  let hasDrinkSoonChip = isDrinkSoon;
  let drinkSoonCount = 0;

  function getLocationChip(name: string): LocationChip {
    const { key } = getKnownValue(name);
    const chip = chipsByKey.get(key) ?? { name, count: 0, isSelected: false };
    chipsByKey.set(key, chip);
    return chip;
  }

  // The selected chip stays after its last beer has left, so it can be cleared.
  if (location !== null) getLocationChip(location).isSelected = true;

  for (const item of beers) {
    const { entry } = item;
    const isMatch = matchesSearch(item);
    if (isMatch) matchCounts[entry.status] += 1;
    if (entry.status !== status) continue;

    const chip = entry.location ? getLocationChip(entry.location) : null;
    const isDue = getDrinkByStatus(entry, currentDate) !== null;
    hasDrinkSoonChip ||= isDue;
    if (!isMatch) continue;

    const matchesLocation = location === null || chip?.isSelected;
    const matchesDrinkSoon = !isDrinkSoon || isDue;
    if (chip && matchesDrinkSoon) chip.count += 1;
    if (isDue && matchesLocation) drinkSoonCount += 1;
    if (matchesLocation && matchesDrinkSoon) rows.push(item);
  }

  const chips = {
    drinkSoonCount: hasDrinkSoonChip ? drinkSoonCount : null,
    locations: [...chipsByKey.values()].sort((left, right) =>
      compareNames(left.name, right.name),
    ),
  };
  return { rows, matchCounts, chips };
}

export function getStockTotals(beers: readonly StockBeer[]): StockTotals {
  const totals = { entryCounts: { on_tap: 0, empty: 0 }, quantity: 0 };
  for (const { entry } of beers) {
    totals.entryCounts[entry.status] += 1;
    totals.quantity += entry.quantity;
  }
  return totals;
}
