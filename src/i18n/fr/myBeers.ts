import type { myBeers as english } from '../en/myBeers';

export const myBeers: typeof english = {
  myBeers: {
    title: 'Mes bières',
    open: 'Ouvrir Mes bières',
    add: 'Ajouter une bière dégustée',
    search: 'Chercher une bière',
    sort: 'Trier vos bières',
    mostRecent: 'Plus récentes',
    tastedBadge: 'Dégustée',
    tastedOn: 'Dégustée le {{date}}',
    rated: 'Notée {{rating}} sur 5',
    notRated: 'Non notée',
    noMatchMessage:
      'Essayez un nom, une brasserie, un style ou un mot de vos notes.',
    showOtherMatches_one: 'Voir {{count, number}} résultat dans Toutes',
    showOtherMatches_other: 'Voir {{count, number}} résultats dans Toutes',
    all: {
      title: 'Toutes',
      emptyTitle: 'Pas encore de bières',
      emptyMessage:
        'Les bières que vous stockez, notez ou aimez se retrouvent ici.',
      noMatch: 'Aucune de vos bières ne correspond',
    },
    tasted: {
      title: 'Dégustées',
      emptyTitle: 'Pas encore de dégustation',
      emptyMessage:
        'Notez une bière ou buvez-en une de votre stock pour la retrouver ici.',
      noMatch: 'Aucune bière dégustée ne correspond',
    },
    favorites: {
      title: 'Favorites',
      emptyTitle: 'Pas encore de favorites',
      emptyMessage: 'Touchez le cœur d’une bière pour la retrouver ici.',
      noMatch: 'Aucune favorite ne correspond',
    },
    taste: {
      title: 'Vos goûts',
      breweryCount_one: '{{count, number}} brasserie',
      breweryCount_other: '{{count, number}} brasseries',
      meanRating: 'note moyenne {{rating}}',
    },
    matches: {
      title: 'Vos bières',
      showAll: 'Voir les {{total, number}}',
      catalogTitle: 'Dans le catalogue',
      noOtherMatch: 'Aucune autre bière ne correspond',
    },
  },
};
