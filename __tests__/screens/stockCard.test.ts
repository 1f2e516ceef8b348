import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import { launchDetail, NEWER_STOCK_VALUES } from '../support/launchApp';
import { getButton, queryButton } from '../support/queries';
import {
  confirmRefill,
  finishTransitions,
  pressButton,
} from '../support/userActions';

describe('stock card', () => {
  test('Add to stock shows the status, the date and a toast', async () => {
    await launchDetail();

    await pressButton('Add to stock');

    expect(screen.getByText('On tap · 1')).toBeOnTheScreen();
    expect(screen.getByText('Changed Jan 10, 2027')).toBeOnTheScreen();
    expect(
      screen.getByText('Harbor Stout added to your stock'),
    ).toBeOnTheScreen();
  });

  test('Refill works shortly after Add to stock', async () => {
    await launchDetail();
    await pressButton('Add to stock');
    await finishTransitions();

    await pressButton('Refill');
    await confirmRefill(12);

    expect(screen.getByText('On tap · 12')).toBeOnTheScreen();
  });

  test('disables Mark empty for an empty entry', async () => {
    await launchDetail({}, { stock: [buildStockEntry({ quantity: 0 })] });

    expect(getButton('Mark empty')).toBeDisabled();
  });

  test('rolls a failed Add to stock back', async () => {
    const app = await launchDetail();
    app.storage.setItem.mockRejectedValue(new Error('Write failed'));

    await pressButton('Add to stock');

    expect(screen.getByText('Not in your stock')).toBeOnTheScreen();
  });

  test('refuses entry 1,001 with a message', async () => {
    const stock = Array.from({ length: 1000 }, (_, index) =>
      buildStockEntry({ beerId: `other-${index}` }),
    );
    await launchDetail({}, { stock });

    await pressButton('Add to stock');

    expect(
      screen.getByText(/^Your stock is full at 1,000 beers/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not in your stock')).toBeOnTheScreen();
  });

  test('offers no action while the stock cannot be read', async () => {
    await launchDetail({}, { storedValues: NEWER_STOCK_VALUES });

    expect(screen.getByText('Couldn’t load your stock')).toBeOnTheScreen();
    expect(queryButton('Add to stock')).not.toBeOnTheScreen();
  });
});
