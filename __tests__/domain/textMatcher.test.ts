import {
  createNameMatcher,
  defineTextMatcher,
} from '../../src/domain/textMatcher';

describe('createNameMatcher', () => {
  test.each([
    ['STOUT', 'Harbor Stout'],
    ['bor st', 'Harbor Stout'],
    ['stout harbor', 'Harbor Stout'],
    ['harborstout', 'Harbor Stout'],
    ['harborst', 'Harbor Stout'],
    ['harbor stout', 'Harborstout'],
    ['harbor, stout!', 'Harbor Stout'],
    ['harbor   stout', 'Harbor  Stout'],
    ['harborstout', 'Harbor\u00a0Stout'],
    ['creme', 'Crème Brûlée'],
    ['crème', 'Creme Brulee'],
    ['nogne', 'Nøgne Ø'],
    ['weiss', 'Weißbier'],
    ['coeur', 'Cœur de Malt'],
    ["brewer's", 'Brewer’s Sunday'],
    ['brewer’s', "Brewer's Sunday"],
    ['ub', 'U-Boat'],
    ['ab01', 'AB:01'],
    ['dogb', 'Dog B'],
    ['salt & anvil', 'Salt and Anvil'],
    ['salt and anvil', 'Salt&Anvil'],
    ['ＩＰＡ', 'Punk IPA'],
    ['常陸', '常陸野ネスト'],
    ['ネ', '常陸野ネスト'],
    ['𠮷', '𠮷田ビール'],
    ['пиво', 'Жигулёвское ПИВО'],
    ['!', 'Al Adjore!'],
    ['🍺', 'Friday 🍺'],
    ['&', 'Salt & Anvil'],
    ["'", 'Brewer’s Sunday'],
    ['  ', 'Harbor Stout'],
  ])('finds %j in %j', (text, name) => {
    expect(createNameMatcher(text)({ name })).toBe(true);
  });

  test.each([
    ['ipa', 'Hawaii Pale'],
    ['ipa', 'Hawaii-Pale'],
    ['ipa', 'I Paint'],
    ['sour', 'It’s Our Round'],
    ['harbor porter', 'Harbor Stout'],
    ['&', 'Mandarina Lager'],
    ['❤️', 'Sunny ☀️'],
  ])('does not find %j in %j', (text, name) => {
    expect(createNameMatcher(text)({ name })).toBe(false);
  });

  test.each([...'([*\\%&#.-!', '常陸', '🍺', 'porter'])(
    'does not find %j in a name without it',
    text => {
      expect(createNameMatcher(text)({ name: 'Harbor Stout' })).toBe(false);
    },
  );
});

describe('defineTextMatcher', () => {
  const createMatcher = defineTextMatcher({
    required: item => [item.name, item.vintage, item.location],
    optional: item => [item.note],
  });
  const item = {
    name: 'Oude Geuze',
    vintage: 2021,
    location: null,
    note: 'Lemon peel',
  };

  test('finds words spread over required and optional fields', () => {
    expect(createMatcher('lemon 2021 geuze')(item)).toBe(true);
  });

  test('needs at least one word in a required field', () => {
    expect(createMatcher('lemon')(item)).toBe(false);
  });

  test('does not join a word across two fields', () => {
    expect(createMatcher('geuze2021')(item)).toBe(false);
  });

  test('does not treat a missing field as text', () => {
    expect(createMatcher('null')(item)).toBe(false);
  });
});
