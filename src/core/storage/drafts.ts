import { z } from 'zod';

import type { RecordType } from './recordType';

const draftSchema = z.object({
  /** The route of the form, which holds ids only. */
  id: z.string().startsWith('/'),
  values: z.record(z.string(), z.unknown()),
});

export type Draft = z.infer<typeof draftSchema>;

/** The unsaved values of an open form. Backups exclude drafts. */
export const draftType: RecordType<Draft> = {
  name: 'draft',
  schema: draftSchema,
  summaryVersion: 1,
  summarize: ({ id }) => ({ id }),
};
