import { createFakeCatalogApi } from '../../dev/fakeCatalogApi';
import { createSampleRecords } from '../../dev/sampleRecords';
import { buildBeers } from '../support/builders';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('createFakeCatalogApi', () => {
  test.each([
    [500, 500, 'fulfilled'],
    [30_000, 10_000, 'rejected'],
  ])(
    'with a delay of %i ms settles at %i ms as %s',
    async (delayMs, expectedMs, status) => {
      const api = createFakeCatalogApi(() => ({ records: [], delayMs }));
      const startTime = Date.now();

      const results = Promise.allSettled([api.listBeers(1)]);
      await jest.runAllTimersAsync();

      expect(await results).toMatchObject([{ status }]);
      expect(Date.now() - startTime).toBe(expectedMs);
    },
  );

  test('drops one record in five and nulls one ABV for malformedRecords', async () => {
    const api = createFakeCatalogApi(() => ({
      records: buildBeers(5, () => ({ abv: 5 })),
      fault: 'malformedRecords',
    }));

    const { beers } = await api.listBeers(1);

    expect(beers.map(beer => beer.abv)).toEqual([5, 5, 5, null]);
  });

  describe('with the sample records', () => {
    const records = createSampleRecords(imageFile => `/${imageFile}`);
    const api = createFakeCatalogApi(() => ({ records }));

    test('serves 60 valid beers with distinct ids', async () => {
      const { beers } = await api.listBeers(1, 100);

      expect(new Set(beers.map(beer => beer.id)).size).toBe(60);
    });

    test('has ABV, IBU and an image for the whole first page', async () => {
      const { beers } = await api.listBeers(1);

      expect(
        beers.flatMap(({ abv, ibu, imageUrl }) => [abv, ibu, imageUrl]),
      ).not.toContain(null);
    });
  });
});
