import { parseCalendarDate, parseCardExpiry, parseTimestamp } from './sourceValues';

test.each(['2027-04', '202704', '04/27', '4/2027', '042027', 'April,2027'])(
  'reads the card expiry %s',
  (text) => {
    expect(parseCardExpiry(text)).toEqual({ month: 4, year: 2027 });
  },
);

test.each(['2027-4-2', 'April,2,2027'])('reads the date %s', (text) => {
  expect(parseCalendarDate(text)).toBe('2027-04-02');
});

test.each(['04/02/2027', '2027-02-30'])('does not guess the date %s', (text) => {
  expect(parseCalendarDate(text)).toBeNull();
});

test.each(['1700000000', '1700000000000', '2023-11-14T22:13:20Z'])('reads the time %s', (text) => {
  expect(parseTimestamp(text)).toBe(1_700_000_000_000);
});
