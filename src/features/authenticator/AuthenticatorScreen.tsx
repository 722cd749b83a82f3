import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../shell/headers';

export function AuthenticatorScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.authenticator')} />} />;
}
