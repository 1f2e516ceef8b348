import { screen } from '@testing-library/react-native';

import { buildBeer, ONE_DAY_MS } from '../support/builders';
import { getStockCardStatus } from '../support/detailCards';
import {
  DEFAULT_NAMES,
  launchApp,
  launchDetail,
  launchStock,
  SAMPLE_RECORDS,
} from '../support/launchApp';
import {
  getFieldNames,
  getHeading,
  queryButton,
  querySpinner,
} from '../support/queries';
import {
  advanceTime,
  openItem,
  openTab,
  pressButton,
} from '../support/userActions';

const LOAD_ERROR = 'Couldn’t load beers';
const DELISTED = 'No longer in catalog';
const DESCRIPTION = /espresso edge/;

/** Opens a beer that is in stock, but neither in the cache nor the catalog. */
async function launchUncachedDetail(options = {}) {
  const app = await launchStock({ records: [], ...options });
  await openItem('Harbor Stout');
  return app;
}

describe('Beer detail refresh', () => {
  test('shows the listed record at once, then the fetched one', async () => {
    const app = await launchApp();
    Object.assign(app.catalog, {
      records: [buildBeer({ description: 'A new recipe.' })],
      delayMs: 1000,
    });

    await openItem('Harbor Stout');
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('A new recipe.')).toBeOnTheScreen();
  });

  test('a failure leaves the beer on screen with no error', async () => {
    const app = await launchApp();
    app.catalog.fault = 'serverError';

    await openItem('Harbor Stout');

    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('a failure while online labels the beer as a saved copy', async () => {
    const app = await launchDetail();
    app.catalog.fault = 'serverError';
    jest.setSystemTime(Date.now() + 46 * ONE_DAY_MS);
    await app.remountApp();

    await openItem('Harbor Stout');

    expect(screen.getByText('Saved copy · Jan 10, 2027')).toBeOnTheScreen();
  });

  test('only the focused detail of a stack refreshes on a reconnect', async () => {
    const app = await launchApp();
    app.catalog.fault = 'serverError';
    for (const name of DEFAULT_NAMES.slice(0, 3)) await openItem(name);
    const getBeer = jest.mocked(app.catalogApi.getBeer).mockClear();

    await app.setOffline(true);
    await app.setOffline(false);

    expect(getBeer.mock.calls.map(([id]) => id)).toEqual([
      SAMPLE_RECORDS[2].id,
    ]);
  });

  test('a refreshed detail sends no request for 20 reconnects', async () => {
    const app = await launchDetail();

    for (let count = 0; count < 20; count += 1) {
      await app.setOffline(true);
      await app.setOffline(false);
    }

    expect(app.catalogApi.getBeer).toHaveBeenCalledTimes(1);
  });

  test('an uncached beer names a server error as its cause', async () => {
    await launchUncachedDetail({ fault: 'serverError' });

    expect(
      screen.getByText(/^The catalog is having a problem/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/isn’t saved/)).not.toBeOnTheScreen();
  });

  test('an uncached beer shows a skeleton while it loads', async () => {
    await launchUncachedDetail({ delayMs: 1000 });

    expect(getHeading('Harbor Stout')).toBeOnTheScreen();
    expect(querySpinner()).toBeOnTheScreen();
  });

  test('an uncached beer shows the message for a 429', async () => {
    await launchUncachedDetail({ fault: 'rateLimit' });

    expect(
      getHeading('Too many requests, try again shortly'),
    ).toBeOnTheScreen();
  });
});

describe('Beer detail offline', () => {
  async function launchNeverOpenedDetail() {
    const app = await launchApp();
    await app.setOffline(true);
    await openItem('Harbor Stout');
    return app;
  }

  test('"Saved copy" has the cache date in the chosen language', async () => {
    const app = await launchDetail({}, { settings: { language: 'fr' } });
    await app.setOffline(true);
    jest.setSystemTime(Date.now() + 3 * ONE_DAY_MS);

    await app.remountApp();
    await openItem('Harbor Stout');

    expect(
      screen.getByText('Copie enregistrée · 10 janv. 2027'),
    ).toBeOnTheScreen();
  });

  test('"Saved copy" leaves after reconnecting', async () => {
    const app = await launchDetail();
    await app.setOffline(true);

    await app.setOffline(false);

    expect(screen.queryByText(/^Saved copy/)).not.toBeOnTheScreen();
  });

  test('the error stays after reconnecting, with no request', async () => {
    const app = await launchNeverOpenedDetail();

    await app.setOffline(false);

    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
    expect(app.catalogApi.getBeer).not.toHaveBeenCalled();
  });

  test('the error state shows the known ABV and IBU', async () => {
    await launchNeverOpenedDetail();

    expect(getFieldNames()).toEqual(
      expect.arrayContaining(['ABV, 6.2%', 'IBU, 45']),
    );
  });

  test('Retry while still offline shows the error again', async () => {
    await launchNeverOpenedDetail();

    await pressButton('Retry');

    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
  });

  test('a visit that ended in the error does not count as opened', async () => {
    await launchNeverOpenedDetail();

    await pressButton('Back');
    await openItem('Harbor Stout');

    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
  });

  test('the error state keeps a working stock card', async () => {
    await launchUncachedDetail({ isOffline: true });

    await pressButton('Mark empty');

    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
    expect(getStockCardStatus()).toBe('Empty, 0');
  });
});

describe('a beer that left the catalog', () => {
  test('has the label and a working stock card, with no error', async () => {
    await launchUncachedDetail();

    await pressButton('Mark empty');

    expect(screen.getByText(DELISTED)).toBeOnTheScreen();
    expect(getStockCardStatus()).toBe('Empty, 0');
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('keeps the details that the cache has', async () => {
    const app = await launchApp();
    app.catalog.records = [];

    await openItem('Harbor Stout');

    expect(screen.getByText(DELISTED)).toBeOnTheScreen();
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });

  test('is labeled in My stock, also after a relaunch', async () => {
    const app = await launchUncachedDetail();

    await app.remountApp();
    await openTab('My stock');

    expect(screen.getByText(DELISTED)).toBeOnTheScreen();
  });

  test('loses the label when it returns', async () => {
    const app = await launchUncachedDetail();
    await pressButton('Back');
    app.catalog.records = SAMPLE_RECORDS.slice(0, 1);

    await openItem('Harbor Stout');

    expect(screen.queryByText(DELISTED)).not.toBeOnTheScreen();
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });

  test('is not assumed after a server error', async () => {
    await launchUncachedDetail({ fault: 'serverError' });

    expect(screen.queryByText(DELISTED)).not.toBeOnTheScreen();
  });
});
