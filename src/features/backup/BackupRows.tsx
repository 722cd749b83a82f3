import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { automaticBackupSetting } from '../../core/backup/automaticBackup';
import { Divider } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { usePorts } from '../shell/appContext';
import { useSetting } from '../shell/vaultHooks';

/** Rows for a `Card`, with dividers between them. */
export function BackupRows() {
  const { t } = useTranslation();
  const { documents } = usePorts();
  const [automatic] = useSetting(automaticBackupSetting);
  return (
    <>
      <Row icon={Upload} title={t('backup.export.title')} onPress={() => router.push('/backup/export')} />
      <Divider inset="icon" />
      <Row icon={Download} title={t('backup.import.title')} onPress={() => router.push('/backup/import')} />
      <Divider inset="icon" />
      <Row icon={FileCheck} title={t('backup.check.title')} onPress={() => router.push('/backup/check')} />
      {documents.grantedDirectories && (
        <>
          <Divider inset="icon" />
          <Row
            icon={CalendarSync}
            title={t('backup.automatic.title')}
            value={t(automatic ? 'backup.automatic.on' : 'backup.automatic.off')}
            onPress={() => router.push('/backup/automatic')}
          />
        </>
      )}
    </>
  );
}
