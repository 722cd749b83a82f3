import { t } from 'i18next';
import { useCallback, useRef, useState } from 'react';

import { CancelledError } from '../../core/async/cancellation';
import { KeyDestroyedError } from '../../core/crypto/secretKey';
import { DamagedRecordError, VaultLockedError } from '../../core/storage/errors';
import { showToast } from '../../ui/toast';
import { usePorts } from './appContext';

/** Returns a function that tells the user about a failure. Cancellation and an interrupting lock are silent. */
export function useErrorReporter(): (error: unknown) => void {
  const { system } = usePorts();
  return useCallback(
    (error) => {
      if (
        error instanceof CancelledError ||
        error instanceof VaultLockedError ||
        error instanceof KeyDestroyedError
      )
        return;
      system.playHaptic('error');
      showToast(t(error instanceof DamagedRecordError ? 'common.damagedTitle' : 'common.actionFailed'), {
        tone: 'error',
      });
    },
    [system],
  );
}

/** Wraps an asynchronous handler: it ignores calls while one runs, reports failures and tracks `isBusy`. */
export function useAction<TArguments extends unknown[]>(
  action: (...args: TArguments) => Promise<unknown>,
): [run: (...args: TArguments) => void, isBusy: boolean] {
  const reportError = useErrorReporter();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  function runAction(...args: TArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    void action(...args)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return [runAction, isBusy];
}
