import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createStandIns } from '../../../dev/standIns';
import { BACKUP_PASSWORD, damageFile, exportBackup, saveNoteWithMedia } from '../../../test/backupVault';
import { createLogin, putRecords } from '../../../test/records';
import { fillField, pressControl, renderApp, renderUnlockedApp, unlockApp } from '../../../test/renderApp';
import { createTestVault, MASTER_PASSWORD } from '../../../test/testVault';
import { AutomaticBackup } from '../../core/backup/automaticBackup';
import { BackupReminder, DAY_MS } from '../../core/backup/backupStatus';
import { entryType } from '../../core/entries/entry';

let backupBytes;
beforeAll(async () => {
  const source = await createTestVault();
  await putRecords(source.store, entryType, [
    createLogin({ id: 'login', title: 'From backup', updatedAt: 2 }),
  ]);
  backupBytes = (await exportBackup(source)).bytes;
});

const addOlderLogin = (vault) =>
  putRecords(vault.store, entryType, [createLogin({ id: 'login', title: 'Local login', updatedAt: 1 })]);

async function confirmMasterPassword() {
  await fillField('Master password', MASTER_PASSWORD);
  await pressControl('Continue');
}

async function chooseFile(ports, bytes = backupBytes) {
  ports.documents.chooseFiles = async () => [{ name: 'phone.vaultbak', bytes }];
  await pressControl('Choose a backup file');
}

async function openBackupFile(ports) {
  await chooseFile(ports);
  await fillField('Backup password', BACKUP_PASSWORD);
  await pressControl('Open backup');
}

describe('export', () => {
  async function openExport(populate = undefined) {
    const context = await renderUnlockedApp({ href: '/backup/export', populate });
    context.ports.documents.receiveSharedFile = jest.fn();
    await confirmMasterPassword();
    return context;
  }

  test('refuses a wrong master password', async () => {
    await renderUnlockedApp({ href: '/backup/export' });
    await fillField('Master password', 'not the password');
    await pressControl('Continue');
    await screen.findByText('Wrong password');
    expect(screen.queryByRole('button', { name: 'Make backup' })).toBeNull();
  });

  test('refuses a backup password of 9 characters', async () => {
    await openExport();
    await pressControl('Use my master password', 'switch');
    await fillField('Backup password', '123456789');
    await pressControl('Make backup');
    expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
  });

  test('shares the file and shows its age in Settings', async () => {
    const { ports } = await openExport();
    await pressControl('Make backup');
    await screen.findByRole('button', { name: 'Done' });
    ports.clock.advanceTime(2 * DAY_MS);
    await act(async () => router.navigate('/settings'));
    expect(await screen.findByText('Exported 2 days ago')).toBeOnTheScreen();
    expect(ports.documents.receiveSharedFile).toHaveBeenCalledTimes(1);
  });

  test('names a damaged file before it opens the share sheet', async () => {
    const { ports } = await openExport(async (vault, vaultPorts) => {
      const context = { vault, ports: vaultPorts };
      await damageFile(context, await saveNoteWithMedia(context, 'trip'));
    });
    await pressControl('Make backup');
    expect(await screen.findByText('Photo or video in this note')).toBeOnTheScreen();
    expect(ports.documents.receiveSharedFile).not.toHaveBeenCalled();
  });

  test('reports a full disk', async () => {
    const { ports } = await openExport();
    ports.fileSystem.openWriter = () => Promise.reject(new Error('disk is full'));
    await pressControl('Make backup');
    expect(await screen.findByText(/nothing was lost/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('names a newer version before asking for a password', async () => {
    const { ports } = await renderUnlockedApp({ href: '/backup/import' });
    await chooseFile(ports, new TextEncoder().encode('{"format":"vaultbak","version":2}'));
    expect(await screen.findByText('Made by a newer version')).toBeOnTheScreen();
  });

  test('Merge overwrites an item only after naming it', async () => {
    const { ports, store } = await renderUnlockedApp({ href: '/backup/import', populate: addOlderLogin });
    await openBackupFile(ports);
    await pressControl('Merge into my vault');
    await screen.findByText('Local login');
    expect(store.getSummary(entryType, 'login').title).toBe('Local login');
    await pressControl('Merge into my vault');
    await screen.findByText('Backup merged');
    expect(store.getSummary(entryType, 'login').title).toBe('From backup');
  });

  test('Replace changes nothing when its confirmation is declined', async () => {
    const { ports, store } = await renderUnlockedApp({ href: '/backup/import', populate: addOlderLogin });
    await openBackupFile(ports);
    await pressControl('Replace', 'radio');
    await pressControl('Replace my vault');
    await confirmMasterPassword();
    await pressControl('Cancel');
    await screen.findByRole('button', { name: 'Replace my vault' });
    await act(() => store.transact(() => undefined));
    expect(store.getSummary(entryType, 'login').title).toBe('Local login');
  });

  test('Check imports nothing and deletes its copy of the file', async () => {
    const { ports, store } = await renderUnlockedApp({ href: '/backup/check' });
    await openBackupFile(ports);
    await screen.findByText('This backup is good');
    await pressControl('Done');
    await waitFor(async () => expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]));
    expect(store.getSummaries(entryType)).toEqual([]);
  });

  test('Restore creates the vault from the backup', async () => {
    const { ports, session } = await renderApp();
    await pressControl('Restore from a backup');
    await openBackupFile(ports);
    await pressControl('Continue');
    await fillField('Master password', MASTER_PASSWORD);
    await fillField('Repeat master password', MASTER_PASSWORD);
    await pressControl(/nobody can recover/, 'checkbox');
    await pressControl('Restore vault');
    await screen.findByText('1 item restored');
    expect(session.state.getState().vault.store.getSummary(entryType, 'login').title).toBe('From backup');
  });
});

describe('after an unlock', () => {
  test('reminds the user of changes that have had no backup for 30 days', async () => {
    await renderUnlockedApp({
      async populate(vault, ports) {
        await addOlderLogin(vault);
        await vault.getService(BackupReminder).trackChanges();
        ports.clock.advanceTime(30 * DAY_MS);
      },
    });
    expect(await screen.findByText(/no backup for 30 days/)).toBeOnTheScreen();
  });

  test('shows an automatic backup that failed on a full disk', async () => {
    const directory = { uri: 'content://backups', name: 'Backups' };
    const { ports, vault } = await createTestVault();
    await vault.getService(AutomaticBackup).turnOn(directory, BACKUP_PASSWORD);
    ports.database.isDiskFull = true;
    await renderApp(ports);
    await unlockApp();
    await pressControl('Details');
    expect(await screen.findByText(/Your earlier backups are untouched/)).toBeOnTheScreen();
  });
});

test('Settings offers no automatic backups where directory grants do not last', async () => {
  const ports = createStandIns();
  ports.documents.grantedDirectories = null;
  await renderUnlockedApp({ ports, href: '/settings' });
  await screen.findByText('Check a backup');
  expect(screen.queryByText('Automatic backups')).toBeNull();
});
