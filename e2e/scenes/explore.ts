import { buildStock } from '../support/storedData';
import type { Scene, Scenes } from './scene';

const openStyles: Scene = async app => {
  await app.launchPreview();
  await app.openTab('Explore');
  await app.getCategoryRow('Amber Ale').waitFor();
  return app.getCategoryRow('Amber Ale');
};

const openBreweries: Scene = async app => {
  await openStyles(app);
  await app.getSegment(app.t('explore.breweries.title')).click();
  return app.getCategoryRow('Abbaye Saint-Éloi');
};

const openOfflineStyles: Scene = async app => {
  await openStyles(app);
  await app.relaunchPreview({ fault: 'offline' });
  await app.openTab('Explore');
  return app.getText(app.t('explore.styles.offline'));
};

export const exploreScenes: Scenes = {
  'explore-styles': openStyles,
  'explore-breweries': openBreweries,
  'explore-loading': async app => {
    await app.launchPreview({ fault: 'timeout' });
    await app.openTab('Explore');
    return app.getByRole('progressbar', app.t('common.loading'));
  },
  'explore-error': async app => {
    await app.launchPreview({ fault: 'serverError' });
    await app.openTab('Explore');
    return app.getButton(app.t('common.retry'));
  },
  'explore-no-match': async app => {
    await openStyles(app);
    await app.getByRole('searchbox').fill('Cider');
    return app.getHeading(app.t('explore.styles.noMatch'));
  },
  'explore-offline': openOfflineStyles,
  'style-list': async app => {
    await (await openStyles(app)).click();
    return app.getCard('Copper Kettle');
  },
  'style-list-offline': async app => {
    await openOfflineStyles(app);
    await app.getCategoryRow('Amber Ale').click();
    return app.getCard('Copper Kettle');
  },
  'style-list-error': async app => {
    await app.launchPreview({
      fault: 'serverError',
      storedData: buildStock({ 'Harbor Stout': 6 }),
    });
    await app.openTab('Stock');
    await app.getStockRow('Harbor Stout').click();
    await app.getButton(new RegExp(`^${app.t('beer.style')}`)).click();
    return app.getButton(app.t('common.retry'));
  },
  'brewery-list': async app => {
    await (await openBreweries(app)).click();
    return app.getCard('Vespers Dubbel');
  },
};
