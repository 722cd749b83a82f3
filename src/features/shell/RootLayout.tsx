import { Stack, useSegments } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingButton';
import { useAreFontsSettled } from '../../ui/fonts';
import { SheetHost } from '../../ui/SheetHost';
import { useIsSheetOpen } from '../../ui/sheetStore';
import { ToastHost } from '../../ui/toast';
import { ReminderObserver } from '../tasks/ReminderObserver';
import { usePorts, useSessionState } from './appContext';
import { PrivacyCover, useIsCovered } from './PrivacyCover';
import { TAB_BAR_HEIGHT } from './TabBar';
import { VaultContext } from './vaultHooks';

const FOOTER_CLEARANCE = 80;

function PositionedToastHost() {
  const segments: string[] = useSegments();
  const isOverTabs = segments.includes('(tabs)');
  return (
    <ToastHost bottomClearance={isOverTabs ? TAB_BAR_HEIGHT + FLOATING_BUTTON_CLEARANCE : FOOTER_CLEARANCE} />
  );
}

/** Only the routes of the current session status exist, so no link reaches the vault while it is locked. */
export function RootLayout() {
  const { system } = usePorts();
  const status = useSessionState((state) => state.status);
  const vault = useSessionState((state) => state.vault);
  const areFontsSettled = useAreFontsSettled();
  const isSheetOpen = useIsSheetOpen() && vault !== null;
  const isCovered = useIsCovered() || !areFontsSettled;
  const isReady = areFontsSettled && status !== 'starting';

  useEffect(() => {
    void system.enableScreenProtection();
  }, [system]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // Android measures text once, so nothing is laid out before the fonts arrive.
  if (!areFontsSettled) return <PrivacyCover />;

  return (
    <VaultContext value={vault}>
      {/* Toggling `aria-hidden` on a flattened view would re-attach every native child. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        <View collapsable={false} aria-hidden={isSheetOpen} style={styles.fill}>
          <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Protected guard={vault !== null}>
              <Stack.Screen name="(vault)" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'locked'}>
              <Stack.Screen name="unlock" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'setup'}>
              <Stack.Screen name="setup" />
              <Stack.Screen name="restore" options={{ animation: 'default' }} />
            </Stack.Protected>
            <Stack.Protected
              guard={status === 'starting' || status === 'newerFormat' || status === 'unreadable'}
            >
              <Stack.Screen name="start" />
            </Stack.Protected>
          </Stack>
        </View>
        {/* A handler that was still running at the lock can present a sheet afterwards. */}
        {vault && <SheetHost />}
        <PositionedToastHost />
      </View>
      <ReminderObserver />
      {isCovered && <PrivacyCover />}
    </VaultContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
