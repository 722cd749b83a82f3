import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterByTerms, parseSearchTerms } from '../../core/search/searchText';
import { findNextReminder } from '../../core/tasks/reminderPlan';
import { type TaskSummary, taskType } from '../../core/tasks/task';
import { groupTasks, TASK_GROUPS } from '../../core/tasks/taskGroups';
import { Button } from '../../ui/Button';
import { showMenu } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SectionedList } from '../../ui/SectionedList';
import { spacing } from '../../ui/tokens';
import { NoSearchResults, WidenSearchRow } from '../search/WidenSearch';
import { TabHeader } from '../shell/headers';
import { useErrorReporter } from '../shell/useAction';
import { useMoveToTrash } from '../shell/useMoveToTrash';
import { useActiveSummaries } from '../shell/vaultHooks';
import { ReminderBanner } from './ReminderBanner';
import { openTaskForm } from './taskNavigation';
import { TaskRow } from './TaskRow';
import { useCurrentMinute } from './useCurrentMinute';
import { useReminderProblem } from './useReminderProblem';

function TaskList({ tasks }: { tasks: readonly TaskSummary[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const currentTimeMs = useCurrentMinute();
  const moveToTrash = useMoveToTrash('task');
  const reportError = useErrorReporter();
  const reminderProblem = useReminderProblem();
  const hasBlockedReminder = reminderProblem && tasks.some((task) => findNextReminder(task, currentTimeMs));

  const sections = useMemo(() => {
    const groups = groupTasks(filterByTerms(tasks, parseSearchTerms(deferredQuery)), currentTimeMs);
    return TASK_GROUPS.map((key) => ({ key, title: t(`tasks.groups.${key}`), items: groups[key] }));
  }, [tasks, deferredQuery, currentTimeMs, t]);

  const showTaskMenu = useCallback(
    ({ id, title }: TaskSummary) =>
      showMenu({
        title,
        actions: [
          { title: t('common.edit'), icon: Pencil, onPress: () => openTaskForm({ id }) },
          {
            title: t('common.moveToTrash'),
            icon: Trash,
            isDestructive: true,
            onPress: () => moveToTrash([id]).catch(reportError),
          },
        ],
      }),
    [t, moveToTrash, reportError],
  );

  const header = (
    <>
      <WidenSearchRow query={deferredQuery} />
      {hasBlockedReminder && (
        <View style={styles.banner}>
          <ReminderBanner problem={reminderProblem} />
        </View>
      )}
    </>
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('tasks.search')} value={query} onChangeText={setQuery} />
      </View>
      {sections.some(({ items }) => items.length > 0) ? (
        <SectionedList
          scrollResetKey={deferredQuery}
          sections={sections}
          dividerInset="icon"
          header={header}
          renderItem={(task) => (
            <TaskRow task={task} currentTimeMs={currentTimeMs} onLongPress={showTaskMenu} />
          )}
        />
      ) : (
        <NoSearchResults query={query} />
      )}
      <FloatingButton icon={Plus} label={t('tasks.newTask')} onPress={openTaskForm} />
    </>
  );
}

export function TasksScreen() {
  const { t } = useTranslation();
  const tasks = useActiveSummaries(taskType);
  const moveToTrash = useMoveToTrash('task');
  const reportError = useErrorReporter();

  function showListMenu() {
    const doneIds = tasks.filter((task) => task.completedAt !== null).map(({ id }) => id);
    showMenu({
      actions: [
        doneIds.length > 0 && {
          title: t('tasks.clearDone'),
          icon: CheckCheck,
          onPress: () => moveToTrash(doneIds).catch(reportError),
        },
        { title: t('common.trash'), icon: Trash, onPress: () => router.push('/trash?kind=task') },
      ],
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common.tabs.tasks')}>
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={showListMenu} />
        </TabHeader>
      }
    >
      {tasks.length > 0 ? (
        <TaskList tasks={tasks} />
      ) : (
        <EmptyState
          icon={CircleCheckBig}
          sideIcons={[Bell, Calendar]}
          title={t('tasks.emptyTitle')}
          message={t('tasks.emptyMessage')}
        >
          <Button icon={Plus} label={t('tasks.newTask')} onPress={openTaskForm} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  banner: { marginBottom: spacing.md },
});
