import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import { getStockCardStatus } from '../support/detailCards';
import { launchApp, launchStock } from '../support/launchApp';
import {
  getButton,
  getHeading,
  getHeadingNames,
  queryButton,
} from '../support/queries';
import {
  chooseRowAction,
  clearCache,
  enterText,
  openItem,
  openTab,
  pressButton,
  pressCheckbox,
} from '../support/userActions';

const CUSTOM_ENTRY = buildStockEntry({
  beerId: 'custom:1',
  beerName: 'Home Brew',
  quantity: 24,
  details: {
    breweryName: 'Garage',
    style: 'Stout',
    abv: 5.45,
    ibu: 30,
    srm: 26,
  },
});

async function launchCustomDetail() {
  const app = await launchStock({ stock: [CUSTOM_ENTRY], records: [] });
  await openItem('Home Brew');
  return app;
}

describe('a custom beer', () => {
  test('has only the sections that its form can fill', async () => {
    await launchCustomDetail();

    expect(getHeadingNames()).toEqual(['Home Brew', 'About this style']);
  });

  test('shows its brewery and style as plain text', async () => {
    await launchCustomDetail();

    expect(queryButton(/Garage|Stout/)).not.toBeOnTheScreen();
  });

  test('is never requested, so never leaves the catalog', async () => {
    const app = await launchCustomDetail();

    expect(app.catalogApi.getBeer).not.toHaveBeenCalled();
    expect(screen.queryByText('No longer in catalog')).not.toBeOnTheScreen();
  });

  test('an edit starts from the stored values, unrounded', async () => {
    await launchCustomDetail();

    await pressButton('Edit beer');

    expect(screen.getByLabelText('ABV %')).toHaveDisplayValue('5.45');
    expect(screen.getByRole('radio', { name: 'SRM 26' })).toBeChecked();
  });

  test('an edit updates the detail and keeps the quantity', async () => {
    await launchCustomDetail();
    await pressButton('Edit beer');
    await enterText('Name', 'Batch 2');

    await pressButton('Save changes');

    expect(getHeading('Batch 2')).toBeOnTheScreen();
    expect(getStockCardStatus()).toBe('On tap, 24');
  });

  test('Remove keeps it among the favorites', async () => {
    await launchCustomDetail();
    await pressCheckbox('Favorite');
    await pressButton('Back');

    await chooseRowAction('Home Brew', 'Remove');
    await pressButton('Remove');
    await openTab('Catalog');
    await pressButton('Open My beers');

    expect(getButton(/^Home Brew, Garage/)).toBeOnTheScreen();
  });

  test('Remove warns that it is deleted when it has no note', async () => {
    await launchStock({ stock: [CUSTOM_ENTRY], records: [] });

    await chooseRowAction('Home Brew', 'Remove');

    expect(screen.getByText(/it will be deleted/)).toBeOnTheScreen();
  });

  test('survives Clear cache', async () => {
    const app = await launchApp({ stock: [CUSTOM_ENTRY] });

    await clearCache();
    await app.remountApp();
    await openTab('My stock');
    await openItem('Home Brew');

    expect(screen.getByText('Garage · Stout')).toBeOnTheScreen();
  });
});
