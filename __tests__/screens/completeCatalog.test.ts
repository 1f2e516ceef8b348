import { screen } from '@testing-library/react-native';

import { layOutGrid, pullToRefresh } from '../support/beerGrid';
import { buildBeers, buildStockEntry } from '../support/builders';
import { launchApp, SAMPLE_RECORDS } from '../support/launchApp';
import {
  getCardNames,
  getHeading,
  getListItem,
  getNames,
  queryHeading,
  querySpinner,
} from '../support/queries';
import {
  advanceTime,
  enterText,
  finishTransitions,
  openTab,
  pressButton,
  pressRadio,
  searchCatalog,
} from '../support/userActions';

const SEARCH_FIELD = 'Search beers';
const NO_MATCH = 'No beers match';

/** The first search runs the catalog pass. */
async function launchCompleteCatalog(options) {
  const app = await launchApp(options);
  await searchCatalog('stout');
  await enterText(SEARCH_FIELD, '');
  return app;
}

async function sortByStrongest() {
  await pressButton(/^Sort and filter/);
  await pressRadio('Strongest');
  await pressButton(/^Show/);
  await finishTransitions();
  await layOutGrid();
}

describe('search in a complete catalog', () => {
  test('a keystroke shows its cards with no request and no spinner', async () => {
    const app = await launchCompleteCatalog({ records: buildBeers(206) });
    const requestCount = app.getRequestCount();

    await enterText(SEARCH_FIELD, 'beer 206');

    expect(getCardNames()).toEqual(['Beer 206']);
    expect(querySpinner()).not.toBeOnTheScreen();
    expect(app.getRequestCount()).toBe(requestCount);
  });

  test('covers every beer offline', async () => {
    const app = await launchCompleteCatalog({ records: buildBeers(206) });
    await app.setOffline(true);
    await app.remountApp();

    await searchCatalog('206');

    expect(getCardNames()).toEqual(['Beer 206']);
  });

  test('shows the values that the provider has changed', async () => {
    const app = await launchCompleteCatalog();
    app.catalog.records = [{ ...SAMPLE_RECORDS[0], abv: 9.9 }];

    await searchCatalog('stout');

    expect(getListItem('Harbor Stout')).toHaveTextContent(/9\.9% ABV/);
  });

  test('drops a beer that the provider has removed', async () => {
    const app = await launchCompleteCatalog();
    app.catalog.records = SAMPLE_RECORDS.slice(1, 4);

    await searchCatalog('stout');

    expect(getHeading(NO_MATCH)).toBeOnTheScreen();
  });
});

describe('sort in a complete catalog', () => {
  const records = buildBeers(30, index => ({ abv: index < 2 ? null : index }));
  const expectedNames = [
    ...getNames(records.slice(2)).reverse(),
    'Beer 1',
    'Beer 2',
  ];

  test('lists beers without an ABV last, with no request', async () => {
    const app = await launchCompleteCatalog({ records });
    const requestCount = app.getRequestCount();

    await sortByStrongest();

    expect(getCardNames()).toEqual(expectedNames);
    expect(app.getRequestCount()).toBe(requestCount);
  });

  test('orders a search of more than 25 matches as one list', async () => {
    await launchCompleteCatalog({ records });
    await searchCatalog('beer');

    await sortByStrongest();

    expect(getCardNames()).toEqual(expectedNames);
  });

  test('fetches the catalog again on pull to refresh', async () => {
    const app = await launchCompleteCatalog({ records });
    await sortByStrongest();
    app.catalog.records = records.slice(2, 4);

    await pullToRefresh();

    expect(getCardNames()).toEqual(['Beer 4', 'Beer 3']);
  });
});

describe('the pass behind a search', () => {
  test('delays "No beers match" until it ends', async () => {
    const app = await launchApp({ records: buildBeers(206) });
    app.catalog.delayMs = 1000;

    await searchCatalog('unknown');
    await advanceTime(2000);
    expect(queryHeading(NO_MATCH)).not.toBeOnTheScreen();
    await advanceTime(1000);

    expect(getHeading(NO_MATCH)).toBeOnTheScreen();
  });

  test('is not repeated by a keystroke after a failure', async () => {
    const app = await launchApp();
    app.catalog.fault = 'rateLimit';
    await searchCatalog('s');
    jest.mocked(app.catalogApi.listBeers).mockClear();

    await searchCatalog('st');

    expect(app.catalogApi.listBeers).not.toHaveBeenCalled();
  });

  test('is repeated by Retry', async () => {
    const app = await launchApp({ records: buildBeers(206) });
    app.catalog.fault = 'rateLimit';
    await searchCatalog('206 beer');
    app.catalog.fault = undefined;

    await pressButton('Retry');

    expect(getCardNames()).toEqual(['Beer 206']);
  });

  test('labels a removed beer in My stock, with no request by id', async () => {
    const stock = [buildStockEntry({ beerId: 'removed', beerName: 'Old Ale' })];
    const app = await launchCompleteCatalog({ stock });

    await openTab('My stock');

    expect(screen.getByText('No longer in catalog')).toBeOnTheScreen();
    expect(app.catalogApi.getBeer).not.toHaveBeenCalled();
  });
});
