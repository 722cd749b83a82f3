import { throwIfCancelled } from './cancellation';

const TIME_SLICE_MS = 20;

export type YieldIfDue = () => Promise<void>;

let isTimeSlicingEnabled = true;
const pausedOperations = new Set<() => void>();

/**
 * Android fires no timer in the background, where a paused save or lock would wait until the app returns.
 * Disabling resumes the paused operations and lets every operation run without pauses.
 */
export function setTimeSlicingEnabled(isEnabled: boolean): void {
  isTimeSlicingEnabled = isEnabled;
  if (!isEnabled) pausedOperations.forEach((resumeOperation) => resumeOperation());
}

function releaseThread(): Promise<void> {
  return new Promise((resolve) => {
    function resumeOperation() {
      pausedOperations.delete(resumeOperation);
      resolve();
    }
    pausedOperations.add(resumeOperation);
    setTimeout(resumeOperation, 0);
  });
}

/**
 * Returns a function to await in every iteration of a long loop. It releases the JavaScript thread
 * once per time slice, and throws `CancelledError` when one of `signals` is aborted.
 */
export function createYielder(...signals: (AbortSignal | undefined)[]): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (isTimeSlicingEnabled && performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await releaseThread();
      sliceStartMs = performance.now();
    }
    signals.forEach(throwIfCancelled);
  };
}

export function splitIntoChunks<TItem>(items: readonly TItem[], chunkSize: number): TItem[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
