export const userData = {
  userData: {
    failure: {
      failed: 'Couldn’t save. Nothing was changed.',
      notLoaded:
        'Your stock or notes couldn’t be loaded, so nothing was changed.',
      storageFull:
        'Your phone’s storage is full, so nothing was saved. Free up some space and try again.',
      stockLimitReached:
        'Your stock is full at {{stockLimit, number}} beers. Remove one to add another.',
      stockTooLarge:
        'Your stock has no room for more text. Remove a beer or shorten its details.',
      noteLimitReached:
        'My beers is full at {{noteLimit, number}} tasted, noted or favorite beers, so nothing was changed. Delete one of your own beers, or clear a catalog beer’s rating and note.',
      partlySaved:
        'Only part of this change was saved. Try again to finish it.',
    },
    readFailed: 'Nothing has been changed or lost.',
    newerFormat:
      'This data comes from a newer version of Hopshelf. Update the app to open it.',
    unreadable:
      'Some saved entries couldn’t be read. A copy is kept on this phone.',
  },
};
