import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';

import { createStandIns } from '../../dev/standIns';
import { entryType } from '../../src/core/entries/entry';
import { otpAccountType } from '../../src/core/otp/otpAccount';
import { dismissAllSheets } from '../../src/ui/sheetStore';
import { renderApp } from '../renderApp';
import { createTestVault, MASTER_PASSWORD } from '../testVault';
import {
  findAccessibilityProblems,
  findControl,
  getSpokenText,
  listControlLabels,
} from './accessibilityTree';
import { SHEETS, VAULT_ROUTES } from './routes';
import { setUpSampleVault } from './sampleVault';

// The test that visits every route also transforms every screen when the Jest cache is empty.
jest.setTimeout(300_000);

const launchApp = setUpSampleVault();

async function pressControls(...labels) {
  for (const label of labels) {
    const control = await findControl(label);
    if (control.type === 'TextInput') fireEvent.changeText(control, MASTER_PASSWORD);
    else fireEvent.press(control);
  }
}

async function openRoute(href) {
  await act(async () => {
    dismissAllSheets();
    if (router.canDismiss()) router.dismissAll();
  });
  await act(async () => router.navigate(href));
}

/** Opens each of `screens` in one launch, and returns what `listFindings` finds there, prefixed with the link. */
async function inspectScreens(screens, listFindings) {
  const findings = [];
  for (const { href, presses = [], label } of screens) {
    await openRoute(href);
    await pressControls(...presses);
    await findControl(label);
    findings.push(...listFindings().map((finding) => [href, ...presses, finding].join(' > ')));
  }
  return findings;
}

function createUnreadableDevice() {
  const ports = createStandIns();
  jest.spyOn(ports.database, 'openDatabase').mockRejectedValue(new Error('file is not a database'));
  return ports;
}

const ROUTES_OUTSIDE_VAULT = [
  { file: 'setup', createPorts: createStandIns, label: 'Create vault' },
  { file: 'restore', createPorts: createStandIns, href: '/restore', label: 'Choose a backup file' },
  { file: 'unlock', createPorts: async () => (await createTestVault()).ports, label: 'Unlock' },
  { file: 'start', createPorts: createUnreadableDevice, label: 'Try again' },
];

describe('roles and labels', () => {
  test('every file in src/app that draws a screen is visited', () => {
    const routeFiles = getMockContext('src/app')
      .keys()
      .map((key) => key.replace(/^\.\/(\(vault\)\/)?|\.tsx$/g, ''))
      .filter((file) => !file.endsWith('_layout') && file !== '+not-found');
    const visitedFiles = [...VAULT_ROUTES, ...ROUTES_OUTSIDE_VAULT].map(({ file }) => file);
    expect(new Set(visitedFiles)).toEqual(new Set(routeFiles));
  });

  test.each(ROUTES_OUTSIDE_VAULT)('every control of $file has them', async ({ createPorts, href, label }) => {
    await renderApp(await createPorts());
    if (href) await openRoute(href);
    await findControl(label);
    expect(findAccessibilityProblems()).toEqual([]);
  });

  test('every control of every vault route has them', async () => {
    await launchApp();
    expect(await inspectScreens(VAULT_ROUTES, findAccessibilityProblems)).toEqual([]);
  });

  test('every control of the sheets has them', async () => {
    await launchApp();
    expect(await inspectScreens(SHEETS, findAccessibilityProblems)).toEqual([]);
  });
});

describe('focus order', () => {
  test('a tab reads from its header through its rows to the tab bar', async () => {
    await launchApp();
    await openRoute('/tasks');
    await findControl('Send meter reading');
    const labels = listControlLabels();
    expect(labels.slice(0, 4)).toEqual(['Lock vault', 'More', 'Search tasks', 'Send meter reading']);
    expect(labels.slice(-6)).toEqual([
      'New task',
      'Notes',
      'Passwords',
      'Authenticator',
      'Tasks',
      'Settings',
    ]);
  });

  test('a form reads from Close through its fields to Save', async () => {
    await launchApp();
    await openRoute('/entries/edit?type=login');
    await findControl('Title');
    const labels = listControlLabels();
    expect(labels.slice(0, 5)).toEqual(['Close', 'Title', 'Username', 'Password', 'Show Password']);
    expect(labels.at(-1)).toBe('Save');
  });

  test('a sheet takes the screen behind it out of the order', async () => {
    await launchApp();
    await pressControls('More');
    await findControl('Trash');
    expect(listControlLabels()).not.toContain('Lock vault');
  });

  test('the accessibility action of a row opens its long-press menu', async () => {
    await launchApp();
    await openRoute('/passwords');
    const event = { nativeEvent: { actionName: 'longpress' } };
    fireEvent(await findControl(/^PayPal/), 'accessibilityAction', event);
    expect(await findControl('Copy username')).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const waitForAnnouncement = (pattern) =>
    waitFor(() => expect(announceSpy).toHaveBeenCalledWith(expect.stringMatching(pattern)));
  beforeEach(() => announceSpy.mockClear());

  test('a toast is announced', async () => {
    await launchApp();
    await openRoute('/passwords');
    await pressControls('Copy password, PayPal');
    await waitForAnnouncement(/^Password copied/);
  });

  test('a field error is announced', async () => {
    await launchApp();
    await openRoute('/entries/edit?type=login');
    await pressControls('Save');
    await waitForAnnouncement(/^Enter a title$/);
  });

  test('a failed save is announced', async () => {
    const { ports } = await launchApp();
    await openRoute('/entries/sample-entry-paypal');
    ports.database.isDiskFull = true;
    await pressControls('Add to favourites');
    await waitForAnnouncement(t('common.actionFailed'));
  });

  test('a wrong master password is announced', async () => {
    await renderApp((await createTestVault()).ports);
    fireEvent.changeText(await findControl('Master password'), 'not the password');
    await pressControls('Unlock');
    await waitForAnnouncement(/^Wrong password/);
  });
});

describe('secrets', () => {
  const SCREENS_WITH_SECRETS = [...VAULT_ROUTES, ...SHEETS].filter(
    ({ href, presses }) =>
      /^\/(entries|passwords|codes|authenticator|health)/.test(href) && !presses?.includes('Continue'),
  );
  const isSpoken = (secret) => getSpokenText().replace(/\s/g, '').includes(secret);

  async function listSecrets(store) {
    const readRecords = (type) =>
      Promise.all(store.getSummaries(type).map(({ id }) => store.getRecord(type, id)));
    const entrySecrets = (await readRecords(entryType)).flatMap((entry) => [
      entry.password,
      entry.number,
      entry.documentNumber,
      ...(entry.passwordHistory ?? []).map(({ password }) => password),
    ]);
    return [...entrySecrets, ...(await readRecords(otpAccountType)).map(({ secret }) => secret)].filter(
      Boolean,
    );
  }

  test('no hidden secret is spoken', async () => {
    const secrets = await listSecrets((await launchApp()).vault.store);
    expect(await inspectScreens(SCREENS_WITH_SECRETS, () => secrets.filter(isSpoken))).toEqual([]);
  });

  test('a revealed password is spoken', async () => {
    const { vault } = await launchApp();
    const { password } = await vault.store.getRecord(entryType, 'sample-entry-paypal');
    await openRoute('/entries/sample-entry-paypal');
    await pressControls('Show Password');
    expect(isSpoken(password)).toBe(true);
  });
});
