import { NOTE_KEY_PREFIX, STOCK_KEY } from '../../src/storage/keys';
import type { AppDriver } from '../support/AppDriver';
import { BEERS_WITHOUT_IMAGES, EDGE_CASE_BEERS } from '../support/beers';
import { scrollToCenter } from '../support/gestures';
import {
  buildNote,
  buildStock,
  injectStorageFault,
  type StoredData,
} from '../support/storedData';
import type { Scene, Scenes } from './scene';
import { openDelistedBeer } from './stock';

const BEER_NAME = 'Harbor Stout';

export async function openDetail(
  app: AppDriver,
  storedData?: StoredData,
): Promise<void> {
  await app.launchPreview({ storedData });
  await app.openBeer(BEER_NAME);
}

function createEdgeCaseScene(key: keyof typeof EDGE_CASE_BEERS): Scene {
  const beer = EDGE_CASE_BEERS[key];
  return async app => {
    await app.launchWithProvider({ beers: [beer] });
    await app.openBeer(beer.name);
    return app.getHeading(beer.name);
  };
}

function createSectionScene(
  section: 'foodPairings' | 'serving' | 'brewing' | 'similarBeers',
): Scene {
  return async app => {
    await openDetail(app);
    return scrollToCenter(app.getHeading(app.t(`detail.${section}`)));
  };
}

export const detailScenes: Scenes = {
  detail: async app => {
    await openDetail(app);
    return app.getButton(app.t('stock.add'));
  },
  'detail-in-stock': async app => {
    await openDetail(app, buildStock({ [BEER_NAME]: 99 }));
    return scrollToCenter(app.getButton(app.t('stock.refill')));
  },
  'detail-food-pairings': createSectionScene('foodPairings'),
  'detail-serving': createSectionScene('serving'),
  'detail-brewing': createSectionScene('brewing'),
  'detail-similar-beers': createSectionScene('similarBeers'),
  'detail-notes': async app => {
    const text = 'Espresso and cocoa. Best after ten minutes in the glass.';
    await openDetail(
      app,
      buildNote(BEER_NAME, {
        isFavorite: true,
        rating: 4.5,
        tastedDate: '2026-01-04',
        text,
      }),
    );
    return scrollToCenter(app.ratingSlider);
  },
  'detail-loading': async app => {
    const storedData = buildStock({ [BEER_NAME]: 6 });
    await app.launchPreview({ fault: 'timeout', storedData });
    await app.openTab('Stock');
    await app.getStockRow(BEER_NAME).click();
    return app.getByRole('progressbar', app.t('common.loading'));
  },
  'detail-saved-copy': async app => {
    await openDetail(app);
    await app.relaunchPreview({ fault: 'offline' });
    await app.openBeer(BEER_NAME);
    return app.page.getByText(app.t('detail.savedCopy', { date: '' }));
  },
  'detail-error': async app => {
    await openDetail(app);
    await app.relaunchPreview({ fault: 'offline' });
    await app.openBeer('Citrus Parade');
    return app.getText(app.t('detail.notSaved'));
  },
  'detail-server-error': async app => {
    const storedData = buildStock({ [BEER_NAME]: 6 });
    await app.launchPreview({ fault: 'serverError', storedData });
    await app.openTab('Stock');
    await app.getStockRow(BEER_NAME).click();
    return app.getButton(app.t('common.retry'));
  },
  'detail-delisted': openDelistedBeer,
  'detail-stock-load-error': async app => {
    await injectStorageFault(app.page, 'getItem', STOCK_KEY);
    await openDetail(app, buildStock({ [BEER_NAME]: 6 }));
    return scrollToCenter(app.getText(app.t('stock.loadFailed')));
  },
  'detail-notes-load-error': async app => {
    await injectStorageFault(app.page, 'getItem', NOTE_KEY_PREFIX);
    await openDetail(app, buildNote(BEER_NAME, { rating: 4 }));
    return scrollToCenter(app.getText(app.t('notes.loadFailed')));
  },
  'detail-longest-name': createEdgeCaseScene('longest-name'),
  'detail-failed-image': createEdgeCaseScene('failed-image'),
  'detail-tall-image': createEdgeCaseScene('tall-image'),
  'detail-missing-fields': createEdgeCaseScene('missing-fields'),
  'detail-missing-fields-sections': async app => {
    await createEdgeCaseScene('missing-fields')(app);
    return scrollToCenter(app.getHeading(app.t('detail.serving')));
  },
  'detail-no-image': async app => {
    await app.launchWithProvider({ beers: BEERS_WITHOUT_IMAGES });
    await app.openBeer('Citrus Parade');
    return app.getHeading('Citrus Parade');
  },
};
