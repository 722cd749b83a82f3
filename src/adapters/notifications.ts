import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { secureNotesModule } from '../../modules/secure-notes';
import type { NotificationPermission, NotificationsPort } from '../core/ports/notifications';

const CHANNEL_ID = 'task-reminders';

async function getAndroidPermission(): Promise<NotificationPermission> {
  // The user can block the channel while the app as a whole stays allowed.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  return secureNotesModule.canScheduleExactAlarms() ? 'granted' : 'inexact';
}

export function createNotificationsAdapter(): NotificationsPort {
  const isAndroid = Platform.OS === 'android';

  // Without a handler, a notification that fires while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannel(name) {
      if (!isAndroid) return;
      // Omitting `sound` selects the default sound; a string would name a bundled file.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    },

    async getPermission() {
      // On Android 13 and later, `granted` stays true when notifications are blocked; `status` does not.
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status !== Notifications.PermissionStatus.GRANTED) {
        return canAskAgain && !granted ? 'requestable' : 'denied';
      }
      return isAndroid ? getAndroidPermission() : 'granted';
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

    async scheduleNotification({ id, title, body, fireAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, priority: Notifications.AndroidNotificationPriority.HIGH },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async getScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },

    async getDeliveredIds() {
      return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    subscribeToTaps(listener) {
      let lastTappedId: string | undefined;
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        if (notification.request.identifier === lastTappedId) return;
        lastTappedId = notification.request.identifier;
        listener(lastTappedId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
