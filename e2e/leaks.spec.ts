import { containsMarker, MARKERS } from '../test/markers';
import { expect, test } from './app';
import { holdUpQrCode, openScanner } from './authenticator.driver';

const { text, digits, base32 } = MARKERS;
const PASSWORD = `${text} password`;

/** Resolves to the key and the content of everything that the page has stored. */
function readStoredValues(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const formatValue = (value) =>
      value instanceof Uint8Array ? new TextDecoder().decode(value) : JSON.stringify(value);
    const entries = [
      ['localStorage', JSON.stringify(localStorage)],
      ['sessionStorage', JSON.stringify(sessionStorage)],
      ['cookies', document.cookie],
      ['history', JSON.stringify([history.state, document.title])],
    ];
    for (const { name } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(waitForResult));
        entries.push(...keys.map((key, index) => [key, formatValue(values[index])]));
      }
      database.close();
    }
    return entries;
  });
}

async function findLeakingKeys(page) {
  const entries = await readStoredValues(page);
  return entries.filter((entry) => containsMarker(entry.join())).map(([key]) => key);
}

async function fillFields(app, labels) {
  for (const label of labels) await app.fillField(label, text);
}

/** Leaving the foreground stores the open form as a draft. */
async function saveDraft(app) {
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Return to app');
}

let logsAndUrls;

test.beforeEach(async ({ app, page }) => {
  logsAndUrls = [];
  page.on('console', (message) => logsAndUrls.push(message.text()));
  page.on('request', (request) => logsAndUrls.push(request.url()));
  page.on('framenavigated', (frame) => logsAndUrls.push(frame.url()));
  await app.createVault(PASSWORD);
});

test.afterEach(async ({ page }) => {
  expect(await findLeakingKeys(page)).toEqual([]);
  expect(logsAndUrls.filter(containsMarker)).toEqual([]);
});

test('a marker typed into entries is not stored, logged or put in a URL', async ({ app }) => {
  async function addEntry(typeName, fillOwnFields) {
    await app.pressControl('Add item');
    await app.pressControl(new RegExp(`^${typeName}`));
    await fillOwnFields();
    await app.pressControl('Add a field');
    await app.pressControl(/^Hidden field/);
    await fillFields(app, ['Title', 'Notes', 'Field name', 'Value']);
    await saveDraft(app);
    expect(await findLeakingKeys(app.page)).toEqual([]);
    await app.pressControl('Save');
    await app.getControl('Edit').waitFor();
    await app.pressControl('Back');
  }

  await app.openTab('Passwords');
  await addEntry('Login', () => fillFields(app, ['Username', 'Password', 'Website']));
  await addEntry('Card', async () => {
    await app.fillField('Card number', digits);
    await app.fillField('Name on card', text);
  });
  await addEntry('Identity', () => fillFields(app, ['Full name', 'Document number', 'Issued by']));
  await app.fillField('Search passwords', text);
  await app.pressControl('Search everything');
  await expect(app.getField('Search everything')).toHaveValue(text);
});

test('a marker in a note and its photo is not stored, logged or put in a URL', async ({ app, page }) => {
  await app.pressControl('Create note');
  await app.getControl('Note text', 'textbox').fill(text);
  await app.fillField('Title', text);
  const buffer = Buffer.concat([await page.screenshot(), Buffer.from(text)]);
  await app.pressControl('Add photo or video');
  await app.chooseFiles(() => app.pressControl('Choose from library'), {
    name: `${text}.png`,
    mimeType: 'image/png',
    buffer,
  });
  await app.getControl('Photo').waitFor();
  await app.pressControl('More');
  await app.pressControl('Lock note');
  await app.pressControl(/^Use a note password/);
  await fillFields(app, ['Note password', 'Repeat note password']);
  await app.pressControl(/nobody can recover this note/, 'checkbox');
  await app.pressControl('Lock note');
  await app.getText('Note locked').waitFor();
  await app.pressControl('Back');
  await app.fillField('Search notes', text);
});

test('a marker in a scanned code and a task is not stored, logged or put in a URL', async ({ app }) => {
  await openScanner(app);
  await holdUpQrCode(app, `otpauth://totp/${text}:${text}?secret=${base32}&issuer=${text}`);
  await expect(app.getField('Service')).toHaveValue(text);
  await saveDraft(app);
  expect(await findLeakingKeys(app.page)).toEqual([]);
  await app.pressControl('Save');

  await app.openTab('Tasks');
  await app.pressControl('New task');
  await fillFields(app, ['Title', 'Notes']);
  await app.pressControl('Save');
  await app.getControl(text, 'checkbox').waitFor();
});

test('an imported marker is stored as plaintext only in an export, until the lock', async ({ app, page }) => {
  const buffer = Buffer.from(`name,url,username,password\n${text},https://example.com,${text},${text}\n`);
  await app.openTab('Settings');
  await app.pressControl('Import from another app');
  await app.chooseFiles(() => app.pressControl('Choose file'), {
    name: `${text}.csv`,
    mimeType: 'text/csv',
    buffer,
  });
  await app.pressControl('Import 1 item');
  await app.pressControl('Done');
  expect(await findLeakingKeys(page)).toEqual([]);

  await app.pressControl('Export to another app');
  await app.pressControl('Continue');
  await app.fillField('Master password', PASSWORD);
  await app.pressControl('Export');
  await app.getControl('Save or share file').waitFor();
  expect(await findLeakingKeys(page)).toEqual([expect.stringContaining('/temporary/')]);

  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await app.pressDeviceControl('Return to app');
  await expect.poll(() => findLeakingKeys(page)).toEqual([]);
  await expect(app.phone).not.toContainText(text);
});
