import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createSystemAdapter } from './system';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
}));

beforeEach(() => jest.clearAllMocks());

test('retries screen protection until a window exists', async () => {
  preventScreenCaptureAsync.mockRejectedValueOnce(new Error('no window'));
  await createSystemAdapter().enableScreenProtection();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(2);
});

test('uses a new key for each call, so that a recreated activity is protected', async () => {
  const system = createSystemAdapter();
  await system.enableScreenProtection();
  await system.enableScreenProtection();
  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});

test('blurs the app switcher only on iOS', async () => {
  await createSystemAdapter().enableScreenProtection();
  expect(enableAppSwitcherProtectionAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[1]] : []);
});

test('lists the preferred locales in order', () => {
  expect(createSystemAdapter().getPreferredLocales()).toEqual(['de-CH', 'en-US']);
});
