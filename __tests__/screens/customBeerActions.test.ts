import { screen } from '@testing-library/react-native';

import { buildNote, buildStockEntry } from '../support/builders';
import { launchStock } from '../support/launchApp';
import { getHeading, getStockRowNames, queryHeading } from '../support/queries';
import {
  enterText,
  finishTransitions,
  openItem,
  pressButton,
} from '../support/userActions';

const BEER = { id: 'custom:1', name: 'Oude Geuze' };
const ENTRY = buildStockEntry({
  beerId: BEER.id,
  beerName: BEER.name,
  location: 'Cellar',
  details: { breweryName: 'Vallon', style: 'Gueuze', abv: 7, vintage: 2021 },
});

async function launchCustomDetail(options = {}) {
  const app = await launchStock({ stock: [ENTRY], records: [], ...options });
  await openItem('Oude Geuze 2021');
  return app;
}

async function deleteBeer() {
  await pressButton('Delete beer');
  await pressButton('Delete');
}

describe('Add another vintage', () => {
  test.each([
    ['Name', 'Oude Geuze'],
    ['Brewery', 'Vallon'],
    ['ABV %', '7'],
    ['Location', 'Cellar'],
    ['Vintage', ''],
  ])('prefills %s with "%s"', async (label, expectedText) => {
    await launchCustomDetail();

    await pressButton('Add another vintage');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  test('saves a second beer', async () => {
    await launchCustomDetail();
    await pressButton('Add another vintage');
    await enterText('Vintage', '2022');

    await pressButton('Save');

    expect(getStockRowNames()).toEqual(['Oude Geuze 2022', 'Oude Geuze 2021']);
  });
});

describe('Delete', () => {
  test('removes the entry and the note', async () => {
    const notes = [buildNote({ beer: BEER, rating: 4 })];
    const app = await launchCustomDetail({ notes });

    await deleteBeer();

    expect(getHeading(/^Nothing tracked yet/)).toBeOnTheScreen();
    expect([...app.storage.values.values()].join()).not.toContain(BEER.id);
  });

  test('Cancel keeps the beer', async () => {
    await launchCustomDetail();
    await pressButton('Delete beer');

    await pressButton('Cancel');

    expect(getHeading('Oude Geuze 2021')).toBeOnTheScreen();
  });

  test('a failed write keeps the detail, with a message', async () => {
    const app = await launchCustomDetail();
    app.storage.removeItem.mockRejectedValue(new Error('Write failed'));

    await deleteBeer();

    expect(getHeading('Oude Geuze 2021')).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test('a detail lower in the stack reports the deletion', async () => {
    await launchCustomDetail();
    await pressButton('Add another vintage');
    await enterText('Vintage', '2021');
    await pressButton('Save');
    await pressButton('Open it');
    await finishTransitions();

    await deleteBeer();
    await pressButton('Back');
    await pressButton('Discard');

    expect(getHeading('This beer was deleted')).toBeOnTheScreen();
  });
});

describe('Similar beers of a custom beer', () => {
  test.each([
    [{ abv: 7, vintage: 2021 }, true],
    [{ vintage: 2021 }, false],
  ])('with the details %j, is shown: %s', async (details, isShown) => {
    const stock = [
      buildStockEntry({ beerId: BEER.id, beerName: BEER.name, details }),
    ];

    await launchCustomDetail({ stock, records: undefined });

    expect(queryHeading('Similar beers') !== null).toBe(isShown);
  });
});
