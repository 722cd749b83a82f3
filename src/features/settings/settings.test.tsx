import { act, screen, waitFor } from '@testing-library/react-native';

import { createFolder, createLogin, createNote, putRecords } from '../../../test/records';
import { fillField, pressControl, renderApp, renderUnlockedApp, unlockApp } from '../../../test/renderApp';
import { createTestVault, executeSql, MASTER_PASSWORD, restartTestVault } from '../../../test/testVault';
import { WrongPasswordError } from '../../core/crypto/passwordKeys';
import { categoryType } from '../../core/entries/category';
import { entryType } from '../../core/entries/entry';
import { folderType } from '../../core/notes/folder';
import { noteType } from '../../core/notes/note';
import { autoLockTimeoutSetting } from '../../core/session/autoLock';
import { getSetting } from '../../core/storage/settings';
import { sortBySortOrder } from '../../core/storage/sortOrder';
import { changeLanguage } from '../../i18n';

const NEW_PASSWORD = 'a different passphrase';

afterEach(() => act(() => changeLanguage('en')));

async function submitMasterPassword(password = MASTER_PASSWORD, submitLabel = 'Continue') {
  await fillField('Master password', password);
  await pressControl(submitLabel);
}

describe('security', () => {
  async function submitPasswordChange(currentPassword) {
    await fillField('New master password', NEW_PASSWORD);
    await fillField('Repeat new master password', NEW_PASSWORD);
    await pressControl('Continue');
    await fillField('Current master password', currentPassword);
    await pressControl('Change password');
  }

  test('only the new master password unlocks after a change', async () => {
    const { ports } = await renderUnlockedApp({ href: '/settings/password' });
    await submitPasswordChange(MASTER_PASSWORD);
    await screen.findByText('Master password changed');
    await expect(restartTestVault(ports, MASTER_PASSWORD)).rejects.toThrow(WrongPasswordError);
    await expect(restartTestVault(ports, NEW_PASSWORD)).resolves.toBeDefined();
  });

  test('a wrong current password changes nothing', async () => {
    const { session } = await renderUnlockedApp({ href: '/settings/password' });
    const { passwordSlot } = session.meta.getValues();
    await submitPasswordChange('not the password');
    await screen.findByText('Wrong password');
    expect(session.meta.getValues().passwordSlot).toBe(passwordSlot);
  });

  test('auto-lock changes only after the master password', async () => {
    const { store } = await renderUnlockedApp({ href: '/settings' });
    await pressControl('Auto-lock, 1 minute');
    await pressControl('5 minutes', 'radio');
    await submitMasterPassword('not the password');
    await screen.findByText('Wrong password');
    expect(getSetting(store, autoLockTimeoutSetting)).toBe(60_000);
    await submitMasterPassword();
    await waitFor(() => expect(getSetting(store, autoLockTimeoutSetting)).toBe(300_000));
  });

  test('auto-lock can be immediate', async () => {
    await renderUnlockedApp({ href: '/settings' });
    await pressControl('Auto-lock, 1 minute');
    await pressControl('Immediately', 'radio');
    await submitMasterPassword();
    expect(await screen.findByRole('button', { name: 'Auto-lock, Immediately' })).toBeOnTheScreen();
  });

  test.each([true, false])(
    'biometric unlock changes from %s after the master password',
    async (wasEnabled) => {
      const { session, vault } = await renderUnlockedApp({ href: '/settings' });
      if (wasEnabled) await act(() => session.credentials.enableBiometric(vault, 'prompt'));
      await pressControl('Unlock with fingerprint', 'switch');
      await screen.findByLabelText('Master password');
      expect(session.meta.getValues().biometricSlot !== null).toBe(wasEnabled);
      await submitMasterPassword();
      await waitFor(() => expect(session.meta.getValues().biometricSlot !== null).toBe(!wasEnabled));
    },
  );
});

describe('wipe', () => {
  test('is disabled until DELETE is typed', async () => {
    await renderUnlockedApp({ href: '/settings/wipe' });
    await fillField('Type DELETE to confirm', 'delete');
    expect(screen.getByRole('button', { name: 'Wipe vault' })).toBeDisabled();
  });

  test.each([
    ['not the password', 'Wrong password', 'unlocked'],
    [MASTER_PASSWORD, 'Create your vault', 'setup'],
  ])('with the password "%s" shows "%s"', async (password, expectedText, expectedStatus) => {
    const { session } = await renderUnlockedApp({ href: '/settings/wipe' });
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Wipe vault');
    await submitMasterPassword(password, 'Erase everything');
    await screen.findByText(expectedText);
    expect(session.state.getState().status).toBe(expectedStatus);
  });
});

test('the language can return to that of the device', async () => {
  const { session } = await renderUnlockedApp({ href: '/settings' });
  await act(() => session.meta.saveValues({ language: 'de' }));
  await pressControl('Sprache, Deutsch');
  await pressControl('Wie auf dem Handy', 'radio');
  await screen.findByRole('button', { name: 'Language, English' });
  expect(session.meta.getValues().language).toBeNull();
});

describe('categories and folders', () => {
  test('an overlong name shows an error and keeps the text', async () => {
    await renderUnlockedApp({ href: '/categories' });
    await pressControl('New category');
    await fillField('Name', 'x'.repeat(41));
    await pressControl('Save');
    await screen.findByText('Enter a name of up to 40 characters');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
  });

  test('adds a folder', async () => {
    await renderUnlockedApp({ href: '/folders' });
    await pressControl('New folder');
    await fillField('Name', ' Recipes ');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: 'Recipes, 0 notes' })).toBeOnTheScreen();
  });

  test('renames a category', async () => {
    await renderUnlockedApp({ href: '/categories' });
    await pressControl('Work, 0 items');
    await pressControl('Rename');
    await fillField('Name', 'Office');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: 'Office, 0 items' })).toBeOnTheScreen();
  });

  test('changes the icon of a category', async () => {
    const { store } = await renderUnlockedApp({ href: '/categories' });
    await pressControl('Work, 0 items');
    await pressControl('Change icon');
    await pressControl('Server', 'radio');
    await waitFor(() => expect(store.getSummary(categoryType, 'work').icon).toBe('server'));
  });

  test('moves a category up', async () => {
    const { store } = await renderUnlockedApp({ href: '/categories' });
    await pressControl('Social, 0 items');
    await pressControl('Move up');
    await waitFor(() => expect(sortBySortOrder(store.getSummaries(categoryType))[0].id).toBe('social'));
  });

  test('deleting a folder keeps its note', async () => {
    const { store } = await renderUnlockedApp({
      href: '/folders',
      async populate(vault) {
        await putRecords(vault.store, folderType, [createFolder({ id: 'folder', name: 'Recipes' })]);
        await putRecords(vault.store, noteType, [createNote({ id: 'note', folderId: 'folder' })]);
      },
    });
    await pressControl('Recipes, 1 note');
    await pressControl('Delete');
    await screen.findByText('Its notes are kept, without a folder.');
    await pressControl('Delete');
    await screen.findByText('No folders yet');
    expect(store.getSummary(noteType, 'note')).toMatchObject({ folderId: null, deletedAt: null });
  });
});

describe('damage', () => {
  async function checkDamagedVault() {
    const { ports, store } = await createTestVault();
    await putRecords(store, entryType, [createLogin({ id: 'login', title: 'Bank' })]);
    await executeSql(ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'login'");
    await renderApp(ports);
    await unlockApp();
    await pressControl('Settings', 'tab');
    await pressControl('Check vault');
    await screen.findByText('Bank');
  }

  test('an intact vault passes the check', async () => {
    await renderUnlockedApp({ href: '/settings/check' });
    expect(await screen.findByText('No damage found')).toBeOnTheScreen();
  });

  test('the banner in Settings leads to the damaged item', async () => {
    await checkDamagedVault();
    await pressControl('Back');
    await pressControl('Review');
    expect(await screen.findByText('Bank')).toBeOnTheScreen();
  });

  test('a damaged item can be deleted', async () => {
    await checkDamagedVault();
    await pressControl('Delete, Bank');
    await pressControl('Delete for good');
    expect(await screen.findByText('No damage found')).toBeOnTheScreen();
  });
});
