import type { myBeers as english } from '../en/myBeers';

export const myBeers: typeof english = {
  myBeers: {
    title: 'Mes bières',
    open: 'Bières favorites et dégustées',
    favorites: {
      title: 'Favorites',
      emptyTitle: 'Pas encore de favorites',
      emptyMessage: 'Touchez le cœur d’une bière pour la retrouver ici.',
    },
    tasted: {
      title: 'Dégustées',
      emptyTitle: 'Pas encore de dégustation',
      emptyMessage:
        'Évaluez une bière ou écrivez une note pour la retrouver ici.',
    },
  },
};
