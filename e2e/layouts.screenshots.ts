import { readFileSync } from 'node:fs';

import { MASTER_PASSWORD, test } from './app';

const LONG_TITLE =
  'Donaudampfschifffahrtsgesellschaftskapitän and the rest of a title that is far too long for one line';

/** Looks a key such as `common.back` up in the locale file of `language`. */
function createTranslator(language) {
  const texts = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
  return (key) => key.split('.').reduce((node, name) => node[name], texts);
}

const pressRow = (app, title) => app.getText(title).first().click();

async function captureMainScreens(app, prefix, t) {
  const capture = (name) => app.captureScreen(`${prefix}-${name}`);
  await app.getControl(t('vault.setup.submit')).waitFor();
  await capture('setup');
  await app.pressDeviceControl('Load sample vault');
  await app.waitForVault();
  await capture('notes');
  await pressRow(app, 'Lisbon in May');
  await app.getControl(t('notes.formats.bold'), 'switch').waitFor();
  await capture('note');
  await app.pressControl(t('common.back'));

  await app.openTab(t('common.tabs.passwords'));
  await capture('passwords');
  await pressRow(app, 'GitHub');
  await app.getControl(t('common.edit')).waitFor();
  await capture('login');
  await app.pressControl(t('common.edit'));
  await capture('login-form');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('common.back'));
  await pressRow(app, t('audit.title'));
  await capture('health');
  await app.pressControl(t('common.back'));

  await app.openTab(t('common.tabs.authenticator'));
  await capture('codes');
  await app.openTab(t('common.tabs.tasks'));
  await capture('tasks');
  await app
    .getControl(/^Call about the lease/)
    .first()
    .click({ position: { x: 60, y: 12 } });
  await capture('task-form');
  await app.pressControl(t('common.close'));
  await app.openTab(t('common.tabs.settings'));
  await capture('settings');
  await app.pressControl(t('common.lockVault'));
  await app.fillField(t('vault.masterPassword'), MASTER_PASSWORD);
  await capture('unlock');
}

for (const [language, locale] of Object.entries({ en: 'en-GB', de: 'de-DE', ar: 'ar-EG', ja: 'ja-JP' })) {
  test.describe(locale, () => {
    test.use({ locale });
    test('main screens at 320 dp', async ({ app, page }) => {
      await page.goto('/');
      await page.addStyleTag({ content: '#phone { --phone-width: 320px; --phone-height: 680px }' });
      await captureMainScreens(app, `narrow-${language}`, createTranslator(language));
    });
  });
}

test('very long titles', async ({ app }) => {
  await app.createVault();
  await app.pressControl('Create note');
  await app.fillField('Title', LONG_TITLE);
  await app.captureScreen('long-note');
  await app.pressControl('Back');
  await app.captureScreen('long-notes');

  await app.openTab('Passwords');
  await app.pressControl('Add item');
  await app.pressControl(/^Login/);
  await app.fillField('Title', LONG_TITLE);
  await app.fillField('Username', LONG_TITLE);
  await app.fillField('Password', LONG_TITLE);
  await app.pressControl('Save');
  await app.pressControl('Show Password');
  await app.captureScreen('long-login');
  await app.pressControl('Back');
  await app.captureScreen('long-passwords');

  await app.openTab('Authenticator');
  await app.pressControl('Scan QR code');
  await app.pressControl('Enter manually');
  await app.fillField('Service', LONG_TITLE);
  await app.fillField('Account name', LONG_TITLE);
  await app.fillField('Setup key', 'JBSWY3DPEHPK3PXP');
  await app.pressControl('Save');
  await app.phone.getByRole('tablist').waitFor();
  await app.captureScreen('long-codes');

  await app.openTab('Tasks');
  await app.pressControl(/^(Add|New) task$/);
  await app.fillField('Title', LONG_TITLE);
  await app.pressControl('Save');
  await app.phone.getByRole('tablist').waitFor();
  await app.captureScreen('long-tasks');
});
