import type { Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { buildCellar } from './support/storedData';

const MAX_TAP_COUNT = 40;
const BREWERIES = ['Vallon', 'North Quay', 'Ferry Lane'];
const QUANTITIES = [2, 24, 6, 12, 3, 4, 2, 6, 24, 5, 8, 2];

/** Counts each click, and each press of the keyboard's Next key. */
async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), true);
    addEventListener(
      'keydown',
      event => (state.tapCount += Number(event.key === 'Enter')),
      true,
    );
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

/** Types into the field that has the focus, once its text is selected. */
async function typeIntoFocusedField(
  app: AppDriver,
  label: string,
  text: string,
): Promise<void> {
  const field = app.getField(label);
  await expect(field).toBeFocused();
  await expect
    .poll(() =>
      field.evaluate(
        (input: HTMLInputElement) =>
          input.selectionStart === 0 &&
          input.selectionEnd === input.value.length,
      ),
    )
    .toBe(true);
  await app.page.keyboard.type(text);
}

async function enterPurchases(
  app: AppDriver,
  getBrewery: (index: number) => string | undefined,
): Promise<void> {
  await app.getButton('Add your own beer').click();
  for (const [index, quantity] of QUANTITIES.entries()) {
    await typeIntoFocusedField(app, 'Name', `Purchase ${index + 1}`);
    if (getBrewery(index) !== getBrewery(index - 1)) {
      await app.page.keyboard.press('Enter');
      await typeIntoFocusedField(app, 'Brewery', getBrewery(index) ?? '');
    }
    await app.getField('Quantity').click();
    await typeIntoFocusedField(app, 'Quantity', String(quantity));
    const isLast = index === QUANTITIES.length - 1;
    await app.getButton(isLast ? 'Save' : 'Save and add another').click();
  }
}

for (const [order, getBrewery] of [
  ['grouped by brewery', (index: number) => BREWERIES[Math.floor(index / 4)]],
  ['alternating breweries', (index: number) => BREWERIES[index % 3]],
] as const) {
  test(`enters 12 purchases, ${order}, in at most 40 taps`, async ({
    app,
    page,
  }) => {
    await app.launchOnStock();
    const getTapCount = await startTapCounter(page);

    await enterPurchases(app, getBrewery);

    const tapCount = await getTapCount();
    test.info().annotations.push({ type: 'taps', description: `${tapCount}` });
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
    await expect(app.getText(/^98 ready to pour/)).toBeVisible();
    await expect(app.getStockRow('Purchase 12')).toContainText('Ferry Lane');
  });
}

test('moves through every field with the Next key', async ({ app, page }) => {
  await app.launchOnStock(buildCellar(80));
  await app.getButton('Add your own beer').click();

  for (const label of [
    'Name',
    'Brewery',
    'Style',
    'ABV %',
    'IBU',
    'Vintage',
    'Quantity',
    'Location',
  ]) {
    await expect(app.getField(label)).toBeFocused();
    await page.keyboard.press('Enter');
  }
});

test('scrolls to the top after "Save and add another"', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchOnStock();
  await app.getButton('Add your own beer').click();
  await app.getField('Name').fill('Oude Kriek');
  await app.getField('Location').fill('Cellar');

  await app.getButton('Save and add another').click();

  await expect(app.getRadio('I have it')).toBeInViewport({ ratio: 1 });
});

for (const [width, expectedCounts] of [
  [360, [7]],
  [320, [4, 3]],
] as const) {
  test(`shows ${expectedCounts.join(' + ')} swatches at ${width} dp`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    await app.launchOnStock();
    await app.getButton('Add your own beer').click();
    await expect(app.getRadio(/^SRM/)).toHaveCount(7);

    const tops = await app
      .getRadio(/^SRM/)
      .evaluateAll(radios =>
        radios.map(radio => radio.getBoundingClientRect().top),
      );

    expect(
      [...new Set(tops)].map(top => tops.filter(other => other === top).length),
    ).toEqual(expectedCounts);
  });
}
