import type { LifecyclePort, LifecycleState } from '../../src/core/ports/lifecycle';

export interface LifecycleStandIn extends LifecyclePort {
  emitState(state: LifecycleState): void;
  /** Drops every listener, as the end of the process does. */
  removeAllListeners(): void;
}

export function createLifecycleStandIn(): LifecycleStandIn {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState: (state) => [...listeners].forEach((listener) => listener(state)),
    removeAllListeners: () => listeners.clear(),
  };
}
