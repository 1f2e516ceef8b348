import { MAX_RATING } from '../../constants/userData';
import { forEachChunk } from '../chunks';
import { defineTextMatcher } from '../textMatcher';
import type { UserBeer } from './userBeer';

const MAX_TOP_MATCH_COUNT = 3;

const createFullTextMatcher = defineTextMatcher<UserBeer>({
  required: ({ beer, note }) => [
    beer.name,
    beer.vintage,
    beer.breweryName,
    beer.style,
    note?.text,
  ],
});

const createTitleMatcher = defineTextMatcher<UserBeer>({
  required: ({ beer }) => [beer.name, beer.vintage, beer.breweryName],
});

/**
 * Folds the text of `items` in chunks. For 10,000 notes that takes several
 * frames, which the first keystroke would otherwise block.
 */
export function indexMyBeers(items: readonly UserBeer[]): Promise<void> {
  return forEachChunk(items, chunk => {
    chunk.forEach(createFullTextMatcher.indexItem);
    chunk.forEach(createTitleMatcher.indexItem);
  });
}

/** Keeps the order of `items`, so that a keystroke needs no sort. */
export function searchMyBeers(
  items: readonly UserBeer[],
  searchText: string,
): UserBeer[] {
  return items.filter(createFullTextMatcher(searchText));
}

/** Higher for a beer that is on tap than for any other, then by rating. */
function getScore({ entry, note }: UserBeer): number {
  return (entry?.quantity ? MAX_RATING + 1 : 0) + (note?.rating ?? 0);
}

/** The highest-scoring matches by name, brewery or vintage, in one pass. */
export function selectTopMatches(
  items: readonly UserBeer[],
  searchText: string,
  excludedIds: ReadonlySet<string>,
): UserBeer[] {
  const matchesTitle = createTitleMatcher(searchText);
  let topMatches: UserBeer[] = [];
  for (const item of items) {
    const lastMatch = topMatches[MAX_TOP_MATCH_COUNT - 1];
    if (lastMatch && getScore(item) <= getScore(lastMatch)) continue;
    if (excludedIds.has(item.beer.id) || !matchesTitle(item)) continue;
    topMatches = [...topMatches, item]
      .sort((left, right) => getScore(right) - getScore(left))
      .slice(0, MAX_TOP_MATCH_COUNT);
  }
  return topMatches;
}
