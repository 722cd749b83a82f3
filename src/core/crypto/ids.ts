import { v4 as createUuid } from 'uuid';

import type { CryptoPort } from '../ports/crypto';

export function createId(crypto: CryptoPort): string {
  return createUuid({ random: crypto.getRandomBytes(16) });
}
