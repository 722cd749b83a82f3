import { createTestVault, startTestSession } from '../../../test/testVault';
import { getLockoutDurationMs, LockoutError } from './passwordThrottle';

const rejectPassword = () => Promise.reject(new Error('wrong password'));

async function failAttempts(attemptCount) {
  const { ports, session } = await createTestVault();
  for (let index = 0; index < attemptCount; index += 1)
    await session.throttle.runAttempt('master', rejectPassword).catch(() => undefined);
  return { ports, throttle: session.throttle };
}

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [9, 480_000],
  [10, 900_000],
  [5000, 900_000],
])('%i failures give a delay of %i ms', (failedAttemptCount, expectedDurationMs) => {
  expect(getLockoutDurationMs(failedAttemptCount)).toBe(expectedDurationMs);
});

test('does not verify a password during a lockout', async () => {
  const { throttle } = await failAttempts(5);
  await expect(throttle.runAttempt('master', async () => 'verified')).rejects.toThrow(LockoutError);
});

test('ends the lockout after its delay', async () => {
  const { ports, throttle } = await failAttempts(5);
  ports.clock.advanceTime(30_000);
  expect(throttle.getLockout('master')).toBeNull();
});

test('ignores a change of the wall clock', async () => {
  const { ports, throttle } = await failAttempts(5);
  ports.clock.setCurrentTime(Date.UTC(2100, 0));
  expect(throttle.getLockout('master')).toMatchObject({ durationMs: 30_000 });
});

test('restarts the delay after a reboot', async () => {
  const { ports } = await failAttempts(5);
  ports.clock.advanceTime(29_000);
  ports.clock.rebootDevice();
  const { session } = await startTestSession(ports);
  expect(session.throttle.getLockout('master').remainingMs).toBeGreaterThan(1000);
});

test('counts an attempt that is killed during key derivation', async () => {
  const { ports, throttle } = await failAttempts(4);
  await new Promise((onStarted) => throttle.runAttempt('master', () => new Promise(() => onStarted())));
  const { session } = await startTestSession(ports);
  expect(session.throttle.getLockout('master')).not.toBeNull();
});

test('resets the count after a success', async () => {
  const { throttle } = await failAttempts(4);
  await throttle.runAttempt('master', async () => undefined);
  await throttle.runAttempt('master', rejectPassword).catch(() => undefined);
  expect(throttle.getLockout('master')).toBeNull();
});

test('keeps the count when another password succeeds', async () => {
  const { throttle } = await failAttempts(5);
  await throttle.runAttempt('note/a', async () => undefined);
  expect(throttle.getLockout('master')).not.toBeNull();
});
