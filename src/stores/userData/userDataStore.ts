import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import { NewerFormatError } from '../../storage/storedValue';
import {
  type Collection,
  type EntryMap,
  type OpenCollection,
  openCollection,
  type UserEntry,
} from '../../storage/userDataStorage';

export type LoadStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

/** Returns the new entry, undefined to delete it, or its argument to keep it. */
export type Transition<Entry> = (entry: Entry | undefined) => Entry | undefined;

export type ChangeResult<Entry> =
  | { outcome: 'saved'; previousEntry?: Entry; entry?: Entry }
  | { outcome: 'unchanged' | 'failed' };

type UserDataState<Entry> = {
  status: LoadStatus;
  /** The persisted entries with every pending change applied. */
  entries: EntryMap<Entry>;
  hasUnreadableData: boolean;
};

export type UserDataStore<Entry> = StoreApi<UserDataState<Entry>> & {
  loadEntries: () => Promise<void>;
  /** Shows the change at once and resolves after its write. Never rejects. */
  changeEntry: (
    beerId: string,
    transition: Transition<Entry>,
  ) => Promise<ChangeResult<Entry>>;
  /** Also true while a removal is pending, because it may be rolled back. */
  hasEntry: (beerId: string) => boolean;
};

type Change<Entry> = { beerId: string; transition: Transition<Entry> };

function applyChange<Entry>(
  entries: EntryMap<Entry>,
  { beerId, transition }: Change<Entry>,
): EntryMap<Entry> {
  const entry = transition(entries.get(beerId));
  if (entry === entries.get(beerId)) return entries;
  const changedEntries = new Map(entries);
  if (entry) changedEntries.set(beerId, entry);
  else changedEntries.delete(beerId);
  return changedEntries;
}

/** The read and write guarantees that stock and notes share. */
export function createUserDataStore<Entry extends UserEntry>(
  storage: KeyValueStorage,
  collection: Collection<Entry>,
): UserDataStore<Entry> {
  const store = createStore<UserDataState<Entry>>(() => ({
    status: 'loading',
    entries: new Map(),
    hasUnreadableData: false,
  }));
  const enqueueTask = pLimit(1);
  const pendingChanges = new Set<Change<Entry>>();
  let persistedEntries: EntryMap<Entry> = new Map();
  let writeEntry: OpenCollection<Entry>['writeEntry'] | undefined;

  async function readEntriesOnce(): Promise<void> {
    if (writeEntry) return;
    try {
      const opened = await openCollection(storage, collection);
      const { entries, hasUnreadableData } = opened;
      persistedEntries = entries;
      writeEntry = opened.writeEntry;
      store.setState({ status: 'ready', entries, hasUnreadableData });
    } catch (error) {
      const isNewerFormat = error instanceof NewerFormatError;
      store.setState({ status: isNewerFormat ? 'newerFormat' : 'readFailed' });
    }
  }

  async function persistChange(
    change: Change<Entry>,
    write: OpenCollection<Entry>['writeEntry'],
  ): Promise<ChangeResult<Entry>> {
    const { beerId } = change;
    const entries = applyChange(persistedEntries, change);
    try {
      if (entries === persistedEntries) return { outcome: 'unchanged' };
      await write(entries, beerId);
      const previousEntry = persistedEntries.get(beerId);
      persistedEntries = entries;
      return { outcome: 'saved', previousEntry, entry: entries.get(beerId) };
    } catch {
      const laterChanges = [...pendingChanges].filter(item => item !== change);
      store.setState({
        entries: laterChanges.reduce(applyChange<Entry>, persistedEntries),
      });
      return { outcome: 'failed' };
    } finally {
      pendingChanges.delete(change);
    }
  }

  async function changeEntry(
    beerId: string,
    transition: Transition<Entry>,
  ): Promise<ChangeResult<Entry>> {
    if (!writeEntry) return { outcome: 'failed' };
    const change = { beerId, transition };
    store.setState(state => ({ entries: applyChange(state.entries, change) }));
    pendingChanges.add(change);
    return enqueueTask(persistChange, change, writeEntry);
  }

  return {
    ...store,
    loadEntries: () => enqueueTask(readEntriesOnce),
    changeEntry,
    hasEntry: beerId =>
      store.getState().entries.has(beerId) || persistedEntries.has(beerId),
  };
}
