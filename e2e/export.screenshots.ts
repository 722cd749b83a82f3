import { MASTER_PASSWORD, test } from './app';

async function openExport(app) {
  await app.openTab('Settings');
  await app.pressControl('Export to another app');
}

test('export', async ({ app }) => {
  await app.loadSampleVault();
  await openExport(app);
  await app.captureScreen('export-choice');
  await app.pressControl('Notes', 'radio');
  await app.pressControl('Continue');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.captureScreen('export-password');

  // The sample vault exports too quickly to see the progress, so the exporter's code is held back.
  let releaseRequests;
  const isReleased = new Promise((resolve) => (releaseRequests = resolve));
  await app.page.route('**/markdownExport*', (route) => isReleased.then(() => route.fallback()));
  await app.pressControl('Export');
  await app.getText('Making your file').waitFor();
  await app.captureScreen('export-progress');
  releaseRequests();
  await app.getText('Your file is ready').waitFor();
  await app.captureScreen('export-result');
});

test('export of an empty vault', async ({ app }) => {
  await app.createVault();
  await openExport(app);
  await app.captureScreen('export-empty');
});
