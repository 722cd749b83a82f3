import type { Bytes } from '../../src/core/ports/crypto';
import type { BiometricSensor, KeystorePort } from '../../src/core/ports/keystore';
import type { StandInStorage } from './storage';

const STORAGE_KEY = 'keystore';

export interface KeystoreStandIn extends KeystorePort {
  sensor: BiometricSensor | null;
  /** The outcome of every biometric prompt. */
  promptResult: 'success' | 'cancelled' | 'lockedOut';
  /** Invalidates the stored key, as the OS does. */
  enrollNewFingerprint(): Promise<void>;
}

export function createKeystoreStandIn(storage: StandInStorage): KeystoreStandIn {
  const standIn: KeystoreStandIn = {
    sensor: 'fingerprint',
    promptResult: 'success',
    enrollNewFingerprint: () => storage.deleteValue(STORAGE_KEY),
    getSensor: async () => standIn.sensor,
    deleteKey: () => storage.deleteValue(STORAGE_KEY),

    async storeKey(keyBytes) {
      if (standIn.promptResult === 'success') await storage.writeValue(STORAGE_KEY, keyBytes.slice());
      return standIn.promptResult;
    },

    async readKey() {
      const keyBytes = await storage.readValue<Bytes>(STORAGE_KEY);
      if (!keyBytes) return { status: 'invalidated' };
      const status = standIn.promptResult;
      return status === 'success' ? { status, keyBytes: keyBytes.slice() } : { status };
    },
  };
  return standIn;
}
