import { expect, test } from './app';

const getBody = (app) => app.getControl('Note text', 'textbox');

async function startNote(app, title) {
  await app.createVault();
  await app.pressControl('Create note');
  await getBody(app).waitFor();
  await app.getField('Title').pressSequentially(title);
  await getBody(app).click();
}

function pasteData(app, dataByType) {
  return getBody(app).evaluate((element, entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of entries) clipboardData.setData(type, data);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, Object.entries(dataByType));
}

async function reopenNote(app, title) {
  await app.pressControl('Back');
  await app.pressControl(new RegExp(`^${title}`));
}

async function attachFile(app, file) {
  await app.pressControl('Add photo or video');
  await app.chooseFiles(() => app.pressControl('Choose from library'), [file]);
}

/** Records a short WebM of a canvas. */
async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks = [];
    recorder.ondataavailable = ({ data }) => data.size > 0 && chunks.push(data);
    recorder.start(100);
    for (let hue = 0; chunks.length < 5; hue += 10) {
      context.fillStyle = `hsl(${hue} 60% 50%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((resolve) => {
      recorder.onstop = resolve;
      recorder.stop();
    });
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('acceptance check 3: a note keeps its bold text, header and colour', async ({ app, page }) => {
  await startNote(app, 'Trip');
  await app.pressControl('Heading 1', 'switch');
  await page.keyboard.type('Packing\nTake the ');
  await app.pressControl('Bold', 'switch');
  await expect(app.getControl('Bold', 'switch')).toBeChecked();
  await page.keyboard.type('passport');
  await app.pressControl('Colour');
  await app.pressControl('Blue', 'radio');
  await app.pressControl('Back');

  const card = app.getControl(/^Trip, Packing\sTake the passport, Blue/);
  await expect(card).toHaveCSS('background-color', 'rgb(225, 236, 252)');
  await card.click();
  await expect(getBody(app).locator('h1')).toHaveText('Packing');
  await expect(getBody(app).locator('p strong')).toHaveText('passport');
});

test('acceptance check 4: a locked note asks for its password and refuses a wrong one', async ({
  app,
  page,
}) => {
  await startNote(app, 'Safe');
  await page.keyboard.type('combination 4821');
  await app.pressControl('More');
  await app.pressControl('Lock note');
  await app.pressControl(/^Use a note password/);
  await app.getField('Note password').pressSequentially('abc12345');
  await app.getField('Repeat note password').pressSequentially('abc12345');
  await app.pressControl(/nobody can recover this note/, 'checkbox');
  await app.pressControl('Lock note');
  await app.getText('Note locked').waitFor();
  await app.pressControl('Back');
  await app.pressControl('Lock vault');
  await app.unlockVault();

  await app.pressControl(/^Safe, Locked/);
  await app.getField('Note password').pressSequentially('abc12346');
  await app.pressControl('Open note');
  await expect(app.getText('Wrong password')).toBeVisible();
  await expect(app.phone).not.toContainText('4821');
  await app.getField('Note password').clear();
  await app.getField('Note password').pressSequentially('abc12345');
  await app.pressControl('Open note');
  await expect(getBody(app)).toHaveText('combination 4821');
});

test('text typed just before an auto-lock is kept', async ({ app, page }) => {
  await startNote(app, 'Draft');
  await page.keyboard.type('last words');
  await app.pressDeviceControl('Send to background');
  await app.pressDeviceControl('Skip 5 minutes');
  await app.pressDeviceControl('Return to app');
  await app.unlockVault();
  await expect(getBody(app)).toHaveText('last words');
});

test('edits in the middle of a note are saved in position', async ({ app, page }) => {
  await startNote(app, 'Lines');
  await page.keyboard.type('one\ntwo\nthree');
  await reopenNote(app, 'Lines');
  await getBody(app).getByText('two').click();
  await page.keyboard.type('!\ninserted');
  await reopenNote(app, 'Lines');
  await expect(getBody(app).locator('p')).toHaveText(['one', 'two!', 'inserted', 'three']);
});

test('a checklist keeps its ticks', async ({ app, page }) => {
  await startNote(app, 'Shopping');
  await app.pressControl('Checklist', 'switch');
  await page.keyboard.type('Milk\nBread');
  await app.getControl('Milk', 'checkbox').check();
  await reopenNote(app, 'Shopping');
  await expect(app.getControl('Milk', 'checkbox')).toBeChecked();
  await expect(app.getControl('Bread', 'checkbox')).not.toBeChecked();
});

test('asterisks and underscores stay text', async ({ app, page }) => {
  await startNote(app, 'Key');
  await page.keyboard.type('*k3y* __x__ ');
  await pasteData(app, { 'text/plain': '**p4ss** `y`' });
  await expect(getBody(app)).toHaveText('*k3y* __x__ **p4ss** `y`');
});

test('pasted HTML keeps its formatting, and runs, loads and opens nothing', async ({ app, page }) => {
  await startNote(app, 'Pasted');
  await pasteData(app, {
    'text/html': `<h2>Header</h2><p onclick="window.hasRun = true"><b>bold</b> <a href="https://example.invalid/">link</a></p>
      <ol start="x"><li>item</li></ol><script>window.hasRun = true</script>
      <img src="https://example.invalid/a.png" onerror="window.hasRun = true"><iframe src="https://example.invalid/"></iframe>
      <div data-media="attachment-of-another-note"></div>`,
  });
  await reopenNote(app, 'Pasted');
  const url = page.url();
  await getBody(app).getByText('link').click();

  await expect(getBody(app).locator('h2, strong, li')).toHaveText(['Header', 'bold', 'item']);
  await expect(getBody(app).locator('a, script, iframe, img[src], [onclick], .media')).toHaveCount(0);
  await expect(app.getControl('https://example.invalid/')).toBeVisible();
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  expect(page.url()).toBe(url);
});

test('a paste beyond the nesting limit is refused', async ({ app, page }) => {
  await startNote(app, 'Nested');
  await page.keyboard.type('kept\n');
  await pasteData(app, {
    'text/html': `<p>first</p>${'<blockquote>'.repeat(100)}deep${'</blockquote>'.repeat(100)}<p>last</p>`,
  });
  await expect(app.phone.getByText(/too deeply nested/)).toBeVisible();
  await expect(getBody(app)).toHaveText('kept');
});

test('a note of 100,000 characters round-trips through the editor', async ({ app }) => {
  const lines = Array.from({ length: 1000 }, (_, index) => `${index} Grüße 漢字 <b>&amp;`.padEnd(100, 'x'));
  await startNote(app, 'Long');
  await pasteData(app, { 'text/plain': lines.join('\n') });
  await reopenNote(app, 'Long');
  await getBody(app).waitFor();
  expect(await getBody(app).locator('p').allTextContents()).toEqual(lines);
});

test('a removed photo comes back with Undo', async ({ app, page }) => {
  await startNote(app, 'Picture');
  await attachFile(app, { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await app.getControl('Photo').waitFor();
  await reopenNote(app, 'Picture');
  await app.pressControl('Photo');
  await app.pressControl('Remove from note');
  await expect(getBody(app).locator('.media')).toHaveCount(0);
  await app.getText('Saved').waitFor();
  await app.pressControl('Undo');
  await reopenNote(app, 'Picture');
  await expect(app.getControl('Photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    page.viewportSize().width,
  );
});

test('an attached video plays', async ({ app, page }) => {
  await startNote(app, 'Clip');
  await attachFile(app, { name: 'clip.webm', mimeType: 'video/webm', buffer: await recordVideo(page) });
  await app.pressControl('Video');
  await expect
    .poll(() => app.phone.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
