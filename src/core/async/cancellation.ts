export class CancelledError extends Error {
  override name = 'CancelledError';

  constructor() {
    super('The operation was cancelled');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}
