export const myBeers = {
  myBeers: {
    title: 'My beers',
    open: 'Favorites and tasted beers',
    favorites: {
      title: 'Favorites',
      emptyTitle: 'No favorites yet',
      emptyMessage: 'Tap the heart on a beer to keep it here.',
    },
    tasted: {
      title: 'Tasted',
      emptyTitle: 'Nothing tasted yet',
      emptyMessage: 'Rate a beer or write a note, and it appears here.',
    },
  },
};
