import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOADING_CODE } from '../../core/otp/codeService';
import { type OtpAccountSummary, otpAccountType } from '../../core/otp/otpAccount';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useSummary } from '../shell/vaultHooks';
import { formatCode, formatSpokenCode } from './accountText';
import { useAccountCode } from './codeHooks';
import { CountdownRing } from './CountdownRing';
import { useCodesGate } from './useCodesGate';
import { useCopyCode } from './useCopyCode';

function CodeField({ value, children }: { value: ReactNode; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {t('authenticator.linked.title')}
        </Text>
        {value}
      </View>
      {children}
    </View>
  );
}

function LiveCodeField({ account }: { account: OtpAccountSummary }) {
  const { t } = useTranslation();
  const { current, next } = useAccountCode(account);
  const copyCode = useCopyCode();
  if (current.status === 'failed') {
    return <CodeField value={<Text color="danger">{t('common.damagedTitle')}</Text>} />;
  }
  return (
    <CodeField
      value={
        <Text
          variant="otpCode"
          color={next ? 'warning' : 'accent'}
          aria-label={formatSpokenCode(current)}
          style={styles.code}
        >
          {formatCode(current, account.digits)}
        </Text>
      }
    >
      <CountdownRing period={account.period} />
      <IconButton
        variant="plain"
        icon={Copy}
        label={t('authenticator.copyCode')}
        onPress={() => copyCode(account.id)}
      />
    </CodeField>
  );
}

/** The live code in a login's detail card. */
export function LinkedCodeRow({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const account = useSummary(otpAccountType, accountId);
  const { isOpen, requestAccess } = useCodesGate();

  if (account?.deletedAt !== null) {
    const message = t(account ? 'authenticator.linked.trashed' : 'authenticator.linked.missing');
    return <CodeField value={<Text color="textMuted">{message}</Text>} />;
  }
  if (isOpen) return <LiveCodeField account={account} />;
  return (
    <CodeField
      value={
        <Text aria-hidden variant="otpCode" color="textMuted" style={styles.code}>
          {formatCode(LOADING_CODE, account.digits)}
        </Text>
      }
    >
      <IconButton
        variant="plain"
        icon={Lock}
        label={t('authenticator.linked.show')}
        onPress={() => void requestAccess()}
      />
    </CodeField>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  code: { fontSize: 22, lineHeight: 28 },
});
