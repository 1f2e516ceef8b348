import type { CalendarDate } from '../calendarDate';
import type { BeerSummary } from '../catalog/beer';
import { copyBeerSummary } from './beerCopy';
import { type BeerNote, isBlankNote } from './beerNote';
import { isCustomBeerId } from './customBeer';
import { getEntrySummary, type StockEntry } from './stock';

/** Every record that the device has of one beer. */
type BeerRecords = {
  entry: StockEntry | undefined;
  note: BeerNote | undefined;
  cachedBeer: BeerSummary | undefined;
};

/** A beer that has a stock entry, a note or both. */
export type UserBeer = {
  beer: BeerSummary;
  entry: StockEntry | undefined;
  note: BeerNote | undefined;
  /** True with a rating, a `tastedDate` or a `lastConsumedDate`. */
  isTasted: boolean;
  /** The note's date, or else the entry's `lastConsumedDate`. */
  tastedDate: CalendarDate | null;
  isDelisted: boolean;
  /** The entry's, or else the note's. */
  createdAt: string;
};

export type StockBeer = UserBeer & { entry: StockEntry };

/** A custom beer: the entry, then the note. Others: cache, note, then entry. */
function getCurrentSummary({
  entry,
  note,
  cachedBeer,
}: BeerRecords): BeerSummary | undefined {
  if (entry && isCustomBeerId(entry.beerId)) return getEntrySummary(entry);
  if (cachedBeer) return copyBeerSummary(cachedBeer);
  return note?.beer ?? (entry && getEntrySummary(entry));
}

/** Returns undefined for a beer with neither an entry nor a note. */
export function createUserBeer(
  records: BeerRecords,
  isDelisted: boolean,
): UserBeer | undefined {
  const { entry, note } = records;
  const beer = getCurrentSummary(records);
  const createdAt = (entry ?? note)?.createdAt;
  if (!beer || !createdAt) return undefined;
  const tastedDate = note?.tastedDate ?? entry?.lastConsumedDate ?? null;
  const isTasted = tastedDate !== null || Boolean(note?.rating);
  return { beer, entry, note, isTasted, tastedDate, isDelisted, createdAt };
}

/** True for a custom beer of which removing the entry leaves no record. */
export function isDeletedByRemoval({
  beer,
  note,
  isTasted,
}: UserBeer): boolean {
  return isCustomBeerId(beer.id) && !isTasted && (!note || isBlankNote(note));
}
