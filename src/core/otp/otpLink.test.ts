import fc from 'fast-check';

import { MAX_LINK_LENGTH } from './linkSyntax';
import { OTP_ALGORITHMS } from './otpAccount';
import { formatOtpLink, parseOtpLink } from './otpLink';
import { OtpError } from './otpParameters';

const SECRET = 'JBSWY3DPEHPK3PXP';

function createLink({ type = 'totp', path = 'Site:me', secret = SECRET, query = '' }) {
  return `otpauth://${type}/${path}?secret=${secret}${query}`;
}

function getParseError(link) {
  try {
    parseOtpLink(link);
  } catch (error) {
    return error;
  }
}

test('defaults to SHA1, 6 digits and 30 seconds', () => {
  expect(parseOtpLink(createLink({}))).toEqual({
    issuer: 'Site',
    label: 'me',
    secret: SECRET,
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
  });
});

test.each([
  ['Site%3Ame', '', 'Site', 'me'],
  ['Site:%20me', '', 'Site', 'me'],
  ['Shop%3A%20North:me', '', 'Shop: North', 'me'],
  ['Shop: North:me', '&issuer=Shop:+North', 'Shop: North', 'me'],
  ['me+tag@example.com', '&issuer=Big+Shop', 'Big Shop', 'me+tag@example.com'],
  ['Old:me', '&issuer=New', 'New', 'me'],
  ['Site:me', '&issuer', 'Site', 'me'],
  ['me', '&issuer=A%26B%20%235', 'A&B #5', 'me'],
  ['100% Bank:who? #1', '', '100% Bank', 'who? #1'],
  ['%E6%97%A5%E6%9C%AC:zo%C3%AB', '', '日本', 'zoë'],
  [':me', '', '', 'me'],
  ['', '', '', ''],
])('reads the names in path "%s" with query "%s"', (path, query, issuer, label) => {
  expect(parseOtpLink(createLink({ path, query }))).toMatchObject({ issuer, label });
});

test.each([
  ['jbswy3dpehpk3pxp', SECRET],
  ['JBSW%20Y3DP+EHPK-3PXP', SECRET],
  [`${SECRET}AE======`, `${SECRET}AE`],
  [`${SECRET}AE%3d%3D`, `${SECRET}AE`],
  [`${SECRET}B`, `${SECRET}B`],
])('normalizes the secret %s', (secret, expectedSecret) => {
  expect(parseOtpLink(createLink({ secret })).secret).toBe(expectedSecret);
});

test.each([
  '&algorithm=sha256&digits=8&period=60',
  '&Algorithm=SHA-256&DIGITS=8&Period=60',
  '&amp;algorithm=HmacSHA256&amp;digits=8&amp;period=60',
])('reads the settings in %s', (query) => {
  expect(parseOtpLink(createLink({ query }))).toMatchObject({ algorithm: 'SHA256', digits: 8, period: 60 });
});

test.each([
  [{ secret: SECRET.slice(1) }, 'invalidOtp'],
  [{ secret: `${SECRET}18` }, 'invalidOtp'],
  [{ secret: `${SECRET}ß` }, 'invalidOtp'],
  [{ secret: `${SECRET}=A` }, 'invalidOtp'],
  [{ secret: '' }, 'invalidOtp'],
  [{ query: `&secret=${SECRET}AA` }, 'invalidOtp'],
  [{ type: 'hotp' }, 'hotp'],
  [{ type: 'steam' }, 'steam'],
  [{ query: '&encoder=steam' }, 'steam'],
  [{ type: 'motp' }, 'otpType'],
  [{ query: '&algorithm=MD5' }, 'otpType'],
  [{ query: '&digits=7' }, 'otpType'],
  [{ query: '&digits=six' }, 'otpType'],
  [{ query: '&period=0' }, 'otpType'],
  [{ query: '&period=1.5' }, 'otpType'],
])('refuses %j with reason %s', (parts, reason) => {
  expect(getParseError(createLink(parts))).toMatchObject({ name: 'OtpError', reason });
});

test('refuses a link of another scheme', () => {
  expect(getParseError(`https://example.com/?secret=${SECRET}`).reason).toBe('invalidOtp');
});

test('refuses a link above the length limit', () => {
  expect(getParseError(createLink({ path: 'a'.repeat(MAX_LINK_LENGTH) })).reason).toBe('invalidOtp');
});

test('names the refused account', () => {
  expect(getParseError(createLink({ type: 'hotp' })).title).toBe('Site');
});

test('keeps the secret out of the error message', () => {
  expect(getParseError(createLink({ secret: `${SECRET}!` })).message).not.toContain(SECRET);
});

test('accepts a short secret in an import', () => {
  expect(parseOtpLink(createLink({ secret: 'MFRGG' }), { isImport: true }).secret).toBe('MFRGG');
});

const linkText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...':%+&?#=/ a', '%3A', '&amp;'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  ),
});

test('formatting then parsing returns the same account', () => {
  const name = linkText.map((text) => text.trim());
  const accounts = fc.record({
    issuer: name,
    label: name,
    secret: fc.stringMatching(/^[A-Z2-7]{16,64}$/),
    algorithm: fc.constantFrom(...OTP_ALGORITHMS),
    digits: fc.constantFrom(6, 8),
    period: fc.integer({ min: 1, max: 86_400 }),
  });
  fc.assert(
    fc.property(accounts, (account) => {
      expect(parseOtpLink(formatOtpLink(account))).toEqual(account);
    }),
    { numRuns: 1000 },
  );
});

test('formats a lone surrogate as U+FFFD and keeps a whole pair', () => {
  const account = { ...parseOtpLink(createLink({})), label: '🔑\ud800' };
  expect(parseOtpLink(formatOtpLink(account)).label).toBe('🔑\ufffd');
});

test('arbitrary text after the prefix fails only with OtpError', () => {
  fc.assert(
    fc.property(linkText, linkText, (path, secret) => {
      expect(getParseError(createLink({ path, secret: `!${secret}` }))).toBeInstanceOf(OtpError);
    }),
  );
});
