import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { NavigationHeader } from '../shell/headers';
import { goBack } from '../shell/navigation';
import { BackupFileCard, ItemCountsSection } from './BackupSummary';
import { OpenBackupFlow } from './OpenBackupFlow';
import { ReportScreen } from './ReportScreen';
import { StatusHeading } from './StatusHeading';

export function CheckBackupScreen() {
  const { t } = useTranslation();
  const header = <NavigationHeader kind="close" title={t('backup.check.title')} />;
  return (
    <OpenBackupFlow
      header={header}
      intro={{
        icon: FileCheck,
        title: t('backup.check.introTitle'),
        message: t('backup.check.introMessage'),
      }}
    >
      {({ details, contents: { records, omittedItems } }) => {
        const isComplete = omittedItems.length === 0;
        return (
          <ReportScreen
            header={header}
            omittedItems={omittedItems}
            footer={<Button label={t('common.done')} onPress={goBack} />}
          >
            <StatusHeading
              icon={isComplete ? Check : TriangleAlert}
              color={isComplete ? 'accent' : 'orange'}
              title={t(isComplete ? 'backup.check.doneTitle' : 'backup.export.incompleteTitle')}
              message={t(isComplete ? 'backup.check.doneMessage' : 'backup.export.incompleteMessage')}
            />
            <BackupFileCard file={details} />
            <ItemCountsSection title={t('backup.contents')} records={records} />
          </ReportScreen>
        );
      }}
    </OpenBackupFlow>
  );
}
