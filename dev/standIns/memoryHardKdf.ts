import { argon2dAsync, argon2idAsync } from '@noble/hashes/argon2.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { MemoryHardKdfPort } from '../../src/core/ports/memoryHardKdf';

export function createMemoryHardKdfStandIn(): MemoryHardKdfPort {
  return {
    async deriveArgon2({
      variant,
      version,
      password,
      salt,
      iterationCount,
      memoryKib,
      parallelism,
      outputLength,
    }) {
      const deriveKey = variant === 'argon2d' ? argon2dAsync : argon2idAsync;
      const options = { version, t: iterationCount, m: memoryKib, p: parallelism, dkLen: outputLength };
      return Uint8Array.from(await deriveKey(password, salt, options));
    },
    async deriveScrypt({ password, salt, cost, blockSize, parallelism, outputLength }) {
      return Uint8Array.from(
        await scryptAsync(password, salt, { N: cost, r: blockSize, p: parallelism, dkLen: outputLength }),
      );
    },
  };
}
