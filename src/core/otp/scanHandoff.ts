import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import type { OtpParameters } from './otpAccount';

/** Carries a scanned account to the confirm form in memory, so that its route holds only a random id. */
export class ScanHandoff {
  private readonly accountsByScanId = new Map<string, OtpParameters>();

  constructor(
    vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'crypto'>,
  ) {
    vault.addCloseHandler(() => this.accountsByScanId.clear());
  }

  /** Returns the id under which `takeAccount` finds `account`. */
  putAccount(account: OtpParameters): string {
    const scanId = createId(this.ports.crypto);
    this.accountsByScanId.set(scanId, account);
    return scanId;
  }

  /** Returns the account once, and undefined afterwards. */
  takeAccount(scanId: string): OtpParameters | undefined {
    const account = this.accountsByScanId.get(scanId);
    this.accountsByScanId.delete(scanId);
    return account;
  }
}
