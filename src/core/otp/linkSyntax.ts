import { hex } from '@scure/base';

import { OtpError } from './otpParameters';

/** The largest QR code holds 7,089 characters; exported links add notes and icons. */
export const MAX_LINK_LENGTH = 262_144;

const textDecoder = new TextDecoder();

export function assertLinkLength(link: string): void {
  if (link.length > MAX_LINK_LENGTH) {
    throw new OtpError('invalidOtp', `link length must be at most ${MAX_LINK_LENGTH}, got ${link.length}`);
  }
}

/** Unlike `decodeURIComponent`, keeps a percent sign that starts no escape, as in "100% Bank". */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, (escapes) =>
    textDecoder.decode(hex.decode(escapes.replaceAll('%', ''))),
  );
}

/** Removes a leading "issuer:" from `name`, or returns null when there is none. */
export function removeIssuerPrefix(name: string, issuer: string): string | null {
  return issuer !== '' && name.startsWith(`${issuer}:`) ? name.slice(issuer.length + 1) : null;
}
