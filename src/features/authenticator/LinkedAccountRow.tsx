import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type OtpAccountSummary, otpAccountType } from '../../core/otp/otpAccount';
import { filterByTerms, parseSearchTerms } from '../../core/search/searchText';
import { Button } from '../../ui/Button';
import { RadioRow, Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { SectionedList } from '../../ui/SectionedList';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { BrandTile } from '../brands/BrandTile';
import { useAction } from '../shell/useAction';
import { useSummary } from '../shell/vaultHooks';
import { getAccountText } from './accountText';
import { useActiveAccounts } from './useActiveAccounts';
import { useCodesGate } from './useCodesGate';

interface LinkedAccountRowProps {
  accountId: string | null;
  onChange: (accountId: string | null) => void;
}

function AccountPickerSheet({ accountId, onChange }: LinkedAccountRowProps) {
  const { t } = useTranslation();
  const accounts = useActiveAccounts();
  const [query, setQuery] = useState('');
  const items = useMemo(() => filterByTerms(accounts, parseSearchTerms(query)), [accounts, query]);
  const title = t('authenticator.linked.title');
  const unlinkButton = accountId !== null && (
    <Button
      isCompact
      variant="neutral"
      label={t('authenticator.linked.unlink')}
      onPress={() => onChange(null)}
    />
  );

  function renderAccount(account: OtpAccountSummary) {
    const text = getAccountText(account);
    return (
      <RadioRow
        leading={<BrandTile title={text.title} />}
        title={text.title}
        description={text.subtitle}
        isSelected={account.id === accountId}
        onPress={() => onChange(account.id)}
      />
    );
  }

  if (accounts.length === 0) {
    return <SheetContent title={title} action={unlinkButton} message={t('authenticator.linked.empty')} />;
  }
  return (
    <>
      <SheetContent title={title} action={unlinkButton}>
        <SearchField label={t('authenticator.search')} value={query} onChangeText={setQuery} />
      </SheetContent>
      <View style={styles.list}>
        {items.length === 0 && (
          <Text color="textMuted" isCentered>
            {t('common.noResultsTitle')}
          </Text>
        )}
        <SectionedList sections={[{ key: 'accounts', items }]} renderItem={renderAccount} />
      </View>
    </>
  );
}

/** The row of the login form that chooses the linked account. */
export function LinkedAccountRow({ accountId, onChange }: LinkedAccountRowProps) {
  const { t } = useTranslation();
  const account = useSummary(otpAccountType, accountId);
  const { requestAccess } = useCodesGate();

  const [chooseAccount] = useAction(async () => {
    if (!(await requestAccess())) return;
    const chosenId = await presentSheet<string | null>((close) => (
      <AccountPickerSheet accountId={accountId} onChange={close} />
    ));
    if (chosenId !== undefined) onChange(chosenId);
  });

  return (
    <Row
      icon={ShieldCheck}
      title={t('authenticator.linked.title')}
      value={account ? getAccountText(account).title : t('common.none')}
      onPress={chooseAccount}
    />
  );
}

const styles = StyleSheet.create({
  list: { height: 400, flexShrink: 100, marginTop: spacing.md },
});
