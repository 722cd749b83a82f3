import { useEffect, useState } from 'react';

import type { Lockout, ThrottleScope } from '../../core/session/passwordThrottle';
import { useMetaValue, useSession } from '../shell/appContext';

const REFRESH_INTERVAL_MS = 250;

/** The current lockout of `scope`, updated while it counts down. */
export function useLockout(scope: ThrottleScope): Lockout | null {
  const { throttle } = useSession();
  const [, setTickCount] = useState(0);
  useMetaValue('failedAttemptsByScope');
  const lockout = throttle.getLockout(scope);
  const isLockedOut = lockout !== null;

  useEffect(() => {
    if (!isLockedOut) return;
    const timer = setInterval(() => setTickCount((tickCount) => tickCount + 1), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLockedOut]);

  return lockout;
}
