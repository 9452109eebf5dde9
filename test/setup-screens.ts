import 'react-native-gesture-handler/jestSetup';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';
import { watchConsole } from './console';
import './load-fakes';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// A list draws no rows until it has been measured: the viewport is a phone's, a row is 44 high.
nativeMethods.measure.mockImplementation(function (report) {
  report(0, 0, 390, this?.props?.onScroll ? 700 : 44, 0, 0);
});

configure({ asyncUtilTimeout: 5000 });

watchConsole();

// Each test starts at noon on Wednesday 10 March 2027. Only Date is faked until the app is rendered.
const NOW = new Date(2027, 2, 10, 12);
jest.useFakeTimers({
  now: NOW,
  doNotFake: [
    ...['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]),
    ...['AnimationFrame', 'IdleCallback'].flatMap((kind) => [`request${kind}`, `cancel${kind}`]),
    ...['hrtime', 'nextTick', 'performance', 'queueMicrotask'],
  ],
});

beforeEach(() => jest.setSystemTime(NOW));
