import { defineTextMatcher } from '../textMatcher';
import type { BeerSummary } from './beer';

/** Every word occurs in the name or the brewery, and at least one in the name. */
export const createBeerMatcher = defineTextMatcher<BeerSummary>({
  required: beer => [beer.name],
  optional: beer => [beer.breweryName],
});
