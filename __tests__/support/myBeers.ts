import { screen } from '@testing-library/react-native';

import { buildCustomSummary, buildNote } from './builders';
import { launchApp } from './launchApp';
import { pressButton } from './userActions';

export const buildCustomNote = (name: string, { beer, ...fields } = {}) =>
  buildNote({
    beer: buildCustomSummary({ id: `custom:${name}`, name, ...beer }),
    ...fields,
  });

export const NOTES = [
  buildCustomNote('Oude Geuze', {
    beer: { breweryName: 'Vallon', style: 'Gueuze', abv: 7, vintage: 2021 },
    rating: 4.25,
    tastedDate: '2020-01-04',
    text: 'Lemon peel\nand hay.',
  }),
  buildCustomNote('Tripel', { rating: 2.75, tastedDate: '2020-02-01' }),
  buildCustomNote('Low Cloud', { isFavorite: true }),
];

export async function launchMyBeers(options = {}) {
  const app = await launchApp({ notes: NOTES, ...options });
  await pressButton('Open My beers');
  return app;
}

export const getSegment = (name: string) => screen.getByRole('radio', { name });
