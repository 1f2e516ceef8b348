import { screen } from '@testing-library/react-native';

import { createSampleCellar } from '../../dev/sampleUserData';
import { STOCK_KEY } from '../../src/storage/keys';
import { buildNote, buildStockEntry, ONE_DAY_MS } from '../support/builders';
import {
  launchSettings,
  launchStock,
  NEWER_STOCK_VALUES,
} from '../support/launchApp';
import { getButton, queryButton } from '../support/queries';
import { readImportFixture } from '../support/transfer';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  pressTwice,
  resolveAfter,
} from '../support/userActions';

const REMINDER = 'Time to save a backup';
const NOTICE = /^Some saved entries couldn’t be read/;
const NOT_LOADED = /couldn’t be loaded, so no file was saved/;

function launchWithBeer(options = {}) {
  return launchSettings({
    stock: [buildStockEntry()],
    notes: [buildNote({ rating: 4 })],
    ...options,
  });
}

async function reopenStock(app) {
  await app.remountApp();
  await openTab('My stock');
}

describe('Save a backup', () => {
  test('saves the stock and the notes in a dated file', async () => {
    const { files } = await launchWithBeer();

    await pressButton(/^Save a backup/);

    const [{ name, text }] = files.savedFiles;
    expect(name).toBe('hopshelf-backup-2027-01-10.json');
    expect(JSON.parse(text)).toMatchObject({
      stock: { records: [{ beerName: 'Harbor Stout' }] },
      notes: { records: [{ rating: 4 }] },
    });
  });

  test('reports success only after the file is written', async () => {
    const { files } = await launchWithBeer();
    files.saveFile.mockImplementationOnce(resolveAfter(1000, 'saved'));

    await pressButton(/^Save a backup/);
    expect(screen.getByText(/^Preparing the file/)).toBeOnTheScreen();
    expect(screen.queryByText('Backup saved')).toBeNull();
    await advanceTime(1000);

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('shows the date of the last backup after a relaunch', async () => {
    const app = await launchWithBeer();
    await pressButton(/^Save a backup/);

    await app.remountApp();
    await openTab('Settings');

    expect(screen.getByText(/^Last saved Jan 10, 2027/)).toBeOnTheScreen();
  });

  test('changes nothing when the user cancels', async () => {
    const { files } = await launchWithBeer();
    files.saveFile.mockResolvedValueOnce('cancelled');

    await pressButton(/^Save a backup/);

    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Backup saved')).toBeNull();
  });

  test('reports a failed write, and records no backup', async () => {
    const { files } = await launchWithBeer();
    files.saveFile.mockRejectedValueOnce(new Error('Write failed'));

    await pressButton(/^Save a backup/);

    expect(screen.getByText(/^Couldn’t save the file/)).toBeOnTheScreen();
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });

  test('saves one file on a double tap', async () => {
    const { files } = await launchWithBeer();

    await pressTwice(getButton(/^Save a backup/));

    expect(files.savedFiles).toHaveLength(1);
  });
});

describe('Export a spreadsheet', () => {
  test('saves a CSV file in the app’s language', async () => {
    const { files } = await launchWithBeer();
    await pressRadio('Français');

    await pressButton(/^Exporter un tableau/);

    expect(files.savedFiles).toMatchObject([
      {
        name: 'hopshelf-2027-01-10.csv',
        text: expect.stringMatching(/;Brasserie;.*\r\nHarbor Stout;/),
      },
    ]);
  });

  test('does not count as a backup', async () => {
    await launchWithBeer();

    await pressButton(/^Export a spreadsheet/);

    expect(screen.getByText('Spreadsheet saved')).toBeOnTheScreen();
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });
});

describe.each(['Save a backup', 'Export a spreadsheet'])('%s', action => {
  test.each([
    [
      'the stock is not loaded',
      { storedValues: NEWER_STOCK_VALUES },
      NOT_LOADED,
    ],
    [
      'the notes are not loaded',
      { storedValues: { 'hopshelf:note:b2': '{"version":999}' } },
      NOT_LOADED,
    ],
    ['there is no beer', { stock: [], notes: [] }, /^Nothing to save yet/],
  ])('saves no file when %s', async (_description, options, message) => {
    const { files } = await launchWithBeer(options);

    await pressButton(new RegExp(`^${action}`));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(files.savedFiles).toEqual([]);
  });
});

describe('the backup reminder', () => {
  const oldCellar = createSampleCellar(10, new Date(2026, 5, 1));

  test('saves a backup, and then disappears', async () => {
    const { files } = await launchStock(oldCellar);

    await pressButton(REMINDER);

    expect(files.savedFiles).toHaveLength(1);
    expect(queryButton(REMINDER)).toBeNull();
  });

  test.each([
    [89, false],
    [91, true],
  ])('%i days after its dismissal, is visible: %s', async (days, expected) => {
    const app = await launchStock(oldCellar);
    await pressButton('Hide the backup reminder');

    jest.setSystemTime(Date.now() + days * ONE_DAY_MS);
    await reopenStock(app);

    expect(queryButton(REMINDER) !== null).toBe(expected);
  });

  test('appears on the next visit, never on a stock action', async () => {
    const { stock } = createSampleCellar(10);
    await launchStock({
      stock: stock.map(entry =>
        buildStockEntry({ beerId: entry.beerId, beerName: entry.beerName }),
      ),
    });
    jest.setSystemTime(Date.now() + 31 * ONE_DAY_MS);

    await pressElement(screen.getAllByRole('button', { name: /^Increase/ })[0]);
    expect(queryButton(REMINDER)).toBeNull();
    await openTab('Settings');
    await openTab('My stock');

    expect(getButton(REMINDER)).toBeOnTheScreen();
  });
});

describe('the notice about unreadable data', () => {
  const damagedStock = { stock: [buildStockEntry(), { quantity: -1 }] };

  test('stays after a write and a relaunch', async () => {
    const app = await launchStock(damagedStock);
    await pressButton('Increase Harbor Stout by 1');

    await reopenStock(app);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('stays dismissed while the same value is stored', async () => {
    const app = await launchStock(damagedStock);
    await pressButton('Dismiss this notice');

    await reopenStock(app);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('returns for another unreadable value', async () => {
    const app = await launchStock(damagedStock);
    await pressButton('Dismiss this notice');
    app.storage.values.set(STOCK_KEY, '{"ver');

    await reopenStock(app);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('saves a backup that holds the unreadable value', async () => {
    const { files, storage } = await launchStock(damagedStock);

    await pressButton('Save a backup');

    expect(JSON.parse(files.savedFiles[0].text).recoveryCopies).toMatchObject([
      { value: storage.values.get(STOCK_KEY) },
    ]);
  });

  test('offers an import', async () => {
    const { files } = await launchStock(damagedStock);
    files.selectFile('backup.json', readImportFixture('backupVersion1.json'));

    await pressButton('Import');

    expect(getButton('Import 3 beers')).toBeOnTheScreen();
  });
});
