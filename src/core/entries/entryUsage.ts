import { z } from 'zod';

import { otpAccountType } from '../otp/otpAccount';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { idSchema, timestampSchema } from '../storage/recordType';
import { defineSetting, getSetting, putSetting } from '../storage/settings';
import { entryType } from './entry';

export const MAX_RECENT_ID_COUNT = 20;
export const CODE_OFFER_TIMEOUT_MS = 5 * 60_000;

/** Most recent first. */
const recentIdsSetting = defineSetting('recentEntryIds', z.array(idSchema), []);
/** Stored, because the vault often locks while the password is pasted in another app. */
const codeOfferSetting = defineSetting(
  'pendingCodeOffer',
  z.object({ entryId: idSchema, copiedAt: timestampSchema }).nullable(),
  null,
);

/** Tracks which entries were used on this device. It never writes an entry. */
export class EntryUsage {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
  ) {}

  getRecentIds(): readonly string[] {
    return getSetting(this.vault.store, recentIdsSetting);
  }

  /** The authenticator account of a login, unless it is unlinked or in the trash. */
  findLinkedAccountId(entryId: string): string | null {
    const { store } = this.vault;
    const accountId = store.getSummary(entryType, entryId)?.otpAccountId;
    return accountId && store.getSummary(otpAccountType, accountId)?.deletedAt === null ? accountId : null;
  }

  /** Using a password starts an offer of its login's code; using a code ends it. */
  recordUse(entryId: string, usedValue: 'password' | 'code' | 'other'): Promise<void> {
    return this.vault.store.transact((transaction) => {
      const otherIds = this.getRecentIds().filter((id) => id !== entryId);
      putSetting(transaction, recentIdsSetting, [entryId, ...otherIds].slice(0, MAX_RECENT_ID_COUNT));
      if (usedValue === 'other') return;
      const hasOffer = usedValue === 'password' && this.findLinkedAccountId(entryId) !== null;
      const copiedAt = this.ports.clock.getCurrentTimeMs();
      putSetting(transaction, codeOfferSetting, hasOffer ? { entryId, copiedAt } : null);
    });
  }

  /** Resolves, once, to the login whose password was copied within `CODE_OFFER_TIMEOUT_MS`. */
  takeCodeOffer(): Promise<{ title: string; accountId: string } | null> {
    const { store } = this.vault;
    return store.transact((transaction) => {
      const offer = getSetting(store, codeOfferSetting);
      if (!offer) return null;
      putSetting(transaction, codeOfferSetting, null);
      const entry = store.getSummary(entryType, offer.entryId);
      const accountId = this.findLinkedAccountId(offer.entryId);
      const isExpired = this.ports.clock.getCurrentTimeMs() - offer.copiedAt > CODE_OFFER_TIMEOUT_MS;
      if (isExpired || !accountId || entry?.deletedAt !== null) return null;
      return { title: entry.title, accountId };
    });
  }
}
