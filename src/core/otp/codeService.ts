import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { type OtpAccountSummary, otpAccountType } from './otpAccount';
import { computeCode, getTimeStep } from './totp';

export type CodeState = { status: 'loading' | 'failed' } | { status: 'ready'; code: string };

export const LOADING_CODE: CodeState = { status: 'loading' };

/** Computes the codes of stored accounts, each once per period. It caches codes, never secrets. */
export class CodeService {
  /** An edit replaces the summary, which drops the codes of the previous parameters. */
  private statesByAccount = new WeakMap<OtpAccountSummary, Map<number, CodeState>>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {
    vault.addCloseHandler(() => {
      this.statesByAccount = new WeakMap();
    });
  }

  /** `listener` runs after each `loadCode` has settled. Returns its remover. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getCodeState(account: OtpAccountSummary, timeStep: number): CodeState {
    return this.statesByAccount.get(account)?.get(timeStep) ?? LOADING_CODE;
  }

  /** Makes the code available to `getCodeState`. Never rejects. */
  async loadCode(account: OtpAccountSummary, timeStep: number): Promise<void> {
    const states = this.statesByAccount.get(account) ?? new Map<number, CodeState>();
    if (states.has(timeStep)) return;
    for (const cachedStep of states.keys())
      if (Math.abs(cachedStep - timeStep) > 1) states.delete(cachedStep);
    this.statesByAccount.set(account, states.set(timeStep, LOADING_CODE));

    try {
      const record = await this.vault.store.getRecord(otpAccountType, account.id);
      states.set(timeStep, { status: 'ready', code: await computeCode(this.ports.crypto, record, timeStep) });
    } catch {
      states.set(timeStep, { status: 'failed' });
    }
    for (const listener of [...this.listeners]) listener();
  }

  /** Reads the clock instead of the cache. Throws `RecordNotFoundError` or `DamagedRecordError`. */
  async computeCurrentCode(accountId: string): Promise<string> {
    const record = await this.vault.store.getRecord(otpAccountType, accountId);
    const timeStep = getTimeStep(this.ports.clock.getCurrentTimeMs(), record.period);
    return computeCode(this.ports.crypto, record, timeStep);
  }
}
