import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { ByteCodec } from '../core/ports/crypto';
import type { BiometricFailure, KeystorePort } from '../core/ports/keystore';

const ITEM_NAME = 'biometricWrappingKey';

const ITEM_OPTIONS: SecureStore.SecureStoreOptions = {
  requireAuthentication: true,
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

/** expo-secure-store distinguishes the outcomes of a prompt only by message. */
function classifyFailure(error: unknown): BiometricFailure {
  const message = error instanceof Error ? error.message : '';
  if (/user canceled/i.test(message)) return 'cancelled';
  return /lockout/i.test(message) ? 'lockedOut' : 'failed';
}

export function createKeystoreAdapter(codec: ByteCodec): KeystorePort {
  const deleteKey = () => SecureStore.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS);
  return {
    deleteKey,

    async getSensor() {
      if (!SecureStore.canUseBiometricAuthentication()) return null;
      if (Platform.OS === 'android') return 'fingerprint';
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
    },

    async storeKey(keyBytes, authenticationPrompt) {
      try {
        // Overwriting would prompt on iOS and fail for an invalidated item.
        await deleteKey();
        await SecureStore.setItemAsync(ITEM_NAME, codec.encodeBase64(keyBytes), {
          ...ITEM_OPTIONS,
          authenticationPrompt,
        });
        return 'success';
      } catch (error) {
        return classifyFailure(error);
      }
    },

    async readKey(authenticationPrompt) {
      try {
        const value = await SecureStore.getItemAsync(ITEM_NAME, { ...ITEM_OPTIONS, authenticationPrompt });
        return value === null
          ? { status: 'invalidated' }
          : { status: 'success', keyBytes: codec.decodeBase64(value) };
      } catch (error) {
        return { status: classifyFailure(error) };
      }
    },
  };
}
