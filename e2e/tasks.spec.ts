import { expect, test } from './app';
import { addTaskWithReminder } from './tasks.driver';

const START_TIME = new Date('2027-03-10T10:00:00+01:00');

const getTray = (app) => app.controls.getByRole('group', { name: 'Notification tray' }).getByRole('button');
const getSchedule = (app) => app.controls.getByLabel('Scheduled notifications');

async function openTasksInNewVault(app) {
  await app.page.clock.setFixedTime(START_TIME);
  await app.createVault();
  await app.openTab('Tasks');
}

test('acceptance check 9: a reminder appears after 5 minutes in the background, and ticking cancels it', async ({
  app,
  page,
}) => {
  await openTasksInNewVault(app);
  await addTaskWithReminder(app, 'Call the bank');
  await addTaskWithReminder(app, 'Book the table');
  await expect(getSchedule(app)).toHaveText('2 scheduled');
  await app.pressControl('Book the table', 'checkbox');
  await expect(getSchedule(app)).toHaveText('1 scheduled');

  await app.pressDeviceControl('Send to background');
  await page.clock.setFixedTime(new Date('2027-03-10T10:04:59+01:00'));
  // The tray polls the stand-in, so an early delivery needs time to show.
  await page.waitForTimeout(500);
  await expect(getTray(app)).toHaveCount(0);
  await page.clock.setFixedTime(new Date('2027-03-10T10:05:00+01:00'));
  await expect(getTray(app)).toHaveText(['Task reminder: Call the bank']);
});

test('a tapped reminder opens its task after the overdue auto-lock', async ({ app }) => {
  await openTasksInNewVault(app);
  await addTaskWithReminder(app, 'Call the bank');
  await expect(getSchedule(app)).toHaveText('1 scheduled');
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await getTray(app).click();
  await app.unlockVault();
  await expect(app.getField('Title')).toHaveValue('Call the bank');
  await app.pressControl('Mark as done');
  await expect(app.getControl('Call the bank', 'checkbox')).toBeChecked();
});

test('a tapped reminder does not open a second form over the restored one', async ({ app }) => {
  await openTasksInNewVault(app);
  await addTaskWithReminder(app, 'Call the bank');
  await app.pressControl(/^Call the bank,/);
  await app.getField('Title').waitFor();
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await getTray(app).click();
  await app.unlockVault();
  await app.pressControl('Close');
  await expect(app.getControl('Call the bank', 'checkbox')).toBeVisible();
});

test('tasks regroup at midnight', async ({ app, page }) => {
  await openTasksInNewVault(app);
  await page.clock.setFixedTime(new Date('2027-03-10T23:59:59+01:00'));
  await app.pressControl('New task');
  await app.fillField('Title', 'Post the letter');
  await app.pressControl('Tomorrow');
  await app.pressControl('Save');
  await expect(app.getControl('Upcoming', 'heading')).toBeVisible();
  await page.clock.setFixedTime(new Date('2027-03-11T00:00:00+01:00'));
  await expect(app.getControl('Today', 'heading')).toBeVisible();
});

test.describe('in the sample vault', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadSampleVault();
    await app.openTab('Tasks');
  });

  test('a note adds and ticks its linked tasks', async ({ app }) => {
    await app.pressControl('Open note Lisbon in May');
    await app.pressControl('1 task');
    await app.fillField('New task', 'Pack the camera');
    await app.pressControl('Add task');
    await app.pressControl('Pack the camera', 'checkbox');
    await expect(app.getControl('Pack the camera', 'checkbox')).toBeChecked();
  });

  test('a title that was typed in a note becomes a task when the list closes', async ({ app }) => {
    await app.pressControl('Open note Lisbon in May');
    await app.pressControl('1 task');
    await app.fillField('New task', 'Pack the camera');
    await app.getControl('Dismiss').click({ position: { x: 20, y: 20 } });
    await expect(app.getControl('2 tasks')).toBeVisible();
  });

  test('the chip of a locked note leads to its gate', async ({ app }) => {
    await app.pressControl('Fix the bike light');
    await app.pressControl(/^Linked note/);
    await app.pressControl('Recovery codes', 'radio');
    await app.pressControl('Save');
    await app.pressControl('Open note Recovery codes');
    await expect(app.getField('Note password')).toBeVisible();
  });
});
