import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import { compareText } from '../search/searchText';
import type { UnlockedVault } from '../session/unlockedVault';
import { ignoreDamage } from '../storage/errors';
import { getNextUpdatedAt } from '../storage/recordType';
import { getNextSortOrder, moveRecord, sortBySortOrder, stageSortOrder } from '../storage/sortOrder';
import { type OtpAccount, type OtpAccountSummary, otpAccountType, type OtpParameters } from './otpAccount';
import { getCodeIdentity } from './totp';

function getNameKey({ issuer, label }: Pick<OtpParameters, 'issuer' | 'label'>): string {
  return JSON.stringify([issuer, label]);
}

/** Equal for accounts with the same names and the same codes. It contains the secret. */
export function getAccountIdentity(account: OtpParameters): string {
  return `${getNameKey(account)}${getCodeIdentity(account)}`;
}

/** Returns the `candidates` that repeat neither one of `storedAccounts` nor an earlier candidate. */
export function filterNewAccounts(
  candidates: readonly OtpParameters[],
  storedAccounts: readonly OtpParameters[],
): OtpParameters[] {
  const identities = new Set(storedAccounts.map(getAccountIdentity));
  return candidates.filter((candidate) => {
    const identity = getAccountIdentity(candidate);
    const isNew = !identities.has(identity);
    identities.add(identity);
    return isNew;
  });
}

/** Returns the accounts outside the trash in the user's order. */
export function sortActiveAccounts(summaries: readonly OtpAccountSummary[]): OtpAccountSummary[] {
  return sortBySortOrder(summaries.filter(({ deletedAt }) => deletedAt === null));
}

export class AccountService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {}

  /** Decrypts every undamaged account outside the trash. */
  async loadActiveAccounts(): Promise<OtpAccount[]> {
    const accounts: OtpAccount[] = [];
    for await (const batch of this.vault.store.scanRecords(otpAccountType)) {
      for (const { record } of batch) if (record?.deletedAt === null) accounts.push(record);
    }
    return accounts;
  }

  /** Appends the accounts that the vault does not hold yet, in one transaction. Resolves to their count. */
  addAccounts(candidates: readonly OtpParameters[]): Promise<number> {
    return this.vault.store.transact(async (transaction) => {
      const newAccounts = filterNewAccounts(candidates, await this.loadAccountsByNames(candidates));
      const firstSortOrder = getNextSortOrder(this.vault.store.getSummaries(otpAccountType));
      const createdAt = this.ports.clock.getCurrentTimeMs();
      newAccounts.forEach((parameters, index) =>
        transaction.putRecord(otpAccountType, {
          ...parameters,
          id: createId(this.ports.crypto),
          createdAt,
          updatedAt: createdAt,
          deletedAt: null,
          sortOrder: firstSortOrder + index,
        }),
      );
      return newAccounts.length;
    });
  }

  /** The secret cannot change, because it may be the only copy. */
  updateAccount(id: string, { issuer, label, algorithm, digits, period }: OtpParameters): Promise<void> {
    return this.vault.store.transact((transaction) =>
      transaction.updateRecord(otpAccountType, id, (account) => ({
        ...account,
        issuer,
        label,
        algorithm,
        digits,
        period,
        updatedAt: getNextUpdatedAt(account, this.ports.clock.getCurrentTimeMs()),
      })),
    );
  }

  moveAccount(id: string, targetIndex: number): Promise<void> {
    return moveRecord(this.vault.store, otpAccountType, id, targetIndex);
  }

  sortAccountsByName(): Promise<void> {
    const { store } = this.vault;
    return store.transact((transaction) => {
      const orderedIds = sortActiveAccounts(store.getSummaries(otpAccountType))
        .sort((first, second) => compareText(first.searchText, second.searchText))
        .map(({ id }) => id);
      return stageSortOrder(store, transaction, otpAccountType, orderedIds);
    });
  }

  /** Decrypts only the active accounts that share their names with a candidate. A damaged one is no duplicate. */
  private async loadAccountsByNames(candidates: readonly OtpParameters[]): Promise<OtpAccount[]> {
    const { store } = this.vault;
    const nameKeys = new Set(candidates.map(getNameKey));
    const accounts: OtpAccount[] = [];
    for (const summary of store.getSummaries(otpAccountType)) {
      if (summary.deletedAt !== null || !nameKeys.has(getNameKey(summary))) continue;
      const account = await store.findRecord(otpAccountType, summary.id).catch(ignoreDamage);
      if (account) accounts.push(account);
    }
    return accounts;
  }
}
