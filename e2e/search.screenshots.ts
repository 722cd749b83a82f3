import { MASTER_PASSWORD, test } from './app';

test('global search', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Passwords');
  await app.fillField('Search passwords', 'lisbon');
  await app.pressControl('Search everything');
  await app.captureScreen('search-results');
  await app.fillField('Search everything', 'pa');
  await app.captureScreen('search-many-results');
  await app.fillField('Search everything', '');
  await app.captureScreen('search-empty');
  await app.pressControl('Cancel');

  await app.openTab('Settings');
  await app.pressControl('Lock codes', 'switch');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.pressControl('Continue');
  await app.openTab('Passwords');
  await app.pressControl('Search everything');
  await app.fillField('Search everything', 'github');
  await app.captureScreen('search-codes-locked');
  await app.fillField('Search everything', 'zeppelin');
  await app.captureScreen('search-no-results');
});
