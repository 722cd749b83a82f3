import BellDot from 'lucide-react-native/icons/bell-dot';
import { useTranslation } from 'react-i18next';

import { hideReminderTitlesSetting } from '../../core/tasks/reminderService';
import { SwitchRow } from '../../ui/Row';
import { useAction } from '../shell/useAction';
import { useSetting } from '../shell/vaultHooks';

export function ReminderSettingsRow() {
  const { t } = useTranslation();
  const [areTitlesHidden, saveAreTitlesHidden] = useSetting(hideReminderTitlesSetting);
  const [setAreTitlesHidden] = useAction(saveAreTitlesHidden);
  return (
    <SwitchRow
      icon={BellDot}
      title={t('tasks.hideTitles')}
      isOn={areTitlesHidden}
      onChange={setAreTitlesHidden}
    />
  );
}
