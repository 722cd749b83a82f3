import type { NotificationsPort } from '../core/ports/notifications';

export function createNotificationsAdapter(): NotificationsPort {
  return {};
}
