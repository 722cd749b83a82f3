import { argon2, scrypt } from 'react-native-quick-crypto';

import type { Bytes } from '../core/ports/crypto';
import type { MemoryHardKdfPort } from '../core/ports/memoryHardKdf';

type KeyCallback = (error: Error | null, key?: ArrayLike<number>) => void;

function waitForKey(startDerivation: (callback: KeyCallback) => void): Promise<Bytes> {
  return new Promise((resolve, reject) => {
    startDerivation((error, key) => (error || !key ? reject(error) : resolve(Uint8Array.from(key))));
  });
}

export function createMemoryHardKdfAdapter(): MemoryHardKdfPort {
  return {
    deriveArgon2({ variant, version, password, salt, iterationCount, memoryKib, parallelism, outputLength }) {
      const parameters = {
        message: password,
        nonce: salt,
        version,
        passes: iterationCount,
        memory: memoryKib,
        parallelism,
        tagLength: outputLength,
      };
      return waitForKey((callback) => argon2(variant, parameters, callback));
    },

    deriveScrypt({ password, salt, cost, blockSize, parallelism, outputLength }) {
      // OpenSSL needs 128 * r * (N + p + 2) bytes; the default limit of 32 MiB is below Aegis's parameters.
      const maxmem = 128 * blockSize * (cost + parallelism + 2);
      return waitForKey((callback) =>
        scrypt(password, salt, outputLength, { N: cost, r: blockSize, p: parallelism, maxmem }, callback),
      );
    },
  };
}
