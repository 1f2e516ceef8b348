export const explore = {
  explore: {
    styles: {
      title: 'Styles',
      filter: 'Filter styles',
      noMatch: 'No styles match',
      offline: 'Offline – showing saved styles',
    },
    breweries: {
      title: 'Breweries',
      filter: 'Filter breweries',
      noMatch: 'No breweries match',
      offline: 'Offline – showing saved breweries',
    },
    clearFilter: 'Clear filter',
  },
};
