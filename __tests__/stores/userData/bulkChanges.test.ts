import {
  createSampleHistory,
  encodeUserData,
} from '../../../dev/sampleUserData';
import { createAppStores, loadAppStores } from '../../../src/stores/appStores';
import { invertChanges } from '../../../src/stores/userData/entryChanges';
import { buildBeer, buildNote } from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  launchStores,
  launchUserData,
  readUserData,
  STORAGE_ERROR,
} from '../../support/stores';

const allNotes = createSampleHistory(10_000);
const fewNotes = allNotes.slice(0, 3);

const createAdditions = notes =>
  notes.map(note => ({
    beerId: note.beerId,
    transition: jest.fn(current => current ?? note),
  }));

beforeEach(() => {
  jest.useRealTimers();
});

describe('changeEntries', () => {
  test('writes 10,000 notes in one call', async () => {
    const { noteStore, storage } = await launchStores();

    await noteStore.changeEntries(createAdditions(allNotes));

    expect(storage.values.size).toBe(10_000);
    expect(storage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('runs each transition once, also behind a failed write', async () => {
    const { noteStore, storage } = await launchStores();
    const changes = createAdditions(fewNotes);
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    await Promise.all([
      noteStore.changeNote(buildBeer(), { rating: 1 }),
      noteStore.changeEntries(changes),
    ]);

    expect(changes.map(change => change.transition.mock.calls.length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('writes nothing when it is repeated', async () => {
    const { noteStore } = await launchUserData({ notes: fewNotes });

    expect(await noteStore.changeEntries(createAdditions(fewNotes))).toEqual({
      outcome: 'unchanged',
    });
  });

  test.each([
    ['an invalid note', [...fewNotes, buildNote({ rating: 6 })], 'failed'],
    [
      'note 10,001',
      [...allNotes, buildNote({ rating: 1 })],
      'noteLimitReached',
    ],
  ])(
    'writes nothing of a list with %s',
    async (_description, notes, outcome) => {
      const { noteStore, storage } = await launchStores();

      expect(await noteStore.changeEntries(createAdditions(notes))).toEqual({
        outcome,
      });
      expect([storage.values.size, noteStore.getState().entries.size]).toEqual([
        0, 0,
      ]);
    },
  );

  test('shows what storage holds after a partial write', async () => {
    const { noteStore, storage } = await launchStores();
    storage.multiSet.mockImplementationOnce(async ([firstItem]) => {
      storage.values.set(...firstItem);
      throw STORAGE_ERROR;
    });

    const result = await noteStore.changeEntries(createAdditions(fewNotes));

    expect(result).toEqual({ outcome: 'partlySaved' });
    expect([...noteStore.getState().entries.values()]).toEqual([fewNotes[0]]);
  });
});

describe('invertChanges', () => {
  test('restores replaced notes and removes added ones', async () => {
    const app = await launchUserData({ notes: [fewNotes[0]] });
    const { changes } = await app.noteStore.changeEntries(
      fewNotes.map(note => ({
        beerId: note.beerId,
        transition: () => ({ ...note, text: 'Imported' }),
      })),
    );

    await app.noteStore.changeEntries(invertChanges(changes));

    expect((await readUserData(app)).notes).toEqual([fewNotes[0]]);
  });

  test('can be repeated after a failed write', async () => {
    const { noteStore, storage } = await launchStores();
    const { changes } = await noteStore.changeEntries(
      createAdditions(fewNotes),
    );
    storage.multiRemove.mockRejectedValueOnce(STORAGE_ERROR);
    await noteStore.changeEntries(invertChanges(changes));

    await noteStore.changeEntries(invertChanges(changes));

    expect(storage.values.size).toBe(0);
  });

  test('keeps a note that has changed since', async () => {
    const app = await launchStores();
    const { changes } = await app.noteStore.changeEntries(
      createAdditions(fewNotes),
    );
    await app.noteStore.changeNote(fewNotes[1].beer, { text: 'Edited' });

    await app.noteStore.changeEntries(invertChanges(changes));

    expect((await readUserData(app)).notes).toMatchObject([{ text: 'Edited' }]);
  });
});

describe('a launch with 3,000 notes', () => {
  async function startLaunch() {
    const notes = allNotes.slice(0, 3000);
    const storage = createMemoryStorage(encodeUserData({ notes }));
    const stores = createAppStores({ storage });
    await loadAppStores(stores);
    return stores;
  }

  test('ends before the notes are loaded', async () => {
    const { noteStore } = await startLaunch();

    expect(noteStore.getState().status).toBe('loading');
    await noteStore.loadEntries();
    expect(noteStore.getState().entries.size).toBe(3000);
  });

  test('lets a timer run while the notes load', async () => {
    const { noteStore } = await startLaunch();

    const status = await new Promise(resolve =>
      setTimeout(() => resolve(noteStore.getState().status), 0),
    );
    await noteStore.loadEntries();

    expect(status).toBe('loading');
  });

  test('applies an early change to the stored note', async () => {
    const { noteStore } = await startLaunch();
    const { beer, rating } = allNotes[2999];

    await noteStore.changeNote(beer, { text: 'Early' });

    expect(noteStore.getState().entries.get(beer.id)).toMatchObject({
      rating,
      createdAt: allNotes[2999].createdAt,
      text: 'Early',
    });
  });
});
