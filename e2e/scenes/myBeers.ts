import type { MyBeersSegment } from '../../src/domain/userData/myBeers';
import { NOTE_KEY_PREFIX, STOCK_KEY } from '../../src/storage/keys';
import type { AppDriver } from '../support/AppDriver';
import { SAMPLE_BEERS } from '../support/beers';
import {
  blockStorageRead,
  buildCellar,
  buildHistory,
  buildNote,
  injectStorageFault,
  type StoredData,
} from '../support/storedData';
import type { Scenes } from './scene';

const USER_DATA = {
  ...buildCellar(80),
  ...buildHistory(1000),
  ...buildNote('Harbor Stout', { isFavorite: true, rating: 4.25 }),
  ...buildNote('Citrus Parade', { tastedDate: '2026-12-06' }),
};

const getFirstRow = (app: AppDriver) =>
  app.getButton().and(app.page.getByTestId('compact-beer-row')).first();

async function openMyBeers(
  app: AppDriver,
  segment: MyBeersSegment,
  storedData?: StoredData,
): Promise<void> {
  await app.launchPreview({ storedData });
  await app.getButton(app.t('myBeers.open')).click();
  await app.getSegment(app.t(`myBeers.${segment}.title`)).click();
}

function searchMyBeers(app: AppDriver, text: string): Promise<void> {
  return app.getByRole('searchbox', app.t('myBeers.search')).fill(text);
}

export const myBeersScenes: Scenes = {
  'my-beers-all': async app => {
    await openMyBeers(app, 'all', USER_DATA);
    return getFirstRow(app);
  },
  'my-beers-tasted': async app => {
    await openMyBeers(app, 'tasted', USER_DATA);
    return app.getHeading(app.t('myBeers.taste.title'));
  },
  'my-beers-favorites': async app => {
    await openMyBeers(app, 'favorites', USER_DATA);
    return getFirstRow(app);
  },
  'my-beers-sort': async app => {
    await openMyBeers(app, 'all', USER_DATA);
    await app.getButton(app.t('myBeers.sort')).click();
    return app.getRadio(app.t('myBeers.mostRecent'));
  },
  'my-beers-delisted': async app => {
    const storedData = buildNote('Yuzu Tide', { rating: 4, text: 'Zesty.' });
    await app.launchWithProvider({
      storedData,
      beers: SAMPLE_BEERS.filter(beer => beer.name !== 'Yuzu Tide'),
    });
    app.allowError(/404/);
    await app.getButton(app.t('myBeers.open')).click();
    await getFirstRow(app).click();
    await app.getText(app.t('beer.delisted')).waitFor();
    await app.goBack();
    return getFirstRow(app).getByText(app.t('beer.delisted'));
  },
  'my-beers-no-match': async app => {
    await openMyBeers(app, 'all', USER_DATA);
    await searchMyBeers(app, 'zzz');
    return app.getHeading(app.t('myBeers.all.noMatch'));
  },
  'my-beers-no-match-in-segment': async app => {
    await openMyBeers(app, 'favorites', USER_DATA);
    await searchMyBeers(app, 'citrus parade');
    return app.getHeading(app.t('myBeers.favorites.noMatch'));
  },
  'my-beers-all-empty': async app => {
    await openMyBeers(app, 'all');
    return app.getHeading(app.t('myBeers.all.emptyTitle'));
  },
  'my-beers-tasted-empty': async app => {
    await openMyBeers(app, 'tasted');
    return app.getHeading(app.t('myBeers.tasted.emptyTitle'));
  },
  'my-beers-favorites-empty': async app => {
    await openMyBeers(app, 'favorites');
    return app.getHeading(app.t('myBeers.favorites.emptyTitle'));
  },
  'my-beers-loading': async app => {
    await blockStorageRead(app.page, NOTE_KEY_PREFIX);
    await openMyBeers(app, 'all', buildHistory(5));
    return app.getByRole('progressbar', app.t('common.loading'));
  },
  'my-beers-load-error': async app => {
    await injectStorageFault(app.page, 'getItem', NOTE_KEY_PREFIX);
    await openMyBeers(app, 'all', buildHistory(5));
    return app.getHeading(app.t('notes.loadFailed'));
  },
  'my-beers-stock-error': async app => {
    await injectStorageFault(app.page, 'getItem', STOCK_KEY);
    await openMyBeers(app, 'all', buildHistory(5));
    return app.getText(app.t('stock.loadFailed'));
  },
  'yours-above-cards': async app => {
    await app.launchPreview({ storedData: USER_DATA });
    await app.searchBeers('copper');
    await app.getHeading(app.t('myBeers.matches.title')).waitFor();
    return app.getCard('Copper Kettle');
  },
  'yours-only': async app => {
    await app.launchPreview({ storedData: USER_DATA });
    await app.searchBeers('2021');
    return app.getHeading(app.t('myBeers.matches.noOtherMatch'));
  },
  'yours-catalog-error': async app => {
    await app.launchPreview({ storedData: USER_DATA, fault: 'serverError' });
    await app.searchBeers('harbor');
    return app.getButton(app.t('common.retry'));
  },
  'tasted-card-badges': async app => {
    await app.launchPreview({ storedData: USER_DATA });
    return app.getText(app.t('myBeers.tastedBadge'));
  },
};
