export const catalog = {
  beer: {
    count_one: '{{count, number}} beer',
    count_other: '{{count, number}} beers',
    percent: '{{value}}%',
    abvValue: '{{value}} ABV',
    ibuValue: '{{value}} IBU',
    temperatureValue: '{{value}}\u00a0°C',
    abv: 'ABV',
    ibu: 'IBU',
    srm: 'SRM',
    releaseYear: 'Released',
    brewery: 'Brewery',
    style: 'Style',
    delisted: 'No longer in catalog',
  },
  catalogError: {
    unavailable: {
      title: 'Couldn’t load beers',
      message: 'Check your connection and try again.',
    },
    timeout: {
      message: 'The catalog took too long to answer. Try again.',
    },
    serverError: {
      message: 'The catalog is having a problem. Try again later.',
    },
    rateLimited: {
      title: 'Too many requests, try again shortly',
      message: 'Wait about a minute.',
    },
  },
  catalog: {
    search: 'Search beers',
    offline: 'Offline – showing saved beers',
    offlineSearch: 'Offline – searching saved beers only',
    noMatch: 'No beers match',
    noSearchMatch: 'Check the spelling, or try a shorter name.',
    noFilterMatch: 'Try fewer filters.',
    noBeers: 'The catalog lists no beers here yet.',
    keepBrowsing: 'Keep browsing',
    clearSearch: 'Clear search',
  },
};
