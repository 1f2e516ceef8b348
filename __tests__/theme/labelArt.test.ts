import { getLabelDesign } from '../../src/theme/labelArt';

const NAMES = Array.from({ length: 80 }, (_, index) => `Batch ${index}`);

describe('getLabelDesign', () => {
  test('gives the beers of one brewery one palette', () => {
    const colors = NAMES.map(name => getLabelDesign(name, 'Vallon').canColor);

    expect(new Set(colors).size).toBe(1);
  });

  test('spreads names over all six patterns', () => {
    const paths = NAMES.map(name => getLabelDesign(name, 'Vallon').patternPath);

    expect(new Set(paths).size).toBe(6);
  });

  test('takes the palette from the name when there is no brewery', () => {
    const colors = NAMES.map(name => getLabelDesign(name, null).canColor);

    expect(new Set(colors).size).toBe(10);
  });

  test('ignores case and accents', () => {
    expect(getLabelDesign('BIERE', 'brasserie dete')).toEqual(
      getLabelDesign('Bière', 'Brasserie Dété'),
    );
  });
});
