import { SerialQueue } from '../async/serialQueue';
import type { ClockPort } from '../ports/clock';
import type { FailedAttempts, VaultMeta } from './vaultMeta';

const FREE_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

/** Each password has its own counter, so knowing one password cannot reset the counter of another. */
export type ThrottleScope = 'master' | 'backup' | 'import' | `note/${string}`;

export interface Lockout {
  remainingMs: number;
  durationMs: number;
}

export class LockoutError extends Error {
  override name = 'LockoutError';

  constructor(remainingMs: number) {
    super(`Password attempts are blocked for remainingMs ${remainingMs}`);
  }
}

export function getLockoutDurationMs(failedAttemptCount: number): number {
  if (failedAttemptCount < FREE_ATTEMPT_COUNT) return 0;
  return Math.min(FIRST_DELAY_MS * 2 ** (failedAttemptCount - FREE_ATTEMPT_COUNT), MAX_DELAY_MS);
}

export class PasswordThrottle {
  private readonly attemptQueue = new SerialQueue();

  constructor(
    private readonly meta: VaultMeta,
    private readonly clock: ClockPort,
  ) {}

  /** Returns null when an attempt is allowed. */
  getLockout(scope: ThrottleScope): Lockout | null {
    const attempts = this.meta.getValues().failedAttemptsByScope[scope];
    if (!attempts) return null;
    const durationMs = getLockoutDurationMs(attempts.count);
    const monotonicTimeMs = this.clock.getMonotonicTimeMs();
    // A smaller reading means that the device restarted; the delay then restarts from the boot.
    const startMs = monotonicTimeMs < attempts.lastAttemptMonotonicMs ? 0 : attempts.lastAttemptMonotonicMs;
    const remainingMs = startMs + durationMs - monotonicTimeMs;
    return remainingMs > 0 ? { remainingMs, durationMs } : null;
  }

  /** Runs `verifyPassword`, which rejects for a wrong password. Throws `LockoutError` during a lockout. */
  runAttempt<TResult>(scope: ThrottleScope, verifyPassword: () => Promise<TResult>): Promise<TResult> {
    return this.attemptQueue.enqueue(async () => {
      const lockout = this.getLockout(scope);
      if (lockout) throw new LockoutError(lockout.remainingMs);

      // Persist the attempt before key derivation so that killing the process cannot reset it.
      const count = (this.meta.getValues().failedAttemptsByScope[scope]?.count ?? 0) + 1;
      await this.saveAttempts(scope, { count, lastAttemptMonotonicMs: this.clock.getMonotonicTimeMs() });
      const result = await verifyPassword();
      await this.saveAttempts(scope, null);
      return result;
    });
  }

  /** A full disk must not keep the owner out, so the count then lasts until the process ends. */
  private saveAttempts(scope: ThrottleScope, attempts: FailedAttempts | null): Promise<void> {
    const failedAttemptsByScope = { ...this.meta.getValues().failedAttemptsByScope };
    if (attempts) failedAttemptsByScope[scope] = attempts;
    else delete failedAttemptsByScope[scope];
    return this.meta.saveValuesIfPossible({ failedAttemptsByScope });
  }
}
