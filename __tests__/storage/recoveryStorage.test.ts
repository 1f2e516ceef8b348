import { buildBeer } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchStores } from '../support/stores';

const VALUES = { 'hopshelf:stock': '{"ver', 'hopshelf:note:b1': '[' };
const EXPECTED_COPIES = [
  { name: expect.stringMatching(/^\d.*Z:hopshelf:stock$/), value: '{"ver' },
  { name: expect.stringMatching(/^\d.*Z:hopshelf:note:b1$/), value: '[' },
];

describe('readRecoveryCopies', () => {
  test('includes unreadable values that have no copy yet', async () => {
    const app = await launchStores({ storage: createMemoryStorage(VALUES) });

    expect(await app.readRecoveryCopies()).toEqual(EXPECTED_COPIES);
  });

  test('includes a value once after it has been copied', async () => {
    const app = await launchStores({ storage: createMemoryStorage(VALUES) });

    await app.stockStore.addBeer(buildBeer());

    expect(await app.readRecoveryCopies()).toEqual(EXPECTED_COPIES);
  });
});
