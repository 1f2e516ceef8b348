import {
  createStockEntry,
  decrementEntry,
  incrementEntry,
  markEntryEmpty,
  refillEntry,
} from '../../../src/domain/userData/stock';
import { buildBeer, buildStockEntry, TIMESTAMP } from '../../support/builders';

const updatedAt = '2027-02-01T08:00:00.000Z';
const lastConsumedDate = '2027-02-01';

describe('createStockEntry', () => {
  test('starts on tap at 1, with a copy of the beer', () => {
    const imageUrl = 'https://images.example/b1.jpg';
    const details = { breweryName: 'North Quay', style: 'Stout', abv: 6.2 };

    expect(
      createStockEntry(buildBeer({ imageUrl, ...details }), TIMESTAMP),
    ).toEqual(
      buildStockEntry({ imageUrl, details, status: 'on_tap', quantity: 1 }),
    );
  });
});

describe('markEntryEmpty', () => {
  test('sets the entry to empty at 0', () => {
    expect(markEntryEmpty(buildStockEntry({ quantity: 6 }), updatedAt)).toEqual(
      buildStockEntry({ status: 'empty', quantity: 0, updatedAt }),
    );
  });
});

describe('incrementEntry', () => {
  test('puts an empty entry on tap at 1', () => {
    expect(incrementEntry(buildStockEntry({ quantity: 0 }), updatedAt)).toEqual(
      buildStockEntry({ status: 'on_tap', quantity: 1, updatedAt }),
    );
  });

  test('stops at 99', () => {
    const entry = buildStockEntry({ quantity: 99 });

    expect(incrementEntry(entry, updatedAt)).toBe(entry);
  });
});

describe('decrementEntry', () => {
  test.each([
    [2, 1, 'on_tap'],
    [1, 0, 'empty'],
  ])('takes %i to %i, %s', (previousQuantity, quantity, status) => {
    const entry = buildStockEntry({ quantity: previousQuantity });

    expect(decrementEntry(entry, lastConsumedDate, updatedAt)).toEqual(
      buildStockEntry({ status, quantity, lastConsumedDate, updatedAt }),
    );
  });

  test('leaves an empty entry as it is', () => {
    const entry = buildStockEntry({ quantity: 0 });

    expect(decrementEntry(entry, lastConsumedDate, updatedAt)).toEqual(entry);
  });
});

describe('refillEntry', () => {
  test.each([
    [0, 1],
    [0, 99],
    [4, 6],
  ])('replaces the quantity %i with %i', (previousQuantity, quantity) => {
    const entry = buildStockEntry({ quantity: previousQuantity });

    expect(refillEntry(entry, quantity, updatedAt)).toEqual(
      buildStockEntry({ status: 'on_tap', quantity, updatedAt }),
    );
  });

  test.each([0, 100, 1.5, NaN])('throws for the quantity %p', quantity => {
    expect(() => refillEntry(buildStockEntry(), quantity, updatedAt)).toThrow(
      RangeError,
    );
  });
});
