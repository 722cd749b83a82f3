import { MASTER_PASSWORD, test } from './app';

const CPU_SLOWDOWN_FACTOR = 4;
const ROUND_COUNT = 5;
const SCROLL_FRAME_COUNT = 90;
const SCROLL_STEP_PX = 60;
const SETUP_TIMEOUT_MS = 600_000;
/** Lets the work that follows one action finish before the next is timed. */
const IDLE_DURATION_MS = 1500;

const NOTE_CARD = '[role=button][aria-label*=", Pinned"]';
const WIDEN_SEARCH_ROW = '[aria-label="Search everything"][role=button]';
const TABS = [
  { name: 'Passwords', rowSelector: '[aria-label^="Copy password"]', searchLabel: 'Search passwords' },
  { name: 'Authenticator', rowSelector: '[aria-label*="@example.com, "]', searchLabel: 'Search codes' },
  { name: 'Tasks', rowSelector: '[role=checkbox]', searchLabel: 'Search tasks' },
  { name: 'Notes', rowSelector: NOTE_CARD, searchLabel: 'Search notes' },
];

/** The milliseconds from the input event of `performAction` to the end of the first frame that shows `selector`. */
async function measureLatency(page, eventName, selector, performAction) {
  await page.waitForTimeout(IDLE_DURATION_MS);
  await page.evaluate(
    ([eventName, selector]) => {
      const isShown = () =>
        !document.querySelector('[data-testid=privacy-cover]') &&
        [...document.querySelectorAll(`#phone ${selector}`)].some(
          (element) =>
            element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]'),
        );
      if (isShown()) throw new Error(`selector ${selector} matches before the action`);
      globalThis.latencyMs = new Promise((resolve) => {
        async function waitForSelector({ timeStamp }) {
          do await new Promise(requestAnimationFrame);
          while (!isShown());
          setTimeout(() => resolve(performance.now() - timeStamp));
        }
        addEventListener(eventName, waitForSelector, { once: true, capture: true });
      });
    },
    [eventName, selector],
  );
  await performAction();
  return page.evaluate(() => globalThis.latencyMs);
}

/** The mean milliseconds per frame while the list around `row` scrolls. It ends at the top again. */
function measureScrolling(row) {
  return row.evaluate(
    async (element, [frameCount, stepPx]) => {
      let list = element;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const startMs = performance.now();
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
        list.scrollTop += stepPx;
        await new Promise(requestAnimationFrame);
      }
      const durationMs = performance.now() - startMs;
      list.scrollTop = 0;
      return durationMs / frameCount;
    },
    [SCROLL_FRAME_COUNT, SCROLL_STEP_PX],
  );
}

/** Launches the app and uses each tab once. Returns milliseconds by metric name. */
async function measureRound(app) {
  const { page, phone } = app;
  const timings = {};
  const measurePress = (selector, press) => measureLatency(page, 'pointerup', selector, press);
  const getFirstRow = (selector) => phone.locator(`${selector}:not([aria-hidden=true] *)`).first();

  await app.restartApp();
  await app.fillField('Master password', MASTER_PASSWORD);
  timings['Unlock to first row'] = await measurePress(NOTE_CARD, () => app.pressControl('Unlock'));
  timings['Open a note'] = await measurePress('.ProseMirror p', () => getFirstRow(NOTE_CARD).click());
  await app.pressControl('Back');

  for (const { name, rowSelector } of TABS) {
    const metricName = `${name}: ${name === 'Notes' ? 'return to' : 'first switch to'} the tab`;
    timings[metricName] = await measurePress(rowSelector, () => app.openTab(name));
  }
  for (const { name, rowSelector, searchLabel } of TABS) {
    await app.openTab(name);
    timings[`${name}: scrolling, per frame`] = await measureScrolling(getFirstRow(rowSelector));
    await app.getControl(searchLabel, 'searchbox').focus();
    timings[`${name}: first keystroke to results`] = await measureLatency(
      page,
      'keydown',
      WIDEN_SEARCH_ROW,
      () => page.keyboard.press('k'),
    );
    await app.pressControl('Clear search');
  }
  return timings;
}

function summarizeSamples(samples) {
  const sorted = samples.map(Math.round).sort((first, second) => first - second);
  return { medianMs: sorted[Math.floor(sorted.length / 2)], minMs: sorted[0], maxMs: sorted.at(-1) };
}

test('times the main actions on the large vault', async ({ app, page }) => {
  await page.goto('/');
  await app.pressDeviceControl('Load large vault');
  await app.getControl('Passwords', 'tab').click({ timeout: SETUP_TIMEOUT_MS });
  // The first password audit runs once after an import, so the rounds start after it.
  await app.getControl(/^Password health, (?!Check)/).waitFor({ timeout: SETUP_TIMEOUT_MS });

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
  const rounds = [];
  for (let index = 0; index < ROUND_COUNT; index += 1) rounds.push(await measureRound(app));

  const rows = Object.keys(rounds[0]).map((name) => [
    name,
    summarizeSamples(rounds.map((round) => round[name])),
  ]);
  console.table(Object.fromEntries(rows));
});
