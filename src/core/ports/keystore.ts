import type { Bytes } from './crypto';

export type BiometricSensor = 'fingerprint' | 'faceId' | 'touchId';

/** `invalidated`: the enrolled biometrics changed, so the stored key no longer exists. */
export type BiometricFailure = 'cancelled' | 'lockedOut' | 'invalidated' | 'failed';

export type KeystoreReadResult = { status: 'success'; keyBytes: Bytes } | { status: BiometricFailure };

/** One key in the hardware keystore, released only on biometric success. */
export interface KeystorePort {
  /** Resolves to null when no strong biometric is enrolled. */
  getSensor(): Promise<BiometricSensor | null>;
  /** Replaces the stored key. Android shows a prompt. */
  storeKey(keyBytes: Bytes, promptMessage: string): Promise<'success' | BiometricFailure>;
  readKey(promptMessage: string): Promise<KeystoreReadResult>;
  deleteKey(): Promise<void>;
}
