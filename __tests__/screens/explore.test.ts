import { screen } from '@testing-library/react-native';

import { CatalogError } from '../../src/api/CatalogError';
import { buildBeer, buildBeers, ONE_DAY_MS } from '../support/builders';
import { launchExplore } from '../support/explore';
import { launchApp, SAMPLE_RECORDS } from '../support/launchApp';
import {
  getButton,
  getCategoryNames,
  getHeading,
  getListItem,
  querySpinner,
} from '../support/queries';
import {
  advanceTime,
  enterText,
  openItem,
  openTab,
  pressButton,
  pressRadio,
} from '../support/userActions';

const STYLE_NAMES = ['IPA', 'Pilsner', 'Saison', 'Stout'];
const LOAD_ERROR = 'Couldn’t load beers';

function listStylesWithoutCounts(app, names) {
  const cachedAt = new Date().toISOString();
  jest
    .mocked(app.catalogApi.listStyles)
    .mockResolvedValue(
      names.map(name => ({ name, beerCount: null, cachedAt })),
    );
}

describe('Explore', () => {
  test('shows a skeleton, then the styles in alphabetical order', async () => {
    await launchExplore({ delayMs: 1000 });
    expect(querySpinner()).toBeOnTheScreen();

    await advanceTime(1000);

    expect(getCategoryNames()).toEqual(STYLE_NAMES);
  });

  test('sorts an accented brewery name with its base letter', async () => {
    const records = ['Zed', 'Éloi', 'Anvil'].map(name =>
      buildBeer({ id: name, breweryId: name, breweryName: name }),
    );
    await launchExplore({ records });

    await pressRadio('Breweries');

    expect(getCategoryNames()).toEqual(['Anvil', 'Éloi', 'Zed']);
  });

  test('a style row has the guide summary and the count', async () => {
    await launchExplore();

    expect(getButton('Stout, Roasty, dark, full, 1 beer')).toBeOnTheScreen();
  });

  test('counts every row from the complete catalog', async () => {
    const records = buildBeers(130, index => ({
      style: index < 10 ? 'IPA' : 'Stout ',
    }));
    const app = await launchApp({ records });
    listStylesWithoutCounts(app, ['IPA', 'Stout', 'Gose']);

    await openTab('Explore');

    expect(getListItem('IPA')).toHaveTextContent(/10 beers/);
    expect(getListItem('Stout')).toHaveTextContent(/120 beers/);
    expect(getListItem('Gose')).toHaveTextContent(/0 beers/);
  });

  test('after a failed pass, a row gets the total of its opened list', async () => {
    const app = await launchApp();
    listStylesWithoutCounts(app, ['Stout']);
    jest
      .mocked(app.catalogApi.listBeers)
      .mockRejectedValue(new CatalogError('serverError', '500'));
    await openTab('Explore');
    expect(getListItem('Stout')).not.toHaveTextContent(/beer|—/);

    await openItem('Stout');
    await pressButton('Back');

    expect(getListItem('Stout')).toHaveTextContent(/1 beer/);
  });

  test('the filter field ignores case and accents', async () => {
    await launchExplore();
    await pressRadio('Breweries');

    await enterText('Filter breweries', 'OSTVIK');

    expect(getCategoryNames()).toEqual(['Østvik Bryggeri']);
  });

  test('a filter with no match offers Clear filter', async () => {
    await launchExplore();
    await enterText('Filter styles', 'unknown');
    expect(getHeading('No styles match')).toBeOnTheScreen();

    await pressButton('Clear filter');

    expect(getCategoryNames()).toEqual(STYLE_NAMES);
  });

  test('shows an error until Retry loads the list', async () => {
    const app = await launchExplore({ fault: 'serverError' });
    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
    app.catalog.fault = undefined;

    await pressButton('Retry');

    expect(getCategoryNames()).toEqual(STYLE_NAMES);
  });

  test('Retry on Styles also loads Breweries', async () => {
    const app = await launchExplore({ fault: 'serverError' });
    app.catalog.fault = undefined;
    await pressButton('Retry');

    await pressRadio('Breweries');

    expect(getCategoryNames()).toContain('North Quay');
  });

  test('requests a failed list again after a reconnect', async () => {
    const app = await launchExplore({ fault: 'serverError' });
    app.catalog.fault = undefined;

    await app.setOffline(true);
    await app.setOffline(false);

    expect(getCategoryNames()).toEqual(STYLE_NAMES);
  });

  test('does not repeat a failed request by itself', async () => {
    const app = await launchExplore({ fault: 'rateLimit' });

    await openTab('Catalog');
    await openTab('Explore');

    expect(app.catalogApi.listStyles).toHaveBeenCalledTimes(1);
  });

  test('offline, shows the saved styles under a banner', async () => {
    const app = await launchExplore();
    await app.setOffline(true);

    await app.remountApp();
    await openTab('Explore');

    expect(getCategoryNames()).toEqual(STYLE_NAMES);
    expect(
      screen.getByText('Offline – showing saved styles'),
    ).toBeOnTheScreen();
  });

  test('offline with nothing saved, shows the error with Retry', async () => {
    await launchApp({ isOffline: true });

    await openTab('Explore');

    expect(getHeading(LOAD_ERROR)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  test.each([
    { ageMs: ONE_DAY_MS, requestCount: 1 },
    { ageMs: ONE_DAY_MS + 1, requestCount: 2 },
  ])(
    'shows styles stored $ageMs ms ago at once, with $requestCount requests in all',
    async ({ ageMs, requestCount }) => {
      const app = await launchExplore();
      app.catalog.delayMs = 1000;
      jest.setSystemTime(Date.now() + ageMs);

      await app.remountApp();
      await openTab('Explore');

      expect(getCategoryNames()).toEqual(STYLE_NAMES);
      expect(app.catalogApi.listStyles).toHaveBeenCalledTimes(requestCount);
    },
  );

  test('requests an empty list once per launch', async () => {
    const app = await launchExplore({ records: [] });
    app.catalog.records = SAMPLE_RECORDS.slice(0, 1);

    await app.remountApp();
    await openTab('Explore');

    expect(getCategoryNames()).toEqual(['Stout']);
    expect(app.catalogApi.listStyles).toHaveBeenCalledTimes(2);
  });
});
