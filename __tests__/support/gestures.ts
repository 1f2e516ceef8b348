import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

type Translation = { translationX?: number; translationY?: number };

/** Drags the last pan gesture on screen: an open sheet, or the last row. */
export async function dragElement(translation: Translation) {
  const gesture = screen
    .UNSAFE_getAllByType(GestureDetector)
    .map(detector => detector.props.gesture)
    .findLast(({ handlerName }) => handlerName === 'PanGestureHandler');
  const event = { velocityX: 0, velocityY: 0, ...translation };
  // The four events are: begin, activate, update and end.
  await act(async () => fireGestureHandler(gesture, [{}, event, event, event]));
}
