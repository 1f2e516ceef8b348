import { fireEventAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getSrmColor } from '../../src/theme/beerColors';
import { buildBeer } from '../support/builders';
import { launchApp, launchDetail, SAMPLE_RECORDS } from '../support/launchApp';
import {
  getCardNames,
  getFieldNames,
  getHeading,
  getHeadingNames,
  getImageUrls,
  queryHeading,
} from '../support/queries';
import { openItem, pressButton } from '../support/userActions';

describe('Beer detail', () => {
  test('shows every field of the record', async () => {
    await launchDetail();

    expect(getFieldNames()).toEqual([
      'ABV, 6.2%',
      'IBU, 45',
      'SRM, 38, 75\u00a0EBC',
      'Released, 2019',
      'Temperature, 10\u00a0°C, 50\u00a0°F',
      'Glassware, Pint',
      'Fermentation, Top-fermented (ale)',
      'Other, not available',
    ]);
    expect(screen.getByText(/espresso edge/)).toBeOnTheScreen();
    expect(screen.getByText('Beef and barley stew')).toBeOnTheScreen();
  });

  test('groups the ingredients by kind', async () => {
    await launchDetail();

    const links = screen.getAllByRole('button', {
      name: /^(Malt|Hops|Yeast), /,
    });
    expect(links.map(link => link.props.accessibilityLabel)).toEqual([
      'Malt, Maris Otter, 4.2 kg',
      'Malt, Roasted barley, 0.5 kg',
      'Hops, Fuggles, 40 g',
      'Yeast, Irish ale',
    ]);
  });

  test('orders its sections', async () => {
    await launchApp();

    await openItem('Harbor Stout');

    expect(getHeadingNames()).toEqual([
      'Harbor Stout',
      'Description',
      'Food pairings',
      'About this style',
      'Serving',
      'Brewing',
      'Similar beers',
    ]);
  });

  test('shows each missing field as "—", read as "not available"', async () => {
    await launchApp({ records: [buildBeer()] });

    await openItem('Harbor Stout');

    const missingFields = screen.getAllByRole('group', {
      name: /not available$/,
    });
    expect(missingFields).toHaveLength(15);
    missingFields.forEach(field => expect(field).toHaveTextContent(/—/));
  });

  test('captions SRM with EBC, and °C with °F', async () => {
    await launchDetail({ srm: 6, servingTempC: 7 });

    expect(screen.getByText('SRM · 12 EBC')).toBeOnTheScreen();
    expect(screen.getByText('45 °F')).toBeOnTheScreen();
  });

  test('draws a missing SRM in the color of the style', async () => {
    const app = await launchDetail({ srm: null, style: 'Porter' });

    const [{ colors }] = app.LinearGradient.mock.lastCall;
    expect(colors).toContain(getSrmColor(30));
    expect(getFieldNames()).toContain('SRM, not available');
  });

  test('shows 0 as a value', async () => {
    await launchDetail({ abv: 0, ibu: 0, srm: 0, servingTempC: 0 });

    expect(getFieldNames()).toEqual(
      expect.arrayContaining([
        'ABV, 0.0%',
        'IBU, 0',
        'SRM, 0, 0\u00a0EBC',
        'Temperature, 0\u00a0°C, 32\u00a0°F',
      ]),
    );
  });

  test('rounds ABV to one decimal, and IBU and SRM to integers', async () => {
    await launchDetail({ abv: 6.26, ibu: 44.6, srm: 7.4 });

    expect(getFieldNames().slice(0, 3)).toEqual([
      'ABV, 6.3%',
      'IBU, 45',
      'SRM, 7, 15\u00a0EBC',
    ]);
  });

  test.each(['fr-FR', 'es-ES'])(
    'in %s, writes ABV with a comma and the year without grouping',
    async locale => {
      await launchDetail({}, { systemLocales: [locale] });

      expect(screen.getByText('6,2 %')).toBeOnTheScreen();
      expect(screen.getByText('2019')).toBeOnTheScreen();
    },
  );

  test.each([
    ['Style, Stout', 'Stout'],
    ['Brewery, North Quay', 'North Quay'],
    ['Hops, Fuggles, 40 g', 'Fuggles'],
  ])('"%s" opens its list, and Back returns', async (link, title) => {
    await launchDetail();

    await pressButton(link);
    expect(getHeading(title)).toBeOnTheScreen();
    await pressButton('Back');

    expect(getHeading('Harbor Stout')).toBeOnTheScreen();
  });

  test('shows a 10,000-character description whole', async () => {
    const description = 'x'.repeat(10_000);

    await launchDetail({ description });

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('limits the lines of a 10,000-character name', async () => {
    await launchApp({ records: [buildBeer({ name: 'x'.repeat(10_000) })] });
    expect(screen.getByText(/^xxx/)).toHaveProp('numberOfLines', 2);

    await pressButton(/^xxx/);

    expect(getHeading(/^x{3,200}…?$/)).toBeOnTheScreen();
  });

  test('replaces an image that fails to load', async () => {
    await launchDetail();
    const [cardImage, detailImage] = screen.UNSAFE_getAllByType(Image);

    await fireEventAsync(detailImage, 'error', { error: 'Not found' });

    expect(getImageUrls()).toEqual([cardImage.props.source]);
  });
});

describe('About this style', () => {
  test('is labeled as typical of the style', async () => {
    await launchDetail({ style: 'IPA (Indian Pale Ale)' });

    expect(screen.getByText('Typical of the style')).toBeOnTheScreen();
    expect(screen.getByText('Hoppy, bitter, aromatic')).toBeOnTheScreen();
    expect(screen.getByText('Curry')).toBeOnTheScreen();
  });

  test('is left out for an unknown style', async () => {
    await launchDetail({ style: 'Experimental' });

    expect(queryHeading('About this style')).not.toBeOnTheScreen();
  });
});

describe('Similar beers', () => {
  test('lists six cached beers, the same style first, with no request', async () => {
    const app = await launchApp({ records: SAMPLE_RECORDS.slice(0, 14) });

    await openItem('Harbor Stout');

    expect(getCardNames()).toHaveLength(6);
    expect(getCardNames().slice(0, 2)).toEqual([
      'Midnight Oat Stout',
      'Night Ferry',
    ]);
    // The Catalog's page and the beer itself.
    expect(app.getRequestCount()).toBe(2);
  });

  test('a card opens its own detail, and Back returns', async () => {
    await launchApp();
    await openItem('Harbor Stout');

    await openItem('Glacier Pils');
    expect(getHeading('Glacier Pils')).toBeOnTheScreen();
    await pressButton('Back');

    expect(getHeading('Harbor Stout')).toBeOnTheScreen();
  });

  test('is hidden with fewer than two', async () => {
    await launchApp({ records: SAMPLE_RECORDS.slice(0, 2) });

    await openItem('Harbor Stout');

    expect(queryHeading('Similar beers')).not.toBeOnTheScreen();
  });
});
