import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { VaultSession } from './core/session/vaultSession';
import type { Adapters } from './features/shell/appContext';
import { createAppRoot } from './features/shell/createAppRoot';

type WrapApp = (app: ReactElement, session: VaultSession) => ReactElement;

/** Starts the app on `adapters`. An entry point can surround it with its own elements through `wrapApp`. */
export function registerApp(adapters: Adapters, wrapApp: WrapApp = (app) => app): void {
  void preventAutoHideAsync();
  const { AppRoot, session } = createAppRoot(adapters, { context: require.context('./app') });
  registerRootComponent(() => wrapApp(<AppRoot />, session));
}
