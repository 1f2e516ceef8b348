import { screen } from '@testing-library/react-native';

import { generateCheckins } from '../../dev/generateCheckins';
import { buildStockEntry } from '../support/builders';
import { launchSettings, NEWER_STOCK_VALUES } from '../support/launchApp';
import {
  chooseImportFile,
  launchImport,
  SPREADSHEET,
} from '../support/launchImport';
import {
  getButton,
  getFieldNames,
  getHeading,
  getImageUrls,
  queryButton,
  queryHeading,
} from '../support/queries';
import { readImportFixture } from '../support/transfer';
import {
  advanceTime,
  finishTransitions,
  pressButton,
  pressRadio,
  pressTwice,
  resolveAfter,
} from '../support/userActions';

const BACKUP = readImportFixture('backupVersion1.json');
const AMBIGUOUS_DATES = readImportFixture('spreadsheet-es-ambiguous-dates.csv');
const DATE_QUESTION = 'Which date is 03/04/2028?';

function createRows(header, rowCount, createRow) {
  const rows = Array.from({ length: rowCount }, (_, index) => createRow(index));
  return [header, ...rows].join('\n');
}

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

describe('the import preview', () => {
  test('writes nothing', async () => {
    const app = await launchSettings();
    const storedValues = new Map(app.storage.values);

    await chooseImportFile(app, BACKUP);

    expect(getButton('Import 3 beers')).toBeOnTheScreen();
    expect(app.storage.values).toEqual(storedValues);
  });

  test('names the file and its format', async () => {
    await launchImport();

    expect(screen.getByText('cellar.csv')).toBeOnTheScreen();
    expect(screen.getByText('Spreadsheet · 8 rows')).toBeOnTheScreen();
  });

  test('counts new, updated, known and skipped beers', async () => {
    const stock = ['Low Cloud', 'Pub Mild'].map(beerName =>
      buildStockEntry({ beerId: `custom:${beerName}`, beerName }),
    );

    await launchImport(
      'Beer,Qty,Rating\nLow Cloud,1,4\nPub Mild,1,\nTripel,1,\nGose,many,',
      { stock },
    );

    expect(getFieldNames()).toEqual([
      'New, 1',
      'Updated, 1',
      'Already here, 1',
      'Skipped, 1',
    ]);
  });

  test.each([
    ['Beer,Qty\nGose,1\n,2', 'Row 3 has no beer name', 'It will be skipped.'],
    [
      'Beer,Qty\nGose,1\nMild,6 or 7',
      'Row 3: “6 or 7” is not a quantity',
      'It will be skipped.',
    ],
    [
      'Beer,ABV\nGose,strong',
      'Row 2: “strong” can’t be read as “ABV”',
      'The beer will be imported without this value.',
    ],
    [
      `Beer\n${'a'.repeat(130)}`,
      'Row 2: “Beer” is too long',
      'It will be cut to 120 characters.',
    ],
    [
      'Beer,Qty\nGose,60\nGose,60',
      /this beer adds up to 120$/,
      'It will be imported with 99.',
    ],
    [
      'Beer,Rating\nGose,8',
      'Row 2: “8” is not a rating out of 5',
      'The whole “Rating” column will be left out.',
    ],
  ])('explains the problem of %j', async (content, problem, effect) => {
    await launchImport(content);

    expect(screen.getByText(problem)).toBeOnTheScreen();
    expect(screen.getByText(effect)).toBeOnTheScreen();
  });

  test('lists thousands of problems, with few rows mounted', async () => {
    await launchImport(createRows('Beer,Qty', 2000, () => 'Gose,many'));

    await pressButton('Show all 2,000');

    expect(screen.getByText(/^Row 11: /)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Row /).length).toBeLessThan(100);
  });

  test('lists the ignored columns', async () => {
    await launchImport('Beer,Price,Shop\nGose,3,Corner');

    expect(screen.getByText('Price, Shop')).toBeOnTheScreen();
  });

  test('shows the first beers with their location and date', async () => {
    await launchImport();

    expect(
      screen.getByText('Fridge / Garage · Drink by Feb 14, 2027'),
    ).toBeOnTheScreen();
  });

  test('loads no image of a backup', async () => {
    await launchImport(BACKUP, { records: [] });

    expect(screen.getByText('Harbor Stout')).toBeOnTheScreen();
    expect(getImageUrls()).toEqual([]);
  });

  test('has nothing to import from the same file twice', async () => {
    const app = await launchImport();
    await pressButton('Import 4 beers');
    await pressButton('Back');

    await chooseImportFile(app, SPREADSHEET);

    expect(getHeading('Nothing to import')).toBeOnTheScreen();
    expect(queryButton(/^Import \d/)).toBeNull();
  });
});

describe('the question about dates', () => {
  test.each([
    ['en-US', /Month first/],
    ['en-GB', /Day first/],
  ])('preselects the order of %s', async (locale, name) => {
    await launchImport(AMBIGUOUS_DATES, { systemLocales: [locale] });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('applies the answer to every date', async () => {
    await launchImport(AMBIGUOUS_DATES);

    await pressRadio(/Day first/);
    await pressButton('Continue');
    await finishTransitions();

    expect(screen.getByText(/Drink by Dec 1, 2030$/)).toBeOnTheScreen();
    expect(queryHeading(DATE_QUESTION)).toBeNull();
  });

  test('is asked again instead of importing, after Cancel', async () => {
    await launchImport(AMBIGUOUS_DATES);
    await pressButton('Cancel');
    await finishTransitions();

    await pressButton('Import 2 beers');

    expect(getHeading(DATE_QUESTION)).toBeOnTheScreen();
  });

  test('is asked for a second file', async () => {
    const { files } = await launchImport('Beer,Qty\nGose,many');
    files.selectFile('dates.csv', AMBIGUOUS_DATES);

    await pressButton('Choose another file');

    expect(getHeading(DATE_QUESTION)).toBeOnTheScreen();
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
      createRows('Beer', 30_001, () => 'Gose'),
      /^The limit is 30,000 rows/,
    ],
    [
      'the stock limit',
      createRows('Beer', 1001, index => `Beer ${index}`),
      /would hold 1,001 beers, and the limit is 1,000/,
    ],
    [
      'the note limit',
      createRows('Beer,Rating', 10_001, index => `Beer ${index},4`),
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

describe('the notice about a missing quantity column', () => {
  test('is shown for beers that go into stock', async () => {
    await launchImport('Beer,How many\nFaro,6');

    expect(screen.getByText('No column of quantities')).toBeOnTheScreen();
  });

  test('is not shown for tasted beers', async () => {
    await launchImport('Beer,Rating\nFaro,4');

    expect(screen.queryByText('No column of quantities')).toBeNull();
  });
});
