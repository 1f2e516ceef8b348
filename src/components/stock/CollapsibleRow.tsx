import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type CSSStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { DURATION_MS, SPACING } from '../../theme/tokens';

type Props = { isCollapsed: boolean; children: ReactNode };

/**
 * Fades and shrinks, so that the rows below close the gap. A layout animation
 * would track every row of the list to move these few.
 */
export function CollapsibleRow({ isCollapsed, children }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const collapsedStyle: CSSStyle<ViewStyle> = {
    height: 0,
    opacity: 0,
    overflow: 'hidden',
    animationName: { from: { height, opacity: 1 } },
    animationDuration: isMotionReduced ? 0 : DURATION_MS.medium,
  };
  return (
    <Animated.View
      aria-hidden={isCollapsed}
      style={isCollapsed && collapsedStyle}
    >
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.content, isCollapsed && [styles.inert, { height }]]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  inert: { pointerEvents: 'none' },
});
