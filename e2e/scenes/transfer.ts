import { generateCheckins } from '../../dev/generateCheckins';
import { createSampleCellar, encodeUserData } from '../../dev/sampleUserData';
import { type Backup, serializeBackup } from '../../src/domain/transfer/backup';
import type { ImportRefusal } from '../../src/domain/transfer/ImportError';
import { STOCK_KEY } from '../../src/storage/keys';
import type { AppDriver } from '../support/AppDriver';
import { scrollToCenter } from '../support/gestures';
import {
  buildCellar,
  buildSettings,
  injectStorageFault,
} from '../support/storedData';
import {
  chooseImportFile,
  confirmImport,
  createTextFile,
  readSampleFile,
  type TestFile,
} from '../support/transfer';
import type { Scene, Scenes } from './scene';

const SPREADSHEET = readSampleFile('spreadsheet-en.csv');
const SPREADSHEET_BEER_COUNT = 4;
const INVALID_SPREADSHEET = createTextFile(
  'cellar.csv',
  `Beer,Qty,ABV\nLow Cloud,4,strong\n${'Night Shift,a few,8\n'.repeat(2000)}`,
);

const RECOVERY_COPIES = [
  { name: `2026-12-01T08:00:00.000Z:${STOCK_KEY}`, value: '{"version":2,"da' },
];

async function createBackupFile(backup: Partial<Backup>): Promise<TestFile> {
  const text = await serializeBackup({
    entries: [],
    notes: [],
    recoveryCopies: [],
    ...backup,
  });
  return createTextFile('hopshelf-backup.json', text);
}

async function openImport(app: AppDriver, file: TestFile): Promise<void> {
  await app.launchPreview({ storedData: buildCellar(80) });
  await app.openTab('Settings');
  await chooseImportFile(app, file);
}

async function importSpreadsheet(app: AppDriver): Promise<void> {
  await openImport(app, SPREADSHEET);
  await confirmImport(app, SPREADSHEET_BEER_COUNT);
}

function createRefusalScene(
  kind: ImportRefusal['kind'],
  file: TestFile,
): Scene {
  return async app => {
    await openImport(app, file);
    return app.getHeading(app.t(`import.refusals.${kind}.title`));
  };
}

export const transferScenes: Scenes = {
  'backup-saved': async app => {
    await app.launchPreview({ storedData: buildCellar(80) });
    await app.openTab('Settings');
    await app.getText(app.t('transfer.backup.action')).click();
    return app.toast;
  },
  'backup-no-data': async app => {
    await app.launchPreview();
    await app.openTab('Settings');
    await app.getText(app.t('transfer.backup.action')).click();
    return app.getText(app.t('transfer.failure.noData'));
  },
  'backup-reminder': async app => {
    await app.launchOnStock({
      ...buildCellar(80),
      ...buildSettings({ backupReminderDismissedAt: null }),
    });
    return app.getButton(app.t('transfer.reminder'));
  },
  'backup-unreadable-stock': async app => {
    await app.launchOnStock({ [STOCK_KEY]: '{"version":2,"da' });
    return app.getText(app.t('userData.unreadable'));
  },
  'import-reading': async app => {
    await app.page.addInitScript(() => {
      Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
    });
    await openImport(app, SPREADSHEET);
    return app.getHeading(app.t('import.working.read'));
  },
  'import-preview': async app => {
    await openImport(app, SPREADSHEET);
    return app.getHeading(app.t('import.checkThese'));
  },
  'import-preview-beers': async app => {
    await openImport(app, SPREADSHEET);
    return scrollToCenter(app.getText('Garage Saison 2026'));
  },
  'import-preview-checkins': async app => {
    const file = createTextFile('checkins.csv', generateCheckins(1000).csv);
    await openImport(app, file);
    return app.getHeading(app.t('import.firstBeers'));
  },
  'import-preview-updates': async app => {
    const { stock, notes } = createSampleCellar(80);
    const records = stock.map((entry, index) => ({
      ...entry,
      updatedAt: index < 12 ? '2099-01-01T00:00:00.000Z' : entry.createdAt,
    }));
    await app.launchPreview({
      storedData: encodeUserData({ stock: stock.slice(0, 60) }),
    });
    await app.openTab('Settings');
    await chooseImportFile(
      app,
      await createBackupFile({ entries: records, notes }),
    );
    return app.getText(app.t('import.counts.updatedCount', { count: 28 }));
  },
  'import-all-problems': async app => {
    await openImport(app, INVALID_SPREADSHEET);
    await app.getButton(app.t('import.showAll', { total: 2001 })).click();
    return app.getHeading(app.t('import.checkThese'));
  },
  'import-date-question': async app => {
    await openImport(app, readSampleFile('spreadsheet-es-ambiguous-dates.csv'));
    return app.getText(app.t('import.dates.confirm'));
  },
  'import-nothing': async app => {
    await importSpreadsheet(app);
    await app.getButton(app.t('import.result.undo')).waitFor();
    await app.goBack();
    await chooseImportFile(app, SPREADSHEET);
    return app.getHeading(app.t('import.nothing.title'));
  },
  'import-preview-conflicts': async app => {
    const { stock } = createSampleCellar(80);
    const entries = stock
      .slice(0, 3)
      .map((entry, index) =>
        index === 0
          ? { ...entry, beerId: 'custom:other' }
          : { ...entry, updatedAt: '2020-01-01T00:00:00.000Z' },
      );
    await openImport(app, await createBackupFile({ entries }));
    return app.getText(app.t('import.effects.duplicateBeer'));
  },
  'import-preview-no-quantity': async app => {
    await openImport(
      app,
      createTextFile(
        'cellar.csv',
        'Beer,How many\nLow Cloud,4\n\nBrewery,Beer\nVallon,Faro',
      ),
    );
    return app.getText(app.t('import.noQuantity.title'));
  },
  'import-preview-recovery': async app => {
    await openImport(
      app,
      await createBackupFile({ recoveryCopies: RECOVERY_COPIES }),
    );
    return app.getButton(app.t('import.recovery.confirm'));
  },
  'import-result-recovery': async app => {
    await openImport(
      app,
      await createBackupFile({ recoveryCopies: RECOVERY_COPIES }),
    );
    await app.getButton(app.t('import.recovery.confirm')).click();
    return app.getHeading(app.t('import.recovery.imported'));
  },
  'import-writing': async app => {
    await openImport(app, SPREADSHEET);
    await app.page.evaluate(() => {
      // AsyncStorage resolves its promise with this return value.
      Storage.prototype.setItem = () => new Promise(() => undefined);
    });
    await confirmImport(app, SPREADSHEET_BEER_COUNT);
    return app.getHeading(app.t('import.working.write'));
  },
  'import-undo-failed': async app => {
    await importSpreadsheet(app);
    const undoButton = app.getButton(app.t('import.result.undo'));
    await undoButton.waitFor();
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('setItem failed');
      };
    });
    // A tap this soon at the same position would count as a double tap.
    await undoButton.press('Enter');
    return app.getHeading(app.t('import.failure.undo'));
  },
  'import-result': async app => {
    await importSpreadsheet(app);
    return app.getButton(app.t('import.result.undo'));
  },
  'import-undone': async app => {
    await importSpreadsheet(app);
    await app.getButton(app.t('import.result.undo')).click();
    return app.getText(app.t('import.result.undone'));
  },
  'import-failed': async app => {
    await injectStorageFault(app.page, 'setItem', STOCK_KEY);
    await importSpreadsheet(app);
    return app.getHeading(app.t('import.failure.write'));
  },
  'import-refused-encoding': createRefusalScene(
    'notUtf8',
    readSampleFile('spreadsheet-windows-1252.csv'),
  ),
  'import-refused-headers': createRefusalScene(
    'noNameColumn',
    createTextFile('cellar.csv', 'Shelf,Price,Shop\nA,4.50,Corner store'),
  ),
};
