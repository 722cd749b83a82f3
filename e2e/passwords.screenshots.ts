import { test } from './app';

function dismissSheet(app) {
  return app.getControl('Dismiss').click({ position: { x: 20, y: 20 } });
}

test('passwords: list and details', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Passwords');
  await app.captureScreen('passwords-list');
  await app.pressControl(/^Everyday card/);
  await app.captureScreen('passwords-card');
  await app.pressControl('Back');

  await app.fillField('Search passwords', 'no such thing');
  await app.captureScreen('passwords-no-results');
  await app.fillField('Search passwords', 'passport');
  await app.pressControl(/^Passport/);
  await app.captureScreen('passwords-identity');
  await app.pressControl('Edit');
  await app.captureScreen('passwords-identity-form');
  await app.pressControl('Close');
  await app.pressControl('Back');

  await app.fillField('Search passwords', 'work@');
  await app.captureScreen('passwords-search');
  await app.getControl(/^GitHub/).click({ delay: 800 });
  await app.captureScreen('passwords-quick-menu');
  await dismissSheet(app);
  await app.pressControl(/^GitHub/);
  await app.pressControl('Show Password');
  await app.pressControl('Copy Password');
  await app.captureScreen('passwords-login');
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Return to app');
  await app.captureScreen('passwords-code-offer');
  await app.getText(/^Need the code/).waitFor({ state: 'hidden' });
  await app.pressControl(/^Password history/);
  await app.captureScreen('passwords-history');
  await dismissSheet(app);
  await app.pressControl('Edit');
  await app.captureScreen('passwords-login-form');
  await app.pressControl('Add a field');
  await app.pressControl(/^Hidden field/);
  await app.fillField('Field name', 'Recovery code');
  await app.fillField('Value', '7302-1184');
  await app.getControl('Add a field').scrollIntoViewIfNeeded();
  await app.captureScreen('passwords-custom-field');
});

test('passwords: empty state, generator and invalid input', async ({ app }) => {
  await app.createVault();
  await app.openTab('Passwords');
  await app.captureScreen('passwords-empty');
  await app.pressControl('Add item');
  await app.captureScreen('passwords-add-menu');
  await app.pressControl(/^Card/);
  await app.fillField('Card number', '4242 4242 4242 4241');
  await app.fillField('Expiry month', '13');
  await app.pressControl('Save');
  await app.captureScreen('passwords-card-invalid');
  await app.pressControl('Close');
  await app.pressControl('Discard');

  await app.pressControl('Add item');
  await app.pressControl(/^Login/);
  await app.captureScreen('passwords-new-login');
  await app.pressControl('Generate');
  await app.captureScreen('generator-password');
  for (const name of ['Uppercase', 'Lowercase', 'Digits', 'Symbols']) await app.pressControl(name, 'switch');
  await app.captureScreen('generator-no-characters');
  await app.pressControl('Passphrase', 'radio');
  await app.phone.getByTestId('generated-secret').waitFor();
  await app.captureScreen('generator-passphrase');
  await app.pressControl('Recently copied');
  await app.captureScreen('generator-history-empty');
  await dismissSheet(app);
  await app.pressControl('Copy');
  await app.getText(/^Passphrase copied/).waitFor();
  await app.getText(/^Passphrase copied/).waitFor({ state: 'hidden' });
  await app.pressControl('Recently copied');
  await app.captureScreen('generator-history');
});

test('passwords: a narrow phone', async ({ app, page }) => {
  await app.loadSampleVault();
  await page.addStyleTag({ content: '#phone { width: 320px !important; height: 640px !important; }' });
  await app.openTab('Passwords');
  await app.pressControl(/^Everyday card/);
  await app.captureScreen('passwords-narrow-card');
  await app.pressControl('Back');
  await app.pressControl('More');
  await app.pressControl('Generator');
  await app.captureScreen('generator-narrow');
});
