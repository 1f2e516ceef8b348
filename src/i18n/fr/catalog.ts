import type { catalog as english } from '../en/catalog';

export const catalog: typeof english = {
  beer: {
    count_one: '{{count, number}} bière',
    count_other: '{{count, number}} bières',
    percent: '{{value}}\u00a0%',
    abvValue: '{{value}} vol.',
    ibuValue: '{{value}} IBU',
    temperatureValue: '{{value}}\u00a0°C',
    abv: 'Alcool',
    ibu: 'IBU',
    srm: 'SRM',
    releaseYear: 'Année',
    brewery: 'Brasserie',
    style: 'Style',
    delisted: 'Retirée du catalogue',
  },
  catalogError: {
    unavailable: {
      title: 'Impossible de charger les bières',
      message: 'Vérifiez votre connexion et réessayez.',
    },
    timeout: {
      message: 'Le catalogue met trop de temps à répondre. Réessayez.',
    },
    serverError: {
      message: 'Le catalogue rencontre un problème. Réessayez plus tard.',
    },
    rateLimited: {
      title: 'Trop de requêtes, réessayez dans un instant',
      message: 'Patientez environ une minute.',
    },
  },
  catalog: {
    search: 'Rechercher une bière',
    offline: 'Hors ligne – bières enregistrées affichées',
    offlineSearch:
      'Hors ligne – recherche dans les bières enregistrées uniquement',
    noMatch: 'Aucune bière ne correspond',
    noSearchMatch: 'Vérifiez l’orthographe ou essayez un nom plus court.',
    noFilterMatch: 'Essayez avec moins de filtres.',
    noBeers: 'Le catalogue ne contient encore aucune bière ici.',
    keepBrowsing: 'Continuer à explorer',
    clearSearch: 'Effacer la recherche',
  },
};
