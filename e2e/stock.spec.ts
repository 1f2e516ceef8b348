import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { buildCellar } from './support/storedData';
import { getBox, getIntersection } from './support/taps';

const MAX_MOUNTED_ROW_COUNT = 70;

async function saveCustomBeer(app: AppDriver, name: string): Promise<void> {
  await app.getButton('Add your own beer').click();
  await app.getField('Name').fill(name);
  await app.getButton('Save').click();
}

test.describe('a newly saved beer', () => {
  for (const name of ['Abbey', 'Second Wind', 'Zymurgy']) {
    test(`${name} is in view among 999 sorted by name`, async ({ app }) => {
      await app.launchOnStock(buildCellar(999));
      await app.getButton('Sort your stock').click();
      await app.getRadio('Name').click();
      await expect(app.dialog).toBeHidden();

      await saveCustomBeer(app, name);
      await app.getStockRow(name).waitFor();
      await app.waitForStableScreen();

      await expect(app.getStockRow(name)).toBeInViewport({ ratio: 1 });
      const tabBarBox = await getBox(app.getByRole('tablist'));
      const rowBox = await getBox(app.getStockRow(name));
      expect(getIntersection(rowBox, tabBarBox)).toBeNull();
      expect(await app.stockRows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    });
  }

  test('is in view after a search and a chip that exclude it', async ({
    app,
  }) => {
    await app.launchOnStock(buildCellar(80));
    await app.searchStock('stout');
    await app.getByRole('checkbox', /^Cellar/).click();

    await saveCustomBeer(app, 'Zymurgy');

    await expect(app.getStockRow('Zymurgy')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('a cellar of 80 beers', () => {
  test.beforeEach(({ app }) => app.launchOnStock(buildCellar(80)));

  test('keeps the search field focused as the rows leave', async ({ app }) => {
    const searchField = app.getByRole('searchbox', 'Search your stock');

    await searchField.pressSequentially('stoutzz');

    await expect(app.getHeading('No match here')).toBeVisible();
    await expect(searchField).toBeFocused();
  });

  test('scrolls the search field away with the rows', async ({ app }) => {
    await app.stockRows.nth(9).scrollIntoViewIfNeeded();

    await expect(
      app.getByRole('searchbox', 'Search your stock'),
    ).not.toBeInViewport();
  });

  test('closes a swiped row when another is swiped', async ({ app }) => {
    await swipeLeft(app.stockRows.nth(0));
    await expect(app.getButton('Remove')).toBeVisible();

    await swipeLeft(app.stockRows.nth(1));
    await app.waitForStableScreen();

    await expect(app.getButton('Remove')).toHaveCount(1);
    expect((await getBox(app.stockRows.nth(1))).x).toBeLessThan(0);
  });
});
