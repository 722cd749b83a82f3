import { base32nopad, base64nopad } from '@scure/base';
import { PbfReader } from 'pbf';

import { assertLinkLength, decodePercentEscapes, removeIssuerPrefix } from './linkSyntax';
import type { OtpParameters } from './otpAccount';
import { createOtpParameters, OtpError, type OtpErrorReason, type RawOtpParameters } from './otpParameters';

export interface RefusedOtpAccount {
  title: string;
  reason: OtpErrorReason;
}

/** The content of one Google Authenticator transfer code. */
export interface TransferPart {
  batchId: number;
  /** Zero-based. */
  partIndex: number;
  partCount: number;
  accounts: OtpParameters[];
  refusedAccounts: RefusedOtpAccount[];
}

const MAX_PART_COUNT = 1000;
const TRANSFER_LINK_PATTERN = /^otpauth-migration:\/\//i;
const textDecoder = new TextDecoder();

// Field numbers and enum values of Google Authenticator's MigrationPayload protobuf message.
const PAYLOAD_FIELDS = { account: 1, partCount: 3, partIndex: 4, batchId: 5 };
const ACCOUNT_FIELDS = { secret: 1, name: 2, issuer: 3, algorithm: 4, digits: 5, type: 6 };
const ALGORITHM_BY_ENUM_VALUE = ['SHA1', 'SHA1', 'SHA256', 'SHA512'];
const DIGITS_BY_ENUM_VALUE = [6, 6, 8];
const TYPE_BY_ENUM_VALUE = ['totp', 'hotp', 'totp'];
const UNKNOWN_ENUM_VALUE = 'unknown';

type Payload = Pick<TransferPart, 'batchId' | 'partIndex' | 'partCount'> & { accounts: RawOtpParameters[] };

/** `PbfReader` does not check bounds, so a truncated field would otherwise yield a shortened secret. */
function readMessage<TResult>(
  bytes: Uint8Array,
  readField: (fieldNumber: number, result: TResult, reader: PbfReader) => void,
  result: TResult,
): TResult {
  const reader = new PbfReader(bytes);
  reader.readFields(readField, result);
  if (reader.pos !== bytes.length) throw new RangeError(`message does not end at byte ${bytes.length}`);
  return result;
}

function readAccountField(fieldNumber: number, account: RawOtpParameters, reader: PbfReader): void {
  const readEnum = <TValue>(values: TValue[]) => values[reader.readVarint()] ?? UNKNOWN_ENUM_VALUE;
  if (fieldNumber === ACCOUNT_FIELDS.secret) account.secret = base32nopad.encode(reader.readBytes());
  if (fieldNumber === ACCOUNT_FIELDS.name) account.label = textDecoder.decode(reader.readBytes());
  if (fieldNumber === ACCOUNT_FIELDS.issuer) account.issuer = textDecoder.decode(reader.readBytes());
  if (fieldNumber === ACCOUNT_FIELDS.algorithm) account.algorithm = readEnum(ALGORITHM_BY_ENUM_VALUE);
  if (fieldNumber === ACCOUNT_FIELDS.digits) account.digits = readEnum(DIGITS_BY_ENUM_VALUE);
  if (fieldNumber === ACCOUNT_FIELDS.type) account.type = readEnum(TYPE_BY_ENUM_VALUE);
}

function readPayloadField(fieldNumber: number, payload: Payload, reader: PbfReader): void {
  if (fieldNumber === PAYLOAD_FIELDS.account) {
    payload.accounts.push(readMessage(reader.readBytes(), readAccountField, { secret: '' }));
  }
  if (fieldNumber === PAYLOAD_FIELDS.partCount) payload.partCount = reader.readVarint() || 1;
  if (fieldNumber === PAYLOAD_FIELDS.partIndex) payload.partIndex = reader.readVarint();
  if (fieldNumber === PAYLOAD_FIELDS.batchId) payload.batchId = reader.readVarint(true);
}

function decodePayload(link: string): Payload {
  // Form decoding turns an unescaped plus into a space; the URL-safe alphabet also occurs.
  const data = decodePercentEscapes(/[?&]data=([^&]*)/.exec(link)?.[1] ?? '')
    .replace(/[ -]/g, '+')
    .replaceAll('_', '/')
    .replaceAll('=', '');
  const payload: Payload = { batchId: 0, partIndex: 0, partCount: 1, accounts: [] };
  try {
    return readMessage(base64nopad.decode(data), readPayloadField, payload);
  } catch {
    // The cause is dropped because its message can quote the data.
    throw new OtpError('invalidOtp', 'data is not a Base64 MigrationPayload');
  }
}

export function isTransferLink(text: string): boolean {
  return TRANSFER_LINK_PATTERN.test(text.trim());
}

/** Parses an `otpauth-migration://` link. Throws `OtpError` when the link as a whole is unreadable. */
export function parseTransferLink(text: string): TransferPart {
  assertLinkLength(text);
  if (!isTransferLink(text)) throw new OtpError('invalidOtp', 'text is not an otpauth-migration link');
  const { accounts: rawAccounts, ...batch } = decodePayload(text.trim());
  if (rawAccounts.length === 0) throw new OtpError('invalidOtp', 'data holds no accounts');
  if (batch.partIndex >= batch.partCount || batch.partCount > MAX_PART_COUNT) {
    throw new OtpError('invalidOtp', `partIndex ${batch.partIndex} of ${batch.partCount} is out of range`);
  }

  const part: TransferPart = { ...batch, accounts: [], refusedAccounts: [] };
  for (const raw of rawAccounts) {
    const label = removeIssuerPrefix(raw.label ?? '', raw.issuer ?? '') ?? raw.label;
    try {
      part.accounts.push(createOtpParameters({ ...raw, label }, { isImport: true }));
    } catch (error) {
      if (!(error instanceof OtpError)) throw error;
      part.refusedAccounts.push({ title: error.title, reason: error.reason });
    }
  }
  return part;
}
