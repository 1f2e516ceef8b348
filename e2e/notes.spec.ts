import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openBeer('Citrus Parade');
});

test('keeps a favorite after a relaunch', async ({ app }) => {
  await app.getByRole('checkbox', 'Favorite').click();
  await expect(app.getByRole('checkbox', 'Favorite')).toBeChecked();

  await app.relaunch();
  await app.getButton('Open My beers').click();
  await app.getSegment('Favorites').click();

  await expect(app.getButton(/^Citrus Parade, .*, Favorite$/)).toBeVisible();
});

test('keeps a rating after a relaunch', async ({ app }) => {
  await app.getRadio('4 stars').click();
  await expect(app.getRadio('4 stars')).toBeChecked();

  await app.relaunch();
  await app.getButton('Open My beers').click();
  await app.getSegment('Tasted').click();
  await app.getButton(/^Citrus Parade, /).click();

  await expect(app.getRadio('4 stars')).toBeChecked();
});

test('keeps a note after a relaunch', async ({ app }) => {
  await app.getButton('Add a note').click();
  await app.getField('Note').fill('All grapefruit.');
  await app.getButton('Save note').click();
  await expect(app.getButton('Edit note, All grapefruit.')).toBeVisible();

  await app.relaunch();
  await app.openBeer('Citrus Parade');

  await expect(app.getText('All grapefruit.')).toBeVisible();
});
