import { createStore, type StoreApi } from 'zustand';

import { getCurrentCalendarDate } from '../../domain/calendarDate';
import { getCurrentTimestamp } from '../../domain/timestamp';
import {
  getBackupFileName,
  serializeBackup,
} from '../../domain/transfer/backup';
import {
  getSpreadsheetFileName,
  serializeSpreadsheet,
} from '../../domain/transfer/spreadsheetExport';
import type { FileAccess } from '../../platform/types';
import type { UserDataStores } from '../userData/UserDataStores';

export type ExportKind = 'backup' | 'spreadsheet';

export type ExportOutcome =
  'saved' | 'cancelled' | 'noData' | 'notLoaded' | 'failed';

type ExportState = { activeKind: ExportKind | null; progress: number };

/** Neither action rejects. A call during another export is `cancelled`. */
export type ExportStore = StoreApi<ExportState> & {
  saveBackup: (files: FileAccess) => Promise<ExportOutcome>;
  saveSpreadsheet: (
    files: FileAccess,
    locale: string,
  ) => Promise<ExportOutcome>;
};

export function createExportStore(stores: UserDataStores): ExportStore {
  const store = createStore<ExportState>(() => ({
    activeKind: null,
    progress: 0,
  }));
  const task = {
    onProgress: (progress: number) => store.setState({ progress }),
  };

  async function runExport(
    activeKind: ExportKind,
    writeFile: () => Promise<ExportOutcome>,
  ): Promise<ExportOutcome> {
    if (store.getState().activeKind) return 'cancelled';
    store.setState({ activeKind, progress: 0 });
    try {
      const isLoaded = await stores.userBeerActions.loadStores();
      return isLoaded ? await writeFile() : 'notLoaded';
    } catch {
      return 'failed';
    } finally {
      store.setState({ activeKind: null });
    }
  }

  async function writeBackup(files: FileAccess): Promise<ExportOutcome> {
    const createdAt = getCurrentTimestamp();
    const entries = [...stores.stockStore.getState().entries.values()];
    const notes = [...stores.noteStore.getState().entries.values()];
    const recoveryCopies = await stores.readRecoveryCopies();
    const recordCount = entries.length + notes.length;
    if (recordCount + recoveryCopies.length === 0) return 'noData';

    const outcome = await files.saveFile({
      name: getBackupFileName(getCurrentCalendarDate()),
      mimeType: 'application/json',
      text: await serializeBackup({ entries, notes, recoveryCopies }, task),
    });
    if (outcome === 'saved') {
      await stores.settingsStore
        .changeSettings({ lastBackup: { createdAt, recordCount } })
        // The file is complete even if its date cannot be stored.
        .catch(() => undefined);
    }
    return outcome;
  }

  async function writeSpreadsheet(
    files: FileAccess,
    locale: string,
  ): Promise<ExportOutcome> {
    const userBeers = stores.userBeerSelectors.getUserBeers();
    if (userBeers.length === 0) return 'noData';
    return files.saveFile({
      name: getSpreadsheetFileName(getCurrentCalendarDate()),
      mimeType: 'text/csv',
      text: await serializeSpreadsheet(userBeers, locale, task),
    });
  }

  return {
    ...store,
    saveBackup: files => runExport('backup', () => writeBackup(files)),
    saveSpreadsheet: (files, locale) =>
      runExport('spreadsheet', () => writeSpreadsheet(files, locale)),
  };
}
