import { getSrmColor } from '../../src/theme/beerColors';

describe('getSrmColor', () => {
  test.each([
    [0, '#FFE699'],
    [1, '#FFE699'],
    [9.6, '#DE7C00'],
    [10, '#DE7C00'],
    [40, '#36080A'],
    [41, '#36080A'],
    [80, '#36080A'],
  ])('maps SRM %p to %s', (srm, color) => {
    expect(getSrmColor(srm)).toBe(color);
  });

  test('has a different color for each SRM from 1 to 40', () => {
    const colors = Array.from({ length: 40 }, (_, index) =>
      getSrmColor(index + 1),
    );

    expect(new Set(colors).size).toBe(40);
  });
});
