import {
  buildBeer,
  buildBeers,
  buildCustomSummary,
  buildNote,
  buildStockEntry,
} from '../../support/builders';
import {
  launchUserData,
  readUserData,
  relaunchStores,
  STORAGE_ERROR,
} from '../../support/stores';

const beer = buildCustomSummary();
const entry = buildStockEntry({ beerId: beer.id, beerName: beer.name });
const note = buildNote({ beer, rating: 5 });
const lastConsumedDate = '2027-01-03';

const launchNotedBeer = () => launchUserData({ stock: [entry], notes: [note] });

/** Relaunches `app` so that every read of a note fails from then on. */
function relaunchWithoutNotes(app) {
  app.storage.getAllKeys.mockRejectedValue(STORAGE_ERROR);
  return relaunchStores(app);
}

describe('addTastedBeer', () => {
  const fields = { rating: 3.75, tastedDate: '2027-01-02' };

  test('stores a note and no stock entry', async () => {
    const app = await launchUserData({});

    await app.userBeerActions.addTastedBeer(beer, fields);

    expect(await readUserData(app)).toMatchObject({
      stock: [],
      notes: [{ beer, ...fields }],
    });
  });

  test('gives a beer that outlasts its rating and date', async () => {
    const app = await launchUserData({});
    await app.userBeerActions.addTastedBeer(beer, fields);

    await app.noteStore.changeNote(beer, { rating: null, tastedDate: null });

    expect((await readUserData(app)).notes).toMatchObject([{ beer }]);
  });
});

describe('editCustomBeer', () => {
  const editedBeer = { ...beer, name: 'Batch 2', vintage: 2024 };

  test('writes the entry and the note', async () => {
    const app = await launchNotedBeer();

    await app.userBeerActions.editCustomBeer(editedBeer);

    expect(await readUserData(app)).toMatchObject({
      stock: [{ beerName: 'Batch 2', details: { vintage: 2024 }, quantity: 1 }],
      notes: [{ beer: editedBeer, rating: 5 }],
    });
  });

  test('reports success for a beer that has only a note', async () => {
    const { userBeerActions } = await launchUserData({ notes: [note] });

    const result = await userBeerActions.editCustomBeer(editedBeer);

    expect(result.outcome).toBe('saved');
  });
});

describe('deleteCustomBeer', () => {
  test('deletes the entry and the note', async () => {
    const app = await launchNotedBeer();

    await app.userBeerActions.deleteCustomBeer(beer.id);

    expect(app.storage.values.size).toBe(0);
  });

  test('fails and keeps both when the note cannot be deleted', async () => {
    const app = await launchNotedBeer();
    app.storage.removeItem.mockRejectedValueOnce(STORAGE_ERROR);

    const result = await app.userBeerActions.deleteCustomBeer(beer.id);

    expect(result).toEqual({ outcome: 'failed' });
    expect(await readUserData(app)).toEqual({ stock: [entry], notes: [note] });
  });

  test('says so when only the note was deleted', async () => {
    const { userBeerActions, storage } = await launchNotedBeer();
    storage.removeItem
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(STORAGE_ERROR);

    const result = await userBeerActions.deleteCustomBeer(beer.id);

    expect(result).toEqual({ outcome: 'partlySaved' });
  });
});

describe('removeFromStock', () => {
  async function readAfterRemoval(userData) {
    const app = await launchUserData(userData);
    await app.userBeerActions.removeFromStock(userData.stock[0].beerId);
    return readUserData(app);
  }

  test.each([buildBeer(), beer])('keeps the note of $id', async notedBeer => {
    const stock = [{ ...entry, beerId: notedBeer.id }];
    const notes = [buildNote({ beer: notedBeer, rating: 4 })];

    expect(await readAfterRemoval({ stock, notes })).toEqual({
      stock: [],
      notes,
    });
  });

  test.each([
    [[], lastConsumedDate],
    [[buildNote({ rating: 4 })], lastConsumedDate],
    [[buildNote({ tastedDate: '2020-05-05' })], '2020-05-05'],
  ])(
    'copies lastConsumedDate only to an unset tastedDate (%#)',
    async (notes, tastedDate) => {
      const stock = [buildStockEntry({ lastConsumedDate })];

      expect((await readAfterRemoval({ stock, notes })).notes).toMatchObject([
        { tastedDate },
      ]);
    },
  );

  test.each([
    ['no note', []],
    ['a blank note', [buildNote({ beer })]],
  ])('deletes a custom beer that has %s', async (_description, notes) => {
    expect(await readAfterRemoval({ stock: [entry], notes })).toEqual({
      stock: [],
      notes: [],
    });
  });

  test('keeps the entry when the note cannot be written', async () => {
    const stock = [buildStockEntry({ lastConsumedDate })];
    const app = await launchUserData({ stock });
    app.storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    const result = await app.userBeerActions.removeFromStock('b1');

    expect(result).toEqual({ outcome: 'failed' });
    expect((await readUserData(app)).stock).toEqual(stock);
  });

  test('keeps a consumed beer whose note would exceed the limit', async () => {
    const app = await launchUserData({
      stock: [{ ...entry, lastConsumedDate }],
      notes: buildBeers(10_000).map(other =>
        buildNote({ beer: other, rating: 3 }),
      ),
    });

    const result = await app.userBeerActions.removeFromStock(beer.id);

    expect(result.outcome).toBe('noteLimitReached');
    expect(app.stockStore.hasEntry(beer.id)).toBe(true);
  });

  test('is not reverted by a refill that is queued behind it', async () => {
    const app = await launchUserData({ stock: [buildStockEntry()] });

    await Promise.all([
      app.userBeerActions.removeFromStock('b1'),
      app.stockStore.refillBeer('b1', 2),
    ]);

    expect((await readUserData(app)).stock).toEqual([]);
  });
});

describe('after a failed read of the notes', () => {
  const ACTIONS = [
    ['addTastedBeer', [buildCustomSummary({ id: 'custom:2' }), { rating: 1 }]],
    ['editCustomBeer', [{ ...beer, name: 'Batch 2' }]],
    ['deleteCustomBeer', [beer.id]],
    ['removeFromStock', [beer.id]],
  ];

  test.each(ACTIONS)('%s changes nothing', async (name, parameters) => {
    const app = await relaunchWithoutNotes(await launchNotedBeer());
    const values = new Map(app.storage.values);

    const result = await app.userBeerActions[name](...parameters);

    expect(result).toEqual({ outcome: 'notLoaded' });
    expect(app.storage.values).toEqual(values);
  });

  test.each(ACTIONS)('%s reads them again', async (name, parameters) => {
    const app = await relaunchWithoutNotes(await launchNotedBeer());
    app.storage.getAllKeys.mockResolvedValue([...app.storage.values.keys()]);

    const result = await app.userBeerActions[name](...parameters);

    expect(result.outcome).toBe('saved');
  });

  test('an unconsumed catalog beer can still be removed', async () => {
    const app = await relaunchWithoutNotes(
      await launchUserData({ stock: [buildStockEntry()] }),
    );

    const result = await app.userBeerActions.removeFromStock('b1');

    expect(result.outcome).toBe('saved');
  });
});
