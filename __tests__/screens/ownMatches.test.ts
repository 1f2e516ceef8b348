import { screen } from '@testing-library/react-native';

import {
  buildCustomSummary,
  buildNote,
  buildStockEntry,
} from '../support/builders';
import { launchApp, SAMPLE_RECORDS } from '../support/launchApp';
import {
  getCardNames,
  getCompactRowNames,
  getHeading,
  getListItem,
  queryHeading,
} from '../support/queries';
import {
  enterText,
  openItem,
  openTab,
  pressButton,
  searchCatalog,
} from '../support/userActions';

const CELLAR_BEER = buildCustomSummary({ name: 'Cellar Stout' });
const USER_DATA = {
  stock: [
    buildStockEntry({
      beerId: CELLAR_BEER.id,
      beerName: CELLAR_BEER.name,
      quantity: 2,
    }),
  ],
  notes: [buildNote({ beer: CELLAR_BEER, rating: 4.75 })],
};
const HARBOR_STOUT = { id: SAMPLE_RECORDS[0].id };

describe('Yours', () => {
  test('shows quantity and rating above the catalog’s cards', async () => {
    await launchApp(USER_DATA);

    await searchCatalog('stout');

    expect(getListItem('Cellar Stout')).toHaveTextContent(/On tap · 2.*4\.75/);
    expect(getHeading('In the catalog · 1 beer')).toBeOnTheScreen();
    expect(getCardNames()).toEqual(['Harbor Stout']);
  });

  test.each([
    ['loading', { delayMs: 5000 }],
    ['failing', { fault: 'serverError' }],
    ['offline', { isOffline: true }],
  ])(
    'follows the keystroke while the catalog is %s',
    async (_state, options) => {
      await launchApp({ ...USER_DATA, ...options });

      await enterText('Search beers', 'cel');

      expect(getCompactRowNames()).toEqual(['Cellar Stout']);
    },
  );

  test('does not repeat a beer that has a card', async () => {
    await launchApp({ notes: [buildNote({ beer: HARBOR_STOUT, rating: 4 })] });

    await searchCatalog('stout');

    expect(getCardNames()).toEqual(['Harbor Stout']);
    expect(queryHeading('Yours')).not.toBeOnTheScreen();
  });

  test('replaces "No beers match" and its advice', async () => {
    await launchApp(USER_DATA);

    await searchCatalog('cellar');

    expect(getHeading('No other beers match')).toBeOnTheScreen();
    expect(screen.queryByText(/No beers match|spelling/)).not.toBeOnTheScreen();
  });

  test('Show all opens My beers with as many rows as it says', async () => {
    const notes = ['Mild A', 'Mild B', 'Mild C', 'Mild D', 'Tripel'].map(name =>
      buildNote({
        beer: buildCustomSummary({ id: `custom:${name}`, name }),
        rating: 3,
      }),
    );
    await launchApp({ notes });
    await searchCatalog('mild');
    expect(getCompactRowNames()).toHaveLength(3);

    await pressButton('Show all 4');

    expect(getCompactRowNames()).toEqual([
      'Mild A',
      'Mild B',
      'Mild C',
      'Mild D',
    ]);
  });

  test('a row opens the beer', async () => {
    await launchApp(USER_DATA);
    await searchCatalog('cellar');

    await openItem('Cellar Stout');

    expect(getHeading('Cellar Stout')).toBeOnTheScreen();
  });

  test('defers a stock change until Catalog has the focus', async () => {
    const getRow = () =>
      screen.getByTestId('compact-beer-row', { includeHiddenElements: true });
    await launchApp(USER_DATA);
    await searchCatalog('cellar');
    await openTab('My stock');

    await pressButton('Decrease Cellar Stout by 1');
    expect(getRow()).toHaveTextContent(/On tap · 2/);
    await openTab('Catalog');

    expect(getRow()).toHaveTextContent(/On tap · 1/);
  });
});

describe('the card of a tasted beer', () => {
  test.each([
    [{ rating: 4.25 }, /4\.25/],
    [{ tastedDate: '2026-03-01' }, /Tasted/],
  ])('with %j has the badge %s', async (fields, text) => {
    await launchApp({ notes: [buildNote({ beer: HARBOR_STOUT, ...fields })] });

    expect(getListItem('Harbor Stout')).toHaveTextContent(text);
  });
});
