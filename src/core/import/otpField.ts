import type { OtpParameters } from '../otp/otpAccount';
import { isOtpLink, parseOtpLink } from '../otp/otpLink';
import { createOtpParameters, OtpError, type OtpErrorReason } from '../otp/otpParameters';

/** Reads a login's code, given as a link or a bare secret. `names` apply when the text has none. */
export function readOtpField(
  text: string,
  names: Pick<OtpParameters, 'issuer' | 'label'>,
): { otp: OtpParameters } | { reason: OtpErrorReason } {
  if (/^\s*steam:/i.test(text)) return { reason: 'steam' };
  try {
    const otp = isOtpLink(text)
      ? parseOtpLink(text, { isImport: true })
      : createOtpParameters({ secret: text }, { isImport: true });
    return { otp: otp.issuer || otp.label ? otp : { ...otp, ...names } };
  } catch (error) {
    if (error instanceof OtpError) return { reason: error.reason };
    throw error;
  }
}
