import { createCard, createIdentity, createLogin } from '../../../test/records';
import { setTimeZone } from '../../../test/timeZone';
import { getExpiryDate, getExpiryReminderTime, getExpiryStatus } from './expiry';

const NOW = Date.parse('2027-01-10T22:00-05:00');

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['a card', createCard({ expiryMonth: 2, expiryYear: 2028 }), '2028-02-29'],
  ['a card without a month', createCard({ expiryMonth: null }), null],
  ['a document', createIdentity({ expiryDate: '2031-04-12' }), '2031-04-12'],
  ['a login', createLogin(), null],
])('returns the last valid day of %s', (_description, entry, expectedDate) => {
  expect(getExpiryDate(entry)).toBe(expectedDate);
});

test.each([
  ['2027-01-09', 'expired'],
  ['2027-01-10', 'expiring'],
  ['2027-04-10', 'expiring'],
  ['2027-04-11', 'valid'],
])('classifies %s as %s on 10 January local time', (expiryDate, expectedStatus) => {
  expect(getExpiryStatus(expiryDate, NOW)).toBe(expectedStatus);
});

test.each([
  ['identity', '2027-12-31', '2027-10-02T09:00-04:00'],
  ['card', '2027-12-31', '2027-12-01T09:00-05:00'],
  ['identity', '2027-01-31', '2027-01-24T09:00-05:00'],
  ['identity', '2027-01-11', '2027-01-11T09:00-05:00'],
  ['card', '2026-12-31', null],
])('sets the reminder of a %s that expires on %s to %s', (type, expiryDate, expectedTime) => {
  expect(getExpiryReminderTime(type, expiryDate, NOW)).toBe(expectedTime && Date.parse(expectedTime));
});
