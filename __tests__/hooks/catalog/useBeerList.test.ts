import { act } from '@testing-library/react-native';

import { createQuery } from '../../../src/domain/catalog/catalogQuery';
import { useBeerList } from '../../../src/hooks/catalog/useBeerList';
import { useBeerListStore } from '../../../src/hooks/catalog/useBeerListStore';
import { buildBeers, getIds } from '../../support/builders';
import { renderListHook } from '../../support/renderListHook';
import { launchStores } from '../../support/stores';
import { advanceTime } from '../../support/userActions';

const QUERY = createQuery('ingredient', 'Cascade');
const records = buildBeers(120, index => ({
  ingredients: [{ name: index % 100 === 0 ? 'Cascade' : 'Saaz' }],
}));

async function renderIngredientList({ isOffline = false, ...catalog } = {}) {
  const stores = await launchStores({ catalog: { records, ...catalog } });
  stores.networkStore.setState({ isOffline });
  const { result } = await renderListHook(
    () => useBeerList(useBeerListStore(QUERY)),
    stores,
  );
  return { ...stores, result };
}

describe('useBeerList for an ingredient', () => {
  test('loads until the pass has covered the whole catalog', async () => {
    const { result } = await renderIngredientList({ delayMs: 100 });

    await advanceTime(100);
    expect(result.current).toMatchObject({ isLoading: true, totalCount: null });
    await advanceTime(100);

    expect(result.current).toMatchObject({ isLoading: false, totalCount: 2 });
    expect(getIds(result.current.beers)).toEqual(['b1', 'b101']);
  });

  test('reports the failure of the pass until Retry succeeds', async () => {
    const { result, catalog } = await renderIngredientList({
      fault: 'rateLimit',
    });
    expect(result.current.listError).toBe('rateLimited');
    catalog.fault = undefined;

    await act(async () => result.current.retryRequest());

    expect(result.current).toMatchObject({ listError: null, totalCount: 2 });
  });

  test('drops its failure when another screen’s pass succeeds', async () => {
    const { result, catalog, catalogPassStore } = await renderIngredientList({
      fault: 'rateLimit',
    });
    catalog.fault = undefined;

    await act(async () => catalogPassStore.startPass());

    expect(result.current).toMatchObject({ listError: null, totalCount: 2 });
  });

  test('is unavailable offline with no saved match, until a reconnect', async () => {
    const { result, networkStore } = await renderIngredientList({
      isOffline: true,
    });
    expect(result.current).toMatchObject({
      isLoading: false,
      listError: 'unavailable',
    });

    await act(async () => networkStore.setState({ isOffline: false }));

    expect(result.current).toMatchObject({ listError: null, totalCount: 2 });
  });

  test('stops loading for a catalog that is too large for a pass', async () => {
    const { result } = await renderIngredientList({ records: buildBeers(501) });

    expect(result.current).toMatchObject({
      isLoading: false,
      totalCount: null,
    });
  });
});
