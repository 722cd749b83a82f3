import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { FIX_LABEL_KEYS, type ReminderProblem, useFixReminderProblem } from './useReminderProblem';

export function ReminderBanner({ problem }: { problem: ReminderProblem }) {
  const { t } = useTranslation();
  const fixProblem = useFixReminderProblem();
  return (
    <Banner
      color="orange"
      icon={BellOff}
      title={t(`tasks.problems.${problem}.title`)}
      message={t(`tasks.problems.${problem}.message`)}
      actions={[{ label: t(FIX_LABEL_KEYS[problem]), onPress: () => fixProblem(problem) }]}
    />
  );
}
