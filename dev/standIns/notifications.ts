import type { NotificationsPort } from '../../src/core/ports/notifications';
import type { StandInContext } from './context';

export function createNotificationsStandIn(context: StandInContext): NotificationsPort {
  return {};
}
