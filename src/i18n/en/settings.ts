export const settings = {
  settings: {
    theme: 'Theme',
    themes: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    language: 'Language',
    languages: {
      system: 'System',
      en: 'English',
      fr: 'Français',
      es: 'Español',
    },
    saveFailed: 'Couldn’t save this setting. It lasts until you close the app.',
    storage: 'Storage',
    clearCache: 'Clear cache',
    savedBeers_one:
      '{{count, number}} beer listed offline, {{viewedBeerCount, number}} with full details. Your stock stays.',
    savedBeers_other:
      '{{count, number}} beers listed offline, {{viewedBeerCount, number}} with full details. Your stock stays.',
    clearTitle: 'Clear the cache?',
    clearMessage:
      'Saved beers and images will be removed from this phone. Your stock, notes and settings stay.',
    clearConfirm: 'Clear',
    cacheCleared: 'Cache cleared',
    clearFailed: 'Couldn’t clear the cache. Try again.',
    clearBlocked: 'Unavailable until your stock has loaded.',
  },
  about: {
    title: 'About',
    privacyTitle: 'No data collected',
    privacyText:
      'No ads, accounts or tracking. The app contacts only the catalog provider and its image host. Your stock and notes are never sent anywhere and stay out of the phone’s own backups. A backup or spreadsheet exists only where you save it.',
    dataTitle: 'Beer data',
    dataText:
      'Brew Buddy (brewbuddy.dev). A reference for styles and breweries, not shop stock.',
    sourceTitle: 'Open source',
    sourceText:
      'MIT License. Fonts: Fraunces and Figtree (SIL Open Font License). Icons: Lucide (ISC License).',
    versionTitle: 'Version',
  },
};
