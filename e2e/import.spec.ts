import { MIXED_BITWARDEN_EXPORT } from '../test/fixtures/passwordExports';
import { expect, test } from './app';

async function chooseExport(app) {
  await app.pressControl('Import from another app');
  const file = {
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(MIXED_BITWARDEN_EXPORT),
  };
  await app.chooseFiles(() => app.pressControl('Choose file'), file);
}

test.beforeEach(async ({ app }) => {
  await app.createVault();
  await app.openTab('Settings');
  await chooseExport(app);
  await app.pressControl('Import 6 items');
  await app.getText('6 items imported').waitFor();
  await app.pressControl('Done');
});

test('shows imported logins under their source folder after a restart', async ({ app }) => {
  await app.restartApp();
  await app.unlockVault();
  await app.waitForVault();
  await app.openTab('Passwords');
  await expect(app.getControl('Hobbies', 'heading')).toBeVisible();
  await expect(app.getText('Library')).toBeVisible();
});

test('finds nothing new in a file that was already imported', async ({ app }) => {
  await chooseExport(app);
  await expect(app.getText('There is nothing new to import.')).toBeVisible();
});
