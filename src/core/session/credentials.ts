import { unwrapKeyWithPassword, wrapKeyWithPassword } from '../crypto/passwordKeys';
import { DecryptionError, KEY_LENGTH, SecretKey, type VaultKey, withKey } from '../crypto/secretKey';
import type { Ports } from '../ports';
import type { BiometricFailure } from '../ports/keystore';
import type { AutoLock } from './autoLock';
import { hasMinimumLength, MIN_MASTER_PASSWORD_LENGTH } from './newPassword';
import type { PasswordThrottle } from './passwordThrottle';
import type { VaultMeta } from './vaultMeta';

const PASSWORD_SLOT_DATA = 'vault_meta/passwordSlot';
const BIOMETRIC_SLOT_DATA = 'vault_meta/biometricSlot';

export class BiometricError extends Error {
  override name = 'BiometricError';

  constructor(readonly reason: BiometricFailure) {
    super(`Biometric authentication ended with reason ${reason}`);
  }
}

/** The two wrapped copies of the vault key: under the master password and under the keystore key. */
export class Credentials {
  constructor(
    private readonly meta: VaultMeta,
    private readonly throttle: PasswordThrottle,
    private readonly autoLock: AutoLock,
    private readonly ports: Pick<Ports, 'crypto' | 'keystore'>,
  ) {}

  async createPasswordSlot(vaultKey: VaultKey, password: string) {
    if (!hasMinimumLength(password, MIN_MASTER_PASSWORD_LENGTH)) {
      throw new RangeError(`password must have at least ${MIN_MASTER_PASSWORD_LENGTH} characters`);
    }
    return wrapKeyWithPassword(this.ports.crypto, vaultKey, password, PASSWORD_SLOT_DATA);
  }

  /** Throws `WrongPasswordError` or `LockoutError`. */
  async unwrapWithPassword(password: string): Promise<VaultKey> {
    const { passwordSlot } = this.meta.getValues();
    if (!passwordSlot) throw new Error('passwordSlot is null because no vault exists');
    return this.throttle.runAttempt('master', () =>
      unwrapKeyWithPassword(this.ports.crypto, 'vault', passwordSlot, password, PASSWORD_SLOT_DATA),
    );
  }

  /** Throws `BiometricError`. */
  async unwrapWithBiometric(promptMessage: string): Promise<VaultKey> {
    const { keystoreKey, vaultKey } = await this.releaseBiometricKeys(promptMessage);
    keystoreKey.destroy();
    return vaultKey;
  }

  /** Shows the prompt and returns the keystore key, which the caller destroys. Throws `BiometricError`. */
  async releaseKeystoreKey(promptMessage: string): Promise<SecretKey<'wrapping'>> {
    const { keystoreKey, vaultKey } = await this.releaseBiometricKeys(promptMessage);
    vaultKey.destroy();
    return keystoreKey;
  }

  async verifyPassword(password: string): Promise<void> {
    (await this.unwrapWithPassword(password)).destroy();
  }

  async verifyBiometric(promptMessage: string): Promise<void> {
    (await this.unwrapWithBiometric(promptMessage)).destroy();
  }

  /** Re-wraps the vault key in one write; no record changes. */
  changePassword(currentPassword: string, newPassword: string): Promise<void> {
    return withKey(this.unwrapWithPassword(currentPassword), async (vaultKey) =>
      this.meta.saveValues({ passwordSlot: await this.createPasswordSlot(vaultKey, newPassword) }),
    );
  }

  /** Throws `BiometricError`. */
  enableBiometric(vault: { key: VaultKey }, promptMessage: string): Promise<void> {
    const { crypto, keystore } = this.ports;
    const keyBytes = crypto.getRandomBytes(KEY_LENGTH);
    return withKey(SecretKey.importKey(crypto, 'wrapping', keyBytes), async (wrappingKey) => {
      const biometricSlot = await wrappingKey.wrapKey(vault.key, BIOMETRIC_SLOT_DATA);
      const status = await this.autoLock.runWithSystemUi(() => keystore.storeKey(keyBytes, promptMessage));
      if (status !== 'success') throw new BiometricError(status);
      await this.meta.saveValues({ biometricSlot, isBiometricInvalidated: false });
    });
  }

  async disableBiometric(): Promise<void> {
    await this.meta.saveValues({ biometricSlot: null, isBiometricInvalidated: false });
    await this.ports.keystore.deleteKey();
  }

  private async releaseBiometricKeys(promptMessage: string) {
    const { crypto, keystore } = this.ports;
    const { biometricSlot } = this.meta.getValues();
    if (!biometricSlot) throw new BiometricError('invalidated');

    const result = await this.autoLock.runWithSystemUi(() => keystore.readKey(promptMessage));
    if (result.status === 'invalidated') return this.rejectAsInvalidated();
    if (result.status !== 'success') throw new BiometricError(result.status);

    const keystoreKey = await SecretKey.importKey(crypto, 'wrapping', result.keyBytes);
    try {
      return {
        keystoreKey,
        vaultKey: await keystoreKey.unwrapKey('vault', biometricSlot, BIOMETRIC_SLOT_DATA),
      };
    } catch (error) {
      keystoreKey.destroy();
      if (error instanceof DecryptionError) return this.rejectAsInvalidated();
      throw error;
    }
  }

  private async rejectAsInvalidated(): Promise<never> {
    await this.meta.saveValuesIfPossible({ biometricSlot: null, isBiometricInvalidated: true });
    throw new BiometricError('invalidated');
  }
}
