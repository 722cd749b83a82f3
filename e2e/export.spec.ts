import { readFile } from 'node:fs/promises';

import { expect, MASTER_PASSWORD, test } from './app';

test('exports the passwords of the sample vault as Bitwarden JSON', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Settings');
  await app.pressControl('Export to another app');
  await app.pressControl('Continue');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.pressControl('Export');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressControl('Save or share file'),
  ]);
  const { items } = JSON.parse(await readFile(await download.path(), 'utf8'));
  await expect(app.getText(`${items.length} items`)).toBeVisible();
  expect(items.find(({ name }) => name === 'GitHub').login.totp).toMatch(/^otpauth:\/\/totp\/GitHub/);
});
