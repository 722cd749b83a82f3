import { z } from 'zod';

import type { EntrySummary } from '../entries/entry';
import { idSchema, type Identified, type RecordType, timestampSchema } from '../storage/recordType';

const entryAuditSchema = z.object({
  /** The id of the audited entry. */
  id: idSchema,
  /** The `updatedAt` of the entry when it was audited, or null once the audit is invalidated. */
  entryUpdatedAt: timestampSchema.nullable(),
  /** Null unless the entry is a login with a password. Equal digests mean equal passwords. */
  password: z.object({ score: z.literal([0, 1, 2, 3, 4]), digest: z.string() }).nullable(),
  expiryDate: z.iso.date().nullable(),
});

export type EntryAudit = z.infer<typeof entryAuditSchema>;

/** Derived and device-local: backups exclude it. */
export const entryAuditType: RecordType<EntryAudit, EntryAudit> = {
  name: 'entryAudit',
  schema: entryAuditSchema,
  summaryVersion: 1,
  summarize: (audit) => audit,
};

const digestKeySchema = z.object({ id: idSchema, key: z.base64() });

/** The HMAC key of the password digests. Without it, a digest cannot be used to test guesses. */
export const digestKeyType: RecordType<z.infer<typeof digestKeySchema>, Identified> = {
  name: 'auditDigestKey',
  schema: digestKeySchema,
  summaryVersion: 1,
  summarize: ({ id }) => ({ id }),
};

export function isAuditCurrent(audit: EntryAudit | undefined, entry: EntrySummary): audit is EntryAudit {
  return audit?.entryUpdatedAt === entry.updatedAt;
}
