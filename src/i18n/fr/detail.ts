import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  detail: {
    savedCopy: 'Copie enregistrée · {{date}}',
    notSaved: 'Cette bière n’est pas encore enregistrée sur votre téléphone.',
    description: 'Description',
    foodPairings: 'Accords gourmands',
    aboutStyle: 'À propos de ce style',
    typicalOfStyle: 'Typique du style',
    typicalFoods: 'S’accorde souvent avec',
    serving: 'Service',
    temperature: 'Température',
    fahrenheitValue: '{{value}}\u00a0°F',
    ebcValue: '{{value}}\u00a0EBC',
    glassware: 'Verre',
    brewing: 'Brassage',
    fermentation: 'Fermentation',
    ingredients: {
      malt: 'Malt',
      hops: 'Houblon',
      yeast: 'Levure',
      other: 'Autres',
    },
    similarBeers: 'Bières similaires',
  },
};
