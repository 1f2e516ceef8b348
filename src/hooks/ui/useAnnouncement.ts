import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears or changes, unless it
 * belongs to a screen that is mounted but not in focus.
 */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a screen, as in a toast or the render error page.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
