import { readFile } from 'node:fs/promises';

import { MASTER_PASSWORD } from './app';

export const BACKUP_PASSWORD = 'a separate backup password';

export async function openSetting(app, name) {
  await app.openTab('Settings');
  await app.pressControl(name);
}

export async function confirmMasterPassword(app, submitLabel = 'Continue') {
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.pressControl(submitLabel);
}

export async function enterNewBackupPassword(app) {
  await app.pressControl('Use my master password', 'switch');
  await app.fillField('Backup password', BACKUP_PASSWORD);
  await app.fillField('Repeat backup password', BACKUP_PASSWORD);
}

/** Resolves to the file that the share sheet receives after `startExport`. */
export async function receiveBackup(app, startExport) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), startExport()]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

export async function exportBackup(app) {
  await openSetting(app, 'Export backup');
  await confirmMasterPassword(app);
  await enterNewBackupPassword(app);
  const file = await receiveBackup(app, () => app.pressControl('Make backup'));
  await app.pressControl('Done');
  return file;
}

export async function openBackup(app, file, password = BACKUP_PASSWORD) {
  await app.chooseFiles(() => app.pressControl(/^Choose (a backup|another) file$/), file);
  await app.fillField('Backup password', password);
  await app.pressControl('Open backup');
}

export async function wipeVault(app) {
  await openSetting(app, 'Wipe vault');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressControl('Wipe vault');
  await confirmMasterPassword(app, 'Erase everything');
  await app.getText('Create your vault').waitFor();
}

export async function submitRestore(app) {
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.fillField('Repeat master password', MASTER_PASSWORD);
  await app.pressControl(/nobody can recover/, 'checkbox');
  await app.pressControl('Restore vault');
}
