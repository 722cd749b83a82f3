import { base32nopad } from '@scure/base';
import fc from 'fast-check';
import { Secret, TOTP } from 'otpauth';

import { createCryptoStandIn } from '../../../dev/standIns/crypto';
import { OTP_ALGORITHMS } from './otpAccount';
import { computeCode, getCodeIdentity, getRemainingMs, getTimeStep } from './totp';

const crypto = createCryptoStandIn();

const RFC_KEY_LENGTHS = { SHA1: 20, SHA256: 32, SHA512: 64 };
/** RFC 6238 appendix B: Unix seconds, then the codes for SHA1, SHA256 and SHA512. */
const RFC_VECTORS = [
  [59, '94287082', '46119246', '90693936'],
  [1111111109, '07081804', '68084774', '25091201'],
  [1111111111, '14050471', '67062674', '99943326'],
  [1234567890, '89005924', '91819424', '93441116'],
  [2000000000, '69279037', '90698825', '38618901'],
  [20000000000, '65353130', '77737706', '47863826'],
].flatMap(([seconds, ...codes]) => codes.map((code, index) => [OTP_ALGORITHMS[index], seconds, code]));

test.each(RFC_VECTORS)('RFC 6238 vector: %s at %d is %s', async (algorithm, seconds, expectedCode) => {
  const secret = base32nopad.encode(Buffer.alloc(RFC_KEY_LENGTHS[algorithm], '1234567890'));
  const timeStep = getTimeStep(seconds * 1000, 30);
  expect(await computeCode(crypto, { secret, algorithm, digits: 8 }, timeStep)).toBe(expectedCode);
});

test('agrees with the otpauth library for secrets of any length', async () => {
  const parameters = fc.record({
    secret: fc.stringMatching(/^[A-Z2-7]{2,130}$/, { size: 'max' }),
    algorithm: fc.constantFrom(...OTP_ALGORITHMS),
    digits: fc.constantFrom(6, 8),
    period: fc.integer({ min: 1, max: 300 }),
  });
  await fc.assert(
    fc.asyncProperty(parameters, fc.integer({ min: 0, max: 2 ** 45 }), async (account, timestamp) => {
      const reference = new TOTP({ ...account, secret: Secret.fromBase32(account.secret) });
      const code = await computeCode(crypto, account, getTimeStep(timestamp, account.period));
      expect(code).toBe(reference.generate({ timestamp }));
    }),
  );
});

test.each([
  [60_000, 30_000],
  [89_999, 1],
])('at %d ms, %d ms of a 30 s period remain', (timeMs, expectedMs) => {
  expect(getRemainingMs(timeMs, 30)).toBe(expectedMs);
});

test('secrets that differ only in discarded bits have one code identity', () => {
  const settings = { algorithm: 'SHA1', digits: 6, period: 30 };
  expect(getCodeIdentity({ ...settings, secret: 'JBSWY3DPEHPK3PXPAA' })).toBe(
    getCodeIdentity({ ...settings, secret: 'JBSWY3DPEHPK3PXPAB' }),
  );
});
