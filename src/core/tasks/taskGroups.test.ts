import { createTask } from '../../../test/records';
import { setTimeZone } from '../../../test/timeZone';
import { compareTasks } from './task';
import { getNoteTasks, groupTasks } from './taskGroups';

const NOW = Date.parse('2027-01-10T12:00+01:00');
const getTitles = (tasks) => tasks.map(({ title }) => title);
const createDueTask = (title, due) => createTask({ title, dueAt: Date.parse(due) });

beforeEach(() => setTimeZone('Europe/Berlin'));

test('leads Today with overdue tasks and ends it at local midnight', () => {
  const tasks = [
    createDueTask('midnight', '2027-01-11T00:00+01:00'),
    createDueTask('tonight', '2027-01-10T23:59+01:00'),
    createDueTask('overdue', '2027-01-02T09:00+01:00'),
  ];
  const { today, upcoming } = groupTasks(tasks.sort(compareTasks), NOW);
  expect([getTitles(today), getTitles(upcoming)]).toEqual([['overdue', 'tonight'], ['midnight']]);
});

test('lists done tasks by completion time, most recent first', () => {
  const tasks = [createTask({ title: 'old', completedAt: 1 }), createTask({ title: 'new', completedAt: 2 })];
  expect(getTitles(groupTasks(tasks.sort(compareTasks), NOW).done)).toEqual(['new', 'old']);
});

test('lists the tasks of a note, open ones first and without trashed ones', () => {
  const tasks = [
    createTask({ title: 'done', noteId: 'a', completedAt: 1 }),
    createTask({ title: 'trashed', noteId: 'a', deletedAt: 1 }),
    createTask({ title: 'other note', noteId: 'b' }),
    createTask({ title: 'open', noteId: 'a' }),
  ];
  expect(getTitles(getNoteTasks(tasks.sort(compareTasks), 'a'))).toEqual(['open', 'done']);
});
