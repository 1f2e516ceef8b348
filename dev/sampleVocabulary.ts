/** Invented breweries and beer names, combined by `sampleUserData.ts`. */

export const BREWERY_NAMES = [
  'Hollow Oak Brewing',
  'Brasserie du Vieux Moulin',
  'Tidewater Ales',
  'Cervecería La Niebla',
  'Brouwerij De Reiger',
  'Ironbark Fermentory',
  'Kesselhaus Bräu',
  'Northlight Beer Co.',
  'Abbaye de Saint-Éloi',
  'Foxglove Farm Brewery',
  'Ødegård Bryggeri',
  'O’Malley & Daughters',
  'Pivovar U Tří Lip',
  'Red Kite Barrel Project',
  'Birrificio Valdorso',
  'Slow River Blendery',
];

// prettier-ignore
export const NAME_PREFIXES = [
  'Low', 'Winter', 'Copper', 'Wild', 'Last', 'Velvet', 'Northern', 'Quiet',
  'Burnt', 'Golden', 'Hidden', 'Salt', 'Midnight', 'Crooked', 'Paper', 'Iron',
  'Drifting', 'Old', 'Electric', 'Shepherd’s', 'Autumn', 'Distant', 'Blue',
  'Wandering', 'Second', 'Stone', 'Honey', 'Silver', 'Sunday', 'Lost',
];

// prettier-ignore
export const NAME_NOUNS = [
  'Cloud', 'Orchard', 'Lantern', 'Meadow', 'Anchor', 'Harvest', 'Ember',
  'Compass', 'Heron', 'Chapel', 'Thunder', 'Bramble', 'Horizon', 'Cellar',
  'Magpie', 'Ferry', 'Comet', 'Thistle', 'Voyage', 'Hearth', 'Canyon', 'Choir',
  'Rêverie', 'Fiesta', 'Märchen', 'Almanac', 'Lighthouse', 'Fox', 'Tide', 'Mill',
];

export const NAME_SUFFIXES = [
  'Reserve',
  'Grand Cru',
  'No. 7',
  'Cuvée Spéciale',
  'Bourbon Barrel-Aged with Vanilla and Cacao Nibs',
];

/** `canAge` styles get a vintage and a later drink-by date. */
export const STYLES = [
  { style: 'Imperial Stout', abv: 10.5, ibu: 65, srm: 40, canAge: true },
  { style: 'Gueuze', abv: 6, ibu: 8, srm: 5, canAge: true },
  { style: 'Barleywine', abv: 11.2, ibu: 60, srm: 18, canAge: true },
  { style: 'Quadrupel', abv: 10, ibu: 28, srm: 22, canAge: true },
  { style: 'Flanders Red Ale', abv: 6.2, ibu: 15, srm: 15, canAge: true },
  { style: 'Baltic Porter', abv: 8.4, ibu: 32, srm: 30, canAge: true },
  { style: 'Tripel', abv: 8.5, ibu: 33, srm: 6, canAge: false },
  { style: 'Saison', abv: 6.3, ibu: 28, srm: 5, canAge: false },
  { style: 'New England IPA', abv: 6.8, ibu: 40, srm: 5, canAge: false },
  { style: 'West Coast IPA', abv: 7, ibu: 68, srm: 8, canAge: false },
  { style: 'Pale Ale', abv: 5.2, ibu: 36, srm: 7, canAge: false },
  { style: 'Pilsner', abv: 4.8, ibu: 35, srm: 3, canAge: false },
  { style: 'Hefeweizen', abv: 5.3, ibu: 12, srm: 4, canAge: false },
  { style: 'Gose', abv: 4.4, ibu: 8, srm: 3, canAge: false },
];

export const LOCATIONS = ['Cellar', 'Fridge', 'Garage', 'Under the stairs'];

export const NOTE_TEXTS = [
  'Dark fruit and a long, dry finish.',
  'Better after ten minutes in the glass. Buy again.',
  'Grapefruit, pine, a little sweet. On tap at the corner pub.',
  'Still hot. Give the next bottle another year.',
  'Shared with Inès 🍻 Great with aged cheese.',
];
