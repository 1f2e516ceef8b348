import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';

const TEXT_LENGTH = 10_000;

function hasHorizontalOverflow(element: Locator): Promise<boolean> {
  return element.evaluate(node => node.scrollWidth > node.clientWidth);
}

for (const [textKind, unit] of [
  ['words', 'Hoppy ale '],
  ['one word', 'W'],
] as const) {
  test.describe(`a 10,000-character name and description of ${textKind}`, () => {
    const text = unit.repeat(TEXT_LENGTH / unit.length);

    test.beforeEach(async ({ app }) => {
      await app.launchWithProvider({
        beers: [{ id: '1', name: text, description: text, abv: 5 }],
      });
    });

    test('leaves the whole card on screen', async ({ app }) => {
      await expect(app.cards).toBeInViewport({ ratio: 1 });
      await expect(app.getText('5.0% ABV')).toBeInViewport({ ratio: 1 });
    });

    test('keeps the detail within the screen width', async ({ app, page }) => {
      await app.cards.click();

      await expect(app.getText(text.trim())).toBeVisible();
      expect(await hasHorizontalOverflow(page.getByTestId('beer-detail'))).toBe(
        false,
      );
    });

    test('leaves the stock controls usable', async ({ app }) => {
      await app.cards.click();

      await app.getButton('Add to stock').click();
      await app.getButton('Refill').click();
      await app.getRadio('6').click();
      await app.getButton('Confirm').click();

      await expect(
        app.page.getByTestId('stock-status').getByText('6', { exact: true }),
      ).toBeVisible();
    });
  });
}
