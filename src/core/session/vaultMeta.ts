import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { passwordWrappedKeySchema } from '../crypto/passwordKeys';
import type { SqlConnection, SqlStatement } from '../ports/database';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const failedAttemptsSchema = z.object({ count: z.int().positive(), lastAttemptMonotonicMs: z.number() });

/** The only plaintext in the database. A damaged value that guards no key falls back to its default. */
const metaSchema = z.object({
  /** The vault key under the master password. Null before setup. */
  passwordSlot: passwordWrappedKeySchema.nullable().default(null),
  /** The vault key under the keystore key. */
  biometricSlot: z.base64().nullable().catch(null),
  /** True from the moment the keystore reports a changed enrolment until the user answers the offer to re-enable. */
  isBiometricInvalidated: z.boolean().catch(false),
  failedAttemptsByScope: z.record(z.string(), failedAttemptsSchema).catch({}),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  /** Null follows the device. */
  language: z.string().nullable().catch(null),
  /** Set during a wipe and during setup; the next launch then erases everything. */
  isErasePending: z.boolean().catch(false),
});

export type MetaValues = z.infer<typeof metaSchema>;
export type FailedAttempts = z.infer<typeof failedAttemptsSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The schema decides whether the field has a default.
    return text;
  }
}

/** The `vault_meta` table, one JSON value per row, mirrored in memory. */
export class VaultMeta {
  readonly state = createStore<MetaValues>(() => metaSchema.parse({}));

  constructor(private readonly getConnection: () => SqlConnection) {}

  getValues(): MetaValues {
    return this.state.getState();
  }

  async loadValues(): Promise<void> {
    const rows = await this.getConnection().queryRows<{ name: string; value: string }>(
      'SELECT name, value FROM vault_meta',
    );
    this.state.setState(
      metaSchema.parse(Object.fromEntries(rows.map(({ name, value }) => [name, parseJson(value)]))),
    );
  }

  /** Writes all of `changes` in one transaction. */
  async saveValues(changes: Partial<MetaValues>): Promise<void> {
    const statements = Object.entries(changes).map(([name, value]): SqlStatement => ({
      sql: 'INSERT OR REPLACE INTO vault_meta VALUES (?, ?)',
      parameters: [name, JSON.stringify(value)],
    }));
    await this.getConnection().executeBatch(statements);
    this.state.setState(changes);
  }

  /** Like `saveValues`, but a failed write keeps `changes` in memory instead of rejecting. */
  async saveValuesIfPossible(changes: Partial<MetaValues>): Promise<void> {
    await this.saveValues(changes).catch(() => this.state.setState(changes));
  }
}
