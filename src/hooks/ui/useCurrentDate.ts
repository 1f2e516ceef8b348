import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  type CalendarDate,
  getCurrentCalendarDate,
} from '../../domain/calendarDate';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Read again at each render, and when the app returns from the background. */
export function useCurrentDate(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, getCurrentCalendarDate);
}
