export const filters = {
  filters: {
    title: 'Sort and filter',
    activeCount_one: 'Sort and filter, {{count}} active',
    activeCount_other: 'Sort and filter, {{count}} active',
    reset: 'Reset',
    apply: 'Show beers',
    sort: {
      title: 'Sort by',
      default: 'Default',
      nameAscending: 'Name',
      abvDescending: 'Strongest',
      abvAscending: 'Lightest',
      releaseYearDescending: 'Newest',
    },
    abv: {
      title: 'Strength',
      low: 'Under 4.5%',
      medium: '4.5–7%',
      high: 'Over 7%',
    },
    ibu: {
      title: 'Bitterness',
      low: 'Soft',
      medium: 'Balanced',
      high: 'Bitter',
    },
    srm: {
      title: 'Color',
      low: 'Pale',
      medium: 'Amber',
      high: 'Dark',
    },
  },
};
