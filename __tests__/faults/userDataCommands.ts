import * as fc from 'fast-check';

import { upsertBeers } from '../../src/domain/catalog/catalogCache';
import { STOCK_KEY } from '../../src/storage/keys';
import { isFailure } from '../../src/stores/userData/entryChanges';
import { buildBeers } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  cachePage,
  flushPromises,
  launchStores,
  STORAGE_ERROR,
} from '../support/stores';
import {
  actionArbitrary,
  immediateActionArbitrary,
  startAction,
} from './userDataActions';
import { applyAction, applyNoteChange } from './userDataModel';

const records = buildBeers(2);
const excessBeers = buildBeers(501, index => ({ id: `excess-${index}` }));

const CATALOG_OPERATIONS = {
  refreshCatalog: app => cachePage(app),
  openDelistedBeer: app => app.catalogSync.fetchBeer('b3').catch(() => null),
  evict: ({ cacheStore }) => {
    cacheStore.updateCache(cache => upsertBeers(cache, excessBeers));
    // Left in the cache, 500 beers would slow every later relaunch.
    cacheStore.updateCache(cache => ({ ...cache, beers: new Map() }));
  },
  clearCache: app => app.cacheStore.clearCache(),
};

/** The real stores beside the model of what they must hold. */
export async function startSession(storage, model) {
  const session = {
    model,
    customBeerCount: 0,
    /** Every entry that was shown, also for a write that was then refused. */
    shownEntries: new Set(),
    /** Actions that failed with no injected fault, or succeeded despite one. */
    misreportedActions: [],
    keysWrittenByCatalog: [],
  };
  await launchSession(session, storage);
  return session;
}

async function launchSession(session, storage) {
  session.app = await launchStores({ records, storage });
  session.app.stockStore.subscribe(({ entries }) =>
    entries.forEach(entry => session.shownEntries.add(entry)),
  );
}

function relaunchSession(session) {
  const values = Object.fromEntries(session.app.storage.values);
  return launchSession(session, createMemoryStorage(values));
}

/** Replaces the next write to `target`, if one starts before `restore`. */
function interceptWrite({ storage }, target, intercept) {
  const methods = { setItem: storage.setItem, removeItem: storage.removeItem };
  const fault = {
    isInjected: false,
    restore: () => Object.assign(storage, methods),
  };
  for (const [name, write] of Object.entries(methods)) {
    storage[name] = (key, value) => {
      const keyTarget = key === STOCK_KEY ? 'stock' : 'note';
      if (keyTarget !== target) return write(key, value);
      fault.restore();
      fault.isInjected = true;
      return intercept(() => write(key, value));
    };
  }
  return fault;
}

const rejectWrite = () => Promise.reject(STORAGE_ERROR);

/** The model after `action` stopped at its write to `target`. */
function applyPartialAction(model, action, target, isWriteApplied) {
  if (target === 'stock' && isWriteApplied) return applyAction(model, action);
  if (target === 'note' && !isWriteApplied) return model;
  return applyNoteChange(model, action);
}

async function runAction(session, { fields, failingTarget }) {
  const fault = interceptWrite(session.app, failingTarget, rejectWrite);
  const { action, pendingResult } = startAction(session, fields);
  if (isFailure(await pendingResult) !== fault.isInjected) {
    session.misreportedActions.push(action);
  }
  fault.restore();
  session.model = fault.isInjected
    ? applyPartialAction(session.model, action, failingTarget, false)
    : applyAction(session.model, action);
}

/** Starts every action before the first write ends, as fast taps do. */
async function runQueuedActions(session, { actions, failingTarget }) {
  const fault = interceptWrite(session.app, failingTarget, rejectWrite);
  const startedActions = actions.map(fields => startAction(session, fields));
  for (const { action, pendingResult } of startedActions) {
    if (!isFailure(await pendingResult)) {
      session.model = applyAction(session.model, action);
    } else if (!fault.isInjected) {
      session.misreportedActions.push(action);
    }
  }
  fault.restore();
}

/** Ends the process during a write, which storage has applied or has not. */
async function interruptWrite(session, { fields, target, isWriteApplied }) {
  const fault = interceptWrite(session.app, target, write => {
    if (isWriteApplied) void write();
    return new Promise(() => undefined);
  });
  const { action } = startAction(session, fields);
  await flushPromises();
  session.model = fault.isInjected
    ? applyPartialAction(session.model, action, target, isWriteApplied)
    : applyAction(session.model, action);
  await relaunchSession(session);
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

const COMMANDS = {
  runAction,
  runQueuedActions,
  interruptWrite,
  relaunchSession,
  runCatalogOperation,
};

export function runCommand(session, [name, options]) {
  return COMMANDS[name](session, options);
}

const createCommandArbitrary = (weight, name, options) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.record(options)),
});

const failingTarget = fc.constantFrom(null, null, 'stock', 'note');

export const commandArbitrary = fc.oneof(
  createCommandArbitrary(10, 'runAction', {
    fields: actionArbitrary,
    failingTarget,
  }),
  createCommandArbitrary(5, 'runQueuedActions', {
    actions: fc.array(immediateActionArbitrary, { maxLength: 4 }),
    failingTarget,
  }),
  createCommandArbitrary(4, 'interruptWrite', {
    fields: actionArbitrary,
    target: fc.constantFrom('stock', 'note'),
    isWriteApplied: fc.boolean(),
  }),
  createCommandArbitrary(1, 'relaunchSession', {}),
  createCommandArbitrary(2, 'runCatalogOperation', {
    operation: fc.constantFrom(...Object.keys(CATALOG_OPERATIONS)),
  }),
);
