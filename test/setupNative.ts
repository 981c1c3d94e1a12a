import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React records a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 8;
