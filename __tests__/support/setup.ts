import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React captures a stack for each element, and Jest's 100 frames are slow.
Error.stackTraceLimit = 10;

const consoleError = jest.spyOn(console, 'error').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  // Local noon, so that the date is January 10 in every time zone.
  jest.useFakeTimers({
    now: new Date(2027, 0, 10, 12),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

// A test that expects an error clears the mock after asserting it.
afterEach(() => {
  const messages = consoleError.mock.calls.map(args => format(...args));
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
  }
});
