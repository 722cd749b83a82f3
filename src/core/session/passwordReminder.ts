import { z } from 'zod';

import type { Ports } from '../ports';
import { defineSetting, getSetting, saveSetting } from '../storage/settings';
import type { UnlockedVault } from './unlockedVault';

export const PASSWORD_REMINDER_INTERVAL_MS = 14 * 24 * 60 * 60 * 1000;

const lastReminderSetting = defineSetting('passwordReminderAt', z.number(), 0);

/** Tracks when a user who unlocks with biometrics should be invited to type the master password. */
export class PasswordReminder {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
  ) {}

  isDue(): boolean {
    const elapsedMs = this.ports.clock.getCurrentTimeMs() - getSetting(this.vault.store, lastReminderSetting);
    return Math.abs(elapsedMs) >= PASSWORD_REMINDER_INTERVAL_MS;
  }

  restartInterval(): Promise<void> {
    return saveSetting(this.vault.store, lastReminderSetting, this.ports.clock.getCurrentTimeMs());
  }
}
