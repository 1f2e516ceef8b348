import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '../../src/theme/colors';
import {
  DEFAULT_NAMES,
  installApp,
  launchApp,
  launchFreshInstall,
} from '../support/launchApp';
import { getCardNames, getHeading, queryHeading } from '../support/queries';
import {
  advanceTime,
  openItem,
  pressButton,
  resolveAfter,
} from '../support/userActions';

const AGE_NOTICE = 'This app covers alcoholic drinks.';

describe('Age notice', () => {
  test('comes before the Catalog and any request', async () => {
    const app = await launchFreshInstall();

    expect(screen.getByText(AGE_NOTICE)).toBeOnTheScreen();
    expect(queryHeading('Catalog')).not.toBeOnTheScreen();
    expect(app.getRequestCount()).toBe(0);
  });

  test('does not return after Continue', async () => {
    const app = await launchFreshInstall();

    await pressButton('Continue');
    await app.remountApp();

    expect(getHeading('Catalog')).toBeOnTheScreen();
  });

  test('returns if the app is closed before Continue', async () => {
    const app = await launchFreshInstall();

    await app.remountApp();

    expect(screen.getByText(AGE_NOTICE)).toBeOnTheScreen();
  });

  test('lets the user continue when the setting cannot be saved', async () => {
    const app = await launchFreshInstall();
    app.storage.setItem.mockRejectedValue(new Error('Disk full'));

    await pressButton('Continue');

    expect(getHeading('Catalog')).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t save this setting/)).toBeOnTheScreen();
  });
});

describe('launch screen', () => {
  test.each([
    ['settings', 'getItem', null],
    ['stock', 'getAllKeys', []],
  ])('stays until the read of %s ends', async (_data, method, value) => {
    const app = installApp();
    app.storage[method].mockImplementationOnce(resolveAfter(1000, value));

    await app.mountApp();
    expect(app.systemUi.hideLaunchScreen).not.toHaveBeenCalled();
    await advanceTime(1000);

    expect(app.systemUi.hideLaunchScreen).toHaveBeenCalledTimes(1);
  });

  test('hides when every storage read fails', async () => {
    const app = installApp();
    app.storage.getItem.mockRejectedValue(new Error('Read failed'));
    app.storage.getAllKeys.mockRejectedValue(new Error('Read failed'));

    await app.mountApp();

    expect(app.systemUi.hideLaunchScreen).toHaveBeenCalledTimes(1);
  });

  test('gives way to the stored theme with no flash of the other', async () => {
    const { systemUi } = await launchApp({ settings: { theme: 'dark' } });

    expect(systemUi.setBackgroundColor.mock.calls).toEqual([
      [DARK_COLORS.background],
    ]);
    expect(systemUi.setColorScheme.mock.calls).toEqual([['dark']]);
    expect(systemUi.setColorScheme.mock.invocationCallOrder[0]).toBeLessThan(
      systemUi.hideLaunchScreen.mock.invocationCallOrder[0],
    );
  });
});

describe('render error', () => {
  async function openFailingDetail(settings = {}) {
    const app = await launchApp({ settings });
    app.LinearGradient.mockImplementation(() => {
      throw new Error('LinearGradient failed to render');
    });
    await openItem('Harbor Stout');
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockClear();
    return app;
  }

  test('shows a themed, translated screen', async () => {
    await openFailingDetail({ theme: 'dark', language: 'fr' });

    expect(getHeading('Un problème est survenu')).toHaveStyle({
      color: DARK_COLORS.onSurface,
    });
  });

  test('Retry returns to the Catalog', async () => {
    await openFailingDetail();

    await pressButton('Retry');

    expect(getCardNames()).toEqual(DEFAULT_NAMES);
  });
});
