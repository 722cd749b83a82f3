import { useEffect, useMemo, useState } from 'react';

import { AccountService, sortActiveAccounts } from '../../core/otp/accountService';
import { type OtpAccount, type OtpAccountSummary, otpAccountType } from '../../core/otp/otpAccount';
import { useErrorReporter } from '../shell/useAction';
import { useService, useSummaries } from '../shell/vaultHooks';

/** The accounts outside the trash, in the user's order. */
export function useActiveAccounts(): OtpAccountSummary[] {
  const summaries = useSummaries(otpAccountType);
  return useMemo(() => sortActiveAccounts(summaries), [summaries]);
}

/** The decrypted accounts as of the mount, for recognising duplicates. Null while they load. */
export function useAccountSnapshot(): OtpAccount[] | null {
  const service = useService(AccountService);
  const reportError = useErrorReporter();
  const [accounts, setAccounts] = useState<OtpAccount[] | null>(null);
  useEffect(() => {
    service.loadActiveAccounts().then(setAccounts, reportError);
  }, [service, reportError]);
  return accounts;
}
