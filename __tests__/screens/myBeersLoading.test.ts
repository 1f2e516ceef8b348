import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import { installApp, NEWER_STOCK_VALUES } from '../support/launchApp';
import { getSegment, launchMyBeers, NOTES } from '../support/myBeers';
import {
  getButton,
  getCompactRowNames,
  getHeading,
  querySpinner,
} from '../support/queries';
import { advanceTime, pressButton, resolveAfter } from '../support/userActions';

describe('loading My beers', () => {
  test('shows a skeleton and no count until the notes are read', async () => {
    const app = installApp({ stock: [buildStockEntry()] });
    // The cache's keys are listed first, and then the notes.
    app.storage.getAllKeys
      .mockResolvedValueOnce([])
      .mockImplementationOnce(resolveAfter(1000, []));
    await app.mountApp();
    await pressButton('Open My beers');
    expect(querySpinner()).toBeOnTheScreen();
    expect(getSegment('All')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(getCompactRowNames()).toEqual(['Harbor Stout']);
  });

  test('has its rows when the notes arrive behind another screen', async () => {
    const app = installApp({ stock: [buildStockEntry()] });
    app.storage.getAllKeys
      .mockResolvedValueOnce([])
      .mockImplementationOnce(resolveAfter(5000, []));
    await app.mountApp();
    await pressButton('Open My beers');
    await pressButton('Add a beer you tasted');

    await advanceTime(5000);

    // A back gesture reveals the screen before it has the focus.
    expect(
      screen.queryByText('No beers yet', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('Retry reads the notes after a failure', async () => {
    const app = installApp({ notes: NOTES });
    app.storage.getAllKeys
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new Error('Read failed'));
    await app.mountApp();
    await pressButton('Open My beers');
    expect(getHeading('Couldn’t load your notes')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getCompactRowNames()).toHaveLength(NOTES.length);
  });

  test('lists the notes and says so when the stock is unreadable', async () => {
    await launchMyBeers({ storedValues: NEWER_STOCK_VALUES });

    expect(screen.getByText('Couldn’t load your stock')).toBeOnTheScreen();
    expect(getButton(/^Tripel/)).toBeOnTheScreen();
  });
});
