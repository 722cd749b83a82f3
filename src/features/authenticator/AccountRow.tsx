import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OtpAccountSummary } from '../../core/otp/otpAccount';
import { IconButton } from '../../ui/IconButton';
import { AccountItemRow } from './AccountItemRow';
import { formatAccountName } from './accountText';
import { useCopyCode } from './useCopyCode';

interface AccountRowProps {
  account: OtpAccountSummary;
  renderText?: (text: string) => ReactNode;
}

/** A search result. It shows no code; pressing it copies one, after "Lock codes". */
export function AccountRow({ account, renderText }: AccountRowProps) {
  const { t } = useTranslation();
  const copyCode = useCopyCode();
  const handleCopy = () => copyCode(account.id);
  return (
    <AccountItemRow
      account={account}
      renderText={renderText}
      onPress={handleCopy}
      action={
        <IconButton
          variant="plain"
          icon={Copy}
          label={`${t('authenticator.copyCode')}, ${formatAccountName(account)}`}
          onPress={handleCopy}
        />
      }
    />
  );
}
