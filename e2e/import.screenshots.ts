import { MIXED_BITWARDEN_EXPORT, protectBitwardenExport } from '../test/fixtures/passwordExports';
import { test } from './app';

async function openImport(app) {
  await app.createVault();
  await app.openTab('Settings');
  await app.pressControl('Import from another app');
}

function chooseText(app, buttonName, name, text) {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
  return app.chooseFiles(() => app.pressControl(buttonName), file);
}

test('import of a protected export', async ({ app }) => {
  await openImport(app);
  await app.captureScreen('import-start');
  await app.pressControl('Bitwarden');
  await app.captureScreen('import-hint');
  await chooseText(app, 'I have the file', 'export_20270108.json', '{"items": [');
  await app.getText('This can’t be imported').waitFor();
  await app.captureScreen('import-refused');

  const protectedExport = protectBitwardenExport(MIXED_BITWARDEN_EXPORT, 'file password');
  await chooseText(app, 'Choose another file', 'export_20270108.json', protectedExport);
  await app.fillField('File password', 'file password');
  await app.captureScreen('import-password');
  await app.pressControl('Continue');
  await app.getText('Ready to import').waitFor();
  await app.captureScreen('import-preview');
  await app.pressControl(/^Passkeys/);
  await app.captureScreen('import-left-out');
});

test('import of a large table', async ({ app }) => {
  await openImport(app);
  const rows = Array.from(
    { length: 40_000 },
    (_, index) => `Site ${index};me@example.com;secret-${index};Blue`,
  );
  await chooseText(app, 'Choose file', 'logins.csv', ['Service;Login;Code word;Colour', ...rows].join('\n'));
  await app.pressControl(/^Code word/);
  await app.pressControl('Password', 'radio');
  await app.captureScreen('import-columns');
  await app.pressControl('Continue');
  await app.pressControl('Import 40,000 items');
  await app
    .getControl('Importing', 'progressbar')
    .getByText(/^[1-9]/)
    .waitFor();
  await app.captureScreen('import-progress');
  await app.getControl('Done').waitFor({ timeout: 90_000 });
  await app.captureScreen('import-done');
});
