import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../async/serialQueue';
import { kdfParametersSchema } from '../crypto/passwordKeys';
import { SecretKey, withKey } from '../crypto/secretKey';
import type { Ports } from '../ports';
import type { PickedDirectory } from '../ports/documents';
import type { UnlockedVault } from '../session/unlockedVault';
import { idSchema, type RecordType } from '../storage/recordType';
import { defineSetting, getSetting, putSetting } from '../storage/settings';
import type { Transaction } from '../storage/transaction';
import { BackupExporter, createBackupKey, type ExportedBackup, getBackupFileName } from './backupExporter';
import { backupMarkSchema, DAY_MS, getVaultFingerprint, putLastBackup } from './backupStatus';
import { namedItemSchema } from './itemNames';

export const RETAINED_FILE_COUNT = 5;
const KEY_RECORD_ID = 'current';

const keyRecordSchema = z.object({ id: idSchema, key: z.base64(), kdf: kdfParametersSchema });

/** The key derived from the backup password. It is not an entity, so no backup includes it. */
const keyRecordType: RecordType<z.infer<typeof keyRecordSchema>> = {
  name: 'automaticBackupKey',
  schema: keyRecordSchema,
  summaryVersion: 1,
  summarize: ({ id }) => ({ id }),
};

const stateSchema = z.object({
  /** The salt of the key, which tells one activation from the next. */
  activationId: z.string(),
  directory: z.object({ uri: z.string(), name: z.string() }),
  /** The verified files of this activation, newest first. */
  files: z.array(z.object({ uri: z.string(), isComplete: z.boolean() })),
  /** A file that is being written, or whose writing was interrupted. */
  pendingUri: z.string().nullable(),
  lastBackup: backupMarkSchema.extend({ omittedItems: z.array(namedItemSchema) }).nullable(),
  hasFailed: z.boolean(),
});

export type AutomaticBackupState = z.infer<typeof stateSchema>;
type BackupFiles = AutomaticBackupState['files'];
export type AutomaticBackupOutcome = 'skipped' | 'complete' | 'incomplete' | 'failed';

/** Null while automatic backups are off. */
export const automaticBackupSetting = defineSetting('automaticBackup', stateSchema.nullable(), null);

/** Deletes no backup file. */
export function stageAutomaticBackupOff(transaction: Transaction): void {
  putSetting(transaction, automaticBackupSetting, null);
  transaction.deleteRecord(keyRecordType, KEY_RECORD_ID);
}

/** Only newer complete files count against a complete one, since it may hold what incomplete ones lack. */
function findExpiredFiles(files: BackupFiles): BackupFiles {
  const expiredCompleteFiles = files.filter((file) => file.isComplete).slice(RETAINED_FILE_COUNT);
  const expiredIncompleteFiles = files.slice(RETAINED_FILE_COUNT).filter((file) => !file.isComplete);
  return [...expiredCompleteFiles, ...expiredIncompleteFiles];
}

export class AutomaticBackup {
  /** The last run since the unlock. On a full disk, this is the only record of its failure. */
  readonly lastRun = createStore(() => ({ hasFailed: false }));
  private readonly runQueue = new SerialQueue();

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto' | 'documents' | 'fileSystem'>,
  ) {}

  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null> {
    return this.vault.guards.autoLock.runWithSystemUi(() => this.getDirectoryPort().pickDirectory());
  }

  /** The caller has verified the master password. Files of an earlier activation are never deleted. */
  async turnOn(directory: PickedDirectory, password: string): Promise<void> {
    const { key, kdf } = await createBackupKey(this.ports.crypto, password);
    const keyRecord = { id: KEY_RECORD_ID, key: key.exportKey(), kdf };
    key.destroy();
    this.lastRun.setState({ hasFailed: false });
    await this.vault.store.transact((transaction) => {
      transaction.putRecord(keyRecordType, keyRecord);
      putSetting(transaction, automaticBackupSetting, {
        activationId: kdf.salt,
        directory,
        files: [],
        pendingUri: null,
        lastBackup: null,
        hasFailed: false,
      });
    });
  }

  turnOff(): Promise<void> {
    return this.vault.store.transact(stageAutomaticBackupOff);
  }

  /** Backs up at most daily after changes, and repeats a failed attempt once per unlock. */
  runIfDue(): Promise<AutomaticBackupOutcome> {
    return this.runQueue.enqueue(async () => (this.isDue() ? this.runBackup() : 'skipped'));
  }

  runNow(): Promise<AutomaticBackupOutcome> {
    return this.runQueue.enqueue(() => this.runBackup());
  }

  private isDue(): boolean {
    const state = this.getState();
    if (!state || this.lastRun.getState().hasFailed) return false;
    if (!state.lastBackup || state.hasFailed) return true;
    const { createdAt, fingerprint, omittedItems } = state.lastBackup;
    if (Math.abs(this.ports.clock.getCurrentTimeMs() - createdAt) < DAY_MS) return false;
    // Repairing a damaged record leaves the fingerprint unchanged.
    return omittedItems.length > 0 || fingerprint !== getVaultFingerprint(this.vault.store);
  }

  private async runBackup(): Promise<AutomaticBackupOutcome> {
    const state = this.getState();
    if (!state) return 'skipped';
    try {
      const backup = await this.writeFile(state);
      await this.recordBackup(state, backup);
      this.lastRun.setState({ hasFailed: false });
      return backup.omittedItems.length === 0 ? 'complete' : 'incomplete';
    } catch {
      // The next unlock repeats a backup that a lock interrupted.
      if (this.vault.lockSignal.aborted || !this.isActive(state)) return 'skipped';
      this.lastRun.setState({ hasFailed: true });
      await this.updateState(state, { hasFailed: true }).catch(() => undefined);
      return 'failed';
    }
  }

  private async writeFile(state: AutomaticBackupState): Promise<ExportedBackup> {
    const { clock, crypto, fileSystem } = this.ports;
    const { key: encodedKey, kdf } = await this.vault.store.getRecord(keyRecordType, KEY_RECORD_ID);
    if (state.pendingUri) await this.deleteFileIfPossible(state.pendingUri);
    const fileName = getBackupFileName(clock.getCurrentTimeMs());
    const uri = await this.getDirectoryPort().createFile(state.directory.uri, fileName);
    try {
      await this.updateState(state, { pendingUri: uri });
    } catch (error) {
      await fileSystem.deleteFile(uri);
      throw error;
    }
    return withKey(SecretKey.importKey(crypto, 'backup', crypto.decodeBase64(encodedKey)), (key) =>
      this.vault.getService(BackupExporter).writeBackup(uri, { key, kdf }),
    );
  }

  private async recordBackup(state: AutomaticBackupState, backup: ExportedBackup): Promise<void> {
    const { uri, createdAt, fingerprint, omittedItems } = backup;
    const files = [{ uri, isComplete: omittedItems.length === 0 }, ...state.files];
    const expiredFiles = findExpiredFiles(files);
    const isRecorded = await this.updateState(
      state,
      {
        files: files.filter((file) => !expiredFiles.includes(file)),
        pendingUri: null,
        lastBackup: { createdAt, fingerprint, omittedItems },
        hasFailed: false,
      },
      (transaction) => putLastBackup(transaction, backup),
    );
    if (isRecorded) for (const file of expiredFiles) await this.deleteFileIfPossible(file.uri);
  }

  /** Resolves to false, writing nothing, when automatic backups were turned off since `state` was read. */
  private updateState(
    state: AutomaticBackupState,
    changes: Partial<AutomaticBackupState>,
    stageOtherChanges?: (transaction: Transaction) => void,
  ): Promise<boolean> {
    return this.vault.store.transact((transaction) => {
      if (!this.isActive(state)) return false;
      putSetting(transaction, automaticBackupSetting, { ...state, ...this.getState(), ...changes });
      stageOtherChanges?.(transaction);
      return true;
    });
  }

  /** The user may have moved the file, which must not stop new backups. */
  private deleteFileIfPossible(uri: string): Promise<void> {
    return this.ports.fileSystem.deleteFile(uri).catch(() => undefined);
  }

  private isActive({ activationId }: AutomaticBackupState): boolean {
    return this.getState()?.activationId === activationId;
  }

  private getState(): AutomaticBackupState | null {
    return getSetting(this.vault.store, automaticBackupSetting);
  }

  private getDirectoryPort() {
    const { grantedDirectories } = this.ports.documents;
    if (!grantedDirectories) throw new Error('grantedDirectories is null on this platform');
    return grantedDirectories;
  }
}
