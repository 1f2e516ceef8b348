import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import { getStockCardStatus } from '../support/detailCards';
import { launchDetail, NEWER_STOCK_VALUES } from '../support/launchApp';
import { getButton, getHeading, queryButton } from '../support/queries';
import {
  confirmRefill,
  enterText,
  finishTransitions,
  openItem,
  pickDate,
  pressButton,
} from '../support/userActions';

describe('stock card', () => {
  test('Add to stock shows the status, the date and a toast', async () => {
    await launchDetail();

    await pressButton('Add to stock');

    expect(getStockCardStatus()).toBe('On tap, 1');
    expect(screen.getByText('Changed Jan 10')).toBeOnTheScreen();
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

    expect(getStockCardStatus()).toBe('On tap, 12');
  });

  test.each([
    ['Increase', 'On tap, 7'],
    ['Decrease', 'On tap, 5'],
  ])('%s changes 6 to "%s"', async (action, expectedStatus) => {
    await launchDetail({}, { stock: [buildStockEntry({ quantity: 6 })] });

    await pressButton(`${action} Harbor Stout by 1`);

    expect(getStockCardStatus()).toBe(expectedStatus);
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

describe('location and drink-by date', () => {
  async function launchCellarForm(entryFields = {}, otherEntries = []) {
    const stock = [buildStockEntry(entryFields), ...otherEntries];
    const app = await launchDetail({}, { stock });
    await pressButton(/^(Add location|Cellar)/);
    return app;
  }

  test('are stored for a catalog beer', async () => {
    const app = await launchCellarForm();
    await enterText('Location', ' Cellar ');
    await pickDate('Drink by', '2041-10-31');

    await pressButton('Save changes');
    await app.remountApp();
    await openItem('Harbor Stout');

    expect(getButton('Cellar · Drink by Oct 31, 2041')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await launchCellarForm({ location: 'Cellar', drinkByDate: '2041-10-31' });
    await enterText('Location', '');
    await pressButton('Clear date: Drink by');

    await pressButton('Save changes');

    expect(getButton('Add location or drink-by date')).toBeOnTheScreen();
  });

  test('offer the locations of other beers', async () => {
    await launchCellarForm({}, [
      buildStockEntry({ beerId: 'custom:1', location: 'Garage' }),
    ]);

    await pressButton('Garage');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Garage');
  });

  test('refuse a location of 61 characters', async () => {
    await launchCellarForm();
    await enterText('Location', 'x'.repeat(61));

    await pressButton('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 60 characters or fewer',
    );
  });

  test('are discarded only after a confirmation', async () => {
    await launchCellarForm();
    await enterText('Location', 'Garage');

    await pressButton('Back');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
