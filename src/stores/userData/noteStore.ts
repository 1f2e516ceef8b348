import { MAX_NOTE_COUNT } from '../../constants/userData';
import type { BeerSummary } from '../../domain/catalog/beer';
import { getCurrentTimestamp } from '../../domain/timestamp';
import {
  type BeerNote,
  type BeerNoteChanges,
  changeBeerNote,
} from '../../domain/userData/beerNote';
import { NOTE_COLLECTION } from '../../storage/userDataCollections';
import type { ChangeResult } from './entryChanges';
import {
  createUserDataStore,
  type UserDataDependencies,
  type UserDataStore,
} from './userDataStore';

export type NoteStore = UserDataStore<BeerNote> & {
  changeNote: (
    beer: BeerSummary,
    changes: BeerNoteChanges,
  ) => Promise<ChangeResult<BeerNote>>;
};

export function createNoteStore(dependencies: UserDataDependencies): NoteStore {
  const store = createUserDataStore({
    ...dependencies,
    collection: NOTE_COLLECTION,
    limit: { entryCount: MAX_NOTE_COUNT, outcome: 'noteLimitReached' },
  });
  return {
    ...store,
    changeNote: (beer, changes) =>
      store.changeEntry(beer.id, note =>
        changeBeerNote(note, beer, changes, getCurrentTimestamp()),
      ),
  };
}
