import { expect, test } from './support/fixtures';
import { dragElement, scrollToCenter, swipeLeft } from './support/gestures';
import { buildStock } from './support/storedData';

const BEER_NAME = 'Harbor Stout';

test.describe('swiping a stock row', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnStock(buildStock({ [BEER_NAME]: 3 }));
    await swipeLeft(app.getStockRow(BEER_NAME));
  });

  test('offers Mark empty', async ({ app }) => {
    await app.getButton('Mark empty').click();

    await expect(app.toast).toContainText('Harbor Stout marked empty');
  });

  test('offers Refill', async ({ app }) => {
    await app.getButton('Refill').click();

    await expect(app.getHeading('Refill Harbor Stout')).toBeVisible();
  });

  test('offers Remove, which asks first', async ({ app }) => {
    await app.getButton('Remove').click();

    await expect(app.getHeading('Remove Harbor Stout?')).toBeVisible();
  });

  test('lets a tap close the row without opening the beer', async ({ app }) => {
    await expect(app.getButton('Remove')).toBeVisible();
    await app.waitForStableScreen();

    // The part of the row that is still on screen, above its controls.
    await app.getStockRow(BEER_NAME).click({ position: { x: 270, y: 20 } });

    await expect(app.getButton('Remove')).toBeHidden();
    await expect(app.getHeading('My stock')).toBeVisible();
  });
});

test.describe('a bottom sheet', () => {
  const SHEET_TITLE = 'Sort and filter';

  test.beforeEach(async ({ app }) => {
    await app.launchPreview();
    await app.getButton(SHEET_TITLE).click();
    await expect(app.getButton('Show beers')).toBeInViewport({ ratio: 1 });
  });

  test('closes when it is dragged down', async ({ app }) => {
    await dragElement(app.getHeading(SHEET_TITLE), { y: 250 });

    await expect(app.dialog).toBeHidden();
  });

  test('closes on a tap on the scrim', async ({ app }) => {
    await app.getButton('Close').click({ position: { x: 195, y: 40 } });

    await expect(app.dialog).toBeHidden();
  });
});

test.describe('Back', () => {
  test('returns to the same scroll position in the Catalog', async ({
    app,
  }) => {
    await app.launchPreview();
    await app.scrollThroughCards(20);
    const card = await scrollToCenter(app.getCard('Winterbock'));
    await app.waitForStableScreen();
    const expectedBox = await card.boundingBox();

    await app.openBeer('Winterbock');
    await app.goBack();

    await app.waitForStableScreen();
    expect(await card.boundingBox()).toEqual(expectedBox);
  });

  test('returns to the same scroll position in Explore', async ({ app }) => {
    await app.launchPreview();
    await app.openTab('Explore');
    const row = await scrollToCenter(app.getCategoryRow('Porter'));
    await app.waitForStableScreen();
    const expectedBox = await row.boundingBox();

    await row.click();
    await app.goBack();

    await app.waitForStableScreen();
    expect(await row.boundingBox()).toEqual(expectedBox);
  });
});
