import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';

import { useStores } from '../../context/appContext';
import type { UserBeer } from '../../domain/userData/userBeer';

const NO_BEERS: readonly UserBeer[] = [];

/**
 * Every beer that has a stock entry or a note; none unless `isEnabled`. The
 * list changes only while the screen has the focus, so that a hidden screen
 * does not sort or search up to 11,000 beers after each change.
 */
export function useFocusedUserBeers(isEnabled = true): readonly UserBeer[] {
  const navigation = useNavigation();
  const { userBeerSelectors } = useStores();
  const lastSnapshot = useRef(NO_BEERS);

  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        userBeerSelectors.subscribe(listener),
        navigation.addListener('focus', listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [navigation, userBeerSelectors],
  );

  return useSyncExternalStore(subscribe, () => {
    if (!isEnabled) return NO_BEERS;
    // Without a first snapshot, a back gesture would reveal an empty state.
    if (navigation.isFocused() || lastSnapshot.current === NO_BEERS) {
      lastSnapshot.current = userBeerSelectors.getUserBeers();
    }
    return lastSnapshot.current;
  });
}
