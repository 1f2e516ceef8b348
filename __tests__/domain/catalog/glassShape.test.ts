import { findGlassShape } from '../../../src/domain/catalog/glassShape';

describe('findGlassShape', () => {
  test.each([
    ['Nonic Pint', 'pint'],
    ['Flûte', 'pilsner'],
    ['Chalice', 'goblet'],
    ['Drinking horn', undefined],
  ])('draws %s as %s', (glassware, shape) => {
    expect(findGlassShape(glassware)).toBe(shape);
  });
});
