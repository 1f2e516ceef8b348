import { PAGE_SIZE } from '../../src/constants/catalog';
import { BEERS_WITHOUT_IMAGES, EDGE_CASE_BEERS } from '../support/beers';
import { scrollToCenter } from '../support/gestures';
import { failRequests, holdRequests } from '../support/interceptors';
import { buildNote, buildStock } from '../support/storedData';
import type { Scene, Scenes } from './scene';

const openCatalog: Scene = async app => {
  await app.launchPreview({
    storedData: {
      ...buildStock({ 'Harbor Stout': 6 }),
      ...buildNote('Citrus Parade', { rating: 4 }),
    },
  });
  await app.cards.first().waitFor();
  return app.cards.first();
};

const openOfflineCatalog: Scene = async app => {
  await openCatalog(app);
  await app.relaunchPreview({ fault: 'offline' });
  return app.getText(app.t('catalog.offline'));
};

const openFilterSheet: Scene = async app => {
  await openCatalog(app);
  await app.getButton(app.t('filters.title')).click();
  await app.getRadio(app.t('filters.sort.abvDescending')).click();
  await app.getByRole('checkbox', app.t('filters.srm.high')).click();
  return app.dialog;
};

const openFilteredCatalog: Scene = async app => {
  await openFilterSheet(app);
  await app.getButton(app.t('filters.apply')).click();
  await app.dialog.waitFor({ state: 'detached' });
  return app.getCard('Barrel No. 9');
};

export const catalogScenes: Scenes = {
  catalog: openCatalog,
  'catalog-loading': async app => {
    await app.launchPreview({ fault: 'timeout' });
    return app.getByRole('progressbar', app.t('common.loading'));
  },
  'catalog-error': async app => {
    await app.launchPreview({ fault: 'serverError' });
    return app.getHeading(app.t('catalogError.unavailable.title'));
  },
  'catalog-rate-limit': async app => {
    await app.launchPreview({ fault: 'rateLimit' });
    return app.getHeading(app.t('catalogError.rateLimited.title'));
  },
  'catalog-next-page-loading': async app => {
    const { intercept } = holdRequests('_page=2');
    await app.launchWithProvider({ intercept });
    await app.scrollThroughCards(PAGE_SIZE);
    return scrollToCenter(
      app.getByRole('progressbar', app.t('common.loading')),
    );
  },
  'catalog-next-page-error': async app => {
    app.allowError(/status of 500/);
    await app.launchWithProvider({ intercept: failRequests('_page=2', 500) });
    await app.scrollThroughCards(PAGE_SIZE);
    return scrollToCenter(app.getButton(app.t('common.retry')));
  },
  'catalog-offline': openOfflineCatalog,
  'catalog-edge-cases': async app => {
    await app.launchWithProvider({ beers: Object.values(EDGE_CASE_BEERS) });
    return app.cards.first();
  },
  'catalog-no-images': async app => {
    await app.launchWithProvider({ beers: BEERS_WITHOUT_IMAGES });
    return app.cards.first();
  },
  search: async app => {
    await openCatalog(app);
    await app.searchBeers('stout');
    return app.getCard('Polar Night Imperial Stout');
  },
  'search-no-match': async app => {
    await openCatalog(app);
    await app.searchBeers('Garden Shed Ale');
    return app.getHeading(app.t('catalog.noMatch'));
  },
  'search-offline': async app => {
    await openOfflineCatalog(app);
    await app.searchBeers('stout');
    return app.getText(app.t('catalog.offlineSearch'));
  },
  'search-error': async app => {
    await openCatalog(app);
    await app.relaunchPreview({ fault: 'rateLimit' });
    await app.searchBeers('stout');
    return app.getButton(app.t('common.retry'));
  },
  'filter-sheet': openFilterSheet,
  'filter-results': openFilteredCatalog,
  'filter-no-match': async app => {
    await openFilteredCatalog(app);
    await app.searchBeers('pils');
    return app.getText(app.t('catalog.noFilterMatch'));
  },
};
