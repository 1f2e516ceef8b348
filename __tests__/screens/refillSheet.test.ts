import { fireEventAsync, screen } from '@testing-library/react-native';

import { dragElement } from '../support/gestures';
import { launchStock } from '../support/launchApp';
import { getButton, getStockStatus, queryButton } from '../support/queries';
import {
  chooseRowAction,
  enterText,
  finishTransitions,
  pressButton,
  pressRadio,
  pressTwice,
} from '../support/userActions';

describe('Refill sheet', () => {
  const getQuantityField = () => screen.getByLabelText('Quantity');

  async function launchSheet() {
    const app = await launchStock();
    await chooseRowAction('Harbor Stout', 'Refill');
    return app;
  }

  test('starts at 1, which Confirm sets as the total', async () => {
    await launchSheet();

    await pressButton('Confirm');
    await finishTransitions();

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 1');
    expect(queryButton('Confirm')).not.toBeOnTheScreen();
  });

  test.each([
    ['5', 'Increase quantity', '6'],
    ['5', 'Decrease quantity', '4'],
    ['99', 'Increase quantity', '99'],
    ['1', 'Decrease quantity', '1'],
    ['100', 'Decrease quantity', '99'],
    ['', 'Increase quantity', '1'],
  ])('from "%s", %s gives %s', async (text, buttonName, expectedText) => {
    await launchSheet();
    await enterText('Quantity', text);

    await pressButton(buttonName);

    expect(getQuantityField()).toHaveDisplayValue(expectedText);
  });

  test('shows the current quantity, and that the default lowers it', async () => {
    await launchSheet();

    expect(screen.getByText(/^You have 6\./)).toBeOnTheScreen();
    expect(
      screen.getByText('This lowers your count from 6 to 1.'),
    ).toBeOnTheScreen();
  });

  test('has no warning for the current quantity', async () => {
    await launchSheet();

    await pressRadio('6');

    expect(screen.queryByText(/lowers your count/)).not.toBeOnTheScreen();
  });

  test('a pack size fills in the quantity', async () => {
    await launchSheet();

    await pressRadio('24');

    expect(getQuantityField()).toHaveDisplayValue('24');
  });

  test.each(['0', '100', '1,5', ''])('"%s" disables Confirm', async text => {
    await launchSheet();

    await enterText('Quantity', text);

    expect(getButton('Confirm')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 99',
    );
  });

  test('a double tap on Confirm writes once', async () => {
    const app = await launchSheet();

    await pressTwice(getButton('Confirm'));

    expect(app.storage.setItem).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the scrim', () => pressButton('Close')],
    [
      'VoiceOver on the scrim',
      () => fireEventAsync(getButton('Close'), 'accessibilityTap'),
    ],
    ['a drag down', () => dragElement({ translationY: 200 })],
  ])('%s closes it with no change', async (_name, closeSheet) => {
    await launchSheet();

    await closeSheet();
    await finishTransitions();

    expect(queryButton('Confirm')).not.toBeOnTheScreen();
    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
  });
});
