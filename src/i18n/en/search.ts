export const search = {
  search: {
    facetTypes: {
      style: 'Style',
      brewery: 'Brewery',
      ingredient: 'Ingredient',
    },
    tryFacet: {
      style: 'No beer has that name. Try a style above.',
      brewery: 'No beer has that name. Try a brewery above.',
      ingredient: 'No beer has that name. Try an ingredient above.',
    },
    didYouMean: 'Did you mean…',
    didYouMeanName: 'Did you mean {{name}}?',
  },
};
