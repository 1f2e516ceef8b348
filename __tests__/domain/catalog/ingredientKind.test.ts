import { classifyIngredient } from '../../../src/domain/catalog/ingredientKind';

describe('classifyIngredient', () => {
  test.each([
    ['Maris Otter', 'malt'],
    ['Caramalt', 'malt'],
    ['Crystal 60', 'malt'],
    ['Honey malt', 'malt'],
    ['Citra', 'hops'],
    ['Saaz', 'hops'],
    ['Hallertauer Mittelfrüh', 'hops'],
    ['Crystal hops', 'hops'],
    ['SafAle US-05', 'yeast'],
    ['Wyeast 1056', 'yeast'],
    ['WLP001', 'yeast'],
    ['W34/70', 'yeast'],
    ['Corn sugar', 'other'],
    ['Grains of paradise', 'other'],
    ['Rye whisky barrel', 'other'],
    ['Malt whisky cask', 'other'],
    ['Rice hulls', 'other'],
    ['Caraway', 'other'],
  ])('classifies %s as %s', (name, expectedKind) => {
    expect(classifyIngredient(name)).toBe(expectedKind);
  });
});
