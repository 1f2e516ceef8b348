export const detail = {
  detail: {
    savedCopy: 'Saved copy · {{date}}',
    notSaved: 'This beer isn’t saved on your phone yet.',
    description: 'Description',
    foodPairings: 'Food pairings',
    aboutStyle: 'About this style',
    typicalOfStyle: 'Typical of the style',
    typicalFoods: 'Usually goes well with',
    serving: 'Serving',
    temperature: 'Temperature',
    glassware: 'Glassware',
    brewing: 'Brewing',
    fermentation: 'Fermentation',
    ingredients: {
      malt: 'Malt',
      hops: 'Hops',
      yeast: 'Yeast',
      other: 'Other',
    },
    similarBeers: 'Similar beers',
  },
};
