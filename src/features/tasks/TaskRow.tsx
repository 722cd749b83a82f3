import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { noteType } from '../../core/notes/note';
import type { TaskSummary } from '../../core/tasks/task';
import { isTaskOverdue } from '../../core/tasks/taskGroups';
import { Icon } from '../../ui/Icon';
import { CheckIndicator } from '../../ui/SelectionIndicators';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useErrorReporter } from '../shell/useAction';
import { useFormatters } from '../shell/useFormatters';
import { useSummary } from '../shell/vaultHooks';
import { NoteChip } from './NoteChip';
import { openTaskForm } from './taskNavigation';
import { useReminderProblem } from './useReminderProblem';
import { useSetTaskDone } from './useSetTaskDone';

interface TaskRowContentProps {
  task: TaskSummary;
  isOverdue: boolean;
  todayStartMs: number;
  /** True in a note's own list, which has no day sections and needs no link to the note. */
  isInNote?: boolean;
  onLongPress?: (task: TaskSummary) => void;
}

const TaskRowContent = memo(function TaskRowContent({
  task,
  isOverdue,
  todayStartMs,
  isInNote,
  onLongPress,
}: TaskRowContentProps) {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDateTime } = useFormatters();
  const setTaskDone = useSetTaskDone();
  const reportError = useErrorReporter();
  const isReminderBlocked = useReminderProblem() !== null;
  const note = useSummary(noteType, isInNote ? null : task.noteId);

  const isDone = task.completedAt !== null;
  const hasReminder = !isDone && task.reminderOffsetMinutes !== null;
  const isRepeating = !isDone && task.repeat !== 'none';
  const hasNote = note?.deletedAt === null;

  function getDueText(): string | null {
    if (isDone || task.dueAt === null) return null;
    const isDayImplied = !isInNote && isSameDay(task.dueAt, todayStartMs);
    const date = isDayImplied ? formatTime(task.dueAt) : formatRelativeDateTime(task.dueAt);
    return isOverdue ? t('tasks.overdue', { date }) : date;
  }

  const dueText = getDueText();
  const label = [
    task.title,
    dueText,
    hasReminder && t(isReminderBlocked ? 'tasks.reminderBlocked' : 'tasks.reminderOn'),
    isRepeating && t(`tasks.repeats.${task.repeat}`),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={task.title}
        aria-checked={isDone}
        onPress={() => void setTaskDone(task.id, !isDone).catch(reportError)}
        style={styles.checkbox}
      >
        <CheckIndicator isChecked={isDone} isRound />
      </Touchable>
      {/* A sibling behind the content, because a screen reader cannot reach a button inside a button. */}
      <Touchable
        label={label.join(', ')}
        onPress={() => openTaskForm({ id: task.id })}
        onLongPress={onLongPress && (() => onLongPress(task))}
        style={styles.openTarget}
      >
        {({ pressed }) => pressed && <View style={styles.pressedOverlay} />}
      </Touchable>
      <View style={styles.content}>
        <View aria-hidden style={styles.inert}>
          <Text
            weight={isDone ? 'regular' : 'medium'}
            color={isDone ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={isDone && styles.struck}
          >
            {task.title}
          </Text>
        </View>
        {(dueText !== null || hasNote) && (
          <View style={styles.details}>
            {dueText !== null && (
              <View aria-hidden style={[styles.due, styles.inert]}>
                <Text variant="secondary" color={isOverdue ? 'danger' : 'textMuted'} style={styles.dueText}>
                  {dueText}
                </Text>
                {hasReminder && (
                  <Icon
                    icon={isReminderBlocked ? BellOff : Bell}
                    size={14}
                    color={isReminderBlocked ? 'warning' : 'textMuted'}
                  />
                )}
                {isRepeating && <Icon icon={Repeat} size={14} color="textMuted" />}
              </View>
            )}
            {hasNote && <NoteChip note={note} />}
          </View>
        )}
      </View>
    </View>
  );
});

type TaskRowProps = Omit<TaskRowContentProps, 'isOverdue' | 'todayStartMs'> & { currentTimeMs: number };

/** A change of `currentTimeMs` renders the content only when the task becomes overdue or the day changes. */
export function TaskRow({ currentTimeMs, ...props }: TaskRowProps) {
  return (
    <TaskRowContent
      {...props}
      isOverdue={isTaskOverdue(props.task, currentTimeMs)}
      todayStartMs={startOfDay(currentTimeMs).getTime()}
    />
  );
}

const CHECKBOX_WIDTH = 50;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 50 },
  openTarget: { position: 'absolute', top: 0, bottom: 0, start: CHECKBOX_WIDTH, end: 0 },
  pressedOverlay: { flex: 1, backgroundColor: 'rgba(128, 128, 128, 0.2)' },
  checkbox: { width: CHECKBOX_WIDTH, paddingTop: 13, paddingStart: 14 },
  content: { flex: 1, gap: 2, paddingVertical: 13, paddingEnd: spacing.lg, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  struck: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  due: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dueText: { flexShrink: 1 },
});
