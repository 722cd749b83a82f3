import { z } from 'zod';

import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { ENTITY_TYPES } from '../storage/entityTypes';
import type { RecordStore } from '../storage/recordStore';
import { defineSetting, getSetting, putSetting, saveSetting } from '../storage/settings';
import type { Transaction } from '../storage/transaction';
import { countStoredItems } from './itemCounts';

export const DAY_MS = 24 * 60 * 60 * 1000;
const OVERDUE_AFTER_MS = 30 * DAY_MS;
const REMINDER_INTERVAL_MS = 7 * DAY_MS;

export const backupMarkSchema = z.object({ createdAt: z.number(), fingerprint: z.string() });
type BackupMark = z.infer<typeof backupMarkSchema>;

/** The last manual or automatic backup. */
export const lastBackupSetting = defineSetting('lastBackup', backupMarkSchema.nullable(), null);
/** When a change that no backup holds was first noticed. */
const changedSinceSetting = defineSetting('backupChangedSince', z.number().nullable(), null);
const lastReminderSetting = defineSetting('backupReminderAt', z.number(), 0);

/** Changes when a record is added, edited or purged. It reads summaries only, and is not a secure hash. */
export function getVaultFingerprint(store: RecordStore): string {
  return ENTITY_TYPES.map((type) => {
    const summaries: readonly { id: string; updatedAt?: number }[] = store.getSummaries(type);
    const checksum = summaries.reduce((sum, { updatedAt = 0 }) => (sum + updatedAt) % 2 ** 48, 0);
    return `${summaries.length}:${checksum}`;
  }).join();
}

export function putLastBackup(transaction: Transaction, { createdAt, fingerprint }: BackupMark): void {
  putSetting(transaction, lastBackupSetting, { createdAt, fingerprint });
  putSetting(transaction, changedSinceSetting, null);
}

/** Tracks how long changes have gone without a backup. */
export class BackupReminder {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
  ) {}

  /** Starts the 30 days when the vault differs from its last backup. */
  async trackChanges(): Promise<void> {
    const { store } = this.vault;
    if (getSetting(store, changedSinceSetting) !== null || countStoredItems(store) === 0) return;
    if (getSetting(store, lastBackupSetting)?.fingerprint === getVaultFingerprint(store)) return;
    await saveSetting(store, changedSinceSetting, this.ports.clock.getCurrentTimeMs());
  }

  isOverdue(): boolean {
    const changedSince = getSetting(this.vault.store, changedSinceSetting);
    return changedSince !== null && this.ports.clock.getCurrentTimeMs() - changedSince >= OVERDUE_AFTER_MS;
  }

  /** Resolves to true at most once a week while a backup is overdue. */
  async claimReminder(): Promise<boolean> {
    const { store } = this.vault;
    const currentTimeMs = this.ports.clock.getCurrentTimeMs();
    const elapsedMs = Math.abs(currentTimeMs - getSetting(store, lastReminderSetting));
    if (!this.isOverdue() || elapsedMs < REMINDER_INTERVAL_MS) return false;
    await saveSetting(store, lastReminderSetting, currentTimeMs);
    return true;
  }
}
