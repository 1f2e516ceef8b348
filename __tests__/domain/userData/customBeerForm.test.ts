import { customBeerFormSchema } from '../../../src/domain/userData/customBeerForm';
import { buildCustomBeer } from '../../support/builders';

function parseForm(fields) {
  return customBeerFormSchema.safeParse({
    name: 'Garage Saison',
    breweryName: '',
    style: ' ',
    abv: '',
    ibu: ' ',
    quantity: '',
    srm: null,
    mode: 'stock',
    vintage: '',
    location: '',
    drinkByDate: null,
    rating: null,
    tastedDate: '2027-01-10',
    ...fields,
  });
}

describe('customBeerFormSchema', () => {
  test('requires only the name, and defaults to one bottle', () => {
    expect(parseForm({}).data).toEqual(
      buildCustomBeer({
        mode: 'stock',
        quantity: 1,
        location: null,
        drinkByDate: null,
      }),
    );
  });

  test.each([
    ['name', '  Garage   Ale ', 'Garage Ale'],
    ['name', 'a'.repeat(120), 'a'.repeat(120)],
    ['name', '🍺'.repeat(120), '🍺'.repeat(120)],
    ['breweryName', ' Chez moi ', 'Chez moi'],
    ['abv', '5,4', 5.4],
    ['abv', '5.4', 5.4],
    ['abv', ' 5.4 % ', 5.4],
    ['abv', '5,4\u202f%', 5.4],
    ['abv', ',5', 0.5],
    ['abv', '0', 0],
    ['abv', '100', 100],
    ['ibu', '0', 0],
    ['ibu', '45 IBU', 45],
    ['ibu', '1000', 1000],
    ['vintage', ' 2021 ', 2021],
    ['quantity', '24', 24],
  ])('reads the %s %j as %j', (field, text, expectedValue) => {
    expect(parseForm({ [field]: text }).data[field]).toBe(expectedValue);
  });

  test.each([
    ['name', '   ', 'nameRequired'],
    ['name', 'a'.repeat(121), 'nameTooLong'],
    ['breweryName', 'a'.repeat(61), 'textTooLong'],
    ['style', 'a'.repeat(61), 'textTooLong'],
    ['abv', 'strong', 'abvInvalid'],
    ['abv', '%', 'abvInvalid'],
    ['abv', '-1', 'abvInvalid'],
    ['abv', '100,1', 'abvInvalid'],
    ['abv', '5.4.1', 'abvInvalid'],
    ['abv', '5 4', 'abvInvalid'],
    ['abv', '1e1', 'abvInvalid'],
    ['ibu', '1001', 'ibuInvalid'],
    ['ibu', '1,000', 'ibuInvalid'],
    ['vintage', '21', 'vintageInvalid'],
    ['location', 'a'.repeat(61), 'textTooLong'],
    ['quantity', '0', 'quantityInvalid'],
    ['quantity', '100', 'quantityInvalid'],
    ['quantity', '1,5', 'quantityInvalid'],
  ])('reports the %s %j as %s', (field, text, message) => {
    expect(parseForm({ [field]: text }).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  test.each(['tasted', 'edit'])('ignores the quantity in %s mode', mode => {
    expect(parseForm({ mode, quantity: '0' }).success).toBe(true);
  });

  test('reports every invalid field at once', () => {
    const { error } = parseForm({ name: '', abv: 'x', quantity: '0' });

    expect(error.issues.flatMap(issue => issue.path)).toEqual([
      'name',
      'abv',
      'quantity',
    ]);
  });
});
