import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ImportError } from '../../src/domain/transfer/ImportError';
import { planImport } from '../../src/domain/transfer/planImport';
import { readImportFile } from '../../src/domain/transfer/readImportFile';
import { createUserBeer } from '../../src/domain/userData/userBeer';

export function readImportFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/import', fileName));
}

/** `content` is text, bytes or an array of lines. */
export function readContent(content, task = {}) {
  const bytes = ArrayBuffer.isView(content)
    ? content
    : new TextEncoder().encode([content].flat().join('\n'));
  return readImportFile(
    { byteCount: bytes.length, readBytes: async () => bytes },
    task,
  );
}

export async function planContent(content, userBeers = [], options = {}) {
  return planImport(await readContent(content), userBeers, options);
}

/** Resolves to undefined for a file that is not refused. */
export async function getRefusal(content, userBeers = []) {
  try {
    await planContent(content, userBeers);
    return undefined;
  } catch (error) {
    if (error instanceof ImportError) return error.refusal;
    throw error;
  }
}

/** Of two records of one beer, the later one in its list is kept. */
export function joinRecords({ entries = [], notes = [] }) {
  const entriesById = new Map(entries.map(entry => [entry.beerId, entry]));
  const notesById = new Map(notes.map(note => [note.beerId, note]));
  return [...new Set([...entriesById.keys(), ...notesById.keys()])].map(id =>
    createUserBeer(
      { entry: entriesById.get(id), note: notesById.get(id) },
      false,
    ),
  );
}

export function getPlannedRecords({ stockChanges, noteChanges }) {
  return {
    entries: stockChanges.map(change => change.entry),
    notes: noteChanges.map(change => change.entry),
  };
}

/** The user's beers after every change of `plan` is written. */
export function applyPlan(plan, userBeers = []) {
  const { entries, notes } = getPlannedRecords(plan);
  return joinRecords({
    entries: [...userBeers.flatMap(({ entry }) => entry ?? []), ...entries],
    notes: [...userBeers.flatMap(({ note }) => note ?? []), ...notes],
  });
}

/** One flat object of the values that a spreadsheet row can hold. */
export function getBeerValues({ beer, entry, note }) {
  return {
    name: beer.name,
    breweryName: beer.breweryName,
    style: beer.style,
    abv: beer.abv,
    ibu: beer.ibu,
    vintage: beer.vintage,
    quantity: entry?.quantity ?? null,
    location: entry?.location ?? null,
    drinkByDate: entry?.drinkByDate ?? null,
    lastConsumedDate: entry?.lastConsumedDate ?? null,
    rating: note?.rating ?? null,
    tastedDate: note?.tastedDate ?? null,
    isFavorite: note?.isFavorite ?? false,
    text: note?.text ?? '',
  };
}

/** The values of the beers that `content` gives in an empty app. */
export async function importValues(content, options = {}) {
  const { beers } = await planContent(content, [], options);
  return beers.map(getBeerValues);
}
