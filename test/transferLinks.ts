import { base32nopad } from '@scure/base';
import { PbfWriter } from 'pbf';

export const TRANSFER_SECRET = 'ORZGC3TTMZSXELJR';

function writeAccount(
  { secret = TRANSFER_SECRET, name, issuer = '', algorithm = 1, digits = 1, type = 2 },
  writer,
) {
  writer.writeBytesField(1, base32nopad.decode(secret));
  writer.writeStringField(2, name);
  writer.writeStringField(3, issuer);
  writer.writeVarintField(4, algorithm);
  writer.writeVarintField(5, digits);
  writer.writeVarintField(6, type);
}

/** Encodes a Google Authenticator payload. `algorithm`, `digits` and `type` are its enum values. */
export function encodeTransferPayload(accounts, { partIndex = 0, partCount = 1, batchId = 7 } = {}) {
  const writer = new PbfWriter();
  for (const account of accounts) writer.writeMessage(1, writeAccount, account);
  writer.writeVarintField(2, 1);
  writer.writeVarintField(3, partCount);
  writer.writeVarintField(4, partIndex);
  writer.writeVarintField(5, batchId);
  return Buffer.from(writer.finish());
}

export function formatTransferLink(payload) {
  return `otpauth-migration://offline?data=${encodeURIComponent(payload.toString('base64'))}`;
}

export function createTransferLink(accounts, batch = {}) {
  return formatTransferLink(encodeTransferPayload(accounts, batch));
}
