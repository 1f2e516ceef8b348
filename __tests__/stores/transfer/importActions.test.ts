import { generateCheckins } from '../../../dev/generateCheckins';
import {
  createSampleCellar,
  createSampleHistory,
} from '../../../dev/sampleUserData';
import { serializeBackup } from '../../../src/domain/transfer/backup';
import { createImportActions } from '../../../src/stores/transfer/importActions';
import { buildNote, buildStockEntry } from '../../support/builders';
import { createControlledFiles } from '../../support/controlledFiles';
import {
  advanceClock,
  flushPromises,
  launchStores,
  launchUserData,
  readUserData,
  STORAGE_ERROR,
} from '../../support/stores';
import { readContent, readImportFixture } from '../../support/transfer';

const BACKUP = readImportFixture('backupVersion1.json');
const CHECKINS = generateCheckins(3000);
const RATED_STOCK = ['Beer,Qty,Rating', 'Low Cloud,4,4', 'Night Shift,2,3'];

// Chunks are separated by timers, so only the date is fake.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick'] }));

async function prepareImport(app, content) {
  const actions = createImportActions(app, app.storage);
  const plan = await actions.createPlan(await readContent(content));
  return {
    plan,
    writePlan: () => actions.writePlan(plan),
    undoPlan: () => actions.undoPlan(plan),
  };
}

async function importContent(app, content) {
  return (await prepareImport(app, content)).writePlan();
}

/** New stores on the storage of `app`, once every note is loaded. */
async function relaunchLoadedStores({ storage }) {
  const app = await launchStores({ storage });
  await app.userBeerActions.loadStores();
  return app;
}

async function readBeers(app) {
  return (await relaunchLoadedStores(app)).userBeerSelectors.getUserBeers();
}

/** The next `multiSet` stores only its first item, as iOS can. */
function interruptMultiSet({ storage }, createResult) {
  storage.multiSet.mockImplementationOnce(([[key, value]]) => {
    storage.values.set(key, value);
    return createResult();
  });
}

describe('writePlan', () => {
  test.each([
    'backupVersion1.json',
    'cellarhq.csv',
    'spreadsheet-en.csv',
    'spreadsheet-fr.csv',
    'untappd-checkins.csv',
    'untappd-checkins-2026.csv',
    'untappd-checkins.json',
    'untappd-list.csv',
  ])('stores the beers of %s as they were planned', async fileName => {
    const app = await launchStores();
    const { plan, writePlan } = await prepareImport(
      app,
      readImportFixture(fileName),
    );

    await writePlan();

    expect(await readBeers(app)).toEqual(plan.beers);
  });

  test('restores a saved backup to identical records', async () => {
    const { stock, notes } = createSampleCellar(80);
    const userData = { stock, notes: [...notes, ...createSampleHistory(300)] };
    const files = createControlledFiles();
    await (await launchUserData(userData)).exportStore.saveBackup(files);
    const app = await launchStores();

    await importContent(app, files.savedFiles[0].text);

    expect(await readUserData(app)).toEqual(userData);
  });

  test('stores recovery copies once, under the recovery prefix', async () => {
    const app = await launchStores();

    await importContent(app, BACKUP);
    await importContent(app, BACKUP);

    expect(
      [...app.storage.values].filter(([key]) => key.includes('recovery')),
    ).toEqual([
      [
        'hopshelf:recovery:2026-12-01T08:00:00.000Z:hopshelf:stock',
        '{"version":1,"da',
      ],
    ]);
  });

  test('takes the date of a backup restored into an empty app', async () => {
    const app = await launchStores();

    await importContent(app, BACKUP);

    expect(app.settingsStore.getState().lastBackup).toEqual({
      createdAt: '2027-01-08T12:00:00.000Z',
      recordCount: 4,
    });
  });

  test('does not take the date of a backup that lacks a beer', async () => {
    const app = await launchUserData({ stock: [buildStockEntry()] });

    await importContent(app, BACKUP);

    expect(app.settingsStore.getState().lastBackup).toBeNull();
  });

  test('keeps an entry that was added after planning', async () => {
    const app = await launchStores();
    const { plan, writePlan } = await prepareImport(app, BACKUP);
    await app.stockStore.addBeer(plan.beers[0].beer, { quantity: 9 });

    await writePlan();

    expect((await readUserData(app)).stock[0].quantity).toBe(9);
  });

  test('reports full storage', async () => {
    const app = await launchStores();
    app.storage.setItem.mockRejectedValue(
      new Error('database or disk is full'),
    );

    expect(await importContent(app, RATED_STOCK)).toBe('storageFull');
  });

  test('completes a failed write when it is repeated', async () => {
    const app = await launchStores();
    const { plan, writePlan } = await prepareImport(app, RATED_STOCK);
    interruptMultiSet(app, () => Promise.reject(STORAGE_ERROR));
    expect(await writePlan()).toBe('failed');

    await writePlan();

    expect(await readBeers(app)).toEqual(plan.beers);
  });
});

describe('a second import after the process is killed', () => {
  async function killImport(content) {
    const app = await launchStores();
    interruptMultiSet(app, () => new Promise(() => undefined));
    void (await prepareImport(app, content)).writePlan();
    while (app.storage.multiSet.mock.calls.length === 0) await flushPromises();
    return relaunchLoadedStores(app);
  }

  test('adds the missing notes to the beers in stock', async () => {
    const app = await killImport(RATED_STOCK);

    await importContent(app, RATED_STOCK);

    expect(await readBeers(app)).toMatchObject([
      { entry: { quantity: 4 }, note: { rating: 4 } },
      { entry: { quantity: 2 }, note: { rating: 3 } },
    ]);
  });

  test('stores each of the beers of 3,000 check-ins once', async () => {
    const app = await killImport(CHECKINS.csv);

    await importContent(app, CHECKINS.csv);

    expect(await readBeers(app)).toHaveLength(CHECKINS.beers.length);
  });
});

describe('createPlan', () => {
  test('refuses while the notes cannot be read', async () => {
    const app = await launchStores();
    app.storage.values.set('hopshelf:note:b1', '{"version":999}');

    await expect(
      prepareImport(await relaunchLoadedStores(app), RATED_STOCK),
    ).rejects.toMatchObject({ refusal: { kind: 'userDataNotLoaded' } });
  });

  test('waits for a write that is in progress', async () => {
    const app = await launchStores();
    const actions = createImportActions(app, app.storage);
    const source = await readContent(CHECKINS.csv);
    void actions.writePlan(await actions.createPlan(source));

    expect((await actions.createPlan(source)).beers).toEqual([]);
  });
});

describe('undoPlan', () => {
  test('removes every record, recovery copy and the backup date', async () => {
    const app = await launchStores();
    const { writePlan, undoPlan } = await prepareImport(app, BACKUP);
    await writePlan();

    await undoPlan();

    expect([...app.storage.values.keys()]).toEqual(['hopshelf:settings']);
    expect(app.settingsStore.getState().lastBackup).toBeNull();
  });

  test('restores the records that a backup replaced', async () => {
    const userData = { stock: [buildStockEntry()], notes: [buildNote()] };
    const updatedAt = '2027-01-09T12:00:00.000Z';
    const backup = await serializeBackup({
      entries: [buildStockEntry({ quantity: 5, updatedAt })],
      notes: [{ ...buildNote({ rating: 5 }), updatedAt }],
      recoveryCopies: [],
    });
    const app = await launchUserData(userData);
    const { writePlan, undoPlan } = await prepareImport(app, backup);
    await writePlan();
    expect(await readUserData(app)).not.toEqual(userData);

    await undoPlan();

    expect(await readUserData(app)).toEqual(userData);
  });

  test('keeps an entry that has changed since the import', async () => {
    const app = await launchStores();
    const { plan, writePlan, undoPlan } = await prepareImport(app, RATED_STOCK);
    await writePlan();
    advanceClock();
    await app.stockStore.decrementQuantity(plan.beers[0].beer.id);

    await undoPlan();

    expect((await readUserData(app)).stock).toMatchObject([
      { beerName: 'Low Cloud', quantity: 3 },
    ]);
  });

  test('removes the stored part of a failed write', async () => {
    const app = await launchStores();
    const { writePlan, undoPlan } = await prepareImport(app, RATED_STOCK);
    interruptMultiSet(app, () => Promise.reject(STORAGE_ERROR));
    await writePlan();

    await undoPlan();

    expect(app.storage.values.size).toBe(0);
  });
});
