import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../async/serialQueue';
import { setTimeSlicingEnabled } from '../async/timeSlicing';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { SecretKey, type VaultKey } from '../crypto/secretKey';
import { BUILT_IN_CATEGORIES, categoryType } from '../entries/category';
import type { Ports } from '../ports';
import type { SqlConnection } from '../ports/database';
import type { BiometricSensor } from '../ports/keystore';
import type { LifecycleState } from '../ports/lifecycle';
import { UnsupportedFormatError } from '../storage/errors';
import { runMigrations } from '../storage/migrations';
import { getSetting } from '../storage/settings';
import { TrashService } from '../trash/trashService';
import { AutoLock, autoLockTimeoutSetting, RESUME_GRACE_PERIOD_MS } from './autoLock';
import { Credentials } from './credentials';
import { PasswordReminder } from './passwordReminder';
import { PasswordThrottle } from './passwordThrottle';
import { type SessionGuards, UnlockedVault } from './unlockedVault';
import { VaultMeta } from './vaultMeta';

/** During `locking`, screens stay mounted behind a cover while they save pending edits. */
export type SessionStatus =
  'starting' | 'setup' | 'locked' | 'unlocked' | 'locking' | 'newerFormat' | 'unreadable';

type UnlockMethod = 'password' | 'biometric';

export interface SessionState {
  status: SessionStatus;
  /** Non-null while `status` is `unlocked` or `locking`. */
  vault: UnlockedVault | null;
  lifecycleState: LifecycleState;
  /** Read before the first screen and at each return to the app. Null when no strong biometric is enrolled. */
  biometricSensor: BiometricSensor | null;
  /** How the current or last unlock happened. */
  unlockMethod: UnlockMethod;
  /** Why the vault is or was last locked. */
  lockReason: 'launch' | 'timeout' | 'user';
}

/** The state machine from launch through setup, unlock, lock and wipe. */
export class VaultSession implements SessionGuards {
  readonly state = createStore<SessionState>(() => ({
    status: 'starting',
    vault: null,
    lifecycleState: 'active',
    biometricSensor: null,
    unlockMethod: 'password',
    lockReason: 'launch',
  }));
  readonly meta = new VaultMeta(() => this.getConnection());
  readonly autoLock: AutoLock;
  readonly throttle: PasswordThrottle;
  readonly credentials: Credentials;
  private readonly transitionQueue = new SerialQueue();
  private connection: SqlConnection | null = null;

  constructor(private readonly ports: Ports) {
    this.autoLock = new AutoLock(ports.clock, () => void this.lockVault('timeout'));
    this.throttle = new PasswordThrottle(this.meta, ports.clock);
    this.credentials = new Credentials(this.meta, this.throttle, this.autoLock, ports);
    ports.lifecycle.subscribe((lifecycleState) => this.handleLifecycleChange(lifecycleState));
  }

  /** Opens the database and finishes an interrupted wipe. May be called again after `unreadable`. */
  startSession(): Promise<void> {
    return this.transitionQueue.enqueue(async () => {
      const { fileSystem } = this.ports;
      await Promise.allSettled([
        fileSystem.clearDirectory('temporary'),
        fileSystem.clearDirectory('exports'),
        this.refreshBiometricSensor(),
      ]);
      try {
        await this.openDatabase();
        // Both conditions are required, so one damaged value cannot erase a vault.
        const { isErasePending, passwordSlot } = this.meta.getValues();
        if (isErasePending && !passwordSlot) await this.eraseStorage();
        this.state.setState({ status: await this.readInitialStatus() });
      } catch (error) {
        this.state.setState({
          status: error instanceof UnsupportedFormatError ? 'newerFormat' : 'unreadable',
        });
      }
    });
  }

  /** The vault exists only once `populateVault` has finished; a failure or a kill leaves the app in setup. */
  createVault(
    password: string,
    populateVault?: (vault: UnlockedVault) => Promise<unknown>,
  ): Promise<UnlockedVault> {
    return this.transitionQueue.enqueue(async () => {
      this.assertStatus('setup');
      // iOS keychain items outlive an uninstall.
      await this.ports.keystore.deleteKey();
      if (this.meta.getValues().isErasePending) await this.eraseVaultData();
      const key = await SecretKey.generateKey(this.ports.crypto, 'vault');
      const vault = await UnlockedVault.openVault(this.getConnection(), key, this, this.ports);
      try {
        const passwordSlot = await this.credentials.createPasswordSlot(key, password);
        await this.meta.saveValues({ isErasePending: true });
        await vault.store.transact((transaction) => {
          for (const category of BUILT_IN_CATEGORIES) transaction.putRecord(categoryType, category);
        });
        await vault.getService(PasswordReminder).restartInterval();
        await populateVault?.(vault);
        await this.meta.saveValues({ passwordSlot, isErasePending: false });
      } catch (error) {
        await vault.closeVault();
        throw error;
      }
      this.publishVault(vault, 'password');
      return vault;
    });
  }

  /** Throws `WrongPasswordError` or `LockoutError`. */
  unlockWithPassword(password: string): Promise<UnlockedVault> {
    return this.unlockVault(() => this.credentials.unwrapWithPassword(password), 'password');
  }

  /** Throws `BiometricError`. */
  unlockWithBiometric(promptMessage: string): Promise<UnlockedVault> {
    return this.unlockVault(() => this.credentials.unwrapWithBiometric(promptMessage), 'biometric');
  }

  lockVault(lockReason: SessionState['lockReason'] = 'user'): Promise<void> {
    if (this.state.getState().status === 'unlocked') this.state.setState({ status: 'locking', lockReason });
    return this.transitionQueue.enqueue(() => this.closeVault('locked'));
  }

  /** Erases everything. The caller has verified the master password. */
  wipeVault(): Promise<void> {
    return this.transitionQueue.enqueue(async () => {
      this.assertStatus('unlocked');
      // This write is the commit point: it removes both wrapped keys, and a later launch finishes the rest.
      await this.meta.saveValues({ isErasePending: true, passwordSlot: null, biometricSlot: null });
      await this.closeVault('starting');
      try {
        await this.eraseStorage();
        this.state.setState({ status: 'setup' });
      } catch {
        this.state.setState({ status: 'unreadable' });
      }
    });
  }

  private unlockVault(
    unwrapKey: () => Promise<VaultKey>,
    unlockMethod: UnlockMethod,
  ): Promise<UnlockedVault> {
    return this.transitionQueue.enqueue(async () => {
      this.assertStatus('locked');
      const vault = await UnlockedVault.openVault(this.getConnection(), await unwrapKey(), this, this.ports);
      // Maintenance repeats at every unlock, so a failure needs no report and must not delay the first screen.
      void Promise.allSettled([
        unlockMethod === 'password' && vault.getService(PasswordReminder).restartInterval(),
        vault
          .getService(TrashService)
          .purgeExpiredItems()
          .then(() => vault.getService(AttachmentFiles).deleteUnreferencedFiles()),
      ]);
      this.publishVault(vault, unlockMethod);
      return vault;
    });
  }

  private publishVault(vault: UnlockedVault, unlockMethod: UnlockMethod): void {
    this.state.setState({ status: 'unlocked', vault, unlockMethod });
    // The user may have left the app during key derivation, or the biometric prompt has only just closed.
    if (this.state.getState().lifecycleState === 'background') {
      this.autoLock.startCountdown(
        Math.max(getSetting(vault.store, autoLockTimeoutSetting), RESUME_GRACE_PERIOD_MS),
      );
    }
  }

  private async closeVault(nextStatus: SessionStatus): Promise<void> {
    const { vault } = this.state.getState();
    if (!vault) return;
    this.state.setState({ status: 'locking' });
    await vault.closeVault(() => this.state.setState({ status: nextStatus, vault: null }));
    // The next launch repeats a failed deletion.
    await this.ports.fileSystem.clearDirectory('temporary').catch(() => undefined);
  }

  private handleLifecycleChange(lifecycleState: LifecycleState): void {
    const { status, vault } = this.state.getState();
    setTimeSlicingEnabled(lifecycleState !== 'background');
    // An overdue lock begins before the state change below removes the cover.
    if (lifecycleState === 'active') this.autoLock.stopCountdown();
    else void vault?.flushPendingEdits();
    if (lifecycleState === 'background' && status === 'unlocked' && vault) {
      this.autoLock.startCountdown(getSetting(vault.store, autoLockTimeoutSetting));
    }
    this.state.setState({ lifecycleState });
    if (lifecycleState === 'active') void this.refreshBiometricSensor();
  }

  private async refreshBiometricSensor(): Promise<void> {
    this.state.setState({ biometricSensor: await this.ports.keystore.getSensor().catch(() => null) });
  }

  private async openDatabase(): Promise<void> {
    this.connection ??= await this.ports.database.openDatabase();
    await runMigrations(this.connection);
    await this.meta.loadValues();
  }

  private async readInitialStatus(): Promise<SessionStatus> {
    if (this.meta.getValues().passwordSlot) return 'locked';
    // Records without a wrapped key mean damage. Setup would bury them under a new key.
    const rows = await this.getConnection().queryRows('SELECT id FROM records LIMIT 1');
    return rows.length === 0 ? 'setup' : 'unreadable';
  }

  private async eraseVaultData(): Promise<void> {
    await this.ports.fileSystem.clearDirectory('attachments');
    await this.getConnection().executeBatch([
      { sql: 'DELETE FROM records' },
      { sql: 'DELETE FROM index_pages' },
      { sql: 'DELETE FROM record_pages' },
    ]);
  }

  /** Deletes the database last, because it holds `isErasePending`. */
  private async eraseStorage(): Promise<void> {
    const { clipboard, database, fileSystem, keystore } = this.ports;
    await keystore.deleteKey();
    await clipboard.clearClipboard();
    for (const directory of ['temporary', 'exports', 'attachments'] as const)
      await fileSystem.clearDirectory(directory);
    await this.getConnection().closeDatabase();
    this.connection = null;
    await database.deleteDatabase();
    await this.openDatabase();
  }

  private getConnection(): SqlConnection {
    if (!this.connection) throw new Error('connection is null because the database is not open');
    return this.connection;
  }

  private assertStatus(expectedStatus: SessionStatus): void {
    const { status } = this.state.getState();
    if (status !== expectedStatus) throw new Error(`status must be ${expectedStatus}, got ${status}`);
  }
}
