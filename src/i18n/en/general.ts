export const general = {
  common: {
    retry: 'Retry',
    cancel: 'Cancel',
    confirm: 'Confirm',
    close: 'Close',
    back: 'Back',
    undo: 'Undo',
    loading: 'Loading',
    clearText: 'Clear text',
    notAvailable: 'not available',
    goToCatalog: 'Go to Catalog',
  },
  dateField: {
    confirm: 'Set date',
    noDate: 'no date',
    clear: 'Clear date: {{label}}',
  },
  tabs: {
    Catalog: 'Catalog',
    Explore: 'Explore',
    Stock: 'My stock',
    Settings: 'Settings',
  },
  ageNotice: {
    appName: 'Hopshelf',
    tagline: 'Find a beer. Know what’s at home.',
    notice: 'This app covers alcoholic drinks.',
    continue: 'Continue',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Your stock and notes are safe.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
