import { useEffect, useState } from 'react';

import type { BiometricSensor } from '../../src/core/ports/keystore';
import type { KeystoreStandIn } from '../standIns/keystore';
import type { PreviewProps } from './previewProps';

const MINUTE_MS = 60_000;
const CLIPBOARD_POLL_INTERVAL_MS = 200;

function ClipboardControls({ standIns: { clipboard } }: PreviewProps) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setInterval(() => void clipboard.readText().then(setText), CLIPBOARD_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clipboard]);
  return (
    <fieldset>
      <legend>Phone clipboard</legend>
      <output aria-label="Clipboard content">{text || '(empty)'}</output>
      <input
        aria-label="Copy from another app"
        placeholder="Copy from another app"
        onChange={(event) => clipboard.writeText(event.target.value)}
      />
    </fieldset>
  );
}

export function DeviceControls(props: PreviewProps) {
  const { lifecycle, clock, keystore, database } = props.standIns;
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={() => lifecycle.emitState('background')}>Send to background</button>
        <button onClick={() => lifecycle.emitState('active')}>Return to app</button>
        <button onClick={() => clock.advanceTime(5 * MINUTE_MS)}>Skip 5 minutes</button>
        <button onClick={() => clock.advanceTime(15 * 24 * 60 * MINUTE_MS)}>Skip 15 days</button>
        <label>
          <input
            type="checkbox"
            onChange={(event) => Object.assign(database, { isDiskFull: event.target.checked })}
          />
          Disk full
        </label>
      </fieldset>
      <fieldset>
        <legend>Biometrics</legend>
        <select
          aria-label="Sensor"
          onChange={(event) => {
            Object.assign(keystore, { sensor: (event.target.value || null) as BiometricSensor | null });
            // On a phone, enrolment changes in the system settings, and the user then returns to the app.
            lifecycle.emitState('active');
          }}
        >
          <option value="fingerprint">Fingerprint</option>
          <option value="faceId">Face ID</option>
          <option value="">No sensor</option>
        </select>
        <select
          aria-label="Prompt result"
          onChange={(event) =>
            Object.assign(keystore, { promptResult: event.target.value as KeystoreStandIn['promptResult'] })
          }
        >
          <option value="success">Recognised</option>
          <option value="cancelled">Cancelled</option>
          <option value="lockedOut">Locked out</option>
        </select>
        <button onClick={() => void keystore.enrollNewFingerprint()}>Enrol a new fingerprint</button>
      </fieldset>
      <ClipboardControls {...props} />
    </>
  );
}
