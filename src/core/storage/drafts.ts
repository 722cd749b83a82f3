import { z } from 'zod';

import type { RecordStore } from './recordStore';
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

export class DraftService {
  private readonly store: RecordStore;

  constructor(vault: { store: RecordStore }) {
    this.store = vault.store;
  }

  getDraftHrefs(): string[] {
    return this.store.getSummaries(draftType).map(({ id }) => id);
  }

  async findDraft(href: string): Promise<Draft['values'] | null> {
    return (await this.store.findRecord(draftType, href))?.values ?? null;
  }

  saveDraft(href: string, values: Draft['values']): Promise<void> {
    return this.store.transact((transaction) => transaction.putRecord(draftType, { id: href, values }));
  }

  deleteDraft(href: string): Promise<void> {
    return this.store.transact((transaction) => {
      if (this.store.getSummary(draftType, href)) transaction.deleteRecord(draftType, href);
    });
  }
}
