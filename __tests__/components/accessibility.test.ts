import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { buildBeer, buildStockEntry } from '../support/builders';
import { launchApp, launchStock } from '../support/launchApp';
import { getListItem } from '../support/queries';
import {
  chooseRowAction,
  enterText,
  openItem,
  openTab,
  pressButton,
} from '../support/userActions';

const announcementMock = jest.mocked(
  AccessibilityInfo.announceForAccessibility,
);
const getAnnouncements = () => announcementMock.mock.calls.flat();

describe('a card', () => {
  test('is read as one item, with its stock', async () => {
    await launchApp({ stock: [buildStockEntry({ quantity: 6 })] });

    expect(getListItem('Harbor Stout')).toHaveAccessibleName(
      'Harbor Stout, North Quay, 6.2% ABV, 45 IBU, On tap · 6',
    );
  });

  test('reads "—" as "not available"', async () => {
    await launchApp({ records: [buildBeer()] });

    expect(getListItem('Harbor Stout')).toHaveAccessibleName(
      'Harbor Stout, ABV not available, IBU not available',
    );
  });
});

describe('announcements', () => {
  test('a toast is announced once', async () => {
    await launchStock();

    await pressButton('Decrease Harbor Stout by 1');

    expect(getAnnouncements()).toEqual(['Harbor Stout: 5 left']);
  });

  test('a list error is announced', async () => {
    await launchApp({ fault: 'serverError' });

    expect(getAnnouncements()).toEqual(['Couldn’t load beers']);
  });

  test('the error of a screen that has just opened is announced', async () => {
    await launchStock({ isOffline: true });
    announcementMock.mockClear();

    await openItem('Harbor Stout');

    expect(getAnnouncements()).toEqual(['Couldn’t load beers']);
  });

  test('a field error is announced', async () => {
    await launchStock({ stock: [buildStockEntry({ quantity: 1 })] });
    await chooseRowAction('Harbor Stout', 'Refill');

    await enterText('Quantity', '0');

    expect(getAnnouncements()).toEqual(['Enter a whole number from 1 to 99']);
  });

  test('only the banner of the screen in focus is announced', async () => {
    const app = await launchApp();
    await openTab('Explore');

    await app.setOffline(true);

    expect(getAnnouncements()).toEqual(['Offline – showing saved styles']);
  });

  test('a state that changes behind the screen in focus is silent', async () => {
    await launchStock();
    await openItem('Harbor Stout');

    await pressButton('Mark empty');

    expect(getAnnouncements()).toEqual(['Harbor Stout marked empty']);
  });
});

describe('controls', () => {
  test.each([
    ['Catalog', () => openTab('Catalog')],
    ['Explore', () => openTab('Explore')],
    ['My stock', () => openTab('My stock')],
    ['Settings', () => openTab('Settings')],
    ['Beer detail', () => openItem('Harbor Stout')],
    ['Sort and filter', () => pressButton('Sort and filter')],
  ])('each one on %s has a name', async (_name, openScreen) => {
    await launchApp({ stock: [buildStockEntry()] });

    await openScreen();

    screen
      .getAllByRole(/^(button|tab|radio|checkbox|searchbox)$/)
      .forEach(control => expect(control).toHaveAccessibleName());
  });

  test('a sheet is a native modal, which holds the focus', async () => {
    await launchStock();

    await chooseRowAction('Harbor Stout', 'Refill');

    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });
});
