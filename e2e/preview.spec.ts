import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { buildStock } from './support/storedData';

function countColumns(app: AppDriver): Promise<number> {
  return app.cards.evaluateAll(
    cards => new Set(cards.map(card => card.getBoundingClientRect().x)).size,
  );
}

test.describe('URL parameters', () => {
  test('catalogUrl reads the catalog from that provider', async ({ app }) => {
    await app.launchWithProvider({
      beers: [{ id: '1', name: 'Loopback Lager' }],
    });

    await expect.poll(() => app.getCardNames()).toEqual(['Loopback Lager']);
  });

  test('delayMs delays the first page', async ({ app }) => {
    const delayMs = 5000;
    const startTime = Date.now();

    await app.launchPreview({ delayMs });

    await expect(app.getCard('Harbor Stout')).toBeVisible();
    expect(Date.now() - startTime).toBeGreaterThanOrEqual(delayMs);
  });

  for (const [fault, message] of [
    ['serverError', 'Couldn’t load beers'],
    ['rateLimit', 'Too many requests, try again shortly'],
    ['offline', 'Couldn’t load beers'],
  ] as const) {
    test(`fault=${fault} shows "${message}" with Retry`, async ({ app }) => {
      await app.launchPreview({ fault });

      await expect(app.getHeading(message)).toBeVisible();
      await expect(app.getButton('Retry')).toBeVisible();
    });
  }

  test('fault=offline reports the device as offline', async ({ app }) => {
    await app.launchPreview();
    await expect(app.getCard('Harbor Stout')).toBeVisible();

    await app.relaunchPreview({ fault: 'offline' });

    await expect(app.getText('Offline – showing saved beers')).toBeVisible();
  });

  test('fault=timeout shows the error after 10 s', async ({ app, page }) => {
    await page.clock.install();
    await app.launchPreview({ fault: 'timeout' });
    await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();

    await page.clock.fastForward(10_000);

    await expect(app.getHeading('Couldn’t load beers')).toBeVisible();
  });

  test('fault=malformedRecords skips the fifth beer, which has no name', async ({
    app,
  }) => {
    await app.launchPreview({ fault: 'malformedRecords' });

    await expect(app.cards.nth(4)).toContainText('Vespers Dubbel');
  });
});

test.describe('in a wide window', () => {
  const viewport = { width: 1280, height: 800 };
  const phoneBox = { x: (viewport.width - 390) / 2, width: 390 };
  test.use({ viewport });

  test('centers the app at phone width', async ({ app, page }) => {
    await app.launchPreview();

    expect(await page.getByTestId('beer-grid').boundingBox()).toMatchObject(
      phoneBox,
    );
  });

  test('keeps two cards in a row', async ({ app }) => {
    await app.launchPreview();

    await expect.poll(() => countColumns(app)).toBe(2);
  });

  test('keeps a sheet at phone width', async ({ app }) => {
    await app.launchPreview();

    await app.getButton('Sort and filter').click();

    expect(await app.dialog.boundingBox()).toMatchObject(phoneBox);
  });

  test('keeps a row menu inside the phone width', async ({ app }) => {
    await app.launchOnStock(buildStock({ 'Harbor Stout': 1 }));

    await app.openRowMenu('Harbor Stout');

    await expect(app.getByRole('menu')).toBeInViewport({ ratio: 0.99 });
  });

  test('width=full fills the window with more columns', async ({ app }) => {
    await app.launchPreview({ width: 'full' });

    await expect.poll(() => countColumns(app)).toBeGreaterThan(4);
  });
});
