import { base32nopad, base64, hex } from '@scure/base';

import { encodeUtf8 } from '../../crypto/bytes';
import { decodePercentEscapes } from '../../otp/linkSyntax';
import type { OtpParameters } from '../../otp/otpAccount';
import { isOtpLink, parseOtpLink } from '../../otp/otpLink';
import { createOtpParameters, OtpError, type RawOtpParameters } from '../../otp/otpParameters';

type GetValue = (fieldName: string) => string;

interface OtpConvention {
  /** Matches every field that the convention uses. */
  fieldPattern: RegExp;
  /** Matches the field that holds the secret. */
  secretPattern: RegExp;
  /** Returns an `otpauth://` link or the separate values. */
  readFields(getValue: GetValue): string | RawOtpParameters;
}

/** KeePassXC stores a link; the KeeOtp plugin stores a query string in the same field. */
function readOtpAttribute(getValue: GetValue): string | RawOtpParameters {
  const value = getValue('otp');
  if (isOtpLink(value)) return value;
  const getParameter = (name: string) =>
    decodePercentEscapes(new RegExp(`(?:^|&)${name}=([^&]*)`, 'i').exec(value)?.[1] ?? '');
  const isBase32 = /^(base32)?$/i.test(getParameter('encoding'));
  return {
    type: isBase32 ? getParameter('type') : 'unknown',
    secret: getParameter('key') || value,
    algorithm: getParameter('otpHashMode'),
    digits: getParameter('size'),
    period: getParameter('step'),
  };
}

/** The Tray TOTP plugin and KeePassXC before 2.5. */
function readSeedAndSettings(getValue: GetValue): RawOtpParameters {
  const [period, digits] = getValue('TOTP Settings').split(';');
  return { type: digits === 'S' ? 'steam' : 'totp', secret: getValue('TOTP Seed'), digits, period };
}

function readTimeOtpSecret(getValue: GetValue): string {
  const hexSecret = getValue('TimeOtp-Secret-Hex').replace(/\s/g, '');
  const base64Secret = getValue('TimeOtp-Secret-Base64').trim();
  try {
    if (getValue('TimeOtp-Secret')) return base32nopad.encode(encodeUtf8(getValue('TimeOtp-Secret')));
    if (hexSecret) return base32nopad.encode(hex.decode(hexSecret));
    return getValue('TimeOtp-Secret-Base32') || base32nopad.encode(base64.decode(base64Secret));
  } catch {
    throw new OtpError('invalidOtp', 'the secret does not match the encoding that its field names');
  }
}

/** KeePass 2.47 and later. */
function readTimeOtpFields(getValue: GetValue): RawOtpParameters {
  return {
    secret: readTimeOtpSecret(getValue),
    algorithm: getValue('TimeOtp-Algorithm'),
    digits: getValue('TimeOtp-Length'),
    period: getValue('TimeOtp-Period'),
  };
}

const CONVENTIONS: readonly OtpConvention[] = [
  { fieldPattern: /^otp$/, secretPattern: /^otp$/, readFields: readOtpAttribute },
  { fieldPattern: /^TOTP (Seed|Settings)$/, secretPattern: /^TOTP Seed$/, readFields: readSeedAndSettings },
  { fieldPattern: /^TimeOtp-/, secretPattern: /^TimeOtp-Secret/, readFields: readTimeOtpFields },
  {
    fieldPattern: /^HmacOtp-/,
    secretPattern: /^HmacOtp-Secret/,
    readFields: () => ({ type: 'hotp', secret: '' }),
  },
];

export function isOtpSecretField(fieldName: string): boolean {
  return CONVENTIONS.some(({ secretPattern }) => secretPattern.test(fieldName));
}

/** Returns an entry's code and a pattern for the fields that held it, or null without one. Throws `OtpError`. */
export function readOtpFields(
  values: ReadonlyMap<string, string>,
  names: Pick<OtpParameters, 'issuer' | 'label'>,
): { otp: OtpParameters; fieldPattern: RegExp } | null {
  const filledNames = [...values.keys()].filter((name) => values.get(name));
  const convention = CONVENTIONS.find(({ secretPattern }) =>
    filledNames.some((name) => secretPattern.test(name)),
  );
  if (!convention) return null;
  const source = convention.readFields((name) => values.get(name) ?? '');
  const otp =
    typeof source === 'string'
      ? parseOtpLink(source, { isImport: true })
      : createOtpParameters({ ...source, ...names }, { isImport: true });
  return { otp: otp.issuer || otp.label ? otp : { ...otp, ...names }, fieldPattern: convention.fieldPattern };
}
