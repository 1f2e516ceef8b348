import { screen } from '@testing-library/react-native';

import { CatalogError } from '../../src/api/CatalogError';
import { buildBeers } from '../support/builders';
import { launchApp } from '../support/launchApp';
import {
  getButton,
  getCardNames,
  getHeading,
  queryButton,
} from '../support/queries';
import {
  finishTransitions,
  pressButton,
  pressCheckbox,
  searchCatalog,
} from '../support/userActions';

function buildHops(...names) {
  return names.map(name => ({ kind: 'hops', name }));
}

const QUAY = { breweryId: 'quay', breweryName: 'North Quay' };
const records = [
  { id: 'b1', name: 'Harbor Stout', style: 'Stout', abv: 5, ...QUAY },
  {
    id: 'b2',
    name: 'Night Ferry',
    style: 'Stout',
    ingredients: buildHops('Simcoe hops', 'Simcoe hops'),
    ...QUAY,
  },
  {
    id: 'b3',
    name: 'Citrus Parade',
    style: 'IPA',
    ingredients: buildHops('Simcoe Hops', 'Simcoe Cryo'),
  },
];

describe('search suggestions', () => {
  test.each([
    ['stout', 'Style, Stout, 2 beers', ['Harbor Stout', 'Night Ferry']],
    ['quay', 'Brewery, North Quay, 2 beers', ['Harbor Stout', 'Night Ferry']],
    [
      'simcoe',
      'Ingredient, Simcoe hops, 2 beers',
      ['Night Ferry', 'Citrus Parade'],
    ],
  ])(
    '%j offers "%s", which opens its list',
    async (text, chipName, expectedNames) => {
      await launchApp({ records });
      await searchCatalog(text);

      await pressButton(chipName);

      expect(getCardNames().sort()).toEqual([...expectedNames].sort());
    },
  );

  test.each([
    ['ipa', 'No beer has that name. Try a style above.'],
    ['quay', 'No beer has that name. Try a brewery above.'],
    ['simcoe', 'No beer has that name. Try an ingredient above.'],
  ])('with no beer named %j, says "%s"', async (text, message) => {
    await launchApp({ records });

    await searchCatalog(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('offers nothing until there is text', async () => {
    await launchApp({ records });

    expect(queryButton(/^(Style|Brewery|Ingredient), /)).not.toBeOnTheScreen();
  });

  test('omits the count while the catalog is incomplete', async () => {
    const app = await launchApp({
      records: buildBeers(26, () => ({ style: 'Stout' })),
    });
    jest
      .mocked(app.catalogApi.listBeers)
      .mockRejectedValue(new CatalogError('serverError', '500'));

    await searchCatalog('stout');

    expect(getButton('Style, Stout')).toHaveTextContent('Stout');
  });

  test('offers a name with a typing error corrected, which opens the beer', async () => {
    await launchApp({ records });
    await searchCatalog('habror');

    await pressButton('Did you mean Harbor Stout?');

    expect(getHeading('Harbor Stout')).toBeOnTheScreen();
  });

  test('does not offer a name that the filters exclude', async () => {
    await launchApp({ records });
    await pressButton('Sort and filter');
    await pressCheckbox('Over 7%');
    await pressButton('Show beers');
    await finishTransitions();

    await searchCatalog('harbor');

    expect(screen.getByText('Try fewer filters.')).toBeOnTheScreen();
    expect(queryButton(/^Did you mean/)).not.toBeOnTheScreen();
  });
});
