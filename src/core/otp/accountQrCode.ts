import { encode } from 'uqr';

import type { OtpParameters } from './otpAccount';
import { formatOtpLink } from './otpLink';

/** Keeps the link within the 2,953 bytes of the largest QR code, even when every character takes 12. */
const MAX_NAME_LENGTH = 50;
const QUIET_ZONE_MODULE_COUNT = 4;

function truncateName(name: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the rows of modules of the account's QR code; true is dark. */
export function encodeAccountQrCode(account: OtpParameters): boolean[][] {
  const { issuer, label } = account;
  const link = formatOtpLink({ ...account, issuer: truncateName(issuer), label: truncateName(label) });
  return encode(link, { border: QUIET_ZONE_MODULE_COUNT }).data;
}
