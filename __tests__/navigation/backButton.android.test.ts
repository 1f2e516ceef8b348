import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';

import {
  launchDetail,
  launchFreshInstall,
  launchStock,
} from '../support/launchApp';
import { getHeading, getStockStatus, queryHeading } from '../support/queries';
import {
  chooseRowAction,
  enterText,
  finishTransitions,
  pressButton,
} from '../support/userActions';

/** Android gives Back to an open native modal, and otherwise to the app. */
async function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () =>
    modal
      ? modal.props.onRequestClose()
      : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await finishTransitions();
}

describe('Android Back', () => {
  test.each([
    ['sheet', 'Refill', 'Refill Harbor Stout'],
    ['dialog', 'Remove', 'Remove Harbor Stout?'],
  ])('closes a %s and changes nothing', async (_name, action, title) => {
    await launchStock();
    await chooseRowAction('Harbor Stout', action);

    await pressBackButton();

    expect(queryHeading(title)).not.toBeOnTheScreen();
    expect(getStockStatus('Harbor Stout')).toBe('On tap, quantity 6');
  });

  test('closes a menu and stays on the tab', async () => {
    await launchStock();
    await pressButton('More actions for Harbor Stout');
    await finishTransitions();

    await pressBackButton();

    expect(screen.queryAllByRole('menuitem')).toEqual([]);
    expect(getHeading('My stock')).toBeOnTheScreen();
  });

  test('leaves a detail', async () => {
    await launchDetail();

    await pressBackButton();

    expect(getHeading('Catalog')).toBeOnTheScreen();
  });

  test('asks before it leaves a changed form', async () => {
    await launchStock();
    await pressButton('Add your own beer');
    await enterText('Name', 'Home Brew');

    await pressBackButton();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('exits from the Catalog instead of showing the age notice', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await launchFreshInstall();
    await pressButton('Continue');

    await pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
