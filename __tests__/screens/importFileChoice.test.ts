import { screen } from '@testing-library/react-native';

import { generateCheckins } from '../../dev/generateCheckins';
import { launchSettings, NEWER_STOCK_VALUES } from '../support/launchApp';
import {
  chooseImportFile,
  createCsvText,
  launchImport,
  SPREADSHEET,
} from '../support/launchImport';
import { getButton, getHeading, queryHeading } from '../support/queries';
import { readImportFixture } from '../support/transfer';
import {
  advanceTime,
  pressButton,
  pressTwice,
  resolveAfter,
} from '../support/userActions';

const BACKUP = readImportFixture('backupVersion1.json');

describe('choosing a file', () => {
  test('stays in Settings when the user cancels', async () => {
    await launchSettings();

    await pressButton(/^Import/);

    expect(queryHeading('Import')).toBeNull();
  });

  test('opens one picker on a double tap', async () => {
    const { files } = await launchSettings();
    files.openFile.mockImplementation(resolveAfter(1000, null));

    await pressTwice(getButton(/^Import/));

    expect(files.openFile).toHaveBeenCalledTimes(1);
  });

  test('shows progress while a long file is read', async () => {
    const { files } = await launchSettings();
    files.selectFile('checkins.csv', generateCheckins(600).csv);

    await pressButton(/^Import/);

    expect(
      screen.getByRole('progressbar', { name: 'Reading your file' }),
    ).toBeOnTheScreen();
  });

  test('ignores a file that the user left while it was read', async () => {
    const app = await launchSettings();
    const slowFile = app.files.selectFile('slow.json', BACKUP);
    slowFile.readBytes.mockImplementation(resolveAfter(5000, BACKUP));
    await pressButton(/^Import/);
    await pressButton('Back');
    await chooseImportFile(app, SPREADSHEET);

    await advanceTime(5000);

    expect(getButton('Import 4 beers')).toBeOnTheScreen();
  });
});

describe('a refused file', () => {
  test.each([
    ['an empty file', '', 'It has no beers to import.'],
    ['a missing name column', 'Shelf,Price\nA,4', /found: Shelf, Price$/],
    [
      'another encoding',
      readImportFixture('spreadsheet-windows-1252.csv'),
      /save it as “CSV UTF-8”/,
    ],
    ['an unbalanced quote', 'Beer,Qty\n"Gose,1\nMild,2', /^Fix row 2,/],
    ['other JSON', '{"a":1}', /neither a Hopshelf backup/],
    ['a damaged backup', BACKUP.subarray(0, 200), 'This backup is damaged'],
    [
      'a newer backup',
      '{"format":"hopshelf-backup","version":99}',
      'Update Hopshelf first',
    ],
    [
      'too many rows',
      createCsvText('Beer', 30_001, () => 'Gose'),
      /^The limit is 30,000 rows/,
    ],
    [
      'the stock limit',
      createCsvText('Beer', 1001, index => `Beer ${index}`),
      /would hold 1,001 beers, and the limit is 1,000/,
    ],
    [
      'the note limit',
      createCsvText('Beer,Rating', 10_001, index => `Beer ${index},4`),
      /would have 10,001 tasted/,
    ],
  ])('has its own message for %s', async (_description, content, message) => {
    await launchImport(content);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is not read when it is over 30 MB', async () => {
    const { files } = await launchSettings();
    const file = files.selectFile('video.mp4', '', 31_000_000);

    await pressButton(/^Import/);

    expect(screen.getByText(/^The limit is 30 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('has a message when the system cannot open it', async () => {
    const { files } = await launchSettings();
    files.openFile.mockRejectedValueOnce(new Error('Open failed'));

    await pressButton(/^Import/);

    expect(getHeading('Couldn’t open this file')).toBeOnTheScreen();
  });

  test('has a message when the stock is not loaded', async () => {
    await launchImport(SPREADSHEET, { storedValues: NEWER_STOCK_VALUES });

    expect(getHeading('Couldn’t load your stock or notes')).toBeOnTheScreen();
  });

  test('can be replaced by another file', async () => {
    const { files } = await launchImport('');
    files.selectFile('cellar.csv', SPREADSHEET);

    await pressButton('Choose another file');

    expect(getButton('Import 4 beers')).toBeOnTheScreen();
  });
});
