import type { Locator } from '@playwright/test';

import { openScene } from './scenes/scene';
import type { AppDriver } from './support/AppDriver';
import { LONGEST_NAME, SAMPLE_NAMES } from './support/beers';
import { expect, test } from './support/fixtures';
import { buildStock } from './support/storedData';
import { getBox, getIntersection } from './support/taps';

const BEER_NAMES = SAMPLE_NAMES.slice(0, 8);
const STOCK = buildStock(Object.fromEntries(BEER_NAMES.map(name => [name, 6])));
const LOW_BEER = BEER_NAMES[5];
/** Inside the toast's default position, above the tab bar. */
const LOW_CONTROL_TOP = 702;

/** Scrolls the minus button of LOW_BEER to LOW_CONTROL_TOP, and presses it. */
async function decrementLowBeer(app: AppDriver): Promise<Locator> {
  await app.launchOnStock(STOCK);
  const button = app.getButton(`Decrease ${LOW_BEER} by 1`);
  await app.waitForStableScreen();
  const top = await button.evaluate(node => node.getBoundingClientRect().top);
  await app.page.getByTestId('stock-list').evaluate((list, distance) => {
    list.scrollTop += distance;
  }, top - LOW_CONTROL_TOP);
  await expect.poll(() => getBox(button)).toMatchObject({ y: LOW_CONTROL_TOP });
  await button.click();
  return app.toast;
}

test('a second tap on minus just above the tab bar does not hit Undo', async ({
  app,
  page,
}) => {
  await openScene(app, decrementLowBeer);

  await page.mouse.down();
  await page.mouse.up();

  await expect(app.getStockRow(LOW_BEER)).toHaveAccessibleName(/quantity 4/);
});

test('the toast that follows Undo keeps its position', async ({ app }) => {
  const toast = await openScene(app, decrementLowBeer);
  const { y: expectedTop } = await getBox(toast);

  await app.getButton('Undo').click();

  await expect(toast).toContainText('is back to 6');
  expect(await getBox(toast)).toMatchObject({ y: expectedTop });
});

test('the toast leaves Refill visible under a long name', async ({ app }) => {
  const toast = await openScene(app, async () => {
    await app.launchPreview({ storedData: buildStock({ [LONGEST_NAME]: 6 }) });
    await app.openTab('Stock');
    await app.getStockRow(LONGEST_NAME).click();
    // A keyboard press has no position, so only the exclusion zone applies.
    await app.getButton('Mark empty').press('Enter');
    return app.toast;
  });

  const refillBox = await getBox(app.getButton('Refill'));
  expect(getIntersection(await getBox(toast), refillBox)).toBeNull();
});
