import type { EntryMap } from '../../storage/userDataCollections';
import type { UserEntry } from '../../storage/userDataStorage';

/** Returns the new entry, undefined to delete it, or its argument to keep it. */
export type Transition<Entry> = (entry: Entry | undefined) => Entry | undefined;

export type Change<Entry> = { beerId: string; transition: Transition<Entry> };

/** The result of running the transitions of one beer. */
export type AppliedChange<Entry> = {
  beerId: string;
  previousEntry: Entry | undefined;
  entry: Entry | undefined;
};

export type FailureOutcome =
  | 'failed'
  | 'notLoaded'
  | 'storageFull'
  | 'stockLimitReached'
  | 'stockTooLarge'
  | 'noteLimitReached'
  /** Some of the action's writes succeeded. Repeating it completes it. */
  | 'partlySaved';

export type Failure = { outcome: FailureOutcome };

export type ChangeResult<Entry> =
  | { outcome: 'saved'; changes: readonly AppliedChange<Entry>[] }
  | { outcome: 'unchanged' }
  | Failure;

export function isFailure(result: ChangeResult<unknown>): result is Failure {
  return result.outcome !== 'saved' && result.outcome !== 'unchanged';
}

/** Runs each transition once, in order, and returns one item per beer. */
export function runTransitions<Entry>(
  entries: EntryMap<Entry>,
  changes: readonly Change<Entry>[],
): AppliedChange<Entry>[] {
  const appliedChanges = new Map<string, AppliedChange<Entry>>();
  for (const { beerId, transition } of changes) {
    const previousEntry = entries.get(beerId);
    const earlierChange = appliedChanges.get(beerId);
    const entry = transition(
      earlierChange ? earlierChange.entry : previousEntry,
    );
    appliedChanges.set(beerId, { beerId, previousEntry, entry });
  }
  return [...appliedChanges.values()];
}

export function changesEntry(change: AppliedChange<unknown>): boolean {
  return change.entry !== change.previousEntry;
}

/** False if a transition ran on an entry that `entries` does not hold. */
export function canApplyChanges<Entry>(
  entries: EntryMap<Entry>,
  changes: readonly AppliedChange<Entry>[],
): boolean {
  return changes.every(
    ({ beerId, previousEntry }) => entries.get(beerId) === previousEntry,
  );
}

export function applyChanges<Entry>(
  entries: EntryMap<Entry>,
  changes: readonly AppliedChange<Entry>[],
): EntryMap<Entry> {
  if (!changes.some(changesEntry)) return entries;
  const changedEntries = new Map(entries);
  for (const { beerId, entry } of changes) {
    if (entry) changedEntries.set(beerId, entry);
    else changedEntries.delete(beerId);
  }
  return changedEntries;
}

/** Unlike identity, this also holds for an entry that has been read again. */
export function isSameRevision(
  left: UserEntry | undefined,
  right: UserEntry | undefined,
): boolean {
  return left?.updatedAt === right?.updatedAt;
}

/** Changes that undo `changes`, except for an entry that has changed since. */
export function invertChanges<Entry extends UserEntry>(
  changes: readonly AppliedChange<Entry>[],
): Change<Entry>[] {
  return changes.map(({ beerId, previousEntry, entry }) => ({
    beerId,
    transition: current =>
      isSameRevision(current, entry) ? previousEntry : current,
  }));
}
