import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ToastHost } from '../components/ui/ToastHost';
import { useStores } from '../context/appContext';
import { AgeNoticeScreen } from '../screens/AgeNoticeScreen';
import { BeerDetailScreen } from '../screens/BeerDetailScreen';
import { CellarFormScreen } from '../screens/CellarFormScreen';
import { CustomBeerFormScreen } from '../screens/CustomBeerFormScreen';
import { FilteredListScreen } from '../screens/FilteredListScreen';
import { ImportProblemsScreen } from '../screens/ImportProblemsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { MyBeersScreen } from '../screens/MyBeersScreen';
import { NoteFormScreen } from '../screens/NoteFormScreen';
import { THEME_COLORS, useThemeName } from '../theme/themeContext';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  const isAgeNoticeAccepted = useStore(
    useStores().settingsStore,
    state => state.ageNoticeAccepted,
  );
  const isMotionReduced = useReducedMotion();
  const themeName = useThemeName();
  const theme = useMemo(() => {
    const { background, primary } = THEME_COLORS[themeName];
    const colors = { ...DefaultTheme.colors, background, primary };
    return { ...DefaultTheme, dark: themeName === 'dark', colors };
  }, [themeName]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        layout={({ children }) => (
          <>
            {children}
            <ToastHost />
          </>
        )}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {isAgeNoticeAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BeerDetail" component={BeerDetailScreen} />
            <Stack.Screen name="FilteredList" component={FilteredListScreen} />
            <Stack.Screen name="MyBeers" component={MyBeersScreen} />
            <Stack.Screen
              name="CustomBeerForm"
              component={CustomBeerFormScreen}
            />
            <Stack.Screen name="CellarForm" component={CellarFormScreen} />
            <Stack.Screen name="NoteForm" component={NoteFormScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen
              name="ImportProblems"
              component={ImportProblemsScreen}
            />
          </>
        ) : (
          <Stack.Screen name="AgeNotice" component={AgeNoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
