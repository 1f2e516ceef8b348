import {
  cleanFieldText,
  parseAbv,
  parseQuantity,
  parseRating,
  parseVintage,
} from '../../../src/domain/userData/fieldParsers';

describe('cleanFieldText', () => {
  test('removes zero-width spaces and repeated spaces', () => {
    expect(cleanFieldText('\u200b Low\u00a0 Cloud\n')).toBe('Low Cloud');
  });
});

describe('parseAbv', () => {
  test.each(['6,5 %', '6.5°', '6,5º', '6.5% ABV', '6,5 % vol.'])(
    'reads %j',
    text => {
      expect(parseAbv(text)).toBe(6.5);
    },
  );
});

describe('parseQuantity', () => {
  test.each([
    ['1', 1],
    ['99', 99],
    [' 06 ', 6],
  ])('reads %j as %i', (text, quantity) => {
    expect(parseQuantity(text)).toBe(quantity);
  });

  test.each(['', ' ', '0', '100', '1,5', '1.0', '-1', '1e1', '0x9', '1 2'])(
    'rejects %j',
    text => {
      expect(parseQuantity(text)).toBeNull();
    },
  );
});

describe('parseVintage', () => {
  test('reads a year', () => {
    expect(parseVintage('2021')).toBe(2021);
  });

  test.each(['', '21', '20211', '2021.5', 'NV'])('rejects %j', text => {
    expect(parseVintage(text)).toBeNull();
  });
});

describe('parseRating', () => {
  test.each([
    ['4,25', 4.25],
    ['0.25', 0.25],
    ['4 / 5', 4],
    ['4 stars', 4],
    ['★★★☆☆', 3],
    ['⭐️⭐️', 2],
  ])('reads %j as %d', (text, expectedRating) => {
    expect(parseRating(text)).toBe(expectedRating);
  });

  test.each(['', '0', '5.1', '4/10', '-1', 'good'])('rejects %j', text => {
    expect(parseRating(text)).toBeNull();
  });
});
