import { base32nopad } from '@scure/base';

import type { Bytes } from '../ports/crypto';
import { OTP_ALGORITHMS, OTP_DIGIT_COUNTS, type OtpParameters } from './otpAccount';

export const MIN_SECRET_LENGTH = 16;
export const MAX_SECRET_LENGTH = 1024;
export const MAX_PERIOD_SECONDS = 86_400;
export const DEFAULT_OTP_SETTINGS = { algorithm: 'SHA1', digits: 6, period: 30 } as const;

/** Two Base32 characters are the shortest encoding of one byte. */
const MIN_IMPORTED_SECRET_LENGTH = 2;

/** `otpType` is an unsupported type, algorithm, digit count or period; `invalidOtp` is malformed input. */
export type OtpErrorReason = 'hotp' | 'steam' | 'otpType' | 'invalidOtp';

export class OtpError extends Error {
  override name = 'OtpError';

  /** @param title The issuer or label of the refused account, or an empty string when it is unknown. */
  constructor(
    readonly reason: OtpErrorReason,
    message: string,
    readonly title = '',
  ) {
    super(message);
  }
}

export interface OtpParseOptions {
  /** Waives `MIN_SECRET_LENGTH`, because the account already works in another app. */
  isImport?: boolean;
}

/** An account as another app or a link spells it. An absent or empty field takes its default. */
export interface RawOtpParameters {
  type?: string | null;
  issuer?: string | null;
  label?: string | null;
  secret: string;
  algorithm?: string | null;
  digits?: string | number | null;
  period?: string | number | null;
}

/** Returns upper-case Base32 without separators or padding, or null when `text` is not a usable secret. */
export function normalizeOtpSecret(text: string, { isImport = false }: OtpParseOptions = {}): string | null {
  const secret = /^([A-Za-z2-7]+)=*$/.exec(text.replace(/[\s-]/g, ''))?.[1];
  const minLength = isImport ? MIN_IMPORTED_SECRET_LENGTH : MIN_SECRET_LENGTH;
  if (!secret || secret.length < minLength || secret.length > MAX_SECRET_LENGTH) return null;
  return secret.toUpperCase();
}

/** Decodes a normalized secret of any length. Bits that do not fill a byte are discarded. */
export function decodeOtpSecret(secret: string): Bytes {
  const wholeBlocks = secret.padEnd(Math.ceil(secret.length / 8) * 8, 'A');
  return base32nopad.decode(wholeBlocks).slice(0, Math.floor((secret.length * 5) / 8));
}

export function getOtpTitle({ issuer, label }: Pick<OtpParameters, 'issuer' | 'label'>): string {
  return issuer || label;
}

function parseInteger(value: RawOtpParameters['period'], defaultValue: number): number {
  const text = String(value ?? '').trim();
  if (text === '') return defaultValue;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/** Validates and normalizes `raw`. Throws `OtpError`; an unsupported value never becomes a default. */
export function createOtpParameters(raw: RawOtpParameters, options: OtpParseOptions = {}): OtpParameters {
  const names = { issuer: raw.issuer?.trim() ?? '', label: raw.label?.trim() ?? '' };
  const title = getOtpTitle(names);

  const type = raw.type?.toLowerCase() || 'totp';
  if (type !== 'totp') {
    throw new OtpError(type === 'hotp' || type === 'steam' ? type : 'otpType', 'type must be totp', title);
  }

  const secret = normalizeOtpSecret(raw.secret, options);
  if (!secret) throw new OtpError('invalidOtp', 'secret is not Base32 of a supported length', title);

  const algorithmName = raw.algorithm?.toUpperCase().replace(/HMAC|[\s_-]/g, '');
  const algorithm = raw.algorithm
    ? OTP_ALGORITHMS.find((name) => name === algorithmName)
    : DEFAULT_OTP_SETTINGS.algorithm;
  if (!algorithm) throw new OtpError('otpType', `algorithm must be ${OTP_ALGORITHMS.join(', ')}`, title);

  const digits = parseInteger(raw.digits, DEFAULT_OTP_SETTINGS.digits);
  if (!OTP_DIGIT_COUNTS.includes(digits)) {
    throw new OtpError('otpType', `digits must be ${OTP_DIGIT_COUNTS.join(' or ')}, got ${digits}`, title);
  }

  const period = parseInteger(raw.period, DEFAULT_OTP_SETTINGS.period);
  if (!(period >= 1 && period <= MAX_PERIOD_SECONDS)) {
    throw new OtpError('otpType', `period must be between 1 and ${MAX_PERIOD_SECONDS}, got ${period}`, title);
  }

  return { ...names, secret, algorithm, digits, period };
}
