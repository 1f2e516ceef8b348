import { expect, test } from './support/fixtures';

test('scrolls to the top when the filter changes', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Explore');
  await app.getCategoryRow('Wheat Beer').scrollIntoViewIfNeeded();

  await app.getByRole('searchbox').fill('e');

  await expect(app.getCategoryRow('Amber Ale')).toBeInViewport();
});

test('counts and lists a style that has a trailing space', async ({ app }) => {
  await app.launchWithProvider({
    beers: [{ id: 'b1', name: 'Harbor Stout', style: 'Stout ' }],
  });
  await app.openTab('Explore');
  await expect(app.getCategoryRow('Stout')).toContainText('1 beer');

  await app.getCategoryRow('Stout').click();

  await app.waitForStableScreen();
  await expect(app.getCard('Harbor Stout')).toBeVisible();
});
