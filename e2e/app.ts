import { test as base, expect } from '@playwright/test';

export const MASTER_PASSWORD = 'correct horse battery';

/** Drives the preview as a user. `phone` is the app; `controls` is the panel that plays the device. */
export function createAppDriver(page) {
  const phone = page.locator('#phone');
  const controls = page.locator('.controls');
  const app = {
    page,
    phone,
    controls,
    /** A string must match the whole name; use a regular expression for a part of it. */
    getControl: (name, role = 'button') => phone.getByRole(role, { name, exact: true }),
    getField: (label) => phone.getByLabel(label, { exact: true }).filter({ visible: true }),
    getText: (text) => phone.getByText(text, { exact: true }).filter({ visible: true }),
    pressControl: (name, role = 'button') => app.getControl(name, role).click(),
    fillField: (label, text) => app.getField(label).fill(text),
    openTab: (name) => app.pressControl(name, 'tab'),
    pressDeviceControl: (name) => controls.getByRole('button', { name, exact: true }).click(),
    getClipboard: () => controls.getByLabel('Clipboard content'),

    async waitForVault() {
      await phone.getByRole('tablist').waitFor();
      await expect(phone.getByTestId('privacy-cover')).toHaveCount(0);
    },

    async createVault(password = MASTER_PASSWORD) {
      await page.goto('/');
      await app.fillField('Master password', password);
      await app.fillField('Repeat master password', password);
      await app.pressControl(/nobody can recover/, 'checkbox');
      await app.pressControl('Create vault');
      await app.waitForVault();
    },

    async loadSampleVault() {
      await page.goto('/');
      await app.pressDeviceControl('Load sample vault');
      await app.waitForVault();
    },

    async unlockVault(password = MASTER_PASSWORD) {
      await app.getText('Your vault is locked').waitFor();
      await app.fillField('Master password', password);
      await app.pressControl('Unlock');
    },

    restartApp: () => page.goto('/'),

    async chooseFiles(openChooser, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
      await chooser.setFiles(files);
    },

    /** Saves `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
    async captureScreen(name) {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(colorScheme === 'light' ? 500 : 250);
        await phone.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    },
  };
  return app;
}

/** Every test also fails on an uncaught error and on a request beyond the preview's origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, use) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(createAppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
