import { buildStockEntry } from './builders';
import { launchStock } from './launchApp';
import { enterText, pressButton } from './userActions';

export const GEUZE_DETAILS = { breweryName: 'Brasserie d’Été', vintage: 2021 };
export const GEUZE_ENTRY = buildStockEntry({
  beerId: 'custom:1',
  beerName: 'Oude Geuze',
  quantity: 3,
  location: 'Cellar',
  details: GEUZE_DETAILS,
});

export async function launchCustomBeerForm(options = {}) {
  const app = await launchStock({
    stock: [GEUZE_ENTRY],
    records: [],
    ...options,
  });
  await pressButton('Add your own beer');
  await enterText('Name', 'Kriek');
  return app;
}
