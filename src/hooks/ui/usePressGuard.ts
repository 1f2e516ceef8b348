import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 32;

type Press = { controlId: string; x: number; y: number; timestamp: number };
type PressHandler = (event?: GestureResponderEvent) => void;

export type PressGuardOptions = {
  /** Also ignores a second tap on this control. */
  isSingleAction?: boolean;
  /** If false, `getLastPressY` keeps reporting the press before this one. */
  movesToast?: boolean;
};

// Module state, because all controls share one touchscreen.
let lastPress: Press | null = null;
let lastPressY: number | null = null;

/** The window coordinate of the last press, or null if it had no position. */
export function getLastPressY(): number | null {
  return lastPressY;
}

/** Null for a screen reader or keyboard press, whose position is unset or 0. */
function createPress(
  controlId: string,
  event?: GestureResponderEvent,
): Press | null {
  if (!event?.nativeEvent.pageY) return null;
  // `Overlay` fills the window, so coordinates inside it have the same origin.
  const { pageX: x, pageY: y } = event.nativeEvent;
  // `timeStamp` is set natively, so a busy JS thread does not delay it.
  return { controlId, x, y, timestamp: event.timeStamp };
}

function isDoubleTap(first: Press, second: Press): boolean {
  return (
    second.timestamp - first.timestamp <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_DISTANCE
  );
}

/**
 * Wraps `onPress` to ignore the second tap of a double tap that began on a
 * different control. A remounted control counts as a different one.
 */
export function usePressGuard(
  onPress: (() => void) | undefined,
  { isSingleAction = false, movesToast = true }: PressGuardOptions = {},
): PressHandler {
  const controlId = useId();
  return event => {
    const press = createPress(controlId, event);
    if (press && lastPress && isDoubleTap(lastPress, press)) {
      const isRepeatable = lastPress.controlId === controlId && !isSingleAction;
      if (!isRepeatable) {
        // Restarts the interval, so that a third tap is ignored too.
        lastPress = { ...press, controlId: lastPress.controlId };
        return;
      }
    }
    lastPress = press;
    if (movesToast) lastPressY = press?.y ?? null;
    onPress?.();
  };
}
