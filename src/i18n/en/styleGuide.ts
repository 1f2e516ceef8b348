import type { StyleFamily } from '../../domain/catalog/styleFamilies';

type StyleGuideEntry = {
  /** Offered as a form suggestion, so it must match its own family by keyword. */
  name: string;
  summary: string;
  description: string;
  foods: { first: string; second: string; third: string };
};

export const styleGuide = {
  blackIpa: {
    name: 'Black IPA',
    summary: 'Dark, hoppy, dry',
    description:
      'Pine and citrus hops over dark malt, with only a light roast.',
    foods: { first: 'Grilled steak', second: 'Blue cheese', third: 'Chili' },
  },
  sour: {
    name: 'Sour',
    summary: 'Tart, fruity, lively',
    description:
      'Acidity takes the place of bitterness, often with fruit or a wild edge.',
    foods: { first: 'Goat cheese', second: 'Ceviche', third: 'Fruit tart' },
  },
  ipa: {
    name: 'IPA',
    summary: 'Hoppy, bitter, aromatic',
    description:
      'Hops lead: citrus, pine or tropical fruit over a light malt base.',
    foods: { first: 'Curry', second: 'Burgers', third: 'Sharp cheddar' },
  },
  stout: {
    name: 'Stout',
    summary: 'Roasty, dark, full',
    description: 'Coffee and cocoa from roasted grain.',
    foods: { first: 'Shellfish', second: 'Roast beef', third: 'Chocolate' },
  },
  porter: {
    name: 'Porter',
    summary: 'Dark, chocolaty, smooth',
    description: 'Chocolate and toffee, with a gentler roast than a stout.',
    foods: { first: 'Barbecue', second: 'Sausages', third: 'Brownies' },
  },
  barleyWine: {
    name: 'Barley Wine',
    summary: 'Rich, warming, complex',
    description:
      'A strong ale for slow sipping, full of toffee and dried fruit.',
    foods: { first: 'Stilton', second: 'Walnuts', third: 'Toffee pudding' },
  },
  smokedBeer: {
    name: 'Rauchbier',
    summary: 'Smoky, malty, savory',
    description:
      'Malt dried over a wood fire brings notes of campfire and cured ham.',
    foods: { first: 'Smoked ham', second: 'Ribs', third: 'Aged Gouda' },
  },
  darkWheat: {
    name: 'Dunkelweizen',
    summary: 'Bready, fruity, full',
    description: 'Darker wheat beer, with ripe banana, clove and bread crust.',
    foods: { first: 'Roast pork', second: 'Gouda', third: 'Banana bread' },
  },
  bock: {
    name: 'Bock',
    summary: 'Malty, smooth, bready',
    description:
      'A strong lager, from deep gold to brown, that puts rich malt first.',
    foods: { first: 'Pork knuckle', second: 'Venison', third: 'Gruyère' },
  },
  saison: {
    name: 'Saison',
    summary: 'Dry, peppery, lively',
    description:
      'A farmhouse ale with fine bubbles, spicy yeast and a very dry finish.',
    foods: { first: 'Mussels', second: 'Roast chicken', third: 'Brie' },
  },
  ryeBeer: {
    name: 'Roggenbier',
    summary: 'Spicy, grainy, full',
    description: 'Rye gives a silky body and the peppery taste of dark bread.',
    foods: {
      first: 'Pastrami',
      second: 'Smoked trout',
      third: 'Alpine cheese',
    },
  },
  wheatBeer: {
    name: 'Wheat Beer',
    summary: 'Soft, cloudy, refreshing',
    description:
      'Wheat makes it light and foamy, with banana and clove or citrus and spice.',
    foods: { first: 'Salads', second: 'White sausage', third: 'Grilled fish' },
  },
  belgianDarkAle: {
    name: 'Dubbel',
    summary: 'Dark, fruity, warming',
    description: 'An abbey-style ale with raisin, plum and dark sugar.',
    foods: { first: 'Beef stew', second: 'Duck', third: 'Abbey cheese' },
  },
  belgianAle: {
    name: 'Belgian Ale',
    summary: 'Fruity, spicy, strong',
    description:
      'Expressive yeast brings fruit and spice, and hides the strength well.',
    foods: {
      first: 'Mussels and fries',
      second: 'Cured ham',
      third: 'Washed-rind cheese',
    },
  },
  altbier: {
    name: 'Altbier',
    summary: 'Coppery, crisp, bitter',
    description:
      'Düsseldorf’s cold-matured ale sets toasty malt against a firm bitterness.',
    foods: { first: 'Bratwurst', second: 'Roast pork', third: 'Aged Gouda' },
  },
  darkLager: {
    name: 'Dark Lager',
    summary: 'Dark, toasty, clean',
    description: 'Bread crust and mild cocoa, lighter to drink than it looks.',
    foods: { first: 'Sausages', second: 'Mushrooms', third: 'Goulash' },
  },
  amberLager: {
    name: 'Märzen',
    summary: 'Toasty, malty, clean',
    description: 'An amber lager with gentle, bready malt and a dry finish.',
    foods: { first: 'Pretzels', second: 'Roast chicken', third: 'Schnitzel' },
  },
  pilsner: {
    name: 'Pilsner',
    summary: 'Crisp, floral, bitter',
    description: 'A bright golden lager with herbal hops and a snappy finish.',
    foods: { first: 'Fried fish', second: 'Sushi', third: 'Pretzels' },
  },
  brownAle: {
    name: 'Brown Ale',
    summary: 'Nutty, mellow, soft',
    description: 'Hazelnut, caramel and a little cocoa, with quiet hops.',
    foods: { first: 'Roast pork', second: 'Mushrooms', third: 'Pecan pie' },
  },
  amberAle: {
    name: 'Amber Ale',
    summary: 'Toasty, caramel, balanced',
    description: 'Caramel malt and moderate hops meet in the middle.',
    foods: { first: 'Burgers', second: 'Pizza', third: 'Grilled chicken' },
  },
  paleAle: {
    name: 'Pale Ale',
    summary: 'Hoppy, biscuity, balanced',
    description:
      'Gold to copper, with fresh hops over biscuit malt, gentler than an IPA.',
    foods: { first: 'Fish and chips', second: 'Tacos', third: 'Cheddar' },
  },
  lager: {
    name: 'Lager',
    summary: 'Clean, crisp, easy',
    description:
      'Cold fermentation keeps it clean, with soft grain and light hops.',
    foods: { first: 'Pizza', second: 'Grilled fish', third: 'Fries' },
  },
  blondeAle: {
    name: 'Blonde Ale',
    summary: 'Golden, light, gentle',
    description: 'Soft malt, a hint of fruit and little bitterness.',
    foods: { first: 'Chicken salad', second: 'Shrimp', third: 'Mild cheese' },
  },
  ale: {
    name: 'Ale',
    summary: 'Fruity, rounded, varied',
    description:
      'A broad family, from pale to dark, whose warm fermentation adds fruity notes.',
    foods: {
      first: 'Roast meats',
      second: 'Savory pies',
      third: 'Cheese board',
    },
  },
} satisfies Record<StyleFamily['id'], StyleGuideEntry>;
