import { createYielder } from '../async/timeSlicing';
import { unwrapKeyWithPassword, wrapKeyWithPassword } from '../crypto/passwordKeys';
import { DecryptionError, SecretKey, withKey } from '../crypto/secretKey';
import type { Ports } from '../ports';
import { hasMinimumLength } from '../session/newPassword';
import type { UnlockedVault } from '../session/unlockedVault';
import { ignoreDamage } from '../storage/errors';
import { getNextUpdatedAt } from '../storage/recordType';
import { type NoteLock, noteType, noteVersionType } from './note';
import { encodeBody, type NoteAccess, type NoteKey } from './noteBody';
import { NoteService } from './noteService';

export const MIN_NOTE_PASSWORD_LENGTH = 8;

/** A lock with the note key that it protects. The caller destroys `key`. */
export interface KeyedLock {
  lock: NoteLock;
  key: NoteKey | null;
}

export const NO_LOCK: KeyedLock = { lock: { mode: 'none' }, key: null };

/** The biometric was accepted, but the note key is wrapped under an earlier keystore key. */
export class StaleKeystoreWrapError extends Error {
  override name = 'StaleKeystoreWrapError';

  constructor(noteId: string) {
    super(`The keystore key does not unwrap keystoreWrappedKey of the note with id ${noteId}`);
  }
}

function getAssociatedData(noteId: string): string {
  return `note/${noteId}/key`;
}

/** Creates, changes and opens the locks of single notes. The caller destroys every key that it receives. */
export class NoteLockService {
  /** Kept from a `StaleKeystoreWrapError` until the master password allows the re-wrapping. */
  private pendingKeystoreKey: SecretKey<'wrapping'> | null = null;

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {
    vault.addCloseHandler(() => this.discardKeystoreKey());
  }

  async createPasswordLock(noteId: string, password: string): Promise<KeyedLock> {
    if (!hasMinimumLength(password, MIN_NOTE_PASSWORD_LENGTH)) {
      throw new RangeError(`password must have at least ${MIN_NOTE_PASSWORD_LENGTH} characters`);
    }
    const key = await SecretKey.generateKey(this.ports.crypto, 'note');
    const wrapped = await wrapKeyWithPassword(this.ports.crypto, key, password, getAssociatedData(noteId));
    return { key, lock: { mode: 'password', ...wrapped } };
  }

  /** Throws `BiometricError`. */
  createBiometricLock(noteId: string, promptMessage: string): Promise<KeyedLock> {
    return withKey(this.vault.guards.credentials.releaseKeystoreKey(promptMessage), async (keystoreKey) => {
      const key = await SecretKey.generateKey(this.ports.crypto, 'note');
      const keystoreWrappedKey = await keystoreKey.wrapKey(key, getAssociatedData(noteId));
      return { key, lock: { mode: 'biometric', keystoreWrappedKey, recoveryKey: key.exportKey() } };
    });
  }

  /** Sets, replaces or removes the lock, converting the body and every version in one transaction. */
  changeLock(access: NoteAccess, { lock, key }: KeyedLock): Promise<void> {
    const { clock, crypto } = this.ports;
    const notes = this.vault.getService(NoteService);
    const nextAccess = { noteId: access.noteId, key };
    return this.vault.store.transact(async (transaction) => {
      const markEdited = (record: { updatedAt: number }) =>
        getNextUpdatedAt(record, clock.getCurrentTimeMs());
      const body = await encodeBody(crypto, nextAccess, (await notes.readNote(access)).content);
      await transaction.updateRecord(noteType, access.noteId, (note) => ({
        ...note,
        lock,
        body,
        updatedAt: markEdited(note),
      }));
      const yieldIfDue = createYielder();
      for (const { id } of notes.getVersions(access.noteId)) {
        await yieldIfDue();
        const revision = await notes.readVersion(access, id);
        if (!revision) continue;
        const versionBody = await encodeBody(crypto, nextAccess, revision.content);
        await transaction.updateRecord(noteVersionType, id, (version) => ({
          ...version,
          body: versionBody,
          updatedAt: markEdited(version),
        }));
      }
    });
  }

  /** Throws `WrongPasswordError` or `LockoutError`. */
  async releaseKeyWithPassword(noteId: string, password: string): Promise<NoteKey> {
    const lock = await this.readLock(noteId, 'password');
    return this.vault.guards.throttle.runAttempt(`note/${noteId}`, () =>
      unwrapKeyWithPassword(this.ports.crypto, 'note', lock, password, getAssociatedData(noteId)),
    );
  }

  /** Throws `BiometricError` or `StaleKeystoreWrapError`. */
  async releaseKeyWithBiometric(noteId: string, promptMessage: string): Promise<NoteKey> {
    const { keystoreWrappedKey } = await this.readLock(noteId, 'biometric');
    const keystoreKey = await this.vault.guards.credentials.releaseKeystoreKey(promptMessage);
    this.discardKeystoreKey();
    this.pendingKeystoreKey = keystoreKey;
    try {
      const key = await keystoreKey.unwrapKey('note', keystoreWrappedKey, getAssociatedData(noteId));
      this.discardKeystoreKey();
      return key;
    } catch (error) {
      throw error instanceof DecryptionError ? new StaleKeystoreWrapError(noteId) : error;
    }
  }

  /** Opens a biometric lock. Throws `WrongPasswordError` or `LockoutError`. */
  async releaseKeyWithMasterPassword(noteId: string, masterPassword: string): Promise<NoteKey> {
    const { recoveryKey } = await this.readLock(noteId, 'biometric');
    await this.vault.guards.credentials.verifyPassword(masterPassword);
    // A failed write must not keep the note closed; the next stale attempt repeats it.
    await this.rewrapBiometricLocks().catch(() => undefined);
    return this.importRecoveryKey(recoveryKey);
  }

  /** Call when the gate closes. */
  discardKeystoreKey(): void {
    this.pendingKeystoreKey?.destroy();
    this.pendingKeystoreKey = null;
  }

  /** Covers every biometric lock, so one new enrolment costs the user one master password entry. */
  private async rewrapBiometricLocks(): Promise<void> {
    const { store } = this.vault;
    const keystoreKey = this.pendingKeystoreKey;
    if (!keystoreKey) return;
    try {
      await store.transact(async (transaction) => {
        for (const { id, lockMode } of store.getSummaries(noteType)) {
          const note =
            lockMode === 'biometric' ? await store.findRecord(noteType, id).catch(ignoreDamage) : null;
          if (note?.lock.mode !== 'biometric') continue;
          const keystoreWrappedKey = await withKey(this.importRecoveryKey(note.lock.recoveryKey), (key) =>
            keystoreKey.wrapKey(key, getAssociatedData(id)),
          );
          transaction.putRecord(noteType, { ...note, lock: { ...note.lock, keystoreWrappedKey } });
        }
      });
    } finally {
      this.discardKeystoreKey();
    }
  }

  private importRecoveryKey(recoveryKey: string): Promise<NoteKey> {
    return SecretKey.importKey(this.ports.crypto, 'note', this.ports.crypto.decodeBase64(recoveryKey));
  }

  private async readLock<TMode extends NoteLock['mode']>(noteId: string, expectedMode: TMode) {
    const { lock } = await this.vault.store.getRecord(noteType, noteId);
    if (lock.mode !== expectedMode) throw new Error(`lock.mode must be ${expectedMode}, got ${lock.mode}`);
    return lock as Extract<NoteLock, { mode: TMode }>;
  }
}
