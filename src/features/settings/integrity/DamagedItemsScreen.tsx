import { router } from 'expo-router';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntegrityService } from '../../../core/integrity/integrityService';
import { otpAccountType } from '../../../core/otp/otpAccount';
import type { DamagedRecord } from '../../../core/storage/recordStore';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { confirmAction } from '../../../ui/dialogs';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { ItemRow } from '../../../ui/ItemRow';
import { Screen } from '../../../ui/Screen';
import { SectionedList } from '../../../ui/SectionedList';
import { IconTile } from '../../../ui/Tile';
import { spacing } from '../../../ui/tokens';
import { useCodesGate } from '../../authenticator/useCodesGate';
import { LockedCodesCard } from '../../search/LockedCodesCard';
import { NavigationHeader } from '../../shell/headers';
import { goBack } from '../../shell/navigation';
import { useAction } from '../../shell/useAction';
import { useService } from '../../shell/vaultHooks';
import { getRecordKey, useDamagedRecords } from './useDamagedRecords';
import { useRecordDescription } from './useRecordDescription';

function DamagedItemRow({ record }: { record: DamagedRecord }) {
  const { t } = useTranslation();
  const integrity = useService(IntegrityService);
  const { name, kindName } = useRecordDescription(record);

  const [deleteRecord] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.organize.deleteTitle', { name }),
      message: t('settings.damage.deleteMessage'),
      confirmLabel: t('settings.trash.deleteForGood'),
      isDestructive: true,
    });
    if (isConfirmed) await integrity.deleteDamagedRecord(record);
  });

  return (
    <ItemRow
      tile={<IconTile icon={FileExclamationPoint} color="red" />}
      title={name}
      subtitle={kindName}
      action={
        <IconButton
          variant="plain"
          icon={Trash}
          label={`${t('common.delete')}, ${name}`}
          onPress={deleteRecord}
        />
      }
    />
  );
}

export function DamagedItemsScreen() {
  const { t } = useTranslation();
  const codesGate = useCodesGate();
  const damagedRecords = useDamagedRecords();
  const header = <NavigationHeader title={t('settings.check.title')} />;

  if (damagedRecords.length === 0) {
    return (
      <Screen
        isScrollable={false}
        header={header}
        footer={<Button label={t('common.done')} onPress={goBack} />}
      >
        <EmptyState
          icon={ShieldCheck}
          title={t('settings.check.intactTitle')}
          message={t('settings.check.intactMessage')}
        />
      </Screen>
    );
  }

  const items = damagedRecords
    .filter(({ type }) => codesGate.isOpen || type !== otpAccountType)
    .map((record) => ({ id: getRecordKey(record), record }));
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<Button label={t('vault.setup.restore')} onPress={() => router.push('/backup/import')} />}
    >
      <SectionedList
        sections={[{ key: 'damaged', items }]}
        renderItem={({ record }) => <DamagedItemRow record={record} />}
        header={
          <View style={styles.banner}>
            <Banner
              color="red"
              icon={TriangleAlert}
              title={t('settings.damage.count', { count: damagedRecords.length })}
              message={t('settings.damage.advice')}
            />
          </View>
        }
        footer={
          items.length < damagedRecords.length ? <LockedCodesCard onPress={codesGate.requestAccess} /> : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
