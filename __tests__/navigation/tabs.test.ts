import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';

import { getGrid } from '../support/beerGrid';
import { buildStockEntry } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { getHeading, getListItem } from '../support/queries';
import {
  finishTransitions,
  openItem,
  openTab,
  pressButton,
  pressTwice,
  searchCatalog,
} from '../support/userActions';

const TABS = ['Catalog', 'Explore', 'My stock', 'Settings'];
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

describe('tab bar', () => {
  test.each(TABS)('%s opens its screen and is the selected tab', async tab => {
    await launchApp();

    await openTab(tab);

    expect(getHeading(tab)).toBeOnTheScreen();
    expect(
      screen.getByRole(/button|tab/, { selected: true }),
    ).toHaveTextContent(tab);
  });

  test.each(TABS)(
    'a tap on the active %s tab scrolls to the top',
    async tab => {
      await launchApp();
      await openTab(tab);
      await finishTransitions();
      scrollTo.mockClear();

      await openTab(tab);
      await finishTransitions();

      expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: true }]]);
    },
  );
});

describe('scroll position', () => {
  test.each([
    ['another tab', () => openTab('Explore'), () => openTab('Catalog')],
    ['a detail', () => openItem('Harbor Stout'), () => pressButton('Back')],
  ])('is kept during a visit to %s', async (_name, leaveScreen, goBack) => {
    await launchApp();
    scrollTo.mockClear();

    await leaveScreen();
    await goBack();
    await finishTransitions();

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('returns to the top for a new search', async () => {
    await launchApp();
    scrollTo.mockClear();

    await searchCatalog('stout');

    expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: false }]]);
  });
});

describe('a double tap', () => {
  test.each([
    ['Catalog', 'Harbor Stout'],
    ['Explore', 'Stout'],
    ['My stock', 'Harbor Stout'],
  ])('on an item of %s opens one screen', async (tab, itemName) => {
    await launchApp({ stock: [buildStockEntry()] });
    await openTab(tab);

    await pressTwice(getListItem(itemName));
    await pressButton('Back');

    expect(getHeading(tab)).toBeOnTheScreen();
  });
});

describe('keyboard', () => {
  test('does not take the first tap on a card', async () => {
    await launchApp();

    expect(getGrid()).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });

  test('closes when the list is dragged', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await launchApp();

    await fireEventAsync(getGrid(), 'scrollBeginDrag', { nativeEvent: {} });

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
