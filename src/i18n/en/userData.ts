export const userData = {
  userData: {
    saveFailed: 'Couldn’t save. Nothing was changed.',
    readFailed: 'Nothing has been changed or lost.',
    newerFormat:
      'This data comes from a newer version of Hopshelf. Update the app to open it.',
    unreadable:
      'Some saved entries couldn’t be read. A copy is kept on this phone.',
  },
};
