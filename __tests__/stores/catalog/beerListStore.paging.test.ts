import { buildBeers } from '../../support/builders';
import {
  createManualCatalog,
  launchStores,
  openList,
  relaunchStores,
  scrollToEnd,
} from '../../support/stores';

const beers = buildBeers(75);
const [firstPage, secondPage, thirdPage] = [0, 25, 50].map(index =>
  beers.slice(index, index + 25),
);

let app;
let list;
let requests;

const getRequestedPages = () => requests.map(request => request.page);
const resolveLastRequest = (...args) => requests.at(-1).resolvePage(...args);

async function respondRepeatedly(count, pageBeers) {
  for (let index = 0; index < count; index += 1)
    await resolveLastRequest(pageBeers);
}

beforeEach(async () => {
  jest.useFakeTimers();
  const catalog = createManualCatalog();
  requests = catalog.requests;
  app = await launchStores(catalog);
  list = await openList(app);
});

describe('the first page', () => {
  test('is requested once, however often the list is opened', () => {
    list.openList();
    list.retryRequest();

    expect(getRequestedPages()).toEqual([1]);
  });

  test.each(['unavailable', 'rateLimited'])('fails as %s', async kind => {
    await requests[0].rejectPage(kind);

    expect(list.getState()).toMatchObject({ request: null, failure: { kind } });
  });

  test('is not retried automatically', async () => {
    await requests[0].rejectPage();

    list.openList();

    expect(getRequestedPages()).toEqual([1]);
  });

  test('loads on Retry', async () => {
    await requests[0].rejectPage();

    list.retryRequest();
    await resolveLastRequest(firstPage);

    expect(list.getState()).toMatchObject({ beers: firstPage, failure: null });
  });

  test('may be empty without a failure', async () => {
    await resolveLastRequest([], false);

    expect(list.getState()).toMatchObject({ request: null, failure: null });
  });

  test('is followed by the next when it has no valid beer', async () => {
    await resolveLastRequest([]);
    await resolveLastRequest(secondPage);

    expect(list.getState().beers).toEqual(secondPage);
  });
});

describe('the next page', () => {
  beforeEach(() => resolveLastRequest(firstPage));

  test.each([
    [18, [1]],
    [19, [1, 2]],
  ])('at index %i of 25 gives the requests %j', (index, expectedPages) => {
    list.setLastVisibleIndex(index);

    expect(getRequestedPages()).toEqual(expectedPages);
  });

  test('is not requested again while in flight', () => {
    [22, 23, 24].forEach(list.setLastVisibleIndex);

    expect(getRequestedPages()).toEqual([1, 2]);
  });

  test('is not requested after the last page', async () => {
    await scrollToEnd(list);
    await resolveLastRequest(secondPage, false);

    await scrollToEnd(list);

    expect(getRequestedPages()).toEqual([1, 2]);
  });

  test('shows an id that is repeated across pages once', async () => {
    await scrollToEnd(list);

    await resolveLastRequest([beers[24], ...secondPage]);

    expect(list.getState().beers).toEqual(beers.slice(0, 50));
  });

  test('keeps the list when it fails', async () => {
    await scrollToEnd(list);

    await requests[1].rejectPage();

    expect(list.getState()).toMatchObject({
      beers: firstPage,
      request: null,
      failure: { request: 'nextPage' },
    });
  });

  test('is requested again after a failure only by Retry', async () => {
    await scrollToEnd(list);
    await requests[1].rejectPage();

    await scrollToEnd(list);
    expect(getRequestedPages()).toEqual([1, 2]);
    list.retryRequest();

    expect(getRequestedPages()).toEqual([1, 2, 2]);
  });

  test.each([
    ['no valid beer', []],
    ['only repeated beers', firstPage],
  ])('with %s is followed by three more, then fails', async (_name, page) => {
    await scrollToEnd(list);

    await respondRepeatedly(4, page);

    expect(getRequestedPages()).toEqual([1, 2, 3, 4, 5]);
    expect(list.getState().failure).toMatchObject({ request: 'nextPage' });
  });

  test('continues on Retry after the pages that added no beer', async () => {
    await scrollToEnd(list);
    await respondRepeatedly(4, []);

    list.retryRequest();

    expect(requests.at(-1).page).toBe(6);
  });
});

describe('a refresh', () => {
  beforeEach(async () => {
    await resolveLastRequest(firstPage);
    await scrollToEnd(list);
  });

  test('replaces all pages', async () => {
    await resolveLastRequest(secondPage);

    list.refreshList();
    await resolveLastRequest(thirdPage);

    expect(list.getState().beers).toEqual(thirdPage);
  });

  test('discards a page that is still in flight', async () => {
    list.setLastVisibleIndex(0);
    list.refreshList();
    await resolveLastRequest(thirdPage);

    await requests[1].resolvePage(secondPage);

    expect(list.getState().beers).toEqual(thirdPage);
    expect(app.cacheStore.getState().pages.size).toBe(1);
  });

  test('ignores the failure of a page that it discarded', async () => {
    list.refreshList();

    await requests[1].rejectPage();

    expect(list.getState()).toMatchObject({
      request: 'refresh',
      failure: null,
    });
  });

  test('is not repeated while in flight', () => {
    list.refreshList();
    list.refreshList();

    expect(getRequestedPages()).toEqual([1, 2, 1]);
  });

  test.each([
    ['fails', () => requests.at(-1).rejectPage()],
    ['finds no valid beer', () => respondRepeatedly(4, [])],
  ])('keeps the list when it %s', async (_name, settleRequests) => {
    list.refreshList();

    await settleRequests();

    expect(list.getState()).toMatchObject({
      beers: firstPage,
      failure: { request: 'refresh' },
    });
  });

  test('keeps the stored pages when it finds no valid beer', async () => {
    list.refreshList();
    await respondRepeatedly(4, []);

    const restoredList = await openList(await relaunchStores(app));

    expect(restoredList.getState().beers).toEqual(firstPage);
  });
});
