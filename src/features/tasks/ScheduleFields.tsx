import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { isReminderPast } from '../../core/tasks/reminderPlan';
import { REPEAT_RULES } from '../../core/tasks/task';
import { getQuickDueAt, REMINDER_OFFSETS_MINUTES, type TaskFormValues } from '../../core/tasks/taskForm';
import { Card } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { chooseOption } from '../../ui/dialogs';
import { FieldMessage } from '../../ui/FieldMessage';
import { Row } from '../../ui/Row';
import { useFormatters } from '../shell/useFormatters';
import { pickDateTime } from './pickDateTime';
import { ReminderBanner } from './ReminderBanner';
import { useCurrentMinute } from './useCurrentMinute';
import { getPastReminderNotice, useReminderProblem } from './useReminderProblem';

const QUICK_DAYS = [
  { dayOffset: 0, labelKey: 'common.today' },
  { dayOffset: 1, labelKey: 'common.tomorrow' },
  { dayOffset: 7, labelKey: 'tasks.nextWeek' },
] as const;

export type Schedule = Pick<TaskFormValues, 'dueAt' | 'reminderOffsetMinutes' | 'repeat'>;

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
  /** The stored due time and reminder. A reminder that has already fired needs no warning. */
  savedSchedule: Schedule;
}

export function ScheduleFields({ schedule, onChange, savedSchedule }: ScheduleFieldsProps) {
  const { dueAt, reminderOffsetMinutes, repeat } = schedule;
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const currentTimeMs = useCurrentMinute();
  const problem = useReminderProblem();
  // Saving shows the OS prompt, so a permission that can still be requested is no problem yet.
  const isBlocked = reminderOffsetMinutes !== null && problem !== null && problem !== 'requestable';
  const isChanged =
    dueAt !== savedSchedule.dueAt || reminderOffsetMinutes !== savedSchedule.reminderOffsetMinutes;
  const dueAtOrDefault = dueAt ?? getQuickDueAt(0, null, currentTimeMs);

  function getReminderLabel(offsetMinutes: number | null): string {
    if (offsetMinutes === null) return t('common.none');
    if (offsetMinutes === 0) return t('tasks.offsets.atTime');
    if (offsetMinutes === 60) return t('tasks.offsets.hour');
    return offsetMinutes === 1440
      ? t('tasks.offsets.day')
      : t('tasks.offsets.minutes', { minutes: offsetMinutes });
  }

  async function chooseDueTime() {
    const timeMs = await pickDateTime({
      title: t('tasks.due'),
      mode: 'dateTime',
      initialTimeMs: dueAtOrDefault,
    });
    if (timeMs !== undefined) onChange({ ...schedule, dueAt: timeMs });
  }

  async function chooseReminder() {
    const value = await chooseOption({
      title: t('tasks.reminder'),
      options: [null, ...REMINDER_OFFSETS_MINUTES].map((value) => ({
        value,
        title: getReminderLabel(value),
      })),
      selectedValue: reminderOffsetMinutes,
    });
    if (value === undefined) return;
    onChange({ ...schedule, reminderOffsetMinutes: value, dueAt: value === null ? dueAt : dueAtOrDefault });
  }

  async function chooseRepeat() {
    const value = await chooseOption({
      title: t('tasks.repeat'),
      options: REPEAT_RULES.map((value) => ({ value, title: t(`tasks.repeats.${value}`) })),
      selectedValue: repeat,
    });
    if (value) onChange({ ...schedule, repeat: value, dueAt: value === 'none' ? dueAt : dueAtOrDefault });
  }

  return (
    <>
      <ChipRow>
        {QUICK_DAYS.map(({ dayOffset, labelKey }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            isSelected={dueAt !== null && differenceInCalendarDays(dueAt, currentTimeMs) === dayOffset}
            onPress={() => onChange({ ...schedule, dueAt: getQuickDueAt(dayOffset, dueAt, currentTimeMs) })}
          />
        ))}
        <Chip
          label={t('tasks.groups.noDate')}
          isSelected={dueAt === null}
          onPress={() => onChange({ dueAt: null, reminderOffsetMinutes: null, repeat: 'none' })}
        />
      </ChipRow>
      <Card dividerInset="icon">
        <Row
          icon={Calendar}
          title={t('tasks.due')}
          value={dueAt === null ? t('tasks.groups.noDate') : formatRelativeDateTime(dueAt)}
          onPress={() => void chooseDueTime()}
        />
        <Row
          icon={isBlocked ? BellOff : Bell}
          title={t('tasks.reminder')}
          value={getReminderLabel(reminderOffsetMinutes)}
          onPress={() => void chooseReminder()}
        />
        <Row
          icon={Repeat}
          title={t('tasks.repeat')}
          value={t(`tasks.repeats.${repeat}`)}
          onPress={() => void chooseRepeat()}
        />
      </Card>
      {isChanged && isReminderPast(schedule, currentTimeMs) && (
        <FieldMessage color="warning" message={getPastReminderNotice(schedule)} />
      )}
      {isBlocked && <ReminderBanner problem={problem} />}
    </>
  );
}
