import { fireEventAsync, screen } from '@testing-library/react-native';

import { myBeers } from '../../src/i18n/en/myBeers';
import { buildNote, buildStockEntry } from '../support/builders';
import { dragElement } from '../support/gestures';
import {
  installApp,
  launchStock,
  NEWER_STOCK_VALUES,
} from '../support/launchApp';
import {
  getButton,
  getHeading,
  getImageUrls,
  getListItem,
  getStockRowNames,
  getStockStatus,
} from '../support/queries';
import {
  chooseRowAction,
  confirmRefill,
  finishTransitions,
  openItem,
  openTab,
  pressButton,
  pressRadio,
} from '../support/userActions';

const OLDER_ENTRY = buildStockEntry({
  beerId: 'b2',
  beerName: 'Citrus Parade',
  quantity: 3,
  createdAt: '2026-06-01T12:00:00.000Z',
});

// Swipeable measures its actions, which Reanimated cannot do in Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

async function swipeRow() {
  await fireEventAsync(screen.getByTestId('stock-row'), 'layout', {
    nativeEvent: { layout: { width: 350 } },
  });
  await dragElement({ translationX: -250 });
}

async function runAccessibilityAction(actionName: string) {
  await fireEventAsync(getListItem('Harbor Stout'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('My stock', () => {
  test('a row shows the name, status, local date and quantity', async () => {
    const updatedAt = new Date(2027, 0, 5, 23, 59).toISOString();

    await launchStock({
      stock: [buildStockEntry({ quantity: 99, updatedAt })],
    });

    expect(screen.getByTestId('stock-row')).toHaveTextContent(
      /Harbor Stout.*On tap · Jan 5.*99/,
    );
  });

  test('keeps the newest entry first after a quantity change', async () => {
    await launchStock({ stock: [buildStockEntry(), OLDER_ENTRY] });

    await pressButton('Decrease Citrus Parade by 1');

    expect(getStockRowNames()).toEqual(['Harbor Stout', 'Citrus Parade']);
  });

  test('counts the entries of each filter', async () => {
    await launchStock({
      stock: [buildStockEntry({ quantity: 0 }), OLDER_ENTRY],
    });

    expect(screen.getByRole('radio', { name: 'On tap 1' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Empty 1' })).not.toBeChecked();
  });

  test.each([
    { filter: 'On tap', quantity: 0, title: 'Nothing on tap' },
    { filter: 'Empty', quantity: 1, title: 'Nothing has run out' },
  ])(
    '$filter with no entry says "$title"',
    async ({ filter, quantity, title }) => {
      await launchStock({ stock: [buildStockEntry({ quantity })] });

      await pressRadio(`${filter} 0`);

      expect(getHeading(title)).toBeOnTheScreen();
    },
  );

  test.each([
    ['Add your own beer', 'Add your own beer'],
    [myBeers.myBeers.open, 'My beers'],
  ])('with no entry, "%s" opens %s', async (buttonName, expectedHeading) => {
    await launchStock({ stock: [] });

    await pressButton(buttonName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('sends no request when it opens', async () => {
    const app = await launchStock({ records: [] });

    expect(app.getRequestCount()).toBe(1);
  });

  test('offline, keeps the thumbnail and a change across a relaunch', async () => {
    const imageUrl = 'https://images.test/stock.webp';
    const stock = [buildStockEntry({ quantity: 6, imageUrl })];
    const app = await launchStock({ stock, isOffline: true });

    await pressButton('Decrease Harbor Stout by 1');
    await app.remountApp();
    await openTab('My stock');

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 5');
    expect(getImageUrls()).toEqual([imageUrl]);
  });

  test('shows a change made on the detail after Back', async () => {
    await launchStock();
    await openItem('Harbor Stout');

    await pressButton('Refill');
    await confirmRefill(24);
    await pressButton('Back');

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 24');
  });
});

describe('stock row actions', () => {
  const ACTIONS = [
    { label: 'Mark empty', name: 'markEmpty', heading: 'Nothing on tap' },
    { label: 'Refill', name: 'refill', heading: 'Refill Harbor Stout' },
    { label: 'Remove', name: 'remove', heading: 'Remove Harbor Stout?' },
  ];

  test.each(ACTIONS)('a swipe offers $label', async ({ label, heading }) => {
    await launchStock();

    await swipeRow();
    await pressButton(label);
    await finishTransitions();

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test.each(ACTIONS)('the menu offers $label', async ({ label, heading }) => {
    await launchStock();

    await chooseRowAction('Harbor Stout', label);
    await finishTransitions();

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test.each(ACTIONS)(
    'a screen reader offers $label',
    async ({ label, name, heading }) => {
      await launchStock();
      const { accessibilityActions } = getListItem('Harbor Stout').props;
      expect(accessibilityActions).toContainEqual({ name, label });

      await runAccessibilityAction(name);
      await finishTransitions();

      expect(getHeading(heading)).toBeOnTheScreen();
    },
  );

  test.each([
    ['Remove', []],
    ['Cancel', ['Harbor Stout']],
  ])('%s in the Remove dialog leaves %j', async (answer, expectedNames) => {
    await launchStock();
    await chooseRowAction('Harbor Stout', 'Remove');

    await pressButton(answer);

    expect(getStockRowNames()).toEqual(expectedNames);
  });

  test.each([
    { notes: [], expectedText: /it will be deleted/ },
    {
      notes: [buildNote({ beer: { id: 'custom:1' }, rating: 4 })],
      expectedText: /Your rating and notes stay/,
    },
  ])(
    'the Remove dialog of a custom beer says $expectedText',
    async ({ notes, expectedText }) => {
      const stock = [buildStockEntry({ beerId: 'custom:1' })];
      await launchStock({ stock, notes });

      await chooseRowAction('Harbor Stout', 'Remove');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('the Remove dialog claims nothing of a note that was not read', async () => {
    await launchStock({
      stock: [buildStockEntry({ beerId: 'custom:1' })],
      storedValues: { 'hopshelf:note:custom:1': '{"version":999}' },
    });

    await chooseRowAction('Harbor Stout', 'Remove');

    expect(screen.getByText(/deleted unless you have rated/)).toBeOnTheScreen();
  });
});

describe('My stock with unreadable data', () => {
  test('shows an error after a failed read, until Retry', async () => {
    const app = installApp({ stock: [buildStockEntry()] });
    app.storage.multiGet.mockRejectedValueOnce(new Error('Read failed'));
    await app.mountApp();
    await openTab('My stock');
    expect(getHeading('Couldn’t load your stock')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getStockRowNames()).toEqual(['Harbor Stout']);
  });

  test('asks for an update on a newer format, and allows no addition', async () => {
    await launchStock({ storedValues: NEWER_STOCK_VALUES });

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
    expect(getButton('Add your own beer')).toBeDisabled();
  });

  test('shows the valid entries under a notice', async () => {
    await launchStock({ stock: [{ beerId: 7 }, OLDER_ENTRY] });

    expect(getStockRowNames()).toEqual(['Citrus Parade']);
    expect(screen.getByText(/^Some saved entries/)).toBeOnTheScreen();
  });
});
