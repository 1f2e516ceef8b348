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

function createBounds(
  mediumMin: number,
  highMin: number,
  max: number,
): Record<RangeLevel, Bounds> {
  return {
    low: { min: 0, max: mediumMin - BOUND_OFFSET },
    medium: { min: mediumMin, max: highMin - BOUND_OFFSET },
    high: { min: highMin, max },
  };
}

// Each bound is where the displayed value rounds up: 7.04 shows as 7.0%, so it
// is not "Over 7%". Medium shows as 4.5–7.0%, 25–50 IBU and 9–19 SRM.
const RANGE_BOUNDS: Record<RangeField, Record<RangeLevel, Bounds>> = {
  abv: createBounds(4.45, 7.05, MAX_ABV),
  ibu: createBounds(24.5, 50.5, MAX_IBU),
  srm: createBounds(8.5, 19.5, MAX_SRM),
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
