import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { LockCodesRow } from '../authenticator/LockCodesRow';
import { BackupCard } from '../backup/BackupCard';
import { BackupRows } from '../backup/BackupRows';
import { TabHeader } from '../shell/headers';
import { ReminderSettingsRow } from '../tasks/ReminderSettingsRow';
import { useBiometrics } from '../unlock/useBiometrics';
import { LanguageRow, ThemeRow } from './AppearanceRows';
import { DamageBanner } from './integrity/DamageBanner';
import { AutoLockRow, BiometricRow } from './SecurityRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const biometrics = useBiometrics();
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <DamageBanner />
      <BackupCard />

      <SectionHeader title={t('settings.sections.security')} />
      <Card dividerInset="icon">
        <Row
          icon={KeyRound}
          title={t('settings.password.title')}
          onPress={() => router.push('/settings/password')}
        />
        {(biometrics.isAvailable || biometrics.isEnabled) && <BiometricRow />}
        <LockCodesRow />
        <AutoLockRow />
      </Card>

      <SectionHeader title={t('settings.sections.appearance')} />
      <Card dividerInset="icon">
        <ThemeRow />
        <LanguageRow />
      </Card>

      <SectionHeader title={t('settings.sections.data')} />
      <Card dividerInset="icon">
        <BackupRows />
        <Row
          icon={FileInput}
          title={t('common.importFromAnotherApp')}
          onPress={() => router.push('/import')}
        />
        <Row
          icon={FileOutput}
          title={t('settings.exportToAnotherApp')}
          onPress={() => router.push('/export')}
        />
        <Row
          icon={ScanSearch}
          title={t('settings.check.title')}
          onPress={() => router.push('/settings/check')}
        />
      </Card>

      <SectionHeader title={t('settings.sections.organize')} />
      <Card dividerInset="icon">
        <Row icon={Folder} title={t('settings.folders.title')} onPress={() => router.push('/folders')} />
        <Row icon={Tags} title={t('settings.categories.title')} onPress={() => router.push('/categories')} />
        <Row icon={Trash} title={t('common.trash')} onPress={() => router.push('/trash')} />
      </Card>

      <SectionHeader title={t('common.tabs.tasks')} />
      <Card>
        <ReminderSettingsRow />
      </Card>

      <SectionHeader title={t('common.appName')} />
      <Card dividerInset="icon">
        <Row icon={Info} title={t('settings.about.title')} onPress={() => router.push('/settings/about')} />
        <Row
          icon={OctagonX}
          title={t('settings.wipe.title')}
          isDestructive
          onPress={() => router.push('/settings/wipe')}
        />
      </Card>
    </Screen>
  );
}
