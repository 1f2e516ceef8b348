import * as fc from 'fast-check';

import { buildBeer, buildCustomSummary } from '../support/builders';
import { isCustomId } from './userDataModel';

const CATALOG_IDS = ['b1', 'b2'];

const getBeer = ({ beerId: id, name }) =>
  isCustomId(id) ? buildCustomSummary({ id, name }) : buildBeer({ id, name });

/** These show their change at once, so fast taps can queue them. */
const IMMEDIATE_ACTIONS = {
  addBeer: ({ stockStore }, action) => stockStore.addBeer(getBeer(action)),
  addStockedBeer: ({ stockStore }, { quantity, location, ...action }) =>
    stockStore.addBeer(getBeer(action), { quantity, location }),
  incrementQuantity: ({ stockStore }, { beerId }) =>
    stockStore.incrementQuantity(beerId),
  decrementQuantity: ({ stockStore }, { beerId }) =>
    stockStore.decrementQuantity(beerId),
  markEmpty: ({ stockStore }, { beerId }) => stockStore.markEmpty(beerId),
  refillBeer: ({ stockStore }, { beerId, quantity }) =>
    stockStore.refillBeer(beerId, quantity),
  setLocation: ({ stockStore }, { beerId, location }) =>
    stockStore.setCellarFields(beerId, { location, drinkByDate: null }),
  changeNote: ({ noteStore }, action) =>
    noteStore.changeNote(getBeer(action), action.changes),
};

/** These follow a finished write, or wait for the queued ones. */
const SEQUENTIAL_ACTIONS = {
  restoreQuantity: ({ stockStore }, { beerId, undoEntry }) =>
    stockStore.restoreQuantity({ ...undoEntry, beerId }),
  // The form does not offer a purchase that would exceed 99.
  addPurchase: ({ stockStore }, { beerId, location }) =>
    stockStore.getState().entries.get(beerId)?.quantity === 99
      ? { outcome: 'unchanged' }
      : stockStore.addPurchase(beerId, {
          quantity: 1,
          location,
          drinkByDate: null,
        }),
  removeFromStock: ({ userBeerActions }, { beerId }) =>
    userBeerActions.removeFromStock(beerId),
  addTastedBeer: ({ userBeerActions }, action) =>
    userBeerActions.addTastedBeer(getBeer(action), action.changes),
  editBeer: ({ userBeerActions }, action) =>
    userBeerActions.editCustomBeer(getBeer(action)),
  deleteBeer: ({ userBeerActions }, { beerId }) =>
    userBeerActions.deleteCustomBeer(beerId),
};

const ACTIONS = { ...IMMEDIATE_ACTIONS, ...SEQUENTIAL_ACTIONS };

function selectBeerId(session, { type, beerIndex }) {
  const { stock, notes } = session.model;
  const customIds = Object.keys({ ...stock, ...notes }).filter(isCustomId);
  if (type === 'addStockedBeer' || type === 'addTastedBeer') {
    session.customBeerCount += 1;
    return `custom:${session.customBeerCount}`;
  }
  const isCustomOnly = type === 'editBeer' || type === 'deleteBeer';
  const beerIds = isCustomOnly ? customIds : [...CATALOG_IDS, ...customIds];
  return beerIds[beerIndex % beerIds.length] ?? 'custom:deleted';
}

/** Returns the action, with its beer id, and the promise of its result. */
export function startAction(session, fields) {
  const action = { ...fields, beerId: selectBeerId(session, fields) };
  return { action, pendingResult: ACTIONS[action.type](session.app, action) };
}

function createActionArbitrary(actions) {
  const dateArbitrary = fc.constantFrom(null, '2026-12-31');
  return fc.record({
    type: fc.constantFrom(...Object.keys(actions)),
    beerIndex: fc.nat(4),
    name: fc.constantFrom('Bière "X"', '🍺\\'),
    quantity: fc.constantFrom(1, 2, 99),
    location: fc.constantFrom(null, 'Cave'),
    undoEntry: fc.record({
      quantity: fc.constantFrom(0, 6),
      lastConsumedDate: dateArbitrary,
    }),
    changes: fc.record(
      {
        isFavorite: fc.boolean(),
        rating: fc.constantFrom(null, 0.25, 5),
        tastedDate: dateArbitrary,
        text: fc.constantFrom('', 'Dry\nfinish'),
      },
      { requiredKeys: [] },
    ),
  });
}

export const actionArbitrary = createActionArbitrary(ACTIONS);
export const immediateActionArbitrary =
  createActionArbitrary(IMMEDIATE_ACTIONS);
