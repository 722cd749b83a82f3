import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import type { HapticEffect, SystemPort } from '../core/ports/system';

const PROTECTION_RETRY_DELAY_MS = 100;
const MAX_BLUR_INTENSITY = 1;

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createSystemAdapter(): SystemPort {
  let protectionCount = 0;

  async function preventScreenCapture(): Promise<void> {
    // The package ignores a repeated key, but a recreated Android activity needs the flag again.
    protectionCount += 1;
    try {
      await preventScreenCaptureAsync(`root-${protectionCount}`);
    } catch {
      // The call rejects until the app has a window or an activity.
      await new Promise((resolve) => setTimeout(resolve, PROTECTION_RETRY_DELAY_MS));
      await preventScreenCapture();
    }
  }

  return {
    async enableScreenProtection() {
      await preventScreenCapture();
      if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    },
    getPreferredLocales: () => getLocales().map(({ languageTag }) => languageTag),
    getUses24HourClock: () => getCalendars()[0].uses24hourClock,
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    // A device without a vibrator rejects.
    playHaptic: (effect) => void HAPTIC_PLAYERS[effect]().catch(() => undefined),
  };
}
