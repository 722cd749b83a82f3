import { TOTP } from 'otpauth';

import { MIXED_BITWARDEN_EXPORT, OTP_SECRET } from '../test/fixtures/passwordExports';
import { createTransferLink, TRANSFER_SECRET } from '../test/transferLinks';
import { createAppDriver, expect, MASTER_PASSWORD, test } from './app';
import { holdUpQrCode } from './authenticator.driver';
import { confirmMasterPassword, exportBackup, openBackup, submitRestore } from './backup.driver';
import { addTaskWithReminder } from './tasks.driver';

const START_TIME = new Date('2027-03-10T10:00:00+01:00');
const REMINDER_TIME = new Date('2027-03-10T10:05:00+01:00');

const getNoteBody = (app) => app.getControl('Note text', 'textbox');
const computeCode = (secret, time) => new TOTP({ secret }).generate({ timestamp: time.getTime() });

async function setUpVault(app) {
  await app.page.goto('/');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.fillField('Repeat master password', MASTER_PASSWORD);
  await app.pressControl('Unlock with fingerprint', 'switch');
  await app.pressControl(/nobody can recover/, 'checkbox');
  await app.pressControl('Create vault');
  await app.waitForVault();
}

async function importFromBitwarden(app) {
  await app.openTab('Passwords');
  await app.pressControl('Import from another app');
  await app.pressControl('Bitwarden');
  const file = {
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(MIXED_BITWARDEN_EXPORT),
  };
  await app.chooseFiles(() => app.pressControl('I have the file'), file);
  await app.pressControl('Import 6 items');
  await expect(app.getText('Now delete the exported file')).toBeVisible();
  await app.pressControl('Done');
  await expect(app.getText('Library')).toBeVisible();
}

async function importFromGoogleAuthenticator(app) {
  await app.openTab('Settings');
  await app.pressControl('Import from another app');
  await app.pressControl('Google Authenticator');
  await app.pressControl('Scan QR code');
  await holdUpQrCode(app, createTransferLink([{ name: 'me@example.com', issuer: 'Webmail' }]));
  await app.pressControl('Add 1 account');
  await expect(app.getControl(/^Webmail/)).toBeVisible();
}

async function writeNoteWithPhoto(app) {
  await app.openTab('Notes');
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await app.page.screenshot() };
  await app.pressControl('Create note');
  await app.fillField('Title', 'Meter reading');
  await getNoteBody(app).click();
  await app.page.keyboard.type('Gas 48213');
  await app.pressControl('Add photo or video');
  await app.chooseFiles(() => app.pressControl('Choose from library'), [photo]);
  await app.getControl('Photo').waitFor();
  await app.pressControl('Back');
  await expect(app.getControl(/^Meter reading, Gas 48213/).locator('img')).toBeVisible();
}

async function lockImportedNote(app) {
  await app.pressControl(/^Build server, Public key: public\sPrivate key: •+,/);
  await getNoteBody(app).getByText('private', { exact: true }).click();
  await app.page.keyboard.press('End');
  await app.page.keyboard.type('2');
  await app.pressControl('Back');
  await app.pressControl(/^Build server, Public key: public\sPrivate key: •+,/);
  await app.pressControl('More');
  await app.pressControl('Lock note');
  await app.pressControl(/^Use fingerprint/);
  await app.getText('Note locked').waitFor();
  await app.pressControl('Back');
  await expect(app.getControl(/^Build server, Locked/)).toBeVisible();
}

async function copyPasswordAndCode(app, time) {
  await app.openTab('Passwords');
  await app.pressControl(/^Library/);
  await app.pressControl('Copy Password');
  await expect(app.getClipboard()).toHaveText('shelf-42');
  await app.pressControl('Copy code');
  await expect(app.getClipboard()).toHaveText(computeCode(OTP_SECRET, time));
}

async function receiveReminder(app) {
  await app.pressControl('Back');
  await app.openTab('Tasks');
  await addTaskWithReminder(app, 'Send the reading');
  await expect(app.controls.getByLabel('Scheduled notifications')).toHaveText('1 scheduled');

  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await app.pressDeviceControl('Task reminder: Send the reading');
  await app.pressControl('Mark as done');
  await expect(app.getControl('Send the reading', 'checkbox')).toBeChecked();
}

async function openLockedNoteWithMasterPassword(app) {
  await app.openTab('Notes');
  await app.pressControl(/^Build server, Locked/);
  await confirmMasterPassword(app, 'Open note');
  await expect(getNoteBody(app)).toContainText('Private key: private2');
  await app.pressControl('Back');
}

async function enrolNewFingerprint(app) {
  await app.pressControl('Lock vault');
  await app.pressDeviceControl('Enrol a new fingerprint');
  await app.pressControl('Use fingerprint');
  await expect(app.getText('Your password is needed')).toBeVisible();
  await app.unlockVault();
  await app.pressControl('Turn on');
  await openLockedNoteWithMasterPassword(app);

  await app.pressControl('Lock vault');
  await app.pressControl('Use fingerprint');
  await app.pressControl(/^Build server, Locked/);
  await expect(getNoteBody(app)).toContainText('Private key: private2');
}

async function restoreBackup(app, file) {
  await app.page.clock.setFixedTime(REMINDER_TIME);
  await app.page.goto('/');
  await app.pressControl('Restore from a backup');
  await openBackup(app, file);
  await app.pressControl('Continue');
  await submitRestore(app);
  await app.waitForVault();
}

async function expectRestoredItems(app) {
  await app.pressControl(/^Meter reading/);
  await expect(app.getControl('Photo').locator('img')).toHaveAttribute('src', /^data:image/);
  await app.pressControl('Back');
  await openLockedNoteWithMasterPassword(app);
  await app.openTab('Authenticator');
  await app.pressControl(/^Webmail/);
  await expect(app.getClipboard()).toHaveText(computeCode(TRANSFER_SECRET, REMINDER_TIME));
  await app.openTab('Tasks');
  await expect(app.getControl('Send the reading', 'checkbox')).toBeChecked();
  await copyPasswordAndCode(app, REMINDER_TIME);
}

/** Runs one step and saves the screen that it ends on to the test's output directory. */
function runStep(name, app, action) {
  return test.step(name, async () => {
    await action(app);
    await app.phone.screenshot({ path: test.info().outputPath(`${name}.png`) });
  });
}

test('a first week, from set-up to a new phone', async ({ app, page, browser }) => {
  test.slow();
  await page.clock.setFixedTime(START_TIME);
  await runStep('1 set up', app, setUpVault);
  await runStep('2 import from Bitwarden', app, importFromBitwarden);
  await runStep('3 import from Google Authenticator', app, importFromGoogleAuthenticator);
  await runStep('4 write a note with a photo', app, writeNoteWithPhoto);
  await runStep('5 lock an imported note', app, lockImportedNote);
  await runStep('6 sign in', app, () => copyPasswordAndCode(app, START_TIME));
  await runStep('7 receive a reminder', app, receiveReminder);
  await runStep('8 enrol a new fingerprint', app, enrolNewFingerprint);

  await app.pressControl('Back');
  const file = await exportBackup(app);
  const newContext = await browser.newContext();
  const newApp = createAppDriver(await newContext.newPage());
  await runStep('9 restore on a new phone', newApp, () => restoreBackup(newApp, file));
  await runStep('10 use the new phone', newApp, expectRestoredItems);
  await newContext.close();
});
