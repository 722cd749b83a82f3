import { expect, test } from './app';

async function failFiveTimes(app) {
  for (let attemptNumber = 1; attemptNumber < 5; attemptNumber += 1) {
    await app.unlockVault(`wrong password ${attemptNumber}`);
    await expect(app.getText('Wrong password')).toBeVisible();
  }
  await app.unlockVault('wrong password 5');
  await expect(app.getText('Too many attempts')).toBeVisible();
}

test('acceptance check 1: a 10-character password opens Home with every tab empty', async ({ app }) => {
  await app.createVault('0123456789');
  const emptyTitleByTab = {
    Notes: 'No notes yet',
    Passwords: 'No passwords yet',
    Authenticator: 'No codes yet',
    Tasks: 'No tasks yet',
  };
  for (const [tabName, emptyTitle] of Object.entries(emptyTitleByTab)) {
    await app.openTab(tabName);
    await expect(app.getText(emptyTitle)).toBeVisible();
  }
  await app.openTab('Settings');
  await expect(app.getControl('Change master password')).toBeVisible();
});

test('acceptance check 2: five wrong passwords disable the form for 30 seconds', async ({ app, page }) => {
  await page.clock.install();
  await app.createVault();
  await app.pressControl('Lock vault');
  await failFiveTimes(app);

  await expect(app.getControl('Unlock')).toBeDisabled();
  await expect(app.getField('Master password')).not.toBeEditable();
  await expect(app.getText(/Try again in (2\d|30) seconds/)).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.getText(/Try again in 1\d seconds/)).toBeVisible();
  await page.clock.fastForward(20_000);
  await app.unlockVault();
  await app.waitForVault();
});

test('the lockout survives a restart', async ({ app }) => {
  await app.createVault();
  await app.pressControl('Lock vault');
  await failFiveTimes(app);
  await app.restartApp();
  await expect(app.getText('Too many attempts')).toBeVisible();
});

test('auto-lock returns to the tab that was open', async ({ app }) => {
  await app.createVault();
  await app.openTab('Tasks');
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await app.pressDeviceControl('Return to app');
  await app.unlockVault();
  await expect(app.getControl('Tasks', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('a link into the vault shows the Unlock screen', async ({ app, page }) => {
  await app.createVault();
  await page.goto('/passwords');
  await expect(app.getText('Your vault is locked')).toBeVisible();
});
