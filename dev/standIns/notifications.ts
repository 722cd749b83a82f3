import type {
  LocalNotification,
  NotificationPermission,
  NotificationsPort,
} from '../../src/core/ports/notifications';
import type { StandInContext } from './context';

const STORAGE_KEY = 'notifications';
const IOS_PENDING_LIMIT = 64;

export interface NotificationDeviceState {
  permission: NotificationPermission;
  scheduled: LocalNotification[];
  delivered: LocalNotification[];
}

export interface NotificationsStandIn extends NotificationsPort {
  /** The permission that the OS prompt results in. */
  promptResult: NotificationPermission;
  exactAlarmSettingsOpenCount: number;
  setPermission(permission: NotificationPermission): Promise<void>;
  /** Delivers what is due by the stand-in clock, then returns the schedule and the tray. */
  readState(): Promise<Readonly<NotificationDeviceState>>;
  /** Without a listener, the tap waits for the next launch. */
  tapNotification(id: string): Promise<void>;
}

function omitId(notifications: LocalNotification[], omittedId: string): LocalNotification[] {
  return notifications.filter(({ id }) => id !== omittedId);
}

export function createNotificationsStandIn({ storage, clock }: StandInContext): NotificationsStandIn {
  const tapListeners = new Set<(id: string) => void>();
  let launchTapId: string | null = null;
  const pendingState = storage
    .readValue<NotificationDeviceState>(STORAGE_KEY)
    .then(
      (state): NotificationDeviceState =>
        state ?? { permission: 'requestable', scheduled: [], delivered: [] },
    );

  function deliverDue(state: NotificationDeviceState): NotificationDeviceState {
    const isDue = ({ fireAt }: LocalNotification) => fireAt <= clock.getCurrentTimeMs();
    if (state.permission !== 'denied')
      state.delivered = [...state.delivered, ...state.scheduled.filter(isDue)];
    state.scheduled = state.scheduled.filter((notification) => !isDue(notification));
    return state;
  }

  async function updateState(
    getChanges: (state: NotificationDeviceState) => Partial<NotificationDeviceState>,
  ): Promise<void> {
    const state = deliverDue(await pendingState);
    await storage.writeValue(STORAGE_KEY, Object.assign(state, getChanges(state)));
  }

  const standIn: NotificationsStandIn = {
    promptResult: 'granted',
    exactAlarmSettingsOpenCount: 0,
    readState: async () => ({ ...deliverDue(await pendingState) }),
    setPermission: (permission) => updateState(() => ({ permission })),
    configureChannel: async () => undefined,
    getPermission: async () => (await standIn.readState()).permission,
    requestPermission: () => standIn.setPermission(standIn.promptResult),
    getScheduledIds: async () => (await standIn.readState()).scheduled.map(({ id }) => id),
    getDeliveredIds: async () => (await standIn.readState()).delivered.map(({ id }) => id),
    cancelNotification: (id) => updateState(({ scheduled }) => ({ scheduled: omitId(scheduled, id) })),
    dismissNotification: (id) => updateState(({ delivered }) => ({ delivered: omitId(delivered, id) })),

    // Like iOS, the stand-in silently drops the oldest request beyond the limit.
    scheduleNotification: (notification) =>
      updateState(({ scheduled }) => ({
        scheduled: [...omitId(scheduled, notification.id), notification].slice(-IOS_PENDING_LIMIT),
      })),

    async openExactAlarmSettings() {
      standIn.exactAlarmSettingsOpenCount += 1;
    },

    async tapNotification(id) {
      await standIn.dismissNotification(id);
      if (tapListeners.size === 0) launchTapId = id;
      tapListeners.forEach((listener) => listener(id));
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapId) listener(launchTapId);
      launchTapId = null;
      return () => tapListeners.delete(listener);
    },
  };
  return standIn;
}
