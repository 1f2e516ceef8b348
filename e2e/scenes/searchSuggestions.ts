import type { Scene, Scenes } from './scene';

const searchIngredient: Scene = async app => {
  await app.launchPreview();
  await app.searchBeers('hallertau');
  return app.getText(app.t('search.tryFacet.ingredient'));
};

export const searchSuggestionScenes: Scenes = {
  'search-brewery': async app => {
    await app.launchPreview();
    await app.searchBeers('north');
    return app.getButton(/North Quay, \d/).first();
  },
  'search-ingredient': searchIngredient,
  'search-spelling': async app => {
    await app.launchPreview();
    await app.searchBeers('stoot');
    return app.getText(app.t('search.didYouMean'));
  },
  'ingredient-list': async app => {
    await searchIngredient(app);
    await app.getButton(/Hallertauer Mittelfrüh/).click();
    return app.getHeading('Hallertauer Mittelfrüh');
  },
};
