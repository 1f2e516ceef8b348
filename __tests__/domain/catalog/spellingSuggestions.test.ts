import { findSpellingSuggestions } from '../../../src/domain/catalog/spellingSuggestions';
import { buildBeer } from '../../support/builders';

function suggestNames(text, names) {
  const beers = names.map(name =>
    buildBeer({ id: name, name, breweryName: 'North Quay' }),
  );
  return findSpellingSuggestions(beers, text).map(beer => beer.name);
}

describe('findSpellingSuggestions', () => {
  test.each([
    ['tactical nuclear pengiun', 'Tactical Nuclear Penguin'],
    ['stoot', 'Harbor Stout'],
    ['habror stou', 'Harbor Stout'],
    ['harbor quai', 'Harbor Stout'],
    ['CRÈMME', 'Crème Brûlée'],
  ])('for %j offers %j', (text, name) => {
    expect(suggestNames(text, [name])).toEqual([name]);
  });

  test.each([
    ['two edits in a short word', 'sotut'],
    ['three edits in a long word', 'herber1'],
    ['one unrelated word', 'harbor pilsner'],
    ['only the brewery', 'quai'],
    ['a single character', '常'],
    ['no letter or digit', '!'],
  ])('offers nothing for %s', (_description, text) => {
    expect(suggestNames(text, ['Harbor Stout X'])).toEqual([]);
  });

  test('offers the three nearest names', () => {
    expect(
      suggestNames('portar', [
        'Barber',
        'Mortal',
        'Porter 2',
        'Potter',
        'Porter 1',
      ]),
    ).toEqual(['Porter 1', 'Porter 2', 'Mortal']);
  });
});
