import type { Beer, BeerSummary } from './beer';
import { RANGE_FIELDS, type RangeField } from './beerFilters';

const MIN_SIMILAR_BEER_COUNT = 2;
const MAX_SIMILAR_BEER_COUNT = 6;

/** The difference in each field that counts as a distance of 1. */
const FIELD_SCALES: Record<RangeField, number> = { abv: 3, ibu: 30, srm: 12 };
const MISSING_VALUE_DISTANCE = 1;

function getDistance(left: BeerSummary, right: BeerSummary): number {
  return RANGE_FIELDS.reduce((distance, field) => {
    const [leftValue, rightValue] = [left[field], right[field]];
    return leftValue === null || rightValue === null
      ? distance + MISSING_VALUE_DISTANCE
      : distance + Math.abs(leftValue - rightValue) / FIELD_SCALES[field];
  }, 0);
}

function hasSameStyle(left: BeerSummary, right: BeerSummary): boolean {
  return left.style !== null && left.style === right.style;
}

function isComparable(left: BeerSummary, right: BeerSummary): boolean {
  return (
    hasSameStyle(left, right) ||
    RANGE_FIELDS.some(field => left[field] !== null && right[field] !== null)
  );
}

/**
 * The same style first, then the nearest in ABV, IBU and SRM. A candidate with
 * no style or value to compare is excluded.
 */
export function findSimilarBeers(
  beer: BeerSummary,
  candidates: readonly Beer[],
): Beer[] {
  const similarBeers = candidates
    .filter(
      candidate => candidate.id !== beer.id && isComparable(beer, candidate),
    )
    .map(candidate => ({
      candidate,
      styleRank: hasSameStyle(beer, candidate) ? 0 : 1,
      distance: getDistance(beer, candidate),
    }))
    .sort(
      (left, right) =>
        left.styleRank - right.styleRank || left.distance - right.distance,
    )
    .slice(0, MAX_SIMILAR_BEER_COUNT)
    .map(({ candidate }) => candidate);
  return similarBeers.length < MIN_SIMILAR_BEER_COUNT ? [] : similarBeers;
}
