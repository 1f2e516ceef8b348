import { screen } from '@testing-library/react-native';

import { getStockCardStatus } from '../support/detailCards';
import { launchApp, launchStock } from '../support/launchApp';
import {
  getButton,
  getFieldNames,
  getHeading,
  getStockRowNames,
  getStockStatus,
  queryHeading,
} from '../support/queries';
import {
  enterText,
  openItem,
  openTab,
  pressButton,
  pressRadio,
  pressTwice,
  searchCatalog,
} from '../support/userActions';

const SAVE_BUTTON = 'Save';
const DISCARD_TITLE = 'Discard your changes?';

async function launchForm() {
  const app = await launchStock({ stock: [], records: [] });
  await pressButton('Add your own beer');
  await enterText('Name', 'Home Brew');
  return app;
}

describe('Add your own beer', () => {
  test('needs only a name, and returns to My stock', async () => {
    await launchForm();

    await pressButton(SAVE_BUTTON);

    expect(getStockStatus('Home Brew')).toBe('On tap, quantity 1');
  });

  test('stores every field across a relaunch', async () => {
    const app = await launchForm();
    await enterText('Brewery', 'Garage');
    await enterText('Style', 'Stout');
    await enterText('ABV %', ' 5,4 % ');
    await enterText('IBU', '30');
    await enterText('Quantity', '24');
    await pressRadio('SRM 26');

    await pressButton(SAVE_BUTTON);
    await app.remountApp();
    await openTab('My stock');
    await openItem('Home Brew');

    expect(getFieldNames()).toEqual([
      'ABV, 5.4%',
      'IBU, 30',
      'SRM, 26, 51\u00a0EBC',
    ]);
    expect(screen.getByText('Garage · Stout')).toBeOnTheScreen();
    expect(getStockCardStatus()).toBe('On tap, 24');
  });

  test.each([
    ['Name', ' ', 'Enter a name'],
    ['Name', 'x'.repeat(121), 'Use 120 characters or fewer'],
    ['ABV %', '101', 'Enter a number from 0 to 100'],
    ['IBU', 'many', 'Enter a number from 0 to 1000'],
    ['Vintage', '21', 'Enter a year from 1800 to 2100'],
    ['Quantity', '0', 'Enter a whole number from 1 to 99'],
  ])(
    '%s "%s" stays in its field, with a message',
    async (label, text, message) => {
      await launchForm();
      await enterText(label, text);

      await pressButton(SAVE_BUTTON);

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.getByLabelText(label)).toHaveProp('value', text);
    },
  );

  test('a corrected field loses its message', async () => {
    await launchForm();
    await enterText('ABV %', '101');
    await pressButton(SAVE_BUTTON);

    await enterText('ABV %', '10');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('suggests styles from the guide', async () => {
    await launchForm();
    await enterText('Style', 'sto');

    await pressButton('Stout');

    expect(screen.getByLabelText('Style')).toHaveDisplayValue('Stout');
  });

  test('a double tap on Save adds one entry', async () => {
    await launchForm();

    await pressTwice(getButton(SAVE_BUTTON));

    expect(getStockRowNames()).toEqual(['Home Brew']);
  });

  test('keeps the form after a failed write, for another try', async () => {
    const app = await launchForm();
    app.storage.setItem.mockRejectedValueOnce(new Error('Write failed'));

    await pressButton(SAVE_BUTTON);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    await pressButton(SAVE_BUTTON);

    expect(getStockRowNames()).toEqual(['Home Brew']);
  });

  test('"No beers match" offers it, with the search text as the name', async () => {
    await launchApp();
    await searchCatalog(' Home  Brew ');

    await pressButton('Add your own beer');
    await pressButton(SAVE_BUTTON);

    expect(getStockRowNames()).toEqual(['Home Brew']);
  });

  test.each([
    ['Discard', 'My stock'],
    ['Keep editing', 'Add your own beer'],
  ])(
    'leaving a changed form asks first, and %s shows %s',
    async (answer, title) => {
      await launchForm();

      await pressButton('Back');
      await pressButton(answer);

      expect(getHeading(title)).toBeOnTheScreen();
      expect(queryHeading(DISCARD_TITLE)).not.toBeOnTheScreen();
    },
  );

  test('leaving an unchanged form does not ask', async () => {
    await launchForm();
    await enterText('Name', '');

    await pressButton('Back');

    expect(getHeading('My stock')).toBeOnTheScreen();
  });
});
