import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { SAMPLE_NAMES } from './support/beers';
import { expect, test } from './support/fixtures';
import { buildStock } from './support/storedData';
import { type Box, getBox, sendSecondTap, tapInside } from './support/taps';

const BEER_NAMES = SAMPLE_NAMES.slice(0, 8);
const [FIRST_BEER, SECOND_BEER] = BEER_NAMES;
const STOCK = buildStock(Object.fromEntries(BEER_NAMES.map(name => [name, 6])));

/**
 * Double taps `element` where it overlaps `nextBoxes`, the controls that replace
 * it. The second tap waits for them, so that only the guard can stop it.
 */
async function doubleTap(app: AppDriver, element: Locator, nextBoxes: Box[]) {
  await tapInside(element, nextBoxes);
  await app.waitForStableScreen();
  await sendSecondTap(app.page);
  await app.waitForStableScreen();
}

async function getBoxes(app: AppDriver, elements: Locator): Promise<Box[]> {
  await app.waitForStableScreen();
  return elements.evaluateAll(nodes =>
    nodes.map(node => node.getBoundingClientRect().toJSON()),
  );
}

const getMinusBoxes = (app: AppDriver) =>
  getBoxes(app, app.getButton(/^Decrease .* by 1$/));
const getRowButtonBoxes = (app: AppDriver) =>
  getBoxes(app, app.getButton(/^(Decrease|More actions for) /));
const getTabBoxes = (app: AppDriver) =>
  getBoxes(app, app.getByRole('tab', 'Settings'));
const getSelectedTab = (app: AppDriver) =>
  app.page.getByRole('tab', { selected: true });

test.describe('a double tap in My stock', () => {
  test.beforeEach(({ app }) => app.launchOnStock(STOCK));

  test('on Mark empty leaves the next beer unchanged', async ({ app }) => {
    const minusBoxes = await getMinusBoxes(app);
    await app.openRowMenu(FIRST_BEER);

    await doubleTap(app, app.getByRole('menuitem', 'Mark empty'), minusBoxes);

    await expect(app.getStockRow(FIRST_BEER)).toBeHidden();
    await expect(app.getStockRow(SECOND_BEER)).toHaveAccessibleName(
      /quantity 6/,
    );
  });

  test('on minus takes two bottles', async ({ app }) => {
    const minusButton = app.getButton(`Decrease ${FIRST_BEER} by 1`);

    await doubleTap(app, minusButton, await getMinusBoxes(app));

    await expect(app.getStockRow(FIRST_BEER)).toHaveAccessibleName(
      /quantity 4/,
    );
  });

  test('on Remove in its dialog leaves the row underneath unchanged', async ({
    app,
  }) => {
    const rowButtonBoxes = await getRowButtonBoxes(app);
    await app.runRowAction(FIRST_BEER, 'remove');

    await doubleTap(app, app.getButton('Remove'), rowButtonBoxes);

    await expect(app.getButton(/quantity 6/)).toHaveCount(7);
    await expect(app.getByRole('menu')).toBeHidden();
  });

  test('on Remove in the menu leaves its dialog open', async ({ app }) => {
    await app.openRowMenu(FIRST_BEER);
    const menuItem = app.getByRole('menuitem', 'Remove');

    await doubleTap(app, menuItem, [await getBox(menuItem)]);

    await expect(app.getHeading(`Remove ${FIRST_BEER}?`)).toBeVisible();
  });

  test('on Confirm opens no other tab', async ({ app }) => {
    const tabBoxes = await getTabBoxes(app);
    await app.runRowAction(FIRST_BEER, 'refill');

    await doubleTap(app, app.getButton('Confirm'), tabBoxes);

    await expect(getSelectedTab(app)).toHaveText('My stock');
  });

  test('on Save opens no other tab', async ({ app }) => {
    const tabBoxes = await getTabBoxes(app);
    await app.getButton('Add your own beer').click();
    await app.getField('Name').fill('Garden Shed');

    await doubleTap(app, app.getButton(/^Save( to my stock)?$/), tabBoxes);

    await expect(app.getStockRow('Garden Shed')).toBeVisible();
  });
});

test('a double tap on Undo leaves the row underneath unchanged', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launchOnStock(STOCK);
  const rowButtonBoxes = await getRowButtonBoxes(app);
  // The toasts expire only when the test advances the clock.
  await page.clock.pauseAt(Date.now() + 600_000);
  await app.decrementBeer(FIRST_BEER);
  await page.clock.runFor(1000);

  await tapInside(app.getButton('Undo'), rowButtonBoxes);
  await expect(app.getButton('Undo')).toBeHidden();
  await page.clock.runFor(10_000);
  await expect(app.toast).toBeHidden();
  await sendSecondTap(page);
  await page.clock.resume();
  await app.waitForStableScreen();

  await expect(app.getButton(/quantity 6/)).toHaveCount(8);
  await expect(app.getByRole('menu')).toBeHidden();
});

test.describe('a double tap on a Catalog card', () => {
  const CASES = [
    { button: 'Add to stock', beerName: BEER_NAMES[3], storedData: {} },
    { button: 'Mark empty', beerName: BEER_NAMES[2], storedData: STOCK },
  ];

  for (const { button, beerName, storedData } of CASES) {
    test(`does not press ${button}`, async ({ app }) => {
      await app.launchPreview({ storedData });
      await app.openBeer(beerName);
      const buttonBoxes = await getBoxes(app, app.getButton(button));
      await app.goBack();

      await doubleTap(app, app.getCard(beerName), buttonBoxes);

      await expect(app.getHeading(beerName)).toBeVisible();
      await expect(app.getButton(button)).toBeEnabled();
    });
  }
});

test('a double tap on a last bottle leaves the next beer unchanged', async ({
  app,
}) => {
  await app.launchOnStock(buildStock({ [FIRST_BEER]: 1, [SECOND_BEER]: 6 }));
  const minusButton = app.getButton(`Decrease ${FIRST_BEER} by 1`);

  await doubleTap(app, minusButton, await getMinusBoxes(app));

  await expect(app.getStockRow(SECOND_BEER)).toHaveAccessibleName(/quantity 6/);
});

test('a double tap on Show beers opens no other tab', async ({ app }) => {
  await app.launchPreview();
  const tabBoxes = await getTabBoxes(app);
  await app.getButton('Sort and filter').click();

  await doubleTap(app, app.getButton('Show beers'), tabBoxes);

  await expect(getSelectedTab(app)).toHaveText('Catalog');
});

test('a double tap on Continue opens no other tab', async ({ app }) => {
  await app.launchPreview();
  const tabBoxes = await getTabBoxes(app);
  await app.launchPreview({ isFirstLaunch: true });

  await doubleTap(app, app.getButton('Continue'), tabBoxes);

  await expect(getSelectedTab(app)).toHaveText('Catalog');
});
