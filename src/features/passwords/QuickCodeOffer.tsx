import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';

import { EntryUsage } from '../../core/entries/entryUsage';
import { showToast } from '../../ui/toast';
import { useCopyCode } from '../authenticator/useCopyCode';
import { useSession } from '../shell/appContext';
import { useService } from '../shell/vaultHooks';

/** After a login's password was copied, offers its code when the user returns to the app or unlocks it. */
export function QuickCodeOffer() {
  const session = useSession();
  const usage = useService(EntryUsage);
  const copyCode = useCopyCode();

  const showOffer = useEffectEvent(async () => {
    // The offer is a shortcut that nobody asked for, so a failed write is not reported.
    const offer = await usage.takeCodeOffer().catch(() => null);
    if (!offer) return;
    showToast(t('passwords.codeOffer', { title: offer.title || t('common.untitled') }), {
      tone: 'info',
      action: { label: t('passwords.copy.code'), onPress: () => copyCode(offer.accountId) },
    });
  });

  useEffect(() => {
    void showOffer();
    let hasLeftApp = false;
    return session.state.subscribe(({ lifecycleState, status }) => {
      if (lifecycleState === 'background') hasLeftApp = true;
      if (lifecycleState !== 'active' || !hasLeftApp) return;
      hasLeftApp = false;
      // When returning locks the vault, the offer waits for the unlock.
      if (status === 'unlocked') void showOffer();
    });
  }, [session]);

  return null;
}
