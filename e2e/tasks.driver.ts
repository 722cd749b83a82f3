import { expect } from './app';

/** Adds a task that is due at 10:10, with a reminder 5 minutes before. */
export async function addTaskWithReminder(app, title) {
  await app.pressControl('New task');
  await app.fillField('Title', title);
  await app.pressControl(/^Due/);
  await app.fillField('Time', '10:10');
  await app.pressControl('Done');
  await app.pressControl(/^Reminder/);
  await app.pressControl('5 min before', 'radio');
  await app.pressControl('Save');
  await expect(app.getControl(title, 'checkbox')).toBeVisible();
}
