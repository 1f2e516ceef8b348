import { screen } from '@testing-library/react-native';

import { buildNote, buildStockEntry } from '../support/builders';
import { getRatingText, pressStar } from '../support/detailCards';
import { launchStock } from '../support/launchApp';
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
  pressRadio,
} from '../support/userActions';

const DUPLICATE_TITLE = 'You already have this beer';
const GEUZE_DETAILS = { breweryName: 'Brasserie d’Été', vintage: 2021 };
const GEUZE_ENTRY = buildStockEntry({
  beerId: 'custom:1',
  beerName: 'Oude Geuze',
  quantity: 3,
  location: 'Cellar',
  details: GEUZE_DETAILS,
});

const getField = (label: string) => screen.getByLabelText(label);

async function launchForm(options = {}) {
  const app = await launchStock({
    stock: [GEUZE_ENTRY],
    records: [],
    ...options,
  });
  await pressButton('Add your own beer');
  await enterText('Name', 'Kriek');
  return app;
}

describe('I have it', () => {
  test('stores the vintage, the location and the drink-by date', async () => {
    await launchForm();
    await enterText('Vintage', '2023');
    await enterText('Location', 'Garage');
    await pickDate('Drink by', '2041-10-31');

    await pressButton('Save');
    await openItem('Kriek 2023');

    expect(getButton('Garage · Drink by Oct 31, 2041')).toBeOnTheScreen();
  });

  test('the stepper changes the quantity', async () => {
    await launchForm();

    await pressButton('Increase quantity');

    expect(getField('Quantity')).toHaveDisplayValue('2');
  });

  test('preselects the typical color of the style', async () => {
    await launchForm();

    await enterText('Style', 'Stout');

    expect(screen.getByRole('radio', { name: 'SRM 40' })).toBeChecked();
  });

  test('suggests an earlier brewery, whatever the accents', async () => {
    await launchForm();
    await enterText('Brewery', 'ete');

    await pressButton('Brasserie d’Été');

    expect(getField('Brewery')).toHaveDisplayValue('Brasserie d’Été');
  });

  test('saves a brewery and a location in their earlier spelling', async () => {
    await launchForm();
    await enterText('Brewery', "brasserie d'ete");
    await enterText('Location', 'CELLAR');

    await pressButton('Save');
    await openItem('Kriek');

    expect(screen.getByText('Brasserie d’Été')).toBeOnTheScreen();
    expect(getButton('Cellar')).toBeOnTheScreen();
  });

  test('labels the Next button that iOS adds to a number pad', async () => {
    await launchForm();

    expect(getField('IBU')).toHaveProp('inputAccessoryViewButtonLabel', 'Next');
  });
});

describe('I tasted it', () => {
  async function launchTastingForm() {
    await launchForm();
    await pressRadio('I tasted it');
  }

  test('stores the rating and today’s date, and no stock entry', async () => {
    await launchTastingForm();
    await pressStar(4);

    await pressButton('Save');
    await openItem('Kriek');

    expect(getRatingText()).toBe('4 out of 5');
    expect(screen.getByText('Tasted Jan 10')).toBeOnTheScreen();
    expect(getButton('Add to stock')).toBeOnTheScreen();
  });

  test('needs a rating or a date', async () => {
    await launchTastingForm();
    await pressButton('Clear date: Tasted on');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give it a rating or a date',
    );
  });

  test('switching back keeps the stock fields', async () => {
    await launchForm();
    await enterText('Quantity', '24');

    await pressRadio('I tasted it');
    await pressRadio('I have it');

    expect(getField('Quantity')).toHaveDisplayValue('24');
  });

  test('is not a change that needs a confirmation to discard', async () => {
    await launchTastingForm();
    await enterText('Name', '');

    await pressButton('Back');

    expect(getHeading('My stock')).toBeOnTheScreen();
  });
});

describe('Save and add another', () => {
  async function launchAndSaveFirstBeer() {
    await launchForm({ stock: [] });
    await enterText('Brewery', 'Vallon');
    await enterText('Vintage', '2023');
    await enterText('Quantity', '6');
    await enterText('Location', 'Garage');
    await pressButton('Save and add another');
  }

  test.each([
    ['Name', ''],
    ['Vintage', ''],
    ['Quantity', '1'],
    ['Brewery', 'Vallon'],
    ['Location', 'Garage'],
  ])('leaves %s as "%s"', async (label, expectedText) => {
    await launchAndSaveFirstBeer();

    expect(getField(label)).toHaveDisplayValue(expectedText);
  });

  test.each(['Save', 'Back'])(
    '%s then leaves the untouched form',
    async label => {
      await launchAndSaveFirstBeer();

      await pressButton(label);

      expect(getStockRowNames()).toEqual(['Kriek 2023']);
    },
  );

  test('keeps the fields after a failed write', async () => {
    const app = await launchForm();
    app.storage.setItem.mockRejectedValueOnce(new Error('Write failed'));

    await pressButton('Save and add another');

    expect(getField('Name')).toHaveDisplayValue('Kriek');
  });
});

describe('the same name, brewery and vintage', () => {
  async function enterDuplicate({ vintage = '2021', ...options } = {}) {
    await launchForm(options);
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
