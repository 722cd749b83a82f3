import { screen, waitFor } from '@testing-library/react-native';

import { createCard, createIdentity, createLogin, putRecords } from '../../../test/records';
import { fillField, pressControl, renderUnlockedApp } from '../../../test/renderApp';
import { entryType } from '../../core/entries/entry';
import { taskType } from '../../core/tasks/task';

function renderEntries(entries, href) {
  return renderUnlockedApp({ href, populate: ({ store }) => putRecords(store, entryType, entries) });
}

test('says that there is nothing to check in an empty vault', async () => {
  await renderEntries([], '/health');
  expect(await screen.findByText('No passwords to check yet')).toBeOnTheScreen();
});

test('confirms a vault without findings', async () => {
  await renderEntries([createLogin()], '/health');
  expect(await screen.findByText(/^No weak or reused passwords/)).toBeOnTheScreen();
});

test('opens the form of an expired card', async () => {
  await renderEntries([createCard({ expiryMonth: 1, expiryYear: 2020 })], '/health');
  await pressControl('Everyday card, Expired 31 Jan 2020');
  expect(await screen.findByText('Edit card')).toBeOnTheScreen();
});

test.each([
  ['tK7#vq2Rm!xW9pLd', 0, 'Strong and not reused'],
  ['password1', 0, 'Easy to guess'],
  ['tK7#vq2Rm!xW9pLd', 1, 'Same as Other'],
  ['password1', 3, 'Same as Other and 2 more'],
])('the detail of %s, shared with %i logins, reads "%s"', async (password, otherCount, expectedText) => {
  const login = createLogin({ password });
  const otherLogins = Array.from({ length: otherCount }, () => createLogin({ title: 'Other', password }));
  await renderEntries([login, ...otherLogins], `/entries/${login.id}`);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('warns in the form while a typed password is in use elsewhere', async () => {
  await renderEntries([createLogin({ title: 'Other', password: 'password1' })], '/entries/edit?type=login');
  await fillField('Password', 'password1');
  expect(await screen.findByText('Same as Other')).toBeOnTheScreen();
});

test('replaces Remind me with the task that it created', async () => {
  const passport = createIdentity({ expiryDate: '2099-04-12' });
  const { store, ports } = await renderEntries([passport], `/entries/${passport.id}`);
  await pressControl(/^Remind me/);
  await screen.findByRole('button', { name: 'Reminder set, 12 Jan 2099' });
  expect(store.getSummaries(taskType)).toMatchObject([{ title: 'Renew Passport' }]);
  await waitFor(async () => expect(await ports.notifications.getScheduledIds()).toHaveLength(1));
});
