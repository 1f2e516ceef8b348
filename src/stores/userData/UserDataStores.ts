import type { RecoveryCopy } from '../../domain/transfer/backup';
import type { SettingsStore } from '../settingsStore';
import type { NoteStore } from './noteStore';
import type { StockStore } from './stockStore';
import type { UserBeerActions } from './userBeerActions';
import type { UserBeerSelectors } from './userBeerSelectors';

/** The stores of everything that the user has entered. */
export type UserDataStores = {
  settingsStore: SettingsStore;
  stockStore: StockStore;
  noteStore: NoteStore;
  userBeerSelectors: UserBeerSelectors;
  userBeerActions: UserBeerActions;
  readRecoveryCopies: () => Promise<RecoveryCopy[]>;
};
