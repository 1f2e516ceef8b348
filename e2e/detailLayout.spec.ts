import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { failRequests, holdRequests } from './support/interceptors';
import { buildStock } from './support/storedData';

const BEER_NAME = 'Harbor Stout';
const storedData = buildStock({ [BEER_NAME]: 6 });

test.use({ reducedMotion: 'reduce' });

async function openUncachedDetail(app: AppDriver): Promise<void> {
  await app.openTab('Stock');
  await app.getStockRow(BEER_NAME).click();
  await expect(app.getByRole('progressbar', 'Loading')).toBeAttached();
}

async function getControlBoxes(app: AppDriver): Promise<unknown[]> {
  await app.waitForStableScreen();
  const controls = [app.getButton('Refill'), app.ratingSlider];
  return Promise.all(controls.map(control => control.boundingBox()));
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width} dp, the cards keep their position`, () => {
    test.use({ viewport });

    test('when the record arrives', async ({ app }) => {
      const { intercept, release } = holdRequests('/beers');
      await app.launchWithProvider({ intercept, storedData });
      await openUncachedDetail(app);
      const expectedBoxes = await getControlBoxes(app);

      release();
      await expect(app.getHeading('Description')).toBeAttached();

      expect(await getControlBoxes(app)).toEqual(expectedBoxes);
    });

    test('when the request fails', async ({ app }) => {
      const { intercept, release } = holdRequests('/beers');
      const failRequest = failRequests('/beers', 500);
      app.allowError(/500|CORS|ERR_FAILED/);
      await app.launchWithProvider({
        storedData,
        intercept: (request, response, next) =>
          intercept(request, response, () =>
            failRequest(request, response, next),
          ),
      });
      await openUncachedDetail(app);
      const expectedBoxes = await getControlBoxes(app);

      release();
      await expect(app.getButton('Retry')).toBeInViewport();

      expect(await getControlBoxes(app)).toEqual(expectedBoxes);
    });
  });
}
