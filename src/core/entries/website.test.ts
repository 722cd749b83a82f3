import fc from 'fast-check';

import { getHostname, getWebUrl } from './website';

test.each([
  ['https://www.Example.com/login?next=1', 'example.com'],
  ['example.com:8443/admin', 'example.com'],
  ['https://user:p@ss@example.com', 'example.com'],
  ['https://example.org\\@example.com', 'example.org'],
  ['', ''],
])('the hostname of %j is %j', (website, expected) => {
  expect(getHostname(website)).toBe(expected);
});

test.each([
  ['example.com', 'https://example.com'],
  [' example.com:8443/a?b=1 ', 'https://example.com:8443/a?b=1'],
  ['HTTP://router/Admin', 'http://router/Admin'],
])('opens %j as %s', (website, expected) => {
  expect(getWebUrl(website)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  'file:///vault.db',
  'intent://example.com#Intent;end',
  'securenotes://settings',
  'mailto:me@example.com',
  'tel:12345',
  'https://',
  'my bank',
])('does not open %j', (website) => {
  expect(getWebUrl(website)).toBeNull();
});

test('returns only http and https URLs', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl({ validSchemes: ['http', 'ftp'] })), (website) => {
      const url = getWebUrl(website);
      return url === null || /^https?:\/\//.test(url);
    }),
  );
});
