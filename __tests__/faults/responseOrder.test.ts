import * as fc from 'fast-check';

import { createQuery } from '../../src/domain/catalog/catalogQuery';
import { createBeerListStore } from '../../src/stores/catalog/beerListStore';
import { buildBeers, getIds } from '../support/builders';
import {
  createManualCatalog,
  launchStores,
  openList,
  scrollToEnd,
} from '../support/stores';
import { checkProperty } from './properties';

const beers = buildBeers(90, index => ({
  name: `${index % 3 === 0 ? 'Stout' : 'Lager'} ${index}`,
}));

/** The catalog screen's use of the list stores, with manual responses. */
async function startSession() {
  const catalog = createManualCatalog();
  const app = await launchStores(catalog);
  const fullList = await openList(app);
  return { app, fullList, list: fullList, pendingRequests: catalog.requests };
}

function takeRequest({ pendingRequests }, index) {
  return pendingRequests.splice(index % pendingRequests.length, 1)[0];
}

/** Answers with the matches from `offset` on, which may repeat any page. */
function respond(request, offset, beerCount, hasMore) {
  const matches = beers.filter(beer => beer.name.includes(request.query.value));
  return request.respond(matches.slice(offset, offset + beerCount), hasMore);
}

const EVENTS = {
  respond: (session, { index, offset, beerCount, hasMore }) => {
    const request = takeRequest(session, index);
    return request && respond(request, offset, beerCount, hasMore);
  },
  fail: (session, { index }) => takeRequest(session, index)?.fail(),
  scroll: ({ list }) => scrollToEnd(list),
  refresh: ({ list }) => list.refresh(),
  retry: ({ list }) => list.retry(),
  search: (session, { text }) => {
    const { app, fullList, list } = session;
    if (list !== fullList) list.cancelRequest();
    const query = createQuery('search', text);
    session.list = text
      ? createBeerListStore(app, query, fullList.getState().beers)
      : fullList;
    session.list.open();
  },
  toggleNetwork: ({ app, list }) => {
    app.networkStore.setState(state => ({ isOffline: !state.isOffline }));
    list.open();
  },
};

const eventsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('respond', 'respond', ...Object.keys(EVENTS)),
    index: fc.nat(5),
    offset: fc.constantFrom(0, 10, 25, 50),
    beerCount: fc.constantFrom(0, 1, 25),
    hasMore: fc.constantFrom(true, true, false),
    text: fc.constantFrom('', 'Stout', 'Lager'),
  }),
  { maxLength: 40, size: 'max' },
);

/** Calls `check` after each event of each random sequence. */
function checkEachEvent(check) {
  return checkProperty(
    fc.asyncProperty(eventsArbitrary, async events => {
      const session = await startSession();
      for (const event of events) {
        await EVENTS[event.type](session, event);
        check(session);
      }
    }),
    150,
  );
}

describe('late, failed and repeated responses', () => {
  test('never show a card twice', async () => {
    await checkEachEvent(({ list }) => {
      const ids = getIds(list.getState().beers);

      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  test('never show a result of another search', async () => {
    await checkEachEvent(({ list }) => {
      const staleBeers = list
        .getState()
        .beers.filter(beer => !beer.name.includes(list.query.value));

      expect(staleBeers).toEqual([]);
    });
  });

  test('never show a spinner without a request in flight', async () => {
    await checkEachEvent(({ app, list, pendingRequests }) => {
      const { request, pages, failure } = list.getState();
      const isAwaitingFirstPage =
        pages.pageCount === 0 &&
        !failure &&
        !app.networkStore.getState().isOffline;
      const isInFlight = pendingRequests.some(
        ({ query }) => query.value === list.query.value,
      );
      const hasSpinner = request !== null || isAwaitingFirstPage;

      expect(hasSpinner && !isInFlight).toBe(false);
    });
  });

  test('end in a bounded number of requests when a page repeats forever', async () => {
    const maxResponseCount = 60;

    await checkProperty(
      fc.asyncProperty(eventsArbitrary, async events => {
        const session = await startSession();
        for (const event of events) await EVENTS[event.type](session, event);

        for (let count = 0; count < maxResponseCount; count += 1) {
          const request = takeRequest(session, 0);
          if (request) await respond(request, 0, 25, true);
        }

        expect(session.pendingRequests).toEqual([]);
      }),
      150,
    );
  });
});
