import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TAB_BAR_HEIGHT } from '../../src/constants/layout';
import { launchApp, launchDetail, launchStock } from '../support/launchApp';
import { getButton, getHeading, getListItem, getTab } from '../support/queries';
import { chooseRowAction, openTab, pressButton } from '../support/userActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const INSETS = { top: 59, bottom: 34, left: 47, right: 47 };

/** The sum of `properties` over the native views that contain `element`. */
function sumAncestorStyles(element, ...properties: string[]): number {
  if (!element) return 0;
  const { style, contentContainerStyle } = element.props;
  const values =
    typeof element.type === 'string'
      ? StyleSheet.flatten([style, contentContainerStyle])
      : {};
  return properties.reduce(
    (sum, property) => sum + (values[property] ?? 0),
    sumAncestorStyles(element.parent, ...properties),
  );
}

const getTopOffset = element => sumAncestorStyles(element, 'paddingTop');
const getBottomOffset = element =>
  sumAncestorStyles(element, 'paddingBottom', 'marginBottom', 'bottom');

describe('beer grid', () => {
  test.each([
    { width: 320, fontScale: 1, columnCount: 2 },
    { width: 390, fontScale: 1, columnCount: 2 },
    { width: 768, fontScale: 1, columnCount: 4 },
    { width: 1024, fontScale: 1, columnCount: 5 },
    { width: 390, fontScale: 2, columnCount: 1 },
    { width: 768, fontScale: 2, columnCount: 2 },
  ])(
    'has $columnCount columns at $width dp and font scale $fontScale',
    async ({ columnCount, ...display }) => {
      await launchApp({ display });

      const card = getListItem('Harbor Stout');
      const cardWidth = StyleSheet.flatten(card.props.style).width;
      expect(Math.floor(display.width / cardWidth)).toBe(columnCount);
    },
  );
});

describe('safe area', () => {
  const display = { insets: INSETS, width: 484 };

  test.each(['Catalog', 'Explore', 'My stock', 'Settings'])(
    '%s starts inside the top and side insets',
    async tab => {
      await launchApp({ display });

      await openTab(tab);

      const title = getHeading(tab);
      expect(getTopOffset(title)).toBeGreaterThanOrEqual(INSETS.top);
      expect(sumAncestorStyles(title, 'paddingLeft')).toBe(INSETS.left);
      expect(sumAncestorStyles(title, 'paddingRight')).toBe(INSETS.right);
    },
  );

  test('the detail clears the status bar and the home indicator', async () => {
    await launchDetail({}, { display });

    expect(getTopOffset(getButton('Back'))).toBeGreaterThanOrEqual(INSETS.top);
    expect(getBottomOffset(getButton(/^Add a note/))).toBeGreaterThanOrEqual(
      INSETS.bottom,
    );
  });

  test.each([
    {
      name: 'Confirm',
      openScreen: () => chooseRowAction('Harbor Stout', 'Refill'),
    },
    { name: 'Save', openScreen: () => pressButton('Add your own beer') },
  ])(
    'the $name button clears the home indicator',
    async ({ name, openScreen }) => {
      await launchStock({ display });

      await openScreen();

      expect(getBottomOffset(getButton(name))).toBeGreaterThanOrEqual(
        INSETS.bottom,
      );
    },
  );

  test('the tab bar clears the home indicator', async () => {
    await launchApp({ display });

    expect(getBottomOffset(getTab('Catalog'))).toBeGreaterThanOrEqual(
      INSETS.bottom,
    );
  });

  test('the end of a list and the toast clear the tab bar', async () => {
    await launchStock({ display });

    await pressButton('Decrease Harbor Stout by 1');

    const tabBarTop = INSETS.bottom + TAB_BAR_HEIGHT;
    expect(getBottomOffset(getListItem('Harbor Stout'))).toBeGreaterThanOrEqual(
      tabBarTop,
    );
    expect(getBottomOffset(getButton('Undo'))).toBeGreaterThanOrEqual(
      tabBarTop,
    );
  });
});

describe('Reduce Motion', () => {
  afterEach(() => jest.mocked(useReducedMotion).mockReset());

  test.each([
    { isMotionReduced: false, hasShimmer: true },
    { isMotionReduced: true, hasShimmer: false },
  ])(
    'when $isMotionReduced, the shimmer is $hasShimmer',
    async ({ isMotionReduced, hasShimmer }) => {
      jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

      const app = await launchApp({ delayMs: 1000 });

      expect(app.LinearGradient.mock.calls.length > 0).toBe(hasShimmer);
    },
  );

  test('images appear with no fade', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await launchApp();

    expect(screen.UNSAFE_getAllByType(Image)[0].props.transition).toBe(0);
  });
});
