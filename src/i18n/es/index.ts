import type { Translation } from '../types';
import { catalog } from './catalog';
import { customBeer } from './customBeer';
import { detail } from './detail';
import { explore } from './explore';
import { filters } from './filters';
import { general } from './general';
import { myBeers } from './myBeers';
import { notes } from './notes';
import { search } from './search';
import { settings } from './settings';
import { stock } from './stock';
import { styleGuide } from './styleGuide';
import { transfer } from './transfer';
import { userData } from './userData';

export const es: Translation = {
  ...catalog,
  ...search,
  ...filters,
  ...explore,
  ...detail,
  ...general,
  ...settings,
  ...stock,
  ...userData,
  ...customBeer,
  ...notes,
  ...myBeers,
  ...transfer,
  styleGuide,
};
