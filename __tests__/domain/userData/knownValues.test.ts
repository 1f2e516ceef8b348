import {
  getKnownSpelling,
  getKnownValue,
  listKnownValues,
  suggestValues,
} from '../../../src/domain/userData/knownValues';

const VALUES = ['Vallon', 'Valley Forge', 'Été'].map(getKnownValue);

const getNames = values => values.map(value => value.name);

describe('listKnownValues', () => {
  test('lists the most recently used value first', () => {
    const values = listKnownValues([
      { name: 'Cellar', timestamp: '2027-01-01' },
      { name: 'Fridge', timestamp: '2027-01-02' },
      { name: null, timestamp: '2027-01-03' },
    ]);

    expect(getNames(values)).toEqual(['Fridge', 'Cellar']);
  });

  test('merges values that differ by case or accents', () => {
    const values = listKnownValues([
      { name: 'Cave à vin', timestamp: '2027-01-02' },
      { name: 'CAVE A VIN', timestamp: '2027-01-01' },
    ]);

    expect(getNames(values)).toEqual(['Cave à vin']);
  });
});

describe('suggestValues', () => {
  test.each([
    ['', ['Vallon', 'Valley Forge', 'Été']],
    ['val', ['Vallon', 'Valley Forge']],
    ['vallon', ['Vallon', 'Valley Forge', 'Été']],
    ['Harbor', []],
  ])('suggests for %j: %j', (text, expectedNames) => {
    expect(getNames(suggestValues(VALUES, text))).toEqual(expectedNames);
  });

  test('includes a complete value that is beyond the limit', () => {
    const values = Array.from('abcdefghij', name => getKnownValue(name));

    expect(getNames(suggestValues(values, 'j')).join('')).toBe('jabcdefgh');
  });
});

describe('getKnownSpelling', () => {
  test.each([
    ['ete', null, 'Été'],
    ['Harbor', null, 'Harbor'],
    ['VALLON', 'Vallon', 'VALLON'],
    ['VALLON', 'Été', 'Vallon'],
  ])('saves %j over %j as %j', (text, storedText, expectedText) => {
    expect(getKnownSpelling(VALUES, text, storedText)).toBe(expectedText);
  });
});
