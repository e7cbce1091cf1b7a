import { configure } from '@testing-library/react-native';
import { emulateLayout } from './emulate-layout';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 10_000 });
emulateLayout();

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The whole app updates from timers and responses that no test step starts, and tests wait for the
// result. Outside `act`, React therefore schedules updates as it does on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
