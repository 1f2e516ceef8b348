import type { explore as english } from '../en/explore';

export const explore: typeof english = {
  explore: {
    styles: {
      title: 'Styles',
      filter: 'Filtrer les styles',
      noMatch: 'Aucun style ne correspond',
      offline: 'Hors ligne – styles enregistrés affichés',
    },
    breweries: {
      title: 'Brasseries',
      filter: 'Filtrer les brasseries',
      noMatch: 'Aucune brasserie ne correspond',
      offline: 'Hors ligne – brasseries enregistrées affichées',
    },
    clearFilter: 'Effacer le filtre',
  },
};
