import { test } from './app';

const dismissSheet = (app) => app.getControl('Dismiss').click({ position: { x: 20, y: 20 } });

test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2027-01-10T09:41:00+01:00')));

test('tasks', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Tasks');
  await app.captureScreen('tasks-list');
  await app.getControl(/^Call about the lease,/).click({ position: { x: 40, y: 24 } });
  await app.getField('Title').waitFor();
  await app.captureScreen('tasks-form');
  await app.pressControl(/^Due/);
  await app.captureScreen('tasks-due');
  await dismissSheet(app);
  await app.pressControl(/^Reminder/);
  await app.captureScreen('tasks-reminder');
  await dismissSheet(app);
  await app.pressControl(/^Linked note/);
  await app.captureScreen('tasks-linked-note');
  await dismissSheet(app);
  await app.pressControl('Close');

  await app.pressControl('Open note Lisbon in May');
  await app.pressControl('1 task');
  await app.captureScreen('tasks-in-note');
  await dismissSheet(app);
  await app.pressControl('Back');

  await app.controls.getByLabel('Notification permission').selectOption('denied');
  await app.pressControl('Water the plants', 'checkbox');
  await app.captureScreen('tasks-denied');
});

test('tasks without content', async ({ app }) => {
  await app.createVault();
  await app.openTab('Tasks');
  await app.captureScreen('tasks-empty');
  await app.controls.getByLabel('Notification permission').selectOption('inexact');
  await app.pressControl('New task');
  await app.pressControl(/^Reminder/);
  await app.pressControl('1 hour before', 'radio');
  await app.pressControl('Save');
  await app.captureScreen('tasks-form-invalid');
});
