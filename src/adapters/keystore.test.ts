import { supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createCryptoStandIn } from '../../dev/standIns/crypto';
import { createKeystoreAdapter } from './keystore';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  canUseBiometricAuthentication: jest.fn(() => true),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const keystore = createKeystoreAdapter(createCryptoStandIn());

beforeEach(() => jest.clearAllMocks());

test('stores the key behind authentication, on this device only', async () => {
  await keystore.storeKey(Uint8Array.of(1, 2, 3), 'Prompt');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('biometricWrappingKey', 'AQID', {
    requireAuthentication: true,
    keychainAccessible: 'thisDeviceOnly',
    authenticationPrompt: 'Prompt',
  });
});

test('deletes the old item before it stores a new one', async () => {
  await keystore.storeKey(Uint8Array.of(1), 'Prompt');
  expect(SecureStore.deleteItemAsync.mock.invocationCallOrder[0]).toBeLessThan(
    SecureStore.setItemAsync.mock.invocationCallOrder[0],
  );
});

test('decodes the stored key', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce('AQID');
  expect(await keystore.readKey('Prompt')).toEqual({ status: 'success', keyBytes: Uint8Array.of(1, 2, 3) });
});

test('reports a missing item as invalidated', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce(null);
  expect(await keystore.readKey('Prompt')).toEqual({ status: 'invalidated' });
});

test.each([
  ['User canceled the authentication. Cancel', 'cancelled'],
  ['User canceled the operation.', 'cancelled'],
  ['Lockout permanent. Too many attempts', 'lockedOut'],
  ['Hardware unavailable', 'failed'],
])('maps the error "%s" to %s', async (message, expectedStatus) => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error(message));
  expect(await keystore.readKey('Prompt')).toEqual({ status: expectedStatus });
});

test('reports no sensor without a strong biometric', async () => {
  SecureStore.canUseBiometricAuthentication.mockReturnValueOnce(false);
  expect(await keystore.getSensor()).toBeNull();
});

test('names face recognition Face ID only on iOS', async () => {
  supportedAuthenticationTypesAsync.mockResolvedValue([2]);
  expect(await keystore.getSensor()).toBe(Platform.OS === 'ios' ? 'faceId' : 'fingerprint');
});
