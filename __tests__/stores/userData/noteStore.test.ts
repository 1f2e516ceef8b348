import { buildBeer } from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import { launchStores, relaunchStores } from '../../support/stores';

const beer = buildBeer({ breweryName: 'North Quay', abv: 6.2, ibu: 45 });

/** Applies each change in turn, and reads the note after a relaunch. */
async function readNoteAfter(...changeList) {
  const app = await launchStores();
  await Promise.all(
    changeList.map(changes => app.noteStore.changeNote(beer, changes)),
  );
  const { noteStore } = await relaunchStores(app);
  return noteStore.getState().entries.get(beer.id);
}

describe('createNoteStore', () => {
  test('merges a heart, a rating and a text of 1,000 characters', async () => {
    const text = 'a'.repeat(1000);

    expect(
      await readNoteAfter({ isFavorite: true }, { rating: 5 }, { text }),
    ).toMatchObject({ isFavorite: true, rating: 5, text });
  });

  test('copies the fields that a card shows', async () => {
    expect((await readNoteAfter({ rating: 3 })).beer).toMatchObject({
      name: 'Harbor Stout',
      breweryName: 'North Quay',
      abv: 6.2,
      ibu: 45,
    });
  });

  test('clears the rating and keeps the text', async () => {
    expect(
      await readNoteAfter({ rating: 2, text: 'Flat' }, { rating: null }),
    ).toMatchObject({ rating: null, text: 'Flat' });
  });

  test('deletes a note that has nothing left', async () => {
    expect(
      await readNoteAfter({ isFavorite: true }, { isFavorite: false }),
    ).toBeUndefined();
  });

  test.each([
    ['a rating of 0.25', { rating: 0.25 }],
    ['a rating of 3.9', { rating: 3.9 }],
    ['only a tasted date', { tastedDate: '2026-12-31' }],
    ['1,000 emoji', { text: '🍺'.repeat(1000) }],
  ])('stores %s', async (_description, changes) => {
    expect(await readNoteAfter(changes)).toMatchObject(changes);
  });

  test.each([
    ['a text of 1,001 characters', { text: 'a'.repeat(1001) }],
    ['a rating of 6', { rating: 6 }],
    ['a rating of 0', { rating: 0 }],
  ])('keeps the stored note when given %s', async (_description, changes) => {
    expect(await readNoteAfter({ rating: 4 }, changes)).toMatchObject({
      rating: 4,
      text: '',
    });
  });

  test('stores each beer under its own key', async () => {
    const { noteStore, storage } = await launchStores();

    await noteStore.changeNote(beer, { rating: 1 });
    await noteStore.changeNote(buildBeer({ id: 'b2' }), { rating: 2 });

    expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual([
      'hopshelf:note:b1',
      'hopshelf:note:b2',
    ]);
  });

  test('copies an unreadable note to a recovery key before replacing it', async () => {
    const storage = createMemoryStorage({ 'hopshelf:note:b1': '{"vers' });
    const { noteStore } = await launchStores({ storage });

    await noteStore.changeNote(beer, { rating: 1 });

    expect(storage.setItem).toHaveBeenNthCalledWith(
      1,
      expect.stringMatching(/^hopshelf:recovery:/),
      '{"vers',
    );
  });
});
