import { LANGUAGE_NAMES } from '../src/i18n/languages';
import { expect, MASTER_PASSWORD, test } from './app';

const DARK_BACKGROUND = 'rgb(12, 16, 15)';
const DARK_TEXT = 'rgb(237, 242, 239)';

async function openSettings(app) {
  await app.createVault();
  await app.openTab('Settings');
}

async function chooseSetting(app, rowName, optionName) {
  await app.pressControl(rowName);
  await app.pressControl(optionName, 'radio');
}

test('acceptance check 12: dark theme and German apply at once and survive a restart', async ({ app }) => {
  await openSettings(app);
  await chooseSetting(app, 'Theme, System', 'Dark');
  await expect(app.getControl('Settings', 'heading')).toHaveCSS('color', DARK_TEXT);
  await chooseSetting(app, 'Language, English', 'Deutsch');
  await expect(app.getControl('Einstellungen', 'heading')).toBeVisible();

  await app.restartApp();
  await expect(app.getText('Dein Tresor ist gesperrt')).toBeVisible();
  await expect(app.phone).toHaveCSS('background-color', DARK_BACKGROUND);
  await app.fillField('Master-Passwort', MASTER_PASSWORD);
  await app.pressControl('Entsperren');
  await app.openTab('Einstellungen');
  await expect(app.getControl('Design, Dunkel')).toBeVisible();
  await expect(app.getControl('Einstellungen', 'heading')).toHaveCSS('color', DARK_TEXT);
});

test('Arabic mirrors the layout without a restart', async ({ app }) => {
  await openSettings(app);
  await chooseSetting(app, 'Language, English', 'العربية');
  const firstTab = await app.getControl('الملاحظات', 'tab').boundingBox();
  const lastTab = await app.getControl('الإعدادات', 'tab').boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('the tab labels of every language fit a 320 dp screen', async ({ app, page }) => {
  await openSettings(app);
  await page.addStyleTag({ content: '#phone { --phone-width: 320px }' });
  let currentName = LANGUAGE_NAMES.en;
  for (const name of Object.values(LANGUAGE_NAMES)) {
    await app.phone.getByRole('button', { name: `, ${currentName}` }).click();
    await app.pressControl(name, 'radio');
    await expect(app.phone.getByRole('dialog')).toHaveCount(0);
    await app.phone.getByRole('button', { name: `, ${name}` }).waitFor();
    const truncatedLabels = await app.phone
      .getByRole('tablist')
      .getByText(/./)
      .evaluateAll((labels) =>
        labels.filter((label) => label.scrollWidth > label.clientWidth).map((label) => label.textContent),
      );
    expect(truncatedLabels).toEqual([]);
    currentName = name;
  }
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('setup starts in Japanese', async ({ app, page }) => {
    await page.goto('/');
    await expect(app.getControl('保管庫を作成')).toBeVisible();
  });
});

test('a wipe cancels reminders, clears the clipboard and stays in setup after a restart', async ({ app }) => {
  const scheduledCount = app.controls.getByLabel('Scheduled notifications');
  await app.loadSampleVault();
  await app.controls.getByLabel('Notification permission').selectOption('granted');
  await expect(scheduledCount).not.toHaveText('0 scheduled');
  await app.openTab('Passwords');
  await app.pressControl('Copy password, Figma');
  await expect(app.getClipboard()).not.toHaveText('(empty)');

  await app.openTab('Settings');
  await app.pressControl('Wipe vault');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressControl('Wipe vault');
  await app.fillField('Master password', MASTER_PASSWORD);
  await app.pressControl('Erase everything');

  await expect(app.getText('Create your vault')).toBeVisible();
  await expect(app.getClipboard()).toHaveText('(empty)', { timeout: 2000 });
  await expect(scheduledCount).toHaveText('0 scheduled');
  await app.restartApp();
  await expect(app.getText('Create your vault')).toBeVisible();
});

test('a trashed login is restored to the Passwords list', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Passwords');
  await app.getControl('Figma, work@example.com').click({ delay: 800 });
  await app.pressControl('Move to trash');
  await app.openTab('Settings');
  await app.pressControl('Trash');
  await app.pressControl('Restore, Figma');
  await expect(app.getControl('Restore, Figma')).toHaveCount(0);
  await app.pressControl('Back');
  await app.openTab('Passwords');
  await expect(app.getControl('Figma, work@example.com')).toBeVisible();
});
