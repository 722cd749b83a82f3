import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  fillField,
  pressControl,
  renderApp,
  renderUnlockedApp,
  unlockApp,
  waitUntilUncovered,
} from '../../../test/renderApp';
import { createTestVault, executeSql, MASTER_PASSWORD } from '../../../test/testVault';

const DAY_MS = 24 * 60 * 60 * 1000;

async function submitSetup(password, repeatedPassword, { acceptsWarning = true } = {}) {
  await fillField('Master password', password);
  await fillField('Repeat master password', repeatedPassword);
  if (acceptsWarning) await pressControl(/nobody can recover/, 'checkbox');
  await pressControl('Create vault');
}

async function createBiometricVault() {
  const { ports, session, vault } = await createTestVault();
  await session.credentials.enableBiometric(vault, 'prompt');
  return ports;
}

describe('setup', () => {
  test('rejects a password of 9 characters', async () => {
    await renderApp();
    await submitSetup('123456789', '123456789');
    expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
  });

  test('rejects a repetition that differs', async () => {
    await renderApp();
    await submitSetup(MASTER_PASSWORD, 'another password');
    expect(await screen.findByText('The passwords don’t match')).toBeOnTheScreen();
  });

  test('requires the warning to be accepted', async () => {
    const { session } = await renderApp();
    await submitSetup(MASTER_PASSWORD, MASTER_PASSWORD, { acceptsWarning: false });
    await screen.findByText('Tick the box to continue');
    expect(session.state.getState().status).toBe('setup');
  });

  test('enables screen protection before a password is typed', async () => {
    const { ports } = await renderApp();
    expect(ports.system.isScreenProtected).toBe(true);
  });
});

describe('lock', () => {
  test('returns to the tab that was open', async () => {
    await renderUnlockedApp({ href: '/tasks' });
    await pressControl('Lock vault');
    await unlockApp();
    expect(await screen.findByRole('tab', { name: 'Tasks', selected: true })).toBeOnTheScreen();
  });

  test('ignores a link into the vault', async () => {
    await renderUnlockedApp();
    await pressControl('Lock vault');
    await screen.findByText('Your vault is locked');
    await act(async () => router.push('/passwords'));
    expect(screen.queryByRole('tab', { includeHiddenElements: true })).toBeNull();
  });

  test('covers the screen in the app switcher', async () => {
    const { ports } = await renderUnlockedApp();
    await act(async () => ports.lifecycle.emitState('inactive'));
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  test('prompts at launch', async () => {
    await renderApp(await createBiometricVault());
    expect(await screen.findByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('explains why the password is needed after a new fingerprint', async () => {
    const ports = await createBiometricVault();
    await ports.keystore.enrollNewFingerprint();
    await renderApp(ports);
    expect(await screen.findByText('Your password is needed')).toBeOnTheScreen();
  });

  test('can be re-enabled after a new fingerprint', async () => {
    const ports = await createBiometricVault();
    await ports.keystore.enrollNewFingerprint();
    await renderApp(ports);
    await screen.findByText('Your password is needed');
    await unlockApp();
    await pressControl('Turn on');
    await waitUntilUncovered();
    await pressControl('Lock vault');
    await pressControl('Use fingerprint');
    expect(await screen.findByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('invites the user to type the password after 14 days', async () => {
    const ports = await createBiometricVault();
    ports.clock.advanceTime(14 * DAY_MS);
    await renderApp(ports);
    expect(await screen.findByText('Still know your password?')).toBeOnTheScreen();
  });
});

test('asks for an update when the vault has a newer format', async () => {
  const { ports } = await createTestVault();
  await executeSql(ports, "UPDATE vault_meta SET value = '99' WHERE name = 'formatVersion'");
  await renderApp(ports);
  expect(await screen.findByText('Update Secure Notes')).toBeOnTheScreen();
});
