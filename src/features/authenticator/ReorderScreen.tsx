import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountService } from '../../core/otp/accountService';
import type { OtpAccountSummary } from '../../core/otp/otpAccount';
import { confirmAction } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { ReorderList } from '../../ui/ReorderList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePorts } from '../shell/appContext';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { AccountItemRow } from './AccountItemRow';
import { CodesGateGuard } from './CodesGateGuard';
import { useAccountActions } from './useAccountActions';
import { useActiveAccounts } from './useActiveAccounts';

function ReorderContent() {
  const { t } = useTranslation();
  const { system } = usePorts();
  const service = useService(AccountService);
  const accounts = useActiveAccounts();
  const { showAccountMenu } = useAccountActions();

  const [moveAccount] = useAction(async (accountId: string, targetIndex: number) => {
    await service.moveAccount(accountId, targetIndex);
    system.playHaptic('selection');
  });

  const [sortByName] = useAction(async () => {
    const label = t('authenticator.reorder.sortByName');
    const message = t('authenticator.reorder.sortMessage');
    if (await confirmAction({ title: label, message, confirmLabel: label }))
      await service.sortAccountsByName();
  });

  function showRowMenu(account: OtpAccountSummary, index: number) {
    const lastIndex = accounts.length - 1;
    const moves = [
      { icon: ArrowUpToLine, name: 'moveToTop', targetIndex: 0, isAvailable: index > 1 },
      { icon: ArrowUp, name: 'moveUp', targetIndex: index - 1, isAvailable: index > 0 },
      { icon: ArrowDown, name: 'moveDown', targetIndex: index + 1, isAvailable: index < lastIndex },
      {
        icon: ArrowDownToLine,
        name: 'moveToBottom',
        targetIndex: lastIndex,
        isAvailable: index < lastIndex - 1,
      },
    ] as const;
    showAccountMenu(
      account,
      moves
        .filter(({ isAvailable }) => isAvailable)
        .map(({ icon, name, targetIndex }) => ({
          icon,
          title: t(`authenticator.reorder.${name}`),
          onPress: () => moveAccount(account.id, targetIndex),
        })),
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader title={t('authenticator.reorder.title')}>
          <IconButton
            icon={ArrowDownAZ}
            label={t('authenticator.reorder.sortByName')}
            isDisabled={accounts.length < 2}
            onPress={sortByName}
          />
        </NavigationHeader>
      }
    >
      <Text variant="secondary" color="textMuted" style={styles.hint}>
        {t(accounts.length > 0 ? 'authenticator.reorder.hint' : 'authenticator.empty.title')}
      </Text>
      <ReorderList
        items={accounts}
        onMove={moveAccount}
        renderRow={(account, index, handle) => (
          <AccountItemRow account={account} onPress={() => showRowMenu(account, index)} action={handle} />
        )}
      />
    </Screen>
  );
}

export function ReorderScreen() {
  return (
    <CodesGateGuard>
      <ReorderContent />
    </CodesGateGuard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg + spacing.xs, paddingBottom: spacing.xs },
});
