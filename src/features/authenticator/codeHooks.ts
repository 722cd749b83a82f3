import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { CodeClock } from '../../core/otp/codeClock';
import { CodeService, type CodeState, LOADING_CODE } from '../../core/otp/codeService';
import type { OtpAccountSummary } from '../../core/otp/otpAccount';
import { type CodeParameters, computeCode, getRemainingMs, getTimeStep } from '../../core/otp/totp';
import { usePorts } from '../shell/appContext';
import { useService } from '../shell/vaultHooks';

const EXPIRY_WARNING_MS = 5000;

export interface LiveCode {
  current: CodeState;
  /** Null until the last seconds of the period. */
  next: CodeState | null;
}

function subscribeToNothing() {
  return () => undefined;
}

/** Re-renders when the value that `select` derives from the time changes. Pauses while the screen is hidden. */
export function useClockValue<TValue>(select: (timeMs: number) => TValue): TValue {
  const { clock } = usePorts();
  const codeClock = useService(CodeClock);
  const subscribe = useIsFocused() ? codeClock.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(clock.getCurrentTimeMs()));
}

export function useIsExpiring(period: number): boolean {
  return useClockValue((timeMs) => getRemainingMs(timeMs, period) <= EXPIRY_WARNING_MS);
}

function useTimeStep(period: number): number {
  return useClockValue((timeMs) => getTimeStep(timeMs, period));
}

export function useAccountCode(account: OtpAccountSummary): LiveCode {
  const codes = useService(CodeService);
  const timeStep = useTimeStep(account.period);
  const isExpiring = useIsExpiring(account.period);

  useEffect(() => {
    void codes.loadCode(account, timeStep);
    if (isExpiring) void codes.loadCode(account, timeStep + 1);
  }, [codes, account, timeStep, isExpiring]);

  const current = useSyncExternalStore(codes.subscribe, () => codes.getCodeState(account, timeStep));
  const next = useSyncExternalStore(codes.subscribe, () =>
    isExpiring ? codes.getCodeState(account, timeStep + 1) : null,
  );
  return { current, next };
}

function useComputedCode({ secret, algorithm, digits }: CodeParameters, timeStep: number): CodeState {
  const { crypto } = usePorts();
  const [result, setResult] = useState<{ key: string; state: CodeState }>();
  const key = [secret, algorithm, digits, timeStep].join();

  useEffect(() => {
    let isCurrent = true;
    void computeCode(crypto, { secret, algorithm, digits }, timeStep)
      .then((code): CodeState => ({ status: 'ready', code }))
      .catch((): CodeState => ({ status: 'failed' }))
      .then((state) => isCurrent && setResult({ key, state }));
    return () => {
      isCurrent = false;
    };
  }, [crypto, secret, algorithm, digits, timeStep, key]);

  return result?.key === key ? result.state : LOADING_CODE;
}

/** The live code of parameters that are not stored yet. */
export function useUnsavedCode(parameters: CodeParameters): LiveCode {
  const timeStep = useTimeStep(parameters.period);
  const current = useComputedCode(parameters, timeStep);
  const next = useComputedCode(parameters, timeStep + 1);
  return { current, next: useIsExpiring(parameters.period) ? next : null };
}
