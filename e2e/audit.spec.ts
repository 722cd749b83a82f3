import { expect, test } from './app';

test.beforeEach(async ({ app, page }) => {
  await page.clock.setFixedTime(new Date('2027-01-10T10:00:00+01:00'));
  await app.loadSampleVault();
  await app.openTab('Passwords');
});

test('password audit lists reused and weak passwords and leads to the fix', async ({ app }) => {
  await app.pressControl('Password health, 3 passwords need attention');
  await expect(app.getText('7 of 10 passwords are in good shape')).toBeVisible();
  await expect(app.getControl('Book club forum, Easy to guess')).toBeVisible();

  await app.pressControl('Etsy, Same as Spotify');
  await expect(app.phone.getByRole('alert')).toHaveText('Same as Spotify');
  await app.fillField('Password', 'Zr4$mB8wq!Hn2xTe');
  await expect(app.phone.getByRole('alert')).toHaveCount(0);
  await app.pressControl('Save');

  await expect(app.getText('9 of 10 passwords are in good shape')).toBeVisible();
  await expect(app.getControl('Reused', 'heading')).toHaveCount(0);
});

test('expiry reminder creates a task whose notification fires ahead of the expiry', async ({ app, page }) => {
  await app.pressControl(/^Password health/);
  await expect(app.getControl('Passport, 21 Mar 2027')).toBeVisible();
  await app.pressControl('Remind me, Passport');
  await expect(app.getText('Reminder set for 19 Feb 2027')).toBeVisible();

  await app.pressControl('Back');
  await app.openTab('Tasks');
  await expect(app.getControl('Renew Passport, 19 Feb, 9:00, Reminder on')).toBeVisible();
  await page.clock.setFixedTime(new Date('2027-02-19T09:00:00+01:00'));
  await expect(app.controls.getByRole('button', { name: 'Task reminder: Renew Passport' })).toBeVisible();
});
