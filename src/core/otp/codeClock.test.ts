import { createClockStandIn } from '../../../dev/standIns/clock';
import { createLifecycleStandIn } from '../../../dev/standIns/lifecycle';
import { CodeClock } from './codeClock';

let codeClock;

beforeEach(() => {
  jest.useFakeTimers({ now: 10_400 });
  const ports = { clock: createClockStandIn(), lifecycle: createLifecycleStandIn() };
  codeClock = new CodeClock({ addCloseHandler: jest.fn() }, ports);
});

afterEach(() => jest.useRealTimers());

test('ticks on each whole second', () => {
  const tickTimesMs = [];
  codeClock.subscribe(() => tickTimesMs.push(Date.now()));
  jest.advanceTimersByTime(2000);
  expect(tickTimesMs).toEqual([11_000, 12_000]);
});

test('runs one timer for any number of listeners', () => {
  for (let index = 0; index < 50; index += 1) codeClock.subscribe(jest.fn());
  jest.advanceTimersByTime(2000);
  expect(jest.getTimerCount()).toBe(1);
});

test('stops its timer after the last listener leaves', () => {
  const unsubscribe = codeClock.subscribe(jest.fn());
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
