import 'react-native-gesture-handler/jestSetup';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';
import './load-fakes';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// A list draws no rows until it has been measured: the viewport is a phone's, a row is 44 high.
nativeMethods.measure.mockImplementation(function (report) {
  report(0, 0, 390, this?.props?.onScroll ? 700 : 44, 0, 0);
});

configure({ asyncUtilTimeout: 5000 });
