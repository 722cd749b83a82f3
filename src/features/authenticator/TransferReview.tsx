import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AccountService, filterNewAccounts } from '../../core/otp/accountService';
import type { OtpParameters } from '../../core/otp/otpAccount';
import { getScanProgress, mergeScanBatch } from '../../core/otp/scanBatch';
import type { RefusedOtpAccount } from '../../core/otp/transferLink';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { type ListSection, SectionedList } from '../../ui/SectionedList';
import { useTheme } from '../../ui/theme';
import { IconTile } from '../../ui/Tile';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { AccountItemRow } from './AccountItemRow';
import { ScanProgressBanner } from './ScanStatus';
import { useAccountSnapshot } from './useActiveAccounts';
import type { ScanFlow } from './useScanFlow';

type ReviewedAccount = OtpParameters | RefusedOtpAccount;

function ReviewRow({ account }: { account: ReviewedAccount }) {
  const { t } = useTranslation();
  if (!('reason' in account)) return <AccountItemRow account={account} />;
  return (
    <Row
      leading={<IconTile icon={TriangleAlert} color="orange" />}
      title={account.title || t('common.untitled')}
      description={t(`authenticator.errors.${account.reason}`)}
    />
  );
}

/** Lists every scanned account as refused, new or already stored, and adds the new ones. */
export function TransferReview({ flow: { batch, setIsReviewing, finishFlow } }: { flow: ScanFlow }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const service = useService(AccountService);
  const storedAccounts = useAccountSnapshot();
  const progress = getScanProgress(batch);
  const { accounts, refusedAccounts } = useMemo(() => mergeScanBatch(batch), [batch]);
  const newAccounts = useMemo(
    () => new Set(filterNewAccounts(accounts, storedAccounts ?? [])),
    [accounts, storedAccounts],
  );

  const [addAccounts, isSaving] = useAction(async () => {
    const count = await service.addAccounts(accounts);
    if (count > 0) showToast(t('authenticator.transfer.added', { count }));
    finishFlow();
  });

  function createSection(
    title: string,
    sectionAccounts: ReviewedAccount[],
  ): ListSection<{ id: string; account: ReviewedAccount }> {
    return {
      key: title,
      title,
      items: sectionAccounts.map((account, index) => ({ id: `${index}`, account })),
    };
  }

  const header = <NavigationHeader kind="close" title={t('authenticator.transfer.title')} />;
  if (!storedAccounts) {
    return (
      <Screen header={header}>
        <ActivityIndicator color={colors.accent} />
      </Screen>
    );
  }
  const count = newAccounts.size;
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={count > 0 ? t('authenticator.transfer.add', { count }) : t('common.done')}
          isBusy={isSaving}
          onPress={addAccounts}
        />
      }
    >
      <SectionedList
        header={
          progress && (
            <View style={styles.banner}>
              <ScanProgressBanner
                progress={progress}
                message={t('authenticator.transfer.incomplete')}
                action={{
                  label: t('authenticator.transfer.keepScanning'),
                  onPress: () => setIsReviewing(false),
                }}
              />
            </View>
          )
        }
        sections={[
          createSection(t('authenticator.transfer.refused'), refusedAccounts),
          createSection(t('authenticator.transfer.new'), [...newAccounts]),
          createSection(
            t('authenticator.alreadyAdded'),
            accounts.filter((account) => !newAccounts.has(account)),
          ),
        ]}
        renderItem={({ account }) => <ReviewRow account={account} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: spacing.md } });
