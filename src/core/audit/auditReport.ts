import { compareEntries, type EntrySummary } from '../entries/entry';
import type { StrengthScore } from '../passwords/strength';
import { compareText } from '../search/searchText';
import { type EntryAudit, isAuditCurrent } from './entryAudit';
import { getExpiryStatus } from './expiry';

const MAX_WEAK_SCORE = 2;

export function isWeakScore(score: StrengthScore): boolean {
  return score <= MAX_WEAK_SCORE;
}

export interface PasswordGroup {
  score: StrengthScore;
  /** The logins that share the password. */
  entries: EntrySummary[];
}

export interface DatedEntry {
  entry: EntrySummary;
  expiryDate: string;
}

/** Covers the entries outside the trash whose audit is current. */
export interface AuditReport {
  /** The percentage of passwords that are neither weak nor reused, or null when there is none. */
  healthScore: number | null;
  passwordCount: number;
  healthyCount: number;
  auditedCount: number;
  pendingCount: number;
  groupsByDigest: ReadonlyMap<string, PasswordGroup>;
  datedEntries: DatedEntry[];
}

/** One other login with the same password, and how many more there are. */
export interface Reuse {
  otherEntry: EntrySummary;
  additionalCount: number;
}

export type Finding = { id: string; entry: EntrySummary } & (
  { kind: 'reused'; reuse: Reuse } | { kind: 'weak' } | { kind: 'expired' | 'expiring'; expiryDate: string }
);

export const FINDING_KINDS = ['reused', 'weak', 'expired', 'expiring'] as const;

export function createAuditReport(
  entries: readonly EntrySummary[],
  auditsById: ReadonlyMap<string, EntryAudit>,
): AuditReport {
  const groupsByDigest = new Map<string, PasswordGroup>();
  const datedEntries: DatedEntry[] = [];
  const counts = { passwordCount: 0, healthyCount: 0, auditedCount: 0, pendingCount: 0 };

  for (const entry of entries) {
    if (entry.deletedAt !== null) continue;
    const audit = auditsById.get(entry.id);
    if (!isAuditCurrent(audit, entry)) {
      counts.pendingCount += 1;
      continue;
    }
    counts.auditedCount += 1;
    if (audit.expiryDate) datedEntries.push({ entry, expiryDate: audit.expiryDate });
    if (!audit.password) continue;
    counts.passwordCount += 1;
    const group = groupsByDigest.get(audit.password.digest);
    if (group) group.entries.push(entry);
    else groupsByDigest.set(audit.password.digest, { score: audit.password.score, entries: [entry] });
  }

  groupsByDigest.forEach((group) => {
    if (group.entries.length === 1 && !isWeakScore(group.score)) counts.healthyCount += 1;
  });
  // Rounding down reserves 100 for a vault without findings.
  const healthScore =
    counts.passwordCount === 0 ? null : Math.floor((100 * counts.healthyCount) / counts.passwordCount);
  return { ...counts, healthScore, groupsByDigest, datedEntries };
}

/** `isMember` tells whether `entryId` is among `entries`, which spares a scan of a large group. */
export function findReuse(
  entries: readonly EntrySummary[],
  entryId: string | null,
  isMember = entries.some(({ id }) => id === entryId),
): Reuse | null {
  const otherEntry = entries.find(({ id }) => id !== entryId);
  return otherEntry ? { otherEntry, additionalCount: entries.length - (isMember ? 2 : 1) } : null;
}

/** The cards and documents that have expired or soon will, earliest first. */
export function listExpiryFindings(report: AuditReport, currentTimeMs: number): Finding[] {
  return [...report.datedEntries]
    .sort((first, second) => compareText(first.expiryDate, second.expiryDate))
    .flatMap(({ entry, expiryDate }) => {
      const kind = getExpiryStatus(expiryDate, currentTimeMs);
      return kind === 'valid' ? [] : { id: entry.id, entry, kind, expiryDate };
    });
}

/** Reused passwords, with the largest group first and its logins adjacent, then weak ones by title. */
export function listPasswordFindings(report: AuditReport): Finding[] {
  const groups = [...report.groupsByDigest.values()];
  const reusedFindings = groups
    .filter(({ entries }) => entries.length > 1)
    .sort((first, second) => second.entries.length - first.entries.length)
    .flatMap(({ entries }) =>
      [...entries].sort(compareEntries).flatMap((entry): Finding | [] => {
        const reuse = findReuse(entries, entry.id, true);
        return reuse ? { id: entry.id, entry, kind: 'reused', reuse } : [];
      }),
    );
  const weakFindings = groups
    .flatMap(({ score, entries }) => (isWeakScore(score) ? entries : []))
    .sort(compareEntries)
    .map((entry): Finding => ({ id: entry.id, entry, kind: 'weak' }));
  return [...reusedFindings, ...weakFindings];
}
