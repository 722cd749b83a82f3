import { useCallback, useSyncExternalStore } from 'react';

import { usePorts } from '../shell/appContext';

const MINUTE_MS = 60_000;

/** The start of the current minute. Re-renders when the minute changes and when the app resumes. */
export function useCurrentMinute(): number {
  const { clock, lifecycle } = usePorts();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function restartTimer() {
        clearTimeout(timer);
        timer = setTimeout(handleChange, MINUTE_MS - (clock.getCurrentTimeMs() % MINUTE_MS));
      }
      function handleChange() {
        restartTimer();
        onChange();
      }
      restartTimer();
      const unsubscribe = lifecycle.subscribe(handleChange);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.getCurrentTimeMs() / MINUTE_MS) * MINUTE_MS);
}
