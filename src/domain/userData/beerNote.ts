import { z } from 'zod/v3';

import { MAX_NOTE_LENGTH, MAX_RATING } from '../../constants/userData';
import {
  type BeerSummary,
  beerSummarySchema,
  getBeerSummary,
} from '../catalog/beer';
import { timestampSchema } from '../schemas';

export const beerNoteSchema = z.object({
  beerId: z.string().min(1),
  /** A copy, so that the note outlives the cache and the catalog entry. */
  beer: beerSummarySchema,
  isFavorite: z.boolean(),
  rating: z.number().int().min(1).max(MAX_RATING).nullable(),
  text: z.string().max(MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type BeerNote = z.infer<typeof beerNoteSchema>;
export type BeerNoteChanges = Partial<
  Pick<BeerNote, 'isFavorite' | 'rating' | 'text'>
>;

export function isTasted(note: BeerNote): boolean {
  return note.rating !== null || note.text !== '';
}

/** Returns undefined when no heart, rating or text is left to store. */
export function changeBeerNote(
  note: BeerNote | undefined,
  beer: BeerSummary,
  changes: BeerNoteChanges,
  updatedAt: string,
): BeerNote | undefined {
  const changedNote: BeerNote = {
    beerId: beer.id,
    isFavorite: false,
    rating: null,
    text: '',
    createdAt: updatedAt,
    ...note,
    ...changes,
    beer: getBeerSummary(beer),
    updatedAt,
  };
  return changedNote.isFavorite || isTasted(changedNote)
    ? changedNote
    : undefined;
}
