import fc from 'fast-check';

import {
  createTransferLink,
  encodeTransferPayload,
  formatTransferLink,
  TRANSFER_SECRET,
} from '../../../test/transferLinks';
import { OtpError } from './otpParameters';
import { getScanProgress, mergeScanBatch, readScannedTexts } from './scanBatch';
import { parseTransferLink } from './transferLink';

describe('parseTransferLink', () => {
  test('maps the enum values of an account', () => {
    const link = createTransferLink([{ name: 'zoë', issuer: 'Site', algorithm: 3, digits: 2 }]);
    expect(parseTransferLink(link).accounts).toEqual([
      { issuer: 'Site', label: 'zoë', secret: TRANSFER_SECRET, algorithm: 'SHA512', digits: 8, period: 30 },
    ]);
  });

  test.each([
    ['Site:me', 'Site', 'me'],
    ['note: me', '', 'note: me'],
  ])('reads the name "%s" with issuer "%s" as "%s"', (name, issuer, expectedLabel) => {
    expect(parseTransferLink(createTransferLink([{ name, issuer }])).accounts[0].label).toBe(expectedLabel);
  });

  test('reads a negative batch id', () => {
    expect(parseTransferLink(createTransferLink([{ name: 'me' }], { batchId: -5 })).batchId).toBe(-5);
  });

  test.each(['+', ' ', '-'])('reads "%s" in the data as a plus', (character) => {
    const secret = 'AAAPX3567PX357PP';
    const data = encodeTransferPayload([{ name: 'me', secret }]).toString('base64');
    expect(data).toContain('+');
    const link = `otpauth-migration://offline?data=${data.replaceAll('+', character)}`;
    expect(parseTransferLink(link).accounts[0].secret).toBe(secret);
  });

  test('names each account that it cannot use', () => {
    const link = createTransferLink([
      { name: 'counter', type: 1 },
      { name: 'md5', algorithm: 4 },
      { name: 'seven digits', digits: 3 },
      { name: 'no secret', secret: '' },
      { name: 'usable' },
    ]);
    expect(parseTransferLink(link).refusedAccounts).toEqual([
      { title: 'counter', reason: 'hotp' },
      { title: 'md5', reason: 'otpType' },
      { title: 'seven digits', reason: 'otpType' },
      { title: 'no secret', reason: 'invalidOtp' },
    ]);
  });

  test('refuses a payload that is cut anywhere inside its account', () => {
    const payload = encodeTransferPayload([{ name: 'me' }]);
    const accountEnd = 2 + payload[1];
    for (let length = 0; length < accountEnd; length += 1) {
      expect(() => parseTransferLink(formatTransferLink(payload.subarray(0, length)))).toThrow(OtpError);
    }
  });

  test('refuses a part index beyond the part count', () => {
    const link = createTransferLink([{ name: 'me' }], { partIndex: 2, partCount: 2 });
    expect(() => parseTransferLink(link)).toThrow(OtpError);
  });

  test('refuses random bytes with OtpError', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 20, maxLength: 200 }), (bytes) => {
        expect(() => parseTransferLink(formatTransferLink(Buffer.from(bytes)))).toThrow(OtpError);
      }),
    );
  });
});

describe('scan batches', () => {
  const PLAIN_LINK = `otpauth://totp/plain?secret=${TRANSFER_SECRET}`;

  function createPartLink(partIndex, batchId = 7) {
    return createTransferLink([{ name: `part ${partIndex}` }], { partIndex, partCount: 3, batchId });
  }

  function scanLinks(links) {
    return links.reduce((batch, link) => readScannedTexts(batch, [link]).batch, new Map());
  }

  test('counts a repeated part once', () => {
    const batch = scanLinks([2, 2, 0].map((partIndex) => createPartLink(partIndex)));
    expect(getScanProgress(batch)).toEqual({ scannedCount: 2, partCount: 3 });
  });

  test('merges parts in their own order, not the scanning order', () => {
    const batch = scanLinks([2, 0, 1].map((partIndex) => createPartLink(partIndex)));
    expect(mergeScanBatch(batch).accounts.map(({ label }) => label)).toEqual(['part 0', 'part 1', 'part 2']);
  });

  test('a part of another transfer does not complete the batch', () => {
    const batch = scanLinks([createPartLink(0), createPartLink(1), createPartLink(2, 8)]);
    expect(getScanProgress(batch)).not.toBeNull();
  });

  test('a plain link joins a batch in progress', () => {
    expect(mergeScanBatch(scanLinks([createPartLink(0), PLAIN_LINK])).accounts).toHaveLength(2);
  });

  test('ignores an unrelated code beside the link', () => {
    expect(readScannedTexts(new Map(), ['https://example.com', PLAIN_LINK]).account.label).toBe('plain');
  });

  test('lists an unusable link among several as refused', () => {
    const { batch } = readScannedTexts(new Map(), [PLAIN_LINK, PLAIN_LINK.replace('totp', 'hotp')]);
    expect(mergeScanBatch(batch).refusedAccounts).toEqual([{ title: 'plain', reason: 'hotp' }]);
  });
});
