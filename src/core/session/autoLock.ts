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

/** Android reports `background` until just after system UI delivers its result. */
export const RESUME_GRACE_PERIOD_MS = 2000;

/** Decides when time in the background must lock the vault. */
export class AutoLock {
  private systemUiCount = 0;
  private countdown: { autoLockTimeoutMs: number; deadlineMs: number } | null = null;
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
      if (this.systemUiCount === 0) this.restoreTimeout();
    }
  }

  startCountdown(autoLockTimeoutMs: number): void {
    if (this.countdown) return;
    this.scheduleLock(autoLockTimeoutMs, this.systemUiCount > 0 ? SYSTEM_UI_TIMEOUT_MS : autoLockTimeoutMs);
  }

  /** Locks the vault if the deadline has passed. */
  stopCountdown(): void {
    clearTimeout(this.timer);
    const isOverdue = this.countdown && this.clock.getMonotonicTimeMs() >= this.countdown.deadlineMs;
    this.countdown = null;
    if (isOverdue) this.lockVault();
  }

  /** System UI can close without a return to the app, as a biometric prompt does when the screen turns off. */
  private restoreTimeout(): void {
    if (!this.countdown) return;
    const { autoLockTimeoutMs, deadlineMs } = this.countdown;
    const delayMs = Math.max(autoLockTimeoutMs, RESUME_GRACE_PERIOD_MS);
    if (this.clock.getMonotonicTimeMs() + delayMs < deadlineMs) this.scheduleLock(autoLockTimeoutMs, delayMs);
  }

  private scheduleLock(autoLockTimeoutMs: number, delayMs: number): void {
    clearTimeout(this.timer);
    this.countdown = { autoLockTimeoutMs, deadlineMs: this.clock.getMonotonicTimeMs() + delayMs };
    if (delayMs === 0) this.lockVault();
    // The OS usually suspends this timer, so `stopCountdown` checks the deadline again.
    else this.timer = setTimeout(this.lockVault, delayMs);
  }
}
