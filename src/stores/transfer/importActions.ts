import pLimit from 'p-limit';

import { forEachChunk } from '../../domain/chunks';
import type { Settings } from '../../domain/settings';
import type { RecoveryCopy } from '../../domain/transfer/backup';
import { ImportError } from '../../domain/transfer/ImportError';
import type {
  ImportPlan,
  RecordChange,
} from '../../domain/transfer/importPlan';
import { planImport, type PlanOptions } from '../../domain/transfer/planImport';
import type { ImportSource } from '../../domain/transfer/readImportFile';
import { createSubtask, type TaskOptions } from '../../domain/transfer/task';
import { isTooLargeToStore } from '../../domain/userData/storedSize';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import {
  addRecoveryCopies,
  removeRecoveryCopies,
} from '../../storage/recoveryStorage';
import type { UserEntry } from '../../storage/userDataStorage';
import { isStorageFullError } from '../../storage/writeErrors';
import {
  type Change,
  type FailureOutcome,
  invertChanges,
  isFailure,
  isSameRevision,
} from '../userData/entryChanges';
import type { UserDataStore } from '../userData/userDataStore';
import type { UserDataStores } from '../userData/UserDataStores';

/** The last chunk of stock and the first of notes can run in one task. */
const CHUNK_RECORD_COUNT = 500;

export type WriteOutcome = 'saved' | 'storageFull' | 'failed';

/**
 * The calls run in sequence, so a plan never sees half of an earlier write.
 * A write and an undo never reject, and repeating one completes it.
 */
export type ImportActions = {
  createPlan: (
    source: ImportSource,
    options?: PlanOptions,
  ) => Promise<ImportPlan>;
  writePlan: (plan: ImportPlan, task?: TaskOptions) => Promise<WriteOutcome>;
  undoPlan: (plan: ImportPlan, task?: TaskOptions) => Promise<WriteOutcome>;
};

class ChunkWriteError extends Error {
  constructor(readonly outcome: FailureOutcome) {
    super(`changeEntries failed with the outcome ${outcome}`);
    this.name = 'ChunkWriteError';
  }
}

/** A record that has changed since it was planned stays as it is. */
function createChanges<Entry extends UserEntry>(
  recordChanges: readonly RecordChange<Entry>[],
): Change<Entry>[] {
  return recordChanges.map(({ beerId, previousEntry, entry }) => ({
    beerId,
    transition: current =>
      isSameRevision(current, previousEntry) ? entry : current,
  }));
}

/** Rejects at the first chunk that fails. */
function writeInChunks<Entry>(
  store: UserDataStore<Entry>,
  changes: readonly Change<Entry>[],
  { onProgress }: TaskOptions,
): Promise<void> {
  async function writeChunk(
    chunk: Change<Entry>[],
    startIndex: number,
  ): Promise<void> {
    const result = await store.changeEntries(chunk);
    if (isFailure(result)) throw new ChunkWriteError(result.outcome);
    onProgress?.((startIndex + chunk.length) / changes.length);
  }
  return forEachChunk(changes, writeChunk, CHUNK_RECORD_COUNT);
}

function selectNewCopies(
  fileCopies: readonly RecoveryCopy[],
  storedCopies: readonly RecoveryCopy[],
): RecoveryCopy[] {
  const names = new Set(storedCopies.map(copy => copy.name));
  const values = new Set(storedCopies.map(copy => copy.value));
  return fileCopies.filter(
    ({ name, value }) =>
      !names.has(name) && !values.has(value) && !isTooLargeToStore(value),
  );
}

export function createImportActions(
  stores: UserDataStores,
  storage: KeyValueStorage,
): ImportActions {
  const { stockStore, noteStore, settingsStore, userBeerActions } = stores;
  const enqueueTask = pLimit(1);

  async function createPlan(
    source: ImportSource,
    options?: PlanOptions,
  ): Promise<ImportPlan> {
    if (!(await userBeerActions.loadStores())) {
      throw new ImportError({ kind: 'userDataNotLoaded' });
    }
    const userBeers = stores.userBeerSelectors.getUserBeers();
    const plan = await planImport(source, userBeers, options);
    if (plan.recoveryCopies.length === 0) return plan;
    const storedCopies = await stores.readRecoveryCopies();
    return {
      ...plan,
      recoveryCopies: selectNewCopies(plan.recoveryCopies, storedCopies),
    };
  }

  /** A failure is ignored: it affects only the date and the reminder. */
  function setLastBackup(lastBackup: Settings['lastBackup']): Promise<void> {
    return settingsStore.changeSettings({ lastBackup }).catch(() => undefined);
  }

  async function writePlan(plan: ImportPlan, task: TaskOptions): Promise<void> {
    await writeInChunks(
      stockStore,
      createChanges(plan.stockChanges),
      createSubtask(task, 0, 0.1),
    );
    await writeInChunks(
      noteStore,
      createChanges(plan.noteChanges),
      createSubtask(task, 0.1, 1),
    );
    await addRecoveryCopies(storage, plan.recoveryCopies);
    if (plan.restoredBackup && !settingsStore.getState().lastBackup) {
      await setLastBackup(plan.restoredBackup);
    }
  }

  async function undoPlan(plan: ImportPlan, task: TaskOptions): Promise<void> {
    await writeInChunks(
      noteStore,
      invertChanges(plan.noteChanges),
      createSubtask(task, 0, 0.9),
    );
    await writeInChunks(
      stockStore,
      invertChanges(plan.stockChanges),
      createSubtask(task, 0.9, 1),
    );
    await removeRecoveryCopies(storage, plan.recoveryCopies);
    const { lastBackup } = settingsStore.getState();
    if (lastBackup && lastBackup === plan.restoredBackup) {
      await setLastBackup(null);
    }
  }

  async function runWrite(write: () => Promise<void>): Promise<WriteOutcome> {
    try {
      // A failed write may have been followed by a failed read.
      await userBeerActions.loadStores();
      await write();
      return 'saved';
    } catch (error) {
      const isStorageFull =
        error instanceof ChunkWriteError
          ? error.outcome === 'storageFull'
          : isStorageFullError(error);
      return isStorageFull ? 'storageFull' : 'failed';
    }
  }

  return {
    createPlan: (source, options) => enqueueTask(createPlan, source, options),
    writePlan: (plan, task = {}) =>
      enqueueTask(runWrite, () => writePlan(plan, task)),
    undoPlan: (plan, task = {}) =>
      enqueueTask(runWrite, () => undoPlan(plan, task)),
  };
}
