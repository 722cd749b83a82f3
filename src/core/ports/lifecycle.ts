/** Only iOS reports `inactive`: the app is visible but covered by system UI or the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecyclePort {
  /** Returns the function that removes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
