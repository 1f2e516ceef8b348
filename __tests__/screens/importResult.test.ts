import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/domain/transfer/backup';
import { RECOVERY_KEY_PREFIX, STOCK_KEY } from '../../src/storage/keys';
import { launchApp, launchStock } from '../support/launchApp';
import {
  chooseImportFile,
  launchImport,
  SPREADSHEET,
} from '../support/launchImport';
import {
  getButton,
  getHeading,
  getStockRowNames,
  queryHeading,
} from '../support/queries';
import { STORAGE_ERROR } from '../support/stores';
import { readImportFixture } from '../support/transfer';
import {
  advanceTime,
  finishTransitions,
  pressButton,
  pressTwice,
  resolveAfter,
} from '../support/userActions';

const CHECKINS = readImportFixture('untappd-checkins.csv');

describe('importing', () => {
  test('reports the beers only after they are written', async () => {
    const { storage } = await launchImport();
    storage.setItem.mockImplementationOnce(resolveAfter(1000));

    await pressButton('Import 4 beers');
    expect(getHeading('Importing your beers')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(getHeading('4 beers imported')).toBeOnTheScreen();
    expect(screen.getByText('15 ready to pour.')).toBeOnTheScreen();
  });

  test('writes once on a double tap', async () => {
    const { storage } = await launchImport();

    await pressTwice(getButton('Import 4 beers'));
    await finishTransitions();

    expect(getHeading('4 beers imported')).toBeOnTheScreen();
    expect(
      storage.setItem.mock.calls.filter(([key]) => key === STOCK_KEY),
    ).toHaveLength(1);
  });

  test('leads to the new beers in My stock', async () => {
    await launchImport();
    await pressButton('Import 4 beers');

    await pressButton('Open My stock');

    expect(getStockRowNames()).toHaveLength(4);
  });

  test('leads to My beers after a file without stock', async () => {
    await launchImport(CHECKINS);
    await pressButton('Import 5 beers');

    await pressButton('Open My beers');

    expect(screen.getByText('Pub Mild')).toBeOnTheScreen();
  });

  test('keeps the unreadable data of a backup that has no beer', async () => {
    const copy = {
      name: `2026-12-01T08:00:00.000Z:${STOCK_KEY}`,
      value: '{"ver',
    };
    const { storage } = await launchImport(
      await serializeBackup({ entries: [], notes: [], recoveryCopies: [copy] }),
    );

    await pressButton('Keep a copy');

    expect(getHeading('A copy was kept')).toBeOnTheScreen();
    expect(await storage.getItem(RECOVERY_KEY_PREFIX + copy.name)).toBe(
      copy.value,
    );
  });

  test('reports in a toast if the user leaves during the write', async () => {
    const { storage } = await launchImport();
    storage.setItem.mockImplementationOnce(resolveAfter(1000));
    await pressButton('Import 4 beers');

    await pressButton('Back');
    await advanceTime(1000);

    expect(screen.getByText('4 beers imported')).toBeOnTheScreen();
    expect(queryHeading('Import')).toBeNull();
  });

  test('is offered by the empty My stock', async () => {
    const app = await launchStock({ stock: [] });

    await chooseImportFile(app, SPREADSHEET);

    expect(getButton('Import 4 beers')).toBeOnTheScreen();
  });

  test('is offered by the empty My beers', async () => {
    const app = await launchApp();
    await pressButton('Open My beers');

    await chooseImportFile(app, CHECKINS);

    expect(getButton('Import 5 beers')).toBeOnTheScreen();
  });
});

describe('a failed import', () => {
  test('is completed by Retry', async () => {
    const { storage } = await launchImport(CHECKINS);
    storage.multiSet.mockRejectedValueOnce(STORAGE_ERROR);
    await pressButton('Import 5 beers');
    expect(getHeading('The import didn’t finish')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getHeading('5 beers imported')).toBeOnTheScreen();
  });

  test('says when storage is full', async () => {
    const { storage } = await launchImport();
    storage.setItem.mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Import 4 beers');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('Undo import', () => {
  test('removes the beers and returns to Settings', async () => {
    const { storage } = await launchImport();
    await pressButton('Import 4 beers');

    await pressButton('Undo import');

    expect(storage.values.has(STOCK_KEY)).toBe(false);
    expect(screen.getByText('Import undone')).toBeOnTheScreen();
    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('is completed by Retry after a failure', async () => {
    const { storage } = await launchImport();
    await pressButton('Import 4 beers');
    storage.removeItem.mockRejectedValueOnce(STORAGE_ERROR);
    await pressButton('Undo import');
    expect(getHeading('The undo didn’t finish')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(storage.values.has(STOCK_KEY)).toBe(false);
  });
});
