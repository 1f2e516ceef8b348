import { buildBeers } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { getButton, getCardNames, getNames } from '../support/queries';
import {
  finishTransitions,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchCatalog,
} from '../support/userActions';

async function applyFilters(choose: () => Promise<void>) {
  await pressButton(/^Sort and filter/);
  await choose();
  await pressButton('Show beers');
  await finishTransitions();
}

describe('sort and filter', () => {
  const records = [
    { id: 'b1', name: 'Mild Ale', abv: 3, ibu: 20, srm: 25, releaseYear: 2001 },
    { id: 'b2', name: 'Blank Ale' },
    { id: 'b3', name: 'Tripel', abv: 9, ibu: 30, srm: 5, releaseYear: 2020 },
    { id: 'b4', name: 'Old Ale', abv: 8, ibu: 60, srm: 15, releaseYear: 1990 },
  ];

  test.each([
    ['Name', ['Blank Ale', 'Mild Ale', 'Old Ale', 'Tripel']],
    ['Strongest', ['Tripel', 'Old Ale', 'Mild Ale', 'Blank Ale']],
    ['Lightest', ['Mild Ale', 'Old Ale', 'Tripel', 'Blank Ale']],
    ['Newest', ['Tripel', 'Mild Ale', 'Old Ale', 'Blank Ale']],
  ])('%s orders the list', async (sort, expectedNames) => {
    await launchApp({ records });

    await applyFilters(() => pressRadio(sort));

    expect(getCardNames()).toEqual(expectedNames);
  });

  test.each([
    ['Under 4.5%', ['Mild Ale']],
    ['Bitter', ['Old Ale']],
    ['Pale', ['Tripel']],
  ])('%s narrows the list', async (range, expectedNames) => {
    await launchApp({ records });

    await applyFilters(() => pressCheckbox(range));

    expect(getCardNames()).toEqual(expectedNames);
  });

  test('covers beers beyond the loaded page', async () => {
    await launchApp({ records: buildBeers(26, index => ({ abv: index })) });

    await applyFilters(() => pressRadio('Strongest'));

    expect(getCardNames()[0]).toBe('Beer 26');
  });

  test('opening the sheet saves the whole catalog for offline use', async () => {
    const app = await launchApp({
      records: buildBeers(26, index => ({ abv: index })),
    });
    await pressButton('Sort and filter');
    await app.setOffline(true);

    await pressRadio('Strongest');
    await pressButton('Show beers');
    await finishTransitions();

    expect(getCardNames()[0]).toBe('Beer 26');
  });

  test('combines with search', async () => {
    await launchApp({ records });

    await searchCatalog('ale');
    await applyFilters(() => pressCheckbox('Over 7%'));

    expect(getCardNames()).toEqual(['Old Ale']);
  });

  test('runs over the cache offline', async () => {
    const app = await launchApp({ records });
    await app.setOffline(true);

    await applyFilters(() => pressCheckbox('Over 7%'));

    expect(getCardNames()).toEqual(['Tripel', 'Old Ale']);
    expect(app.getRequestCount()).toBe(1);
  });

  test('the button counts the active filters', async () => {
    await launchApp({ records });

    await applyFilters(() => pressCheckbox('Over 7%'));
    await applyFilters(() => pressRadio('Name'));

    expect(getButton('Sort and filter, 2 active')).toBeOnTheScreen();
  });

  test('the empty state offers Reset', async () => {
    await launchApp({ records });
    await applyFilters(() => pressCheckbox('4.5–7%'));

    await pressButton('Reset');

    expect(getCardNames()).toEqual(getNames(records));
  });

  test('Reset in the sheet applies without Show beers', async () => {
    await launchApp({ records });
    await applyFilters(() => pressCheckbox('Over 7%'));
    await pressButton(/^Sort and filter/);

    await pressButton('Reset');
    await pressButton('Close');
    await finishTransitions();

    expect(getCardNames()).toEqual(getNames(records));
  });

  test('closing the sheet discards the choices', async () => {
    await launchApp({ records });
    await pressButton('Sort and filter');
    await pressCheckbox('Over 7%');

    await pressButton('Close');
    await finishTransitions();

    expect(getCardNames()).toEqual(getNames(records));
  });
});
