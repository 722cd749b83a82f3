import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountService } from '../../core/otp/accountService';
import { confirmAction } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { ReorderList } from '../../ui/ReorderList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useReorder } from '../organize/useReorder';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { AccountItemRow } from './AccountItemRow';
import { CodesGateGuard } from './CodesGateGuard';
import { useAccountActions } from './useAccountActions';
import { useActiveAccounts } from './useActiveAccounts';

function ReorderContent() {
  const { t } = useTranslation();
  const service = useService(AccountService);
  const accounts = useActiveAccounts();
  const { showAccountMenu } = useAccountActions();
  const { moveItem, createMoveActions } = useReorder(accounts.length, (id, targetIndex) =>
    service.moveAccount(id, targetIndex),
  );

  const [sortByName] = useAction(async () => {
    const label = t('authenticator.reorder.sortByName');
    const message = t('authenticator.reorder.sortMessage');
    if (await confirmAction({ title: label, message, confirmLabel: label }))
      await service.sortAccountsByName();
  });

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
        onMove={moveItem}
        renderRow={(account, index, handle) => (
          <AccountItemRow
            account={account}
            onPress={() => showAccountMenu(account, createMoveActions(account.id, index))}
            action={handle}
          />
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
