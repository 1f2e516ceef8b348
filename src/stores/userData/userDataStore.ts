import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import { NewerFormatError } from '../../storage/storedValue';
import type { Collection, EntryMap } from '../../storage/userDataCollections';
import {
  type OpenCollection,
  openCollection,
  type UserEntry,
} from '../../storage/userDataStorage';
import {
  isStorageFullError,
  ValueTooLargeError,
} from '../../storage/writeErrors';
import {
  type AppliedChange,
  applyChanges,
  canApplyChanges,
  type Change,
  type ChangeResult,
  changesEntry,
  type FailureOutcome,
  isFailure,
  isSameRevision,
  runTransitions,
  type Transition,
} from './entryChanges';

export type LoadStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

type UserDataState<Entry> = {
  status: LoadStatus;
  /** The persisted entries with every pending change applied. */
  entries: EntryMap<Entry>;
  hasUnreadableData: boolean;
};

export type UserDataStore<Entry> = StoreApi<UserDataState<Entry>> & {
  /** Reads unless already loaded. Resolves after the writes queued so far. */
  loadEntries: () => Promise<void>;
  /**
   * Shows the changes at once, and resolves after writing them together. While
   * the status is `loading`, it waits for the read first.
   */
  changeEntries: (
    changes: readonly Change<Entry>[],
  ) => Promise<ChangeResult<Entry>>;
  changeEntry: (
    beerId: string,
    transition: Transition<Entry>,
  ) => Promise<ChangeResult<Entry>>;
  /** Also true while a removal is pending, because it may be rolled back. */
  hasEntry: (beerId: string) => boolean;
  /** By key, the unreadable values that have no recovery copy yet. */
  getUnreadableValues: () => ReadonlyMap<string, string>;
};

export type UserDataDependencies = {
  storage: KeyValueStorage;
  /** Called when storage is full, before the write is repeated once. */
  freeSpace: () => Promise<void>;
};

type Options<Entry> = UserDataDependencies & {
  collection: Collection<Entry>;
  limit: { entryCount: number; outcome: FailureOutcome };
};

/** The changes of one call, and the shown entries before and after them. */
type PendingWrite<Entry> = {
  changes: AppliedChange<Entry>[];
  previousEntries: EntryMap<Entry>;
  entries: EntryMap<Entry>;
};

function getFailureOutcome(error: unknown): FailureOutcome {
  if (error instanceof ValueTooLargeError) return 'stockTooLarge';
  return isStorageFullError(error) ? 'storageFull' : 'failed';
}

/** The read and write guarantees that stock and notes share. */
export function createUserDataStore<Entry extends UserEntry>({
  storage,
  freeSpace,
  collection,
  limit,
}: Options<Entry>): UserDataStore<Entry> {
  const store = createStore<UserDataState<Entry>>(() => ({
    status: 'loading',
    entries: new Map(),
    hasUnreadableData: false,
  }));
  const enqueueTask = pLimit(1);
  const pendingWrites = new Set<PendingWrite<Entry>>();
  let persistedEntries: EntryMap<Entry> = new Map();
  let loadedCollection: OpenCollection<Entry> | undefined;

  function applyPendingWrites(): EntryMap<Entry> {
    return [...pendingWrites].reduce(
      (entries, { changes }) =>
        canApplyChanges(entries, changes)
          ? applyChanges(entries, changes)
          : entries,
      persistedEntries,
    );
  }

  async function readPersistedEntries(): Promise<void> {
    try {
      loadedCollection = await openCollection(storage, collection);
      persistedEntries = loadedCollection.entries;
      store.setState({
        status: 'ready',
        entries: applyPendingWrites(),
        hasUnreadableData: loadedCollection.unreadableValues.size > 0,
      });
    } catch (error) {
      loadedCollection = undefined;
      store.setState({
        status:
          error instanceof NewerFormatError ? 'newerFormat' : 'readFailed',
        entries: persistedEntries,
      });
    }
  }

  function loadEntries(): Promise<void> {
    return enqueueTask(() =>
      loadedCollection ? undefined : readPersistedEntries(),
    );
  }

  async function writeWithRetry(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (error) {
      if (!isStorageFullError(error)) throw error;
      await freeSpace().catch(() => undefined);
      await write();
    }
  }

  /** Never rejects. Updates `persistedEntries` only if the write succeeds. */
  async function persistChanges(
    pendingWrite: PendingWrite<Entry>,
  ): Promise<ChangeResult<Entry>> {
    if (!loadedCollection) return { outcome: 'notLoaded' };
    const { writeEntries } = loadedCollection;
    // A change that was computed from a rolled-back entry fails with it.
    if (!canApplyChanges(persistedEntries, pendingWrite.changes)) {
      return { outcome: 'failed' };
    }
    const changes = pendingWrite.changes.filter(changesEntry);
    if (changes.length === 0) return { outcome: 'unchanged' };
    const entries =
      persistedEntries === pendingWrite.previousEntries
        ? pendingWrite.entries
        : applyChanges(persistedEntries, changes);
    if (exceedsLimit(entries, persistedEntries)) {
      return { outcome: limit.outcome };
    }
    try {
      const beerIds = changes.map(change => change.beerId);
      await writeWithRetry(() =>
        writeEntries(entries, beerIds, persistedEntries),
      );
      persistedEntries = entries;
      return { outcome: 'saved', changes };
    } catch (error) {
      return { outcome: getFailureOutcome(error) };
    }
  }

  function exceedsLimit(
    entries: EntryMap<Entry>,
    previousEntries: EntryMap<Entry>,
  ): boolean {
    return entries.size > Math.max(limit.entryCount, previousEntries.size);
  }

  async function runPendingWrite(
    pendingWrite: PendingWrite<Entry>,
  ): Promise<ChangeResult<Entry>> {
    const result = await persistChanges(pendingWrite);
    pendingWrites.delete(pendingWrite);
    if (!isFailure(result)) return result;

    const beerIds = pendingWrite.changes.map(change => change.beerId);
    if (new Set(beerIds.map(collection.getKey)).size <= 1) {
      store.setState({ entries: applyPendingWrites() });
      return result;
    }
    // A write of several keys is not atomic, so storage may hold part of it.
    const previousEntries = persistedEntries;
    await readPersistedEntries();
    const isPartlySaved = beerIds.some(
      id => !isSameRevision(persistedEntries.get(id), previousEntries.get(id)),
    );
    return isPartlySaved ? { outcome: 'partlySaved' } : result;
  }

  async function changeEntries(
    requestedChanges: readonly Change<Entry>[],
  ): Promise<ChangeResult<Entry>> {
    if (store.getState().status === 'loading') await loadEntries();
    if (!loadedCollection) return { outcome: 'notLoaded' };
    const previousEntries = store.getState().entries;
    const changes = runTransitions(previousEntries, requestedChanges);
    const entries = applyChanges(previousEntries, changes);
    if (exceedsLimit(entries, previousEntries)) {
      return { outcome: limit.outcome };
    }
    const pendingWrite = { changes, previousEntries, entries };
    pendingWrites.add(pendingWrite);
    const pendingResult = enqueueTask(runPendingWrite, pendingWrite);
    store.setState({ entries });
    return pendingResult;
  }

  return {
    ...store,
    loadEntries,
    changeEntries,
    changeEntry: (beerId, transition) =>
      changeEntries([{ beerId, transition }]),
    hasEntry: beerId =>
      store.getState().entries.has(beerId) || persistedEntries.has(beerId),
    getUnreadableValues: () => loadedCollection?.unreadableValues ?? new Map(),
  };
}
