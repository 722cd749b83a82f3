import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { getExpiryDate, getExpiryStatus, getExpiryTime } from '../../core/audit/expiry';
import type { Entry } from '../../core/entries/entry';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useFormatters } from '../shell/useFormatters';
import { openTaskForm } from '../tasks/taskNavigation';
import { useCurrentMinute } from '../tasks/useCurrentMinute';
import { useExpiryReminder } from './useExpiryReminder';

function ExpiryRow({ entry, expiryDate }: { entry: Entry; expiryDate: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { task, createReminder } = useExpiryReminder(entry, expiryDate);
  const isExpired = getExpiryStatus(expiryDate, useCurrentMinute()) === 'expired';
  const date = formatDate(getExpiryTime(expiryDate));
  const expiryText = t(isExpired ? 'audit.expired' : 'audit.expires', { date });

  if (task) {
    return (
      <Row
        icon={BellRing}
        title={t('audit.reminderSet')}
        value={task.dueAt === null ? undefined : formatDate(task.dueAt)}
        onPress={() => openTaskForm({ id: task.id })}
      />
    );
  }
  if (!createReminder) return <Row leading={<Icon icon={CalendarX} color="danger" />} title={expiryText} />;
  return (
    <Row
      icon={BellPlus}
      title={t('audit.remindMe')}
      description={expiryText}
      hasChevron={false}
      onPress={createReminder}
    />
  );
}

/** A card of its own on the detail screen. Renders nothing for an entry without an expiry date. */
export function RemindMeRow({ entry }: { entry: Entry }) {
  const expiryDate = getExpiryDate(entry);
  if (expiryDate === null) return null;
  return (
    <Card>
      <ExpiryRow entry={entry} expiryDate={expiryDate} />
    </Card>
  );
}
