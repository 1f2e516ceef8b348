import Papa from 'papaparse';

import { createRandom } from './random';

const HEADERS = (
  'beer_name,brewery_name,beer_type,beer_abv,beer_ibu,comment,venue_name,' +
  'venue_city,venue_state,venue_country,venue_lat,venue_lng,rating_score,' +
  'created_at,checkin_url,beer_url,brewery_url,brewery_country,brewery_city,' +
  'brewery_state,flavor_profiles,purchase_venue,serving_type,checkin_id,bid,' +
  'brewery_id,photo_url,global_rating_score,global_weighted_rating_score,' +
  'tagged_friends,total_toasts,total_comments'
).split(',');

const splitList = (text: string): string[] => text.split(/,\s+/);

const ADJECTIVES = splitList(`Low, Quiet, Golden, Midnight, Hazy, Wild, Salted,
  Burnt, Northern, Velvet, Crooked, Électrique, Oude, Dorée, Niña, Smörgås,
  Tëmnaya, Brewer’s, Double, Lazy, Frozen, Copper, Hollow, Distant, Тёмная`);
const NOUNS = splitList(`Cloud, Harbor, Orchard, Lantern, Meadow, Anchor, Comet,
  Kriek, Fête, Montaña, Shift, Ferry, Thistle, Canyon, Signal, Ember, Tide,
  Abbey, Parade, Compass, Ночь, 月光, Öresund, Garden, Engine, Raven, Summit`);
const EDITIONS = splitList(`Citra, Mosaic, Nelson Sauvin, Galaxy & Simcoe,
  Cherry, Apricot, Nitro, Reserve, Grand Cru, Unfiltered, (2019), (2021),
  (2023), Batch #7, Bourbon Barrel Aged, Dry-Hopped, Cuvée d’Hiver, Coffee,
  Aged in Rum Barrels with Cacao Nibs and Vanilla Beans, Session, Imperial`);
const BREWERY_SUFFIXES = splitList(`Brewing Co., Brewery, Brasserie, Brouwerij,
  Cervecería, Bryggeri`);
const STYLE_FAMILIES = splitList(`IPA, Stout, Porter, Lager, Pilsner, Sour,
  Lambic, Pale Ale, Wheat Beer, Farmhouse Ale, Barleywine, Bock, Brown Ale,
  Red Ale, Bitter, Mild, Belgian Tripel, Wild Ale, Blonde Ale, Strong Ale`);
const STYLE_VARIANTS = splitList(`American, English, Belgian, German, Other,
  Imperial / Double, New England, Fruited, Dark, Traditional`);
const COMMENTS = [
  'Mango, a little thin',
  'Too sweet, "honeyed"\nBetter with cheese',
  'Très sèche, poivrée',
  'Roasty and smooth, with a long bitter finish. Would buy again 🍺',
  '+1 for the label',
];

const FIRST_CHECKIN_TIME = Date.UTC(2016, 0, 1);
const HISTORY_DURATION_MS = 10 * 365 * 24 * 60 * 60 * 1000;

type CheckinBeer = {
  name: string;
  breweryName: string;
  style: string;
  abv: number;
  ibu: number;
};

export type GeneratedCheckins = {
  csv: string;
  /** The distinct beers, in the order of their first check-in. */
  beers: CheckinBeer[];
};

/** An Untappd export of invented check-ins. `seed` is a positive integer. */
export function generateCheckins(
  checkinCount: number,
  seed = 1,
): GeneratedCheckins {
  const { getBoolean, getInteger, pickItem } = createRandom(seed);

  const beers: CheckinBeer[] = [];
  const beerKeys = new Set<string>();

  function addBeer(): CheckinBeer {
    const edition = getBoolean(60) ? ` ${pickItem(EDITIONS)}` : '';
    const beer = {
      name: `${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}${edition}`,
      breweryName: `${pickItem(NOUNS)} ${pickItem(BREWERY_SUFFIXES)}`,
      style: `${pickItem(STYLE_FAMILIES)} - ${pickItem(STYLE_VARIANTS)}`,
      abv: getInteger(30, 130) / 10,
      ibu: getBoolean(40) ? 0 : getInteger(5, 95),
    };
    const key = `${beer.name}\n${beer.breweryName}`;
    if (beerKeys.has(key)) return addBeer();
    beerKeys.add(key);
    beers.push(beer);
    return beer;
  }

  function createCheckin(index: number): Record<string, string | number> {
    const isRepeat = index > 0 && getBoolean(10);
    const beer = isRepeat ? pickItem(beers) : addBeer();
    const time =
      FIRST_CHECKIN_TIME + (index / checkinCount) * HISTORY_DURATION_MS;
    const id = 900_000_000 + index;
    return {
      beer_name: beer.name,
      brewery_name: beer.breweryName,
      beer_type: beer.style,
      beer_abv: beer.abv,
      beer_ibu: beer.ibu,
      comment: getBoolean(30) ? pickItem(COMMENTS) : '',
      venue_name: `The ${pickItem(NOUNS)}`,
      venue_city: 'Lille',
      venue_country: 'France',
      venue_lat: 50.6292,
      venue_lng: 3.0573,
      rating_score: getBoolean(10) ? '' : getInteger(8, 20) / 4,
      created_at: new Date(time).toISOString().slice(0, 19).replace('T', ' '),
      checkin_url: `https://untappd.example/c/${id}`,
      beer_url: `https://untappd.example/beer/${id}`,
      brewery_url: `https://untappd.example/brewery/${id}`,
      brewery_country: 'Belgium',
      flavor_profiles: 'hoppy,citrus,dry',
      serving_type: 'Bottle',
      checkin_id: id,
      global_rating_score: 3.61,
      global_weighted_rating_score: 3.6,
      total_toasts: getInteger(0, 4),
      total_comments: 0,
    };
  }

  const checkins = Array.from({ length: checkinCount }, (_, index) =>
    createCheckin(index),
  );
  return {
    csv: `\ufeff${Papa.unparse(checkins, { columns: HEADERS })}`,
    beers,
  };
}
