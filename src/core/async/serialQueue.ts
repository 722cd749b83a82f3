/** Runs asynchronous operations one at a time, in the order of submission. */
export class SerialQueue {
  private tail: Promise<void> = Promise.resolve();

  enqueue<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    const result = this.tail.then(operation);
    // The caller receives the result or rejection; the queue retains neither.
    const discardOutcome = () => undefined;
    this.tail = result.then(discardOutcome, discardOutcome);
    return result;
  }
}
