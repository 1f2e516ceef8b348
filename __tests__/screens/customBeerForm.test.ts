import { screen } from '@testing-library/react-native';

import { launchCustomBeerForm } from '../support/customBeerForm';
import { getRatingText, pressStar } from '../support/detailCards';
import { getButton, getHeading, getStockRowNames } from '../support/queries';
import {
  enterText,
  openItem,
  pickDate,
  pressButton,
  pressRadio,
} from '../support/userActions';

const getField = (label: string) => screen.getByLabelText(label);

describe('I have it', () => {
  test('stores the vintage, the location and the drink-by date', async () => {
    await launchCustomBeerForm();
    await enterText('Vintage', '2023');
    await enterText('Location', 'Garage');
    await pickDate('Drink by', '2041-10-31');

    await pressButton('Save');
    await openItem('Kriek 2023');

    expect(getButton('Garage · Drink by Oct 31, 2041')).toBeOnTheScreen();
  });

  test('the stepper changes the quantity', async () => {
    await launchCustomBeerForm();

    await pressButton('Increase quantity');

    expect(getField('Quantity')).toHaveDisplayValue('2');
  });

  test('preselects the typical color of the style', async () => {
    await launchCustomBeerForm();

    await enterText('Style', 'Stout');

    expect(screen.getByRole('radio', { name: 'SRM 40' })).toBeChecked();
  });

  test('suggests an earlier brewery, whatever the accents', async () => {
    await launchCustomBeerForm();
    await enterText('Brewery', 'ete');

    await pressButton('Brasserie d’Été');

    expect(getField('Brewery')).toHaveDisplayValue('Brasserie d’Été');
  });

  test('saves a brewery and a location in their earlier spelling', async () => {
    await launchCustomBeerForm();
    await enterText('Brewery', "brasserie d'ete");
    await enterText('Location', 'CELLAR');

    await pressButton('Save');
    await openItem('Kriek');

    expect(screen.getByText('Brasserie d’Été')).toBeOnTheScreen();
    expect(getButton('Cellar')).toBeOnTheScreen();
  });

  test('labels the Next button that iOS adds to a number pad', async () => {
    await launchCustomBeerForm();

    expect(getField('IBU')).toHaveProp('inputAccessoryViewButtonLabel', 'Next');
  });
});

describe('I tasted it', () => {
  async function launchTastingForm() {
    await launchCustomBeerForm();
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
    await launchCustomBeerForm();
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
    await launchCustomBeerForm({ stock: [] });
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
    const app = await launchCustomBeerForm();
    app.storage.setItem.mockRejectedValueOnce(new Error('Write failed'));

    await pressButton('Save and add another');

    expect(getField('Name')).toHaveDisplayValue('Kriek');
  });
});
