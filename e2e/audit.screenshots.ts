import { test } from './app';

test('password health', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Passwords');
  await app.getText('3 passwords need attention').waitFor();
  await app.captureScreen('health-card');
  await app.pressControl(/^Password health/);
  await app.captureScreen('health');
  await app.pressControl('Etsy, Same as Spotify');
  await app.phone.getByRole('alert').waitFor();
  await app.captureScreen('health-form-verdict');
  await app.pressControl('Close');
  await app.pressControl('Back');

  await app.fillField('Search passwords', 'book club');
  await app.pressControl(/^Book club forum,/);
  await app.getText('Weak password').waitFor();
  await app.captureScreen('health-detail-verdict');
  await app.pressControl('Back');
  await app.fillField('Search passwords', 'passport');
  await app.pressControl(/^Passport,/);
  await app.getControl(/^Remind me/).waitFor();
  await app.captureScreen('health-remind-me');
});
