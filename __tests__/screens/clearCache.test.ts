import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import {
  launchApp,
  launchSettings,
  NEWER_STOCK_VALUES,
} from '../support/launchApp';
import { getButton, getCardNames, getListItem } from '../support/queries';
import {
  advanceTime,
  clearCache,
  openItem,
  openTab,
  pressButton,
} from '../support/userActions';

describe('Clear cache', () => {
  test('counts the beers whose detail opens offline separately', async () => {
    await launchApp();
    await openItem('Harbor Stout');
    await pressButton('Back');

    await openTab('Settings');

    expect(
      screen.getByText(/^4 beers listed offline, 1 with full details/),
    ).toBeOnTheScreen();
  });

  test('Cancel keeps the saved beers and images', async () => {
    const app = await launchSettings();

    await pressButton('Clear cache');
    await pressButton('Cancel');

    expect(screen.getByText(/^4 beers listed offline/)).toBeOnTheScreen();
    expect(app.clearImageCache).not.toHaveBeenCalled();
  });

  test('removes the saved beers', async () => {
    await launchApp();

    await clearCache();

    expect(screen.getByText(/^0 beers listed offline/)).toBeOnTheScreen();
  });

  test('removes the saved images', async () => {
    const app = await launchApp();

    await clearCache();

    expect(app.clearImageCache).toHaveBeenCalledTimes(1);
  });

  test('reports success', async () => {
    await launchApp();

    await clearCache();

    expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
  });

  test('offline, leaves only the beers in stock in the Catalog', async () => {
    const app = await launchApp({ stock: [buildStockEntry()] });
    await app.setOffline(true);

    await clearCache();
    await openTab('Catalog');

    expect(getCardNames()).toEqual(['Harbor Stout']);
  });

  test.each([
    ['Catalog', 'Harbor Stout'],
    ['Explore', 'Stout'],
  ])('online, %s loads again on the next visit', async (tab, itemName) => {
    await launchApp();
    await openTab(tab);

    await clearCache();
    await openTab(tab);

    expect(getListItem(itemName)).toBeOnTheScreen();
  });

  test('is not undone by a response that was in flight', async () => {
    await launchApp({ delayMs: 1000 });

    await clearCache();
    await advanceTime(1000);

    expect(screen.getByText(/^0 beers listed offline/)).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const app = await launchApp();
    app.storage.multiRemove.mockRejectedValue(new Error('Write failed'));

    await clearCache();

    expect(screen.getByText(/^Couldn’t clear the cache/)).toBeOnTheScreen();
  });

  test('is disabled while the stock cannot be read', async () => {
    await launchSettings({ storedValues: NEWER_STOCK_VALUES });

    expect(getButton('Clear cache')).toBeDisabled();
  });
});
