import { useTranslation } from 'react-i18next';

import type { OtpParameters } from '../../core/otp/otpAccount';
import { useCopySecret } from '../shell/useCopySecret';
import { CodeCard } from './CodeCard';
import { useUnsavedCode } from './codeHooks';

/** Shows the code that the values of a form would generate. */
export function UnsavedCodeCard({ account }: { account: OtpParameters }) {
  const { t } = useTranslation();
  const code = useUnsavedCode(account);
  const copySecret = useCopySecret();

  function copyCode() {
    if (code.current.status === 'ready') copySecret(t('authenticator.code'), code.current.code);
  }

  return <CodeCard account={account} code={code} onCopy={copyCode} />;
}
