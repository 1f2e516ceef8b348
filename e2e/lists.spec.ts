import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const BEERS = Array.from({ length: 206 }, (_, index) => ({
  id: `b${index + 1}`,
  name: `Beer ${index + 1}`,
}));

async function scrollToBeer(app: AppDriver, number: number) {
  await app.scrollThroughCards(number);
  const card = app.getButton(new RegExp(`^Beer ${number},`));
  await card.evaluate(node => node.scrollIntoView({ block: 'center' }));
  await app.waitForStableScreen();
  return card;
}

test('clearing the search returns to the earlier position', async ({ app }) => {
  await app.launchWithProvider({ beers: BEERS });
  const card = await scrollToBeer(app, 120);
  const position = await card.boundingBox();

  await app.searchBeers('beer 206');
  await expect(app.cards).toHaveCount(1);
  await app.waitForStableScreen();
  await app.searchBeers('');
  await app.waitForStableScreen();

  expect((await card.boundingBox())?.y).toBeCloseTo(position?.y ?? NaN, -1);
});

test('a search starts at the top of a scrolled list', async ({ app }) => {
  await app.launchWithProvider({ beers: BEERS });
  await scrollToBeer(app, 40);

  await app.searchBeers('beer');

  await expect(app.getButton(/^Beer 1,/)).toBeInViewport();
});

test('an HTML 404 leaves the saved copy of a beer', async ({ app }) => {
  app.allowError(/status of 404/);
  await app.launchWithProvider({
    intercept: (request, response, next) => {
      if (!request.url?.startsWith('/beers/')) return next();
      response.writeHead(404, { 'content-type': 'text/html' });
      response.end('<html>Not found</html>');
    },
  });

  await app.openBeer('Harbor Stout');

  await expect(app.getText(/^Saved copy/)).toBeVisible();
  await expect(app.getText('No longer in catalog')).toBeHidden();
});

test.describe('on a 320 × 568 screen in French', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'fr-FR' });

  test('the detail’s Retry shows without scrolling', async ({ app }) => {
    await app.launchPreview();
    await app.cards.first().waitFor();
    await app.relaunchPreview({ fault: 'offline' });

    await app.openBeer('Harbor Stout');

    await expect(app.getButton('Réessayer')).toBeInViewport({ ratio: 1 });
  });
});
