import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { createStandIns } from '../dev/standIns';
import { createAppRoot } from '../src/features/shell/createAppRoot';
import { dismissAllSheets } from '../src/ui/sheetStore';
import { hideToast } from '../src/ui/toast';
import { MASTER_PASSWORD } from './testVault';
import { TestDateTimePicker } from './views/TestDateTimePicker';
import { TestRichTextEditor } from './views/TestRichTextEditor';
import { TestScannerView } from './views/TestScannerView';
import { TestVideoPlayer } from './views/TestVideoPlayer';

const views = {
  DateTimePicker: TestDateTimePicker,
  RichTextEditor: TestRichTextEditor,
  ScannerView: TestScannerView,
  VideoPlayer: TestVideoPlayer,
};

/** Launches the whole app, with real timers, on the storage of `ports`. */
export async function renderApp(ports = createStandIns()) {
  ports.lifecycle.removeAllListeners();
  dismissAllSheets();
  hideToast();
  const { AppRoot, session } = createAppRoot(
    { ports, views },
    { context: getMockContext('src/app'), location: '/' },
  );
  render(<AppRoot />);
  await waitUntilUncovered();
  return { ports, session };
}

/** Launches the app with a new vault, lets `populate(vault, ports)` fill it, and opens `href`. */
export async function renderUnlockedApp({
  ports = createStandIns(),
  populate = undefined,
  href = undefined,
} = {}) {
  const { session } = await renderApp(ports);
  const vault = await act(() =>
    session.createVault(MASTER_PASSWORD, (newVault) => populate?.(newVault, ports)),
  );
  await screen.findByRole('tab', { name: 'Notes' });
  await waitUntilUncovered();
  if (href) await act(async () => router.push(href));
  return { ports, session, vault, store: vault.store };
}

export async function waitUntilUncovered() {
  do await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
  while (screen.queryByTestId('privacy-cover'));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function unlockApp(password = MASTER_PASSWORD) {
  await fillField('Master password', password);
  await pressControl('Unlock');
}
