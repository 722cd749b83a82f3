/**
 * `requestable`: not granted, and the OS will still show its prompt. `inexact`: granted, but Android
 * may delay delivery because the app lacks the exact-alarm grant.
 */
export type NotificationPermission = 'granted' | 'inexact' | 'requestable' | 'denied';

/** The OS stores every field unencrypted. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string | null;
  fireAt: number;
}

export interface NotificationsPort {
  /** Creates or renames the Android channel. Call it before requesting permission or scheduling. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Opens system UI. */
  requestPermission(): Promise<void>;
  /** Opens system UI. Android only. */
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a scheduled notification that has the same id. `fireAt` must be in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** The notifications that are still in the tray. */
  getDeliveredIds(): Promise<string[]>;
  dismissNotification(id: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that removes `listener`. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
