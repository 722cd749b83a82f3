import { z } from 'zod';

import { entityFields, idSchema, type RecordType } from '../storage/recordType';

export const MAX_ATTACHMENT_SIZE_BYTES = 50 * 1024 * 1024;

export const attachmentSchema = z.object({
  ...entityFields,
  noteId: idSchema,
  /** A random name that this device chose; never taken from an imported file. */
  fileName: idSchema,
  /** The plaintext length. */
  sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_SIZE_BYTES),
});

export type Attachment = z.infer<typeof attachmentSchema>;

/** These records alone say which attachment files are in use. The file keys are in the note's content. */
export const attachmentType: RecordType<Attachment, Attachment> = {
  name: 'attachment',
  schema: attachmentSchema,
  summaryVersion: 1,
  summarize: (attachment) => attachment,
};
