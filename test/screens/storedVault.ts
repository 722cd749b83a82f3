import { createStandIns } from '../../dev/standIns';
import { createMemoryStorage } from '../../dev/standIns/storage';
import { renderApp, unlockApp, waitUntilUncovered } from '../renderApp';
import { MASTER_PASSWORD, startTestSession } from '../testVault';
import { findControl } from './accessibilityTree';

/**
 * Creates one vault for the enclosing tests with `populate(vault, ports)`, and returns a function that launches
 * the app on it and unlocks it. Each test ends with a lock, which stops its background work.
 */
export function setUpStoredVault(populate) {
  const storage = createMemoryStorage();
  let launchedSession;

  beforeAll(async () => {
    const { ports, session } = await startTestSession(createStandIns(storage));
    await session.createVault(MASTER_PASSWORD, (vault) => populate(vault, ports));
    await session.lockVault('manual');
  });

  afterEach(() => launchedSession?.lockVault('manual'));

  return async function launchApp() {
    const { ports, session } = await renderApp(createStandIns(storage));
    launchedSession = session;
    await unlockApp();
    await findControl('Authenticator');
    await waitUntilUncovered();
    return { ports, session, vault: session.state.getState().vault };
  };
}
