import { screen } from '@testing-library/react-native';

import { buildNote, buildStockEntry } from '../support/builders';
import { launchStock } from '../support/launchApp';
import { getButton, getHeading, getListItem } from '../support/queries';
import { pressButton, pressRadio } from '../support/userActions';

/** Opens My stock with one custom beer. The current date is 2027-01-10. */
function launchRow(entryFields = {}, rating = null) {
  const entry = buildStockEntry({
    beerId: 'custom:1',
    beerName: 'Oude Geuze',
    details: { breweryName: 'Vallon', style: 'Gueuze', abv: 7, vintage: 2021 },
    ...entryFields,
  });
  const notes = rating ? [buildNote({ beer: { id: 'custom:1' }, rating })] : [];
  return launchStock({ stock: [entry], notes });
}

const getRow = () => screen.getByTestId('stock-row');

describe('a stock row', () => {
  test('shows the vintage, brewery, style and ABV', async () => {
    await launchRow();

    expect(getRow()).toHaveTextContent(
      /Oude Geuze 2021.*Vallon ·.*Gueuze · 7\.0%/,
    );
  });

  test('does not repeat a vintage that the name contains', async () => {
    await launchRow({ beerName: 'Geuze 2021' });

    expect(getListItem('Geuze 2021')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-24', /Drink by Jan 24.*4\.25On tap/],
    ['2027-01-09', /Was due Jan 9.*4\.25On tap/],
    ['2027-06-01', /7\.0%4\.25.*CellarOn tap/],
  ])('due on %s, shows two badges: %s', async (drinkByDate, expectedText) => {
    await launchRow({ drinkByDate, location: 'Cellar' }, 4.25);

    expect(getRow()).toHaveTextContent(expectedText);
  });

  test('gives a screen reader every detail', async () => {
    await launchRow({ drinkByDate: '2027-01-24', location: 'Cellar' }, 4.25);

    expect(getListItem('Oude Geuze 2021')).toHaveAccessibleName(
      /, On tap, quantity 1, Vallon · Gueuze · 7\.0%, Drink by Jan 24, rated 4\.25 out of 5, Cellar, Changed Jan/,
    );
  });

  test('disables plus at 99', async () => {
    await launchRow({ quantity: 99 });

    expect(getButton('Increase Oude Geuze 2021 by 1')).toBeDisabled();
  });

  test('offers Refill when it is empty', async () => {
    await launchRow({ quantity: 0 });
    await pressRadio('Empty 1');

    await pressButton('Refill Oude Geuze 2021');

    expect(getHeading('Refill Oude Geuze 2021')).toBeOnTheScreen();
    expect(screen.getByText(/^You have none left/)).toBeOnTheScreen();
  });
});
