import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';

const TICK_INTERVAL_MS = 1000;

/** The one timer behind every visible code. It fires on each whole second, and only while it has listeners. */
export class CodeClock {
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    vault: Pick<UnlockedVault, 'addCloseHandler'>,
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle'>,
  ) {
    // The OS suspends the timer in the background.
    vault.addCloseHandler(ports.lifecycle.subscribe(this.emitTick));
  }

  /** Returns the function that removes `listener`. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) this.scheduleTick();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) clearTimeout(this.timer);
    };
  };

  private emitTick = (): void => {
    if (this.listeners.size === 0) return;
    this.scheduleTick();
    for (const listener of [...this.listeners]) listener();
  };

  private scheduleTick(): void {
    clearTimeout(this.timer);
    const elapsedMs = this.ports.clock.getCurrentTimeMs() % TICK_INTERVAL_MS;
    this.timer = setTimeout(this.emitTick, TICK_INTERVAL_MS - elapsedMs);
  }
}
