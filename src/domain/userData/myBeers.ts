export const MY_BEERS_SEGMENTS = ['all', 'tasted', 'favorites'] as const;
export type MyBeersSegment = (typeof MY_BEERS_SEGMENTS)[number];
