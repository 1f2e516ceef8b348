import { fireEventAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createSampleCellar } from '../../dev/sampleUserData';
import { layOutGrid, scrollToCard } from '../support/beerGrid';
import { buildBeers, buildStockEntry } from '../support/builders';
import { launchApp, launchStock } from '../support/launchApp';
import {
  advanceTime,
  enterText,
  openItem,
  pressButton,
  pressElement,
} from '../support/userActions';

// Each card and row renders one image, so its URL identifies what rendered.
jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

const imageMock = jest.mocked(Image);
const getImageUrl = (index: number) => `https://images.test/${index + 1}`;
const buildRecords = (count: number) =>
  buildBeers(count, index => ({ imageUrl: getImageUrl(index) }));

/** The distinct images that render during `action`. */
async function recordImageUrls(action: () => Promise<void>) {
  imageMock.mockClear();
  await action();
  return [...new Set(imageMock.mock.calls.map(([props]) => props.source))];
}

describe('render counts', () => {
  test('a stock action renders one row', async () => {
    const records = buildRecords(5);
    const stock = records.map(({ id, name, imageUrl }) =>
      buildStockEntry({ beerId: id, beerName: name, imageUrl, quantity: 6 }),
    );
    await launchStock({ records, stock });

    const urls = await recordImageUrls(async () => {
      await pressButton('Decrease Beer 3 by 1');
      await advanceTime(10_000);
    });

    expect(urls).toEqual([records[2].imageUrl]);
  });

  test('a stock action makes one write', async () => {
    const app = await launchStock(createSampleCellar(80));
    await advanceTime(10_000);
    jest.clearAllMocks();

    await pressElement(screen.getAllByRole('button', { name: /^Increase/ })[0]);
    await advanceTime(10_000);

    expect(app.storage.setItem).toHaveBeenCalledTimes(1);
    expect(app.storage.multiSet).not.toHaveBeenCalled();
  });

  test('a stock of 1,000 entries mounts at most 60 rows', async () => {
    await launchStock(createSampleCellar(1000));
    const list = screen.getByTestId('stock-list');

    await fireEventAsync(list, 'layout', {
      nativeEvent: { layout: { width: 390, height: 750 } },
    });
    await fireEventAsync(list, 'contentSizeChange', 390, 110_000);
    await advanceTime(10_000);

    const rowCount = screen.getAllByTestId('stock-row').length;
    expect(rowCount).toBeGreaterThan(10);
    expect(rowCount).toBeLessThanOrEqual(60);
  });

  test('a new page renders only its own cards', async () => {
    const records = buildRecords(30);
    await launchApp({ records });
    await layOutGrid();

    const urls = await recordImageUrls(async () => {
      await scrollToCard(24);
      await layOutGrid();
    });

    expect(urls).toEqual(records.slice(25).map(record => record.imageUrl));
  });

  test('opening a beer renders no other card', async () => {
    const records = buildRecords(2);
    await launchApp({ records });

    const urls = await recordImageUrls(() => openItem('Beer 1'));

    expect(urls).toEqual([records[0].imageUrl]);
  });

  test('a keystroke that keeps the same cards renders none', async () => {
    await launchApp({ records: buildRecords(4) });

    const urls = await recordImageUrls(() => enterText('Search beers', 'b'));

    expect(urls).toEqual([]);
  });
});
