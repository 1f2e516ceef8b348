import type { Request } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { IMAGE_ORIGIN } from './support/beers';
import { expect, test } from './support/fixtures';
import { buildStock } from './support/storedData';

const PRIVATE_TEXT = 'Confidential';
const CATALOG_PATH_PATTERN = /^\/(beers(\/b\d+)?|typologies|breweries)$/;
const CATALOG_PARAMETER_PATTERN =
  /^(_page|_limit|_sort|_order|name_like|typology\.id|brewery\.id|(abv|ibu|srm)_[gl]te)$/;
/** The headers that Chromium itself sends. Cookie is not among them. */
const STANDARD_HEADER_PATTERN =
  /^(accept(-encoding|-language)?|cache-control|connection|host|origin|pragma|referer|sec-.*|user-agent)$/;

async function browseCatalog(app: AppDriver): Promise<void> {
  await app.scrollThroughCards(30);
  await app.searchBeers('stout');
  await app.getCard('Anvil Dry Stout').waitFor();
  await app.getButton('Sort and filter').click();
  await app.getRadio('Strongest').click();
  await app.getByRole('checkbox', 'Over 7%').click();
  await app.getButton('Show beers').click();
  await app.getCard('Harbor Stout').waitFor({ state: 'hidden' });

  await app.openTab('Explore');
  await app.getCategoryRow('Bock').click();
  await app.openBeer('Winterbock');
  await app.getButton('Brewery, Königsfeld Bräu').click();
  await app.openBeer('Kellerhell');
}

async function saveUserData(app: AppDriver): Promise<void> {
  await app.getButton('Add to stock').click();
  await app.getByRole('checkbox', 'Favorite').click();
  await app.openNoteForm();
  await app.getField('Note').fill(PRIVATE_TEXT);
  await app.getButton('Save note').click();
  await app.getButton(new RegExp(`^${PRIVATE_TEXT}`)).waitFor();

  await app.page.reload();
  await app.getButton('Open My beers').click();
  await app.goBack();
  await app.openTab('Stock');
  await app.getButton('Add your own beer').click();
  await app.getField('Name').fill(PRIVATE_TEXT);
  await app.getButton('Save').click();
  await app.getStockRow(PRIVATE_TEXT).click();
  await app.goBack();
  await app.clearCache();
}

/** True for a request whose URL and body can hold nothing but a lookup. */
function isLookup(request: Request, catalogUrl: string): boolean {
  const { origin, pathname, searchParams } = new URL(request.url());
  const parameterNames = [...searchParams.keys()];
  const isImage =
    origin === IMAGE_ORIGIN &&
    request.resourceType() === 'image' &&
    parameterNames.length === 0;
  const isCatalogQuery =
    origin === catalogUrl &&
    CATALOG_PATH_PATTERN.test(pathname) &&
    parameterNames.every(name => CATALOG_PARAMETER_PATTERN.test(name));
  return request.method() === 'GET' && (isImage || isCatalogQuery);
}

/** Uses every catalog feature and saves user data, recording the traffic. */
async function recordSession(app: AppDriver) {
  const { baseURL } = test.info().project.use;
  const requests: Request[] = [];
  app.page.context().on('request', request => {
    // The preview's own files are bundled in the phone app.
    if (new URL(request.url()).origin !== baseURL) requests.push(request);
  });
  const headerNames = new Set<string>();
  const provider = await app.launchWithProvider({
    isFirstLaunch: true,
    intercept: (request, response, next) => {
      Object.keys(request.headers).forEach(name => headerNames.add(name));
      response.setHeader('Set-Cookie', 'visitor=1');
      next();
    },
  });

  await app.getButton('Continue').click();
  await browseCatalog(app);
  await saveUserData(app);
  return { provider, requests, headerNames: [...headerNames] };
}

test('contacts only the catalog and its image host', async ({ app }) => {
  const { provider, requests } = await recordSession(app);

  const origins = requests.map(request => new URL(request.url()).origin);
  expect(new Set(origins)).toEqual(new Set([provider.url, IMAGE_ORIGIN]));
});

test('sends only catalog queries and image requests', async ({ app }) => {
  const { provider, requests } = await recordSession(app);

  const otherRequests = requests.filter(
    request => !isLookup(request, provider.url),
  );
  expect(otherRequests.map(request => request.url())).toEqual([]);
});

test('sends no header of its own', async ({ app }) => {
  const { headerNames } = await recordSession(app);

  expect(
    headerNames.filter(name => !STANDARD_HEADER_PATTERN.test(name)),
  ).toEqual([]);
});

test('sends no text of a note or a custom beer', async ({ app }) => {
  const { provider } = await recordSession(app);

  expect(provider.requestUrls.join()).not.toContain(PRIVATE_TEXT);
});

test('stores no cookie that the catalog sets', async ({ app, context }) => {
  await recordSession(app);

  expect(await context.cookies()).toEqual([]);
});

test('sends no catalog request when My stock opens', async ({ app }) => {
  // Baltic Keel is not on the first page, so it is not cached.
  const provider = await app.launchWithProvider({
    storedData: buildStock({ 'Harbor Stout': 2, 'Baltic Keel': 1 }),
  });
  await expect(app.getCard('Harbor Stout')).toBeVisible();

  await app.openTab('Stock');
  await expect(app.getStockRow('Baltic Keel')).toBeVisible();
  await app.waitForStableScreen();

  expect(provider.requestUrls).toEqual(['/beers?_page=1&_limit=25']);
});
