import { PAGE_SIZE } from '../src/constants/catalog';
import { DARK_COLORS } from '../src/theme/colors';
import { getNameFromLabel } from './support/AppDriver';
import { SAMPLE_NAMES } from './support/beers';
import { expect, test } from './support/fixtures';
import { holdRequests } from './support/interceptors';
import { buildStock } from './support/storedData';

const BEER_NAME = 'Harbor Stout';
const STOUT_NAMES = SAMPLE_NAMES.filter(name => name.includes('Stout'));
const FIRST_PAGE_NAMES = SAMPLE_NAMES.slice(0, PAGE_SIZE);

function convertToRgb(hexColor: string): string {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

test('check 1: shows 25 cards with ABV and IBU after the age notice', async ({
  app,
}) => {
  const { intercept } = holdRequests('_page=2');
  await app.launchWithProvider({ intercept, isFirstLaunch: true });
  await expect(app.getText('This app covers alcoholic drinks.')).toBeVisible();

  await app.getButton('Continue').click();

  const labels = await app.scrollThroughCards(PAGE_SIZE);
  expect(labels).toEqual(
    Array(PAGE_SIZE).fill(expect.stringMatching(/\d\.\d% ABV, \d+ IBU$/)),
  );
  await expect(app.cards.last()).toContainText(/6\.0% ABV.*41 IBU/);
});

test('check 2: appends the next 25 beers after a spinner', async ({ app }) => {
  const { intercept, release } = holdRequests('_page=2');
  await app.launchWithProvider({ intercept });

  const firstPageLabels = await app.scrollThroughCards(PAGE_SIZE);
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  release();

  const labels = await app.scrollThroughCards(2 * PAGE_SIZE, firstPageLabels);
  expect(labels.map(getNameFromLabel)).toEqual(
    SAMPLE_NAMES.slice(0, labels.length),
  );
});

test('check 3: shows only matching names until the search is cleared', async ({
  app,
}) => {
  await app.launchPreview();

  await app.getByRole('searchbox').pressSequentially('stout');
  await expect.poll(() => app.getCardNames()).toEqual(STOUT_NAMES);
  await app.getButton('Clear text').click();

  await expect(app.getCard('Citrus Parade')).toBeVisible();
  const labels = await app.scrollThroughCards(PAGE_SIZE);
  expect(labels.slice(0, PAGE_SIZE).map(getNameFromLabel)).toEqual(
    FIRST_PAGE_NAMES,
  );
});

test('check 4: lists only the beers of a style, under its name', async ({
  app,
}) => {
  await app.launchPreview();
  await app.openTab('Explore');

  await app.getCategoryRow('Bock').click();

  await expect(app.getHeading('Bock')).toBeVisible();
  await expect
    .poll(() => app.getCardNames())
    .toEqual(['Winterbock', 'Maibock Morgen']);
});

test('check 5: puts an added beer on tap with quantity 1', async ({ app }) => {
  await app.launchPreview();
  await app.openBeer(BEER_NAME);

  await app.getButton('Add to stock').click();
  await app.goBack();
  await app.openTab('Stock');

  await expect(app.getStockRow(BEER_NAME)).toHaveAccessibleName(
    /On tap, quantity 1,/,
  );
});

test('check 6: moves a beer marked empty to the Empty filter', async ({
  app,
}) => {
  await app.launchOnStock(buildStock({ [BEER_NAME]: 3 }));

  await app.runRowAction(BEER_NAME, 'markEmpty');
  await expect(app.getHeading('Nothing on tap')).toBeVisible();
  await app.getSegment('Empty').click();

  await expect(app.getStockRow(BEER_NAME)).toHaveAccessibleName(
    /Empty, quantity 0,/,
  );
});

test('check 7: refills an empty beer with 6 and shows a toast', async ({
  app,
}) => {
  await app.launchOnStock(buildStock({ [BEER_NAME]: 0 }));
  await app.getSegment('Empty').click();

  await app.getButton('Refill Harbor Stout').click();
  await app.getField('Quantity').fill('6');
  await app.getButton('Confirm').click();

  await expect(app.getText('Harbor Stout refilled: 6 on tap')).toBeVisible();
  await app.getSegment('On tap').click();
  await expect(app.getStockRow(BEER_NAME)).toHaveAccessibleName(
    /On tap, quantity 6,/,
  );
});

test('check 8: shows the saved copy of an opened beer offline', async ({
  app,
}) => {
  await app.launchPreview();
  await app.openBeer(BEER_NAME);
  await app.goBack();
  await app.setOffline(true);
  await expect(app.getText('Offline – showing saved beers')).toBeVisible();

  await app.openBeer(BEER_NAME);

  await expect(app.getText(/^Saved copy · /)).toBeVisible();
  await expect(app.getText(/^Roasted barley and a long/)).toBeVisible();
  await expect(app.getButton('Retry')).toBeHidden();
});

test('check 9: loads a never-opened beer on Retry after reconnecting', async ({
  app,
}) => {
  await app.launchPreview();
  await expect(app.getCard(BEER_NAME)).toBeVisible();
  await app.setOffline(true);
  await expect(app.getText('Offline – showing saved beers')).toBeVisible();
  await app.openBeer(BEER_NAME);
  await expect(app.getHeading('Couldn’t load beers')).toBeVisible();

  await app.setOffline(false);
  await app.getButton('Retry').click();

  await expect(app.getText(/^Roasted barley and a long/)).toBeVisible();
});

// react-native-web has no pull to refresh, so Jest covers that gesture.
test('check 10: leaves the stock unchanged after Clear cache', async ({
  app,
}) => {
  await app.launchOnStock(buildStock({ [BEER_NAME]: 6 }));

  await app.clearCache();
  await app.relaunchPreview();
  await app.openTab('Stock');

  await expect(app.getStockRow(BEER_NAME)).toHaveAccessibleName(
    'Harbor Stout, On tap, quantity 6, North Quay · Stout · 6.2%, Changed Mar 14, 2026',
  );
});

test('check 11: applies Dark and French at once and after a relaunch', async ({
  app,
}) => {
  const darkThemeText = convertToRgb(DARK_COLORS.onSurface);
  await app.launchPreview();
  await app.openTab('Settings');

  await app.getRadio('Dark').click();
  await app.getRadio('Français').click();
  await expect(app.getHeading('Réglages')).toHaveCSS('color', darkThemeText);
  await app.relaunchPreview();

  await expect(app.getHeading('Catalogue')).toHaveCSS('color', darkThemeText);
});

test('check 12: leads from the empty stock to the Catalog', async ({ app }) => {
  await app.launchPreview({ isFirstLaunch: true });
  await app.getButton('Continue').click();
  await app.openTab('Stock');
  await expect(
    app.getHeading('Nothing tracked yet – add beers from their detail page'),
  ).toBeVisible();

  await app.getButton('Go to Catalog').click();

  await expect(app.getCard(BEER_NAME)).toBeVisible();
});
