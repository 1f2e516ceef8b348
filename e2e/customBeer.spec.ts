import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function addCustomBeer(app: AppDriver, name: string): Promise<void> {
  await app.launchOnStock();
  await app.getButton('Add your own beer').click();
  await app.getField('Name').fill(name);
  await app.getField('ABV %').fill(' 5.4 % ');
  await app.getButton('Save').click();
}

test('starts a custom beer with the text of a search', async ({ app }) => {
  await app.launchPreview();
  await app.searchBeers('Garden Shed');

  await app.getButton('Add your own beer').click();

  await expect(app.getField('Name')).toHaveValue('Garden Shed');
});

test('shows My stock after saving a custom beer from a search', async ({
  app,
}) => {
  await app.launchPreview();
  await app.searchBeers('Garden Shed');
  await app.getButton('Add your own beer').click();

  await app.getButton('Save').click();

  await expect(app.getStockRow('Garden Shed')).toBeVisible();
});

test('shows the typed ABV on the detail of a custom beer', async ({ app }) => {
  await addCustomBeer(app, 'Garden Shed');

  await app.getStockRow('Garden Shed').click();

  await expect(app.getByRole('group', 'ABV, 5.4%')).toBeVisible();
});

test('renames a custom beer', async ({ app }) => {
  await addCustomBeer(app, 'Garden Shed');
  await app.getStockRow('Garden Shed').click();

  await app.getButton('Edit beer').click();
  await app.getField('Name').fill('Cellar Door');
  await app.getButton('Save changes').click();

  await expect(app.getHeading('Cellar Door')).toBeVisible();
});

test('removes a custom beer after a warning', async ({ app }) => {
  await addCustomBeer(app, 'Garden Shed');

  await app.runRowAction('Garden Shed', 'remove');
  await expect(app.dialog).toContainText('it will be deleted');
  await app.getButton('Remove').click();

  await expect(app.getHeading(/^Nothing tracked yet/)).toBeVisible();
});

test.describe('in French and offline', () => {
  test.use({ locale: 'fr-FR' });

  test('keeps a home brew through a relaunch and Clear cache', async ({
    app,
  }) => {
    const name = 'Blonde du garage';
    // Unlike `setOffline`, this fault still lets the browser load the preview.
    await app.launchPreview({ fault: 'offline', isFirstLaunch: true });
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
    await app.rateBeer(4);
    await expect(app.ratingSlider).toHaveAttribute('aria-valuetext', '4 sur 5');

    await app.relaunchPreview({ fault: 'offline' });
    await app.clearCache();
    await app.openTab('Stock');
    await expect(app.getStockRow(name)).toHaveAccessibleName(/quantité 22,/);
    await app.getStockRow(name).click();
    await expect(app.getByRole('group', /5,4\s%/)).toBeVisible();
    await expect(app.ratingSlider).toHaveAttribute('aria-valuetext', '4 sur 5');
  });
});
