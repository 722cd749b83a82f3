import { fromByteArray, toByteArray } from 'base64-js';

import { createSubtleCryptoAdapter } from '../../src/adapters/subtleCrypto';
import type { Bytes, CryptoPort } from '../../src/core/ports/crypto';

const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Real cryptography on the WebCrypto of the browser or Node. */
export function createCryptoStandIn(): CryptoPort {
  return createSubtleCryptoAdapter(globalThis.crypto, {
    encodeBase64: fromByteArray,
    decodeBase64(text) {
      // base64-js accepts any character, whereas the phone's decoder throws.
      if (/[^\w+/=-]/.test(text))
        throw new SyntaxError('text contains a character outside the Base64 alphabet');
      return toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '=')) as Bytes;
    },
    decodeUtf8: (bytes) => textDecoder.decode(bytes),
  });
}
