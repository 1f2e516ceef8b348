import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { buildStock } from './support/storedData';

const BEER_NAME = 'Harbor Stout';

/** Unlike `click`, it does not wait until nothing covers the element. */
async function tapImmediately(element: Locator): Promise<void> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} has no bounding box`);
  await element
    .page()
    .mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

test.describe('the second tap of a double tap', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await app.launchOnStock(buildStock({ [BEER_NAME]: 3 }));
    await app.openRowMenu(BEER_NAME);
    await app.getByRole('menuitem', 'Remove').hover();
    // Keeps the double-tap interval open, however slow the machine is.
    await page.clock.pauseAt(Date.now() + 60_000);
  });

  test('does not confirm a dialog that has just opened', async ({ app }) => {
    await app.getByRole('menuitem', 'Remove').click();

    await tapImmediately(app.getButton('Remove'));

    await expect(app.getHeading('Remove Harbor Stout?')).toBeVisible();
  });
});
