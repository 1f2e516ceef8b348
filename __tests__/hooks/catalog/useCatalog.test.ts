import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { useCatalog } from '../../../src/hooks/catalog/useCatalog';
import { checkProperty } from '../../faults/properties';
import {
  buildBeers,
  buildFilters,
  getIds,
  ONE_DAY_MS,
} from '../../support/builders';
import { renderListHook } from '../../support/renderListHook';
import {
  advanceClock,
  createManualCatalog,
  launchStores,
} from '../../support/stores';
import { advanceTime } from '../../support/userActions';

const RUN_COUNT = 60;
const beers = buildBeers(90, index => ({
  name: `${index % 3 === 0 ? 'Stout' : 'Lager'} ${index}`,
  abv: index % 10 === 0 ? null : (index * 7) % 13,
}));

/** The real `useCatalog`, over a provider that the events answer by hand. */
async function startSession() {
  const catalog = createManualCatalog();
  const stores = await launchStores(catalog);
  const { result, unmountAsync } = await renderListHook(useCatalog, stores);
  return { result, unmountAsync, stores, requests: catalog.requests };
}

function takeRequest({ requests }, index) {
  return requests.splice(index % requests.length, 1)[0];
}

/** A nonzero `shift` moves the page boundaries, so pages overlap or skip. */
function sendResponse(request, shift) {
  const { query, page, perPage } = request;
  const matches = beers.filter(beer => beer.name.includes(query.value));
  const startIndex = Math.max(0, (page - 1) * perPage + shift);
  const endIndex = startIndex + perPage;
  return request.resolvePage(
    matches.slice(startIndex, endIndex),
    endIndex < matches.length,
    matches.length,
  );
}

const EVENTS = {
  resolveRequest: (session, { index, shift }) => {
    const request = takeRequest(session, index);
    return request && sendResponse(request, shift);
  },
  rejectRequest: (session, { index }) =>
    takeRequest(session, index)?.rejectPage(),
  scrollToEnd: ({
    result: {
      current: { list },
    },
  }) => list.setLastVisibleIndex(list.beers.length - 1),
  refreshList: ({ result }) => result.current.list.refreshList(),
  retryRequest: ({ result }) => result.current.list.retryRequest(),
  setSearchText: ({ result }, { text }) => result.current.setSearchText(text),
  setSort: ({ result }, { sort }) =>
    result.current.setFilters(buildFilters({ sort })),
  toggleNetwork: ({ stores }) =>
    stores.networkStore.setState(state => ({ isOffline: !state.isOffline })),
  openFilterSheet: ({ stores }) => stores.catalogPassStore.startPass(),
  expireCache: () => advanceClock(ONE_DAY_MS + 1),
};

/** A type that `types` repeats is that much more frequent. */
function createEventsArbitrary(types) {
  return fc.array(
    fc.record({
      type: fc.constantFrom(...types),
      index: fc.nat(2),
      shift: fc.constantFrom(0, 0, 0, -1, 10, -25),
      text: fc.constantFrom('', '', 'Stout', 'Lager', 'Lager 1'),
      sort: fc.constantFrom('default', 'abvDescending'),
    }),
    // 30 events of 300 ms end before any request times out.
    { minLength: 20, maxLength: 30, size: 'max' },
  );
}

const FREQUENT_TYPES = [
  'resolveRequest',
  'resolveRequest',
  'resolveRequest',
  'scrollToEnd',
  'toggleNetwork',
];
const ALL_TYPES = [...FREQUENT_TYPES, ...Object.keys(EVENTS)];

async function applyEvent(session, event) {
  await act(async () => EVENTS[event.type](session, event));
  await advanceTime(300);
}

/** A sorted list can become a selected list until it shows a page. */
async function showFirstSortedPage(session, sort) {
  await applyEvent(session, { type: 'setSort', sort });
  await act(() => sendResponse(session.requests.pop(), 0));
}

/** Calls the checker from `createChecker` after each event of each sequence. */
function checkEachEvent(types, createChecker) {
  return checkProperty(
    fc.asyncProperty(createEventsArbitrary(types), async events => {
      const session = await startSession();
      const checkList = await createChecker(session);
      try {
        for (const event of events) {
          await applyEvent(session, event);
          checkList(session.result.current.list);
        }
      } finally {
        await session.unmountAsync();
      }
    }),
    RUN_COUNT,
  );
}

describe('useCatalog, in any order of responses, failures, reconnects and expiry', () => {
  test('shows no card twice', async () => {
    await checkEachEvent(ALL_TYPES, () => list => {
      expect(new Set(getIds(list.beers)).size).toBe(list.beers.length);
    });
  });

  test.each(['default', 'abvDescending'])(
    'moves and removes no card of a paged list in %s order without a refresh',
    async sort => {
      const types = ALL_TYPES.filter(
        type => type !== 'refreshList' && type !== 'setSort',
      );

      await checkEachEvent(types, async session => {
        if (sort !== 'default') await showFirstSortedPage(session, sort);
        let previousIds = getIds(session.result.current.list.beers);
        return list => {
          if (list.query.type === 'search') return;
          const ids = getIds(list.beers);
          expect(ids.slice(0, previousIds.length)).toEqual(previousIds);
          previousIds = ids;
        };
      });
    },
  );

  test('shows no result of another search', async () => {
    await checkEachEvent(ALL_TYPES, () => list => {
      const [word] = list.query.value.split(' ');

      expect(list.beers.filter(beer => !beer.name.includes(word))).toEqual([]);
    });
  });

  test('shows no spinner without a request in flight', async () => {
    await checkEachEvent(ALL_TYPES, ({ requests }) => list => {
      const isInFlight = requests.some(request => !request.signal.aborted);

      expect((list.isLoading || list.isRefreshing) && !isInFlight).toBe(false);
    });
  });

  test('stops requesting when the provider repeats one page', async () => {
    const maxResponseCount = 60;

    await checkProperty(
      fc.asyncProperty(createEventsArbitrary(ALL_TYPES), async events => {
        const session = await startSession();
        for (const event of events) await applyEvent(session, event);

        for (
          let count = 0;
          count < maxResponseCount && session.requests.length > 0;
          count += 1
        ) {
          await act(() =>
            takeRequest(session, 0).resolvePage(beers.slice(0, 25)),
          );
        }

        expect(session.requests).toEqual([]);
        await session.unmountAsync();
      }),
      RUN_COUNT,
    );
  });
});
