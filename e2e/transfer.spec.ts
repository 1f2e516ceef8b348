import { readFile } from 'node:fs/promises';

import { generateCheckins } from '../dev/generateCheckins';
import { NOTE_KEY_PREFIX, STOCK_KEY } from '../src/storage/keys';
import type { AppDriver } from './support/AppDriver';
import { SAMPLE_BEERS } from './support/beers';
import { expect, test } from './support/fixtures';
import { buildCellar, buildHistory } from './support/storedData';
import {
  chooseImportFile,
  confirmImport,
  createTextFile,
  type TestFile,
} from './support/transfer';

/** Opens Settings after the catalog has loaded, then records each request. */
async function recordRequests(app: AppDriver): Promise<string[]> {
  await app.cards.first().waitFor();
  await app.openTab('Settings');
  await app.waitForStableScreen();
  const requestUrls: string[] = [];
  app.page.context().on('request', request => requestUrls.push(request.url()));
  return requestUrls;
}

async function saveBackup(app: AppDriver): Promise<TestFile> {
  const pendingDownload = app.page.waitForEvent('download');
  await app.getButton(/^Save a backup/).click();
  const download = await pendingDownload;
  await expect(app.toast).toHaveText('Backup saved');
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), buffer };
}

/** The parsed values of the stock and the notes, by storage key. */
async function readUserData(app: AppDriver): Promise<Record<string, unknown>> {
  const items = await app.page.evaluate(() => Object.entries(localStorage));
  return Object.fromEntries(
    items
      .filter(
        ([key]) => key.endsWith(STOCK_KEY) || key.includes(NOTE_KEY_PREFIX),
      )
      .map(([key, value]) => [key, JSON.parse(value)]),
  );
}

test.describe('a backup of 280 beers', () => {
  let catalogUrl: string;

  test.beforeEach(async ({ app }) => {
    const provider = await app.launchWithProvider({
      // One render batch, so that no card requests its image during a recording.
      beers: SAMPLE_BEERS.slice(0, 4),
      storedData: { ...buildCellar(80), ...buildHistory(200) },
    });
    catalogUrl = provider.url;
  });

  async function reinstallApp(app: AppDriver): Promise<void> {
    await app.launchPreview({ catalogUrl, isFirstLaunch: true });
    await app.getButton('Continue').click();
    expect(await readUserData(app)).toEqual({});
  }

  async function restoreBackup(
    app: AppDriver,
    backup: TestFile,
  ): Promise<void> {
    await chooseImportFile(app, backup);
    await confirmImport(app, 280);
    await app.getButton('Open My stock').click();
    await expect(app.stockRows.first()).toBeVisible();
  }

  test('is saved with no request', async ({ app }) => {
    const requestUrls = await recordRequests(app);

    await saveBackup(app);

    expect(requestUrls).toEqual([]);
  });

  test('restores every record into empty storage', async ({ app }) => {
    const expectedUserData = await readUserData(app);
    await app.openTab('Settings');
    const backup = await saveBackup(app);
    await reinstallApp(app);
    await app.openTab('Settings');

    await restoreBackup(app, backup);

    expect(await readUserData(app)).toEqual(expectedUserData);
  });

  test('is restored with no request', async ({ app }) => {
    await app.openTab('Settings');
    const backup = await saveBackup(app);
    await reinstallApp(app);
    const requestUrls = await recordRequests(app);

    await restoreBackup(app, backup);

    expect(requestUrls).toEqual([]);
  });
});

test('finds one of 3,000 imported check-ins from the Catalog', async ({
  app,
}) => {
  const { csv, beers } = generateCheckins(3000);
  const { name } = beers.at(-1)!;
  await app.launchPreview();
  await app.openTab('Settings');

  await chooseImportFile(app, createTextFile('checkins.csv', csv));
  await confirmImport(app, beers.length);
  await expect(app.getHeading(/beers imported$/)).toBeVisible();
  await app.relaunchPreview();
  await app.searchBeers(name);

  await expect(app.getHeading(/^Yours/)).toBeVisible();
  await expect(app.getText(name).first()).toBeVisible();
});
