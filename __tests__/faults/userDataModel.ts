/**
 * The stock and note rules as plain data, written apart from the app's code.
 * `stock` and `notes` map a beer id to its values; `undo` is the change on offer.
 */
export const EMPTY_MODEL = { stock: {}, notes: {}, undo: null };

const EMPTY_NOTE = { isFavorite: false, rating: null, text: '' };

function omitKey(object, key) {
  const { [key]: _omitted, ...otherValues } = object;
  return otherValues;
}

function setEntry(model, beerId, fields, undo = null) {
  const entry = { ...model.stock[beerId], ...fields };
  return { ...model, stock: { ...model.stock, [beerId]: entry }, undo };
}

function setQuantity(model, beerId, quantity) {
  const undo = { beerId, quantity: model.stock[beerId].quantity };
  return setEntry(model, beerId, { quantity }, undo);
}

function changeNote(model, beerId, changes) {
  const note = { ...EMPTY_NOTE, ...model.notes[beerId], ...changes };
  const notes =
    note.isFavorite || note.rating || note.text
      ? { ...model.notes, [beerId]: note }
      : omitKey(model.notes, beerId);
  return { ...model, notes };
}

/** Returns `model` itself for an action that changes nothing. */
export function applyAction(model, action) {
  const { type, beerId, name, quantity, changes } = action;
  const entry = model.stock[beerId];
  const { undo } = model;
  switch (type) {
    case 'addBeer':
      return entry ? model : setEntry(model, beerId, { name, quantity: 1 });
    case 'addCustomBeer':
      return setEntry(model, beerId, { name, quantity });
    case 'editCustomBeer':
      return entry ? setEntry(model, beerId, { name }) : model;
    case 'refill':
      return entry ? setQuantity(model, beerId, quantity) : model;
    case 'markEmpty':
      return entry?.quantity ? setQuantity(model, beerId, 0) : model;
    case 'decrement':
      return entry?.quantity
        ? setQuantity(model, beerId, entry.quantity - 1)
        : model;
    case 'remove':
      return entry
        ? { ...model, stock: omitKey(model.stock, beerId), undo: null }
        : model;
    case 'undo':
      return undo
        ? setEntry(model, undo.beerId, { quantity: undo.quantity })
        : model;
    case 'changeNote':
      return changeNote(model, beerId, changes);
    case 'removeNote':
      return changeNote(model, beerId, EMPTY_NOTE);
    default:
      throw new Error(`Unknown action type ${type}`);
  }
}
