import { STOCK_KEY } from '../../../src/storage/keys';
import { createStockStore } from '../../../src/stores/userData/stockStore';
import { buildStockEntry } from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  buildStoredValue,
  flushPromises,
  STORAGE_ERROR,
} from '../../support/stores';

const encodeEntries = entries => buildStoredValue(entries, 2);
const storedEntry = buildStockEntry();
const VALID_VALUE = encodeEntries([storedEntry]);

function createStore(value = VALID_VALUE) {
  const storage = createMemoryStorage({ [STOCK_KEY]: value });
  return { storage, store: createStockStore({ storage }) };
}

async function loadStore(value) {
  const { storage, store } = createStore(value);
  await store.loadEntries();
  return { storage, store };
}

const addEntry = (store, beerId = 'new') =>
  store.changeEntry(beerId, () => buildStockEntry({ beerId }));
const getShownIds = store => [...store.getState().entries.keys()];
const getStoredIds = storage =>
  JSON.parse(storage.values.get(STOCK_KEY)).data.map(entry => entry.beerId);
const getRecoveryValues = storage =>
  [...storage.values]
    .filter(([key]) => key.startsWith('hopshelf:recovery:'))
    .map(([, value]) => value);

describe('createUserDataStore', () => {
  test('reads the stored entries before an early change', async () => {
    const { store, storage } = createStore();

    await addEntry(store);

    expect(getStoredIds(storage)).toEqual(['b1', 'new']);
  });

  test('writes nothing after a failed read', async () => {
    const { store, storage } = createStore();
    storage.multiGet.mockRejectedValueOnce(STORAGE_ERROR);
    await store.loadEntries();

    expect(await addEntry(store)).toEqual({ outcome: 'notLoaded' });
    expect(store.getState().status).toBe('readFailed');
    expect(storage.values.get(STOCK_KEY)).toBe(VALID_VALUE);
  });

  test('opens on a retry after a failed read', async () => {
    const { store, storage } = createStore();
    storage.multiGet.mockRejectedValueOnce(STORAGE_ERROR);
    await store.loadEntries();

    await store.loadEntries();
    await addEntry(store);

    expect(getStoredIds(storage)).toEqual(['b1', 'new']);
  });

  test('writes nothing over a newer format version', async () => {
    const newerValue = buildStoredValue({ entries: [storedEntry] }, 3);
    const { store, storage } = await loadStore(newerValue);

    await addEntry(store);

    expect(store.getState().status).toBe('newerFormat');
    expect([...storage.values.values()]).toEqual([newerValue]);
  });

  test.each([
    { quantity: 100 },
    { quantity: 1.5 },
    { quantity: 0, status: 'on_tap' },
    { beerName: null },
    { updatedAt: 'yesterday' },
    { drinkByDate: '2027-02-30' },
  ])('keeps the other entries when one has %j', async fields => {
    const invalidEntry = buildStockEntry({ beerId: 'b2', ...fields });

    const { store } = await loadStore(
      encodeEntries([invalidEntry, storedEntry]),
    );

    expect(getShownIds(store)).toEqual(['b1']);
    expect(store.getState().hasUnreadableData).toBe(true);
  });

  test.each([
    ['truncated JSON', VALID_VALUE.slice(0, -9)],
    ['JSON null', 'null'],
    ['data with no version', JSON.stringify([storedEntry])],
    ['one invalid entry', encodeEntries([storedEntry, { beerId: 'b2' }])],
    ['a repeated id', encodeEntries([storedEntry, storedEntry])],
  ])('copies %s to a recovery key, once', async (_description, value) => {
    const { store, storage } = await loadStore(value);

    await addEntry(store, 'first');
    await addEntry(store, 'second');

    expect(getRecoveryValues(storage)).toEqual([value]);
  });

  test('keeps unreadable data in place if the recovery copy fails', async () => {
    const { store, storage } = await loadStore('{"version');
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    expect(await addEntry(store)).toEqual({ outcome: 'failed' });
    expect(storage.values.get(STOCK_KEY)).toBe('{"version');
  });

  test('makes no recovery copy of valid data', async () => {
    const { store, storage } = await loadStore();

    await addEntry(store);

    expect(getRecoveryValues(storage)).toEqual([]);
  });

  test('shows a change at once and confirms it only after its write', async () => {
    const { store, storage } = await loadStore();
    storage.setItem.mockReturnValueOnce(new Promise(() => undefined));
    const onResult = jest.fn();

    void addEntry(store).then(onResult);
    expect(getShownIds(store)).toEqual(['b1', 'new']);
    await flushPromises();

    expect(onResult).not.toHaveBeenCalled();
  });

  test('starts a write only after the previous one ends', async () => {
    const { store, storage } = await loadStore();
    storage.setItem.mockReturnValueOnce(new Promise(() => undefined));

    void addEntry(store, 'first');
    void addEntry(store, 'second');
    await flushPromises();

    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });

  test('rolls back to the persisted state after a failed write', async () => {
    const { store, storage } = await loadStore();
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    expect(await addEntry(store)).toEqual({ outcome: 'failed' });
    expect(getShownIds(store)).toEqual(['b1']);
  });

  test('keeps a change that was queued behind a failed write', async () => {
    const { store, storage } = await loadStore();
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    await Promise.all([addEntry(store, 'failed'), addEntry(store, 'queued')]);

    expect(getShownIds(store)).toEqual(['b1', 'queued']);
    expect(getStoredIds(storage)).toEqual(['b1', 'queued']);
  });

  test('fails a change that was computed from a failed one', async () => {
    const { store, storage } = await loadStore();
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    const results = await Promise.all([
      store.incrementQuantity('b1'),
      store.incrementQuantity('b1'),
    ]);

    expect(results).toEqual([{ outcome: 'failed' }, { outcome: 'failed' }]);
    expect(store.getState().entries.get('b1').quantity).toBe(1);
  });

  test('keeps a pending change when it is loaded again', async () => {
    const { store } = await loadStore();

    await Promise.all([store.loadEntries(), addEntry(store)]);

    expect(getShownIds(store)).toEqual(['b1', 'new']);
  });
});
