import { distance as getEditDistance } from 'fastest-levenshtein';

import { memoize } from '../memoize';
import { compareNames, splitWords } from '../text';
import type { BeerSummary } from './beer';

const MAX_SUGGESTION_COUNT = 3;
const MIN_LONG_WORD_LENGTH = 6;

const getWords = memoize(splitWords);

function getMaxEditDistance(typedWord: string): number {
  // One edit would turn a single character into any other.
  if (typedWord.length === 1) return 0;
  return typedWord.length >= MIN_LONG_WORD_LENGTH ? 2 : 1;
}

/** Returns the distance to a text's nearest word, or Infinity above the limit. */
function createDistanceFunction(typedWord: string): (text: string) => number {
  const maxDistance = getMaxEditDistance(typedWord);
  const getWordDistance = memoize((word: string) => {
    if (word.includes(typedWord)) return 0;
    if (Math.abs(word.length - typedWord.length) > maxDistance) return Infinity;
    const distance = getEditDistance(typedWord, word);
    return distance <= maxDistance ? distance : Infinity;
  });
  return text => Math.min(...getWords(text).map(getWordDistance));
}

/**
 * The beers that `text` would match but for typing errors, nearest first. As in
 * `createBeerMatcher`, at least one word must be in the name.
 */
export function findSpellingSuggestions<Beer extends BeerSummary>(
  beers: readonly Beer[],
  text: string,
): Beer[] {
  const distanceFunctions = splitWords(text).map(createDistanceFunction);

  const isNearName = ({ name }: Beer) =>
    distanceFunctions.some(getDistance => getDistance(name) < Infinity);
  const getTotalDistance = ({ name, breweryName }: Beer) =>
    distanceFunctions.reduce(
      (total, getDistance) =>
        total + Math.min(getDistance(name), getDistance(breweryName ?? '')),
      0,
    );

  return beers
    .filter(isNearName)
    .map(beer => ({ beer, distance: getTotalDistance(beer) }))
    .filter(({ distance }) => distance < Infinity)
    .sort(
      (left, right) =>
        left.distance - right.distance ||
        compareNames(left.beer.name, right.beer.name),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ beer }) => beer);
}
