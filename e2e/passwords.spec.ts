import { expect, test } from './app';

const GITHUB_ROW = 'GitHub, work@example.com';
const GITHUB_PASSWORD = 'tK7#vq2Rm!xW9pLd4$he';

async function openNewLoginForm(app) {
  await app.createVault();
  await app.openTab('Passwords');
  await app.pressControl('Add item');
  await app.pressControl(/^Login/);
}

async function openSamplePasswords(app) {
  await app.loadSampleVault();
  await app.openTab('Passwords');
}

async function pressAndHold(app, name) {
  await app.getControl(name).click({ delay: 800 });
}

async function leaveAndReturn(app) {
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Return to app');
}

test('acceptance check 7: length 24 without symbols gives upper, lower and digit characters', async ({
  app,
}) => {
  await openNewLoginForm(app);
  await app.pressControl('Generate');
  await app.getControl('Length', 'textbox').fill('24');
  await app.pressControl('Symbols', 'switch');
  await expect(app.getText('Strong · 142 bits')).toBeVisible();
  await app.pressControl('Use');
  await expect(app.getControl('Password', 'textbox')).toHaveValue(
    /^(?=.*[A-Z])(?=.*[a-z])(?=.*\d)[A-Za-z\d]{24}$/,
  );
});

test('acceptance check 8: a copied password has left the clipboard after 31 seconds', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openSamplePasswords(app);
  await app.pressControl(GITHUB_ROW);
  await app.pressControl('Copy Password');
  await expect(app.getClipboard()).toHaveText(GITHUB_PASSWORD);
  await page.clock.fastForward(31_000);
  await expect(app.getClipboard()).toHaveText('(empty)', { timeout: 5000 });
});

test('a login with a generated password is found and copied after a restart', async ({ app }) => {
  await openNewLoginForm(app);
  await app.fillField('Title', 'Électricité');
  await app.fillField('Username', 'meter42');
  await app.pressControl('Generate');
  const password = await app.phone.getByTestId('generated-secret').innerText();
  expect(password).toHaveLength(20);
  await app.pressControl('Use');
  await app.pressControl('Save');
  await app.getControl('Edit').waitFor();

  await app.restartApp();
  await app.unlockVault();
  await app.waitForVault();
  await app.openTab('Passwords');
  await app.fillField('Search passwords', 'electri');
  await app.pressControl('Copy password, Électricité');
  await expect(app.getClipboard()).toHaveText(password);
});

test('an unsaved login is restored after a lock and after a restart', async ({ app }) => {
  await openNewLoginForm(app);
  await app.fillField('Title', 'Half typed');
  await app.fillField('Password', 'not saved yet');
  await app.pressControl('Add a field');
  await app.pressControl(/^Hidden field/);
  await app.fillField('Value', '7302');

  async function expectRestoredForm() {
    await app.unlockVault();
    await expect(app.getField('Title')).toHaveValue('Half typed');
    await expect(app.getField('Password')).toHaveValue('not saved yet');
    await expect(app.getField('Value')).toHaveValue('7302');
  }

  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await app.pressDeviceControl('Return to app');
  await expectRestoredForm();
  await app.restartApp();
  await expectRestoredForm();

  await app.pressControl('Save');
  await app.pressControl('Copy Password');
  await expect(app.getClipboard()).toHaveText('not saved yet');
});

test('quick copy: a long press copies the username, password or code', async ({ app }) => {
  await openSamplePasswords(app);
  for (const [action, expectedText] of [
    ['Copy username', 'work@example.com'],
    ['Copy password', GITHUB_PASSWORD],
    ['Copy code', /^\d{6}$/],
  ]) {
    await pressAndHold(app, GITHUB_ROW);
    await app.pressControl(action);
    await expect(app.getClipboard()).toHaveText(expectedText);
  }
});

test('quick copy: returning after a password was copied offers its code', async ({ app }) => {
  await openSamplePasswords(app);
  await app.pressControl('Copy password, GitHub');
  await expect(app.getClipboard()).toHaveText(GITHUB_PASSWORD);
  await leaveAndReturn(app);
  await expect(app.getText('Need the code for GitHub?')).toBeVisible();
  await app.pressControl('Copy code');
  await expect(app.getClipboard()).toHaveText(/^\d{6}$/);
});

test('quick copy: favourites and recently used entries lead the list', async ({ app }) => {
  await openSamplePasswords(app);
  await app.pressControl('Copy password, GitHub');
  await expect(app.getClipboard()).toHaveText(GITHUB_PASSWORD);
  await app.openTab('Tasks');
  await app.openTab('Passwords');
  await expect(app.getControl(GITHUB_ROW).first()).toBeVisible();

  async function getTop(locator) {
    return (await locator.first().boundingBox()).y;
  }
  const tops = [
    await getTop(app.getText('Favourites')),
    await getTop(app.getText('Recently used')),
    await getTop(app.getText('Banking')),
  ];
  expect(tops).toEqual([...tops].sort((first, second) => first - second));
});
