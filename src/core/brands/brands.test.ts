import brandMarks from './brandMarks.json';
import { findBrandMark } from './brands';

test.each([
  ['Work', 'https://gist.github.com/login', 'GitHub'],
  ['Inbox', 'mail.google.com', 'Gmail'],
  ['Account', 'accounts.google.com', 'Google'],
  ['PayPal', 'etsy.com', 'Etsy'],
  [' paypal ', '', 'PayPal'],
  ['www.spotify.com', '', 'Spotify'],
])('the title %j with the URL %j shows %s', (title, url, expectedName) => {
  expect(findBrandMark(title, url)?.name).toBe(expectedName);
});

test.each([
  ['Work', 'notgithub.com'],
  ['Work', 'github.com.example.org'],
  ['Work', 'https://github.com@example.org'],
  ['GitHub notes', ''],
  ['', ''],
])('the title %j with the URL %j shows no mark', (title, url) => {
  expect(findBrandMark(title, url)).toBeUndefined();
});

test('every bundled domain resolves to its own mark', () => {
  for (const mark of brandMarks.marks) {
    for (const domain of mark.domains) expect(findBrandMark('', domain)?.name).toBe(mark.name);
  }
});
