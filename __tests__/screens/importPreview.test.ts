import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import { launchSettings } from '../support/launchApp';
import {
  chooseImportFile,
  createCsvText,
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
  finishTransitions,
  pressButton,
  pressRadio,
} from '../support/userActions';

const BACKUP = readImportFixture('backupVersion1.json');
const AMBIGUOUS_DATES = readImportFixture('spreadsheet-es-ambiguous-dates.csv');
const DATE_QUESTION = 'Which date is 03/04/2028?';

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
    await launchImport(createCsvText('Beer,Qty', 2000, () => 'Gose,many'));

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
