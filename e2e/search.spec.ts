import { expect, test } from './app';

async function searchEverything(app, query) {
  await app.openTab('Passwords');
  await app.fillField('Search passwords', query);
  await app.pressControl('Search everything');
}

function getMatches(app) {
  return app.phone.getByTestId('search-match').filter({ visible: true });
}

async function addTask(app, title) {
  await app.pressControl('New task');
  await app.fillField('Title', title);
  await app.pressControl('Save');
  await app.getField('Search tasks').waitFor();
}

test('global search ignores case, accents and word order in any script', async ({ app }) => {
  await app.loadSampleVault();
  await app.openTab('Tasks');
  await addTask(app, 'İzmir Işık');
  await addTask(app, '我的银行卡密码');

  await searchEverything(app, 'electricite');
  await expect(getMatches(app)).toHaveText(['Électricité']);
  await app.fillField('Search everything', 'izmir');
  await expect(getMatches(app)).toHaveText(['İzmir']);
  await app.fillField('Search everything', 'ışık');
  await expect(getMatches(app)).toHaveText(['Işık']);
  await app.fillField('Search everything', '密码 银行');
  await expect(getMatches(app)).toHaveText(['银行', '密码']);
});

test('global search copies a password and a code from its results', async ({ app }) => {
  await app.loadSampleVault();
  await searchEverything(app, 'github');
  await app.pressControl('Copy password, GitHub');
  await expect(app.getClipboard()).toHaveText('tK7#vq2Rm!xW9pLd4$he');
  await app.pressControl(/^Copy code/);
  await expect(app.getClipboard()).toHaveText(/^\d{6}$/);
});

test('global search groups a note and a task, and opens the note', async ({ app, page }) => {
  await app.loadSampleVault();
  await searchEverything(app, 'lisbon');
  await expect(app.getControl('Notes', 'heading')).toBeVisible();
  await expect(app.getControl('Tasks', 'heading')).toBeVisible();
  await app.pressControl(/^Lisbon in May/);
  await expect(page).toHaveURL(/notes\/sample-note-lisbon$/);
});

test('global search never matches a password', async ({ app }) => {
  await app.loadSampleVault();
  await searchEverything(app, 'sunshine1');
  await expect(app.getField('Search everything')).toHaveValue('sunshine1');
  await expect(app.getText('Nothing found')).toBeVisible();
});

test('global search finds a locked note by its title only', async ({ app }) => {
  await app.loadSampleVault();
  await searchEverything(app, 'recovery');
  await expect(app.getControl('Recovery codes, Locked')).toBeVisible();
  await app.fillField('Search everything', '4821-0937');
  await expect(app.getText('Nothing found')).toBeVisible();
});
