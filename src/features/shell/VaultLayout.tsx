import { Stack } from 'expo-router';
import { use } from 'react';

import { PasswordAuditRunner } from '../audit/PasswordAuditRunner';
import { AutoBackupRunner } from '../backup/AutoBackupRunner';
import { QuickCodeOffer } from '../passwords/QuickCodeOffer';
import { SearchQueryProvider } from '../search/searchQuery';
import { ReminderRunner } from '../tasks/ReminderRunner';
import { useUnlockPrompts } from '../unlock/useUnlockPrompts';
import { PrivacyCover } from './PrivacyCover';
import { useNavigationRestore } from './useNavigationRestore';
import { VaultContext } from './vaultHooks';

/** Work that runs while the vault is unlocked. It may navigate, so it starts after the restore. */
function BackgroundWork() {
  useUnlockPrompts();
  return (
    <>
      <ReminderRunner />
      <AutoBackupRunner />
      <PasswordAuditRunner />
      <QuickCodeOffer />
    </>
  );
}

function UnlockedStack() {
  const isRestored = useNavigationRestore();
  return (
    <SearchQueryProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      {isRestored ? <BackgroundWork /> : <PrivacyCover />}
    </SearchQueryProvider>
  );
}

export function VaultLayout() {
  // The router removes this route one render after the lock.
  return use(VaultContext) && <UnlockedStack />;
}
