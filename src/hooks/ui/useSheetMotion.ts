import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { DURATION_MS } from '../../theme/tokens';

const TIMING = { duration: DURATION_MS.medium };
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

type SheetMotion = {
  closeSheet: () => void;
  isClosing: boolean;
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
};

/** Slides a sheet in on mount, follows a drag, and slides it out again. */
export function useSheetMotion(onClosed: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = () => setIsClosing(true);
  const notifyClosed = useLatestCallback(onClosed);

  useEffect(() => {
    offset.set(
      isClosing
        ? withTiming(height, TIMING, () => scheduleOnRN(notifyClosed))
        : withTiming(0, TIMING),
    );
  }, [height, isClosing, notifyClosed, offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(closeSheet);
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / height,
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { closeSheet, isClosing, dragGesture, scrimStyle, sheetStyle };
}
