import { STOCK_SORTS } from '../../../src/domain/settings';
import { getDrinkByStatus } from '../../../src/domain/userData/drinkByStatus';
import {
  filterStock,
  NO_CHIP_SELECTION,
} from '../../../src/domain/userData/stockFilter';
import { createStockSorter } from '../../../src/domain/userData/stockSort';
import { createUserBeer } from '../../../src/domain/userData/userBeer';
import { buildNote, buildStockEntry } from '../../support/builders';

const CURRENT_DATE = '2027-01-10';

function buildStockBeer(beerName, { note, ...fields } = {}) {
  const entry = buildStockEntry({ beerId: 'custom:1', beerName, ...fields });
  return createUserBeer({ entry, note: note && buildNote(note) }, false);
}

const getNames = items => items.map(item => item.beer.name);
const changeEntry = (item, fields) => ({
  ...item,
  entry: { ...item.entry, ...fields },
});

function applyFilter(beers, fields = {}) {
  const filter = { ...NO_CHIP_SELECTION, status: 'on_tap', searchText: '' };
  return filterStock(beers, { ...filter, ...fields }, CURRENT_DATE);
}

const ELAN = buildStockBeer('Élan', {
  details: { breweryName: 'Vallon', style: 'Gueuze', abv: 7, vintage: 2021 },
  location: 'Cave à vin',
  drinkByDate: '2027-01-20',
  note: { rating: 3, text: 'Lemon peel' },
});
const ZENITH = buildStockBeer('Zenith', {
  details: { breweryName: 'Anvil', abv: 12 },
  location: 'CAVE A VIN',
  drinkByDate: '2030-01-01',
  note: { rating: 4.25 },
});
const AMBER = buildStockBeer('amber');
const BEERS = [ELAN, ZENITH, AMBER];

describe('createStockSorter', () => {
  test.each([
    ['recentlyAdded', ['amber', 'Zenith', 'Élan']],
    ['drinkFirst', ['Élan', 'Zenith', 'amber']],
    ['name', ['amber', 'Élan', 'Zenith']],
    ['brewery', ['Zenith', 'Élan', 'amber']],
    ['bestRated', ['Zenith', 'Élan', 'amber']],
    ['strongest', ['Zenith', 'Élan', 'amber']],
  ])('%s gives %j', (sort, expectedNames) => {
    expect(getNames(createStockSorter(sort)(BEERS))).toEqual(expectedNames);
  });

  test('recentlyAdded orders by createdAt and not by updatedAt', () => {
    const olderBeer = buildStockBeer('Older', {
      createdAt: '2026-01-01T00:00:00.000Z',
      updatedAt: '2028-01-01T00:00:00.000Z',
    });

    const sortedBeers = createStockSorter('recentlyAdded')([AMBER, olderBeer]);

    expect(sortedBeers).toEqual([AMBER, olderBeer]);
  });

  test('orders the vintages of one name from the oldest', () => {
    const beers = [2019, 2023, 2021].map(vintage =>
      buildStockBeer('Geuze', { details: { vintage } }),
    );

    const sortedBeers = createStockSorter('name')(beers);

    expect(sortedBeers.map(({ beer }) => beer.vintage)).toEqual([
      2019, 2021, 2023,
    ]);
  });

  test.each(STOCK_SORTS)('%s keeps a changed quantity in position', sort => {
    const sortBeers = createStockSorter(sort);
    const expectedIndex = sortBeers(BEERS).indexOf(ELAN);
    const changedItem = changeEntry(ELAN, { quantity: 9 });

    const sortedBeers = sortBeers([changedItem, ZENITH, AMBER]);

    expect(sortedBeers.indexOf(changedItem)).toBe(expectedIndex);
  });

  test.each([
    ['drinkFirst', changeEntry(AMBER, { drinkByDate: '2027-01-01' })],
    ['bestRated', { ...AMBER, note: buildNote({ rating: 5 }) }],
    ['strongest', { ...AMBER, beer: { ...AMBER.beer, abv: 15 } }],
  ])('%s sorts again when its field changes', (sort, changedItem) => {
    const sortBeers = createStockSorter(sort);
    sortBeers(BEERS);

    expect(sortBeers([ELAN, ZENITH, changedItem])[0]).toBe(changedItem);
  });
});

describe('filterStock', () => {
  test.each(['ELAN', 'vallon', 'gueuze', '2021', 'lemon', 'cave 2021 vallon'])(
    '"%s" matches one beer',
    searchText => {
      expect(applyFilter(BEERS, { searchText }).rows).toEqual([ELAN]);
    },
  );

  test('counts locations without regard to case or accents', () => {
    expect(applyFilter(BEERS).chips.locations).toEqual([
      { name: 'Cave à vin', count: 2, isSelected: false },
    ]);
  });

  test('a location matches each of its spellings', () => {
    const { rows } = applyFilter(BEERS, { location: 'Cave à vin' });

    expect(rows).toEqual([ELAN, ZENITH]);
  });

  test('a location counts only what Drink soon leaves', () => {
    const { chips } = applyFilter(BEERS, { isDrinkSoon: true });

    expect(chips.locations).toMatchObject([{ count: 1 }]);
  });

  test('keeps the chips, at 0, while the search excludes their beers', () => {
    expect(applyFilter(BEERS, { searchText: 'amber' }).chips).toMatchObject({
      drinkSoonCount: 0,
      locations: [{ count: 0 }],
    });
  });

  test('has no Drink soon chip when no beer is due', () => {
    expect(applyFilter([ZENITH]).chips.drinkSoonCount).toBeNull();
  });
});

describe('getDrinkByStatus', () => {
  test.each([
    ['2027-01-09', 1, 'past'],
    ['2027-01-10', 1, 'soon'],
    ['2027-02-09', 1, 'soon'],
    ['2027-02-10', 1, null],
    ['2027-01-10', 0, null],
    [null, 1, null],
  ])('%s at quantity %d is %s', (drinkByDate, quantity, expectedStatus) => {
    const entry = buildStockEntry({ drinkByDate, quantity });

    expect(getDrinkByStatus(entry, CURRENT_DATE)).toBe(expectedStatus);
  });
});
