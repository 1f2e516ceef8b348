import { styleGuide } from '../src/i18n/en/styleGuide';
import { expect, test } from './support/fixtures';

test('adds a custom beer from a search, then edits and removes it', async ({
  app,
}) => {
  await app.launch();
  await app.searchBeers('Garden Shed');
  await app.getButton('Add your own beer').click();
  await expect(app.getField('Name')).toHaveValue('Garden Shed');
  await app.getField('ABV %').fill(' 5.4 % ');
  await app.getButton('Save to my stock').click();

  await app.getStockRow('Garden Shed').click();
  await expect(app.getByRole('group', 'ABV, 5.4%')).toBeVisible();
  await app.getButton('Edit beer').click();
  await app.getField('Name').fill('Cellar Door');
  await app.getButton('Save changes').click();
  await expect(app.getHeading('Cellar Door')).toBeVisible();

  await app.goBack();
  await app.runRowAction('Cellar Door', 'remove');
  await expect(app.dialog).toContainText('its details and notes go too');
  await app.getButton('Remove').click();
  await expect(app.getHeading(/^Nothing tracked yet/)).toBeVisible();
});

test('sorts and filters the whole catalog, combined with a search', async ({
  app,
}) => {
  await app.launchWithProvider();
  await app.getButton('Sort and filter').click();
  await app.getRadio('Strongest').click();
  await app.getByRole('checkbox', 'Over 7%').click();
  await app.getButton('Show beers').click();
  await expect(app.getButton('Sort and filter, 2 active')).toBeVisible();
  await expect(app.cards.first()).toContainText('Barrel No. 9');

  await app.searchBeers('stout');
  await expect
    .poll(() => app.getCardNames())
    .toEqual([
      'Polar Night Imperial Stout',
      'Crème Brûlée Stout',
      'Noche Cerrada Stout',
    ]);

  await app.searchBeers('pils');
  await app.getButton('Reset').click();
  await expect.poll(() => app.getCardNames()).toEqual(['Glacier Pils']);
});

test('keeps a favorite, its rating and its note after a relaunch', async ({
  app,
}) => {
  await app.launch();
  await app.openBeer('Citrus Parade');
  await app.getByRole('checkbox', 'Favorite').click();
  await app.getRadio('4 stars').click();
  await app.getButton('Add a note').click();
  await app.getField('Note').fill('All grapefruit.');
  await app.getButton('Save note').click();
  await expect(app.getButton('Edit note, All grapefruit.')).toBeVisible();

  await app.relaunch();
  await app.getButton('Favorites and tasted beers').click();
  await expect.poll(() => app.getCardNames()).toEqual(['Citrus Parade']);
  await app.getSegment('Tasted').click();
  await app.openBeer('Citrus Parade');

  await expect(app.getRadio('4 stars')).toBeChecked();
  await expect(app.getText('All grapefruit.')).toBeVisible();
});

test('describes a style in Explore, above its list and on a detail', async ({
  app,
}) => {
  const { summary, description, foods } = styleGuide.bock;
  await app.launch();
  await app.openTab('Explore');
  await expect(app.getCategoryRow('Bock')).toContainText(summary);

  await app.getCategoryRow('Bock').click();
  await expect(app.getText(description)).toBeVisible();

  await app.openBeer('Winterbock');
  await expect(app.getHeading('About this style')).toBeVisible();
  await expect(app.getText(description)).toBeVisible();
  await expect(app.page.getByText(foods.first)).toBeVisible();
});

test('opens a similar beer of the same style from a detail', async ({
  app,
}) => {
  await app.launch();
  await app.openBeer('Harbor Stout');

  await expect(app.cards).toHaveText([
    /Midnight Oat Stout/,
    /Crème Brûlée Stout/,
    ...Array(4).fill(/ABV/),
  ]);
  await app.openBeer('Midnight Oat Stout');
  await app.goBack();

  await expect(app.getHeading('Harbor Stout')).toBeVisible();
});

test.describe('in French and offline', () => {
  test.use({ locale: 'fr-FR' });

  test('keeps a home brew through a relaunch and Clear cache', async ({
    app,
  }) => {
    const name = 'Blonde du garage';
    // Unlike `setOffline`, this fault still lets the browser load the preview.
    await app.launch({ fault: 'offline', isFirstLaunch: true });
    await app.getButton('Continuer').click();
    await app.openTab('Stock');
    await app.getButton(app.t('customBeer.addTitle')).click();
    await app.getField('Nom').fill(name);
    await app.getField(app.t('customBeer.abv')).fill('5,4');
    await app.getField('Quantité').fill('24');
    await app.getButton(app.t('customBeer.add')).click();

    await app.decrementBeer(name);
    await app.decrementBeer(name);
    await app.getStockRow(name).click();
    await app.getRadio('4 étoiles').click();
    await expect(app.getRadio('4 étoiles')).toBeChecked();

    await app.relaunch({ fault: 'offline' });
    await app.clearCache();
    await app.openTab('Stock');
    await expect(app.getStockRow(name)).toHaveAccessibleName(/quantité 22,/);
    await app.getStockRow(name).click();
    await expect(app.getByRole('group', /5,4\s%/)).toBeVisible();
    await expect(app.getRadio('4 étoiles')).toBeChecked();
  });
});
