import { MAX_ABV, MAX_IBU, MAX_SRM } from '../../constants/catalog';
import type { Beer } from './beer';
import { compareNames } from '../text';

// The provider has only inclusive bounds, so an exclusive one is offset.
const BOUND_OFFSET = 0.000001;

export const RANGE_FIELDS = ['abv', 'ibu', 'srm'] as const;
export const RANGE_LEVELS = ['low', 'medium', 'high'] as const;
export const BEER_SORTS = [
  'default',
  'nameAscending',
  'abvDescending',
  'abvAscending',
  'releaseYearDescending',
] as const;

export type RangeField = (typeof RANGE_FIELDS)[number];
export type RangeLevel = (typeof RANGE_LEVELS)[number];
export type BeerSort = (typeof BEER_SORTS)[number];
export type BeerFilters = { sort: BeerSort } & Record<
  RangeField,
  RangeLevel | null
>;

type Bounds = { min: number; max: number };
type ActiveRange = Bounds & { field: RangeField };

const RANGE_BOUNDS: Record<RangeField, Record<RangeLevel, Bounds>> = {
  abv: {
    low: { min: 0, max: 4.5 - BOUND_OFFSET },
    medium: { min: 4.5, max: 7 },
    high: { min: 7 + BOUND_OFFSET, max: MAX_ABV },
  },
  ibu: {
    low: { min: 0, max: 25 - BOUND_OFFSET },
    medium: { min: 25, max: 50 },
    high: { min: 50 + BOUND_OFFSET, max: MAX_IBU },
  },
  srm: {
    low: { min: 0, max: 8 },
    medium: { min: 8 + BOUND_OFFSET, max: 20 - BOUND_OFFSET },
    high: { min: 20, max: MAX_SRM },
  },
};

export const DEFAULT_FILTERS: BeerFilters = {
  sort: 'default',
  abv: null,
  ibu: null,
  srm: null,
};

export function getActiveRanges(filters: BeerFilters): ActiveRange[] {
  return RANGE_FIELDS.flatMap(field => {
    const level = filters[field];
    return level === null ? [] : [{ field, ...RANGE_BOUNDS[field][level] }];
  });
}

export function countActiveFilters(filters: BeerFilters): number {
  return getActiveRanges(filters).length + (filters.sort === 'default' ? 0 : 1);
}

export function isInRange(beer: Beer, range: ActiveRange): boolean {
  const value = beer[range.field];
  return value !== null && value >= range.min && value <= range.max;
}

/** A missing value sorts last in both directions. */
function compareValues(
  left: number | null,
  right: number | null,
  direction: 1 | -1,
): number {
  if (left === null || right === null) {
    return Number(left === null) - Number(right === null);
  }
  return (left - right) * direction;
}

const COMPARATORS: Record<BeerSort, (left: Beer, right: Beer) => number> = {
  default: () => 0,
  nameAscending: (left, right) => compareNames(left.name, right.name),
  abvDescending: (left, right) => compareValues(left.abv, right.abv, -1),
  abvAscending: (left, right) => compareValues(left.abv, right.abv, 1),
  releaseYearDescending: (left, right) =>
    compareValues(left.releaseYear, right.releaseYear, -1),
};

/** The sort is stable, so equal beers keep their order as pages arrive. */
export function sortBeers(beers: readonly Beer[], sort: BeerSort): Beer[] {
  return [...beers].sort(COMPARATORS[sort]);
}
