import { expect, test } from './app';
import {
  confirmMasterPassword,
  exportBackup,
  openBackup,
  openSetting,
  submitRestore,
  wipeVault,
} from './backup.driver';

const LOGIN_PASSWORD = 'tK7#vq2Rm!xW9pLd';

async function addNote(app, title) {
  await app.openTab('Notes');
  await app.pressControl('Create note');
  await app.fillField('Title', title);
  await app.getControl('Note text', 'textbox').click();
  await app.page.keyboard.type(`Text of ${title}`);
  await app.pressControl('Back');
  await app.getControl(new RegExp(`^${title}`)).waitFor();
}

async function addLogin(app) {
  await app.openTab('Passwords');
  await app.pressControl('Add item');
  await app.pressControl(/^Login/);
  await app.fillField('Title', 'Library');
  await app.fillField('Password', LOGIN_PASSWORD);
  await app.pressControl('Save');
  await app.getControl('Edit').waitFor();
  await app.pressControl('Back');
}

async function addAccount(app) {
  await app.openTab('Authenticator');
  await app.pressControl('Scan QR code');
  await app.pressControl('Enter manually');
  await app.fillField('Service', 'Example');
  await app.fillField('Setup key', 'JBSWY3DPEHPK3PXP');
  await app.pressControl('Save');
}

async function addTask(app) {
  await app.openTab('Tasks');
  await app.pressControl('New task');
  await app.fillField('Title', 'Call the bank');
  await app.pressControl('Save');
}

async function expectNote(app, title) {
  await app.openTab('Notes');
  await app.pressControl(new RegExp(`^${title}`));
  await expect(app.getControl('Note text', 'textbox')).toHaveText(`Text of ${title}`);
  await app.pressControl('Back');
}

test('acceptance check 10: export, wipe and import with Replace bring all five records back', async ({
  app,
}) => {
  await app.createVault();
  await addNote(app, 'First note');
  await addNote(app, 'Second note');
  await addLogin(app);
  await addAccount(app);
  await addTask(app);
  const file = await exportBackup(app);

  await wipeVault(app);
  await app.createVault();
  await expect(app.getText('No notes yet')).toBeVisible();
  await openSetting(app, 'Import backup');
  await openBackup(app, file);
  await app.pressControl('Replace', 'radio');
  await app.pressControl('Replace my vault');
  await confirmMasterPassword(app);
  await app.pressControl('Replace');
  await expect(app.getText('Vault replaced')).toBeVisible();
  await app.pressControl('Done');

  await expectNote(app, 'First note');
  await expectNote(app, 'Second note');
  await app.openTab('Passwords');
  await app.pressControl('Copy password, Library');
  await expect(app.getClipboard()).toHaveText(LOGIN_PASSWORD);
  await app.openTab('Authenticator');
  await expect(app.getControl(/^Example/)).toBeVisible();
  await app.openTab('Tasks');
  await expect(app.getControl('Call the bank', 'checkbox')).toBeVisible();
});

test('acceptance check 11: a wrong backup password shows the error and changes nothing', async ({ app }) => {
  await app.createVault();
  const emptyVaultFile = await exportBackup(app);
  await addNote(app, 'Kept note');

  await openSetting(app, 'Import backup');
  await openBackup(app, emptyVaultFile, 'not the backup password');
  await expect(app.getText('Wrong password or damaged file')).toBeVisible();

  await app.restartApp();
  await app.unlockVault();
  await app.waitForVault();
  await expectNote(app, 'Kept note');
});

test('Restore from Setup brings back a photo and schedules the reminders', async ({ app }) => {
  const schedule = app.controls.getByLabel('Scheduled notifications');
  await app.loadSampleVault();
  const file = await exportBackup(app);
  await wipeVault(app);
  await expect(schedule).toHaveText('0 scheduled');

  await app.pressControl('Restore from a backup');
  await openBackup(app, file);
  await app.pressControl('Continue');
  await submitRestore(app);
  await app.waitForVault();

  await expect(schedule).toHaveText(/^[1-9]\d* scheduled$/);
  await app.pressControl(/^Lisbon in May/);
  await expect(app.getControl('Photo').locator('img')).toHaveAttribute('src', /^data:image/);
});
