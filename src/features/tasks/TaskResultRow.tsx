import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskSummary } from '../../core/tasks/task';
import { ItemRow } from '../../ui/ItemRow';
import { IconTile } from '../../ui/Tile';
import { useFormatters } from '../shell/useFormatters';
import { openTaskForm } from './taskNavigation';

interface TaskResultRowProps {
  task: TaskSummary;
  renderText?: (text: string) => ReactNode;
}

/** A task among the results of the global search. */
export function TaskResultRow({ task, renderText }: TaskResultRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const isDone = task.completedAt !== null;
  const dueText = task.dueAt === null ? t('tasks.groups.noDate') : formatRelativeDateTime(task.dueAt);
  return (
    <ItemRow
      tile={<IconTile icon={CircleCheckBig} color={isDone ? 'neutral' : 'green'} />}
      title={task.title}
      subtitle={isDone ? t('tasks.groups.done') : dueText}
      renderText={renderText}
      onPress={() => openTaskForm({ id: task.id })}
    />
  );
}
