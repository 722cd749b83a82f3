import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createStandIns } from '../../../dev/standIns';
import { createLogin, createOtpAccount, putRecords } from '../../../test/records';
import { fillField, pressControl, renderApp, renderUnlockedApp, unlockApp } from '../../../test/renderApp';
import { createTestVault, executeSql, MASTER_PASSWORD } from '../../../test/testVault';
import { entryType } from '../../core/entries/entry';
import { lockCodesSetting } from '../../core/otp/codesGate';
import { otpAccountType } from '../../core/otp/otpAccount';
import { getSetting, saveSetting } from '../../core/storage/settings';

const PERIOD_START_MS = 1_800_000_000_000;
const ACCOUNT = createOtpAccount({ id: 'account', issuer: 'Site', label: 'me' });

/** The codes of `ACCOUNT` according to the otpauth library. */
const CODE_BY_ELAPSED_MS = { 0: '309848', 30_000: '489290', 600_000: '554046' };

function getCodePattern(elapsedMs = 0) {
  return new RegExp(CODE_BY_ELAPSED_MS[elapsedMs].replace(/^.../, '$&\\s'));
}

/** The wall clock stands still until `setElapsedTime` moves it and returns the app to the foreground. */
async function renderCodes({ accounts = [ACCOUNT], isLocked = false, href = '/authenticator' } = {}) {
  const ports = createStandIns();
  const getTime = jest.spyOn(ports.clock, 'getCurrentTimeMs').mockReturnValue(PERIOD_START_MS);
  const computeHmac = jest.spyOn(ports.crypto, 'computeHmac');
  // The password audit also computes HMACs, with SHA-256.
  const countComputedCodes = () => computeHmac.mock.calls.filter(([hash]) => hash === 'SHA-1').length;
  async function populate({ store }) {
    await putRecords(store, otpAccountType, accounts);
    await putRecords(store, entryType, [createLogin({ id: 'login', otpAccountId: ACCOUNT.id })]);
    await saveSetting(store, lockCodesSetting, isLocked);
  }
  function setElapsedTime(elapsedMs) {
    getTime.mockReturnValue(PERIOD_START_MS + elapsedMs);
    act(() => ports.lifecycle.emitState('active'));
  }
  return { ...(await renderUnlockedApp({ ports, populate, href })), countComputedCodes, setElapsedTime };
}

async function submitMasterPassword(submitLabel, password = MASTER_PASSWORD) {
  await fillField('Master password', password);
  await pressControl(submitLabel);
}

async function chooseAccountAction(name) {
  fireEvent(await screen.findByRole('button', { name: /^Site, me/ }), 'longPress');
  await pressControl(name);
}

describe('list', () => {
  test('copies the code of a pressed card', async () => {
    const { ports } = await renderCodes();
    await pressControl(/^Site, me/);
    await screen.findByText('Code copied. Clears in 30 seconds.');
    expect(await ports.clipboard.readText()).toBe(CODE_BY_ELAPSED_MS[0]);
  });

  test('shows the next code only in the last 5 seconds', async () => {
    const { setElapsedTime } = await renderCodes();
    setElapsedTime(24_999);
    await screen.findByText(getCodePattern());
    expect(screen.queryByText(/^Next/)).toBeNull();
    setElapsedTime(25_000);
    expect(await screen.findByText(/^Next/)).toHaveTextContent(getCodePattern(30_000));
  });

  test('drops an expired code in the render that follows the return to the foreground', async () => {
    const { setElapsedTime } = await renderCodes();
    await screen.findByText(getCodePattern());
    setElapsedTime(600_000);
    expect(screen.queryByText(getCodePattern())).toBeNull();
    expect(await screen.findByText(getCodePattern(600_000))).toBeOnTheScreen();
  });

  test('with 500 accounts, mounts only the visible cards and computes each code once per period', async () => {
    const accounts = Array.from({ length: 500 }, (_, sortOrder) => createOtpAccount({ sortOrder }));
    const { countComputedCodes, setElapsedTime } = await renderCodes({ accounts });
    const countCards = () => screen.getAllByText(accounts[0].label).length;
    const waitForCodes = (elapsedMs) =>
      waitFor(() => expect(screen.queryAllByText(getCodePattern(elapsedMs)).length).toBe(countCards()));

    await waitForCodes(0);
    for (const elapsedMs of [1000, 2000, 26_000, 27_000, 30_000, 31_000]) setElapsedTime(elapsedMs);
    await waitForCodes(30_000);

    expect(countCards()).toBeLessThan(25);
    expect(countComputedCodes()).toBe(2 * countCards());
  });

  test('marks a damaged account and still shows the others', async () => {
    const { ports, store } = await createTestVault();
    await putRecords(store, otpAccountType, [ACCOUNT, createOtpAccount({ id: 'damaged' })]);
    await executeSql(ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'damaged'");
    await renderApp(ports);
    await unlockApp();
    await pressControl('Authenticator', 'tab');
    expect(await screen.findByText('This item is damaged')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Site, me, \d/ })).toBeOnTheScreen();
  });

  test('filters the cards by the search query', async () => {
    await renderCodes({ accounts: [ACCOUNT, createOtpAccount({ issuer: 'Café' })] });
    await fillField('Search codes', 'cafe');
    expect(screen.getByText('Café')).toBeOnTheScreen();
    expect(screen.queryByText('Site')).toBeNull();
  });

  test('renames an account whose imported secret is short', async () => {
    await renderCodes({ accounts: [{ ...ACCOUNT, secret: 'MFRGG' }] });
    await chooseAccountAction('Edit');
    await fillField('Service', 'Renamed');
    await pressControl('Save');
    await waitForElementToBeRemoved(() => screen.queryByText('Edit account'));
    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });

  test('moves an account to the trash after a confirmation', async () => {
    const { store } = await renderCodes();
    await chooseAccountAction('Move to trash');
    await screen.findByText('Move this account to the trash?');
    await pressControl('Move to trash');
    await screen.findByText('No codes yet');
    expect(store.getSummary(otpAccountType, ACCOUNT.id).deletedAt).toBe(PERIOD_START_MS);
  });

  test('moves an account through the menu of the reorder screen', async () => {
    const accounts = [ACCOUNT, createOtpAccount({ sortOrder: 1 })];
    const { store } = await renderCodes({ accounts, href: '/codes/reorder' });
    await pressControl('Site, me');
    await pressControl('Move down');
    await waitFor(() => expect(store.getSummary(otpAccountType, ACCOUNT.id).sortOrder).toBeGreaterThan(1));
  });

  test('shows the QR code only after authentication', async () => {
    await renderCodes();
    await chooseAccountAction('Show QR code');
    await submitMasterPassword('Continue', 'wrong password');
    await screen.findByText('Wrong password');
    expect(screen.queryByLabelText('QR code of this account')).toBeNull();
    await submitMasterPassword('Continue');
    expect(await screen.findByLabelText('QR code of this account')).toBeOnTheScreen();
  });
});

describe('Lock codes', () => {
  async function renderOpenedGate() {
    const context = await renderCodes({ isLocked: true });
    await submitMasterPassword('Show codes');
    await screen.findByText(getCodePattern());
    return context;
  }

  test.each(['/authenticator', '/codes/edit?id=account', '/codes/reorder', '/codes/new', '/codes/scan'])(
    'guards %s and computes no code',
    async (href) => {
      const { countComputedCodes } = await renderCodes({ isLocked: true, href });
      expect(await screen.findByText('Codes are locked')).toBeOnTheScreen();
      expect(countComputedCodes()).toBe(0);
    },
  );

  test('stays closed after a wrong password', async () => {
    await renderCodes({ isLocked: true });
    await submitMasterPassword('Show codes', 'wrong password');
    await screen.findByText('Wrong password');
    expect(screen.queryByText('Site')).toBeNull();
  });

  test('opens with a biometric', async () => {
    const { session, vault } = await renderCodes({ isLocked: true, href: '/' });
    await act(() => session.credentials.enableBiometric(vault, 'prompt'));
    await pressControl('Authenticator', 'tab');
    expect(await screen.findByText(getCodePattern())).toBeOnTheScreen();
  });

  test('stays open across the edit screen', async () => {
    await renderOpenedGate();
    await chooseAccountAction('Edit');
    await screen.findByText('Edit account');
    await pressControl('Close');
    expect(await screen.findByLabelText('Search codes')).toBeOnTheScreen();
  });

  test('closes when the user leaves the tab', async () => {
    await renderOpenedGate();
    await pressControl('Tasks', 'tab');
    await pressControl('Authenticator', 'tab');
    expect(await screen.findByText('Codes are locked')).toBeOnTheScreen();
  });

  test('closes when the vault locks', async () => {
    await renderOpenedGate();
    await pressControl('Lock vault');
    await screen.findByText('Your vault is locked');
    await unlockApp();
    expect(await screen.findByText('Codes are locked')).toBeOnTheScreen();
  });

  test('hides the code of a linked login until authentication', async () => {
    const { countComputedCodes } = await renderCodes({ isLocked: true, href: '/entries/login' });
    await pressControl('Show code');
    expect(countComputedCodes()).toBe(0);
    await submitMasterPassword('Continue');
    expect(await screen.findByText(getCodePattern())).toBeOnTheScreen();
  });

  test('an open tab does not open a linked login', async () => {
    await renderOpenedGate();
    act(() => router.push('/entries/login'));
    expect(await screen.findByRole('button', { name: 'Show code' })).toBeOnTheScreen();
  });

  test('turning it off needs the master password', async () => {
    const { store } = await renderCodes({ isLocked: true, href: '/settings' });
    await pressControl('Lock codes', 'switch');
    await screen.findByLabelText('Master password');
    expect(getSetting(store, lockCodesSetting)).toBe(true);
    await submitMasterPassword('Continue');
    await waitFor(() => expect(getSetting(store, lockCodesSetting)).toBe(false));
  });
});
