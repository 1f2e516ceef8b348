import { useScrollToTop } from '@react-navigation/native';
import { type RefObject, useMemo, useRef } from 'react';
import type { FlatList, ScrollView, ViewStyle } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from './useScreenLayout';

type ScrollingContent<Scrollable> = {
  ref: RefObject<Scrollable | null>;
  contentContainerStyle: ViewStyle;
};

/**
 * Props for a screen's main list: gutters, an end that clears the tab bar,
 * and a scroll to the top when the active tab is tapped.
 *
 * Space a FlatList's rows with margins. With `gap`, an offset can fall between
 * two cells, and the list then mounts every row.
 */
export function useScrollingContent<
  Scrollable extends FlatList | ScrollView,
>(): ScrollingContent<Scrollable> {
  const ref = useRef<Scrollable>(null);
  const { tabBarInset } = useScreenLayout();
  useScrollToTop(ref);
  const contentContainerStyle = useMemo(
    () => ({
      flexGrow: 1,
      paddingHorizontal: SPACING.gutter,
      paddingBottom: tabBarInset + SPACING.lg,
    }),
    [tabBarInset],
  );
  return { ref, contentContainerStyle };
}
