import { MASTER_PASSWORD, test } from './app';

test('setup and unlock', async ({ app, page }) => {
  await page.goto('/');
  await app.getText('Create your vault').waitFor();
  await app.captureScreen('setup-empty');
  await app.fillField('Master password', 'short');
  await app.pressControl('Create vault');
  await app.captureScreen('setup-invalid');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.fillField('Repeat master password', MASTER_PASSWORD);
  await app.pressControl('Unlock with fingerprint', 'switch');
  await app.pressControl(/nobody can recover/, 'checkbox');
  await app.getText('Strong').waitFor();
  await app.captureScreen('setup-filled');
  await app.pressControl('Create vault');
  await app.waitForVault();

  await app.pressControl('Lock vault');
  await app.getControl('Use fingerprint').waitFor();
  await app.captureScreen('unlock');
  await app.pressDeviceControl('Skip 15 days');
  await app.pressControl('Use fingerprint');
  await app.getText('Still know your password?').waitFor();
  await app.captureScreen('unlock-password-reminder');
  await app.getControl('Dismiss').click({ position: { x: 20, y: 20 } });

  await app.pressControl('Lock vault');
  await app.pressDeviceControl('Enrol a new fingerprint');
  await app.pressControl('Use fingerprint');
  await app.captureScreen('unlock-new-fingerprint');
  await app.unlockVault();
  await app.getControl('Turn on').waitFor();
  await app.captureScreen('unlock-enable-again');
  await app.pressControl('Not now');

  await app.pressControl('Lock vault');
  for (let attemptNumber = 1; attemptNumber < 5; attemptNumber += 1) {
    await app.unlockVault(`wrong password ${attemptNumber}`);
    await app.getText('Wrong password').waitFor();
  }
  await app.captureScreen('unlock-wrong-password');
  await app.unlockVault('wrong password 5');
  await app.getText('Too many attempts').waitFor();
  await app.captureScreen('unlock-lockout');
});
