/**
 * The stock and note rules as plain data, written apart from the app's code.
 * `stock` and `notes` map a beer id to its values.
 */
export const EMPTY_MODEL = { stock: {}, notes: {} };
export const CURRENT_DATE = '2027-01-10';

const NEW_ENTRY = { quantity: 1, location: null, lastConsumedDate: null };
const BLANK_NOTE = {
  isFavorite: false,
  rating: null,
  tastedDate: null,
  text: '',
};

/** What `fixtures/storageVersion1Notes.json` must hold once it is migrated. */
export const MIGRATED_MODEL = {
  stock: {
    'custom:editedAfterItsNote0001': {
      ...NEW_ENTRY,
      name: 'Garage Saison II',
      quantity: 3,
    },
  },
  notes: {
    'custom:editedAfterItsNote0001': {
      ...BLANK_NOTE,
      customName: 'Garage Saison',
      rating: 5,
    },
    'custom:hasNoStockEntry000002': {
      ...BLANK_NOTE,
      customName: 'First Batch',
      rating: 2,
      text: 'Too sweet',
    },
    b2: { ...BLANK_NOTE, tastedDate: '2027-01-04', text: 'Grapefruit 🍺' },
    b3: { ...BLANK_NOTE, isFavorite: true },
  },
};

export const isCustomId = beerId => beerId.startsWith('custom:');

const hasContent = note =>
  note.isFavorite || note.rating || note.tastedDate || note.text;

/** Returns the entry after `action`, or undefined if there is none. */
function getNextEntry(entry, { type, name, quantity, location, undoEntry }) {
  if (type === 'addBeer') return entry ?? { ...NEW_ENTRY, name };
  if (type === 'addStockedBeer') {
    return { ...NEW_ENTRY, name, quantity, location };
  }
  if (!entry || type === 'removeFromStock' || type === 'deleteBeer')
    return undefined;
  const changedFields = {
    editBeer: { name },
    setLocation: { location },
    refillBeer: { quantity },
    markEmpty: { quantity: 0 },
    incrementQuantity: { quantity: Math.min(entry.quantity + 1, 99) },
    decrementQuantity: entry.quantity > 0 && {
      quantity: entry.quantity - 1,
      lastConsumedDate: CURRENT_DATE,
    },
    addPurchase: entry.quantity < 99 && {
      quantity: entry.quantity + 1,
      location:
        entry.quantity > 0
          ? (entry.location ?? location)
          : (location ?? entry.location),
    },
    restoreQuantity: {
      quantity: undoEntry?.quantity,
      lastConsumedDate: undoEntry?.lastConsumedDate,
    },
  }[type];
  return { ...entry, ...changedFields };
}

/** Returns the note after `action`, or undefined if there is none. */
function getNextNote(note, entry, { type, beerId, name, changes }) {
  const createNote = (fields, beerName) => ({
    ...BLANK_NOTE,
    ...note,
    ...fields,
    customName: isCustomId(beerId) ? beerName : undefined,
  });
  switch (type) {
    case 'addTastedBeer':
      return createNote(changes, name);
    case 'editBeer':
      return note && createNote({}, name);
    case 'deleteBeer':
      return undefined;
    case 'changeNote': {
      const nextNote = createNote(changes, name);
      const isKept = hasContent(nextNote) || (note && isCustomId(beerId));
      return isKept ? nextNote : undefined;
    }
    case 'removeFromStock': {
      if (!entry) return note;
      const tastedDate = note?.tastedDate ?? entry.lastConsumedDate;
      const nextNote = createNote({ tastedDate }, entry.name);
      return hasContent(nextNote) ? nextNote : undefined;
    }
    default:
      return note;
  }
}

function setValue(values, beerId, value) {
  const { [beerId]: _previousValue, ...otherValues } = values;
  return value ? { ...otherValues, [beerId]: value } : otherValues;
}

/** The part of `action` that is written first. */
export function applyNoteChange({ stock, notes }, action) {
  const { beerId } = action;
  const note = getNextNote(notes[beerId], stock[beerId], action);
  return { stock, notes: setValue(notes, beerId, note) };
}

export function applyAction(model, action) {
  const entry = getNextEntry(model.stock[action.beerId], action);
  return {
    ...applyNoteChange(model, action),
    stock: setValue(model.stock, action.beerId, entry),
  };
}
