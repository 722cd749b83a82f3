import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../shell/headers';

export function TasksScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.tasks')} />} />;
}
