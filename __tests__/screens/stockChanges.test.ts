import { screen } from '@testing-library/react-native';

import { buildStockEntry } from '../support/builders';
import { launchStock } from '../support/launchApp';
import { getButton, getStockStatus, queryButton } from '../support/queries';
import {
  advanceTime,
  chooseRowAction,
  confirmRefill,
  finishTransitions,
  pressButton,
  pressTwice,
  resolveAfter,
} from '../support/userActions';

const DECREMENT_BUTTON = 'Decrease Harbor Stout by 1';

const decrementQuantity = () => pressButton(DECREMENT_BUTTON);
const incrementQuantity = () => pressButton('Increase Harbor Stout by 1');
const markEmpty = () => chooseRowAction('Harbor Stout', 'Mark empty');

async function refillBeer() {
  await chooseRowAction('Harbor Stout', 'Refill');
  await confirmRefill(12);
}

async function removeBeer() {
  await chooseRowAction('Harbor Stout', 'Remove');
  await pressButton('Remove');
}

const UNDOABLE_ACTIONS = [
  {
    name: 'a decrement',
    runAction: decrementQuantity,
    toast: 'Harbor Stout: 5 left',
  },
  {
    name: 'an increment',
    runAction: incrementQuantity,
    toast: 'Harbor Stout: 7 on tap',
  },
  {
    name: 'Mark empty',
    runAction: markEmpty,
    toast: 'Harbor Stout marked empty',
  },
  {
    name: 'Refill',
    runAction: refillBeer,
    toast: 'Harbor Stout refilled: 12 on tap',
  },
];
const ACTIONS = [
  ...UNDOABLE_ACTIONS,
  { name: 'Remove', runAction: removeBeer, toast: 'Harbor Stout removed' },
];

describe('a stock change', () => {
  test.each(ACTIONS)(
    '$name gives a toast and haptics',
    async ({ runAction, toast }) => {
      const app = await launchStock();

      await runAction();

      expect(screen.getByText(toast)).toBeOnTheScreen();
      expect(app.haptics.playEffect).toHaveBeenCalledTimes(1);
    },
  );

  test.each(ACTIONS)(
    '$name rolls back after a failed write',
    async ({ runAction }) => {
      const app = await launchStock();
      app.storage.setItem.mockRejectedValue(new Error('Write failed'));
      app.storage.removeItem.mockRejectedValue(new Error('Write failed'));

      await runAction();

      expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
      expect(
        screen.getByText('Couldn’t save. Nothing was changed.'),
      ).toBeOnTheScreen();
      expect(app.haptics.playEffect.mock.calls).toEqual([['error']]);
    },
  );

  test('updates the row at once, and shows the toast after the write', async () => {
    const app = await launchStock();
    app.storage.setItem.mockImplementationOnce(resolveAfter(1000));

    await decrementQuantity();
    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 5');
    expect(screen.queryByText(/5 left/)).not.toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText(/5 left/)).toBeOnTheScreen();
  });

  test('says so when storage stays full', async () => {
    const app = await launchStock();
    app.storage.setItem.mockRejectedValue(
      new Error('database or disk is full'),
    );

    await decrementQuantity();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('names a renamed catalog beer as the catalog does', async () => {
    await launchStock({
      stock: [buildStockEntry({ beerName: 'Old name', quantity: 6 })],
    });

    await pressButton(/^Decrease/);

    expect(screen.getByText('Harbor Stout: 5 left')).toBeOnTheScreen();
  });

  test('two fast decrements from 6 give 4', async () => {
    await launchStock();

    await pressTwice(getButton(DECREMENT_BUTTON));

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 4');
  });

  test('the toast leaves by itself', async () => {
    await launchStock();
    await decrementQuantity();

    await advanceTime(10_000);

    expect(screen.queryByText(/5 left/)).not.toBeOnTheScreen();
  });
});

describe('Undo', () => {
  const FAILURE_WITH_UNDO =
    'Couldn’t save. Nothing was changed. Undo sets Harbor Stout back to 6.';

  async function pressUndo() {
    await finishTransitions();
    await pressButton('Undo');
  }

  test.each(UNDOABLE_ACTIONS)('reverts $name', async ({ runAction }) => {
    await launchStock();
    await runAction();

    await pressUndo();

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
  });

  test('reverts only the last change, once', async () => {
    await launchStock();
    await decrementQuantity();
    await decrementQuantity();

    await pressUndo();

    expect(screen.getByText('Harbor Stout is back to 5')).toBeOnTheScreen();
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('stays after it fails, and names the old quantity', async () => {
    const app = await launchStock();
    await markEmpty();
    app.storage.setItem.mockRejectedValueOnce(new Error('Write failed'));

    await pressUndo();
    expect(screen.getByText(FAILURE_WITH_UNDO)).toBeOnTheScreen();
    await pressUndo();

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
  });

  test('stays after a failed change to another beer', async () => {
    const otherEntry = buildStockEntry({ beerId: 'x', beerName: 'Fog Signal' });
    const app = await launchStock({
      stock: [buildStockEntry({ quantity: 6 }), otherEntry],
    });
    await markEmpty();
    app.storage.setItem.mockRejectedValueOnce(new Error('Write failed'));

    await pressButton('Decrease Fog Signal by 1');
    expect(screen.getByText(FAILURE_WITH_UNDO)).toBeOnTheScreen();
    await pressUndo();

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
  });

  test('survives a second tap on a row at 0', async () => {
    await launchStock({ stock: [buildStockEntry({ quantity: 1 })] });
    await pressTwice(getButton(DECREMENT_BUTTON));

    await pressUndo();

    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 1');
  });

  test('is not offered after Remove', async () => {
    await launchStock();
    await decrementQuantity();

    await removeBeer();

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});
