import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';

import { toCalendarDate } from '../src/domain/calendarDate';
import type { BeerSummary } from '../src/domain/catalog/beer';
import { type BeerNote, createBeerNote } from '../src/domain/userData/beerNote';
import { createCustomSummary } from '../src/domain/userData/customBeer';
import {
  createStockEntry,
  getEntrySummary,
  type StockEntry,
} from '../src/domain/userData/stock';
import { NOTE_KEY_PREFIX, STOCK_KEY } from '../src/storage/keys';
import { encodeNote, encodeStock } from '../src/storage/userDataCollections';
import { createRandom, type Random } from './random';
import {
  BREWERY_NAMES,
  LOCATIONS,
  NAME_NOUNS,
  NAME_PREFIXES,
  NAME_SUFFIXES,
  NOTE_TEXTS,
  STYLES,
} from './sampleVocabulary';

const CELLAR_SEED = 20_270_111;
const HISTORY_SEED = 19_930_423;
const QUANTITIES = [0, 1, 1, 1, 2, 2, 3, 4, 6, 12];
const RATINGS = [2.5, 3, 3.25, 3.5, 3.75, 3.9, 4, 4, 4.25, 4.5, 5];

export type SampleUserData = {
  stock: readonly StockEntry[];
  notes: readonly BeerNote[];
};

/** No two beers of one generator share both name and brewery. */
function createBeerGenerator(
  random: Random,
  idPrefix: string,
  now: Date,
): () => BeerSummary {
  const usedKeys = new Set<string>();
  return function generateBeer() {
    const words = [random.pickItem(NAME_PREFIXES), random.pickItem(NAME_NOUNS)];
    if (random.getBoolean(15)) words.push(random.pickItem(NAME_SUFFIXES));
    const name = words.join(' ');
    const breweryName = random.pickItem(BREWERY_NAMES);
    if (usedKeys.has(name + breweryName)) return generateBeer();
    usedKeys.add(name + breweryName);

    const { style, abv, ibu, srm, canAge } = random.pickItem(STYLES);
    return createCustomSummary(`custom:${idPrefix}-${usedKeys.size}`, {
      name,
      breweryName,
      style,
      abv: (Math.round(abv * 10) + random.getInteger(-5, 5)) / 10,
      ibu: random.getBoolean(60) ? ibu : null,
      srm: random.getBoolean(50) ? srm : null,
      vintage: canAge ? now.getFullYear() - random.getInteger(1, 8) : null,
    });
  };
}

function createTastingNote(
  random: Random,
  beer: BeerSummary,
  tastedAt: Date,
): BeerNote {
  return createBeerNote(beer, tastedAt.toISOString(), {
    isFavorite: random.getBoolean(12),
    rating: random.getBoolean(90) ? random.pickItem(RATINGS) : null,
    tastedDate: toCalendarDate(tastedAt),
    text: random.getBoolean(30) ? random.pickItem(NOTE_TEXTS) : '',
  });
}

/**
 * `count` custom beers in stock, oldest first, about a third of them with a
 * note. Dates are relative to `now`; all else depends only on `seed`.
 */
export function createSampleCellar(
  count: number,
  now = new Date(),
  seed = CELLAR_SEED,
): SampleUserData {
  const random = createRandom(seed);
  const generateBeer = createBeerGenerator(random, 'cellar', now);
  const stock = Array.from({ length: count }, (_, index) => {
    const beer = generateBeer();
    const createdAt = subHours(now, 31 * (count - index)).toISOString();
    const dayCount = random.getInteger(-20, beer.vintage ? 2000 : 180);
    return createStockEntry(beer, createdAt, {
      quantity: random.pickItem(QUANTITIES),
      location: random.getBoolean(85) ? random.pickItem(LOCATIONS) : null,
      drinkByDate: random.getBoolean(65)
        ? toCalendarDate(addDays(now, dayCount))
        : null,
    });
  });
  const notes = stock
    .filter(() => random.getBoolean(35))
    .map(entry =>
      createTastingNote(
        random,
        getEntrySummary(entry),
        new Date(entry.createdAt),
      ),
    );
  return { stock, notes };
}

/** `count` tasted custom beers that are not in stock, newest first. */
export function createSampleHistory(
  count: number,
  now = new Date(),
  seed = HISTORY_SEED,
): BeerNote[] {
  const random = createRandom(seed);
  const generateBeer = createBeerGenerator(random, 'history', now);
  return Array.from({ length: count }, (_, index) =>
    createTastingNote(random, generateBeer(), subHours(now, 9 * (index + 1))),
  );
}

/** The values that the app would have stored, by storage key. */
export function encodeUserData({
  stock = [],
  notes = [],
}: Partial<SampleUserData>): Record<string, string> {
  return Object.fromEntries([
    ...(stock.length > 0 ? [[STOCK_KEY, encodeStock(stock)]] : []),
    ...notes.map(note => [NOTE_KEY_PREFIX + note.beerId, encodeNote(note)]),
  ]);
}
