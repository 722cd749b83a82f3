import { MASTER_PASSWORD, test } from './app';
import { dragHandle } from './authenticator.driver';
import { damageRecords } from './database.driver';

function dismissSheet(app) {
  return app
    .getControl('Dismiss')
    .last()
    .click({ position: { x: 20, y: 10 } });
}

async function openSettings(app) {
  await app.loadSampleVault();
  await app.openTab('Settings');
}

test('settings', async ({ app }) => {
  await openSettings(app);
  await app.captureScreen('settings');
  await app.pressControl(/^Auto-lock/);
  await app.captureScreen('settings-auto-lock');
  await dismissSheet(app);
  await app.pressControl(/^Language/);
  await app.captureScreen('settings-language');
  await dismissSheet(app);

  await app.pressControl('Change master password');
  await app.fillField('New master password', 'seven lanterns over water');
  await app.fillField('Repeat new master password', 'seven lanterns over water');
  await app.captureScreen('settings-password');
  await app.pressControl('Continue');
  await app.captureScreen('settings-password-current');
  await dismissSheet(app);
  await app.pressControl('Close');

  await app.pressControl('Check vault');
  await app.getText('No damage found').waitFor();
  await app.captureScreen('settings-check');
  await app.pressControl('Done');

  await app.pressControl('About');
  await app.captureScreen('settings-about');
  await app.pressControl('Open-source licences');
  await app.captureScreen('settings-licences');
  await app.pressControl(/^@babel\/runtime/);
  await app.captureScreen('settings-licence-text');
  await dismissSheet(app);
  await app.pressControl('Back');
  await app.captureScreen('settings-credits');
  await app.pressControl('Back');

  await app.getControl('Wipe vault').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-end');
  await app.pressControl('Wipe vault');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.captureScreen('settings-wipe');
});

test('categories and folders', async ({ app }) => {
  await app.createVault();
  await app.openTab('Settings');
  await app.pressControl('Folders');
  await app.captureScreen('folders-empty');
  await app.pressControl('New folder');
  await app.pressControl('Save');
  await app.captureScreen('folders-name-invalid');
  await dismissSheet(app);
  await app.pressControl('Back');

  await app.pressControl('Categories');
  await app.captureScreen('categories');
  await app.pressControl(/^Work/);
  await app.captureScreen('categories-menu');
  await app.pressControl('Change icon');
  await app.captureScreen('categories-icon');
  await app.pressControl('Server', 'radio');
  await dragHandle(app, 0, 2);
  await app.captureScreen('categories-reorder');
});

test('trash', async ({ app }) => {
  await openSettings(app);
  await app.openTab('Passwords');
  for (const name of [/^Figma,/, /^Instagram,/]) {
    await app.getControl(name).first().click({ delay: 800 });
    await app.pressControl('Move to trash');
    await app.getText('Moved to trash').waitFor();
    await app.pressDeviceControl('Skip 15 days');
  }
  await app.openTab('Settings');
  await app.pressControl('Trash');
  await app.getText('Moved to trash').waitFor({ state: 'hidden' });
  await app.captureScreen('trash');
  await app.pressControl('Empty');
  await app.captureScreen('trash-confirmation');
  await app.pressControl('Delete for good');
  await app.getText('Nothing in the trash').waitFor();
  await app.captureScreen('trash-empty');
});

test('right to left', async ({ app }) => {
  await openSettings(app);
  await app.pressControl(/^Language/);
  await app.pressControl('العربية', 'radio');
  await app.captureScreen('arabic-settings');
  await app.openTab('كلمات المرور');
  await app.captureScreen('arabic-passwords');
  await app.pressControl('قفل الخزنة');
  await app.fillField('كلمة المرور الرئيسية', MASTER_PASSWORD);
  await app.captureScreen('arabic-unlock');
});

test('damage', async ({ app, page }) => {
  await app.loadSampleVault();
  await app.restartApp();
  await damageRecords(page, ['sample-note-lease', 'sample-entry-figma', 'sample-otp-google']);
  await app.restartApp();
  await app.unlockVault();
  await app.openTab('Settings');
  await app.pressControl('Check vault');
  await app.getText('Figma').waitFor();
  await app.captureScreen('settings-damaged');
  await app.pressControl('Back');
  await app.getControl('Review').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-damage-banner');
});
