import { screen } from '@testing-library/react-native';

import { layOutGrid, scrollToCard } from '../support/beerGrid';
import {
  launchApp,
  launchFreshInstall,
  SAMPLE_RECORDS,
} from '../support/launchApp';
import {
  getCardNames,
  getHeading,
  getNames,
  queryButton,
  querySpinner,
} from '../support/queries';
import {
  advanceTime,
  enterText,
  openItem,
  openTab,
  pressButton,
  searchCatalog,
} from '../support/userActions';

const FIRST_PAGE_NAMES = getNames(SAMPLE_RECORDS.slice(0, 25));

describe('acceptance: browsing', () => {
  test('check 1: a fresh install shows 25 cards with ABV and IBU', async () => {
    await launchFreshInstall({ records: SAMPLE_RECORDS });

    await pressButton('Continue');
    await layOutGrid();

    expect(getCardNames()).toEqual(FIRST_PAGE_NAMES);
    expect(screen.getAllByText(/^\d+\.\d% ABV$/)).toHaveLength(25);
    expect(screen.getAllByText(/^\d+ IBU$/)).toHaveLength(25);
  });

  test('check 2: scrolling to the end appends the next 25 after a spinner', async () => {
    const app = await launchApp({ records: SAMPLE_RECORDS });
    app.catalog.delayMs = 1000;

    await scrollToCard(24);
    expect(querySpinner()).toBeOnTheScreen();
    await advanceTime(1000);
    await layOutGrid();

    expect(getCardNames()).toEqual(getNames(SAMPLE_RECORDS.slice(0, 50)));
    expect(querySpinner()).not.toBeOnTheScreen();
  });

  test('check 3: a search shows only matching names until it is cleared', async () => {
    await launchApp({ records: SAMPLE_RECORDS });

    await searchCatalog('stout');
    expect(getCardNames()).toEqual([
      'Harbor Stout',
      'Midnight Oat Stout',
      'Crème Brûlée Stout',
      'Polar Night Imperial Stout',
      'Anvil Dry Stout',
      'Noche Cerrada Stout',
    ]);
    await enterText('Search beers', '');
    await layOutGrid();

    expect(getCardNames()).toEqual(FIRST_PAGE_NAMES);
  });

  test('check 4: a style opens a list of only its beers, under its name', async () => {
    await launchApp({ records: SAMPLE_RECORDS });

    await openTab('Explore');
    await openItem('Bock');

    expect(getHeading('Bock')).toBeOnTheScreen();
    expect(getCardNames()).toEqual(['Winterbock', 'Maibock Morgen']);
  });
});

describe('acceptance: offline', () => {
  test('check 8: a beer opened earlier shows as a saved copy', async () => {
    const app = await launchApp();
    await openItem('Harbor Stout');
    await app.setOffline(true);
    await app.remountApp();

    await openItem('Harbor Stout');

    expect(screen.getByText('Saved copy · Jan 10, 2027')).toBeOnTheScreen();
    expect(screen.getByText(/espresso edge/)).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });

  test('check 9: a never-opened beer shows an error until Retry online', async () => {
    const app = await launchApp();
    await app.setOffline(true);

    await openItem('Harbor Stout');
    expect(getHeading('Couldn’t load beers')).toBeOnTheScreen();
    await app.setOffline(false);
    await pressButton('Retry');

    expect(screen.getByText(/espresso edge/)).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});
