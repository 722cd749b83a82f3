import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`. Node reloads the time zone only for the original.
const hostEnvironment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Changes the time zone of `Date` and `Intl` until the end of the test. */
export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

afterEach(() => {
  hostEnvironment.TZ = originalTimeZone;
});
