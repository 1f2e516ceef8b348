import { screen, within } from '@testing-library/react-native';

import {
  getGrid,
  getRefreshControl,
  layOutGrid,
  pullToRefresh,
  scrollToCard,
} from '../support/beerGrid';
import { buildBeers, ONE_DAY_MS } from '../support/builders';
import { DEFAULT_NAMES, launchApp, SAMPLE_RECORDS } from '../support/launchApp';
import {
  getButton,
  getCardNames,
  getHeading,
  getImageUrls,
  getListItem,
  getNames,
  querySpinner,
} from '../support/queries';
import { advanceTime, pressButton } from '../support/userActions';

const LOAD_ERROR = 'Couldn’t load beers';
const OFFLINE_BANNER = 'Offline – showing saved beers';

describe('Catalog', () => {
  test('shows skeleton cards until the first page arrives', async () => {
    await launchApp({ delayMs: 1000 });
    expect(querySpinner()).toBeOnTheScreen();

    await advanceTime(1000);

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
    expect(querySpinner()).not.toBeOnTheScreen();
  });

  test('a card shows the image, name, brewery, ABV and IBU', async () => {
    await launchApp();

    expect(getListItem('Harbor Stout')).toHaveTextContent(
      /Harbor Stout.*North Quay.*6\.2% ABV.*45 IBU/,
    );
    expect(getImageUrls()).toContain('https://images.test/harbor-stout.webp');
  });

  test('shows the valid records of a page that has malformed ones', async () => {
    await launchApp({
      records: SAMPLE_RECORDS.slice(0, 5),
      fault: 'malformedRecords',
    });

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
    expect(getListItem('Glacier Pils')).toHaveTextContent(/— ABV/);
  });

  test.each([
    ['serverError', LOAD_ERROR],
    ['timeout', LOAD_ERROR],
    ['rateLimit', 'Too many requests, try again shortly'],
  ] as const)('%s shows "%s" and is not retried', async (fault, message) => {
    const app = await launchApp({ fault });

    await advanceTime(60_000);

    expect(getHeading(message)).toBeOnTheScreen();
    expect(app.getRequestCount()).toBe(1);
  });

  test.each([
    ['offline', 'Check your connection and try again.'],
    ['timeout', 'The catalog took too long to answer. Try again.'],
    ['serverError', 'The catalog is having a problem. Try again later.'],
  ] as const)('%s is explained as "%s"', async (fault, message) => {
    await launchApp({ fault });

    await advanceTime(10_000);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('Retry loads the list after an error', async () => {
    const app = await launchApp({ fault: 'serverError' });
    app.catalog.fault = undefined;

    await pressButton('Retry');

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
  });
});

describe('Catalog paging', () => {
  const records = buildBeers(28);

  test.each([
    { cardNumber: 18, requestCount: 1 },
    { cardNumber: 20, requestCount: 2 },
  ])(
    'has sent $requestCount requests with card $cardNumber of 25 in view',
    async ({ cardNumber, requestCount }) => {
      const app = await launchApp({ records });

      await scrollToCard(cardNumber - 1);

      expect(app.getRequestCount()).toBe(requestCount);
    },
  );

  test('a failed next page keeps the list until Retry appends it', async () => {
    const app = await launchApp({ records });
    app.catalog.fault = 'serverError';

    await scrollToCard(24);
    expect(within(getGrid()).getByText(LOAD_ERROR)).toBeOnTheScreen();
    expect(getCardNames()).toHaveLength(25);
    app.catalog.fault = undefined;
    await pressButton('Retry');
    await layOutGrid();

    expect(getCardNames()).toEqual(getNames(records));
  });

  test('scrolling does not repeat a failed next page', async () => {
    const app = await launchApp({ records });
    app.catalog.fault = 'rateLimit';

    await scrollToCard(21);
    await scrollToCard(24);

    expect(app.getRequestCount()).toBe(2);
  });
});

describe('Catalog pull to refresh', () => {
  test('spins until it has replaced the list', async () => {
    const app = await launchApp();
    Object.assign(app.catalog, { records: buildBeers(1), delayMs: 1000 });

    await pullToRefresh();
    expect(getRefreshControl().refreshing).toBe(true);
    await advanceTime(1000);

    expect(getCardNames()).toEqual(['Beer 1']);
    expect(getRefreshControl().refreshing).toBe(false);
  });

  test('keeps the list after a failure, beside the error', async () => {
    const app = await launchApp();
    app.catalog.fault = 'serverError';

    await pullToRefresh();

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
    expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
  });
});

describe('Catalog cache', () => {
  test('a relaunch shows the stored page with no request', async () => {
    const app = await launchApp();

    await app.remountApp();

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
    expect(app.getRequestCount()).toBe(1);
  });

  test('a page older than 24 h shows, and is then updated in place', async () => {
    const app = await launchApp();
    Object.assign(app.catalog, { records: buildBeers(1), delayMs: 1000 });
    jest.setSystemTime(Date.now() + ONE_DAY_MS + 1);

    await app.remountApp();
    expect(getCardNames()).toEqual(DEFAULT_NAMES);
    await advanceTime(1000);

    expect(getCardNames()).toEqual(['Beer 1', ...DEFAULT_NAMES.slice(1)]);
  });

  test('a stored list stays, with Retry, when requests fail', async () => {
    const app = await launchApp();
    app.catalog.fault = 'serverError';
    jest.setSystemTime(Date.now() + ONE_DAY_MS + 1);

    await app.remountApp();

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
    expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });
});

describe('Catalog offline', () => {
  test('shows the saved beers under a banner', async () => {
    const app = await launchApp();
    await app.setOffline(true);

    await app.remountApp();

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getCardNames()).toEqual(DEFAULT_NAMES);
  });

  test('removes the banner after reconnecting', async () => {
    const app = await launchApp();
    await app.setOffline(true);

    await app.setOffline(false);

    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  test('shows the error with Retry when nothing is saved', async () => {
    await launchApp({ isOffline: true });

    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  test('loads an empty list after reconnecting', async () => {
    const app = await launchApp({ isOffline: true });

    await app.setOffline(false);

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
  });
});
