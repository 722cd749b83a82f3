import { test } from './app';
import { damageRecords, executeSql } from './database.driver';

for (const [name, sql, title] of [
  ['newer-format', "UPDATE vault_meta SET value = '99' WHERE name = 'formatVersion'", 'Update Secure Notes'],
  ['unreadable', "DELETE FROM vault_meta WHERE name = 'passwordSlot'", 'The vault can’t be read'],
]) {
  test(`${name} vault`, async ({ app, page }) => {
    await app.createVault();
    await executeSql(page, sql);
    await app.restartApp();
    await app.getText(title).waitFor();
    await app.captureScreen(`failure-${name}`);
  });
}

test('damaged item', async ({ app, page }) => {
  await app.loadSampleVault();
  await app.restartApp();
  await damageRecords(page, ['sample-entry-figma']);
  await app.restartApp();
  await app.unlockVault();
  await app.openTab('Passwords');
  await app.pressControl(/^Figma,/);
  await app.getText('This item is damaged').waitFor();
  await app.captureScreen('failure-damaged-item');
});

test('failed save', async ({ app }) => {
  await app.createVault();
  await app.openTab('Tasks');
  await app.pressControl('New task');
  await app.fillField('Title', 'Call the bank');
  await app.controls.getByLabel('Disk full').check();
  await app.pressControl('Save');
  await app.getText(/nothing was lost/).waitFor();
  await app.captureScreen('failure-save');
  await app.pressControl('Close');
  await app.getControl('Keep editing').waitFor();
  await app.captureScreen('failure-discard');
});
