import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime } from './userActions';

// Jest has no layout engine, so these helpers send the grid the events that
// the native list would. The viewport is tall enough to keep 50 cards mounted.
const COLUMN_COUNT = 2;
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 390, height: 8 * ROW_HEIGHT };
const RENDER_BATCH_MS = 50;

export const getGrid = () => screen.getByTestId('beer-grid');
const getCards = () => screen.queryAllByTestId('beer-card');
const getRowOffset = (cardIndex: number) =>
  Math.floor(cardIndex / COLUMN_COUNT) * ROW_HEIGHT;

function getContentSize() {
  const height = getRowOffset(getCards().length - 1) + ROW_HEIGHT;
  return { width: VIEWPORT.width, height };
}

export async function sendLayout(element, y: number, height: number) {
  const layout = { x: 0, y, width: VIEWPORT.width, height };
  await fireEventAsync(element, 'layout', { nativeEvent: { layout } });
}

/** Mounts every card of the list, which at first has only three rows. */
export async function layOutGrid() {
  await sendLayout(getGrid(), 0, VIEWPORT.height);
  let measuredCount = 0;
  while (measuredCount < getCards().length) {
    const cards = getCards();
    for (let index = measuredCount; index < cards.length; index += 1) {
      await sendLayout(cards[index], getRowOffset(index), ROW_HEIGHT);
    }
    measuredCount = cards.length;
    const { width, height } = getContentSize();
    await fireEventAsync(getGrid(), 'contentSizeChange', width, height);
    await advanceTime(RENDER_BATCH_MS);
  }
}

/** Scrolls until the row of the card at `cardIndex` is the last one visible. */
export async function scrollToCard(cardIndex: number) {
  await layOutGrid();
  const y = getRowOffset(cardIndex) + ROW_HEIGHT - VIEWPORT.height;
  await fireEventAsync.scroll(getGrid(), {
    timeStamp: Date.now(),
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: getContentSize(),
      layoutMeasurement: VIEWPORT,
    },
  });
}

export function getRefreshControl() {
  return getGrid().props.refreshControl.props;
}

export async function pullToRefresh() {
  await act(async () => getRefreshControl().onRefresh());
}
