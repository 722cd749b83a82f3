export const AUTOSAVE_DELAY_MS = 1000;
/** The longest wait during continuous typing, and the interval between retries. */
export const MAX_AUTOSAVE_DELAY_MS = 5000;

/** Calls `onDue` when typing pauses or the deadline passes. The save that follows calls `cancelTimers`. */
export class AutosaveTimer {
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onDue: () => void) {}

  scheduleAfterEdit(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(this.onDue, AUTOSAVE_DELAY_MS);
    this.scheduleDeadline();
  }

  scheduleDeadline(): void {
    this.deadlineTimer ??= setTimeout(this.onDue, MAX_AUTOSAVE_DELAY_MS);
  }

  cancelTimers(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
  }
}
