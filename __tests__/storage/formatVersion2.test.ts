import storedData from '../fixtures/storageVersion2.json';
import { createFixtureStorage } from '../support/fixtureStorage';
import { launchStores } from '../support/stores';

const launchFixture = () =>
  launchStores({ storage: createFixtureStorage(storedData) });

describe('stored data of format version 2', () => {
  test.each([
    ['stockStore', 'hopshelf:stock'],
    ['noteStore', 'hopshelf:note:custom:Pz3Wn8Jf1GkT6bQa5UcMo'],
  ])('opens whole in %s', async (storeName, key) => {
    const app = await launchFixture();

    const { entries, ...state } = app[storeName].getState();

    expect([...entries.values()]).toEqual(storedData[key].data);
    expect(state).toEqual({ status: 'ready', hasUnreadableData: false });
  });

  test('opens the settings whole', async () => {
    const { settingsStore } = await launchFixture();

    expect(settingsStore.getState()).toMatchObject(
      storedData['hopshelf:settings'].data,
    );
  });

  test('is the format that a write produces', async () => {
    const app = await launchFixture();

    await app.stockStore.markEmpty('custom:Vq7Lm2Xc9RtB4nKs0HdYe');

    expect(JSON.parse(app.storage.values.get('hopshelf:stock'))).toMatchObject({
      version: 2,
      data: [storedData['hopshelf:stock'].data[0], { quantity: 0 }],
    });
  });
});
