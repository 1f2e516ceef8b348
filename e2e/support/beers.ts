import type { ProviderBeer } from '../../dev/provider/providerDatabase';
import { createSampleRecords } from '../../dev/sampleRecords';
import { type Beer, beerSchema } from '../../src/domain/catalog/beer';

export const TIMESTAMP = '2026-03-14T12:00:00.000Z';
/** A reserved host that never resolves; `serveImages` mocks it. */
export const IMAGE_ORIGIN = 'https://images.test';

export const SAMPLE_BEERS = createSampleRecords(
  imageFile => `${IMAGE_ORIGIN}/labels/${imageFile}`,
).map(record => ({
  ...beerSchema.parse({ ...record, cachedAt: TIMESTAMP }),
  country: String(record.country),
}));

export const SAMPLE_NAMES = SAMPLE_BEERS.map(beer => beer.name);

export const LONGEST_NAME = 'The Extraordinarily Patient Gentleman’s Reserve';

export function getSampleBeer(name: string): Beer {
  const beer = SAMPLE_BEERS.find(item => item.name === name);
  if (!beer) throw new Error(`No sample beer has the name "${name}"`);
  return beer;
}

export const BEERS_WITHOUT_IMAGES: ProviderBeer[] = SAMPLE_BEERS.map(beer => ({
  ...beer,
  imageUrl: null,
}));

export const EDGE_CASE_BEERS = {
  'longest-name': getSampleBeer(LONGEST_NAME),
  'missing-fields': { id: 'missing-fields', name: 'Mystery Cask' },
  'failed-image': {
    ...getSampleBeer('Copper Kettle'),
    imageUrl: `${IMAGE_ORIGIN}/corrupt.jpg`,
  },
  'tall-image': {
    ...getSampleBeer('Night Ferry'),
    imageUrl: `${IMAGE_ORIGIN}/bottle.svg`,
  },
} satisfies Record<string, ProviderBeer>;
