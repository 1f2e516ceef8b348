import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchPreview();
  await app.openBeer('Harbor Stout');
});

test('lists six similar beers, the closest first', async ({ app }) => {
  await expect(app.cards).toHaveText([
    /Midnight Oat Stout/,
    /Crème Brûlée Stout/,
    ...Array(4).fill(/ABV/),
  ]);
});

test('returns from a similar beer to the first detail', async ({ app }) => {
  await app.openBeer('Midnight Oat Stout');

  await app.goBack();

  await expect(app.getHeading('Harbor Stout')).toBeVisible();
});
