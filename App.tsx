import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from './src/context/AppDependencies';
import { LanguageProvider } from './src/context/LanguageProvider';
import { StoresProvider } from './src/context/StoresProvider';
import { ThemeProvider } from './src/context/ThemeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RenderErrorScreen } from './src/screens/RenderErrorScreen';

type Props = { dependencies: AppDependencies };

export function App({ dependencies }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresProvider dependencies={dependencies}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </StoresProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
