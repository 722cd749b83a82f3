import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createStandIns } from '../../../dev/standIns';
import { createOtpAccount, putRecords } from '../../../test/records';
import { fillField, pressControl, renderUnlockedApp, unlockApp } from '../../../test/renderApp';
import { createTransferLink } from '../../../test/transferLinks';
import { AccountService } from '../../core/otp/accountService';
import { otpAccountType } from '../../core/otp/otpAccount';
import { ImageScanError } from '../../core/ports/scanner';

const SECRET = 'JBSWY3DPEHPK3PXP';
const LINK = `otpauth://totp/Site:me?secret=${SECRET}&algorithm=SHA256&digits=8&period=60`;
const LINK_ACCOUNT = {
  issuer: 'Site',
  label: 'me',
  secret: SECRET,
  algorithm: 'SHA256',
  digits: 8,
  period: 60,
};

async function renderScanner(storedAccounts = []) {
  const populate = ({ store }) => putRecords(store, otpAccountType, storedAccounts.map(createOtpAccount));
  const context = await renderUnlockedApp({ populate, href: '/codes/scan' });
  await screen.findByTestId('camera');
  return { ...context, presentCode: (text) => act(async () => context.ports.scanner.presentCode(text)) };
}

function loadAccounts(session) {
  return session.state.getState().vault.getService(AccountService).loadActiveAccounts();
}

async function saveForm() {
  await screen.findByText('Add account');
  await pressControl('Save');
  await waitForElementToBeRemoved(() => screen.queryByText('Add account'));
}

afterEach(() => jest.restoreAllMocks());

describe('scanner', () => {
  test('stores a scanned account after confirmation', async () => {
    const { session, presentCode } = await renderScanner();
    await presentCode(LINK);
    await saveForm();
    expect(await loadAccounts(session)).toMatchObject([LINK_ACCOUNT]);
  });

  test('puts only a random id into the route of the form', async () => {
    const { presentCode } = await renderScanner();
    const replaceRoute = jest.spyOn(router, 'replace');
    await presentCode(LINK);
    expect(replaceRoute.mock.calls).toEqual([[expect.stringMatching(/^\/codes\/new\?scanId=[\da-f-]{36}$/)]]);
  });

  test('keeps a scanned account across a lock', async () => {
    const { session, presentCode } = await renderScanner();
    await presentCode(LINK);
    await screen.findByText(/^\d{4}\s\d{4}$/);
    await act(() => session.lockVault('user'));
    await unlockApp();
    await screen.findByText('Your unsaved changes are back');
    await saveForm();
    expect(await loadAccounts(session)).toMatchObject([LINK_ACCOUNT]);
  });

  test('recognises a stored account that was renamed', async () => {
    const { presentCode } = await renderScanner([{ ...LINK_ACCOUNT, issuer: 'Renamed' }]);
    await presentCode(LINK);
    expect(await screen.findByText('You get the same codes from “Renamed, me”.')).toBeOnTheScreen();
  });

  test.each([
    ['otpauth://totp/me?secret=JBSWY3DP', 'Not a valid authenticator code'],
    ['https://example.com', 'Not a valid authenticator code'],
    [LINK.replace('totp', 'hotp'), 'Only time-based codes are supported'],
    [LINK.replace('period=60', 'period=0'), 'This code uses settings that are not supported'],
  ])('refuses %s', async (text, expectedMessage) => {
    const { presentCode } = await renderScanner();
    await presentCode(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('opens the form for a pasted link', async () => {
    const { ports } = await renderScanner();
    ports.clipboard.writeText(` ${LINK}\n`);
    await pressControl('Paste a link');
    expect(await screen.findByDisplayValue('Site')).toBeOnTheScreen();
  });

  test.each([
    [async () => [], /^No QR code found/],
    [() => Promise.reject(new ImageScanError()), /^That picture couldn’t be read/],
  ])('explains a screenshot that yields no code (%#)', async (scanPickedImage, expectedMessage) => {
    const { ports } = await renderScanner();
    ports.scanner.scanPickedImage = scanPickedImage;
    await pressControl('Choose a screenshot');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('starts the camera after the permission is granted in the system settings', async () => {
    const ports = createStandIns();
    ports.scanner.isCameraAllowed = false;
    await renderUnlockedApp({ ports, href: '/codes/scan' });
    await pressControl('Open settings');
    expect(ports.system.openedUrls).toEqual(['app-settings:']);
    ports.scanner.isCameraAllowed = true;
    act(() => ports.lifecycle.emitState('active'));
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});

describe('transfer', () => {
  const createPartLink = (partIndex) =>
    createTransferLink([{ name: `part ${partIndex}` }], { partIndex, partCount: 3 });

  test('collects the parts in any order and adds every account', async () => {
    const { session, presentCode } = await renderScanner();
    await presentCode(createPartLink(2));
    await presentCode(createPartLink(0));
    expect(screen.getByText('2 of 3 scanned')).toBeOnTheScreen();
    await presentCode(createPartLink(1));
    await pressControl('Add 3 accounts');
    await waitForElementToBeRemoved(() => screen.queryByText('Review accounts'));
    expect(await loadAccounts(session)).toHaveLength(3);
  });

  test('names an account that cannot be added', async () => {
    const { presentCode } = await renderScanner();
    await presentCode(createTransferLink([{ name: 'Counter', type: 1 }, { name: 'Usable' }]));
    expect(await screen.findByText('Counter')).toBeOnTheScreen();
    expect(screen.getByText('Only time-based codes are supported')).toBeOnTheScreen();
  });

  test('asks before discarding scanned parts', async () => {
    const { presentCode } = await renderScanner();
    await presentCode(createPartLink(0));
    await pressControl('Close');
    expect(await screen.findByText('Discard these accounts?')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('reports a short key and a missing name together', async () => {
    await renderUnlockedApp({ href: '/codes/new' });
    await fillField('Setup key', SECRET.slice(1));
    await pressControl('Save');
    expect(await screen.findByText('Not a valid authenticator code')).toBeOnTheScreen();
    expect(screen.getByText('Enter a service or an account name')).toBeOnTheScreen();
  });

  test('takes every setting from a link pasted as the key', async () => {
    const { session } = await renderUnlockedApp({ href: '/codes/new' });
    await fillField('Setup key', LINK);
    await saveForm();
    expect(await loadAccounts(session)).toMatchObject([LINK_ACCOUNT]);
  });

  test('reads a link that replaces a refused one', async () => {
    await renderUnlockedApp({ href: '/codes/new' });
    await fillField('Setup key', LINK.replace('totp', 'hotp'));
    await screen.findByText('Only time-based codes are supported');
    await fillField('Setup key', LINK);
    expect(await screen.findByDisplayValue(SECRET)).toBeOnTheScreen();
  });

  test('keeps the form when the save fails', async () => {
    const { ports } = await renderUnlockedApp({ href: '/codes/new' });
    await fillField('Setup key', LINK);
    ports.database.isDiskFull = true;
    await pressControl('Save');
    await screen.findByText(/nothing was lost/);
    expect(screen.getByDisplayValue(SECRET)).toBeOnTheScreen();
  });
});
