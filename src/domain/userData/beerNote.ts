import { z } from 'zod/v3';

import { MAX_NOTE_LENGTH, MAX_RATING } from '../../constants/userData';
import { hasSameSummary, type BeerSummary } from '../catalog/beer';
import { calendarDateSchema, timestampSchema } from '../schemas';
import { beerCopySchema, copyBeerSummary, storedTextSchema } from './beerCopy';
import { isCustomBeerId } from './customBeer';
import { isWithinLength } from './fieldParsers';
import type { StockEntry } from './stock';

export const beerNoteSchema = z.object({
  beerId: storedTextSchema,
  /** A copy, so that the note is whole without the cache and the entry. */
  beer: beerCopySchema,
  isFavorite: z.boolean(),
  rating: z.number().positive().max(MAX_RATING).nullable(),
  tastedDate: calendarDateSchema.nullable(),
  text: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type BeerNote = z.infer<typeof beerNoteSchema>;
export type TastingFields = Pick<BeerNote, 'rating' | 'tastedDate'>;
export type BeerNoteChanges = Partial<
  TastingFields & Pick<BeerNote, 'isFavorite' | 'text'>
>;

export function isConsistentNote({ beerId, beer, text }: BeerNote): boolean {
  return beerId === beer.id && isWithinLength(text, MAX_NOTE_LENGTH);
}

export function createBeerNote(
  beer: BeerSummary,
  timestamp: string,
  fields: BeerNoteChanges = {},
): BeerNote {
  return {
    beerId: beer.id,
    beer: copyBeerSummary(beer),
    isFavorite: false,
    rating: null,
    tastedDate: null,
    text: '',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}

export function isBlankNote(note: BeerNote): boolean {
  return (
    !note.isFavorite &&
    note.rating === null &&
    note.tastedDate === null &&
    note.text === ''
  );
}

/**
 * Returns undefined for a catalog beer's blank note. A custom beer's is kept,
 * because it may be the only record of that beer.
 */
export function changeBeerNote(
  note: BeerNote | undefined,
  beer: BeerSummary,
  changes: BeerNoteChanges,
  updatedAt: string,
): BeerNote | undefined {
  const changedNote = note
    ? { ...note, ...changes, beer: copyBeerSummary(beer), updatedAt }
    : createBeerNote(beer, updatedAt, changes);
  const holdsCustomBeer = note !== undefined && isCustomBeerId(beer.id);
  return isBlankNote(changedNote) && !holdsCustomBeer ? undefined : changedNote;
}

/** The note that remains of `beer` once `entry` is removed, if any. */
export function getNoteAfterRemoval(
  note: BeerNote | undefined,
  entry: StockEntry,
  beer: BeerSummary,
  updatedAt: string,
): BeerNote | undefined {
  const tastedDate = note?.tastedDate ?? entry.lastConsumedDate;
  const changedNote = changeBeerNote(note, beer, { tastedDate }, updatedAt);
  if (!changedNote || isBlankNote(changedNote)) return undefined;
  const isCurrent =
    note?.tastedDate === tastedDate && hasSameSummary(note.beer, beer);
  return isCurrent ? note : changedNote;
}
