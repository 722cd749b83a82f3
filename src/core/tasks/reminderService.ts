import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../async/serialQueue';
import type { Ports } from '../ports';
import type { LocalNotification, NotificationPermission, NotificationsPort } from '../ports/notifications';
import type { UnlockedVault } from '../session/unlockedVault';
import { mapById } from '../storage/recordType';
import { defineSetting, getSetting, settingType } from '../storage/settings';
import { findNextReminder, getTaskIdOfReminder, planReminders } from './reminderPlan';
import { isTaskOpen, type TaskSummary, taskType } from './task';

export const hideReminderTitlesSetting = defineSetting('hideReminderTitles', z.boolean(), false);

/** Android can deliver an inexact alarm this late. Until then it is pending, not stale. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;

/** Text in the user's language. */
export interface ReminderLabels {
  title: string;
  channelName: string;
}

export interface ReminderState {
  /** Null until the OS has answered. */
  permission: NotificationPermission | null;
  /** The last reconciliation left the OS schedule incomplete. */
  hasFailed: boolean;
}

/** Everything that a reconciliation needs from the vault, so that it can finish after a lock. */
interface VaultSnapshot {
  tasks: readonly TaskSummary[];
  areTitlesHidden: boolean;
  labels: ReminderLabels;
}

const queuesByPort = new WeakMap<NotificationsPort, SerialQueue>();

/** The queue outlives an unlock, so a wipe runs after the reconciliations that are still in flight. */
function enqueueScheduleChange(notifications: NotificationsPort, operation: () => Promise<void>) {
  const queue = queuesByPort.get(notifications) ?? new SerialQueue();
  queuesByPort.set(notifications, queue);
  return queue.enqueue(operation);
}

/** Cancels and dismisses every notification for which the matching predicate is false. */
async function removeNotifications(
  notifications: NotificationsPort,
  shouldStayScheduled: (id: string) => boolean,
  shouldStayDelivered: (id: string) => boolean,
): Promise<PromiseSettledResult<void>[]> {
  const staleScheduledIds = (await notifications.getScheduledIds()).filter((id) => !shouldStayScheduled(id));
  const staleDeliveredIds = (await notifications.getDeliveredIds()).filter((id) => !shouldStayDelivered(id));
  return Promise.allSettled([
    ...staleScheduledIds.map((id) => notifications.cancelNotification(id)),
    ...staleDeliveredIds.map((id) => notifications.dismissNotification(id)),
  ]);
}

/** Reconciles the OS with a device that has no vault. */
export function clearReminders(notifications: NotificationsPort): Promise<void> {
  const isExpected = () => false;
  return enqueueScheduleChange(notifications, async () => {
    await removeNotifications(notifications, isExpected, isExpected);
  });
}

/** Keeps the OS notification schedule equal to the reminders of the open tasks. */
export class ReminderService {
  readonly state = createStore<ReminderState>(() => ({ permission: null, hasFailed: false }));
  private labels: ReminderLabels | null = null;
  private latestSnapshot: VaultSnapshot | null = null;
  /**
   * What this unlock has scheduled, by id. It starts empty because Android still lists the alarms
   * that a force-stop removed, so each unlock schedules everything again.
   */
  private scheduledSignatures = new Map<string, string>();

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'notifications'>,
  ) {
    // The subscription lasts until the store closes, so it also sees the writes that a lock drains.
    vault.store.subscribe((changedIdsByType) => {
      const hasSettingChanged = changedIdsByType.get(settingType)?.includes(hideReminderTitlesSetting.id);
      if (changedIdsByType.has(taskType) || hasSettingChanged) void this.reconcileReminders();
    });
    vault.addCloseHandler(() => {
      this.labels = null;
    });
  }

  /** Nothing is scheduled before the first call. */
  setLabels(labels: ReminderLabels): Promise<void> {
    this.labels = labels;
    return this.reconcileReminders();
  }

  /** Never rejects: `state` reports the outcome. */
  reconcileReminders(): Promise<void> {
    const { labels } = this;
    if (!labels) return Promise.resolve();
    const { store } = this.vault;
    this.latestSnapshot = {
      tasks: store.getSummaries(taskType),
      areTitlesHidden: getSetting(store, hideReminderTitlesSetting),
      labels,
    };
    return enqueueScheduleChange(this.ports.notifications, async () => {
      // Of several queued calls, the first applies the latest snapshot and the others find none.
      const snapshot = this.latestSnapshot;
      this.latestSnapshot = null;
      if (!snapshot) return;
      const isComplete = await this.applySnapshot(snapshot).catch(() => false);
      this.state.setState({ hasFailed: !isComplete });
    });
  }

  /** Shows the OS prompt if the OS still allows one. */
  async requestPermission(): Promise<void> {
    await this.reconcileReminders();
    if (this.state.getState().permission !== 'requestable') return;
    await this.vault.guards.autoLock.runWithSystemUi(() => this.ports.notifications.requestPermission());
    await this.reconcileReminders();
  }

  /** Resolves to false when a call failed. One failure does not stop the other reminders. */
  private async applySnapshot({ tasks, areTitlesHidden, labels }: VaultSnapshot): Promise<boolean> {
    const { clock, notifications } = this.ports;
    await notifications.configureChannel(labels.channelName);
    const permission = await notifications.getPermission();
    this.state.setState({ permission });

    const currentTimeMs = clock.getCurrentTimeMs();
    const isAllowed = permission === 'granted' || permission === 'inexact';
    const reminders = isAllowed ? await planReminders(tasks, currentTimeMs) : [];
    const plannedIds = new Set(reminders.map(({ id }) => id));
    const openTasksById = mapById(tasks.filter(isTaskOpen));

    function isAwaitingDelivery(id: string): boolean {
      const task = openTasksById.get(getTaskIdOfReminder(id));
      const reminder = task && findNextReminder(task, currentTimeMs - MAX_DELIVERY_DELAY_MS);
      return reminder?.id === id && reminder.fireAt <= currentTimeMs;
    }

    const removalResults = await removeNotifications(
      notifications,
      (id) => plannedIds.has(id) || isAwaitingDelivery(id),
      (id) => openTasksById.has(getTaskIdOfReminder(id)),
    );
    const scheduleResults = await this.scheduleChanged(
      reminders.map(({ id, fireAt, task }) => ({
        id,
        fireAt,
        title: labels.title,
        body: areTitlesHidden ? null : task.title,
      })),
      permission,
    );
    return [...removalResults, ...scheduleResults].every(({ status }) => status === 'fulfilled');
  }

  private async scheduleChanged(
    plannedNotifications: LocalNotification[],
    permission: NotificationPermission,
  ) {
    const { notifications } = this.ports;
    const scheduledIds = new Set(await notifications.getScheduledIds());
    const previousSignatures = this.scheduledSignatures;
    this.scheduledSignatures = new Map();
    return Promise.allSettled(
      plannedNotifications.map(async (notification) => {
        // An alarm stays inexact until it is scheduled again, so the permission is part of the signature.
        const signature = JSON.stringify([notification, permission]);
        if (!scheduledIds.has(notification.id) || previousSignatures.get(notification.id) !== signature) {
          await notifications.scheduleNotification(notification);
        }
        this.scheduledSignatures.set(notification.id, signature);
      }),
    );
  }
}
