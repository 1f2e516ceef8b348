import { NOTE_KEY_PREFIX } from '../../src/storage/keys';
import type { AppDriver } from '../support/AppDriver';
import {
  buildNote,
  injectStorageFault,
  type StoredData,
} from '../support/storedData';
import type { Scenes } from './scene';

const NOTES = {
  ...buildNote('Harbor Stout', { isFavorite: true, rating: 5 }),
  ...buildNote('Raspberry Static', { isFavorite: true }),
  ...buildNote('Yuzu Tide', { isFavorite: true }),
  ...buildNote('Glacier Pils', { rating: 3 }),
};

async function openMyBeers(
  app: AppDriver,
  segment: 'favorites' | 'tasted',
  storedData?: StoredData,
): Promise<void> {
  await app.launch({ storedData });
  await app.getButton(app.t('myBeers.open')).click();
  await app.getSegment(app.t(`myBeers.${segment}.title`)).click();
}

export const myBeersScenes: Scenes = {
  favorites: async app => {
    await openMyBeers(app, 'favorites', NOTES);
    return app.getCard('Raspberry Static');
  },
  'favorites-empty': async app => {
    await openMyBeers(app, 'favorites');
    return app.getHeading(app.t('myBeers.favorites.emptyTitle'));
  },
  'favorites-load-error': async app => {
    await injectStorageFault(app.page, 'getItem', NOTE_KEY_PREFIX);
    await openMyBeers(app, 'favorites', NOTES);
    return app.getHeading(app.t('notes.loadFailed'));
  },
  tasted: async app => {
    await openMyBeers(app, 'tasted', NOTES);
    return app.getCard('Glacier Pils');
  },
  'tasted-empty': async app => {
    await openMyBeers(app, 'tasted');
    return app.getHeading(app.t('myBeers.tasted.emptyTitle'));
  },
};
