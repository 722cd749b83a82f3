import { t } from 'i18next';

import { CodeService } from '../../core/otp/codeService';
import { useAction } from '../shell/useAction';
import { useCopySecret } from '../shell/useCopySecret';
import { useService } from '../shell/vaultHooks';
import { useCodesGate } from './useCodesGate';

/** Returns a function that passes "Lock codes" and then copies the account's current code. */
export function useCopyCode(): (accountId: string) => void {
  const codes = useService(CodeService);
  const copySecret = useCopySecret();
  const { requestAccess } = useCodesGate();
  const [copyCode] = useAction(async (accountId: string) => {
    if (await requestAccess()) copySecret(t('authenticator.code'), await codes.computeCurrentCode(accountId));
  });
  return copyCode;
}
