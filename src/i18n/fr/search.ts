import type { search as english } from '../en/search';

export const search: typeof english = {
  search: {
    facetTypes: {
      style: 'Style',
      brewery: 'Brasserie',
      ingredient: 'Ingrédient',
    },
    tryFacet: {
      style: 'Aucune bière ne porte ce nom. Essayez un style ci-dessus.',
      brewery: 'Aucune bière ne porte ce nom. Essayez une brasserie ci-dessus.',
      ingredient:
        'Aucune bière ne porte ce nom. Essayez un ingrédient ci-dessus.',
    },
    didYouMean: 'Vouliez-vous dire…',
    didYouMeanName: 'Vouliez-vous dire {{name}}\u00a0?',
  },
};
