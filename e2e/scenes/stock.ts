import { STOCK_KEY } from '../../src/storage/keys';
import { LONGEST_NAME } from '../support/beers';
import { scrollToCenter, swipeLeft } from '../support/gestures';
import {
  buildCellar,
  buildStock,
  injectStorageFault,
} from '../support/storedData';
import type { Scene, Scenes } from './scene';

const BEER_NAME = 'Harbor Stout';
const QUANTITIES = {
  [BEER_NAME]: 6,
  [LONGEST_NAME]: 99,
  'Citrus Parade': 12,
  'Glacier Pils': 1,
  'Vespers Dubbel': 3,
  'Night Ferry': 0,
  'Polar Night Imperial Stout': 0,
};
const STOCK = buildStock(QUANTITIES);

const openCellar: Scene = async app => {
  await app.launchOnStock(buildCellar(80));
  return app.stockRows.first();
};

const openRefillSheet: Scene = async app => {
  await app.launchOnStock(STOCK);
  await app.runRowAction(BEER_NAME, 'refill');
  return app.dialog;
};

const decrementBeer: Scene = async app => {
  await app.launchOnStock(STOCK);
  await app.decrementBeer(BEER_NAME);
  return app.toast;
};

export const openDelistedBeer: Scene = async app => {
  app.allowError(/status of 404/);
  await app.launchWithProvider({ beers: [], storedData: STOCK });
  await app.openTab('Stock');
  await app.getStockRow(BEER_NAME).click();
  const label = app.getText(app.t('beer.delisted'));
  await label.waitFor();
  return label;
};

export const stockScenes: Scenes = {
  stock: openCellar,
  'stock-scrolled': async app => {
    await openCellar(app);
    return scrollToCenter(app.stockRows.nth(7));
  },
  'stock-sort-sheet': async app => {
    await openCellar(app);
    await app.getButton(app.t('stock.sort')).click();
    return app.dialog;
  },
  'stock-drink-soon': async app => {
    await openCellar(app);
    await app.getByRole('checkbox').first().click();
    return app.stockRows.first();
  },
  'stock-search': async app => {
    await openCellar(app);
    await app.searchStock('stout');
    return app.stockRows.first();
  },
  'stock-no-match': async app => {
    await openCellar(app);
    await app.searchStock('Westmalle');
    return app.getHeading(app.t('stock.noMatch'));
  },
  'stock-match-in-empty': async app => {
    await app.launchOnStock(STOCK);
    await app.searchStock('Night Ferry');
    return app.getButton(app.t('stock.showMatches.empty', { count: 1 }));
  },
  'stock-new-beer': async app => {
    await openCellar(app);
    await app.getButton(app.t('stock.sort')).click();
    await app.getRadio(app.t('sort.name')).click();
    await app.dialog.waitFor({ state: 'hidden' });
    await app.getButton(app.t('customBeer.addTitle')).click();
    await app.getField(app.t('customBeer.name')).fill('Oude Kriek');
    await app.getButton(app.t('customBeer.add')).click();
    return app.getStockRow('Oude Kriek');
  },
  'stock-catalog-beers': async app => {
    await app.launchOnStock(STOCK);
    return app.getStockRow(BEER_NAME);
  },
  'stock-empty-filter': async app => {
    await openCellar(app);
    await app.getSegment(app.t('stock.filter.empty')).click();
    return app
      .getButton()
      .filter({ hasText: app.t('stock.refill') })
      .first();
  },
  'stock-nothing-tracked': async app => {
    await app.launchOnStock();
    return app.getHeading(app.t('stock.nothingTracked'));
  },
  'stock-nothing-on-tap': async app => {
    await app.launchOnStock(buildStock({ [BEER_NAME]: 0 }));
    return app.getHeading(app.t('stock.noEntries.on_tap.title'));
  },
  'stock-nothing-empty': async app => {
    await app.launchOnStock(buildStock({ [BEER_NAME]: 1 }));
    await app.getSegment(app.t('stock.filter.empty')).click();
    return app.getHeading(app.t('stock.noEntries.empty.title'));
  },
  'stock-swipe-actions': async app => {
    await app.launchOnStock(STOCK);
    await swipeLeft(app.getStockRow(BEER_NAME));
    return app.getButton(app.t('stock.remove'));
  },
  'stock-menu': async app => {
    await app.launchOnStock(STOCK);
    await app.openRowMenu(BEER_NAME);
    return app.getByRole('menu');
  },
  'stock-menu-above-button': async app => {
    await app.launchOnStock(STOCK);
    await app.openRowMenu('Vespers Dubbel');
    return app.getByRole('menu');
  },
  'stock-remove-dialog': async app => {
    await app.launchOnStock(STOCK);
    await app.runRowAction(LONGEST_NAME, 'remove');
    return app.dialog;
  },
  'stock-toast': decrementBeer,
  'stock-toast-at-top': async app => {
    await app.launchOnStock(STOCK);
    await app.getStockRow(LONGEST_NAME).click();
    await app.getButton(app.t('stock.markEmpty')).click();
    return app.toast;
  },
  'stock-save-error': async app => {
    await injectStorageFault(app.page, 'setItem', STOCK_KEY);
    await decrementBeer(app);
    return app.getText(app.t('userData.failure.failed'));
  },
  'stock-delisted': async app => {
    await openDelistedBeer(app);
    await app.goBack();
    return app.getStockRow(BEER_NAME);
  },
  'stock-load-error': async app => {
    await injectStorageFault(app.page, 'getItem', STOCK_KEY);
    await app.launchOnStock(STOCK);
    return app.getText(app.t('userData.readFailed'));
  },
  'stock-newer-format': async app => {
    await app.launchOnStock({ [STOCK_KEY]: JSON.stringify({ version: 999 }) });
    return app.getText(app.t('userData.newerFormat'));
  },
  'stock-unreadable-entry': async app => {
    await app.launchOnStock(buildStock(QUANTITIES, [{ quantity: -1 }]));
    return app.getText(app.t('userData.unreadable'));
  },
  'refill-sheet': openRefillSheet,
  'refill-sheet-invalid': async app => {
    await openRefillSheet(app);
    await app.getField(app.t('customBeer.quantity')).fill('100');
    return app.getText(app.t('customBeer.errors.quantityInvalid'));
  },
};
