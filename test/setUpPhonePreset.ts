import 'react-native-gesture-handler/jestSetup';

import './setUpPropertyTests';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Jest has no layout engine, so lists get the size of a phone and rows a fixed height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// The router reads the app's URL scheme from the native manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `securenotes://${path}`,
  addEventListener: () => ({ remove: () => undefined }),
}));

// Screens update after real cryptography and SQLite calls, which no `act` scope can enclose.
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    logError(message, ...details);
};

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
