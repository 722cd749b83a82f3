import { z } from 'zod';

import type { ClockPort } from '../ports/clock';
import { defineSetting } from '../storage/settings';

export const AUTO_LOCK_TIMEOUTS_MS = [0, 60_000, 300_000] as const;
export const autoLockTimeoutSetting = defineSetting(
  'autoLockTimeoutMs',
  z.literal(AUTO_LOCK_TIMEOUTS_MS),
  60_000,
);

/** How long system UI that the app opened may keep it in the background before it locks. */
export const SYSTEM_UI_TIMEOUT_MS = 300_000;

/** Decides when time in the background must lock the vault. */
export class AutoLock {
  private systemUiCount = 0;
  private deadlineMs: number | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clock: ClockPort,
    private readonly lockVault: () => void,
  ) {}

  /** Android reports pickers, prompts and the share sheet as `background`. Wrap every call that opens one. */
  async runWithSystemUi<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    this.systemUiCount += 1;
    try {
      return await operation();
    } finally {
      this.systemUiCount -= 1;
    }
  }

  startCountdown(autoLockTimeoutMs: number): void {
    if (this.deadlineMs !== null) return;
    const timeoutMs = this.systemUiCount > 0 ? SYSTEM_UI_TIMEOUT_MS : autoLockTimeoutMs;
    this.deadlineMs = this.clock.getMonotonicTimeMs() + timeoutMs;
    if (timeoutMs === 0) this.lockVault();
    // The OS usually suspends this timer, so `stopCountdown` checks the deadline again.
    else this.timer = setTimeout(this.lockVault, timeoutMs);
  }

  /** Locks the vault if the deadline has passed. */
  stopCountdown(): void {
    clearTimeout(this.timer);
    const isOverdue = this.deadlineMs !== null && this.clock.getMonotonicTimeMs() >= this.deadlineMs;
    this.deadlineMs = null;
    if (isOverdue) this.lockVault();
  }
}
