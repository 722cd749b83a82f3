import { screen } from '@testing-library/react-native';

import { MIXED_BITWARDEN_EXPORT, protectBitwardenExport } from '../../../test/fixtures/passwordExports';
import { fillField, pressControl, renderUnlockedApp } from '../../../test/renderApp';
import { encodeUtf8 } from '../../core/crypto/bytes';
import { entryType } from '../../core/entries/entry';
import { noteType } from '../../core/notes/note';

const PROTECTED_EXPORT = protectBitwardenExport(MIXED_BITWARDEN_EXPORT, 'file password');

async function openFiles(textsByName) {
  const app = await renderUnlockedApp({ href: '/import' });
  app.ports.documents.chooseFiles = async () =>
    Object.entries(textsByName).map(([name, text]) => ({ name, bytes: encodeUtf8(text) }));
  await pressControl('Choose file');
  return app;
}

test('tells the user to delete an unencrypted export', async () => {
  await openFiles({ 'export.json': MIXED_BITWARDEN_EXPORT });
  await pressControl('Import 6 items');
  expect(await screen.findByText('Now delete the exported file')).toBeOnTheScreen();
});

test('names the login whose passkey is left out', async () => {
  await openFiles({ 'export.json': MIXED_BITWARDEN_EXPORT });
  await pressControl(/^Passkeys/);
  expect(await screen.findByText('Bike hire')).toBeOnTheScreen();
});

test('omits other item types when their switch is off', async () => {
  const { store } = await openFiles({ 'export.json': MIXED_BITWARDEN_EXPORT });
  await pressControl('Keep them as notes', 'switch');
  await pressControl('Import 5 items');
  await screen.findByText('5 items imported');
  expect(store.getSummaries(noteType).map(({ title }) => title)).toEqual(['Boiler settings']);
});

test('accepts the password of a file after a wrong one', async () => {
  await openFiles({ 'export.json': PROTECTED_EXPORT });
  await fillField('File password', 'wrong');
  await pressControl('Continue');
  await screen.findByText('Wrong password');
  await fillField('File password', 'file password');
  await pressControl('Continue');
  expect(await screen.findByText('Import 6 items')).toBeOnTheScreen();
});

test('lists a skipped file in the preview of the others', async () => {
  await openFiles({ 'export.json': PROTECTED_EXPORT, 'logins.csv': 'name,password\nLab,pw' });
  await pressControl('Skip this file');
  await pressControl(/^Files not read/);
  expect(await screen.findByText('Its password was not entered.')).toBeOnTheScreen();
});

test('imports a table by the columns that the user assigns', async () => {
  const { store } = await openFiles({ 'table.csv': 'Lab,s3cret' });
  await pressControl(/^Column 1/);
  await pressControl('Title', 'radio');
  await pressControl(/^Column 2/);
  await pressControl('Password', 'radio');
  await screen.findByText('••••••••');
  await pressControl('Continue');
  await pressControl('Import 1 item');
  await screen.findByText('1 item imported');
  const [{ id }] = store.getSummaries(entryType);
  expect(await store.getRecord(entryType, id)).toMatchObject({ title: 'Lab', password: 's3cret' });
});

test('names the cause of a refusal', async () => {
  await openFiles({ 'logins.csv': 'name,password\nLab,"open' });
  expect(await screen.findByText(/quotation mark on line 2/)).toBeOnTheScreen();
});
