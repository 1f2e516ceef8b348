import type { filters as english } from '../en/filters';

export const filters: typeof english = {
  filters: {
    title: 'Trier et filtrer',
    activeCount_one: 'Trier et filtrer, {{count}} filtre actif',
    activeCount_other: 'Trier et filtrer, {{count}} filtres actifs',
    reset: 'Réinitialiser',
    apply: 'Voir les bières',
    sort: {
      title: 'Trier par',
      default: 'Par défaut',
      nameAscending: 'Nom',
      abvDescending: 'Plus fortes',
      abvAscending: 'Plus légères',
      releaseYearDescending: 'Plus récentes',
    },
    abv: {
      title: 'Degré d’alcool',
      low: 'Moins de 4,5\u00a0%',
      medium: '4,5–7\u00a0%',
      high: 'Plus de 7\u00a0%',
    },
    ibu: {
      title: 'Amertume',
      low: 'Faible',
      medium: 'Moyenne',
      high: 'Forte',
    },
    srm: {
      title: 'Couleur',
      low: 'Blonde',
      medium: 'Ambrée',
      high: 'Brune',
    },
  },
};
