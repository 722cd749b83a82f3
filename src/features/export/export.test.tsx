import { screen, waitFor } from '@testing-library/react-native';

import { createLogin, createNote, createOtpAccount, putRecords } from '../../../test/records';
import { fillField, pressControl, renderUnlockedApp } from '../../../test/renderApp';
import { MASTER_PASSWORD } from '../../../test/testVault';
import { entryType } from '../../core/entries/entry';
import { noteType } from '../../core/notes/note';
import { otpAccountType } from '../../core/otp/otpAccount';

async function populate({ store }) {
  const lock = { mode: 'biometric', keystoreWrappedKey: 'AAAA', recoveryKey: 'AAAA' };
  await putRecords(store, entryType, [createLogin()]);
  await putRecords(store, otpAccountType, [createOtpAccount()]);
  await putRecords(store, noteType, [createNote({ title: 'Diary', lock, body: { ciphertext: 'AAAA' } })]);
}

async function submitExport(kindName, password = MASTER_PASSWORD) {
  await pressControl(kindName, 'radio');
  await pressControl('Continue');
  await fillField('Master password', password);
  await pressControl('Export');
}

test('a wrong master password writes no file', async () => {
  const { ports } = await renderUnlockedApp({ populate, href: '/export' });
  await submitExport('Passwords', 'not the password');
  await screen.findByText('Wrong password');
  expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]);
});

test('shares the chosen kind of item', async () => {
  const { ports } = await renderUnlockedApp({ populate, href: '/export' });
  const sharedTexts = [];
  ports.documents.receiveSharedFile = ({ bytes }) => sharedTexts.push(ports.crypto.decodeUtf8(bytes));
  await submitExport('Authenticator codes');
  await pressControl('Save or share file');
  await waitFor(() => expect(sharedTexts).toEqual([expect.stringMatching(/^otpauth:.*JBSWY3DPEHPK3PXP/)]));
});

test('leaving without sharing deletes the file', async () => {
  const { ports } = await renderUnlockedApp({ populate, href: '/export' });
  await submitExport('Passwords');
  await screen.findByText('1 item');
  await pressControl('Close');
  await waitFor(async () => expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]));
});

test('names a locked note and offers no file without notes', async () => {
  await renderUnlockedApp({ populate, href: '/export' });
  await submitExport('Notes');
  await screen.findByText('Remove its lock to export it');
  expect(screen.getByText('Diary')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save or share file' })).toBeNull();
});

test('a failed write is reported and returns to the choice', async () => {
  const { ports } = await renderUnlockedApp({ populate, href: '/export' });
  ports.fileSystem.openWriter = () => Promise.reject(new Error('No space left on device'));
  await submitExport('Passwords');
  await screen.findByText(/That didn’t work/);
  expect(await screen.findByText('What to export')).toBeOnTheScreen();
});
