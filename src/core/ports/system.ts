export type HapticEffect = 'selection' | 'success' | 'error';

export interface SystemPort {
  /** Blocks screenshots and recordings, and hides the app's content in the app switcher. */
  enableScreenProtection(): Promise<void>;
  /** BCP 47 tags in the user's order of preference. */
  getPreferredLocales(): string[];
  /** Null when the device does not report a preference. */
  getUses24HourClock(): boolean | null;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playHaptic(effect: HapticEffect): void;
}
