import { useEffect, useState } from 'react';

import type { NotificationPermission } from '../../src/core/ports/notifications';
import type { NotificationDeviceState } from '../standIns/notifications';
import type { PreviewProps } from './previewProps';

const POLL_INTERVAL_MS = 200;

export function NotificationControls({ standIns: { notifications, lifecycle } }: PreviewProps) {
  const [state, setState] = useState<NotificationDeviceState | null>(null);
  useEffect(() => {
    const timer = setInterval(() => void notifications.readState().then(setState), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);
  if (!state) return null;

  // On a phone, the user leaves the app to change a permission.
  async function changePermission(permission: NotificationPermission) {
    lifecycle.emitState('inactive');
    await notifications.setPermission(permission);
    setState(await notifications.readState());
    lifecycle.emitState('active');
  }

  async function tapNotification(id: string) {
    await notifications.tapNotification(id);
    lifecycle.emitState('active');
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <select
        aria-label="Notification permission"
        value={state.permission}
        onChange={(event) => void changePermission(event.target.value as NotificationPermission)}
      >
        <option value="requestable">Not asked yet</option>
        <option value="granted">Allowed</option>
        <option value="inexact">Allowed, without exact alarms</option>
        <option value="denied">Denied</option>
      </select>
      <output aria-label="Scheduled notifications">{state.scheduled.length} scheduled</output>
      <div role="group" aria-label="Notification tray" style={{ display: 'grid', gap: 6 }}>
        {state.delivered.map(({ id, title, body }) => (
          <button key={id} onClick={() => void tapNotification(id)}>
            {body === null ? title : `${title}: ${body}`}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
