import type { FakeRecord } from './fakeCatalogApi';
import sampleBeers from './sampleBeers.json';

export function createSampleRecords(
  getImageUrl: (imageFile: string) => string,
): FakeRecord[] {
  return sampleBeers.map(({ imageFile, ...beer }) => ({
    ...beer,
    imageUrl: imageFile && getImageUrl(imageFile),
  }));
}
