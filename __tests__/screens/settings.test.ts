import { act, screen } from '@testing-library/react-native';
import { AppState, StatusBar } from 'react-native';

import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { buildStockEntry } from '../support/builders';
import { launchApp, launchSettings, launchStock } from '../support/launchApp';
import { getButton, getHeading } from '../support/queries';
import { openTab, pressButton, pressRadio } from '../support/userActions';

async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

describe('theme', () => {
  test.each([
    { colorScheme: 'light', colors: LIGHT_COLORS },
    { colorScheme: 'dark', colors: DARK_COLORS },
  ])('System follows a $colorScheme phone', async ({ colorScheme, colors }) => {
    await launchSettings({ display: { colorScheme } });

    expect(getHeading('Settings')).toHaveStyle({ color: colors.onSurface });
  });

  test('Light overrides a dark phone', async () => {
    await launchSettings({ display: { colorScheme: 'dark' } });

    await pressRadio('Light');

    expect(getHeading('Settings')).toHaveStyle({
      color: LIGHT_COLORS.onSurface,
    });
  });

  test('Dark gives the status bar light content', async () => {
    await launchSettings();

    await pressRadio('Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test.each([
    ['setColorScheme', 'dark'],
    ['setNavigationBarTheme', 'dark'],
    ['setBackgroundColor', DARK_COLORS.background],
  ])('Dark calls systemUi.%s with %s', async (method, expectedValue) => {
    const { systemUi } = await launchSettings();

    await pressRadio('Dark');

    expect(systemUi[method]).toHaveBeenLastCalledWith(expectedValue);
  });

  test('System gives the navigation bar the theme of a dark phone', async () => {
    const { systemUi } = await launchApp({ display: { colorScheme: 'dark' } });

    expect(systemUi.setNavigationBarTheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('language', () => {
  test.each([
    ['fr-CA', 'Catalogue'],
    ['es-MX', 'Catálogo'],
    ['de-DE', 'Catalog'],
  ])('System on a phone in %s gives "%s"', async (locale, title) => {
    await launchApp({ systemLocales: [locale] });

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test.each([
    ['system', 'Catálogo'],
    ['en', 'Catalog'],
  ])(
    '"%s" gives "%s" after the phone changes to Spanish',
    async (language, title) => {
      const app = await launchApp({ settings: { language } });
      app.getSystemLocales.mockReturnValue(['es-ES']);

      await returnToForeground();

      expect(getHeading(title)).toBeOnTheScreen();
    },
  );

  test('applies to the card labels of a mounted Catalog', async () => {
    await launchSettings();

    await pressRadio('Français');
    await openTab('Catalogue');

    expect(
      getButton('Harbor Stout, North Quay, 6,2 % vol., 45 IBU'),
    ).toBeOnTheScreen();
  });

  test('applies to the dates of a mounted My stock', async () => {
    await launchStock({
      stock: [
        buildStockEntry({ updatedAt: new Date(2026, 11, 28).toISOString() }),
      ],
    });
    await openTab('Settings');

    await pressRadio('Français');
    await openTab('Mon stock');

    expect(screen.getByText(/28 déc\. 2026/)).toBeOnTheScreen();
  });

  test('applies to the toasts of a mounted My stock', async () => {
    await launchStock();
    await openTab('Settings');

    await pressRadio('Français');
    await openTab('Mon stock');
    await pressButton('Retirer une unité de Harbor Stout');

    expect(screen.getByText('Harbor Stout : il en reste 5')).toBeOnTheScreen();
  });

  test('reports a failed write in the new language', async () => {
    const app = await launchSettings();
    app.storage.setItem.mockRejectedValue(new Error('Disk full'));

    await pressRadio('Français');

    expect(
      screen.getByText(/^Impossible d’enregistrer ce réglage/),
    ).toBeOnTheScreen();
  });
});

describe('About', () => {
  test.each([
    ['privacy statement', 'No data collected'],
    ['catalog credit', /Brew Buddy.*not shop stock/],
    ['licenses', /MIT License.*Fonts.*Icons/],
    ['version', version],
  ])('shows the %s', async (_subject, expectedText) => {
    await launchSettings();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
