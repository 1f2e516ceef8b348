import { fireEvent, render } from '@testing-library/react-native';

import { Touchable } from '../../src/components/ui/Touchable';
import { getButton } from '../support/queries';

const TOUCH = { pageX: 100, pageY: 100 };

// The guard's state outlives a test, so each test starts much later.
let timestamp = 0;
beforeEach(() => {
  timestamp += 10_000;
});

function renderControls() {
  const pressedNames: string[] = [];
  const getProps = name => ({
    'aria-label': name,
    onPress: () => pressedNames.push(name),
  });
  render(
    <>
      <Touchable {...getProps('first')} />
      <Touchable {...getProps('second')} />
      <Touchable {...getProps('single')} isSingleAction />
    </>,
  );
  return { pressedNames };
}

function pressAfter(delayMs, name, nativeEvent = TOUCH) {
  timestamp += delayMs;
  fireEvent.press(getButton(name), { nativeEvent, timeStamp: timestamp });
}

describe('press guard', () => {
  test.each([
    ['at the same point', 300, TOUCH],
    ['a few dp away', 120, { pageX: 115, pageY: 85 }],
  ])('ignores a second control %s', (_name, delayMs, touch) => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'first');
    pressAfter(delayMs, 'second', touch);

    expect(pressedNames).toEqual(['first']);
  });

  test.each([
    ['after the interval', 301, TOUCH],
    ['at another point', 120, { pageX: 148, pageY: 100 }],
  ])('accepts a second control %s', (_name, delayMs, touch) => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'first');
    pressAfter(delayMs, 'second', touch);

    expect(pressedNames).toEqual(['first', 'second']);
  });

  test.each([
    ['a screen reader', {}],
    ['a keyboard', { pageX: 0, pageY: 0 }],
  ])('accepts every press from %s', (_name, nativeEvent) => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'first', nativeEvent);
    pressAfter(10, 'second', nativeEvent);

    expect(pressedNames).toEqual(['first', 'second']);
  });

  test('accepts a repeat on one control', () => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'first');
    pressAfter(120, 'first');

    expect(pressedNames).toEqual(['first', 'first']);
  });

  test('ignores a repeat on a single-action control', () => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'single');
    pressAfter(120, 'single');

    expect(pressedNames).toEqual(['single']);
  });

  test('ignores the third tap of a fast series', () => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'first');
    pressAfter(200, 'second');
    pressAfter(200, 'second');

    expect(pressedNames).toEqual(['first']);
  });

  test('ignores a second tap that JavaScript receives late', () => {
    const { pressedNames } = renderControls();

    pressAfter(0, 'first');
    jest.advanceTimersByTime(2000);
    pressAfter(120, 'second');

    expect(pressedNames).toEqual(['first']);
  });
});

describe('a VoiceOver double tap', () => {
  test('presses the control without a touch', () => {
    const { pressedNames } = renderControls();

    fireEvent(getButton('first'), 'accessibilityTap');

    expect(pressedNames).toEqual(['first']);
  });

  test('does not press a disabled control', () => {
    const onPress = jest.fn();
    render(<Touchable aria-label="disabled" disabled onPress={onPress} />);

    // iOS calls the handler whatever the state, while `fireEvent` may skip it.
    getButton('disabled').props.onAccessibilityTap();

    expect(onPress).not.toHaveBeenCalled();
  });
});
