import type { BeerSummary } from '../../domain/catalog/beer';
import {
  type BeerNote,
  type BeerNoteChanges,
  changeBeerNote,
} from '../../domain/userData/beerNote';
import { getCurrentTimestamp } from '../../domain/timestamp';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import { NOTE_COLLECTION } from '../../storage/userDataStorage';
import {
  type ChangeResult,
  createUserDataStore,
  type UserDataStore,
} from './userDataStore';

type NoteResult = Promise<ChangeResult<BeerNote>>;

export type NoteStore = UserDataStore<BeerNote> & {
  changeNote: (beer: BeerSummary, changes: BeerNoteChanges) => NoteResult;
  removeNote: (beerId: string) => NoteResult;
};

export function createNoteStore(storage: KeyValueStorage): NoteStore {
  const store = createUserDataStore(storage, NOTE_COLLECTION);
  return {
    ...store,
    changeNote: (beer, changes) => {
      const updatedAt = getCurrentTimestamp();
      return store.changeEntry(beer.id, note =>
        changeBeerNote(note, beer, changes, updatedAt),
      );
    },
    removeNote: beerId => store.changeEntry(beerId, () => undefined),
  };
}
