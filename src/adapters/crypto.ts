import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import QuickCrypto, { ab2str } from 'react-native-quick-crypto';

import type { Bytes, CryptoPort } from '../core/ports/crypto';
import { createSubtleCryptoAdapter, type WebCryptoHost } from './subtleCrypto';

export function createCryptoAdapter(): CryptoPort {
  // The package declares its own key and buffer types for the same WebCrypto calls.
  return createSubtleCryptoAdapter(QuickCrypto as unknown as WebCryptoHost, {
    encodeBase64: (bytes) => fromByteArray(bytes),
    decodeBase64: (text) => toByteArray(text) as Bytes,
    decodeUtf8: ({ buffer, byteOffset, length }) => ab2str(buffer, 'utf8', byteOffset, byteOffset + length),
  });
}
