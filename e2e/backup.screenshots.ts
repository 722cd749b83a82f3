import { test } from './app';
import {
  BACKUP_PASSWORD,
  confirmMasterPassword,
  enterNewBackupPassword,
  exportBackup,
  openBackup,
  openSetting,
  receiveBackup,
  submitRestore,
  wipeVault,
} from './backup.driver';

/** Slows the backup's encryption, so that its progress can be captured. */
function delaySegments(page, delayMs) {
  return page.evaluate((segmentDelayMs) => {
    const { subtle } = crypto;
    subtle.encrypt = async (algorithm, ...args) => {
      const isSegment = algorithm.additionalData?.length === 1;
      if (isSegment) await new Promise((resolve) => setTimeout(resolve, segmentDelayMs));
      return SubtleCrypto.prototype.encrypt.call(subtle, algorithm, ...args);
    };
  }, delayMs);
}

function deleteAttachmentFiles(page) {
  return page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction
      .objectStore('keyval')
      .delete(IDBKeyRange.bound('file:///attachments/', 'file:///attachments/~'));
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
}

test('export, check and import', async ({ app, page }) => {
  await app.loadSampleVault();
  await openSetting(app, 'Export backup');
  await app.captureScreen('backup-export-gate');
  await confirmMasterPassword(app);
  await app.getText('Protect your backup').waitFor();
  await app.captureScreen('backup-export-password');
  await enterNewBackupPassword(app);
  await app.captureScreen('backup-export-own-password');
  await delaySegments(page, 5000);
  const file = await receiveBackup(app, async () => {
    await app.pressControl('Make backup');
    await app.getText(/ of .*B$/).waitFor();
    await app.captureScreen('backup-export-progress');
  });
  await app.getControl('Done').waitFor();
  await app.captureScreen('backup-export-done');
  await app.pressControl('Done');
  await app.getText('Exported today').scrollIntoViewIfNeeded();
  await app.captureScreen('backup-card');

  await app.pressControl('Check a backup');
  await openBackup(app, file);
  await app.getText('This backup is good').waitFor();
  await app.captureScreen('backup-check-done');
  await app.pressControl('Done');

  await app.pressControl('Import backup');
  await app.captureScreen('backup-import-intro');
  const textFile = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') };
  await app.chooseFiles(() => app.pressControl('Choose a backup file'), textFile);
  await app.getText('This isn’t a backup file').waitFor();
  await app.captureScreen('backup-import-refused');
  await openBackup(app, file, 'wrong password');
  await app.getText('Wrong password or damaged file').waitFor();
  await app.captureScreen('backup-import-wrong-password');
  await app.fillField('Backup password', BACKUP_PASSWORD);
  await app.pressControl('Open backup');
  await app.getText('In this backup').waitFor();
  await app.captureScreen('backup-import-overview');
  await app.pressControl('Replace', 'radio');
  await app.pressControl('Replace my vault');
  await confirmMasterPassword(app);
  await app.getText('Replace your vault?').waitFor();
  await app.captureScreen('backup-import-confirm');
  await app.pressControl('Replace');
  await app.getText('Vault replaced').waitFor();
  await app.captureScreen('backup-import-done');
});

test('restore and merge', async ({ app }) => {
  await app.loadSampleVault();
  const olderFile = await exportBackup(app);
  await app.openTab('Passwords');
  await app.pressControl('GitHub, work@example.com');
  await app.pressControl('Edit');
  await app.fillField('Password', 'a changed password');
  await app.pressControl('Save');
  await app.pressControl('Back');
  const newerFile = await exportBackup(app);

  await wipeVault(app);
  await app.pressControl('Restore from a backup');
  await app.captureScreen('backup-restore-intro');
  await openBackup(app, olderFile);
  await app.pressControl('Continue');
  await app.captureScreen('backup-restore-password');
  await submitRestore(app);
  await app.waitForVault();

  await openSetting(app, 'Import backup');
  await openBackup(app, newerFile);
  await app.pressControl('Merge into my vault');
  await app.getText('Some items will change').waitFor();
  await app.captureScreen('backup-merge-review');
});

test('reminder and automatic backups', async ({ app, page }) => {
  await app.loadSampleVault();
  await page.waitForTimeout(4000);
  await app.pressControl('Lock vault');
  await app.pressDeviceControl('Skip 15 days');
  await app.pressDeviceControl('Skip 15 days');
  await app.unlockVault();
  await app.getText(/no backup for 30 days/).waitFor();
  await app.openTab('Settings');
  await app.captureScreen('backup-overdue');

  await app.pressControl('Automatic backups, Off');
  await app.captureScreen('backup-automatic-off');
  await app.pressControl('Choose a folder');
  await confirmMasterPassword(app);
  await app.pressControl('Turn on');
  await app.getText('Backup saved').waitFor();
  await app.captureScreen('backup-automatic-on');
});

test('damaged files and a failed automatic backup', async ({ app, page }) => {
  await app.loadSampleVault();
  await deleteAttachmentFiles(page);
  await openSetting(app, 'Export backup');
  await confirmMasterPassword(app);
  await app.pressControl('Make backup');
  await app.getText('Left out because of damage').waitFor();
  await app.captureScreen('backup-export-incomplete');
  await app.pressControl('Close');

  await app.pressControl('Automatic backups, Off');
  await app.pressControl('Choose a folder');
  await confirmMasterPassword(app);
  await app.pressControl('Turn on');
  await app.getText('Left out because of damage').waitFor();
  await app.captureScreen('backup-automatic-incomplete');
  await app.controls.getByLabel('Disk full').check();
  await app.pressControl('Back up now');
  await app.getText(/^Your earlier backups are untouched/).waitFor();
  await app.captureScreen('backup-automatic-failed');
});
