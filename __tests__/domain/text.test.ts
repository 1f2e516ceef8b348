import {
  cleanSearchText,
  compareNames,
  createNameMatcher,
  getInitials,
  truncateText,
} from '../../src/domain/text';

describe('cleanSearchText', () => {
  test.each([
    ['  harbor \t  stout ', 'harbor stout'],
    ['Brewer’s ‘Best’', "Brewer's 'Best'"],
    ['Crème BRÛLÉE', 'Crème BRÛLÉE'],
    ['Cre\u0300me', 'Crème'],
    [' \u00a0\n', ''],
    ['*', '*'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(cleanSearchText(text)).toBe(expectedText);
  });
});

describe('createNameMatcher', () => {
  test.each([
    ['STOUT', 'Harbor Stout'],
    ['bor st', 'Harbor Stout'],
    ['creme', 'Crème Brûlée'],
    ['crème', 'Creme Brulee'],
    ['nogne', 'Nøgne Ø'],
    ['weiss', 'Weißbier'],
    ['coeur', 'Cœur de Malt'],
    ['harbor   stout', 'Harbor  Stout'],
    ["brewer's", 'Brewer’s Sunday'],
    ['brewer’s', "Brewer's Sunday"],
    ['常陸', '常陸野ネスト'],
    ['  ', 'Harbor Stout'],
  ])('finds %j in %j', (text, name) => {
    expect(createNameMatcher(text)({ name })).toBe(true);
  });

  test.each([...'([*\\%&#.', '常陸', '🍺', 'porter'])(
    'does not find %j in a name without it',
    text => {
      expect(createNameMatcher(text)({ name: 'Harbor Stout' })).toBe(false);
    },
  );
});

describe('compareNames', () => {
  test('orders alphabetically, whatever the case or accent', () => {
    const names = ['Zoigl', 'Émeraude', 'anvil', 'Fjord', 'Bock'];

    expect(names.sort(compareNames).join()).toBe(
      'anvil,Bock,Émeraude,Fjord,Zoigl',
    );
  });
});

describe('truncateText', () => {
  test.each([
    ['Stout', 'Stout'],
    ['Porter', 'Port…'],
    ['Ale🍺🍺', 'Ale…'],
  ])('limits %j to five code units as %j', (text, expectedText) => {
    expect(truncateText(text, 5)).toBe(expectedText);
  });
});

describe('getInitials', () => {
  test.each([
    ['North Quay', 'NQ'],
    [' élan  de la  vallée ', 'ÉV'],
    ['Foxhollow', 'F'],
    ['🍺 Club', '🍺C'],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
