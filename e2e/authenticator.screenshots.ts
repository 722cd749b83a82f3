import { createTransferLink } from '../test/transferLinks';
import { MASTER_PASSWORD, test } from './app';
import { dragHandle, holdUpQrCode, openScanner } from './authenticator.driver';

const PERIOD_START_MS = Date.UTC(2030, 0, 1, 8, 41);

async function submitMasterPassword(app) {
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.pressControl('Continue');
}

test('adding accounts', async ({ app }) => {
  await app.createVault();
  await app.openTab('Authenticator');
  await app.captureScreen('codes-empty');
  await openScanner(app);
  await app.captureScreen('codes-scan');
  await holdUpQrCode(app, createTransferLink([{ issuer: 'Reddit', name: 'coastwalks' }], { partCount: 3 }));
  await app.getText('1 of 3 scanned').waitFor();
  const accounts = [
    { issuer: 'Figma', name: 'work@example.com' },
    { issuer: 'Office VPN', name: 'me', type: 1 },
  ];
  await holdUpQrCode(app, createTransferLink(accounts, { partIndex: 2, partCount: 3 }));
  await app.getText('2 of 3 scanned').waitFor();
  await holdUpQrCode(app, 'https://example.com');
  await app.captureScreen('codes-scan-progress');
  await app.pressControl('Review what’s scanned');
  await app.captureScreen('codes-transfer');
  await app.pressControl('Add 2 accounts');
  await app.getText('2 accounts added').waitFor();
  await app.getText('2 accounts added').waitFor({ state: 'hidden' });

  await app.pressControl('Scan QR code');
  await holdUpQrCode(app, 'otpauth://totp/Reddit:coastwalks?secret=ORZGC3TTMZSXELJR');
  await app.getText('Already in your vault').waitFor();
  await app.captureScreen('codes-confirm');
  await app.pressControl('Close');
  await app.pressControl('Discard');

  await app.controls.getByLabel('Camera denied').check();
  await app.pressControl('Scan QR code');
  await app.captureScreen('codes-camera-denied');
  await app.pressControl('Enter manually');
  await app.fillField('Setup key', 'short');
  await app.pressControl(/^Code settings/);
  await app.pressControl('Save');
  await app.captureScreen('codes-manual-invalid');
});

test('using accounts', async ({ app, page }) => {
  await page.clock.setFixedTime(PERIOD_START_MS + 9000);
  await app.loadSampleVault();
  await app.openTab('Authenticator');
  await app.captureScreen('codes');
  await page.clock.setFixedTime(PERIOD_START_MS + 56_000);
  await app.getText('4').first().waitFor();
  await app.captureScreen('codes-expiring');
  await page.clock.setFixedTime(PERIOD_START_MS + 69_000);

  await app.pressControl('More');
  await app.pressControl('Edit and reorder');
  await dragHandle(app, 0, 3);
  await app.captureScreen('codes-reorder');
  await page.mouse.up();
  await app.pressControl('Home router, admin');
  await app.captureScreen('codes-account-menu');
  await app.pressControl('Edit');
  await app.captureScreen('codes-edit');
  await app.pressControl('Show QR code');
  await submitMasterPassword(app);
  await app.getControl('Done').waitFor();
  await app.captureScreen('codes-qr');
});

test('linked and locked codes', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Settings');
  await app.pressControl('Lock codes', 'switch');
  await submitMasterPassword(app);
  await app.openTab('Authenticator');
  await app.captureScreen('codes-locked');

  await app.openTab('Passwords');
  await app.fillField('Search passwords', 'GitHub');
  await app.pressControl(/^GitHub/);
  await app.captureScreen('codes-linked-locked');
  await app.pressControl('Show code');
  await submitMasterPassword(app);
  await app.getControl('Copy code').waitFor();
  await app.captureScreen('codes-linked');
  await app.pressControl('Edit');
  await app.pressControl(/^One-time code/);
  await submitMasterPassword(app);
  await app.getControl('Unlink').waitFor();
  await app.captureScreen('codes-link-picker');
});
