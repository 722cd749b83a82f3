import { createClockAdapter } from './clock';

jest.mock('../../modules/secure-notes', () => ({ secureNotesModule: { getMonotonicTimeMs: () => 1234 } }));

test('reads monotonic time from the native module', () => {
  expect(createClockAdapter().getMonotonicTimeMs()).toBe(1234);
});
