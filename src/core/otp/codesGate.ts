import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { defineSetting } from '../storage/settings';

export const lockCodesSetting = defineSetting('lockCodes', z.boolean(), false);

/** Remembers, until the vault locks, for which part of the app the user has passed "Lock codes". */
export class CodesGate {
  readonly state = createStore<{ openScope: string | null }>(() => ({ openScope: null }));

  openGate(scope: string): void {
    this.state.setState({ openScope: scope });
  }

  closeGate(): void {
    this.state.setState({ openScope: null });
  }
}
