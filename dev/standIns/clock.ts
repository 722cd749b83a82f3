import type { ClockPort } from '../../src/core/ports/clock';

export interface ClockStandIn extends ClockPort {
  /** Lets time pass on both clocks, as while the phone sleeps. Timers do not fire. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock alone, as a user can. */
  setCurrentTime(timeMs: number): void;
  /** Resets the monotonic clock to 0. */
  rebootDevice(): void;
}

/** Both clocks follow `Date.now()`, so the fake timers of Jest and Playwright move them too. */
export function createClockStandIn(): ClockStandIn {
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;
  return {
    getCurrentTimeMs: () => Date.now() + wallOffsetMs,
    getMonotonicTimeMs: () => Date.now() + monotonicOffsetMs,
    advanceTime(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    setCurrentTime(timeMs) {
      wallOffsetMs = timeMs - Date.now();
    },
    rebootDevice() {
      monotonicOffsetMs = -Date.now();
    },
  };
}
