import 'react-native-gesture-handler/jestSetup';

import './setUpPropertyTests';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
