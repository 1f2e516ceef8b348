import { screen } from '@testing-library/react-native';

import { buildNote } from '../support/builders';
import {
  GEUZE_DETAILS,
  GEUZE_ENTRY,
  launchCustomBeerForm,
} from '../support/customBeerForm';
import {
  getButton,
  getHeading,
  getStockRowNames,
  getStockStatus,
  queryButton,
  queryHeading,
} from '../support/queries';
import {
  enterText,
  finishTransitions,
  openItem,
  pickDate,
  pressButton,
} from '../support/userActions';

const DUPLICATE_TITLE = 'You already have this beer';

const getField = (label: string) => screen.getByLabelText(label);

describe('the same name, brewery and vintage', () => {
  async function enterDuplicate({ vintage = '2021', ...options } = {}) {
    await launchCustomBeerForm(options);
    await enterText('Name', ' oude  GEUZE');
    await enterText('Brewery', "Brasserie d'Ete");
    await enterText('Vintage', vintage);
    await enterText('Quantity', '2');
  }

  async function saveDuplicate(options = {}) {
    await enterDuplicate(options);
    await pressButton('Save');
  }

  async function chooseAction(label: string) {
    await pressButton(label);
    await finishTransitions();
  }

  test('can add to the existing quantity', async () => {
    await saveDuplicate();

    await chooseAction('Add 2 to it');

    expect(getStockStatus('Oude Geuze 2021')).toBe('On tap, quantity 5');
  });

  test.each([
    [3, null, 'Cellar · Drink by Oct 31, 2041'],
    [3, '2040-01-31', 'Cellar · Drink by Jan 31, 2040'],
    [0, '2020-01-31', 'Garage · Drink by Oct 31, 2041'],
  ])(
    'adding to %i with the drink-by date %s gives "%s"',
    async (quantity, drinkByDate, expectedText) => {
      const status = quantity > 0 ? 'on_tap' : 'empty';
      await enterDuplicate({
        stock: [{ ...GEUZE_ENTRY, quantity, status, drinkByDate }],
      });
      await enterText('Location', 'Garage');
      await pickDate('Drink by', '2041-10-31');
      await pressButton('Save');

      await chooseAction('Add 2 to it');
      await openItem('Oude Geuze 2021');

      expect(getButton(expectedText)).toBeOnTheScreen();
    },
  );

  test('names the vintage of a tasted beer that it stocks', async () => {
    const beer = { id: 'custom:1', name: 'Oude Geuze', ...GEUZE_DETAILS };
    await saveDuplicate({ stock: [], notes: [buildNote({ beer, rating: 4 })] });

    await chooseAction('Add 2 to it');

    expect(
      screen.getByText('Oude Geuze 2021 added to your stock'),
    ).toBeOnTheScreen();
  });

  test('can stock a beer that was only tasted', async () => {
    const beer = { id: 'custom:1', name: 'Oude Geuze', ...GEUZE_DETAILS };
    await saveDuplicate({ stock: [], notes: [buildNote({ beer, rating: 4 })] });

    await chooseAction('Add 2 to it');

    expect(getStockStatus('Oude Geuze 2021')).toBe('On tap, quantity 2');
  });

  test('offers no addition beyond 99', async () => {
    await saveDuplicate({ stock: [{ ...GEUZE_ENTRY, quantity: 98 }] });

    expect(getHeading(DUPLICATE_TITLE)).toBeOnTheScreen();
    expect(queryButton(/to it$/)).not.toBeOnTheScreen();
  });

  test('can be saved as a second beer', async () => {
    await saveDuplicate();

    await chooseAction('Save a second one');

    expect(getStockRowNames()).toEqual(['oude GEUZE 2021', 'Oude Geuze 2021']);
  });

  test('can open the existing beer, and return to the typed text', async () => {
    await saveDuplicate();

    await chooseAction('Open it');
    expect(getHeading('Oude Geuze 2021')).toBeOnTheScreen();
    await pressButton('Back');

    expect(getField('Name')).toHaveDisplayValue(' oude  GEUZE');
  });

  test('does not apply to another vintage', async () => {
    await saveDuplicate({ vintage: '2022' });

    expect(queryHeading(DUPLICATE_TITLE)).not.toBeOnTheScreen();
    expect(getStockRowNames()).toHaveLength(2);
  });
});
