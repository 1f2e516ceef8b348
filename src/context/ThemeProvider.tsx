import { type ReactNode, useLayoutEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { PAPER_THEMES } from '../theme/paperTheme';
import { THEME_COLORS, ThemeNameContext } from '../theme/themeContext';
import { useDependencies, useStores } from './appContext';

type Props = { children: ReactNode };

export function ThemeProvider({ children }: Props): ReactNode {
  const { systemUi } = useDependencies();
  const { settingsStore } = useStores();
  const theme = useStore(settingsStore, state => state.theme);
  const isAgeNoticeShown = useStore(
    settingsStore,
    state => !state.ageNoticeAccepted,
  );
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosenThemeName = theme === 'system' ? systemThemeName : theme;
  // The age notice is designed on the dark palette only.
  const themeName = isAgeNoticeShown ? 'dark' : chosenThemeName;

  useLayoutEffect(() => systemUi.setColorScheme(theme), [systemUi, theme]);
  useLayoutEffect(() => {
    systemUi.setBackgroundColor(THEME_COLORS[themeName].background);
    systemUi.setNavigationBarTheme(themeName);
  }, [systemUi, themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar
        barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
      />
      <PaperProvider theme={PAPER_THEMES[themeName]}>{children}</PaperProvider>
    </ThemeNameContext>
  );
}
