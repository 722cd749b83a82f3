import { TOTP } from 'otpauth';

import { expect, MASTER_PASSWORD, test } from './app';
import { createQrImage, dragHandle, holdUpQrCode, openScanner } from './authenticator.driver';

const SECRET = 'JBSWY3DPEHPK3PXP';
const LINK = `otpauth://totp/Example:me@example.com?secret=${SECRET}&issuer=Example&period=30&digits=6`;
const PERIOD_START_MS = Date.UTC(2030, 0, 1);

function getReferenceCode(elapsedMs) {
  return new TOTP({ secret: SECRET, period: 30, digits: 6 }).generate({
    timestamp: PERIOD_START_MS + elapsedMs,
  });
}

function getCodeText(app, elapsedMs) {
  return app.getText(getReferenceCode(elapsedMs).replace(/^.../, '$& '));
}

test('acceptance check 5: a scanned code matches a reference TOTP and refreshes when the ring completes', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(PERIOD_START_MS + 9000);
  await app.createVault();
  await openScanner(app);
  await holdUpQrCode(app, LINK);
  await expect(app.getField('Service')).toHaveValue('Example');
  await expect(getCodeText(app, 0)).toBeVisible();
  await app.pressControl('Save');

  await expect(app.getText('Add account')).toHaveCount(0);
  await expect(getCodeText(app, 0)).toBeVisible();
  await expect(app.getText('21')).toBeVisible();

  await page.clock.setFixedTime(PERIOD_START_MS + 29_000);
  await expect(app.getText('1')).toBeVisible();
  await expect(getCodeText(app, 0)).toBeVisible();

  await page.clock.setFixedTime(PERIOD_START_MS + 30_000);
  await expect(app.getText('30')).toBeVisible();
  await expect(getCodeText(app, 30_000)).toBeVisible();
  await expect(getCodeText(app, 0)).toHaveCount(0);
});

test('acceptance check 6: with the camera denied, "Enter manually" adds an account', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(PERIOD_START_MS);
  await app.createVault();
  await app.controls.getByLabel('Camera denied').check();
  await openScanner(app);
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getControl('Open settings')).toBeVisible();

  await app.pressControl('Enter manually');
  await app.fillField('Service', 'Example');
  await app.fillField('Setup key', 'jbsw y3dp ehpk 3pxp');
  await app.pressControl('Save');
  await expect(app.getText('Add account')).toHaveCount(0);
  await app.pressControl(/^Example/);
  await expect(app.getClipboard()).toHaveText(getReferenceCode(0));
});

test('a screenshot opens the confirm form', async ({ app }) => {
  await app.createVault();
  await openScanner(app);
  await app.chooseFiles(() => app.pressControl('Choose a screenshot'), createQrImage(LINK));
  await expect(app.getField('Account name')).toHaveValue('me@example.com');
});

test('the QR code of an account scans as that account', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Authenticator');
  await app.getControl(/^GitHub/).click({ delay: 800 });
  await app.pressControl('Show QR code');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.pressControl('Continue');
  const buffer = await app.getControl('QR code of this account', 'img').screenshot();
  await app.pressControl('Done');

  await app.pressControl('Scan QR code');
  await app.chooseFiles(() => app.pressControl('Choose a screenshot'), {
    name: 'code.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(app.getText('You get the same codes from “GitHub, work@example.com”.')).toBeVisible();
});

test('dragging a handle reorders the accounts', async ({ app, page }) => {
  await app.loadSampleVault();
  await app.openTab('Authenticator');
  await app.pressControl('More');
  await app.pressControl('Edit and reorder');
  await dragHandle(app, 0, 2);
  await page.mouse.up();

  const getRowTop = async (name) => (await app.getControl(name).boundingBox()).y;
  await expect
    .poll(async () => (await getRowTop('GitHub, work@example.com')) - (await getRowTop('Home router, admin')))
    .toBeGreaterThan(0);
});
