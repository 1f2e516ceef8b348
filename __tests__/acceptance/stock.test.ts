import { screen } from '@testing-library/react-native';

import { STOCK_KEY } from '../../src/storage/keys';
import { encodeStock } from '../../src/storage/userDataCollections';
import { DARK_COLORS } from '../../src/theme/colors';
import { pullToRefresh } from '../support/beerGrid';
import { buildStockEntry } from '../support/builders';
import {
  launchApp,
  launchDetail,
  launchFreshInstall,
  launchStock,
} from '../support/launchApp';
import {
  getHeading,
  getStockRowNames,
  getStockStatus,
  getTab,
} from '../support/queries';
import {
  chooseRowAction,
  clearCache,
  confirmRefill,
  openTab,
  pressButton,
  pressRadio,
} from '../support/userActions';

describe('acceptance: stock', () => {
  test('check 5: Add to stock lists the beer as on tap, quantity 1', async () => {
    await launchDetail();

    await pressButton('Add to stock');
    await pressButton('Back');
    await openTab('My stock');

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 1');
  });

  test('check 6: Mark empty moves the entry to the Empty filter', async () => {
    await launchStock();

    await chooseRowAction('Harbor Stout', 'Mark empty');
    expect(getStockRowNames()).toEqual([]);
    await pressRadio(/^Empty/);

    expect(getStockStatus('Harbor Stout')).toBe('Empty, quantity 0');
  });

  test('check 7: a refill of 6 puts an empty entry on tap, with a toast', async () => {
    await launchStock({ stock: [buildStockEntry({ quantity: 0 })] });
    await pressRadio(/^Empty/);

    await pressButton('Refill Harbor Stout');
    await confirmRefill(6);
    await pressRadio(/^On tap/);

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
    expect(
      screen.getByText('Harbor Stout refilled: 6 on tap'),
    ).toBeOnTheScreen();
  });

  test('check 10: a refresh and Clear cache leave the stock unchanged', async () => {
    const stock = [buildStockEntry({ quantity: 6 })];
    const app = await launchApp({ stock });
    app.catalog.records = [{ id: 'b1', name: 'Renamed Stout' }];

    await pullToRefresh();
    await clearCache();
    await openTab('My stock');

    expect(getStockStatus('Renamed Stout')).toBe('On tap, quantity 6');
    expect(app.storage.values.get(STOCK_KEY)).toBe(encodeStock(stock));
  });

  test('check 12: an empty stock offers a button to the Catalog', async () => {
    await launchFreshInstall();
    await pressButton('Continue');

    await openTab('My stock');
    expect(
      getHeading('Nothing tracked yet – add beers from their detail page'),
    ).toBeOnTheScreen();
    await pressButton('Go to Catalog');

    expect(getTab('Catalog')).toBeSelected();
  });
});

describe('acceptance: settings', () => {
  test('check 11: Dark and French apply at once and survive a relaunch', async () => {
    const darkText = { color: DARK_COLORS.onSurface };
    const app = await launchApp();
    await openTab('Settings');

    await pressRadio('Dark');
    await pressRadio('Français');
    expect(getHeading('Réglages')).toHaveStyle(darkText);
    await app.remountApp();

    expect(getHeading('Catalogue')).toHaveStyle(darkText);
  });
});
