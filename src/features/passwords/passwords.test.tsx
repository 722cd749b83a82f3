import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCard, createLogin, createOtpAccount, putRecords } from '../../../test/records';
import { fillField, pressControl, renderUnlockedApp, unlockApp } from '../../../test/renderApp';
import { entryType } from '../../core/entries/entry';
import { EntryUsage } from '../../core/entries/entryUsage';
import { otpAccountType } from '../../core/otp/otpAccount';

const ROW_NAME = 'Example, user@example.com';

function renderWithEntry(entry, href = `/entries/${entry.id}`) {
  async function populate({ store }) {
    await putRecords(store, otpAccountType, [createOtpAccount({ id: 'account' })]);
    await putRecords(store, entryType, [entry]);
  }
  return renderUnlockedApp({ populate, href });
}

async function saveNewEntry(store) {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return store.getRecord(entryType, store.getSummaries(entryType)[0].id);
}

describe('list', () => {
  test('an empty vault invites the first item', async () => {
    await renderUnlockedApp({ href: '/passwords' });
    expect(await screen.findByText('No passwords yet')).toBeOnTheScreen();
  });

  test('a search never matches a password', async () => {
    const login = createLogin();
    await renderWithEntry(login, '/passwords');
    await fillField('Search passwords', login.password);
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('Undo brings back a trashed entry', async () => {
    await renderWithEntry(createLogin(), '/passwords');
    fireEvent(await screen.findByRole('button', { name: ROW_NAME }), 'longPress');
    await pressControl('Move to trash');
    await screen.findByText('No passwords yet');
    await pressControl('Undo');
    expect(await screen.findByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  test('a copy does not reorder the visible list', async () => {
    const { vault } = await renderWithEntry(createLogin(), '/passwords');
    await pressControl('Copy password, Example');
    await waitFor(() => expect(vault.getService(EntryUsage).getRecentIds()).toHaveLength(1));
    expect(screen.queryByText('Recently used')).toBeNull();
  });

  test('the code is offered after an unlock when returning locked the vault', async () => {
    const { ports, vault } = await renderWithEntry(createLogin({ otpAccountId: 'account' }), '/passwords');
    await pressControl('Copy password, Example');
    await waitFor(() => expect(vault.getService(EntryUsage).getRecentIds()).toHaveLength(1));
    await act(async () => ports.lifecycle.emitState('background'));
    ports.clock.advanceTime(90_000);
    await act(async () => ports.lifecycle.emitState('active'));
    await unlockApp();
    expect(await screen.findByText('Need the code for Example?')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('a password is rendered only after it is revealed', async () => {
    const login = createLogin();
    await renderWithEntry(login);
    await screen.findByText(login.username);
    expect(screen.queryByText(login.password)).toBeNull();
    await pressControl('Show Password');
    expect(screen.getByText(login.password)).toBeOnTheScreen();
  });

  test('a bare address opens over https', async () => {
    const { ports } = await renderWithEntry(createLogin({ url: 'example.com' }));
    await pressControl('Open website');
    expect(ports.system.openedUrls).toEqual(['https://example.com']);
  });

  test('another scheme has no Open button', async () => {
    await renderWithEntry(createLogin({ url: 'javascript:alert(1)' }));
    await screen.findByText('javascript:alert(1)');
    expect(screen.queryByRole('button', { name: 'Open website' })).toBeNull();
  });

  test('a card number is copied without spaces', async () => {
    const { ports } = await renderWithEntry(createCard());
    await pressControl('Copy Card number');
    expect(await ports.clipboard.readText()).toBe('4242424242424242');
  });

  test('a trashed entry is not shown', async () => {
    await renderWithEntry(createLogin({ deletedAt: Date.now() }));
    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  test('a replaced password can be copied from the history', async () => {
    const { ports } = await renderWithEntry(createLogin({ password: 'former' }));
    await pressControl('Edit');
    await fillField('Password', 'current');
    await pressControl('Save');
    await pressControl('Password history, 1');
    await pressControl(/^Copy Replaced/);
    expect(await ports.clipboard.readText()).toBe('former');
  });
});

describe('form', () => {
  test('a failed write keeps the input for a second attempt', async () => {
    const { ports, store } = await renderUnlockedApp({ href: '/entries/edit?type=login' });
    await fillField('Title', 'Mail');
    await fillField('Password', 'typed once');
    ports.database.isDiskFull = true;
    await pressControl('Save');
    await screen.findByText(/nothing was lost/);
    ports.database.isDiskFull = false;
    expect(await saveNewEntry(store)).toMatchObject({ title: 'Mail', password: 'typed once' });
  });

  test('a card that fails the Luhn check gets a warning and is saved', async () => {
    const { store } = await renderUnlockedApp({ href: '/entries/edit?type=card' });
    await fillField('Title', 'Card');
    await fillField('Card number', '4242-4242-4242-4241');
    await screen.findByText(/Possible typo/);
    expect(await saveNewEntry(store)).toMatchObject({ number: '4242424242424241', brand: 'Visa' });
  });

  test('an invalid value is explained beside its field', async () => {
    await renderUnlockedApp({ href: '/entries/edit?type=card' });
    await fillField('Expiry month', '13');
    await pressControl('Save');
    expect(await screen.findByText('Enter 1 to 12')).toBeOnTheScreen();
  });

  test('an identity is saved with its chosen type, date and category', async () => {
    const { store } = await renderUnlockedApp({ href: '/entries/edit?type=identity' });
    await fillField('Title', 'Licence');
    await pressControl(/^Document type/);
    await pressControl('Driving licence', 'radio');
    await pressControl(/^Expires/);
    await fillField('Date and time', '2039-04-12T00:00');
    await pressControl('Done');
    await pressControl(/^Category/);
    await pressControl('Personal', 'radio');
    await screen.findByRole('button', { name: 'Category, Personal' });
    expect(await saveNewEntry(store)).toMatchObject({
      documentType: 'drivingLicence',
      expiryDate: '2039-04-12',
      categoryId: 'personal',
    });
  });

  test('renaming an imported card keeps the values that the form would reject', async () => {
    const card = createCard({
      number: 'ends in 42',
      securityCode: 'n/a',
      expiryYear: 1234,
      brand: 'Store card',
    });
    const { store } = await renderWithEntry(card);
    await pressControl('Edit');
    await fillField('Title', 'Renamed');
    await pressControl('Save');
    await screen.findByText('Renamed');
    expect(await store.getRecord(entryType, card.id)).toEqual({
      ...card,
      title: 'Renamed',
      updatedAt: expect.any(Number),
    });
  });

  test('removing a custom field keeps the others', async () => {
    const customFields = ['first', 'second'].map((name) => ({
      name,
      value: `${name} value`,
      isHidden: false,
    }));
    const login = createLogin({ customFields });
    const { store } = await renderWithEntry(login);
    await pressControl('Edit');
    fireEvent.press((await screen.findAllByRole('button', { name: 'Remove field' }))[0]);
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Edit' });
    expect((await store.getRecord(entryType, login.id)).customFields).toEqual([customFields[1]]);
  });

  test('the account picker marks the linked account', async () => {
    const login = createLogin({ otpAccountId: 'account' });
    await renderWithEntry(login, `/entries/edit?id=${login.id}`);
    await pressControl(/^One-time code/);
    expect(await screen.findByRole('radio', { name: 'Example' })).toBeChecked();
  });

  test('an edit restored after a lock is saved', async () => {
    const login = createLogin();
    const { session } = await renderWithEntry(login);
    await pressControl('Edit');
    await fillField('Username', 'typed before the lock');
    await act(() => session.lockVault('user'));
    await unlockApp();
    await screen.findByDisplayValue('typed before the lock');
    await pressControl('Save');
    expect(await screen.findByText('typed before the lock')).toBeOnTheScreen();
  });
});

describe('generator', () => {
  async function openGenerator() {
    const context = await renderUnlockedApp({ href: '/entries/edit?type=login' });
    await pressControl('Generate');
    return context;
  }

  test('Use is disabled when every character set is off', async () => {
    await openGenerator();
    for (const name of ['Uppercase', 'Lowercase', 'Digits', 'Symbols']) await pressControl(name, 'switch');
    expect(screen.getByRole('button', { name: 'Use' })).toBeDisabled();
  });

  test('a passphrase fills the field', async () => {
    await openGenerator();
    await pressControl('Passphrase', 'radio');
    await screen.findByText('Strong · 77 bits');
    await pressControl('Use');
    expect(await screen.findByDisplayValue(/^[a-z]+(-[a-z]+){5}$/)).toBeOnTheScreen();
  });

  test('a copied password can be recovered after a lock', async () => {
    const { ports, session } = await openGenerator();
    await pressControl('Copy');
    await screen.findByText(/^Password copied/);
    const password = await ports.clipboard.readText();
    await act(() => session.lockVault('timeout'));
    await unlockApp();
    await pressControl('Generate');
    await pressControl('Recently copied');
    await pressControl(/^Show Copied/);
    expect(screen.getByText(password)).toBeOnTheScreen();
  });

  test('an empty history says so', async () => {
    await openGenerator();
    await pressControl('Recently copied');
    expect(await screen.findByText('Nothing copied yet')).toBeOnTheScreen();
  });

  test('the options are remembered', async () => {
    await openGenerator();
    await pressControl('Symbols', 'switch');
    await pressControl('Use');
    await screen.findByDisplayValue(/^[A-Za-z\d]{20}$/);
    await pressControl('Generate');
    expect(await screen.findByRole('switch', { name: 'Symbols' })).not.toBeChecked();
  });
});
