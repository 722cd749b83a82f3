import { type Href, router, useNavigation } from 'expo-router';
import { CommonActions, type NavigationState } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import type { VaultSession } from '../../core/session/vaultSession';
import { DraftService } from '../../core/storage/drafts';
import { useSession } from './appContext';
import { useService } from './vaultHooks';

/** Routes hold ids only, so this state may outlive a lock. Each screen asks its own gate again when it remounts. */
const stateBeforeLock = new WeakMap<VaultSession, NavigationState['routes'][number]['state']>();

/**
 * After an unlock, returns to the screens that were open; after a restart, to a form that has a draft.
 * Returns true once that is done.
 */
export function useNavigationRestore(): boolean {
  const session = useSession();
  const drafts = useService(DraftService);
  // The root stack, whose only route is the `(vault)` group.
  const navigation = useNavigation();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // The navigators of this commit register their state after their effects have run.
    const timer = setTimeout(() => {
      const savedState = stateBeforeLock.get(session);
      stateBeforeLock.delete(session);
      if (savedState) {
        navigation.dispatch((state) =>
          CommonActions.reset({
            ...state,
            routes: state.routes.map((route) => ({ ...route, state: savedState })),
          }),
        );
      } else {
        for (const href of drafts.getDraftHrefs()) router.push(href as Href);
      }
      setIsRestored(true);
    }, 0);

    const unsubscribe = session.state.subscribe(({ status }, previousState) => {
      const isWipe = session.meta.getValues().isErasePending;
      if (status === 'locking' && previousState.status === 'unlocked' && !isWipe) {
        stateBeforeLock.set(session, navigation.getState()?.routes[0]?.state);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [session, drafts, navigation]);

  return isRestored;
}
