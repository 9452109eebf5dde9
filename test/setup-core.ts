import './load-fakes';

Object.assign(globalThis, { __DEV__: false });

// All that expo-sqlite's JavaScript needs of React Native and Expo.
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-asset', () => ({}));
