import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildStockEntry } from '../support/builders';
import { launchStock } from '../support/launchApp';
import { getHeading, getStockRowNames } from '../support/queries';
import {
  enterText,
  finishTransitions,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/userActions';

const STOCK = [
  { beerName: 'Amber', location: 'Cellar', drinkByDate: '2027-03-01' },
  { beerName: 'Tripel', location: 'Fridge', drinkByDate: '2027-01-20' },
  { beerName: 'Kriek', location: 'Cellar' },
  { beerName: 'Porter', quantity: 0 },
].map(fields =>
  buildStockEntry({ beerId: `custom:${fields.beerName}`, ...fields }),
);

const launchCellar = () => launchStock({ stock: STOCK });
const searchStock = text => enterText('Search your stock', text);

async function selectSort(name) {
  await pressButton('Sort your stock');
  await pressRadio(name);
  await finishTransitions();
}

describe('searching My stock', () => {
  test('filters the rows at each keystroke', async () => {
    await launchCellar();

    await searchStock('kri');

    expect(getStockRowNames()).toEqual(['Kriek']);
  });

  test('offers the matches of the other status', async () => {
    await launchCellar();
    await searchStock('porter');

    await pressButton('Show 1 empty beer');

    expect(getStockRowNames()).toEqual(['Porter']);
  });

  test('with no match, Clear search restores the rows', async () => {
    await launchCellar();
    await searchStock('Orval');
    expect(getHeading('No match here')).toBeOnTheScreen();

    await pressButton('Clear search');

    expect(getStockRowNames()).toEqual(['Kriek', 'Tripel', 'Amber']);
  });

  test('with no match, offers to add the typed beer', async () => {
    await launchCellar();
    await searchStock(' Orval ');

    await pressButton('Add this beer');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orval');
  });
});

describe('sorting My stock', () => {
  test('a selection closes the sheet', async () => {
    await launchCellar();

    await selectSort('Name');

    expect(screen.queryByText('Best rated')).not.toBeOnTheScreen();
  });

  test('the order survives a relaunch', async () => {
    const app = await launchCellar();
    await selectSort('Name');

    await app.remountApp();
    await openTab('My stock');

    expect(getStockRowNames()).toEqual(['Amber', 'Kriek', 'Tripel']);
  });
});

describe('the chips of My stock', () => {
  test.each([
    ['Cellar 2', ['Kriek', 'Amber']],
    ['Drink soon 1', ['Tripel']],
  ])('%s shows %j', async (chipName, expectedNames) => {
    await launchCellar();

    await pressCheckbox(chipName);

    expect(getStockRowNames()).toEqual(expectedNames);
  });

  test('a second press clears a chip', async () => {
    await launchCellar();
    await pressCheckbox('Cellar 2');

    await pressCheckbox('Cellar 2');

    expect(getStockRowNames()).toHaveLength(3);
  });

  test('another status clears the chips', async () => {
    await launchCellar();
    await pressCheckbox('Cellar 2');

    await pressRadio('Empty 1');

    expect(getStockRowNames()).toEqual(['Porter']);
  });

  test('Show all clears a chip whose last beer ran out', async () => {
    await launchCellar();
    await pressCheckbox('Fridge 1');
    await pressButton('Decrease Tripel by 1');

    await pressButton('Show all');

    expect(getStockRowNames()).toEqual(['Kriek', 'Amber']);
  });

  test('Drink soon follows the date after time in the background', async () => {
    await launchCellar();
    const listeners = jest.mocked(AppState.addEventListener).mock.calls;

    jest.setSystemTime(new Date(2027, 1, 15));
    await act(async () =>
      listeners.forEach(([, listener]) => listener('active')),
    );

    expect(
      screen.getByRole('checkbox', { name: 'Drink soon 2' }),
    ).toBeOnTheScreen();
  });
});
