import Constants from 'expo-constants';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../../ui/AppIcon';
import { Card } from '../../../ui/Card';
import { PageHeading } from '../../../ui/PageHeading';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { NavigationHeader } from '../../shell/headers';

const PRIVACY_FACTS = [
  { key: 'encrypted', icon: LockKeyhole },
  { key: 'offline', icon: WifiOff },
  { key: 'noCloud', icon: CloudOff },
  { key: 'noCapture', icon: EyeOff },
] as const;

const CREDITS = [
  { key: 'fonts', source: 'Inter, JetBrains Mono · SIL OFL 1.1' },
  { key: 'icons', source: 'Lucide · ISC' },
  { key: 'brandMarks', source: 'Simple Icons · CC0 1.0' },
  { key: 'wordList', source: 'Electronic Frontier Foundation · CC BY 4.0' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader title={t('settings.about.title')} />}>
      <PageHeading
        emblem={<AppIcon size={72} />}
        title={t('common.appName')}
        message={t('settings.about.version', { version: Constants.expoConfig?.version })}
      />

      <SectionHeader title={t('settings.about.privacy')} />
      <Card dividerInset="icon">
        {PRIVACY_FACTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.about.${key}Title`)}
            description={t(`settings.about.${key}Message`)}
          />
        ))}
      </Card>

      <SectionHeader title={t('settings.about.credits')} />
      <Card dividerInset="text">
        {CREDITS.map(({ key, source }) => (
          <Row key={key} title={t(`settings.about.${key}`)} description={source} />
        ))}
      </Card>
      <Card dividerInset="icon">
        <Row
          icon={Languages}
          title={t('settings.about.translationsTitle')}
          description={t('settings.about.translationsMessage')}
        />
        <Row
          icon={Scale}
          title={t('settings.about.licences')}
          onPress={() => router.push('/settings/licences')}
        />
      </Card>
    </Screen>
  );
}
