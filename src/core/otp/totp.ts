import type { CryptoPort, HashAlgorithm } from '../ports/crypto';
import type { OtpParameters } from './otpAccount';
import { decodeOtpSecret } from './otpParameters';

export type CodeParameters = Omit<OtpParameters, 'issuer' | 'label'>;

const HASH_BY_ALGORITHM: Record<OtpParameters['algorithm'], HashAlgorithm> = {
  SHA1: 'SHA-1',
  SHA256: 'SHA-256',
  SHA512: 'SHA-512',
};

/** The number of whole periods since the Unix epoch: `T` in RFC 6238. */
export function getTimeStep(timeMs: number, period: number): number {
  return Math.floor(timeMs / (period * 1000));
}

export function getRemainingMs(timeMs: number, period: number): number {
  return (getTimeStep(timeMs, period) + 1) * period * 1000 - timeMs;
}

export async function computeCode(
  crypto: CryptoPort,
  { secret, algorithm, digits }: Omit<CodeParameters, 'period'>,
  timeStep: number,
): Promise<string> {
  const message = new Uint8Array(8);
  new DataView(message.buffer).setBigUint64(0, BigInt(timeStep));
  const hmac = await crypto.computeHmac(HASH_BY_ALGORITHM[algorithm], decodeOtpSecret(secret), message);

  // Dynamic truncation, RFC 4226 section 5.3.
  const view = new DataView(hmac.buffer, hmac.byteOffset, hmac.byteLength);
  const offset = view.getUint8(hmac.length - 1) & 0x0f;
  const value = view.getUint32(offset) & 0x7fffffff;
  return String(value % 10 ** digits).padStart(digits, '0');
}

/** Equal for parameters that generate the same codes. It contains the secret. */
export function getCodeIdentity({ secret, algorithm, digits, period }: CodeParameters): string {
  return `${decodeOtpSecret(secret).join()}/${algorithm}/${digits}/${period}`;
}
