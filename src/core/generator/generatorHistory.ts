import { z } from 'zod';

import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { ignoreDamage } from '../storage/errors';
import { idSchema, type RecordType, timestampSchema } from '../storage/recordType';

export const MAX_COPIED_SECRET_COUNT = 10;
const HISTORY_ID = 'history';

const historySchema = z.object({
  id: idSchema,
  /** Newest first. */
  secrets: z.array(z.object({ value: z.string(), copiedAt: timestampSchema })),
});

type HistoryRecord = z.infer<typeof historySchema>;

/** Device-local: backups exclude it. */
const historyType: RecordType<HistoryRecord> = {
  name: 'generatorHistory',
  schema: historySchema,
  summaryVersion: 1,
  summarize: ({ id }) => ({ id }),
};

/**
 * The secrets last copied from the generator. One that was pasted into a sign-up form would otherwise be
 * lost when the clipboard expires and a lock closes the generator.
 */
export class GeneratorHistory {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
  ) {}

  /** A damaged history reads as empty, so that the next copy replaces it. */
  async listSecrets(): Promise<HistoryRecord['secrets']> {
    const history = await this.vault.store.findRecord(historyType, HISTORY_ID).catch(ignoreDamage);
    return history?.secrets ?? [];
  }

  addSecret(value: string): Promise<void> {
    const newSecret = { value, copiedAt: this.ports.clock.getCurrentTimeMs() };
    return this.vault.store.transact(async (transaction) => {
      const otherSecrets = (await this.listSecrets()).filter((secret) => secret.value !== value);
      const secrets = [newSecret, ...otherSecrets].slice(0, MAX_COPIED_SECRET_COUNT);
      transaction.putRecord(historyType, { id: HISTORY_ID, secrets });
    });
  }

  clearSecrets(): Promise<void> {
    return this.vault.store.transact((transaction) => transaction.deleteRecord(historyType, HISTORY_ID));
  }
}
