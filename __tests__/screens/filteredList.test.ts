import { screen } from '@testing-library/react-native';

import { getGrid, scrollToCard } from '../support/beerGrid';
import { buildBeers } from '../support/builders';
import { launchExplore } from '../support/explore';
import {
  getButton,
  getCardNames,
  getCategoryNames,
  getHeading,
  getNames,
} from '../support/queries';
import {
  enterText,
  openItem,
  pressButton,
  pressRadio,
} from '../support/userActions';

describe('Filtered list', () => {
  test('shows the beers of one brewery under its name', async () => {
    await launchExplore();
    await pressRadio('Breweries');

    await openItem('North Quay');

    expect(getHeading('North Quay')).toBeOnTheScreen();
    expect(getCardNames()).toEqual(['Harbor Stout']);
  });

  test('introduces a style with its guide entry', async () => {
    await launchExplore();

    await openItem('Stout');

    expect(getGrid()).toHaveTextContent(
      /^Typical of the style.*Coffee and cocoa/,
    );
  });

  test('pages as the Catalog does', async () => {
    const records = buildBeers(26, () => ({ style: 'Stout' }));
    await launchExplore({ records });
    await openItem('Stout');

    await scrollToCard(24);

    expect(getCardNames()).toEqual(getNames(records));
  });

  test('Back returns to Explore with its filter text', async () => {
    await launchExplore();
    await enterText('Filter styles', 'sto');
    await openItem('Stout');

    await pressButton('Back');

    expect(getCategoryNames()).toEqual(['Stout']);
  });

  test('offline, shows the cached matches of a list never opened', async () => {
    const app = await launchExplore();
    await app.setOffline(true);

    await openItem('Stout');

    expect(getCardNames()).toEqual(['Harbor Stout']);
    expect(screen.getByText('Offline – showing saved beers')).toBeOnTheScreen();
  });

  test('shows cached matches, with Retry, when the request fails', async () => {
    const app = await launchExplore();
    app.catalog.fault = 'serverError';

    await openItem('Stout');

    expect(getCardNames()).toEqual(['Harbor Stout']);
    expect(getButton('Retry')).toBeEnabled();
  });

  test('an empty list leads back to Explore', async () => {
    const app = await launchExplore();
    app.catalog.records = [];
    await openItem('Stout');

    await pressButton('Keep browsing');

    expect(getHeading('Explore')).toBeOnTheScreen();
  });
});
