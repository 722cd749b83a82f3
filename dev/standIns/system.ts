import type { SystemPort } from '../../src/core/ports/system';

export interface SystemStandIn extends SystemPort {
  preferredLocales: readonly string[];
  isScreenProtected: boolean;
  /** Every URL that the app asked the OS to open; the system settings appear as `app-settings:`. */
  openedUrls: string[];
}

export function createSystemStandIn(): SystemStandIn {
  const standIn: SystemStandIn = {
    preferredLocales: ['en-GB'],
    isScreenProtected: false,
    openedUrls: [],
    async enableScreenProtection() {
      standIn.isScreenProtected = true;
    },
    getPreferredLocales: () => [...standIn.preferredLocales],
    getUses24HourClock: () => null,
    openUrl: async (url) => void standIn.openedUrls.push(url),
    openAppSettings: () => standIn.openUrl('app-settings:'),
    playHaptic: () => undefined,
  };
  return standIn;
}
