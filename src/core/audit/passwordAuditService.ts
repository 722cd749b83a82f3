import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../async/serialQueue';
import { createYielder, splitIntoChunks, type YieldIfDue } from '../async/timeSlicing';
import { encodeUtf8 } from '../crypto/bytes';
import { KEY_LENGTH } from '../crypto/secretKey';
import { type EntrySummary, entryType } from '../entries/entry';
import { estimateStrength, type StrengthScore } from '../passwords/strength';
import type { Ports } from '../ports';
import type { Bytes } from '../ports/crypto';
import type { UnlockedVault } from '../session/unlockedVault';
import { ignoreDamage, VaultLockedError } from '../storage/errors';
import { mapById } from '../storage/recordType';
import { type AuditReport, createAuditReport, findReuse, type Reuse } from './auditReport';
import { digestKeyType, type EntryAudit, entryAuditType, isAuditCurrent } from './entryAudit';
import { getExpiryDate } from './expiry';

const DIGEST_KEY_ID = 'current';
const DIGEST_LENGTH = 12;
/** Each batch ends with a commit and a new report, which cost time in proportion to the whole vault. */
const MAX_BATCH_COUNT = 20;
const MIN_BATCH_SIZE = 100;

export interface AuditState {
  /** Null until the stored audits have loaded. */
  report: AuditReport | null;
  hasFailed: boolean;
}

export interface PasswordVerdict {
  score: StrengthScore;
  reuse: Reuse | null;
  /** False while other logins await their audit, so a null `reuse` is not yet certain. */
  isReuseKnown: boolean;
}

/** Keeps one stored audit per entry, and the report that sums them up. */
export class PasswordAuditService {
  readonly state = createStore<AuditState>(() => ({ report: null, hasFailed: false }));
  private readonly auditQueue = new SerialQueue();
  private digestKey: Bytes | null = null;
  private pendingKeyLoad: Promise<void> | null = null;

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'crypto'>,
  ) {
    vault.store.subscribe((changedIdsByType) => {
      const changedEntryIds = changedIdsByType.get(entryType);
      if (changedEntryIds) void this.auditEntries(changedEntryIds);
    });
    vault.addCloseHandler(() => {
      this.digestKey?.fill(0);
      this.digestKey = null;
      this.state.setState({ report: null });
    });
  }

  /** Audits `changedIds` and every entry whose audit is missing or stale. Never rejects: see `state`. */
  async auditEntries(changedIds: readonly string[] = []): Promise<void> {
    const yieldIfDue = createYielder(this.vault.lockSignal);
    try {
      // Both calls join the write queue at once, so a lock that follows cannot drop the invalidation.
      await Promise.all([this.loadIndexes(), this.invalidateAudits(changedIds)]);
      await yieldIfDue();
      this.publishReport();
      await yieldIfDue();
      await this.auditQueue.enqueue(() => this.auditPendingEntries(yieldIfDue));
      this.state.setState({ hasFailed: false });
    } catch {
      this.state.setState({ hasFailed: !this.vault.lockSignal.aborted });
    }
  }

  /** Judges a saved or unsaved password against the logins other than `entryId`. */
  async judgePassword(entryId: string | null, password: string): Promise<PasswordVerdict> {
    const digest = await this.computeDigest(password);
    const { report } = this.state.getState();
    const group = report?.groupsByDigest.get(digest);
    return {
      score: group?.score ?? (await estimateStrength(password)),
      reuse: group ? findReuse(group.entries, entryId) : null,
      isReuseKnown: report?.pendingCount === 0,
    };
  }

  private loadIndexes(): Promise<void> {
    return this.vault.store.loadIndexes([entryAuditType]);
  }

  /** An import can replace an entry without changing its `updatedAt`, which alone would look current. */
  private invalidateAudits(entryIds: readonly string[]): Promise<void> {
    const { store } = this.vault;
    return store.transact((transaction) => {
      const changedIds = new Set(entryIds);
      const storedIds = new Set(store.getSummaries(entryType).map(({ id }) => id));
      for (const audit of store.getSummaries(entryAuditType)) {
        if (!storedIds.has(audit.id)) transaction.deleteRecord(entryAuditType, audit.id);
        else if (changedIds.has(audit.id))
          transaction.putRecord(entryAuditType, { ...audit, entryUpdatedAt: null });
      }
    });
  }

  private async auditPendingEntries(yieldIfDue: YieldIfDue): Promise<void> {
    const { store } = this.vault;
    if (store.getSummaries(entryType).length === 0) return;
    // Loading the key comes first because replacing a lost key discards every audit.
    await this.loadDigestKey();
    const pendingEntries = this.getPendingEntries();
    if (pendingEntries.length === 0) return;
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(pendingEntries.length / MAX_BATCH_COUNT));
    const scoresByDigest = new Map<string, StrengthScore>();
    for (const { password } of store.getSummaries(entryAuditType)) {
      if (password) scoresByDigest.set(password.digest, password.score);
    }

    for (const batch of splitIntoChunks(pendingEntries, batchSize)) {
      const auditsByEntry = new Map<EntrySummary, EntryAudit>();
      for (const entry of batch) {
        await yieldIfDue();
        auditsByEntry.set(entry, await this.auditEntry(entry, scoresByDigest));
      }
      await store.transact((transaction) => {
        for (const [entry, audit] of auditsByEntry) {
          // A summary changes identity with its record, so an entry that changed meanwhile is left to the next run.
          if (store.getSummary(entryType, entry.id) === entry) transaction.putRecord(entryAuditType, audit);
        }
      });
      this.publishReport();
    }
  }

  /** For loops over every entry, in which `store.getSummary` would hash each id. */
  private getAuditsById(): Map<string, EntryAudit> {
    return mapById(this.vault.store.getSummaries(entryAuditType));
  }

  private getPendingEntries(): EntrySummary[] {
    const auditsById = this.getAuditsById();
    return this.vault.store
      .getSummaries(entryType)
      .filter((entry) => entry.deletedAt === null && !isAuditCurrent(auditsById.get(entry.id), entry));
  }

  private async auditEntry(
    { id, updatedAt }: EntrySummary,
    scoresByDigest: Map<string, StrengthScore>,
  ): Promise<EntryAudit> {
    const entry = await this.vault.store.findRecord(entryType, id).catch(ignoreDamage);
    const audit = {
      id,
      entryUpdatedAt: updatedAt,
      password: null,
      expiryDate: entry && getExpiryDate(entry),
    };
    if (entry?.type !== 'login' || entry.password === '') return audit;
    const digest = await this.computeDigest(entry.password);
    const score = scoresByDigest.get(digest) ?? (await estimateStrength(entry.password));
    scoresByDigest.set(digest, score);
    return { ...audit, password: { score, digest } };
  }

  private async computeDigest(password: string): Promise<string> {
    await this.loadDigestKey();
    if (!this.digestKey) throw new VaultLockedError();
    const { crypto } = this.ports;
    const mac = await crypto.computeHmac('SHA-256', this.digestKey, encodeUtf8(password.normalize('NFC')));
    return crypto.encodeBase64(mac.subarray(0, DIGEST_LENGTH));
  }

  private loadDigestKey(): Promise<void> {
    this.pendingKeyLoad ??= this.readOrCreateDigestKey().catch((error: unknown) => {
      this.pendingKeyLoad = null;
      throw error;
    });
    return this.pendingKeyLoad;
  }

  private async readOrCreateDigestKey(): Promise<void> {
    const { store } = this.vault;
    const { crypto } = this.ports;
    await this.loadIndexes();
    const key = await store.transact(async (transaction) => {
      const record = await transaction.findRecord(digestKeyType, DIGEST_KEY_ID).catch(ignoreDamage);
      if (record) return record.key;
      // Digests under a lost key cannot be compared with new ones.
      for (const { id } of store.getSummaries(entryAuditType)) transaction.deleteRecord(entryAuditType, id);
      const newKey = crypto.encodeBase64(crypto.getRandomBytes(KEY_LENGTH));
      transaction.putRecord(digestKeyType, { id: DIGEST_KEY_ID, key: newKey });
      return newKey;
    });
    if (!this.vault.lockSignal.aborted) this.digestKey = crypto.decodeBase64(key);
  }

  private publishReport(): void {
    const report = createAuditReport(this.vault.store.getSummaries(entryType), this.getAuditsById());
    this.state.setState({ report });
  }
}
