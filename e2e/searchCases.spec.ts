import { SEARCH_BEERS, SEARCH_CASES } from '../__tests__/fixtures/searchCases';
import { PAGE_SIZE } from '../src/constants/catalog';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

// These fill the first page, so only the catalog pass can save the other beers.
const FIRST_PAGE_BEERS = Array.from({ length: PAGE_SIZE }, (_, index) => ({
  id: `batch-${index}`,
  name: `Batch ${index}`,
}));

async function launchFreshInstall(app: AppDriver): Promise<void> {
  await app.launchWithProvider({
    isFirstLaunch: true,
    beers: [...FIRST_PAGE_BEERS, ...SEARCH_BEERS],
  });
  await app.getButton('Continue').click();
  await app.cards.first().waitFor();
}

/** One search with a connection, and then none. */
async function disconnectAfterFirstSearch(app: AppDriver): Promise<void> {
  await app.searchBeers('brewdog');
  await app.getButton(/^Brewery, BrewDog, \d+ beers$/).waitFor();
  await app.setOffline(true);
  await app.getText('Offline – searching saved beers only').waitFor();
}

for (const connection of ['online', 'offline']) {
  test.describe(`on a fresh install, ${connection}`, () => {
    test.beforeEach(async ({ app }) => {
      await launchFreshInstall(app);
      if (connection === 'offline') await disconnectAfterFirstSearch(app);
    });

    test('finds each name as people type it', async ({ app }) => {
      for (const { name, texts } of SEARCH_CASES) {
        for (const text of texts) {
          await app.searchBeers(text);

          await expect(app.cards, text).toContainText([name]);
          await expect(app.cards, text).toHaveCount(1);
        }
      }
    });

    test('offers the name for a typing error', async ({ app }) => {
      await app.searchBeers('tactical nuclear pengiun');

      await expect(app.getHeading('No beers match')).toBeVisible();
      await expect(
        app.getButton('Did you mean Tactical Nuclear Penguin?'),
      ).toBeVisible();
    });

    test('lists six names for "stout" and offers the style', async ({
      app,
    }) => {
      await app.searchBeers('stout');

      await expect(app.getButton('Style, Stout, 7 beers')).toBeVisible();
      await expect(app.cards).toHaveCount(6);
    });

    test('offers the ingredient for "simcoe"', async ({ app }) => {
      await app.searchBeers('simcoe');
      await expect(app.getHeading('No beers match')).toBeVisible();

      await app.getButton('Ingredient, Simcoe hops, 2 beers').click();

      await expect(app.getHeading('Simcoe hops')).toBeVisible();
      await expect(app.cards).toHaveCount(2);
    });
  });
}
