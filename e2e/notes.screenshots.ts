import { test } from './app';

const dismissSheet = (app) => app.getControl('Dismiss').click({ position: { x: 20, y: 20 } });

test('notes list', async ({ app }) => {
  await app.loadSampleVault();
  await app.getControl(/^Lisbon in May/).waitFor();
  await app.captureScreen('notes-list');
  await app.fillField('Search notes', 'lisbon');
  await app.captureScreen('notes-search');
  await app.pressControl('Clear search');
  await app.getControl(/^Lease renewal/).click({ delay: 700 });
  await app.pressControl(/^Recovery codes/, 'checkbox');
  await app.captureScreen('notes-selection');
  await app.pressControl('Move to folder');
  await app.captureScreen('notes-move');
  await dismissSheet(app);
  await app.pressControl('Close');
  await app.pressControl('Filter by colour');
  await app.captureScreen('notes-color-filter');
  await app.pressControl('Red', 'radio');
  await app.captureScreen('notes-filtered-empty');
});

test('note editor', async ({ app, page }) => {
  await app.loadSampleVault();
  await app.pressControl(/^Lisbon in May/);
  await app.getControl('Note text', 'textbox').getByText('Walking shoes').last().click();
  await app.captureScreen('note-editor');
  await app.pressControl('Photo');
  await app.captureScreen('note-photo');
  await app.pressControl('Close');
  await app.pressControl(/^\d+ tasks?$/);
  await app.captureScreen('note-tasks');
  await dismissSheet(app);
  await app.pressControl('Add photo or video');
  await app.captureScreen('note-attach');
  await dismissSheet(app);

  await app.controls.getByLabel('Disk full').check();
  await app.getControl('Note text', 'textbox').getByText('Tile museum').click();
  await page.keyboard.type(' at ten');
  await app.getText('Not saved').waitFor();
  await app.captureScreen('note-save-failed');
  await app.pressControl('Back');
  await app.captureScreen('note-leave-unsaved');
  await app.pressControl('Keep editing');
  await app.controls.getByLabel('Disk full').uncheck();
  await app.getText('Saved').waitFor();

  await app.pressControl('More');
  await app.captureScreen('note-menu');
  await app.pressControl('Version history');
  await app.captureScreen('note-versions');
  await app.pressControl(/^Today, /);
  await app.captureScreen('note-version-preview');
  await dismissSheet(app);
  await app.pressControl('More');
  await app.pressControl('Lock note');
  await app.captureScreen('note-lock-choice');
  await app.pressControl(/^Use a note password/);
  await app.captureScreen('note-lock-password');
});

test('note gates', async ({ app }) => {
  await app.loadSampleVault();
  await app.pressControl(/^Recovery codes/);
  await app.fillField('Note password', 'not the password');
  await app.pressControl('Open note');
  await app.getText('Wrong password').waitFor();
  await app.captureScreen('note-gate-password');
  await app.fillField('Note password', 'abc12345');
  await app.pressControl('Open note');
  await app.pressControl('Locked');
  await app.pressControl('Change lock');
  await app.pressControl(/^Use fingerprint/);
  await app.fillField('Master password', 'correct horse battery');
  await app.pressControl('Continue');
  await app.getText('Note locked').waitFor();
  await app.captureScreen('note-locked');
  await app.pressControl('Back');
  await app.controls.getByLabel('Prompt result').selectOption('cancelled');
  await app.pressControl(/^Recovery codes/);
  await app.captureScreen('note-gate-fingerprint');
});

test('no notes', async ({ app }) => {
  await app.createVault();
  await app.captureScreen('notes-empty');
  await app.pressControl('Create note');
  await app.getControl('Note text', 'textbox').waitFor();
  await app.captureScreen('note-new');
});
