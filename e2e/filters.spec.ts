import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchWithProvider();
  await app.getButton('Sort and filter').click();
  await app.getRadio('Strongest').click();
  await app.getByRole('checkbox', 'Over 7%').click();
  await app.getButton('Show beers').click();
  await expect(app.dialog).toBeHidden();
});

test('counts the active sort and filters on the button', async ({ app }) => {
  await expect(app.getButton('Sort and filter, 2 active')).toBeVisible();
});

test('sorts the whole catalog, not only the first page', async ({ app }) => {
  await expect(app.cards.first()).toContainText('Barrel No. 9');
});

test('applies the sort and the filter to a search', async ({ app }) => {
  await app.searchBeers('stout');

  await expect
    .poll(() => app.getCardNames())
    .toEqual([
      'Polar Night Imperial Stout',
      'Crème Brûlée Stout',
      'Noche Cerrada Stout',
    ]);
});

test('resets the filters and keeps the search', async ({ app }) => {
  await app.searchBeers('pils');

  await app.getButton('Reset').click();

  await expect.poll(() => app.getCardNames()).toEqual(['Glacier Pils']);
});
