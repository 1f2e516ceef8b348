import { NavigationContainer } from '@react-navigation/native';
import { renderHookAsync } from '@testing-library/react-native';

import { AppContext } from '../../src/context/appContext';

/** Renders a list hook over `stores`, as on a screen that has the focus. */
export function renderListHook(useList, stores) {
  return renderHookAsync(useList, {
    wrapper: ({ children }) => (
      <NavigationContainer>
        <AppContext value={{ stores }}>{children}</AppContext>
      </NavigationContainer>
    ),
  });
}
