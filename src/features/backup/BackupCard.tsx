import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupReminder, lastBackupSetting } from '../../core/backup/backupStatus';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { usePorts } from '../shell/appContext';
import { useService, useSetting, useStoreValue } from '../shell/vaultHooks';
import { useAutomaticBackupState } from './useAutomaticBackupState';

function WarningRow({ title, onPress }: { title: string; onPress: () => void }) {
  return <Row leading={<Icon icon={TriangleAlert} color="warning" />} title={title} onPress={onPress} />;
}

/** The age of the last backup, and whatever about backups needs attention. */
export function BackupCard() {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const reminder = useService(BackupReminder);
  const isOverdue = useStoreValue(() => reminder.isOverdue());
  const [lastBackup] = useSetting(lastBackupSetting);
  const automatic = useAutomaticBackupState();

  function describeAge() {
    if (!lastBackup) return t('backup.card.never');
    const dayCount = differenceInCalendarDays(clock.getCurrentTimeMs(), lastBackup.createdAt);
    return dayCount > 0 ? t('backup.card.days', { count: dayCount }) : t('backup.card.today');
  }

  const openExport = () => router.push('/backup/export');
  return (
    <Card dividerInset="text">
      <View style={styles.summary}>
        <IconTile icon={Archive} color={isOverdue ? 'orange' : 'accent'} />
        <View style={styles.text}>
          <Text variant="headline">{t('backup.card.title')}</Text>
          <Text variant="secondary" color="textMuted">
            {describeAge()}
          </Text>
        </View>
        <Button
          isCompact
          variant="secondary"
          label={t('backup.card.action')}
          onPress={openExport}
          style={styles.action}
        />
      </View>
      {isOverdue && <WarningRow title={t('backup.card.overdue')} onPress={openExport} />}
      {(automatic?.hasFailed || !!automatic?.lastBackup?.omittedItems.length) && (
        <WarningRow
          title={t(automatic.hasFailed ? 'backup.automatic.failedTitle' : 'backup.automatic.incomplete')}
          onPress={() => router.push('/backup/automatic')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { marginEnd: -spacing.xs, maxWidth: '40%' },
});
