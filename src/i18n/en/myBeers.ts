export const myBeers = {
  myBeers: {
    title: 'My beers',
    open: 'Open My beers',
    add: 'Add a beer you tasted',
    search: 'Search your beers',
    sort: 'Sort your beers',
    mostRecent: 'Most recent',
    tastedBadge: 'Tasted',
    tastedOn: 'Tasted {{date}}',
    rated: 'Rated {{rating}} out of 5',
    notRated: 'Not rated',
    noMatchMessage: 'Try a name, a brewery, a style or a word from your notes.',
    showOtherMatches_one: 'Show {{count, number}} match in All',
    showOtherMatches_other: 'Show {{count, number}} matches in All',
    all: {
      title: 'All',
      emptyTitle: 'No beers yet',
      emptyMessage:
        'Stock a beer, rate it or tap its heart, and it appears here.',
      noMatch: 'None of your beers match',
    },
    tasted: {
      title: 'Tasted',
      emptyTitle: 'Nothing tasted yet',
      emptyMessage:
        'Rate a beer or drink one from your stock, and it appears here.',
      noMatch: 'No tasted beers match',
    },
    favorites: {
      title: 'Favorites',
      emptyTitle: 'No favorites yet',
      emptyMessage: 'Tap the heart on a beer to keep it here.',
      noMatch: 'No favorites match',
    },
    taste: {
      title: 'Your taste',
      breweryCount_one: '{{count, number}} brewery',
      breweryCount_other: '{{count, number}} breweries',
      meanRating: 'average rating {{rating}}',
    },
    matches: {
      title: 'Yours',
      showAll: 'Show all {{total, number}}',
      catalogTitle: 'In the catalog',
      noOtherMatch: 'No other beers match',
    },
  },
};
