import {
  cleanSearchText,
  compareNames,
  getInitials,
  normalizeText,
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

describe('normalizeText', () => {
  test.each([
    ['  Nøgne  Ø ', 'nogne o'],
    ['Brewer’s Cre\u0300me', "brewer's creme"],
    ['AB:01 (w/ R&D)', 'ab:01 (w/ r&d)'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('compareNames', () => {
  test('orders alphabetically, whatever the case or accent', () => {
    const names = ['Zoigl', 'Émeraude', 'anvil', 'Fjord', 'Bock'];

    expect(names.sort(compareNames).join()).toBe(
      'anvil,Bock,Émeraude,Fjord,Zoigl',
    );
  });

  test('orders numbers by value', () => {
    const names = ['Batch 10', 'Batch 9', 'Batch'];

    expect(names.sort(compareNames).join()).toBe('Batch,Batch 9,Batch 10');
  });

  test('ignores punctuation', () => {
    const names = ['Nebula', '#Mashtag', 'Lager'];

    expect(names.sort(compareNames).join()).toBe('Lager,#Mashtag,Nebula');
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
    ['Oude Geuze (2021)', 'OG'],
    ['(512) “Pecan”', '5P'],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
