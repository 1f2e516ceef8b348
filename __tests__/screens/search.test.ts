import { screen } from '@testing-library/react-native';

import { buildBeers, buildStockEntry } from '../support/builders';
import {
  DEFAULT_NAMES,
  launchApp,
  SAMPLE_RECORDS,
  type TestApp,
} from '../support/launchApp';
import {
  getButton,
  getCardNames,
  getHeading,
  queryHeading,
} from '../support/queries';
import {
  advanceTime,
  enterText,
  openItem,
  pressButton,
  searchCatalog,
} from '../support/userActions';

const SEARCH_FIELD = 'Search beers';
const NO_MATCH = 'No beers match';

function getSearchedTexts(app: TestApp) {
  return jest
    .mocked(app.catalogApi.searchByName)
    .mock.calls.map(([text]) => text);
}

describe('search', () => {
  test('sends one request, 300 ms after the last keystroke', async () => {
    const app = await launchApp();

    await enterText(SEARCH_FIELD, 'st');
    await advanceTime(299);
    await enterText(SEARCH_FIELD, 'sto');
    await advanceTime(299);
    expect(getSearchedTexts(app)).toEqual([]);
    await advanceTime(1);

    expect(getSearchedTexts(app)).toEqual(['sto']);
  });

  test.each([
    ['  Brewer’s   Sunday ', ["Brewer's Sunday"]],
    ['   ', []],
  ])('the text "%s" requests %j', async (text, expectedTexts) => {
    const app = await launchApp();

    await searchCatalog(text);

    expect(getSearchedTexts(app)).toEqual(expectedTexts);
  });

  test('sends no request for text that a complete response covers', async () => {
    const app = await launchApp();

    for (const text of ['st', 'sto', 'stout', 'sto', 'Harbor St'])
      await searchCatalog(text);

    expect(getSearchedTexts(app)).toEqual(['st']);
  });

  test('requests longer text after a response with more pages', async () => {
    const app = await launchApp({ records: buildBeers(26) });

    for (const text of ['beer', 'beer 1', 'beer']) await searchCatalog(text);

    expect(getSearchedTexts(app)).toEqual(['beer', 'beer 1']);
  });

  test('aborts the request for an earlier text', async () => {
    const app = await launchApp();
    app.catalog.delayMs = 2000;
    await searchCatalog('stout');

    await enterText(SEARCH_FIELD, 'pils');

    const [, , , signal] = jest.mocked(app.catalogApi.searchByName).mock
      .calls[0];
    expect(signal.aborted).toBe(true);
  });

  test('limits the field to 60 characters', async () => {
    await launchApp();

    expect(screen.getByRole('searchbox')).toHaveProp('maxLength', 60);
  });

  test('matches loaded beers on the keystroke, ignoring accents', async () => {
    await launchApp();

    await enterText(SEARCH_FIELD, "D'ETE");

    expect(getCardNames()).toEqual(['Petite Saison d’Été']);
  });

  test('appends the response to the local matches', async () => {
    const app = await launchApp();
    app.catalog.records = [{ id: 'new', name: 'New Stout' }, SAMPLE_RECORDS[0]];

    await searchCatalog('stout');

    expect(getCardNames()).toEqual(['Harbor Stout', 'New Stout']);
  });

  test('says "No beers match" only after the response', async () => {
    const app = await launchApp();
    app.catalog.delayMs = 1000;

    await searchCatalog('[*\\');
    expect(queryHeading(NO_MATCH)).not.toBeOnTheScreen();
    await advanceTime(1000);

    expect(getHeading(NO_MATCH)).toBeOnTheScreen();
  });

  test('discards a late response to an earlier text', async () => {
    const app = await launchApp();
    app.catalog.delayMs = 2000;
    await searchCatalog('stout');
    app.catalog.delayMs = 0;

    await searchCatalog('pils');
    await advanceTime(2000);

    expect(getCardNames()).toEqual(['Glacier Pils']);
  });

  test.each(['Clear search', 'Clear text'])(
    '%s restores the list with no request',
    async buttonName => {
      const app = await launchApp();
      await searchCatalog('unknown');
      const requestCount = app.getRequestCount();

      await pressButton(buttonName);

      expect(getCardNames()).toEqual(DEFAULT_NAMES);
      expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
      expect(app.getRequestCount()).toBe(requestCount);
    },
  );

  test('keeps the local matches, with Retry, when the request fails', async () => {
    const app = await launchApp();
    app.catalog.fault = 'serverError';

    await searchCatalog('stout');

    expect(getCardNames()).toEqual(['Harbor Stout']);
    expect(getButton('Retry')).toBeEnabled();
  });

  test('offline, searches only saved beers and says so', async () => {
    const app = await launchApp();
    await app.setOffline(true);

    await searchCatalog('stout');

    expect(getCardNames()).toEqual(['Harbor Stout']);
    expect(
      screen.getByText('Offline – searching saved beers only'),
    ).toBeOnTheScreen();
    expect(getSearchedTexts(app)).toEqual([]);
  });

  test('offers a custom beer that has the name', async () => {
    const entry = buildStockEntry({
      beerId: 'custom:1',
      beerName: 'Shed Brew',
    });
    await launchApp({ stock: [entry] });
    await searchCatalog('shed');

    await pressButton('Shed Brew');

    expect(getHeading('Shed Brew')).toBeOnTheScreen();
  });

  test('keeps its text and results after a visit to a detail', async () => {
    await launchApp();
    await searchCatalog('stout');

    await openItem('Harbor Stout');
    await pressButton('Back');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('stout');
    expect(getCardNames()).toEqual(['Harbor Stout']);
  });
});
