import { AppState } from 'react-native';

import type { LifecyclePort } from '../core/ports/lifecycle';

export function createLifecycleAdapter(): LifecyclePort {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },
  };
}
