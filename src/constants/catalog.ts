export const PAGE_SIZE = 25;
export const REQUEST_TIMEOUT_MS = 10_000;
export const SEARCH_DEBOUNCE_MS = 300;

/** The next page is requested within this many items of the end. */
export const NEXT_PAGE_THRESHOLD = 5;
/** Pages requested automatically after a page with no new valid beer. */
export const MAX_AUTOMATIC_PAGE_COUNT = 3;

export const PASS_PAGE_SIZE = 100;
/** Enough for 500 beers from a provider that caps a page at 20. */
export const MAX_PASS_PAGE_COUNT = 26;

export const MAX_CACHED_BEER_COUNT = 500;
export const CACHE_MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** The most ingredients, or food pairings, that a beer keeps. */
export const MAX_LIST_LENGTH = 50;

export const MAX_ABV = 100;
export const MAX_IBU = 1000;
export const MAX_SRM = 80;
