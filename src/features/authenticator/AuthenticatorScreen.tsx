import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OtpAccountSummary } from '../../core/otp/otpAccount';
import { filterByTerms, parseSearchTerms } from '../../core/search/searchText';
import { Button } from '../../ui/Button';
import { showMenu } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/tokens';
import { useScrollReset } from '../../ui/useScrollReset';
import { NoSearchResults, WidenSearchRow } from '../search/WidenSearch';
import { TabHeader } from '../shell/headers';
import { CodeCard } from './CodeCard';
import { useAccountCode } from './codeHooks';
import { CodesGateGuard } from './CodesGateGuard';
import { useAccountActions } from './useAccountActions';
import { useActiveAccounts } from './useActiveAccounts';
import { useCopyCode } from './useCopyCode';

const openScanner = () => router.push('/codes/scan');
const openImport = () => router.push('/import');

const AccountCard = memo(function AccountCard({ account }: { account: OtpAccountSummary }) {
  const code = useAccountCode(account);
  const copyCode = useCopyCode();
  const { showAccountMenu } = useAccountActions();
  return (
    <View style={styles.card}>
      <CodeCard
        account={account}
        code={code}
        onCopy={() => copyCode(account.id)}
        onOpenMenu={() => showAccountMenu(account)}
      />
    </View>
  );
});

function renderAccount({ item }: { item: OtpAccountSummary }) {
  return <AccountCard account={item} />;
}

function NoAccounts() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ShieldCheck}
      sideIcons={[QrCode, Timer]}
      title={t('authenticator.empty.title')}
      message={t('authenticator.empty.message')}
    >
      <Button icon={ScanLine} label={t('authenticator.scan.title')} onPress={openScanner} />
      <Button variant="plain" label={t('common.importFromAnotherApp')} onPress={openImport} />
    </EmptyState>
  );
}

function AccountList({ accounts }: { accounts: readonly OtpAccountSummary[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listRef = useScrollReset<OtpAccountSummary>(deferredQuery);
  const matches = useMemo(
    () => filterByTerms(accounts, parseSearchTerms(deferredQuery)),
    [accounts, deferredQuery],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('authenticator.search')} value={query} onChangeText={setQuery} />
      </View>
      {matches.length === 0 ? (
        <NoSearchResults query={query} />
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          renderItem={renderAccount}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={<WidenSearchRow query={deferredQuery} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      <FloatingButton icon={ScanLine} label={t('authenticator.scan.title')} onPress={openScanner} />
    </>
  );
}

function AuthenticatorContent() {
  const { t } = useTranslation();
  const accounts = useActiveAccounts();
  const hasAccounts = accounts.length > 0;

  function showTabMenu() {
    showMenu({
      actions: [
        { icon: Keyboard, title: t('authenticator.enterManually'), onPress: () => router.push('/codes/new') },
        hasAccounts && {
          icon: ArrowUpDown,
          title: t('authenticator.reorder.title'),
          onPress: () => router.push('/codes/reorder'),
        },
        { icon: Download, title: t('common.importFromAnotherApp'), onPress: openImport },
        { icon: Trash, title: t('common.trash'), onPress: () => router.push('/trash?kind=otpAccount') },
      ],
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common.tabs.authenticator')}>
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={showTabMenu} />
        </TabHeader>
      }
    >
      {hasAccounts ? <AccountList accounts={accounts} /> : <NoAccounts />}
    </Screen>
  );
}

export function AuthenticatorScreen() {
  const { t } = useTranslation();
  return (
    <CodesGateGuard header={<TabHeader title={t('common.tabs.authenticator')} />}>
      <AuthenticatorContent />
    </CodesGateGuard>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  card: { paddingBottom: spacing.md },
});
