import * as fc from 'fast-check';

import { upsertBeers } from '../../src/domain/catalog/catalogCache';
import { buildBeer, buildBeers, buildCustomBeer } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  cachePage,
  flushPromises,
  launchStores,
  relaunchStores,
  STORAGE_ERROR,
} from '../support/stores';
import { applyAction, EMPTY_MODEL } from './userDataModel';

const CATALOG_IDS = ['b1', 'b2'];
const records = buildBeers(2);
const excessBeers = buildBeers(501, index => ({ id: `excess-${index}` }));

const STORE_ACTIONS = {
  addBeer: ({ stockStore }, { beerId, name }) =>
    stockStore.addBeer(buildBeer({ id: beerId, name })),
  addCustomBeer: ({ stockStore }, { name, quantity }) =>
    stockStore.addCustomBeer(buildCustomBeer({ name }), quantity),
  editCustomBeer: ({ stockStore }, { beerId, name }) =>
    stockStore.editCustomBeer(beerId, buildCustomBeer({ name })),
  refill: ({ stockStore }, { beerId, quantity }) =>
    stockStore.refill(beerId, quantity),
  markEmpty: ({ stockStore }, { beerId }) => stockStore.markEmpty(beerId),
  decrement: ({ stockStore }, { beerId }) => stockStore.decrement(beerId),
  remove: ({ stockStore }, { beerId }) => stockStore.remove(beerId),
  undo: ({ stockStore }) => stockStore.undo(),
  changeNote: ({ noteStore }, { beerId, changes }) =>
    noteStore.changeNote(buildBeer({ id: beerId }), changes),
};

const CATALOG_OPERATIONS = {
  refresh: app => cachePage(app),
  openDelistedBeer: app => app.catalogSync.fetchBeer('b3').catch(() => null),
  evict: ({ cacheStore }) => {
    cacheStore.updateCache(cache => upsertBeers(cache, excessBeers));
    // Left in the cache, 500 beers would slow every later relaunch.
    cacheStore.updateCache(cache => ({ ...cache, beers: new Map() }));
  },
  clearCache: app => app.cacheStore.clearCache(),
};

/** The real stores beside the model of what they must hold. */
export async function startSession() {
  const app = await launchStores({ records });
  return { app, model: EMPTY_MODEL, keysWrittenByCatalog: [] };
}

const getStockIds = app => [...app.stockStore.getState().entries.keys()];
const isCustomId = beerId => !CATALOG_IDS.includes(beerId);

function selectBeerId({ app }, { type, beerIndex }) {
  const customIds = getStockIds(app).filter(isCustomId);
  const beerIds =
    { addBeer: CATALOG_IDS, editCustomBeer: customIds }[type] ??
    CATALOG_IDS.concat(customIds);
  return beerIds[beerIndex % beerIds.length];
}

/** Returns the action, with its beer id, and the promise of its result. */
function startAction(session, fields) {
  const action = { ...fields, beerId: selectBeerId(session, fields) };
  const pendingResult = STORE_ACTIONS[action.type](session.app, action);
  if (action.type === 'addCustomBeer') {
    action.beerId = getStockIds(session.app).at(-1);
  }
  return { action, pendingResult };
}

/** Replaces the next user-data write, if one starts before `restore`. */
function interceptNextWrite({ storage }, intercept) {
  const methods = { setItem: storage.setItem, removeItem: storage.removeItem };
  const restore = () => Object.assign(storage, methods);
  for (const [name, write] of Object.entries(methods)) {
    storage[name] = (...args) => {
      restore();
      return intercept(() => write(...args));
    };
  }
  return restore;
}

/** Starts every action before the first write ends, as fast taps do. */
async function runActions(session, { actions, isFirstWriteFailing }) {
  const restore = interceptNextWrite(session.app, write =>
    isFirstWriteFailing ? Promise.reject(STORAGE_ERROR) : write(),
  );
  const startedActions = actions.map(fields => startAction(session, fields));
  const removedCustomIds = [];
  for (const { action, pendingResult } of startedActions) {
    const { outcome } = await pendingResult;
    if (outcome !== 'failed') {
      session.model = applyAction(session.model, action);
    } else if (action.type !== 'changeNote') {
      session.model = { ...session.model, undo: null };
    }
    const isRemoved = action.type === 'remove' && outcome === 'saved';
    if (isRemoved && isCustomId(action.beerId)) {
      removedCustomIds.push(action.beerId);
    }
  }
  for (const beerId of removedCustomIds) {
    session.model = applyAction(session.model, { type: 'removeNote', beerId });
  }
  restore();
}

/** Ends the process during a write, which storage has applied or has not. */
async function interruptWrite(session, { fields, isWriteApplied }) {
  interceptNextWrite(session.app, write => {
    if (isWriteApplied) void write();
    return new Promise(() => undefined);
  });
  const { action } = startAction(session, fields);
  await flushPromises();
  if (isWriteApplied) session.model = applyAction(session.model, action);
  await relaunch(session);
}

async function relaunch(session) {
  const values = Object.fromEntries(session.app.storage.values);
  const storage = createMemoryStorage(values);
  session.app = await relaunchStores({ records, storage });
  session.model = { ...session.model, undo: null };
}

async function runCatalogOperation(session, { operation }) {
  const { setItem, removeItem, multiSet, multiRemove } = session.app.storage;
  jest.clearAllMocks();
  await CATALOG_OPERATIONS[operation](session.app);
  await flushPromises();
  const getArguments = method => method.mock.calls.map(([first]) => first);
  session.keysWrittenByCatalog.push(
    ...[setItem, removeItem, multiRemove].flatMap(getArguments).flat(),
    ...getArguments(multiSet).flatMap(items => items.map(([key]) => key)),
  );
}

const COMMANDS = { runActions, interruptWrite, relaunch, runCatalogOperation };

export function runCommand(session, [name, options]) {
  return COMMANDS[name](session, options);
}

function createActionArbitrary(types) {
  return fc.record({
    type: fc.constantFrom(...types),
    beerIndex: fc.nat(3),
    name: fc.constantFrom('Bière "X"', '🍺\\'),
    quantity: fc.constantFrom(1, 2, 99),
    changes: fc.record(
      {
        isFavorite: fc.boolean(),
        rating: fc.constantFrom(null, 1, 5),
        text: fc.constantFrom('', 'Dry\nfinish'),
      },
      { requiredKeys: [] },
    ),
  });
}

const ACTION_TYPES = Object.keys(STORE_ACTIONS);
// Undo is offered only after a write, so it cannot be queued behind one.
const QUEUED_TYPES = ACTION_TYPES.filter(type => type !== 'undo');

const createCommandArbitrary = (weight, name, options) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.record(options)),
});

export const commandArbitrary = fc.oneof(
  createCommandArbitrary(8, 'runActions', {
    actions: fc.tuple(createActionArbitrary(['undo', ...ACTION_TYPES])),
    isFirstWriteFailing: fc.constantFrom(false, false, true),
  }),
  createCommandArbitrary(6, 'runActions', {
    actions: fc.array(createActionArbitrary(QUEUED_TYPES), { maxLength: 4 }),
    isFirstWriteFailing: fc.boolean(),
  }),
  createCommandArbitrary(2, 'interruptWrite', {
    fields: createActionArbitrary(ACTION_TYPES),
    isWriteApplied: fc.boolean(),
  }),
  createCommandArbitrary(1, 'relaunch', {}),
  createCommandArbitrary(2, 'runCatalogOperation', {
    operation: fc.constantFrom(...Object.keys(CATALOG_OPERATIONS)),
  }),
);
