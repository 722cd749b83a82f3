import { throwIfCancelled } from './cancellation';

const TIME_SLICE_MS = 20;

export type YieldIfDue = () => Promise<void>;

/**
 * Returns a function to await in every iteration of a long loop. It releases the JavaScript thread
 * once per time slice, and throws `CancelledError` when one of `signals` is aborted.
 */
export function createYielder(...signals: (AbortSignal | undefined)[]): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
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
