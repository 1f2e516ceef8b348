import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchPreview();
  await app.openBeer('Citrus Parade');
});

test('keeps a favorite after a relaunch', async ({ app }) => {
  await app.getByRole('checkbox', 'Favorite').click();
  await expect(app.getByRole('checkbox', 'Favorite')).toBeChecked();

  await app.relaunchPreview();
  await app.getButton('Open My beers').click();
  await app.getSegment('Favorites').click();

  await expect(app.getButton(/^Citrus Parade, .*, Favorite$/)).toBeVisible();
});

test('keeps a rating after a relaunch', async ({ app }) => {
  await app.rateBeer(4);
  await expect(app.ratingSlider).toHaveAttribute(
    'aria-valuetext',
    '4 out of 5',
  );

  await app.relaunchPreview();
  await app.getButton('Open My beers').click();
  await app.getSegment('Tasted').click();
  await app.getButton(/^Citrus Parade, /).click();

  await expect(app.ratingSlider).toHaveAttribute(
    'aria-valuetext',
    '4 out of 5',
  );
});

test('keeps a note after a relaunch', async ({ app }) => {
  await app.openNoteForm();
  await app.getField('Note').fill('All grapefruit.');
  await app.getButton('Save note').click();
  await expect(app.getButton(/^All grapefruit/)).toBeVisible();

  await app.relaunchPreview();
  await app.openBeer('Citrus Parade');

  await expect(app.getText('All grapefruit.')).toBeVisible();
});
