import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { VaultSession } from '../../core/session/vaultSession';
import { dismissAllSheets } from '../../ui/sheetStore';
import { hideToast } from '../../ui/toast';
import { AppearanceProvider } from './AppearanceProvider';
import { type Adapters, AppContext } from './appContext';

function RootWrapper({ children }: { children?: ReactNode }) {
  return (
    <AppearanceProvider>
      <KeyboardProvider>{children}</KeyboardProvider>
    </AppearanceProvider>
  );
}

/** Starts the session and returns the root component that shows it. */
export function createAppRoot(
  adapters: Adapters,
  routerProps: Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'>,
) {
  const session = new VaultSession(adapters.ports);
  const contextValue = { ...adapters, session };

  // Sheets and toasts can hold decrypted text, and live outside the screens that a lock unmounts.
  session.state.subscribe(({ vault }, previousState) => {
    if (vault === previousState.vault) return;
    dismissAllSheets();
    hideToast();
  });
  void session.startSession();

  function AppRoot() {
    return (
      <AppContext value={contextValue}>
        <ExpoRoot {...routerProps} wrapper={RootWrapper} />
      </AppContext>
    );
  }

  return { AppRoot, session };
}
