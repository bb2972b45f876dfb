import { setUpTests } from 'react-native-reanimated';

// Both mocks are the ones that the libraries ship.
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

setUpTests();

// The preset's version is a `jest.fn`, which stores each of the calls that React makes per render.
performance.now = Date.now;

// React captures a stack trace for each element that it creates. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
